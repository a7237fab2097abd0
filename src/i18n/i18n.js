import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import achievements from './en/achievements.json';
import analysis from './en/analysis.json';
import auth from './en/auth.json';
import bests from './en/bests.json';
import common from './en/common.json';
import crews from './en/crews.json';
import errors from './en/errors.json';
import events from './en/events.json';
import feed from './en/feed.json';
import files from './en/files.json';
import goals from './en/goals.json';
import history from './en/history.json';
import location from './en/location.json';
import notifications from './en/notifications.json';
import plans from './en/plans.json';
import premium from './en/premium.json';
import privacy from './en/privacy.json';
import profile from './en/profile.json';
import record from './en/record.json';
import routes from './en/routes.json';
import safety from './en/safety.json';
import sessions from './en/sessions.json';
import summary from './en/summary.json';
import units from './en/units.json';
import unsent from './en/unsent.json';

// A key starts with the name of its file: `auth.signIn` is `signIn` in en/auth.json.
const en = {
  achievements,
  analysis,
  auth,
  bests,
  common,
  crews,
  errors,
  events,
  feed,
  files,
  goals,
  history,
  location,
  notifications,
  plans,
  premium,
  privacy,
  profile,
  record,
  routes,
  safety,
  sessions,
  summary,
  units,
  unsent,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});

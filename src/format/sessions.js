import { i18n } from '../i18n/i18n';
import { formatDate } from './dates';
import { formatDuration } from './numbers';

const DAY_PERIODS = [
  { name: 'night', endHour: 4 },
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 22 },
  { name: 'night', endHour: 24 },
];

/** The start on the clock of the session's time zone where that is known, else of the phone's. */
export function getLocalStart(session) {
  return session.localStartedAt ?? session.startedAt;
}

/** The session's title, or a default such as `Morning run`. */
export function getSessionTitle(session) {
  if (session.title) return session.title;
  const hour = Number(formatDate(getLocalStart(session), 'H'));
  const period = DAY_PERIODS.find(({ endHour }) => hour < endHour);
  return i18n.t(`sessions.defaultTitles.${period.name}.${session.sport}`);
}

/** A distance that a privacy zone has rounded must not look exact. */
export function getDistanceFractionDigits(session) {
  return session.isClipped ? 1 : 2;
}

/** `−0:50`. It subtracts the times as displayed, so that the three figures agree. */
export function formatImprovement({ timeS, previousTimeS }) {
  const differenceS = Math.round(previousTimeS) - Math.round(timeS);
  return differenceS > 0 ? `−${formatDuration(differenceS)}` : i18n.t('sessions.underOneSecond');
}

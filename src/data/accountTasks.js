import { startCrewSync } from './crews/crewSync';
import { startPresenceSync } from './crews/presenceCache';
import { startPresenceSender } from './crews/presenceSender';
import { startEventSync } from './events';
import { startFeedSync } from './feed/feedSync';
import { startGoalSync } from './goals/goalCache';
import { startInboxSync, startPushDisplay, startPushRegistration } from './notifications';
import { startPlanSync } from './plans/planCache';
import { startPlanReminders } from './plans/planReminders';
import { startProfileSync } from './profile';
import { startOffRouteAlerts } from './routes/offRouteAlerts';
import { startSessionUploads } from './sessions/sessionUploads';
import { startEntitlementSync } from './subscription';
import { startWatchSync } from './watchSync';

function startRefetchOnReconnect({ realtime, queryClient }) {
  return realtime.subscribe('reconnected', () => queryClient.invalidateQueries());
}

/**
 * Work that runs from sign-in to sign-out, whether or not a screen is mounted. A task takes the
 * account and returns the function that stops it.
 */
export const accountTasks = [
  startCrewSync,
  startEntitlementSync,
  startEventSync,
  startGoalSync,
  startFeedSync,
  startInboxSync,
  startOffRouteAlerts,
  startPlanReminders,
  startPlanSync,
  startPresenceSender,
  startPresenceSync,
  startProfileSync,
  startPushDisplay,
  startPushRegistration,
  startRefetchOnReconnect,
  startSessionUploads,
  startWatchSync,
];

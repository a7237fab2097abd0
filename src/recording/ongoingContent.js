import { formatDuration } from '../format/numbers';
import { joinDetails } from '../format/text';
import { i18n } from '../i18n/i18n';
import { getAveragePaceSPerKm } from '../track/pace';
import { getCurrentPaceSPerKm, getDisplayStatus } from './recorderState';

/** Returns a line such as "Recording run" or "Ride paused". */
export function getStatusTitle(state) {
  return i18n.t(`record.statusTitles.${getDisplayStatus(state)}`, {
    sport: i18n.t(`common.sports.${state.mode}`),
    mode: i18n.t(`record.modes.${state.mode}`),
  });
}

/** A stopped session has no current pace, so it shows its average. */
function getShownPaceSPerKm(state) {
  const isRunning = getDisplayStatus(state) === 'recording';
  return isRunning ? getCurrentPaceSPerKm(state) : getAveragePaceSPerKm(state);
}

/** @returns {import('../platform/types').OngoingContent} */
export function getNotificationContent({ state, movingTimeS, unitFormat }) {
  return {
    title: getStatusTitle(state),
    body: joinDetails(
      formatDuration(movingTimeS),
      unitFormat.formatDistanceWithUnit(state.distanceM),
      unitFormat.formatPaceWithUnit(getShownPaceSPerKm(state), state.mode),
    ),
  };
}

/** @returns {import('../platform/types').LiveActivityContent} */
export function getLiveActivityContent({ state, movingTimeS, unitFormat }) {
  const distance = unitFormat.getDistanceStat(state.distanceM);
  const pace = unitFormat.getPaceStat(getShownPaceSPerKm(state), state.mode);
  return {
    mode: state.mode,
    statusText: getStatusTitle(state),
    isPaused: state.uncountedSinceT === null,
    movingTimeS,
    timeLabel: unitFormat.getTimeStat(movingTimeS).label,
    distanceLabel: distance.label,
    distanceText: distance.value,
    paceLabel: pace.label,
    paceText: pace.value,
  };
}

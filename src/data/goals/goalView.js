import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { DAYS_PER_WEEK, getWeekStart } from '../../format/dates';
import { getAveragePaceSPerKm } from '../../track/pace';
import { SUM_TOLERANCE, sumField } from '../../track/sumField';
import {
  applySessionWrites,
  deduplicateSessions,
  fromLocalSummary,
  isSessionWrite,
} from '../sessions/sessionView';

/**
 * @typedef {import('../api/schema').components['schemas']['Goal']} StoredGoal
 * @typedef {StoredGoal & { dailyDistancesM: number[], isDistanceMet: boolean, isPaceMet: boolean }} Goal
 */

const MIN_PACE_DISTANCE_M = 1;

/** What `session`, which has segments, adds to its week. */
export function toGoalSession({ id, localDate, distanceM, segments }) {
  const runSegments = segments.filter(({ mode }) => mode === 'run');
  return {
    id,
    localDate,
    distanceM,
    runDistanceM: sumField(runSegments, 'distanceM'),
    runTimeS: sumField(runSegments, 'movingTimeS'),
  };
}

/** 0 for Monday, 6 for Sunday. */
export function getDayIndex(date) {
  return getISODay(date) - 1;
}

function isTargetWrite({ type, error }) {
  return type === 'setGoalTargets' && !error;
}

export function isGoalWrite(write) {
  return isTargetWrite(write) || isSessionWrite(write);
}

function listSessions(storedGoal, localSummaries, sessionWrites) {
  const localSessions = localSummaries
    .map(fromLocalSummary)
    .filter(({ localDate }) => getWeekStart(localDate) === storedGoal.weekStart);
  return (
    deduplicateSessions([...storedGoal.sessions, ...localSessions])
      .map((session) => applySessionWrites(session, sessionWrites))
      .filter(Boolean)
      // Only a local session and one with an unsent trim or sport have segments.
      .map((session) => (session.segments ? toGoalSession(session) : session))
  );
}

/** @returns {Goal} `storedGoal` as it will be once the phone has sent its sessions and writes. */
export function buildGoalView({ storedGoal, localSummaries, writes }) {
  const targetWrite = writes.findLast(
    (write) => isTargetWrite(write) && write.payload.weekStart <= storedGoal.weekStart,
  );
  const { distanceTargetM, paceTargetSPerKm } = targetWrite?.payload.targets ?? storedGoal;
  const sessions = listSessions(storedGoal, localSummaries, writes.filter(isSessionWrite));
  const distanceM = sumField(sessions, 'distanceM');
  const runDistanceM = sumField(sessions, 'runDistanceM');
  const paceSPerKm =
    runDistanceM < MIN_PACE_DISTANCE_M
      ? null
      : getAveragePaceSPerKm({
          distanceM: runDistanceM,
          movingTimeS: sumField(sessions, 'runTimeS'),
        });
  const dailyDistancesM = Array(DAYS_PER_WEEK).fill(0);
  for (const session of sessions) {
    dailyDistancesM[getDayIndex(parseISO(session.localDate))] += session.distanceM;
  }

  return {
    ...storedGoal,
    distanceTargetM,
    paceTargetSPerKm,
    sessions,
    distanceM,
    paceSPerKm,
    dailyDistancesM,
    isDistanceMet: isDistanceMet({ distanceM, distanceTargetM }),
    isPaceMet:
      Boolean(paceTargetSPerKm && paceSPerKm) && paceSPerKm <= paceTargetSPerKm + SUM_TOLERANCE,
  };
}

export function isDistanceMet({ distanceM, distanceTargetM }) {
  return distanceTargetM !== null && distanceM >= distanceTargetM - SUM_TOLERANCE;
}

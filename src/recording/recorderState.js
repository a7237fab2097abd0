import { ZERO_TOTALS } from '../track/points';

/** A shorter distance is mostly position error. */
const MIN_SAVED_DISTANCE_M = 10;
const MIN_PACE_SPEED_MPS = 0.45;

/**
 * @typedef {object} RecorderState
 * @property {'loading' | 'idle' | 'recording' | 'paused' | 'interrupted' | 'saving'} status
 *   `interrupted` is a session left by an earlier process, which awaits resume, finish or discard.
 * @property {string | null} sessionId
 * @property {number | null} startedAt Epoch milliseconds.
 * @property {object} details What `start` was given for the saved session, such as `routeId`.
 * @property {'run' | 'walk' | 'ride' | null} mode
 * @property {boolean} isAutoPaused
 * @property {number} distanceM
 * @property {number} movingTimeS As of the last point; `getMovingTimeS()` is the running value.
 * @property {number} elevGainM
 * @property {number | null} speedMps Null while paused, and in the first seconds.
 * @property {number | null} uncountedSinceT Null while moving time is not running.
 * @property {import('../platform/types').Fix | null} position The last usable fix.
 * @property {import('../track/points').Point[]} points Mutated in place; select `pointCount` too.
 * @property {number} pointCount
 * @property {object[]} closedChunks With `openChunk`, the line to draw; see `createLiveLine`.
 * @property {object | null} openChunk
 * @property {boolean} hasWriteError The last write to storage failed.
 * @property {{ id: string, limit: 'points' | 'duration' | null } | null} savedSession
 *   The result of the last finish, and the limit that caused it, if one did.
 */

/** @type {RecorderState} */
export const IDLE_STATE = {
  status: 'idle',
  sessionId: null,
  startedAt: null,
  details: {},
  mode: null,
  isAutoPaused: false,
  ...ZERO_TOTALS,
  speedMps: null,
  uncountedSinceT: null,
  position: null,
  points: [],
  pointCount: 0,
  closedChunks: [],
  openChunk: null,
  hasWriteError: false,
  savedSession: null,
};

/** Whether this process is recording, with or without a pause. */
export function isRecorderActive({ status }) {
  return status === 'recording' || status === 'paused';
}

export function isSessionEmpty({ distanceM }) {
  return distanceM < MIN_SAVED_DISTANCE_M;
}

/** Returns the status of an open session as the user sees it: `status`, or 'autoPaused'. */
export function getDisplayStatus({ status, isAutoPaused }) {
  return status === 'recording' && isAutoPaused ? 'autoPaused' : status;
}

/** Returns the current pace, or null when it is unknown or too slow to mean anything. */
export function getCurrentPaceSPerKm({ speedMps }) {
  return speedMps >= MIN_PACE_SPEED_MPS ? 1000 / speedMps : null;
}

import { formatIsoDate } from '../../format/dates';
import { getAveragePaceSPerKm } from '../../track/pace';

/**
 * @typedef {import('../api/schema').components['schemas']['Session']} StoredSession
 * @typedef {StoredSession & { isLocal?: boolean, syncError?: object }} Session
 *   `isLocal` until the server confirms the upload. `syncError` is a rejected write's error.
 * @typedef {{ sport?: string, month?: string }} SessionFilter
 */

/** The write queue subject that orders a write after the session's upload and edits. */
export function getSessionSubject(sessionId) {
  return `session:${sessionId}`;
}

const SESSION_WRITE_TYPES = [
  'uploadSession',
  'updateSession',
  'changeSessionSport',
  'trimSession',
  'deleteSession',
];

export function isSessionWrite({ type }) {
  return SESSION_WRITE_TYPES.includes(type);
}

/** Gives a session that is only on the phone the shape of a stored one. */
export function fromLocalSummary(summary) {
  return {
    ...summary,
    title: summary.title ?? '',
    localDate: formatIsoDate(summary.startedAt),
    avgPaceSPerKm: getAveragePaceSPerKm(summary),
    isPlausible: true,
    bestEfforts: [],
    isLocal: true,
  };
}

/** Lays the session's queued writes over it. Returns null when one of them deletes it. */
export function applySessionWrites(session, writes) {
  let result = session;
  for (const { type, payload, error } of writes) {
    if (payload.sessionId !== session.id) continue;
    if (type === 'deleteSession') return null;
    result = { ...result, ...payload.changes, syncError: result.syncError ?? error };
  }
  return result;
}

export function getMonth(session) {
  return session.localDate.slice(0, 'yyyy-MM'.length);
}

/** Whether `item`, a session or a row of totals, belongs to `filter`. */
export function matchesFilter(item, { sport, month }) {
  return (!sport || item.sport === sport) && (!month || (item.month ?? getMonth(item)) === month);
}

export function compareNewestFirst(first, second) {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

/** Keeps the last session of each ID. */
export function deduplicateSessions(sessions) {
  return [...new Map(sessions.map((session) => [session.id, session])).values()];
}

/** The stored and local sessions of `filter` as the user has left them, newest first. */
export function mergeSessions({ storedSessions, localSummaries, writes, filter }) {
  const sessions = [...localSummaries.map(fromLocalSummary), ...storedSessions];
  return deduplicateSessions(sessions)
    .map((session) => applySessionWrites(session, writes))
    .filter((session) => session && matchesFilter(session, filter))
    .sort(compareNewestFirst);
}

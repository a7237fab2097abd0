import { getSimplifiedLines } from '../../track/lines';
import { getAveragePaceSPerKm } from '../../track/pace';
import { encodePolyline } from '../../track/polyline';
import { getSessionSubject } from './sessionView';

/** The server recomputes the rank and the efforts, so the old ones are hidden meanwhile. */
const PENDING_RESULTS = { isPlausible: true, rank: null, bestEfforts: [] };

function getTrimChanges(session, { points, elapsedTimeS, ...totals }) {
  return {
    ...totals,
    endedAt: new Date(Date.parse(session.startedAt) + elapsedTimeS * 1000).toISOString(),
    avgPaceSPerKm: getAveragePaceSPerKm(totals),
    polylines: getSimplifiedLines(points).map(encodePolyline),
    ...PENDING_RESULTS,
  };
}

/** Every action works offline, and resolves once the change is on disk. */
export function createSessionActions({ localSessions, writeQueue }) {
  function enqueueEdit(type, sessionId, changes) {
    const subject = getSessionSubject(sessionId);
    return writeQueue.enqueue({ type, subject, payload: { sessionId, changes } });
  }

  return {
    /** @param {{ title?: string, visibility?: string }} changes */
    updateSession: (sessionId, changes) => enqueueEdit('updateSession', sessionId, changes),

    /** `session` must have one segment. */
    changeSport(session, sport) {
      const segments = [{ ...session.segments[0], mode: sport }];
      return enqueueEdit('changeSessionSport', session.id, { sport, segments, ...PENDING_RESULTS });
    },

    /** `trimmedTrack` is the result of `trimTrack`. */
    async trimSession(session, trimmedTrack) {
      // A local session needs the write too: its upload may already have reached the server.
      await enqueueEdit('trimSession', session.id, getTrimChanges(session, trimmedTrack));
      await localSessions.trim(session.id, trimmedTrack.elapsedTimeS);
    },

    async deleteSession(sessionId) {
      // A subject of its own keeps a rejected upload from blocking the deletion. The server's
      // tombstone makes the order of the two irrelevant.
      const subject = `session-deletion:${sessionId}`;
      await writeQueue.enqueue({ type: 'deleteSession', subject, payload: { sessionId } });
      await writeQueue.discard(getSessionSubject(sessionId));
    },

    retrySync: (sessionId) => writeQueue.retry(getSessionSubject(sessionId)),
  };
}

import { getSessionTitle } from '../../format/sessions';
import { truncateText } from '../../format/text';
import { toBatches } from '../../track/batches';
import fieldLimits from '../api/fieldLimits.json';
import { cacheSession } from './sessionCache';
import { getSessionSubject } from './sessionView';
import { getFixedOffsetZone, getPhoneOffsetMinutes } from './timeZones';

/** A title read from an imported file can have any length. */
function truncateTitle(title) {
  return truncateText(title ?? '', fieldLimits.SessionFinish.title.maxLength);
}

async function startUpload(api, endpoint, { startedAt, timeZone }) {
  try {
    await api.put(endpoint, { startedAt, timeZone });
  } catch (error) {
    // A phone can report a zone that the server does not know, and no retry would change that.
    if (!error.fields?.timeZone) throw error;
    await api.put(endpoint, {
      startedAt,
      timeZone: getFixedOffsetZone(getPhoneOffsetMinutes(startedAt)),
    });
  }
}

/** Uploads the session if it is still on the phone, and then deletes the phone's copy. */
export async function uploadLocalSession(sessionId, { api, localSessions, queryClient }) {
  // One read of the whole track keeps the requests consistent if the user trims meanwhile.
  const track = await localSessions.readTrack(sessionId);
  const summary = localSessions.getSummary(sessionId);
  if (!track || !summary) return;

  const endpoint = `/sessions/${sessionId}`;
  const batches = toBatches(track.points);
  await startUpload(api, endpoint, summary);
  for (const [index, batch] of batches.entries()) {
    await api.put(`${endpoint}/batches/${index}`, batch);
  }
  const session = await api.post(`${endpoint}/finish`, {
    endedAt: new Date(Date.parse(summary.startedAt) + track.elapsedTimeS * 1000).toISOString(),
    batchCount: batches.length,
    segments: track.segments.map(({ movingTimeS, ...segment }) => segment),
    title: truncateTitle(summary.title),
    source: summary.source,
    routeId: summary.routeId ?? undefined,
    plannedRunId: summary.plannedRunId ?? undefined,
  });

  cacheSession(queryClient, session.id, session);
  await localSessions.remove(sessionId);
}

/**
 * Keeps an upload queued for every local session. Deriving the queue from the stored sessions
 * means that a kill between a finish and its enqueue loses nothing.
 */
export function startSessionUploads({ localSessions, writeQueue }) {
  const enqueuingIds = new Set();

  function enqueueUpload(summary) {
    enqueuingIds.add(summary.id);
    writeQueue
      .enqueue({
        type: 'uploadSession',
        subject: getSessionSubject(summary.id),
        payload: { sessionId: summary.id, title: getSessionTitle(summary) },
      })
      // The session is still stored, so the next change or launch enqueues it again.
      .catch(console.warn)
      .finally(() => enqueuingIds.delete(summary.id));
  }

  function enqueueMissingUploads() {
    const uploads = writeQueue.store
      .getState()
      .writes.filter(({ type }) => type === 'uploadSession');
    const queuedIds = new Set(uploads.map(({ payload }) => payload.sessionId));
    localSessions.store
      .getState()
      .sessions.filter(({ id }) => !queuedIds.has(id) && !enqueuingIds.has(id))
      .reverse()
      .forEach(enqueueUpload);
  }

  enqueueMissingUploads();
  const unsubscribeFunctions = [localSessions, writeQueue].map(({ store }) =>
    store.subscribe(enqueueMissingUploads),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

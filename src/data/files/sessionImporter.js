import { getTimeZone } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import { listCachedSessions } from '../sessions/sessionCache';
import { applySessionWrites } from '../sessions/sessionView';
import { getFixedOffsetZone, getPhoneOffsetMinutes } from '../sessions/timeZones';
import { findDuplicate, toPeriod } from './findDuplicate';

const MAX_CLOCK_ERROR_MS = 24 * 3600 * 1000;

/** Without a connection the cache stands in, and the server merges the duplicates that it misses. */
async function loadPeriods({ api, localSessions, queryClient, writeQueue }) {
  await localSessions.load();
  // Read before the request: an upload that completes during it leaves the phone.
  const localSummaries = localSessions.store.getState().sessions;
  const { writes } = writeQueue.store.getState();
  const storedSessions = await api.get('/session-periods').then(
    ({ items }) => items,
    () => listCachedSessions(queryClient),
  );
  return [...localSummaries, ...storedSessions]
    .filter((session) => applySessionWrites(session, writes) !== null)
    .map(toPeriod);
}

/** A file states at most an offset, so the phone's zone applies unless that offset contradicts it. */
function selectTimeZone({ track, timeZone, utcOffsetMinutes }) {
  if (timeZone) return timeZone;
  const phoneOffsetMinutes = getPhoneOffsetMinutes(track.startedAt);
  const isElsewhere = (utcOffsetMinutes ?? phoneOffsetMinutes) !== phoneOffsetMinutes;
  return isElsewhere ? getFixedOffsetZone(utcOffsetMinutes) : getTimeZone();
}

/** Resolves the function that stores one parsed session and resolves its `ImportResult` fields. */
export async function createSessionImporter(account) {
  const { localSessions, platform } = account;
  const periods = await loadPeriods(account);

  return async function importSession(session) {
    const { title, track, isSportInferred } = session;
    if (track.startedAt > platform.clock.getWallTimeMs() + MAX_CLOCK_ERROR_MS) {
      return { kind: 'failed', code: 'future_date' };
    }
    const duplicate = findDuplicate(periods, track);
    if (duplicate)
      return { kind: 'duplicate', sessionId: duplicate.id, startedAt: duplicate.startMs };

    try {
      const summary = await localSessions.add({
        id: createUuid(),
        startedAt: track.startedAt,
        timeZone: selectTimeZone(session),
        track,
        title,
        source: 'import',
      });
      periods.push(toPeriod(summary));
      return { kind: 'imported', summary, isSportInferred };
    } catch {
      return { kind: 'failed', code: 'storage_failed' };
    }
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { MIN_POINT_COUNT } from '../../track/limits';
import { measureTrack } from '../../track/measureTrack';
import { createImportedSessionIds } from './importedSessionIds';

/**
 * Measures each session that `watch` delivers and adds it to `localSessions`, from where it is
 * uploaded like one recorded on the phone. Returns the function that stops the import.
 */
export function startWatchImport({ watch, localSessions, settings, storage = AsyncStorage }) {
  const importedIds = createImportedSessionIds(storage);
  let lastImport = Promise.resolve();

  async function storeSession(session) {
    const { id, startedAt, timeZone } = session;
    const { isAutoPauseEnabled } = settings.getState();
    const track = measureTrack({ ...session, isAutoPauseEnabled });
    // As on the phone, a session without a track is not saved.
    if (track.points.length < MIN_POINT_COUNT) return;
    await localSessions.add({ id, startedAt, timeZone, track, source: 'watch' });
  }

  async function importSession(session) {
    if (!(await importedIds.has(session.id))) {
      await storeSession(session);
      await importedIds.add(session.id);
    }
    // The watch deletes its copy on confirmation, so this follows the durable write.
    await watch.confirmSession(session.id);
  }

  return watch.subscribe((session) => {
    lastImport = lastImport
      .then(() => importSession(session))
      // An unconfirmed session is delivered again.
      .catch((error) => console.warn(`Importing watch session ${session.id} failed`, error));
  });
}

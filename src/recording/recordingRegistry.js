import { createLocalSessions } from './localSessions';
import { createOngoingStatus } from './ongoingStatus';
import { createRecorder } from './recorder';
import { isRecorderActive } from './recorderState';

/**
 * Holds each account's recorder and local sessions for the life of the process, so that a forced
 * sign-out does not stop a recording, and signing in again finds it running.
 */
export function createRecordingRegistry(platform) {
  const { location, clock } = platform;
  const ongoingStatus = createOngoingStatus(platform);
  const accounts = new Map();

  /** Returns `{ recorder, localSessions, loading }`; `loading` resolves when both have loaded. */
  function open(userId) {
    if (!accounts.has(userId)) {
      const localSessions = createLocalSessions({ userId });
      const recorder = createRecorder({ userId, location, clock, localSessions });
      accounts.set(userId, { recorder, localSessions, loading: recorder.load() });
    }
    return accounts.get(userId);
  }

  /**
   * Shows this account's recording outside the app, in the units that `getUnits` returns. A
   * recording of another account is saved, so that it does not track the new user.
   */
  function activate(userId, getUnits) {
    for (const [otherUserId, { recorder }] of accounts) {
      if (otherUserId !== userId && isRecorderActive(recorder.store.getState())) {
        recorder.finish().catch((error) => console.warn('Saving a session failed', error));
      }
    }
    ongoingStatus.follow(open(userId).recorder, getUnits);
  }

  /** Stops the account's recording and deletes all of its tracks from the phone. */
  async function erase(userId) {
    const { recorder, localSessions, loading } = open(userId);
    await loading;
    await recorder.erase();
    await localSessions.clear();
  }

  return { open, activate, erase };
}

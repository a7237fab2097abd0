import { createLocalSessions } from './localSessions';
import { createRecorder } from './recorder';

/**
 * Holds each account's recorder and local sessions for the life of the process, so that a forced
 * sign-out does not stop a recording, and signing in again finds it running.
 */
export function createRecordingRegistry({ location, clock }) {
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

  /** Stops the account's recording and deletes all of its tracks from the phone. */
  async function erase(userId) {
    const { recorder, localSessions, loading } = open(userId);
    await loading;
    await recorder.erase();
    await localSessions.clear();
  }

  return { open, erase };
}

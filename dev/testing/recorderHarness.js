import { createLocalSessions } from '../../src/recording/localSessions';
import { createRecorder } from '../../src/recording/recorder';
import { createMemoryStorage } from './memoryStorage';
import { START_TIME_MS } from './syntheticTrack';

/**
 * Loads a recorder as a new process would, on a clock that moves only when told to. Launching again
 * on the same `storage` simulates a kill.
 */
export async function launchRecorder({
  storage = createMemoryStorage(),
  userId = 'user-1',
  timeMs = START_TIME_MS,
} = {}) {
  const listeners = new Set();
  let nowMs = timeMs;
  let wallShiftMs = 0;

  const clock = {
    getMonotonicTimeMs: () => nowMs - timeMs,
    getWallTimeMs: () => nowMs + wallShiftMs,
  };
  const location = {
    watchFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const localSessions = createLocalSessions({ userId, storage });
  const recorder = createRecorder({ userId, location, clock, localSessions, storage });
  await recorder.load();

  return {
    recorder,
    localSessions,
    storage,
    getState: recorder.store.getState,
    getWatcherCount: () => listeners.size,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    shiftWallClock(shiftMs) {
      wallShiftMs += shiftMs;
    },
    /** Delivers each fix at its time `t`, or now if that has passed, stamped `t + stampShiftMs`. */
    emitFixes(fixes, { stampShiftMs = 0 } = {}) {
      for (const fix of fixes) {
        nowMs = Math.max(nowMs, fix.t);
        listeners.forEach((listener) => listener({ ...fix, t: fix.t + stampShiftMs }));
      }
    },
  };
}

import { createFakeStore } from './fakeStore';

/** Runs at the speed of real time, and can be moved forward. */
export function createFakeClock({ storage } = {}) {
  const store = createFakeStore({ advancedMs: 0, wallShiftMs: 0 }, { name: 'clock', storage });

  function getMonotonicTimeMs() {
    return Date.now() + store.getState().advancedMs;
  }

  return {
    getMonotonicTimeMs,
    getWallTimeMs: () => getMonotonicTimeMs() + store.getState().wallShiftMs,

    // Controls
    store,
    /** Lets `durationMs` elapse at once. */
    advanceTime(durationMs) {
      store.setState(({ advancedMs }) => ({ advancedMs: advancedMs + durationMs }));
    },
    /** Sets the device clock, which leaves monotonic time unchanged. */
    setWallTime(wallTimeMs) {
      store.setState({ wallShiftMs: wallTimeMs - getMonotonicTimeMs() });
    },
  };
}

const MAX_SKEW_MS = 3000;
const MAX_JITTER_MS = 500;

/**
 * The time since the start of a session. It follows the monotonic clock, so setting the device
 * clock does not change it.
 *
 * @param {import('../platform/types').Clock} clock
 * @param {number} initialT The session time now, in milliseconds.
 */
export function createSessionClock(clock, initialT) {
  const monotonicOffsetMs = clock.getMonotonicTimeMs() - initialT;
  let fixOffsetMs = clock.getWallTimeMs() - initialT;
  let previousArrival = null;

  function getTimeMs() {
    return Math.round(clock.getMonotonicTimeMs() - monotonicOffsetMs);
  }

  /** True for two fixes that arrive as far apart as they are stamped; false for a late burst. */
  function isRealTime(arrival) {
    return (
      previousArrival !== null &&
      arrival.fixTimeMs - previousArrival.fixTimeMs > MAX_JITTER_MS &&
      Math.abs(arrival.offsetMs - previousArrival.offsetMs) <= MAX_JITTER_MS
    );
  }

  return {
    getTimeMs,

    /**
     * Converts the timestamp of a fix that has just arrived to session time, or returns null when
     * it lies in the future. A fix keeps its own time, since the system can deliver it late. When
     * consecutive fixes agree on another offset, their clock was set and that offset is adopted.
     */
    convertFixTime(fixTimeMs) {
      const arrival = { fixTimeMs, offsetMs: fixTimeMs - getTimeMs() };
      if (Math.abs(arrival.offsetMs - fixOffsetMs) > MAX_SKEW_MS && isRealTime(arrival)) {
        fixOffsetMs = arrival.offsetMs;
      }
      previousArrival = arrival;
      return arrival.offsetMs - fixOffsetMs > MAX_SKEW_MS
        ? null
        : Math.round(fixTimeMs - fixOffsetMs);
    },
  };
}

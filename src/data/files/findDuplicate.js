const MIN_OVERLAP_RATIO = 0.8;

// The server replaces a stored session with a recording that is longer by more than this ratio.
const MAX_DISTANCE_RATIO = 1.02;

export function toPeriod({ id, startedAt, endedAt, distanceM }) {
  return { id, startMs: Date.parse(startedAt), endMs: Date.parse(endedAt), distanceM };
}

/**
 * Returns the period that `track` plainly repeats, or undefined. A partial overlap is not a
 * duplicate here: it is uploaded, and the server compares the two tracks.
 */
export function findDuplicate(periods, { startedAt, elapsedTimeS, distanceM }) {
  const endedAt = startedAt + elapsedTimeS * 1000;
  return periods.find((period) => {
    const overlapMs = Math.min(period.endMs, endedAt) - Math.max(period.startMs, startedAt);
    const longerMs = Math.max(period.endMs - period.startMs, endedAt - startedAt);
    return (
      overlapMs >= longerMs * MIN_OVERLAP_RATIO &&
      distanceM <= period.distanceM * MAX_DISTANCE_RATIO
    );
  });
}

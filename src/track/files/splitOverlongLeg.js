import { MAX_DURATION_MS } from '../limits';
import { getEndTimeMs, getStartTimeMs } from './legs';

const MIN_BREAK_MS = 4 * 3600_000;
const MIN_PART_DURATION_MS = 60_000;

function getDurationMs(leg) {
  return getEndTimeMs(leg) - getStartTimeMs(leg);
}

function splitAtBreaks(leg) {
  const parts = [];
  let previousTimeMs = -Infinity;
  for (const line of leg.lines) {
    line.forEach((fix, index) => {
      const startsPart = fix.t - previousTimeMs >= MIN_BREAK_MS;
      if (startsPart) parts.push({ ...leg, lines: [] });
      const { lines } = parts.at(-1);
      if (startsPart || index === 0) lines.push([]);
      lines.at(-1).push(fix);
      previousTimeMs = fix.t;
    });
  }
  return parts;
}

/**
 * Returns the parts between the long breaks of a timed `leg` that exceeds the duration limit, and
 * otherwise `[leg]`. A tour is often one track, and a device may stay paused for weeks.
 */
export function splitOverlongLeg(leg) {
  if (getDurationMs(leg) <= MAX_DURATION_MS) return [leg];
  const parts = splitAtBreaks(leg).filter((part) => getDurationMs(part) >= MIN_PART_DURATION_MS);
  return parts.length > 0 ? parts : [leg];
}

import { getTotals, interpolatePoint, roundTo, ZERO_TOTALS } from './points';

/**
 * @typedef {object} Segment Whole seconds since the start; each begins where the previous ends.
 * @property {'run' | 'walk' | 'ride'} mode
 * @property {number} startS
 * @property {number} endS
 * @property {number} distanceM
 * @property {number} movingTimeS
 *
 * @typedef {object} Track
 * @property {import('./points').Point[]} points
 * @property {Segment[]} segments
 * @property {'run' | 'walk' | 'ride'} sport The mode with the most moving time.
 * @property {number} elapsedTimeS
 * @property {number} distanceM
 * @property {number} movingTimeS
 * @property {number} elevGainM
 */

/** Drops the modes that lasted less than a second, and merges neighbors of one mode. */
function getEffectiveChanges(modeChanges, elapsedTimeS) {
  const changes = modeChanges
    .filter(({ startS }, index) => index === 0 || startS < elapsedTimeS)
    .filter(({ startS }, index, all) => startS !== all[index + 1]?.startS);
  return changes.filter(({ mode }, index) => mode !== changes[index - 1]?.mode);
}

function getTotalsAt(points, timeS) {
  return points.length > 0 ? interpolatePoint(points, 't', timeS * 1000) : ZERO_TOTALS;
}

function getSport(segments) {
  const timesS = {};
  for (const { mode, movingTimeS } of segments) timesS[mode] = (timesS[mode] ?? 0) + movingTimeS;
  return Object.keys(timesS).reduce((sport, mode) => (timesS[mode] > timesS[sport] ? mode : sport));
}

/**
 * @param {{ mode: string, startS: number }[]} modeChanges In order, the first at 0.
 * @returns {Track}
 */
export function buildTrack(points, modeChanges, elapsedTimeS) {
  const changes = getEffectiveChanges(modeChanges, elapsedTimeS);
  const segments = changes.map(({ mode, startS }, index) => {
    const endS = changes[index + 1]?.startS ?? elapsedTimeS;
    const start = getTotalsAt(points, startS);
    const end = getTotalsAt(points, endS);
    return {
      mode,
      startS,
      endS,
      // Rounding the boundaries keeps the sum of the segments equal to the total.
      distanceM: roundTo(roundTo(end.distanceM, 1) - roundTo(start.distanceM, 1), 1),
      movingTimeS: roundTo(end.movingTimeS - start.movingTimeS, 3),
    };
  });
  return { points, segments, sport: getSport(segments), elapsedTimeS, ...getTotals(points) };
}

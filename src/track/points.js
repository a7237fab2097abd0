import { interpolateCoordinate } from './geometry';

/**
 * @typedef {object} Point
 * @property {number} t Milliseconds since the start of the session; strictly increasing.
 * @property {number} lat As received.
 * @property {number} lng As received.
 * @property {number | null} altM Smoothed.
 * @property {number | null} accuracyM
 * @property {number} distanceM Cumulative, like `movingTimeS` and `elevGainM`; none decreases.
 * @property {number} movingTimeS
 * @property {number} elevGainM
 * @property {boolean} startsLine The point is not joined to the previous one.
 */

export const ZERO_TOTALS = { distanceM: 0, movingTimeS: 0, elevGainM: 0 };

export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return value === null ? null : Math.round(value * scale) / scale;
}

/** Returns the cumulative values of the last point. */
export function getTotals(points) {
  const { distanceM, movingTimeS, elevGainM } = points.at(-1) ?? ZERO_TOTALS;
  return { distanceM, movingTimeS, elevGainM };
}

/** Returns the index of the first point whose `key` is at least `value`, or of the last point. */
function findPointIndex(points, key, value) {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle][key] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the position and cumulative values at which `key` (`t` or a cumulative value) first
 * reaches `value`, clamped to the ends of `points`, which must not be empty.
 */
export function interpolatePoint(points, key, value) {
  const index = findPointIndex(points, key, value);
  const to = points[index];
  if (index === 0 || to[key] <= value) return to;

  const from = points[index - 1];
  const fraction = (value - from[key]) / (to[key] - from[key]);
  const point = interpolateCoordinate(from, to, fraction);
  for (const name of ['t', 'distanceM', 'movingTimeS', 'elevGainM']) {
    point[name] = from[name] + (to[name] - from[name]) * fraction;
  }
  return point;
}

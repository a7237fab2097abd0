const SIDE_MARGIN = 6;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 24;
const MIN_BAR_HEIGHT = 3;
// Without it, a change of one second would span the whole chart.
const MIN_RANGE_RATIO = 0.04;

/**
 * @typedef {{ date: string, value: number }} Sample `date` is a calendar date.
 * @typedef {{ width: number, height: number }} Size
 */

/**
 * The top centers of equal bars that rise from zero.
 *
 * @param {Sample[]} samples
 * @param {Size} size
 */
export function getBarPoints(samples, { width, height }) {
  const maxValue = Math.max(...samples.map(({ value }) => value)) || 1;
  return samples.map(({ value }, index) => ({
    x: ((index + 0.5) / samples.length) * width,
    y: height - Math.max((value / maxValue) * height, MIN_BAR_HEIGHT),
  }));
}

/**
 * Points spaced by date. Values are times or paces, so the lowest is at the top.
 *
 * @param {Sample[]} samples In date order.
 * @param {Size} size
 */
export function getLinePoints(samples, { width, height }) {
  const values = samples.map(({ value }) => value);
  const minValue = Math.min(...values);
  const range = Math.max(Math.max(...values) - minValue, minValue * MIN_RANGE_RATIO);
  const startMs = Date.parse(samples[0].date);
  const spanMs = Date.parse(samples.at(-1).date) - startMs;
  return samples.map(({ date, value }) => {
    const xFraction = spanMs > 0 ? (Date.parse(date) - startMs) / spanMs : 0.5;
    return {
      x: SIDE_MARGIN + xFraction * (width - 2 * SIDE_MARGIN),
      y: TOP_MARGIN + ((value - minValue) / range) * (height - TOP_MARGIN - BOTTOM_MARGIN),
    };
  });
}

export function findNearestIndex(points, x) {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

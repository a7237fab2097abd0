import { getTotals, interpolatePoint } from './points';

/** The pace of a shorter remainder would be mostly position error. */
const MIN_PARTIAL_SPLIT_M = 10;

export function getSplit(points, splitLengthM, index) {
  const totals = getTotals(points);
  const endM = (index + 1) * splitLengthM;
  const isComplete = endM <= totals.distanceM;
  const start =
    points.length > 0 ? interpolatePoint(points, 'distanceM', index * splitLengthM) : totals;
  const end = isComplete ? interpolatePoint(points, 'distanceM', endM) : totals;
  return {
    index,
    distanceM: isComplete ? splitLengthM : end.distanceM - start.distanceM,
    durationS: end.movingTimeS - start.movingTimeS,
    elevGainM: end.elevGainM - start.elevGainM,
    isComplete,
  };
}

/** Returns the split in progress at the end of `points`, in logarithmic time. */
export function getCurrentSplit(points, splitLengthM) {
  return getSplit(points, splitLengthM, Math.floor(getTotals(points).distanceM / splitLengthM));
}

/**
 * Returns `{ index, distanceM, durationS, elevGainM, isComplete }` for every complete split and for
 * the remainder. `index` counts from 0, and `durationS` is moving time.
 */
export function getSplits(points, splitLengthM) {
  const remainder = getCurrentSplit(points, splitLengthM);
  const splits = Array.from({ length: remainder.index }, (_, index) =>
    getSplit(points, splitLengthM, index),
  );
  return remainder.distanceM >= MIN_PARTIAL_SPLIT_M ? [...splits, remainder] : splits;
}

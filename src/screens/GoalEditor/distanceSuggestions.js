import { sumField } from '../../track/sumField';

const RECENT_WEEK_COUNT = 4;
const DEFAULT_SUGGESTIONS = [5, 10, 20, 30];
const STEP_OFFSETS = [-1, 0, 1, 2];

export function getRecentAverageM(previousWeeks) {
  const weeks = previousWeeks.slice(-RECENT_WEEK_COUNT);
  return sumField(weeks, 'distanceM') / RECENT_WEEK_COUNT;
}

/** Four targets in meters, in round units, around `averageM` when that is high enough to guide. */
export function listDistanceSuggestionsM(averageM, unitLengthM) {
  const average = averageM / unitLengthM;
  const step = average < 60 ? 5 : 10;
  const nearest = Math.round(average / step) * step;
  const suggestions =
    nearest > step ? STEP_OFFSETS.map((offset) => nearest + offset * step) : DEFAULT_SUGGESTIONS;
  return suggestions.map((distance) => distance * unitLengthM);
}

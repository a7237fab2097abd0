import { getAveragePaceSPerKm } from '../../track/pace';
import { sumField } from '../../track/sumField';

const MIN_SHOWN_WEEK_COUNT = 12;
export const TREND_WEEK_COUNT = 4;

export function isActiveWeek(week) {
  return getAveragePaceSPerKm(week) > 0;
}

export function sumWeeks(weeks) {
  return {
    sessionCount: sumField(weeks, 'sessionCount'),
    distanceM: sumField(weeks, 'distanceM'),
    movingTimeS: sumField(weeks, 'movingTimeS'),
  };
}

/** Drops the weeks before the first session, so that a short history fills the chart. */
export function trimLeadingWeeks(weeks) {
  return weeks.slice(Math.min(weeks.findIndex(isActiveWeek), weeks.length - MIN_SHOWN_WEEK_COUNT));
}

/**
 * The totals of the last complete weeks, and of as many before them. The current week is left out,
 * since it would read as a decline.
 */
export function sumTrendPeriods(weeks) {
  const completeWeeks = weeks.slice(0, -1);
  return {
    recent: sumWeeks(completeWeeks.slice(-TREND_WEEK_COUNT)),
    earlier: sumWeeks(completeWeeks.slice(-2 * TREND_WEEK_COUNT, -TREND_WEEK_COUNT)),
  };
}

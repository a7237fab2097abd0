import { subWeeks } from 'date-fns/subWeeks';
import { getWeekStart } from '../../format/dates';

/** The weeks of `latestStreak`, or 0 once a whole week has passed without a session. */
export function getCurrentStreak(latestStreak, now = new Date()) {
  const isCurrent = latestStreak && latestStreak.lastWeekStart >= getWeekStart(subWeeks(now, 1));
  return isCurrent ? latestStreak.weekCount : 0;
}

import { getWeekStart } from '../../format/dates';

/**
 * Puts `{ isWeek, weekStart, distanceM }` before each week of `sessions`, which are newest first.
 * Unless `isComplete`, the last week may continue on the next page and has no `distanceM`.
 */
export function insertWeekHeaders(sessions, { isComplete }) {
  const items = [];
  let week = null;
  for (const session of sessions) {
    const weekStart = getWeekStart(session.localDate);
    if (weekStart !== week?.weekStart) {
      // Travel across time zones can interleave two weeks, so `weekStart` is not a unique key.
      week = { id: `week-${session.id}`, isWeek: true, weekStart, distanceM: 0 };
      items.push(week);
    }
    week.distanceM += session.distanceM;
    items.push(session);
  }
  if (week && !isComplete) week.distanceM = null;
  return items;
}

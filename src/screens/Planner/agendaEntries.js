import { compareByStart } from '../../data/plans/planView';
import { getWeekStart } from '../../format/dates';

const MAX_LATER_ENTRY_COUNT = 5;

/**
 * Merges plans and events in time order. `weekEntries` start in the week of `weekStart`, and
 * `laterEntries` are the first few after it. An entry is a plan, or an event with `isEvent`.
 */
export function buildAgenda({ plans, events, weekStart }) {
  const entries = [...plans, ...events.map((event) => ({ ...event, isEvent: true }))].sort(
    compareByStart,
  );
  return {
    weekEntries: entries.filter(({ startAt }) => getWeekStart(startAt) === weekStart),
    laterEntries: entries
      .filter(({ startAt }) => getWeekStart(startAt) > weekStart)
      .slice(0, MAX_LATER_ENTRY_COUNT),
  };
}

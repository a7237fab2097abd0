import { useEffect } from 'react';
import { useOwnEvents } from '../../data/hooks/events';
import { getWeekStart } from '../../format/dates';

/** The user's upcoming events, with enough pages loaded to cover the week of `weekStart`. */
export function useEventsThroughWeek(weekStart) {
  const query = useOwnEvents();
  const { data, hasNextPage, fetchNextPage } = query;
  const lastEvent = data?.at(-1);
  const canFetch = hasNextPage && query.fetchStatus === 'idle' && !query.isError;

  useEffect(() => {
    if (canFetch && getWeekStart(lastEvent.startAt) <= weekStart) fetchNextPage();
  }, [canFetch, lastEvent, weekStart, fetchNextPage]);

  return query;
}

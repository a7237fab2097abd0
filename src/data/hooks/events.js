import { keepPreviousData } from '@tanstack/react-query';
import { useAccount } from '../accountContext';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey, useApiQuery, usePagedQuery } from '../queries/useApiQuery';

/** Public events around `coordinate`. The query waits while `coordinate` is null. */
export function useNearbyEvents(coordinate) {
  return usePagedQuery(queryKeys.events, '/events', {
    params: { ...coordinate },
    enabled: coordinate !== null,
    placeholderData: coordinate ? keepPreviousData : undefined,
  });
}

/** The upcoming events that the user hosts or attends. */
export function useOwnEvents() {
  return usePagedQuery(queryKeys.events, '/me/events');
}

export function useGroupRuns(crewId) {
  return usePagedQuery(queryKeys.events, `/crews/${crewId}/events`);
}

/** The query waits while `eventId` is undefined. */
export function useEvent(eventId) {
  return useApiQuery(queryKeys.events, getEventPath(eventId), { enabled: Boolean(eventId) });
}

export function useAttendees(eventId) {
  return usePagedQuery(queryKeys.events, `${getEventPath(eventId)}/attendees`);
}

// The ID can come from a deep link, which must not choose the endpoint.
function getEventPath(eventId) {
  return `/events/${encodeURIComponent(eventId)}`;
}

/** Each action needs a connection, and resolves to the changed event. */
export function useEventActions() {
  const { api, queryClient } = useAccount();

  async function cacheEvent(request) {
    try {
      const event = await request;
      queryClient.setQueryData(getQueryKey(queryKeys.events, getEventPath(event.id)), event);
      return event;
    } finally {
      // A refusal, such as `event_full`, also means that the cached events are out of date.
      queryClient.invalidateQueries({ queryKey: queryKeys.events });
    }
  }

  return {
    createEvent: (fields) => cacheEvent(api.post('/events', fields)),
    updateEvent: (eventId, changes, { includesLaterWeeks }) =>
      cacheEvent(api.patch(getEventPath(eventId), changes, { params: { includesLaterWeeks } })),
    cancelEvent: (eventId, { includesLaterWeeks }) =>
      cacheEvent(
        api.post(`${getEventPath(eventId)}/cancel`, undefined, { params: { includesLaterWeeks } }),
      ),
    setRsvp: (eventId, isGoing) =>
      cacheEvent(api.put(`${getEventPath(eventId)}/rsvp`, { going: isGoing })),
  };
}

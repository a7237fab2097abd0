import { queryKeys } from './queries/queryKeys';

/** @typedef {import('./api/schema').components['schemas']['Event']} Event */

/** Refetches the events on screen when the server reports that one was changed or cancelled. */
export function startEventSync({ realtime, queryClient }) {
  const stopFunctions = ['event.changed', 'event.cancelled'].map((type) =>
    realtime.subscribe(type, () => queryClient.invalidateQueries({ queryKey: queryKeys.events })),
  );
  return () => stopFunctions.forEach((stop) => stop());
}

/** @param {Event} event */
export function getMeetingPoint({ meetLat, meetLng }) {
  return { lat: meetLat, lng: meetLng };
}

/** @returns {number | null} How many more users can attend, or null when there is no limit. */
export function getRemainingCapacity({ maxAttendees, goingCount }) {
  return maxAttendees === null ? null : maxAttendees - goingCount;
}

/** @returns {Event['status'] | 'started'} The status, which a cached event may have outlived. */
export function getEventPhase({ status, startAt }, nowMs = Date.now()) {
  return status === 'scheduled' && Date.parse(startAt) <= nowMs ? 'started' : status;
}

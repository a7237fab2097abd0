import { queryKeys } from '../queries/queryKeys';

/** Refetches everything whose visibility depends on the user's crews. */
export function refetchCrewContent(queryClient) {
  for (const name of ['crews', 'presence', 'events', 'posts', 'routes', 'athletes']) {
    queryClient.invalidateQueries({ queryKey: queryKeys[name] });
  }
}

/** Follows membership changes that a crew's owner or another device makes. */
export function startCrewSync({ realtime, queryClient }) {
  return realtime.subscribe('crews.changed', () => refetchCrewContent(queryClient));
}

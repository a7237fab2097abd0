import { queryKeys } from '../queries/queryKeys';

/** Refetches everything whose visibility depends on the user's crews. */
export function refetchCrewContent(queryClient) {
  const names = ['crews', 'presence', 'events', 'posts', 'routes', 'athletes'];
  return Promise.all(
    names.map((name) => queryClient.invalidateQueries({ queryKey: queryKeys[name] })),
  );
}

/** Follows membership changes that a crew's owner or another device makes. */
export function startCrewSync({ realtime, queryClient }) {
  return realtime.subscribe('crews.changed', () => refetchCrewContent(queryClient));
}

import { queryKeys } from '../queries/queryKeys';

/** @typedef {import('../api/schema').components['schemas']['Presence'] & { expiresAtMs: number }} Presence */

// The phone applies the timeout too, so an indicator also clears while it is offline.
function addExpiryTime(presence) {
  return { ...presence, expiresAtMs: Date.now() + presence.expiresInS * 1000 };
}

export function getPresenceQueryOptions(api) {
  return {
    queryKey: queryKeys.presence,
    queryFn: async () => (await api.get('/presence')).items.map(addExpiryTime),
    // Other people's positions are never written to this phone.
    meta: { isPersisted: false },
  };
}

function applyPresenceChange(presences, change) {
  const others = presences.filter(
    ({ crewId, userId }) => crewId !== change.crewId || userId !== change.userId,
  );
  return change.active ? [...others, addExpiryTime(change)] : others;
}

/**
 * @returns {Presence[]} One entry for each user who is active at `nowMs` in `crewId`, or in any
 *   crew when it is omitted. The order is by name, so updates do not move rows.
 */
export function selectActiveCrewmates(presences, { crewId, nowMs }) {
  const presenceByUser = new Map();
  for (const presence of presences) {
    const isShown = presence.expiresAtMs > nowMs && (!crewId || presence.crewId === crewId);
    if (isShown && !presenceByUser.get(presence.userId)?.position) {
      presenceByUser.set(presence.userId, presence);
    }
  }
  return [...presenceByUser.values()].sort(
    (first, second) =>
      first.user.displayName.localeCompare(second.user.displayName) ||
      first.userId.localeCompare(second.userId),
  );
}

/** Keeps the cached presence of crewmates current from socket messages. */
export function startPresenceSync({ api, realtime, queryClient }) {
  const options = getPresenceQueryOptions(api);
  const { queryKey } = options;

  function handleChange(change) {
    function updateCache() {
      queryClient.setQueryData(queryKey, (cached) => cached && applyPresenceChange(cached, change));
    }
    updateCache();
    // A response that is still in flight may predate this change, and will replace the cache.
    if (queryClient.isFetching({ queryKey }) > 0) {
      queryClient.prefetchQuery({ ...options, staleTime: 0 }).then(updateCache);
    }
  }

  async function refetchPresence() {
    // Invalidation alone would reuse a first request that is still in flight.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  const stopFunctions = [
    realtime.subscribe('presence.changed', handleChange),
    realtime.subscribe('presence.reset', refetchPresence),
    realtime.subscribe('ready', refetchPresence),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

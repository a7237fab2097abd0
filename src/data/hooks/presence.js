import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useAccount } from '../accountContext';
import { getPresenceQueryOptions, selectActiveCrewmates } from '../crews/presenceCache';

export function usePresenceQuery() {
  return useQuery(getPresenceQueryOptions(useAccount().api));
}

/**
 * @returns {import('../crews/presenceCache').Presence[]} The crewmates who are recording now, in
 *   `crewId` or in any of the user's crews.
 */
export function useActiveCrewmates(crewId) {
  const { data: presences = [] } = usePresenceQuery();
  const [expiryCount, countExpiry] = useReducer((count) => count + 1, 0);
  const crewmates = selectActiveCrewmates(presences, { crewId, nowMs: Date.now() });
  const nextExpiryMs = Math.min(...crewmates.map((presence) => presence.expiresAtMs));

  useEffect(() => {
    if (nextExpiryMs === Infinity) return undefined;
    const timer = setTimeout(countExpiry, nextExpiryMs - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiryMs, expiryCount]);

  return crewmates;
}

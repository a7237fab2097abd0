import { fromBatches } from '../../track/batches';
import { useAccount } from '../accountContext';
import { ignoreNotFound } from '../api/ignoreNotFound';
import { saveProfile } from '../profile';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery, usePagedQuery } from '../queries/useApiQuery';

/** `data` becomes null once the resource is hidden, which also erases the copy on this phone. */
function useHideableQuery(endpoint, queryOptions) {
  const { api } = useAccount();
  return useApiQuery(queryKeys.athletes, endpoint, {
    staleTime: 0,
    queryFn: () => api.get(endpoint).catch(ignoreNotFound),
    ...queryOptions,
  });
}

export function useAthlete(userId) {
  return useHideableQuery(`/athletes/${userId}`);
}

export function useAthleteSessions(userId, sport) {
  return usePagedQuery(queryKeys.athletes, `/athletes/${userId}/sessions`, { params: { sport } });
}

function selectSharedSession(detail) {
  if (!detail) return null;
  const { session, owner, isClipped, track } = detail;
  return {
    owner,
    session: { ...session, isClipped },
    track: { points: fromBatches([track]), segments: session.segments },
  };
}

/** `{ owner, session, track }` as other users see them, also when the user owns the session. */
export function useSharedSession(sessionId, queryOptions) {
  return useHideableQuery(`/sessions/${sessionId}/shared`, {
    select: selectSharedSession,
    ...queryOptions,
  });
}

export function useBlockedUsers() {
  return usePagedQuery(queryKeys.blocks, '/blocks');
}

/**
 * These actions need a connection. In the write queue they would look done before they protect
 * anyone, and a share could reach the server ahead of its zone.
 */
export function usePrivacyActions() {
  const account = useAccount();
  const { api, queryClient } = account;

  function removeCachedViews() {
    queryClient.removeQueries({ queryKey: queryKeys.athletes, type: 'inactive' });
  }

  async function changeBlock(method, userId) {
    await api.request({ method, url: `/blocks/${userId}` });
    removeCachedViews();
    queryClient.invalidateQueries();
  }

  return {
    /** A `privacyZone` of null removes the zone. */
    async saveZone(privacyZone) {
      const user = await api.patch('/me', { privacyZone });
      removeCachedViews();
      // A zone makes the routes that it touches private.
      queryClient.invalidateQueries({ queryKey: queryKeys.routes });
      await saveProfile(account, user);
    },
    blockUser: (userId) => changeBlock('PUT', userId),
    unblockUser: (userId) => changeBlock('DELETE', userId),
    sendReport: (report) => api.post('/reports', report),
  };
}

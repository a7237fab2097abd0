import { keepPreviousData } from '@tanstack/react-query';
import { useAccount } from '../accountContext';
import { ignoreNotFound } from '../api/ignoreNotFound';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey, useApiQuery, usePagedQuery } from '../queries/useApiQuery';

/** @typedef {import('../api/schema').components['schemas']['Route']} Route */

// The ID can come from a deep link, which must not choose the endpoint.
function getRoutePath(routeId) {
  return `/routes/${encodeURIComponent(routeId)}`;
}

function selectQuota({ pages: [{ savedCount, savedLimit }] }) {
  return { savedCount, savedLimit };
}

function findListedRoute(queryClient, routeId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.routes })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((route) => route.id === routeId);
}

export function useSavedRoutes() {
  return usePagedQuery(queryKeys.routes, '/routes');
}

/** `data` is `{ savedCount, savedLimit }`; a subscriber's limit is null. */
export function useSavedRouteQuota() {
  return usePagedQuery(queryKeys.routes, '/routes', { select: selectQuota });
}

/** The routes shared with one crew, or without `crewId` with any of the user's crews. */
export function useCrewRoutes(crewId) {
  return usePagedQuery(queryKeys.routes, '/crew-routes', { params: { crewId } });
}

/** The query waits while `center` is null. */
export function useNearbyRoutes(center) {
  return usePagedQuery(queryKeys.routes, '/nearby-routes', {
    params: { lat: center?.lat, lng: center?.lng },
    enabled: center !== null,
    placeholderData: keepPreviousData,
  });
}

/**
 * The query waits without a `routeId`. `data` is null for a route that is deleted or hidden, and
 * lacks `details` while it comes from a cached list.
 */
export function useRoute(routeId) {
  const { api, queryClient } = useAccount();
  const endpoint = getRoutePath(routeId);
  return useApiQuery(queryKeys.routes, endpoint, {
    enabled: Boolean(routeId),
    initialData: () => findListedRoute(queryClient, routeId),
    initialDataUpdatedAt: 0,
    queryFn: () => api.get(endpoint).catch(ignoreNotFound),
  });
}

export function useLeaderboard(routeId) {
  return useApiQuery(queryKeys.routes, `${getRoutePath(routeId)}/leaderboard`);
}

/** `data` is `{ matches, savedRouteId }`. The query waits until the session is uploaded. */
export function useSessionRoutes({ id, isLocal }) {
  return useApiQuery(queryKeys.routes, `/sessions/${id}/routes`, { enabled: !isLocal });
}

/** Each action needs a connection, and resolves once the routes on screen show its result. */
export function useRouteActions() {
  const { api, queryClient } = useAccount();

  function refreshRoutes() {
    return queryClient.invalidateQueries({ queryKey: queryKeys.routes });
  }

  async function applyResponse(request) {
    const response = await request;
    if (response?.id) {
      queryClient.setQueryData(getQueryKey(queryKeys.routes, getRoutePath(response.id)), response);
    }
    await refreshRoutes();
    return response;
  }

  return {
    refreshRoutes,
    /** `fields` has a `name`, and `sessionId` or `geometry: { sport, polyline, altM }`. */
    createRoute: (fields) => applyResponse(api.post('/routes', fields)),
    updateRoute: (routeId, fields) => applyResponse(api.patch(getRoutePath(routeId), fields)),
    deleteRoute: (routeId) => applyResponse(api.delete(getRoutePath(routeId))),
    setSaved: (routeId, isSaved) =>
      applyResponse(
        api.request({ method: isSaved ? 'PUT' : 'DELETE', url: `${getRoutePath(routeId)}/save` }),
      ),
    setShared: (routeId, crewId, isShared) =>
      applyResponse(
        api.request({
          method: isShared ? 'PUT' : 'DELETE',
          url: `${getRoutePath(routeId)}/crews/${crewId}`,
        }),
      ),
    /** Makes the session public, so the user must have agreed. Resolves to the leaderboard. */
    async postEntry(routeId, sessionId) {
      const body = { sessionId, makesSessionPublic: true };
      const board = await applyResponse(api.post(`${getRoutePath(routeId)}/leaderboard`, body));
      queryClient.invalidateQueries({ queryKey: queryKeys.sessions });
      return board;
    },
  };
}

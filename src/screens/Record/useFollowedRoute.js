import { useMemo } from 'react';
import { useRecorderState } from '../../data/hooks/recorder';
import { useRoute } from '../../data/hooks/routes';
import { decodePolyline } from '../../track/polyline';

/**
 * The route of the open session, or without one the route that `nextRouteId` names.
 * `followedRoute` is stored in a session's details, so that following it depends on no cache.
 */
export function useFollowedRoute(nextRouteId) {
  const details = useRecorderState((state) => state.sessionId && state.details);
  const loadedRoute = useRoute(details ? details.routeId : nextRouteId).data;
  const { name, polyline, distanceM } = details?.followedRoute ?? loadedRoute ?? {};

  return useMemo(() => {
    if (!polyline) return {};
    return {
      followedRoute: { name, polyline, distanceM },
      routeCoordinates: decodePolyline(polyline),
    };
  }, [name, polyline, distanceM]);
}

import { useMemo } from 'react';
import { mapColors } from '../../theme/colors';
import { decodePolyline } from '../../track/polyline';

/**
 * The map lines of a route: first the whole line, and last the part that others see. Where they
 * differ, which only the owner can tell, the whole line is dotted.
 */
export function useRouteLines({ polyline, sport, details }) {
  const sharedPolyline = details?.sharedPart?.polyline;
  return useMemo(() => {
    const sharedLine = {
      id: 'route',
      coordinates: decodePolyline(sharedPolyline ?? polyline),
      color: mapColors.modes[sport],
    };
    if (!sharedPolyline) return [sharedLine];
    const coordinates = decodePolyline(polyline);
    return [{ id: 'whole-route', coordinates, color: mapColors.route, isDotted: true }, sharedLine];
  }, [polyline, sharedPolyline, sport]);
}

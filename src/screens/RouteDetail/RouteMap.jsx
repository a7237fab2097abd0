import { useMemo } from 'react';
import { getDirectionMarkers } from '../../components/map/directionMarkers';
import { PolylineMap } from '../../components/map/PolylineMap';
import { mapColors } from '../../theme/colors';
import { decodePolyline } from '../../track/polyline';

/** A route with its direction. For its owner, the part that others do not see is dotted. */
export function RouteMap({ route: { polyline, sport, details }, ...mapProps }) {
  const sharedPolyline = details?.sharedPart?.polyline;
  const overlays = useMemo(() => {
    const coordinates = decodePolyline(sharedPolyline ?? polyline);
    const lines = [{ id: 'route', coordinates, color: mapColors.modes[sport] }];
    if (sharedPolyline) {
      const wholeLine = decodePolyline(polyline);
      lines.unshift({
        id: 'whole',
        coordinates: wholeLine,
        color: mapColors.route,
        isDotted: true,
      });
    }
    return { lines, markers: getDirectionMarkers(coordinates) };
  }, [polyline, sharedPolyline, sport]);

  return <PolylineMap polylines={[polyline]} {...overlays} {...mapProps} />;
}

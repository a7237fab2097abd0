import { useMemo } from 'react';
import { getDirectionMarkers } from '../../components/map/directionMarkers';
import { PolylineMap } from '../../components/map/PolylineMap';
import { useRouteLines } from '../Routes/useRouteLines';

/** A route with arrows, because a time counts in its direction only. */
export function RouteMap({ route, ...mapProps }) {
  const lines = useRouteLines(route);
  const markers = useMemo(() => getDirectionMarkers(lines.at(-1).coordinates), [lines]);
  return <PolylineMap polylines={[route.polyline]} lines={lines} markers={markers} {...mapProps} />;
}

import { useMemo } from 'react';
import { getViewBounds } from '../../components/map/TrackMap';
import { MeetingPointMap } from '../Events/MeetingPointMap';
import { useRouteLines } from '../Routes/useRouteLines';

function RouteAndPointMap({ route, point: { lat, lng }, ...mapProps }) {
  const lines = useRouteLines(route);
  const bounds = useMemo(
    () => getViewBounds([...lines[0].coordinates, { lat, lng }]),
    [lines, lat, lng],
  );
  return <MeetingPointMap point={{ lat, lng }} lines={lines} bounds={bounds} {...mapProps} />;
}

/** The meeting `point`, with the event's `route` when it has one. */
export function EventMap({ route, ...mapProps }) {
  return route ? (
    <RouteAndPointMap route={route} {...mapProps} />
  ) : (
    <MeetingPointMap {...mapProps} />
  );
}

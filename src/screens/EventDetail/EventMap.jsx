import { useMemo } from 'react';
import { getViewBounds } from '../../components/map/TrackMap';
import { useContentInsets } from '../../components/page/Screen';
import { MeetingPointMap } from '../Events/MeetingPointMap';
import { useRouteLines } from '../Routes/useRouteLines';

// The pin can be at the top edge of the route, where the header's buttons would cover it.
const HEADER_AND_PIN_HEIGHT = 92;

function RouteAndPointMap({ route, point: { lat, lng }, padding, ...mapProps }) {
  const { top } = useContentInsets();
  const lines = useRouteLines(route);
  const bounds = useMemo(
    () => getViewBounds([...lines[0].coordinates, { lat, lng }]),
    [lines, lat, lng],
  );
  return (
    <MeetingPointMap
      point={{ lat, lng }}
      lines={lines}
      bounds={bounds}
      padding={{ ...padding, top: top + HEADER_AND_PIN_HEIGHT }}
      {...mapProps}
    />
  );
}

/** The meeting `point`, with the event's `route` when it has one. */
export function EventMap({ route, ...mapProps }) {
  return route ? (
    <RouteAndPointMap route={route} {...mapProps} />
  ) : (
    <MeetingPointMap {...mapProps} />
  );
}

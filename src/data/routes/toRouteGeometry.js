import { normalizeAltitude } from '../../track/accumulator';
import { roundTo } from '../../track/points';
import { encodePolyline } from '../../track/polyline';

/** Keeps the request under the API's limit of 1 MB. */
const MAX_ROUTE_POINT_COUNT = 50_000;

/** Converts the coordinates of an imported route to the `geometry` of `POST /routes`. */
export function toRouteGeometry(coordinates, sport) {
  const stride = Math.ceil(coordinates.length / MAX_ROUTE_POINT_COUNT);
  const points = coordinates.filter(
    (_, index) => index % stride === 0 || index === coordinates.length - 1,
  );
  return {
    sport,
    polyline: encodePolyline(points),
    altM: points.map(({ altM }) => roundTo(normalizeAltitude(altM), 1)),
  };
}

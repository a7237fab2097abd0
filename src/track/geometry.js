const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps a longitude, or the difference of two, into [-180, 180]. */
function wrapLongitude(degrees) {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

/** Returns the great-circle distance between two `{ lat, lng }` coordinates (haversine). */
export function getDistanceM(from, to) {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Returns the distance along the line from its first coordinate to each of `coordinates`. */
export function getCumulativeDistancesM(coordinates) {
  let totalM = 0;
  return coordinates.map((coordinate, index) => {
    if (index > 0) totalM += getDistanceM(coordinates[index - 1], coordinate);
    return totalM;
  });
}

/** Returns the coordinate at `fraction` of the way from `from` (0) to `to` (1). */
export function interpolateCoordinate(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

/** Projects `coordinate` to meters east (`x`) and north (`y`) of a nearby `origin`. */
export function projectCoordinate(coordinate, origin) {
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: wrapLongitude(coordinate.lng - origin.lng) * METERS_PER_DEGREE * lngScale,
    y: (coordinate.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the coordinate `eastM` and `northM` from `origin`; the inverse of `projectCoordinate`. */
export function offsetCoordinate(origin, eastM, northM) {
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * lngScale),
  };
}

/** Returns `{ minLat, minLng, maxLat, maxLng }`, or null when `coordinates` is empty. */
export function getBounds(coordinates) {
  if (coordinates.length === 0) return null;
  const bounds = { minLat: Infinity, minLng: Infinity, maxLat: -Infinity, maxLng: -Infinity };
  for (const { lat, lng } of coordinates) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLng = Math.min(bounds.minLng, lng);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLng = Math.max(bounds.maxLng, lng);
  }
  return bounds;
}

/** Returns the bounds of `coordinates` with a margin of `marginM` on each side. */
export function getPaddedBounds(coordinates, marginM) {
  return getBounds(
    coordinates.flatMap((coordinate) => [
      offsetCoordinate(coordinate, -marginM, -marginM),
      offsetCoordinate(coordinate, marginM, marginM),
    ]),
  );
}

/** Returns the bounds of the circle of `radiusM` around `center`. */
export function getBoundsAround(center, radiusM) {
  return getPaddedBounds([center], radiusM);
}

/** Returns the straight-line speed between two coordinates that have a time `t` in milliseconds. */
export function getSpeedMps(from, to) {
  return getDistanceM(from, to) / ((to.t - from.t) / 1000);
}

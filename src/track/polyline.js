import polyline from '@mapbox/polyline';

/** Decodes an encoded polyline of precision 5 to `{ lat, lng }` coordinates. */
export function decodePolyline(encoded) {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(coordinates) {
  return polyline.encode(coordinates.map(({ lat, lng }) => [lat, lng]));
}

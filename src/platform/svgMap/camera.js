/**
 * World points are Web Mercator meters with y growing southward, like screen points.
 *
 * @typedef {{ x: number, y: number }} Point
 * @typedef {Point & { scale: number }} Camera
 *   The world point at the view's top left corner, and the screen points per world meter.
 */

const MERCATOR_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SCALE = 0.00001;
const MAX_SCALE = 4;
// Keeps a few streets in view when the bounds are a single point.
const MAX_FIT_SCALE = 1;

function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function getWorldPoint({ lat, lng }) {
  return {
    x: MERCATOR_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -MERCATOR_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

/** Converts a ground distance at latitude `lat` to world meters. */
export function getWorldDistance(distanceM, lat) {
  return distanceM / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getScreenPoint(camera, coordinate) {
  const { x, y } = getWorldPoint(coordinate);
  return { x: (x - camera.x) * camera.scale, y: (y - camera.y) * camera.scale };
}

export function getCoordinate(camera, screenPoint) {
  const x = camera.x + screenPoint.x / camera.scale;
  const y = camera.y + screenPoint.y / camera.scale;
  return {
    lat: Math.atan(Math.sinh(-y / MERCATOR_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: x / MERCATOR_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

/** Returns the camera that centers `bounds` in the part of the view inside `padding`. */
export function fitCamera(bounds, size, padding) {
  const topLeft = getWorldPoint({ lat: bounds.maxLat, lng: bounds.minLng });
  const bottomRight = getWorldPoint({ lat: bounds.minLat, lng: bounds.maxLng });
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const scale = clamp(
    Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y)),
    MIN_SCALE,
    MAX_FIT_SCALE,
  );
  return {
    x: (topLeft.x + bottomRight.x) / 2 - (padding.left + width / 2) / scale,
    y: (topLeft.y + bottomRight.y) / 2 - (padding.top + height / 2) / scale,
    scale,
  };
}

/** Moves the map's content by `offset` screen points. */
export function panCamera({ x, y, scale }, offset) {
  return { x: x - offset.x / scale, y: y - offset.y / scale, scale };
}

/** Magnifies by `factor`, keeping the coordinate under the screen point `focus` fixed. */
export function zoomCamera(camera, factor, focus) {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  return {
    x: camera.x + focus.x / camera.scale - focus.x / scale,
    y: camera.y + focus.y / camera.scale - focus.y / scale,
    scale,
  };
}

import { getScreenPoint, getWorldPoint } from './camera';

/**
 * Builds SVG path data in world meters relative to the coordinate `origin`. Renderers use 32-bit
 * floats, which would round absolute world points by a meter or more.
 */
export function buildPathData(coordinates, origin) {
  const originPoint = getWorldPoint(origin);
  const pairs = coordinates
    .map(getWorldPoint)
    .map(({ x, y }) => `${(x - originPoint.x).toFixed(1)} ${(y - originPoint.y).toFixed(1)}`);
  return `M${pairs.join('L')}`;
}

/** Builds the SVG transform that puts path data relative to `origin` on the screen. */
export function buildPathTransform(camera, origin) {
  const { x, y } = getScreenPoint(camera, origin);
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${camera.scale})`;
}

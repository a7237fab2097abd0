import simplify from 'simplify-js';
import { projectCoordinate } from './geometry';

const SIMPLIFICATION_TOLERANCE_M = 2;

function simplifyLine(coordinates) {
  const projected = coordinates.map(({ lat, lng }) => ({
    ...projectCoordinate({ lat, lng }, coordinates[0]),
    lat,
    lng,
  }));
  return simplify(projected, SIMPLIFICATION_TOLERANCE_M).map(({ lat, lng }) => ({ lat, lng }));
}

/** A point that adds no distance is drift during a stop, and is not drawn. */
export function isDrawnPoint(points, index) {
  return (
    index === 0 || points[index].startsLine || points[index].distanceM > points[index - 1].distanceM
  );
}

/** Returns the mode of the interval that ends at `point`, from a list of `{ mode, startS }`. */
export function getPointMode(point, modeChanges) {
  return (modeChanges.findLast(({ startS }) => startS * 1000 < point.t) ?? modeChanges[0]).mode;
}

function splitLines(points, getMode) {
  const lines = [];
  points.forEach((point, index) => {
    if (!isDrawnPoint(points, index)) return;
    const mode = getMode(point);
    const line = lines.at(-1);
    if (!line || point.startsLine) lines.push({ mode, coordinates: [point] });
    else if (mode !== line.mode)
      lines.push({ mode, coordinates: [line.coordinates.at(-1), point] });
    else line.coordinates.push(point);
  });
  return lines
    .filter(({ coordinates }) => coordinates.length > 1)
    .map(({ mode, coordinates }) => ({ mode, coordinates: simplifyLine(coordinates) }));
}

/** Returns simplified `{ mode, coordinates }` lines, broken at pauses and joined at mode switches. */
export function getLinesByMode({ points, segments }) {
  return splitLines(points, (point) => getPointMode(point, segments));
}

/** Returns one simplified list of coordinates for each unbroken line. */
export function getSimplifiedLines(points) {
  return splitLines(points, () => null).map(({ coordinates }) => coordinates);
}

import { getBounds } from '../../track/geometry';

// About 10 m, so that a track that never moved has a finite scale.
const MIN_SPAN_DEGREES = 0.0001;

/** SVG path data for `lines` of coordinates, centered in a box with their true proportions. */
export function getOutlinePath(lines, { width, height, padding }) {
  const drawnLines = lines.filter((line) => line.length > 0);
  if (drawnLines.length === 0) return '';

  const { minLat, minLng, maxLat, maxLng } = getBounds(drawnLines.flat());
  const center = { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
  const lngRatio = Math.cos((center.lat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * padding) / Math.max((maxLng - minLng) * lngRatio, MIN_SPAN_DEGREES),
    (height - 2 * padding) / Math.max(maxLat - minLat, MIN_SPAN_DEGREES),
  );

  function formatPoint({ lat, lng }) {
    const x = width / 2 + (lng - center.lng) * lngRatio * scale;
    const y = height / 2 - (lat - center.lat) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return drawnLines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

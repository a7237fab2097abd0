import { useMemo } from 'react';
import { usePlatform } from '../../platformContext';
import { mapColors } from '../../theme/colors';
import { getBounds, getBoundsAround } from '../../track/geometry';

const NO_ITEMS = [];
const DEFAULT_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };
const LINE_WIDTH = 3.5;
const HALO_WIDTH = 11;
const MIN_VIEW_RADIUS_M = 150;

/** The bounds of `coordinates`, widened so that a very short track still shows its streets. */
export function getViewBounds(coordinates, minRadiusM = MIN_VIEW_RADIUS_M) {
  const { minLat, minLng, maxLat, maxLng } = getBounds(coordinates);
  const center = { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
  const smallest = getBoundsAround(center, minRadiusM);
  return {
    minLat: Math.min(minLat, smallest.minLat),
    minLng: Math.min(minLng, smallest.minLng),
    maxLat: Math.max(maxLat, smallest.maxLat),
    maxLng: Math.max(maxLng, smallest.maxLng),
  };
}

function styleLines(lines) {
  const halos = lines
    .filter((line) => !line.isDotted)
    .map((line) => ({ ...line, id: `${line.id}-halo`, color: mapColors.halo, width: HALO_WIDTH }));
  return [...halos, ...lines.map((line) => ({ width: LINE_WIDTH, ...line }))];
}

/**
 * The platform's map with the app's line style. Only `bounds` is required; memoize it and `lines`.
 *
 * @param {Partial<import('../../platform/types').MapViewProps>} props
 */
export function TrackMap({
  lines = NO_ITEMS,
  markers = NO_ITEMS,
  circles = NO_ITEMS,
  padding = DEFAULT_PADDING,
  isInteractive = false,
  ...mapViewProps
}) {
  const { MapView } = usePlatform();
  const styledLines = useMemo(() => styleLines(lines), [lines]);
  return (
    <MapView
      lines={styledLines}
      markers={markers}
      circles={circles}
      padding={padding}
      isInteractive={isInteractive}
      {...mapViewProps}
    />
  );
}

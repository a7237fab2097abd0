import { useMemo } from 'react';
import { View } from 'react-native';
import { mapColors } from '../../theme/colors';
import { decodePolyline } from '../../track/polyline';
import { DotMarker } from './markers';
import { getViewBounds, TrackMap } from './TrackMap';

/** A map that frames encoded `polylines` in the color of `sport`, and marks where they start. */
export function PolylineMap({ polylines, sport = 'run', markers = [], ...mapProps }) {
  // An encoded polyline has no spaces, so this key changes only when the geometry does.
  const geometryKey = polylines.join(' ');
  const { lines, start, bounds } = useMemo(() => {
    const coordinateLists = geometryKey.split(' ').map(decodePolyline);
    const allCoordinates = coordinateLists.flat();
    return {
      lines: coordinateLists.map((coordinates, index) => ({
        id: `line-${index}`,
        coordinates,
        color: mapColors.modes[sport],
      })),
      start: allCoordinates[0],
      bounds: allCoordinates.length > 0 ? getViewBounds(allCoordinates) : null,
    };
  }, [geometryKey, sport]);

  if (!bounds) return <View style={[{ backgroundColor: mapColors.land }, mapProps.style]} />;
  return (
    <TrackMap
      bounds={bounds}
      lines={lines}
      markers={[{ id: 'start', coordinate: start, content: <DotMarker /> }, ...markers]}
      {...mapProps}
    />
  );
}

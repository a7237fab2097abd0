import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, mapColors } from '../../theme/colors';
import { decodePolyline } from '../../track/polyline';
import { getOutlinePath } from './trackOutline';

/** The outline of encoded `polylines` on a charcoal tile, for list rows. */
export function TrackThumbnail({ polylines, sport = 'run', size = 60 }) {
  const outlinePath = useMemo(
    () =>
      getOutlinePath(polylines.map(decodePolyline), {
        width: size,
        height: size,
        padding: size * 0.16,
      }),
    [polylines, size],
  );
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={size * 0.24} fill={colors.charcoal} />
      <Path
        d={outlinePath}
        fill="none"
        stroke={mapColors.modes[sport]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

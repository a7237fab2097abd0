import { useMemo } from 'react';
import { mapColors } from '../../theme/colors';
import { getLinesByMode } from '../../track/lines';
import { PolylineMap } from '../map/PolylineMap';

/**
 * A session's line: in the color of its sport until `track` has loaded, and then colored by mode.
 * Memoized `backgroundLines` are drawn beneath it.
 */
export function SessionMap({ session, track, backgroundLines, ...mapProps }) {
  const lines = useMemo(() => {
    if (!track) return undefined;
    const modeLines = getLinesByMode(track).map(({ mode, coordinates }, index) => ({
      id: `line-${index}`,
      coordinates,
      color: mapColors.modes[mode],
    }));
    return [...(backgroundLines ?? []), ...modeLines];
  }, [track, backgroundLines]);

  return (
    <PolylineMap
      polylines={session.polylines}
      sport={session.sport}
      {...(lines && { lines })}
      {...mapProps}
    />
  );
}

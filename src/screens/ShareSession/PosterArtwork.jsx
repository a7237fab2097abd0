import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getOutlinePath } from '../../components/map/trackOutline';
import { decodePolyline } from '../../track/polyline';
import { POSTER_WIDTH } from './posterFormats';

const TRACK_MARGIN = 40;
const TRACK_WIDTH = POSTER_WIDTH - 2 * TRACK_MARGIN;
const CONTOUR_COUNT = 11;
const CONTOUR_LINE_WIDTH = 0.7;

/** Outermost first. Each contour is a wide stroke of the track with its inside painted over. */
const CONTOURS = Array.from({ length: CONTOUR_COUNT }, (_, index) => {
  const level = CONTOUR_COUNT - index;
  return { strokeWidth: 10 + 16 * level + 1.6 * level ** 2, opacity: 0.08 + 0.032 * index };
});

/** The track inside contour lines. A wholly hidden track leaves the contours of a single point. */
export function PosterArtwork({ polylines, format, theme, scale }) {
  const { height, trackTop, trackHeight } = format;
  const trackPath = useMemo(() => {
    const box = { width: TRACK_WIDTH, height: trackHeight, padding: 0 };
    const centerPoint = `M${box.width / 2} ${box.height / 2}h0.1`;
    return getOutlinePath(polylines.map(decodePolyline), box) || centerPoint;
  }, [polylines, trackHeight]);

  return (
    <Svg
      width={POSTER_WIDTH * scale}
      height={height * scale}
      viewBox={`${-TRACK_MARGIN} ${-trackTop} ${POSTER_WIDTH} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {CONTOURS.map(({ strokeWidth, opacity }) => (
          <G key={strokeWidth}>
            <Path
              d={trackPath}
              stroke={theme.contour}
              strokeOpacity={opacity}
              strokeWidth={strokeWidth}
            />
            <Path
              d={trackPath}
              stroke={theme.background}
              strokeWidth={strokeWidth - 2 * CONTOUR_LINE_WIDTH}
            />
          </G>
        ))}
        <Path d={trackPath} stroke={theme.contour} strokeOpacity={0.18} strokeWidth={12} />
        <Path d={trackPath} stroke={theme.track} strokeWidth={4} />
      </G>
    </Svg>
  );
}

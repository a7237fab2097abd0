import { useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/tone';

/** A line over a fading area, with a marker at `cursor` (`{ x, y }`). It is a child of `Svg`. */
export function AreaSeries({ linePath, areaPath, cursor, height }) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.accentGraphic} stopOpacity={0.45} />
          <Stop offset={1} stopColor={palette.accentGraphic} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={palette.accentGraphic}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Line x1={cursor.x} x2={cursor.x} y1={cursor.y} y2={height} stroke={palette.muted} />
      <Circle cx={cursor.x} cy={cursor.y} r={5} fill={palette.text} />
    </>
  );
}

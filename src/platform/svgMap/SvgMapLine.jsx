import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { buildPathData, buildPathTransform } from './pathData';

/** A camera move changes only the transform, so the points are projected once. */
function Line({ camera, coordinates, color, width, isDotted }) {
  const pathData = useMemo(() => buildPathData(coordinates, coordinates[0]), [coordinates]);
  const strokeWidth = width / camera.scale;

  return (
    <Path
      d={pathData}
      transform={buildPathTransform(camera, coordinates[0])}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeDasharray={isDotted ? [strokeWidth / 4, strokeWidth * 2.25] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export const SvgMapLine = memo(Line);

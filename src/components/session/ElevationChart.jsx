import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { AreaSeries } from '../chart/AreaSeries';
import { ChartSlider } from '../chart/ChartSlider';
import { createElevationGeometry } from './elevationGeometry';

const HEIGHT = 104;
const ACCESSIBILITY_STEP_COUNT = 20;

/** An area chart of `profile` with a cursor at `selectedPoint`, moved by a tap or a drag. */
export function ElevationChart({ profile, selectedPoint, valueText, onSelect }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const { getX, getY, findNearestPoint, linePath, areaPath } = useMemo(
    () => createElevationGeometry(profile, { width, height: HEIGHT }),
    [profile, width],
  );
  const cursor = { x: getX(selectedPoint), y: getY(selectedPoint) };

  function moveCursor(direction) {
    const index =
      profile.indexOf(selectedPoint) +
      direction * Math.ceil(profile.length / ACCESSIBILITY_STEP_COUNT);
    onSelect(profile[Math.min(Math.max(index, 0), profile.length - 1)]);
  }

  return (
    <ChartSlider
      label={t('sessions.elevation.chartLabel')}
      valueText={valueText}
      height={HEIGHT}
      onWidthChange={setWidth}
      onPoint={(x) => onSelect(findNearestPoint(x))}
      onStep={moveCursor}
    >
      <Svg width={width} height={HEIGHT}>
        <AreaSeries linePath={linePath} areaPath={areaPath} cursor={cursor} height={HEIGHT} />
      </Svg>
    </ChartSlider>
  );
}

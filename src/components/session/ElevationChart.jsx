import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/tone';
import { createElevationGeometry } from './elevationGeometry';

const HEIGHT = 104;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An area chart of `profile` with a cursor at `selectedPoint`, moved by a tap or a drag. */
export function ElevationChart({ profile, selectedPoint, valueText, onSelect }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => createElevationGeometry(profile, { width, height: HEIGHT }),
    [profile, width],
  );
  const cursor = { x: geometry.getX(selectedPoint), y: geometry.getY(selectedPoint) };

  function selectNearestPoint({ x }) {
    onSelect(geometry.findNearestPoint(x));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index =
      profile.indexOf(selectedPoint) +
      direction * Math.ceil(profile.length / ACCESSIBILITY_STEP_COUNT);
    onSelect(profile[Math.min(Math.max(index, 0), profile.length - 1)]);
  }

  // The horizontal threshold leaves vertical drags to the page.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('sessions.elevation.chartLabel')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={palette.accentGraphic} stopOpacity={0.45} />
              <Stop offset={1} stopColor={palette.accentGraphic} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={geometry.linePath}
            fill="none"
            stroke={palette.accentGraphic}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Line x1={cursor.x} x2={cursor.x} y1={cursor.y} y2={HEIGHT} stroke={palette.muted} />
          <Circle cx={cursor.x} cy={cursor.y} r={5} fill={palette.text} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

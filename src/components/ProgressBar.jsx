import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/tone';

const GROW_DURATION_MS = 500;

/** A bar that grows to `fraction` (0 to 1). Without a `label` it is decorative. */
export function ProgressBar({ fraction, label, color, height = 8, style }) {
  const palette = usePalette();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const shownPercent = useSharedValue(0);
  const growStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));

  useEffect(() => {
    shownPercent.set(withTiming(percent, { duration: GROW_DURATION_MS }));
  }, [percent, shownPercent]);

  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(percent),
  };
  return (
    <View
      style={[styles.track, { height, backgroundColor: palette.track }, style]}
      {...accessibilityProps}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: color ?? palette.accentGraphic }, growStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.full },
});

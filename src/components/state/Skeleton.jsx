import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';

const PULSE_DURATION_MS = 800;

/** `count` pulsing blocks in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = radii.row, count = 1, style }) {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const blockStyle = { width, height, borderRadius: radius, backgroundColor: palette.track };
  return Array.from({ length: count }, (_, index) => (
    <Animated.View key={index} style={[blockStyle, pulseStyle, style]} />
  ));
}

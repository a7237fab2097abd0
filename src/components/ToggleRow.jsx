import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors } from '../theme/colors';
import { radii, shadows, SPRING } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A `ListRow` that is a switch over its whole width. */
export function ToggleRow({ value, onChange, ...rowProps }) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.cobalt : palette.neutralGraphic },
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: radii.full },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.full,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
});

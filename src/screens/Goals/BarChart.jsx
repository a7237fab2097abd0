import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 72;
const GROW_DURATION_MS = 450;
const STAGGER_DELAY_MS = 40;

function Bar({ height, color, delayMs }) {
  const shownHeight = useSharedValue(MIN_BAR_HEIGHT);
  const growStyle = useAnimatedStyle(() => ({ height: shownHeight.get() }));

  useEffect(() => {
    shownHeight.set(withDelay(delayMs, withTiming(height, { duration: GROW_DURATION_MS })));
  }, [delayMs, height, shownHeight]);

  // The frame has the final height, so that the card does not grow with the bar.
  return (
    <View style={[styles.frame, { height }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, growStyle]} />
    </View>
  );
}

/**
 * Each of `bars` is `{ value, valueText, title, label, color, isCurrent, isChecked }`, where `label`
 * is the accessible name.
 */
export function BarChart({ bars }) {
  const palette = usePalette();
  const maxValue = Math.max(...bars.map(({ value }) => value), 1);
  return (
    <View style={styles.chart}>
      {bars.map(({ value, valueText, title, label, color, isCurrent, isChecked }, index) => (
        <View key={index} accessible role="img" aria-label={label} style={styles.column}>
          {isChecked && <Check size={14} strokeWidth={3} color={palette.success} />}
          {value > 0 && (
            <Text variant="caption" color="muted" allowFontScaling={false} style={styles.value}>
              {valueText}
            </Text>
          )}
          <Bar
            height={Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)}
            color={value > 0 ? color : palette.track}
            delayMs={index * STAGGER_DELAY_MS}
          />
          <Text variant="tag" color={isCurrent ? 'accent' : 'muted'} align="center" isDense>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  frame: { justifyContent: 'flex-end', width: '70%' },
  bar: { borderRadius: 8 },
  value: { fontSize: 12 },
});

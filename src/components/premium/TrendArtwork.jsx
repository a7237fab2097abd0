import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/tone';

const BAR_PERCENTS = [
  18, 26, 33, 22, 32, 41, 48, 31, 45, 54, 62, 42, 58, 68, 77, 53, 72, 84, 91, 100,
];

/** Rising bars with no scale, so that they cannot be read as the user's own figures. */
export function TrendArtwork({ height }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {BAR_PERCENTS.map((percent, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: `${percent}%`,
              opacity: 0.25 + (0.75 * (index + 1)) / BAR_PERCENTS.length,
              backgroundColor: percent === 100 ? palette.text : palette.accentGraphic,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 4 },
});

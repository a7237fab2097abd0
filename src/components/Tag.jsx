import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { Text } from './Text';

function getTagColors(color, palette) {
  const fixedColors = {
    neutral: { background: palette.track, foreground: palette.text },
    best: { background: colors.violet, foreground: colors.white },
    overlay: { background: colors.mapOverlay, foreground: colors.white },
  };
  return fixedColors[color] ?? { background: palette[`${color}Fill`], foreground: palette[color] };
}

/**
 * A small status pill. `color` is `neutral`, `accent`, `success`, `warning`, `danger`, `best`,
 * or `overlay` on a map.
 */
export function Tag({ title, icon: Icon, dotColor, color = 'neutral', style }) {
  const { background, foreground } = getTagColors(color, usePalette());
  return (
    <View
      style={[
        styles.tag,
        color === 'overlay' && styles.overlay,
        { backgroundColor: background },
        style,
      ]}
    >
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {Icon && <Icon size={13} strokeWidth={2.5} color={foreground} />}
      <Text variant="tag" isDense numberOfLines={1} style={[styles.title, { color: foreground }]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  overlay: { gap: 6, paddingVertical: 10, paddingHorizontal: 14 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  title: { flexShrink: 1 },
});

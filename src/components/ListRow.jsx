import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One line of a menu or a list: an `icon` or any `leading` element, the title and subtitle, then
 * a muted `value`, any `trailing` element, and a chevron when it has `onPress`.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
  hasDivider = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  ...containerProps
}) {
  const palette = usePalette();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[
        styles.row,
        hasDivider && { borderBottomWidth: 1, borderColor: palette.border },
        style,
      ]}
      {...containerProps}
    >
      {icon ? <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.texts}>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={palette.muted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%', fontSize: 14 },
});

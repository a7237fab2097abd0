import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A minor action drawn as colored text, with a full-size touch target. */
export function TextButton({ title, icon: Icon, color = 'accent', style, ...touchableProps }) {
  const palette = usePalette();
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {Icon && <Icon size={16} strokeWidth={2.5} color={palette[color]} />}
      <Text variant="label" color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flexShrink: 1 },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii, shadows, spacing } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(variant, palette) {
  return {
    primary: { background: colors.cobalt, foreground: colors.white },
    secondary: { background: palette.fill, foreground: palette.text },
    contrast: { background: palette.text, foreground: palette.inverse },
    danger: { background: palette.dangerFill, foreground: palette.danger },
  }[variant];
}

/**
 * A pill button. `variant` is `primary`, `secondary`, `contrast` or `danger`, and `size` is
 * `small`, `regular` or `large`. `label` replaces `title` as the accessible name.
 */
export function Button({
  title,
  label = title,
  icon: Icon,
  isIconFilled = false,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const shownVariant = isDisabled ? 'secondary' : variant;
  const { background, foreground } = getVariantColors(shownVariant, usePalette());
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        shownVariant === 'primary' && size !== 'small' && shadows.primary,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {Icon && !isLoading && (
        <Icon
          size={size === 'small' ? 16 : 20}
          color={foreground}
          fill={isIconFilled ? foreground : 'none'}
        />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'button'}
        align="center"
        style={[styles.title, size === 'large' && styles.largeTitle, { color: foreground }]}
      >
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
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  small: { minHeight: MIN_TARGET_SIZE, gap: 6 },
  regular: { minHeight: 56 },
  large: { minHeight: 64 },
  loading: { opacity: 0.85 },
  title: { flexShrink: 1 },
  largeTitle: { fontSize: 18 },
});

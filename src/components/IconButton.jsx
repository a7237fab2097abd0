import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { Touchable } from './Touchable';

function getVariantColors(variant, palette) {
  const isLight = palette.tone === 'light';
  return {
    surface: { background: isLight ? palette.card : palette.fill, foreground: palette.text },
    fill: { background: palette.fill, foreground: palette.text },
    contrast: { background: palette.text, foreground: palette.inverse },
    primary: { background: colors.cobalt, foreground: colors.white },
    overlay: { background: colors.mapOverlay, foreground: colors.white },
  }[variant];
}

/** A round button. `variant` is `surface`, `fill`, `contrast`, `primary`, or `overlay` on a map. */
export function IconButton({
  icon: Icon,
  isIconFilled = false,
  variant = 'surface',
  hasBadge = false,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { background, foreground } = getVariantColors(variant, palette);
  const hasBorder = variant === 'surface' && palette.tone === 'light';
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: background },
        hasBorder && { borderWidth: 1, borderColor: palette.border },
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={20} color={foreground} fill={isIconFilled ? foreground : 'none'} />
      {hasBadge && <View style={[styles.badge, { borderColor: palette.card }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
  },
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.full,
    backgroundColor: colors.red,
  },
});

import { Text as NativeText } from 'react-native';
import { usePalette } from '../theme/tone';
import { TABULAR_DIGITS, textVariants } from '../theme/typography';

// Large type is already legible, and would push figures off the screen if it grew like body text.
function getMaxFontScale(fontSize, isDense) {
  if (fontSize >= 24) return 1.15;
  if (isDense) return 1.2;
  return fontSize >= 20 ? 1.35 : 1.6;
}

/**
 * `variant` is a key of `textVariants`, and `color` a key of the palette. `isDense` limits the
 * system's text size for text whose space cannot grow, such as a table column or a tab.
 */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isDense,
  style,
  ...textProps
}) {
  const palette = usePalette();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize, isDense)}
      style={[
        variantStyle,
        { color: palette[color], textAlign: align },
        isTabular && TABULAR_DIGITS,
        style,
      ]}
      {...textProps}
    />
  );
}

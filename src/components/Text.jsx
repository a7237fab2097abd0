import { Text as NativeText } from 'react-native';
import { usePalette } from '../theme/tone';
import { TABULAR_DIGITS, textVariants } from '../theme/typography';

// Large type is already legible, and would push figures off the screen if it doubled.
function getMaxFontScale(fontSize) {
  return fontSize >= 24 ? 1.15 : 1.6;
}

/** `variant` is a key of `textVariants`, and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }) {
  const palette = usePalette();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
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

import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../../theme/tone';
import { fonts } from '../../theme/typography';
import { Field, useFieldStyles } from './Field';

/**
 * A text input with its label and error. With `isLabelHidden` the label becomes the placeholder.
 * Other props go to `TextInput`.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  trailing,
  error,
  hint,
  onChange,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          boxStyle,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {Icon && <Icon size={18} color={palette.muted} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accentGraphic}
          keyboardAppearance={palette.tone}
          maxFontSizeMultiplier={1.6}
          // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

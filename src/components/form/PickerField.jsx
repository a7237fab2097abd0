import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/tone';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles } from './Field';

/** A field that shows `valueText` and opens a picker when pressed. */
export function PickerField({
  label,
  icon: Icon,
  valueText,
  placeholder,
  hasChevron = true,
  isActive = false,
  error,
  hint,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const shownText = valueText || placeholder || t('common.notSet');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={`${label}: ${shownText}`}
        onPress={handlePress}
        style={[
          fieldStyles.box,
          isActive && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {Icon && <Icon size={18} color={palette.muted} />}
        <Text color={valueText ? 'text' : 'muted'} isDense numberOfLines={1} style={styles.value}>
          {shownText}
        </Text>
        {hasChevron && <ChevronDown size={18} color={palette.muted} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });

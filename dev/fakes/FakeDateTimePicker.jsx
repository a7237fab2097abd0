import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { StyleSheet, TextInput } from 'react-native';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field, named by `label`, that takes a date as `2027-01-31` or a time as `07:30`. */
export function FakeDateTimePicker({ mode, value, minimumDate, label, onChange, onClose }) {
  function handleChangeText(text) {
    if (text.length !== PATTERNS[mode].length) return;
    const dateText = mode === 'date' ? text : format(value, PATTERNS.date);
    const timeText = mode === 'time' ? text : format(value, PATTERNS.time);
    const selected = new Date(`${dateText}T${timeText}`);
    const isBeforeMinimum = minimumDate && dateText < format(minimumDate, PATTERNS.date);
    if (isValid(selected) && !isBeforeMinimum) onChange(selected);
  }

  return (
    <TextInput
      key={mode}
      testID="date-time-picker"
      aria-label={label}
      defaultValue={format(value, PATTERNS[mode])}
      placeholder={PATTERNS[mode]}
      onChangeText={handleChangeText}
      onSubmitEditing={() => onClose()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: 72,
    borderRadius: 16,
    backgroundColor: '#F1F0F0',
    color: '#1A1A1A',
    fontFamily: 'Inter-Bold',
    fontSize: 28,
    textAlign: 'center',
  },
});

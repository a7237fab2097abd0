import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function DateTimeWheel({ mode, value, minimumDate, label, onChange }) {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      // Editors are light screens in either system appearance.
      themeVariant="light"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The library's own component reopens the dialog whenever a callback changes identity. */
function DateTimeDialog({ mode, value, minimumDate, onChange, onClose }) {
  const handleValueChange = useEffectEvent((date) => {
    onChange(date);
    onClose();
  });
  const handleDismiss = useEffectEvent(onClose);
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** @param {import('./types').DateTimePickerProps} props */
export function DateTimePicker(props) {
  return Platform.OS === 'ios' ? <DateTimeWheel {...props} /> : <DateTimeDialog {...props} />;
}

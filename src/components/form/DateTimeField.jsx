import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDay, formatTime } from '../../format/dates';
import { usePlatform } from '../../platformContext';
import { Row } from '../Row';
import { Field } from './Field';
import { PickerField } from './PickerField';

const PARTS = [
  { mode: 'date', icon: Calendar, formatValue: formatDay },
  { mode: 'time', icon: Clock, formatValue: formatTime },
];

/** A date and a time side by side, each set with the system picker. `value` is a Date. */
export function DateTimeField({ value, onChange, minimumDate, error }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [openMode, setOpenMode] = useState(null);
  return (
    <Field error={error}>
      <Row>
        {PARTS.map(({ mode, icon, formatValue }) => (
          <PickerField
            key={mode}
            label={t(`common.dates.${mode}`)}
            icon={icon}
            valueText={formatValue(value)}
            hasChevron={false}
            isActive={openMode === mode}
            onPress={() => setOpenMode(openMode === mode ? null : mode)}
            style={styles[mode]}
          />
        ))}
      </Row>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          label={t(`common.dates.${openMode}`)}
          value={value}
          minimumDate={minimumDate}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flex: 7 }, time: { flex: 6 } });

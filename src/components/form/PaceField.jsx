import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormat } from '../../format/useUnitFormat';
import { Button } from '../Button';
import { Sheet } from '../sheet/Sheet';
import { createPaceScale } from './paceScale';
import { PickerField } from './PickerField';
import { ValueSlider } from './ValueSlider';

/** An optional pace, or for rides a speed, picked in a sheet. `value` is seconds per km or null. */
export function PaceField({ label, sport, value, onChange, placeholder, error, hint, style }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [position, setPosition] = useState(0);
  const scale = createPaceScale(sport, unitFormat.unitLengthM);

  function openPicker() {
    setPosition(scale.toPosition(value ?? scale.typicalPaceSPerKm));
    setIsOpen(true);
  }

  function applyPace(paceSPerKm) {
    onChange(paceSPerKm);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Gauge}
        valueText={value ? unitFormat.formatPaceWithUnit(value, sport) : undefined}
        placeholder={placeholder}
        error={error}
        hint={hint}
        onPress={openPicker}
        style={style}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          <>
            <Button title={t('common.done')} onPress={() => applyPace(scale.toPace(position))} />
            {Boolean(value) && (
              <Button
                title={t('common.clear')}
                variant="secondary"
                onPress={() => applyPace(null)}
              />
            )}
          </>
        }
      >
        <ValueSlider
          label={label}
          value={position}
          valueText={unitFormat.formatPace(scale.toPace(position), sport)}
          unit={unitFormat.getPaceUnit(sport)}
          minimum={scale.minimum}
          maximum={scale.maximum}
          step={scale.step}
          onChange={setPosition}
        />
      </Sheet>
    </>
  );
}

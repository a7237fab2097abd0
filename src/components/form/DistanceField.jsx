import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useUnitFormat } from '../../format/useUnitFormat';
import { Text } from '../Text';
import { TextField } from './TextField';

// The decimal keypad offers a comma in much of the world. Three digits after the separator could
// also be a thousands group, so that form is refused instead of guessed.
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

function parseDistanceM(text, unitLengthM) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (!DECIMAL_PATTERN.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(',', '.')) * unitLengthM;
}

function formatDistanceInput(distanceM, unitLengthM) {
  return Number.isFinite(distanceM) ? String(Number((distanceM / unitLengthM).toFixed(2))) : '';
}

/** A distance typed in the user's units. `value` is meters: null when empty, NaN when unreadable. */
export function DistanceField({ value, onChange, ...fieldProps }) {
  const { unitLengthM, distanceUnit } = useUnitFormat();
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseDistanceM(typedText, unitLengthM), value);

  function handleChange(text) {
    setTypedText(text);
    onChange(parseDistanceM(text, unitLengthM));
  }

  return (
    <TextField
      icon={Ruler}
      inputMode="decimal"
      returnKeyType="done"
      value={isTypedValue ? typedText : formatDistanceInput(value, unitLengthM)}
      onChange={handleChange}
      trailing={<Text color="muted">{distanceUnit}</Text>}
      {...fieldProps}
    />
  );
}

import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

/** A number shown large, set roughly with a slider and exactly with one-`step` buttons. */
export function ValueSlider({ label, value, valueText, unit, minimum, maximum, step, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.picker}>
      <Row isSpread>
        <IconButton
          icon={Minus}
          variant="fill"
          label={t('common.decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(value - step, minimum))}
        />
        <Row gap={6} aria-live="polite" style={styles.reading}>
          <Text variant="statLarge" isTabular>
            {valueText}
          </Text>
          <Text color="muted">{unit}</Text>
        </Row>
        <IconButton
          icon={Plus}
          variant="fill"
          label={t('common.increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(value + step, maximum))}
        />
      </Row>
      <Slider
        // Only core components translate `aria-label` to this native prop.
        accessibilityLabel={label}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={palette.accentGraphic}
        maximumTrackTintColor={palette.neutralGraphic}
        thumbTintColor={palette.accentGraphic}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  reading: { alignItems: 'baseline' },
  slider: { height: MIN_TARGET_SIZE },
});

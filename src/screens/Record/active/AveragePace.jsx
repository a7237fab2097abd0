import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useRecorderState } from '../../../data/hooks/recorder';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { isSessionEmpty } from '../../../recording/recorderState';
import { getAveragePaceSPerKm } from '../../../track/pace';

export function AveragePace() {
  const { t } = useTranslation();
  const { formatPace, getPaceUnit } = useUnitFormat();
  const state = useRecorderState();
  const label = t('record.average', { unit: getPaceUnit(state.mode) });
  const value = formatPace(isSessionEmpty(state) ? null : getAveragePaceSPerKm(state), state.mode);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="muted" align="right">
        {label}
      </Text>
      <Text variant="section" align="right" isTabular>
        {value}
      </Text>
    </View>
  );
}

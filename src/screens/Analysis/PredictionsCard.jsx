import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { formatDuration } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { getAveragePaceSPerKm } from '../../track/pace';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';

/** Opens the session that the prediction is based on. */
function PredictionRow({ prediction: { distanceKey, timeS, isRough, basis } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPaceWithUnit } = useUnitFormat();
  const paceSPerKm = getAveragePaceSPerKm({
    distanceM: STANDARD_DISTANCES_M[distanceKey],
    movingTimeS: timeS,
  });
  return (
    <ListRow
      title={t(`sessions.distances.${distanceKey}`)}
      subtitle={t(isRough ? 'analysis.predictions.roughBasis' : 'analysis.predictions.basis', {
        distance: t(`sessions.shortDistances.${basis.distanceKey}`),
        date: formatDate(basis.localDate, 'd MMM'),
      })}
      trailing={
        <View>
          <Text variant="title" align="right" isTabular>
            {formatDuration(timeS)}
          </Text>
          <Text variant="caption" color="muted" align="right" isTabular>
            {formatPaceWithUnit(paceSPerKm)}
          </Text>
        </View>
      }
      hasDivider
      onPress={() => navigation.navigate('SessionSummary', { sessionId: basis.sessionId })}
    />
  );
}

export function PredictionsCard({ predictions }) {
  const { t } = useTranslation();
  return (
    <Card gradient={{ from: colors.deepViolet, to: colors.charcoal }}>
      <View>
        <SectionHeader title={t('analysis.predictions.title')} />
        {predictions.map((prediction) => (
          <PredictionRow key={prediction.distanceKey} prediction={prediction} />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t(predictions.length > 0 ? 'analysis.predictions.method' : 'analysis.predictions.empty')}
      </Text>
    </Card>
  );
}

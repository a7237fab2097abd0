import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDay } from '../../format/dates';
import { formatDuration } from '../../format/numbers';
import { formatImprovement } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { getAveragePaceSPerKm } from '../../track/pace';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';

const LATEST_GRADIENT = { from: colors.deepViolet, to: colors.charcoal };

export function BestCard({ best, isLatest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const unitFormat = useUnitFormat();
  const paceSPerKm = getAveragePaceSPerKm({
    distanceM: STANDARD_DISTANCES_M[best.distanceKey],
    durationS: best.timeS,
  });

  return (
    <Card
      gradient={isLatest ? LATEST_GRADIENT : undefined}
      onPress={() => navigation.navigate('SessionSummary', { sessionId: best.sessionId })}
      style={styles.card}
    >
      <Row>
        <View style={styles.texts}>
          <Row style={styles.labelRow}>
            <Text variant="overline" color="muted">
              {t(`sessions.distances.${best.distanceKey}`)}
            </Text>
            {best.previousTimeS !== null && (
              <Tag title={formatImprovement(best)} color={isLatest ? 'success' : 'neutral'} />
            )}
          </Row>
          <Text variant="statLarge">{formatDuration(best.timeS)}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              unitFormat.formatPaceWithUnit(paceSPerKm, best.sport),
              formatDay(best.localDate),
            )}
          </Text>
        </View>
        <ChevronRight size={18} color={palette.muted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl },
  texts: { flex: 1 },
  labelRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: 24 },
});

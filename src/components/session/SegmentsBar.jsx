import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../format/numbers';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { modeColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { getAveragePaceSPerKm } from '../../track/pace';
import { Card } from '../Card';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { SPORT_ICONS } from '../SportPicker';
import { Text } from '../Text';

function SegmentRow({ segment, color }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const Icon = SPORT_ICONS[segment.mode];
  return (
    <Row accessible role="listitem">
      <Icon size={18} color={color} />
      <Text variant="label">{t(`common.sports.${segment.mode}`)}</Text>
      <Text variant="caption" color="muted" align="right" isTabular style={styles.figures}>
        {joinDetails(
          unitFormat.formatDistanceWithUnit(segment.distanceM),
          formatDuration(segment.movingTimeS),
          unitFormat.formatPaceWithUnit(getAveragePaceSPerKm(segment), segment.mode),
        )}
      </Text>
    </Row>
  );
}

/** The share and figures of each mode of a mixed session. Draws nothing for a single mode. */
export function SegmentsBar({ segments }) {
  const { t } = useTranslation();
  const segmentColors = { ...modeColors, run: usePalette().accentGraphic };
  if (segments.length < 2) return null;
  return (
    <Card>
      <SectionHeader title={t('sessions.segments')} />
      <Row aria-hidden gap={3} style={styles.bar}>
        {segments.map(({ mode, distanceM }, index) => (
          <View
            key={index}
            style={[styles.share, { flexGrow: distanceM, backgroundColor: segmentColors[mode] }]}
          />
        ))}
      </Row>
      <View role="list" aria-label={t('sessions.segments')} style={styles.list}>
        {segments.map((segment, index) => (
          <SegmentRow key={index} segment={segment} color={segmentColors[segment.mode]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden' },
  share: { flexBasis: 8, flexShrink: 1, height: 8, borderRadius: radii.full },
  list: { gap: spacing.sm },
  figures: { flex: 1 },
});

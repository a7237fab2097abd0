import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useRecorderState } from '../../../data/hooks/recorder';
import { formatDuration } from '../../../format/numbers';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { palettes } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { getCurrentSplit, getSplit } from '../../../track/splits';

function CompletedSplit({ title, time }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="group"
      aria-label={t('record.completedSplit', { title, time })}
      gap={spacing.xs}
    >
      <Check size={14} strokeWidth={3} color={palettes.dark.success} />
      <Text variant="caption" color="muted" style={styles.title}>
        {title}
      </Text>
      <Text variant="captionStrong" color="muted" isTabular>
        {time}
      </Text>
    </Row>
  );
}

/** The split in progress and the one before it. `movingTimeS` is the running time. */
export function SplitProgress({ movingTimeS }) {
  const { t } = useTranslation();
  const { units, unitLengthM } = useUnitFormat();
  const state = useRecorderState();
  const { index, distanceM, durationS } = getCurrentSplit(state.points, unitLengthM);
  const title = t(`record.split.${units}`, { number: index + 1 });

  return (
    <View style={styles.splits}>
      <Row>
        <Text variant="captionStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" isTabular>
          {formatDuration(Math.max(0, durationS + movingTimeS - state.movingTimeS))}
        </Text>
      </Row>
      <ProgressBar key={index} label={title} fraction={distanceM / unitLengthM} height={6} />
      {index > 0 && (
        <CompletedSplit
          title={t(`record.split.${units}`, { number: index })}
          time={formatDuration(getSplit(state.points, unitLengthM, index - 1).durationS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  splits: { gap: 6 },
  title: { flex: 1 },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { getAveragePaceSPerKm } from '../../track/pace';
import { getSplits } from '../../track/splits';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const COLLAPSED_ROW_COUNT = 6;
const EMPHASIS_EXPONENT = 8;

/** Half of a bar is proportional to speed; the other half magnifies differences of a few percent. */
function getBarFraction(paceSPerKm, fastestPaceSPerKm) {
  const speedRatio = paceSPerKm > 0 ? Math.min(fastestPaceSPerKm / paceSPerKm, 1) : 0;
  return (speedRatio + speedRatio ** EMPHASIS_EXPONENT) / 2;
}

function SplitRow({ split, sport, fastestPaceSPerKm, isFastest }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const unitFormat = useUnitFormat();
  const paceSPerKm = getAveragePaceSPerKm(split);
  const label = t(isFastest ? 'sessions.splits.fastestLabel' : 'sessions.splits.label', {
    name: split.isComplete
      ? t(`sessions.splits.${unitFormat.units}`, { number: split.index + 1 })
      : t('sessions.splits.remainder', {
          distance: unitFormat.formatDistanceWithUnit(split.distanceM),
        }),
    pace: unitFormat.formatPaceWithUnit(paceSPerKm, sport),
    gain: unitFormat.formatElevationWithUnit(split.elevGainM),
  });

  return (
    <Row accessible role="listitem" aria-label={label} gap={spacing.xs}>
      <Text variant="caption" isDense color="muted" isTabular style={styles.number}>
        {split.isComplete ? split.index + 1 : unitFormat.formatDistance(split.distanceM)}
      </Text>
      <ProgressBar
        fraction={getBarFraction(paceSPerKm, fastestPaceSPerKm)}
        color={isFastest ? palette.text : undefined}
        height={10}
        style={styles.bar}
      />
      <Text variant="row" isDense align="right" isTabular style={styles.pace}>
        {unitFormat.formatPace(paceSPerKm, sport)}
      </Text>
      <Text variant="caption" isDense color="muted" align="right" isTabular style={styles.gain}>
        +{unitFormat.formatElevation(split.elevGainM)}
      </Text>
    </Row>
  );
}

/** The pace and gain of each kilometer or mile of `points`, with the fastest marked. */
export function SplitsCard({ points, sport }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const splits = useMemo(() => getSplits(points, unitFormat.unitLengthM), [points, unitFormat]);
  if (splits.length === 0) return null;

  const completePaces = splits.filter(({ isComplete }) => isComplete).map(getAveragePaceSPerKm);
  const fastestPaceSPerKm = Math.min(...completePaces);
  const fastestIndex = completePaces.length > 1 ? completePaces.indexOf(fastestPaceSPerKm) : -1;
  const isCollapsible = splits.length > COLLAPSED_ROW_COUNT + 1;
  const shownSplits = isCollapsible && !isExpanded ? splits.slice(0, COLLAPSED_ROW_COUNT) : splits;

  return (
    <Card>
      <SectionHeader
        title={t('sessions.splits.title')}
        note={joinDetails(
          unitFormat.getPaceStat(null, sport).label,
          unitFormat.getElevationStat(0).label,
        )}
      />
      <View role="list" aria-label={t('sessions.splits.title')} style={styles.list}>
        {shownSplits.map((split) => (
          <SplitRow
            key={split.index}
            split={split}
            sport={sport}
            fastestPaceSPerKm={fastestPaceSPerKm}
            isFastest={split.index === fastestIndex}
          />
        ))}
      </View>
      {isCollapsible && (
        <TextButton
          title={t(isExpanded ? 'sessions.splits.showFewer' : 'sessions.splits.showAll', {
            count: splits.length,
          })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 9 },
  number: { minWidth: 32 },
  bar: { flex: 1 },
  pace: { minWidth: 50 },
  gain: { minWidth: 40 },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});

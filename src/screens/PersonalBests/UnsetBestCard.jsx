import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';

export function UnsetBestCard({ distanceKey, sport, longestDistanceM }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unitFormat = useUnitFormat();
  const distanceM = STANDARD_DISTANCES_M[distanceKey];
  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" color="muted">
        {t(`sessions.distances.${distanceKey}`)}
      </Text>
      <Text color="muted">
        {t(`bests.unset.${sport}`, {
          distance: unitFormat.formatShortDistance(distanceM),
          longest: unitFormat.formatDistanceWithUnit(longestDistanceM),
        })}
      </Text>
      <ProgressBar fraction={longestDistanceM / distanceM} height={6} />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderStyle: 'dashed',
    borderColor: palette.selected,
  },
}));

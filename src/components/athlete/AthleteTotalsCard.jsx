import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber, MISSING_VALUE } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii, spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { StatRow } from '../StatRow';

/**
 * The distance, count and hours of `totals`, or dashes while that is undefined. `lastStat`
 * (`{ label, value }`) replaces the hours.
 */
export function AthleteTotalsCard({ totals, lastStat }) {
  const { t } = useTranslation();
  const { distanceUnit, formatDistance } = useUnitFormat();
  const stats = [
    {
      label: t('profile.totals.distance', { unit: distanceUnit }),
      value: totals ? formatDistance(totals.distanceM, 0) : MISSING_VALUE,
    },
    {
      label: t('profile.totals.sessions'),
      value: totals ? formatNumber(totals.sessionCount) : MISSING_VALUE,
    },
    lastStat ?? {
      label: t('profile.totals.hours'),
      value: totals ? formatNumber(totals.movingTimeS / 3600) : MISSING_VALUE,
    },
  ];
  return (
    <Card tone="dark" style={styles.card}>
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl, borderRadius: radii.sheet } });

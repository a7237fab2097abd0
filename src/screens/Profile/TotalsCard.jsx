import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { useSessionTotals } from '../../data/hooks/sessions';
import { sumTotals } from '../../data/sessions/sessionTotals';
import { formatNumber, MISSING_VALUE } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii, spacing } from '../../theme/metrics';

export function TotalsCard() {
  const { t } = useTranslation();
  const { distanceUnit, formatDistance } = useUnitFormat();
  const { data } = useSessionTotals();
  const totals = data && sumTotals(data.items, {});
  const stats = [
    {
      label: t('profile.totals.distance', { unit: distanceUnit }),
      value: totals ? formatDistance(totals.distanceM, 0) : MISSING_VALUE,
    },
    {
      label: t('profile.totals.sessions'),
      value: totals ? formatNumber(totals.sessionCount) : MISSING_VALUE,
    },
    {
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

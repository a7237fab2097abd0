import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/state/Notice';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';

/** `audience` is `public`, `shared` or `private`. */
export function RouteOverview({ route, audience }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const sharedPart = route.details?.sharedPart;
  const stats = [
    unitFormat.getDistanceStat(route.distanceM, 1),
    unitFormat.getElevationStat(route.elevGainM),
  ];
  if (route.isPublic) {
    stats.push({ label: t('routes.detail.athletes'), value: formatNumber(route.entryCount) });
  }

  return (
    <>
      <View>
        <Text variant="overline" color="muted">
          {t(`routes.detail.kinds.${audience}`, { sport: t(`record.modes.${route.sport}`) })}
        </Text>
        <Text role="heading" variant="headline" style={styles.name}>
          {route.name}
        </Text>
        <StatRow stats={stats} />
      </View>
      {sharedPart && (
        <Notice
          icon={Shield}
          color="accent"
          message={t('routes.detail.sharedPart', {
            distance: unitFormat.formatDistanceWithUnit(sharedPart.distanceM, 1),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.xs, marginBottom: spacing.md, fontSize: 27, lineHeight: 32 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../data/accountContext';
import { formatOrdinal, MISSING_VALUE } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/tone';

/** One member's week. The bar is their distance as a fraction of `topRow`'s. */
export function ComparisonRow({ row, topRow, sport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const unitFormat = useUnitFormat();
  const { user, rank } = row;
  const { distanceM, bestPaceSPerKm } = row.totals;
  const isOwn = user.id === useAccount().userId;
  const name = isOwn ? t('common.you') : user.displayName;

  function getLabel() {
    if (rank === null) return t('crews.comparison.rowWithoutSessions', { name });
    return t(bestPaceSPerKm ? 'crews.comparison.rowWithBest' : 'crews.comparison.row', {
      rank: formatOrdinal(rank),
      name,
      distance: unitFormat.formatDistanceWithUnit(distanceM, 1),
      best: unitFormat.formatPaceWithUnit(bestPaceSPerKm, sport),
    });
  }

  return (
    <Touchable
      label={getLabel()}
      onPress={() => navigation.navigate('Athlete', { userId: user.id })}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <Text variant="caption" isDense color="muted" align="center" isTabular style={styles.rank}>
        {rank ?? MISSING_VALUE}
      </Text>
      <Avatar user={user} size={34} />
      <View style={styles.member}>
        <Text variant="label" isDense numberOfLines={1}>
          {name}
        </Text>
        <ProgressBar
          key={user.id}
          height={5}
          fraction={distanceM > 0 ? distanceM / topRow.totals.distanceM : 0}
          color={isOwn ? palette.accentGraphic : palette.neutralGraphic}
        />
      </View>
      <Text
        variant="row"
        isDense
        color={rank === null ? 'muted' : 'text'}
        align="right"
        isTabular
        style={styles.distance}
      >
        {unitFormat.formatDistance(distanceM, 1)}
      </Text>
      <Text variant="caption" isDense color="muted" align="right" isTabular style={styles.pace}>
        {unitFormat.formatPace(bestPaceSPerKm, sport)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: 10,
    borderRadius: radii.row,
  },
  ownRow: { backgroundColor: palette.accentFill },
  rank: { minWidth: 26 },
  member: { flex: 1, gap: 5 },
  distance: { minWidth: 44 },
  pace: { minWidth: 37 },
}));

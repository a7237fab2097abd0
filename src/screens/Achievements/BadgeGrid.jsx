import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BadgeMedal } from '../../components/BadgeMedal';
import { RadialGlow } from '../../components/Gradients';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/state/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../format/dates';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';

const SKELETON_CELL_COUNT = 12;

function useMedalSize() {
  return Math.min(Math.round(useWindowDimensions().width / 4), 112);
}

function BadgeCell({ badge, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useMedalSize();
  const { name, earnedAt, progress } = badge;
  const day = earnedAt && formatDay(badge.localDate);
  const label = earnedAt
    ? t('achievements.earnedLabel', { name, day })
    : t('achievements.lockedLabel', { name, percent: Math.floor(progress * 100) });

  return (
    <Touchable label={label} onPress={onPress} style={styles.cell}>
      <View style={styles.medal}>
        {earnedAt && <RadialGlow color={colors.ink} opacity={0.55} style={styles.shadow} />}
        <BadgeMedal badge={badge} size={size} />
      </View>
      <Text variant="label" align="center">
        {name}
      </Text>
      {earnedAt ? (
        <Text variant="caption" color="muted" align="center">
          {day}
        </Text>
      ) : (
        <ProgressBar fraction={progress} height={5} color={palette.muted} style={styles.progress} />
      )}
    </Touchable>
  );
}

export function BadgeGrid({ badges, onSelect }) {
  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <BadgeCell key={badge.key} badge={badge} onPress={() => onSelect(badge)} />
      ))}
    </View>
  );
}

export function BadgeGridSkeleton() {
  const size = useMedalSize();
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton width={size} height={size} radius={radii.full} style={styles.medal} />
          <Skeleton width="70%" height={16} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xl,
    marginHorizontal: -spacing.sm,
  },
  cell: { alignItems: 'center', gap: 2, width: '33.3%', paddingHorizontal: 2 },
  medal: { marginBottom: spacing.xs },
  shadow: { top: '18%', left: '-4%', width: '108%', height: '98%' },
  progress: { width: 60, marginVertical: 6 },
});

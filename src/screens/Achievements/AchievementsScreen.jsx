import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { ProgressBar } from '../../components/ProgressBar';
import { Notice } from '../../components/state/Notice';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { listEarnedBadges, sortBadges } from '../../data/badges/badgeOrder';
import { useBadges } from '../../data/hooks/badges';
import { radii, spacing } from '../../theme/metrics';
import { BadgeGrid, BadgeGridSkeleton } from './BadgeGrid';
import { BadgeSheet } from './BadgeSheet';

const FILTERS = ['all', 'distance', 'speed', 'consistency', 'crews'];

function AchievementsSkeleton() {
  return (
    <>
      <Skeleton width={220} height={35} />
      <Skeleton height={8} style={styles.skeletonBar} />
      <Skeleton height={36} radius={radii.full} style={styles.skeletonChips} />
      <BadgeGridSkeleton />
    </>
  );
}

export function AchievementsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBadges();
  const [filter, setFilter] = useState('all');
  const [selectedBadge, setSelectedBadge] = useState(null);
  const sessionAction = { title: t('achievements.openSession'), onPress: openSession };

  function openSession() {
    setSelectedBadge(null);
    navigation.navigate('SessionSummary', { sessionId: selectedBadge.sessionId });
  }

  function renderBadges({ items }) {
    const earnedCount = listEarnedBadges(items).length;
    const shownBadges = items.filter(({ category }) => filter === 'all' || category === filter);
    return (
      <>
        <Headline
          i18nKey="achievements.headline"
          values={{ earnedCount, totalCount: items.length }}
        />
        <ProgressBar fraction={earnedCount / items.length} />
        {earnedCount === 0 && (
          <Notice
            icon={Award}
            color="accent"
            message={t('achievements.empty')}
            action={{
              title: t('achievements.record'),
              onPress: () => navigation.navigate('Record'),
            }}
          />
        )}
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              title={t(`achievements.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
        <BadgeGrid badges={sortBadges(shownBadges)} onSelect={setSelectedBadge} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent gap={spacing.md} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<AchievementsSkeleton />}>
          {renderBadges}
        </QueryView>
      </ScrollContent>
      <BadgeSheet
        badge={selectedBadge}
        action={selectedBadge?.sessionId ? sessionAction : undefined}
        onClose={() => setSelectedBadge(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonBar: { marginTop: spacing.xs },
  skeletonChips: { marginVertical: spacing.sm },
});

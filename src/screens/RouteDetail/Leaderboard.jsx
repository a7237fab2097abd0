import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExpandingList } from '../../components/ExpandingList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/state/Skeleton';
import { Text } from '../../components/Text';
import { useLeaderboard } from '../../data/hooks/routes';
import { spacing } from '../../theme/metrics';
import { LeaderboardRow } from './LeaderboardRow';

const COLLAPSED_ENTRY_COUNT = 3;

/** The first `topCount` entries, followed by the user's own if it is not among them. */
function listShownEntries({ items, ownEntry }, topCount) {
  const entries = items.slice(0, topCount);
  const isOwnListed = !ownEntry || entries.some((entry) => entry.userId === ownEntry.userId);
  return isOwnListed ? entries : [...entries, ownEntry];
}

export function Leaderboard({ routeId }) {
  const { t } = useTranslation();
  const query = useLeaderboard(routeId);
  const [isExpanded, setIsExpanded] = useState(false);
  const board = query.data;
  const topCount = isExpanded ? Infinity : COLLAPSED_ENTRY_COUNT;
  const toggleAction = {
    title: t(isExpanded ? 'routes.leaderboard.showLess' : 'routes.leaderboard.showTop'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('routes.leaderboard.title')}
        action={board?.items.length > COLLAPSED_ENTRY_COUNT && toggleAction}
      />
      <View>
        <ExpandingList
          query={{ ...query, data: board && listShownEntries(board, topCount) }}
          initialCount={Infinity}
          skeleton={<Skeleton count={4} height={46} style={styles.skeleton} />}
          empty={
            <ListRow
              icon={Trophy}
              title={t('routes.leaderboard.emptyTitle')}
              subtitle={t('routes.leaderboard.emptyMessage')}
            />
          }
          renderItem={(entry) => (
            <LeaderboardRow
              key={entry.userId}
              entry={entry}
              isOwn={entry.userId === board.ownEntry?.userId}
            />
          )}
        />
      </View>
      {board?.items.length > 0 && !board.ownEntry && (
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('routes.leaderboard.noOwnEntry')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  skeleton: { marginVertical: spacing.xs },
  hint: { marginTop: spacing.sm },
});

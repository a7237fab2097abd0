import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLeaderboard } from '../../data/hooks/routes';
import { spacing } from '../../theme/metrics';
import { LeaderboardRow } from './LeaderboardRow';

const COLLAPSED_ENTRY_COUNT = 3;

function Entries({ topEntries, ownEntry }) {
  const { t } = useTranslation();
  const isOwn = (entry) => entry.userId === ownEntry?.userId;
  const entries = ownEntry && !topEntries.some(isOwn) ? [...topEntries, ownEntry] : topEntries;

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('routes.leaderboard.emptyTitle')}
        message={t('routes.leaderboard.emptyMessage')}
      />
    );
  }
  return (
    <View>
      {entries.map((entry) => (
        <LeaderboardRow key={entry.userId} entry={entry} isOwn={isOwn(entry)} />
      ))}
      {!ownEntry && (
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('routes.leaderboard.noOwnEntry')}
        </Text>
      )}
    </View>
  );
}

export function Leaderboard({ routeId }) {
  const { t } = useTranslation();
  const query = useLeaderboard(routeId);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    title: t(isExpanded ? 'routes.leaderboard.showLess' : 'routes.leaderboard.showTop'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('routes.leaderboard.title')}
        action={query.data?.items.length > COLLAPSED_ENTRY_COUNT && toggleAction}
      />
      <QueryView query={query} skeleton={<Skeleton count={4} height={44} />}>
        {({ items, ownEntry }) => (
          <Entries
            topEntries={isExpanded ? items : items.slice(0, COLLAPSED_ENTRY_COUNT)}
            ownEntry={ownEntry}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  hint: { marginTop: spacing.md },
});

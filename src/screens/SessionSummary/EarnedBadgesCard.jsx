import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BadgeMedal } from '../../components/BadgeMedal';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useBadges } from '../../data/hooks/badges';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { BadgeSheet } from '../Achievements/BadgeSheet';
import { isCelebrated } from './isCelebrated';

const ENTRY_INTERVAL_MS = 180;

export function EarnedBadgesCard({ session }) {
  const { t } = useTranslation();
  const [selectedBadge, setSelectedBadge] = useState(null);
  const badges = useBadges().data?.items.filter(({ sessionId }) => sessionId === session.id) ?? [];
  if (badges.length === 0) return null;

  const isNew = isCelebrated(session);
  return (
    <Card gradient={isNew && { from: colors.navy, to: colors.charcoal }} style={styles.card}>
      <Text role="heading" variant="overline" color={isNew ? 'text' : 'muted'}>
        {t(isNew ? 'achievements.newBadge' : 'achievements.earnedBadge', { count: badges.length })}
      </Text>
      {badges.map((badge, index) => (
        <ListRow
          key={badge.key}
          leading={
            <Animated.View
              entering={isNew ? ZoomIn.delay((index + 2) * ENTRY_INTERVAL_MS) : undefined}
            >
              <BadgeMedal badge={badge} size={52} />
            </Animated.View>
          }
          title={badge.name}
          subtitle={badge.criteria}
          onPress={() => setSelectedBadge(badge)}
        />
      ))}
      <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });

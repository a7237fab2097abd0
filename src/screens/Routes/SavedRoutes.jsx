import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useSavedRouteQuota } from '../../data/hooks/routes';
import { spacing } from '../../theme/metrics';
import { CARD_SIZE, SavedRouteCard } from './SavedRouteCard';

// FlashList would otherwise keep a route that is added at the start out of view.
const CONTENT_POSITION = { disabled: true };

function CardGap() {
  return <View style={styles.cardGap} />;
}

function EmptyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone="dark">
      <Row gap={spacing.md}>
        <IconTile icon={Bookmark} />
        <Text variant="section" style={styles.emptyTitle}>
          {t('routes.saved.emptyTitle')}
        </Text>
      </Row>
      <Text color="muted">{t('routes.saved.emptyMessage')}</Text>
      <Button
        variant="contrast"
        title={t('routes.saved.emptyAction')}
        onPress={() => navigation.navigate('Training', { pane: 'history' })}
      />
    </Card>
  );
}

/** A carousel over a loaded `useSavedRoutes` query. */
export function SavedRoutes({ query }) {
  const { t } = useTranslation();
  const quota = useSavedRouteQuota().data;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('routes.saved.title')}
        note={quota?.savedLimit && t('routes.saved.quota', quota)}
      />
      {query.data.length === 0 ? (
        <EmptyCard />
      ) : (
        <View style={styles.carousel}>
          <FlashList
            horizontal
            data={query.data}
            keyExtractor={(route) => route.id}
            renderItem={({ item }) => <SavedRouteCard route={item} />}
            ItemSeparatorComponent={CardGap}
            snapToInterval={CARD_SIZE.width + spacing.sm}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={CONTENT_POSITION}
            onEndReached={handleEndReached}
            contentContainerStyle={styles.cards}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  emptyTitle: { flex: 1 },
  carousel: { height: CARD_SIZE.height, marginHorizontal: -spacing.page },
  cards: { paddingHorizontal: spacing.page },
  cardGap: { width: spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { ErrorNotice } from '../state/Notice';
import { QueryView } from '../state/QueryView';
import { useContentInsets } from './Screen';
import { useRefreshControl } from './useRefreshControl';

// FlashList would otherwise keep an item that is added at the top out of view.
const CONTENT_POSITION = { disabled: true };

function ItemGap() {
  return <View style={styles.itemGap} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={palette.muted} style={styles.status} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <ErrorNotice
      error={query.error}
      action={{ title: t('common.retry'), onPress: () => query.fetchNextPage() }}
      style={styles.status}
    />
  );
}

/**
 * A list over an infinite `query` that pages and pulls to refresh. While `items` is empty it
 * shows `skeleton`, the error or offline state, or `empty`, beneath `header`.
 */
export function PagedList({
  query,
  items = query.data,
  header,
  skeleton,
  empty,
  onRefresh = query.refetch,
  contentStyle,
  ...listProps
}) {
  const insets = useContentInsets();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.page,
        paddingBottom: insets.bottom + spacing.section,
        ...contentStyle,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  itemGap: { height: spacing.sm },
  status: { marginTop: spacing.lg },
});

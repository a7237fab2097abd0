import { useScrollToTop } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { useFeed } from '../../data/hooks/feed';
import { shadows, spacing } from '../../theme/metrics';
import { PostCard } from '../Post/PostCard';
import { PostSkeleton } from '../Post/PostSkeleton';
import { usePostMenu } from '../Post/usePostMenu';
import { EmptyFeedCard } from './EmptyFeedCard';
import { FeedHeader } from './FeedHeader';
import { useCommentsSheet } from './useCommentsSheet';
import { useNewPosts } from './useNewPosts';

export function FeedScreen() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, posts, unsentShareIds } = useFeed();
  const { hasNewPosts, handleScroll } = useNewPosts(query.refetch);
  const { openComments, sheet: commentsSheet } = useCommentsSheet();
  const { openMenu, sheets: menuSheets } = usePostMenu();
  useScrollToTop(listRef);

  return (
    <Screen>
      <View style={styles.body}>
        <PagedList
          ref={listRef}
          query={query}
          items={posts}
          renderItem={({ item }) => (
            <PostCard post={item} onOpenComments={openComments} onOpenMenu={openMenu} />
          )}
          header={<FeedHeader hasPosts={posts.length > 0} unsentShareIds={unsentShareIds} />}
          skeleton={
            <>
              <PostSkeleton />
              <PostSkeleton />
            </>
          }
          empty={<EmptyFeedCard />}
          contentStyle={styles.content}
          onScroll={handleScroll}
        />
        {hasNewPosts && (
          <Button
            icon={ArrowUp}
            title={t('feed.newPosts')}
            size="small"
            onPress={() => listRef.current.scrollToOffset({ offset: 0, animated: true })}
            style={styles.newPostsButton}
          />
        )}
      </View>
      {commentsSheet}
      {menuSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingHorizontal: spacing.sm },
  newPostsButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    ...shadows.floating,
  },
});

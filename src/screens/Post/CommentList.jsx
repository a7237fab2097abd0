import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { ErrorNotice, Notice } from '../../components/state/Notice';
import { QueryView } from '../../components/state/QueryView';
import { showErrorToast } from '../../components/state/toast';
import { useAccount } from '../../data/accountContext';
import { useComments, useFeedActions } from '../../data/hooks/feed';
import { CommentRow } from './CommentRow';
import { useContentMenu } from './useContentMenu';

const MAX_SKELETON_COUNT = 4;

/** Replaces the comments that are not loaded, which are always the earliest. */
function EarlierComments({ query, count }) {
  const { t } = useTranslation();
  const loadComments = () => (query.data ? query.fetchNextPage() : query.refetch());

  if (query.isPaused) {
    return (
      <Notice icon={CloudOff} color="accent" message={t('feed.comments.offline', { count })} />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <ErrorNotice
        error={query.error}
        action={{ title: t('common.retry'), onPress: loadComments }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<RowSkeleton count={Math.min(count, MAX_SKELETON_COUNT)} />}>
      {() =>
        query.hasNextPage && (
          <Button
            title={t('feed.comments.showEarlier')}
            variant="secondary"
            size="small"
            isLoading={query.isFetchingNextPage}
            onPress={loadComments}
          />
        )
      }
    </QueryView>
  );
}

/** The comments of a post, oldest first, inside the caller's scroll view. */
export function CommentList({ post, onOpenAthlete }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { query, comments } = useComments(post.id);
  const { deleteComment, retryComment } = useFeedActions();
  const { openMenu, sheets } = useContentMenu({
    type: 'comment',
    canDelete: (comment) => [comment.userId, post.userId].includes(userId),
    onDelete: (comment) => deleteComment(post, comment),
  });
  const earlierCount = post.commentCount - comments.filter(({ syncError }) => !syncError).length;

  return (
    <View style={styles.list}>
      {earlierCount > 0 && <EarlierComments query={query} count={earlierCount} />}
      {earlierCount === 0 && comments.length === 0 && (
        <EmptyState
          icon={MessageCircle}
          title={t('feed.comments.emptyTitle')}
          message={t('feed.comments.emptyMessage')}
        />
      )}
      <View role="list">
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            comment={comment}
            onOpenAthlete={() => onOpenAthlete(comment.userId)}
            onOpenMenu={() => openMenu(comment)}
            onRetry={() => retryComment(comment).catch(showErrorToast)}
          />
        ))}
      </View>
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });

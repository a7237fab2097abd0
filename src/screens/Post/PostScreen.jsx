import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { QueryView } from '../../components/state/QueryView';
import { Text } from '../../components/Text';
import { useComments, usePost } from '../../data/hooks/feed';
import { spacing } from '../../theme/metrics';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { MissingPost } from './MissingPost';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePostMenu } from './usePostMenu';
import { useScrollToEnd } from './useScrollToEnd';

export function PostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const { query: commentsQuery } = useComments(postId);
  const { openMenu, sheets } = usePostMenu();
  const { scrollProps, scrollToEnd, followEnd } = useScrollToEnd();

  function renderPost(post) {
    if (!post) {
      return (
        <MissingPost action={{ title: t('common.done'), onPress: () => navigation.goBack() }} />
      );
    }
    return (
      <>
        <PostCard
          post={post}
          hasCommentPreview={false}
          onOpenComments={scrollToEnd}
          onOpenMenu={openMenu}
        />
        <View style={styles.comments}>
          <Text role="heading" variant="section">
            {t('feed.comments.title')}
          </Text>
          <CommentList
            post={post}
            onOpenAthlete={(userId) => navigation.navigate('Athlete', { userId })}
          />
        </View>
      </>
    );
  }

  return (
    <Screen
      footer={postQuery.data && <CommentComposer key={postId} postId={postId} onSend={followEnd} />}
    >
      <ScreenHeader title={t('feed.post.title')} />
      <ScrollContent
        gap={spacing.xl}
        contentStyle={styles.content}
        onRefresh={() => Promise.all([postQuery.refetch(), commentsQuery.refetch()])}
        {...scrollProps}
      >
        <QueryView query={postQuery} skeleton={<PostSkeleton />}>
          {renderPost}
        </QueryView>
      </ScrollContent>
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  comments: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});

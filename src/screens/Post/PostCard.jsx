import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { BestTag } from '../../components/session/BestTag';
import { SessionStats } from '../../components/session/SessionStats';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../data/accountContext';
import { useFeedActions } from '../../data/hooks/feed';
import { getSessionTitle } from '../../format/sessions';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { CheerButton } from './CheerButton';
import { CommentPreview } from './CommentPreview';
import { CountButton } from './CountButton';
import { PostAuthor } from './PostAuthor';
import { PostMap } from './PostMap';

/** `onOpenComments` and `onOpenMenu` receive the post. Keep their identity stable in a list. */
export const PostCard = memo(function PostCard({
  post,
  hasCommentPreview = true,
  onOpenComments,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setCheer } = useFeedActions();
  const { session, latestComment } = post;
  const summaryRoute = post.userId === useAccount().userId ? 'SessionSummary' : 'SharedSession';

  return (
    <Card tone="dark" role="article" style={styles.card}>
      <Row style={styles.header}>
        <PostAuthor post={post} />
        <IconButton
          icon={Ellipsis}
          label={t('feed.post.menu')}
          onPress={() => onOpenMenu(post)}
          style={styles.menuButton}
        />
      </Row>
      <Touchable onPress={() => navigation.navigate(summaryRoute, { sessionId: session.id })}>
        <PostMap session={session} />
        <View style={styles.summary}>
          <Row isSpread>
            <Text variant="section" numberOfLines={2} style={styles.title}>
              {getSessionTitle(session)}
            </Text>
            <BestTag efforts={session.bestEfforts} />
          </Row>
          <SessionStats session={session} fontSize={30} />
        </View>
      </Touchable>
      <Row isSpread style={styles.reactions}>
        <Row>
          <CheerButton
            // The list recycles cards, and a cheer in progress belongs to one post.
            key={post.id}
            isCheered={post.isCheered}
            count={post.cheerCount}
            onChange={(isCheered) => setCheer(post.id, isCheered)}
          />
          <CountButton
            icon={<MessageCircle size={18} color={colors.white} />}
            count={post.commentCount}
            label={t('feed.comments.count', { count: post.commentCount })}
            onPress={() => onOpenComments(post)}
          />
        </Row>
        <AvatarStack users={post.latestCheerers} size={32} />
      </Row>
      {hasCommentPreview && latestComment && (
        <CommentPreview comment={latestComment} onPress={() => onOpenComments(post)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.map },
  header: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.xl,
    right: spacing.md,
    zIndex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  menuButton: { backgroundColor: 'transparent' },
  summary: { gap: 10, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
  title: { flexShrink: 1 },
  reactions: { paddingTop: spacing.sm, paddingBottom: 14, paddingHorizontal: spacing.xl },
});

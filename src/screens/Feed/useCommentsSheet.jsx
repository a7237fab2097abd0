import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../components/sheet/Sheet';
import { usePost } from '../../data/hooks/feed';
import { getSessionTitle } from '../../format/sessions';
import { getFirstName, joinDetails } from '../../format/text';
import { spacing } from '../../theme/metrics';
import { CommentComposer } from '../Post/CommentComposer';
import { CommentList } from '../Post/CommentList';
import { MissingPost } from '../Post/MissingPost';
import { useScrollToEnd } from '../Post/useScrollToEnd';

const HEIGHT_RATIO = 0.58;

function SheetBody({ postId, onOpenAthlete }) {
  const { data: post } = usePost(postId);
  const { scrollProps, followEnd } = useScrollToEnd();
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  if (!post) return <MissingPost />;
  return (
    <View style={[styles.body, { height }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.comments}
        {...scrollProps}
      >
        <CommentList post={post} onOpenAthlete={onOpenAthlete} />
      </ScrollView>
      <View style={styles.composer}>
        <CommentComposer postId={postId} onSend={followEnd} />
      </View>
    </View>
  );
}

/** Draw `sheet` outside the list. `openComments(post)` keeps its identity between renders. */
export function useCommentsSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [post, setPost] = useState(null);
  const chosenUserIdRef = useRef(null);

  function closeSheet(chosenUserId) {
    chosenUserIdRef.current = chosenUserId;
    setPost(null);
  }

  function openChosenAthlete() {
    const userId = chosenUserIdRef.current;
    if (userId) navigation.navigate('Athlete', { userId });
  }

  const sheet = (
    <Sheet
      isOpen={post !== null}
      isScrollable={false}
      title={t('feed.comments.title')}
      message={
        post && joinDetails(getFirstName(post.user.displayName), getSessionTitle(post.session))
      }
      onClose={() => closeSheet(null)}
      onClosed={openChosenAthlete}
    >
      {post && <SheetBody key={post.id} postId={post.id} onOpenAthlete={closeSheet} />}
    </Sheet>
  );
  return { openComments: setPost, sheet };
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  comments: { flexGrow: 1, paddingHorizontal: spacing.xl },
  composer: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});

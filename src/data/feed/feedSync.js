import { queryKeys } from '../queries/queryKeys';
import {
  cacheNewComment,
  findCachedPost,
  getCommentsKey,
  syncPost,
  updateCachedPost,
} from './feedCache';
import { applyCheer } from './postView';

/** Keeps cached posts and comments current from socket messages. */
export function startFeedSync(account) {
  const { realtime, queryClient, userId } = account;

  function cacheCheer({ postId, user }, isCheered) {
    const cheer = { user, isCheered, isOwn: user.id === userId };
    updateCachedPost(queryClient, postId, (post) => applyCheer(post, cheer));
  }

  function refetchPost({ postId }) {
    queryClient.invalidateQueries({ queryKey: getCommentsKey(postId) });
    // After a failure, the post stays as it is until the feed is next fetched.
    if (findCachedPost(queryClient, postId)) syncPost(account, postId).catch(console.warn);
  }

  /** A zone or a block changed, so copies that are not on screen must leave the phone too. */
  function replaceSharedContent() {
    for (const queryKey of [queryKeys.posts, queryKeys.comments, queryKeys.athletes]) {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      queryClient.invalidateQueries({ queryKey });
    }
  }

  const stopFunctions = [
    realtime.subscribe('cheer.added', (message) => cacheCheer(message, true)),
    realtime.subscribe('cheer.removed', (message) => cacheCheer(message, false)),
    realtime.subscribe('comment.added', ({ type, ...comment }) =>
      cacheNewComment(queryClient, comment),
    ),
    realtime.subscribe('post.changed', refetchPost),
    realtime.subscribe('feed.changed', replaceSharedContent),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

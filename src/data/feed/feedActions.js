import { v4 as createUuid } from 'uuid';
import { getSessionTitle } from '../../format/sessions';
import { getProfile } from '../profile';
import { createSessionActions } from '../sessions/sessionActions';
import { getSessionSubject } from '../sessions/sessionView';

function getCommentSubject(commentId) {
  return `comment:${commentId}`;
}

/** Every action works offline, and resolves once the change is on disk. */
export function createFeedActions(account) {
  const { writeQueue } = account;

  function getOwnSummary() {
    const { id, displayName, avatarUrl } = getProfile(account);
    return { id, displayName, avatarUrl };
  }

  function setSharing(session, isShared) {
    return writeQueue.enqueue({
      type: 'setSharing',
      subject: getSessionSubject(session.id),
      payload: { sessionId: session.id, title: getSessionTitle(session), isShared },
    });
  }

  return {
    /** Makes a private session visible to the user's crews, so ask the user first. */
    async shareSession(session) {
      if (session.visibility === 'private') {
        await createSessionActions(account).updateSession(session.id, { visibility: 'crew' });
      }
      await setSharing(session, true);
    },

    removePost: (post) => setSharing(post.session, false),

    setCheer: (postId, isCheered) =>
      writeQueue.enqueue({
        type: 'setCheer',
        subject: `cheer:${postId}`,
        payload: { postId, isCheered, user: getOwnSummary() },
      }),

    addComment(postId, text) {
      const id = createUuid();
      const user = getOwnSummary();
      return writeQueue.enqueue({
        type: 'addComment',
        subject: getCommentSubject(id),
        payload: { id, postId, userId: user.id, user, text, createdAt: new Date().toISOString() },
      });
    },

    retryComment: (comment) => writeQueue.retry(getCommentSubject(comment.id)),

    async deleteComment(post, comment) {
      const subject = getCommentSubject(comment.id);
      // A rejected comment is not counted.
      const remainingCount = post.commentCount - (comment.syncError ? 0 : 1);
      await writeQueue.discard(subject);
      // An unsent comment needs the deletion too: only its response may have been lost.
      await writeQueue.enqueue({
        type: 'deleteComment',
        subject,
        payload: { postId: post.id, commentId: comment.id, remainingCount },
      });
    },
  };
}

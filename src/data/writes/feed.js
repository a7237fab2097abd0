import { i18n } from '../../i18n/i18n';
import { ignoreNotFound } from '../api/ignoreNotFound';
import {
  cacheNewComment,
  cacheNewPost,
  removeCachedComment,
  syncPost,
  updateCachedPost,
} from '../feed/feedCache';
import { queryKeys } from '../queries/queryKeys';

function keepLatest(queuedPayload, nextPayload) {
  return nextPayload;
}

async function sendShare(sessionId, { api, queryClient }) {
  try {
    cacheNewPost(queryClient, await api.post('/posts', { sessionId }));
  } catch (error) {
    // Another device deleted the session or made it private, which supersedes the share. Keeping
    // the write would block the session's later edits.
    if (!['not_found', 'session_private'].includes(error.code)) throw error;
    queryClient.invalidateQueries({ queryKey: queryKeys.sessions });
  }
}

async function sendRemoval(sessionId, { api, queryClient }) {
  await api.delete(`/posts/${sessionId}`).catch(ignoreNotFound);
  updateCachedPost(queryClient, sessionId, () => null);
}

export const feedWrites = {
  setSharing: {
    getTitle: ({ title, isShared }) =>
      i18n.t(isShared ? 'feed.writes.share' : 'feed.writes.removePost', { title }),
    merge: keepLatest,
    send: ({ sessionId, isShared }, account) =>
      isShared ? sendShare(sessionId, account) : sendRemoval(sessionId, account),
  },

  setCheer: {
    getTitle: () => i18n.t('feed.writes.cheer'),
    merge: keepLatest,
    send: ({ postId, isCheered }, account) =>
      syncPost(account, postId, { method: isCheered ? 'PUT' : 'DELETE', path: '/cheer' }),
  },

  addComment: {
    getTitle: ({ text }) => i18n.t('feed.writes.comment', { text }),
    async send({ id, postId, text }, { api, queryClient }) {
      cacheNewComment(queryClient, await api.post(`/posts/${postId}/comments`, { id, text }));
    },
  },

  deleteComment: {
    getTitle: () => i18n.t('feed.writes.deleteComment'),
    async send(deletion, account) {
      const path = `/comments/${deletion.commentId}`;
      await syncPost(account, deletion.postId, { method: 'DELETE', path });
      removeCachedComment(account.queryClient, deletion);
    },
  },
};

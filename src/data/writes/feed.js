import { i18n } from '../../i18n/i18n';
import { ignoreNotFound } from '../api/ignoreNotFound';
import {
  cacheNewComment,
  cacheNewPost,
  removeCachedComment,
  syncPost,
  updateCachedPost,
} from '../feed/feedCache';

function keepLatest(queuedPayload, nextPayload) {
  return nextPayload;
}

export const feedWrites = {
  setSharing: {
    getTitle: ({ title, isShared }) =>
      i18n.t(isShared ? 'feed.writes.share' : 'feed.writes.removePost', { title }),
    merge: keepLatest,
    async send({ sessionId, isShared }, { api, queryClient }) {
      // A session that was deleted on another device has nothing left to share or remove.
      const request = isShared
        ? api.post('/posts', { sessionId })
        : api.delete(`/posts/${sessionId}`);
      const post = await request.catch(ignoreNotFound);
      if (post) cacheNewPost(queryClient, post);
      else updateCachedPost(queryClient, sessionId, () => null);
    },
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

import { i18n } from '../../i18n/i18n';
import { cacheSession } from '../sessions/sessionCache';
import { uploadLocalSession } from '../sessions/sessionUploads';

async function sendUpload({ sessionId }, account) {
  try {
    await uploadLocalSession(sessionId, account);
  } catch (error) {
    if (error.code !== 'session_discarded') throw error;
    await account.localSessions.remove(sessionId);
  }
}

async function sendEdit(sessionId, account, request) {
  // The upload normally precedes the edit in the queue, but enqueuing it can have failed.
  await sendUpload({ sessionId }, account);
  try {
    const session = await account.api.request(request);
    cacheSession(account.queryClient, session.id, session);
  } catch (error) {
    // The session was deleted on another device, so there is nothing left to edit.
    if (error.code !== 'not_found') throw error;
    cacheSession(account.queryClient, sessionId, null);
  }
}

/** `payload.changes` holds the session's fields as they appear until the write is sent. */
export const sessionWrites = {
  uploadSession: {
    getTitle: ({ title }) => title,
    send: sendUpload,
    discard: ({ sessionId }, { localSessions }) => localSessions.remove(sessionId),
  },

  updateSession: {
    getTitle: () => i18n.t('sessions.writes.update'),
    merge: (queued, next) => ({ ...queued, changes: { ...queued.changes, ...next.changes } }),
    send: ({ sessionId, changes }, account) =>
      sendEdit(sessionId, account, {
        method: 'PATCH',
        url: `/sessions/${sessionId}`,
        data: changes,
      }),
  },

  changeSessionSport: {
    getTitle: () => i18n.t('sessions.writes.sport'),
    send: ({ sessionId, changes }, account) =>
      sendEdit(sessionId, account, {
        method: 'PATCH',
        url: `/sessions/${sessionId}`,
        data: { sport: changes.sport },
      }),
  },

  trimSession: {
    getTitle: () => i18n.t('sessions.writes.trim'),
    send: ({ sessionId, changes }, account) =>
      sendEdit(sessionId, account, {
        method: 'POST',
        url: `/sessions/${sessionId}/trim`,
        data: { endedAt: changes.endedAt },
      }),
  },

  deleteSession: {
    getTitle: () => i18n.t('sessions.writes.delete'),
    async send({ sessionId }, { api, localSessions, queryClient }) {
      await api.delete(`/sessions/${sessionId}`);
      await localSessions.remove(sessionId);
      cacheSession(queryClient, sessionId, null);
    },
  },
};

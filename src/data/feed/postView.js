/**
 * @typedef {import('../api/schema').components['schemas']['FeedPost']} Post
 * @typedef {import('../api/schema').components['schemas']['Comment']} StoredComment
 * @typedef {StoredComment & { isUnsent?: boolean, syncError?: object }} Comment
 */

const LATEST_CHEERER_COUNT = 3;
const POST_WRITE_TYPES = [
  'setSharing',
  'setCheer',
  'addComment',
  'deleteComment',
  'updateSession',
  'deleteSession',
];

export function affectsPosts({ type }) {
  return POST_WRITE_TYPES.includes(type);
}

/**
 * One cheer can arrive as a queued write, a response and a socket message, in any order, so
 * applying it again changes nothing. `applyComment` has the same property.
 */
export function applyCheer(post, { user, isCheered, isOwn }) {
  const otherCheerers = post.latestCheerers.filter(({ id }) => id !== user.id);
  const wasCheered = isOwn ? post.isCheered : otherCheerers.length < post.latestCheerers.length;
  if (isCheered === wasCheered) return post;
  const cheerers = isCheered ? [user, ...otherCheerers] : otherCheerers;
  return {
    ...post,
    isCheered: isOwn ? isCheered : post.isCheered,
    cheerCount: post.cheerCount + (isCheered ? 1 : -1),
    latestCheerers: cheerers.slice(0, LATEST_CHEERER_COUNT),
  };
}

export function applyComment(post, comment) {
  const { latestComment } = post;
  // An unsent comment has the phone's time, which cannot be compared with the server's.
  const isOlder =
    !comment.isUnsent && Date.parse(comment.createdAt) < Date.parse(latestComment?.createdAt);
  if (isOlder || comment.id === latestComment?.id) return post;
  return { ...post, commentCount: post.commentCount + 1, latestComment: comment };
}

function applyCommentDeletion(post, { commentId, remainingCount }) {
  const latestComment = post.latestComment?.id === commentId ? null : post.latestComment;
  return { ...post, commentCount: remainingCount, latestComment };
}

function toUnsentComment({ payload, error }) {
  return { ...payload, isUnsent: true, syncError: error };
}

/** Whether the session has a post once `writes` are sent, or undefined if they do not decide it. */
export function getQueuedSharing(sessionId, writes) {
  let isShared;
  for (const { type, payload, error } of writes) {
    if (payload.sessionId !== sessionId || error) continue;
    if (type === 'setSharing') isShared = payload.isShared;
    if (type === 'deleteSession' || payload.changes?.visibility === 'private') isShared = false;
  }
  return isShared;
}

/** Lays queued writes over `post`. Returns null when one of them removes it. */
export function applyPostWrites(post, writes) {
  if (getQueuedSharing(post.sessionId, writes) === false) return null;
  let result = post;
  for (const write of writes) {
    const { type, payload, error } = write;
    if (payload.postId !== post.id || error) continue;
    if (type === 'setCheer') result = applyCheer(result, { ...payload, isOwn: true });
    if (type === 'addComment') result = applyComment(result, toUnsentComment(write));
    if (type === 'deleteComment') result = applyCommentDeletion(result, payload);
  }
  return result;
}

/** The IDs of the sessions whose share has not been sent, latest share first. */
export function listUnsentShareIds(writes) {
  const shares = writes.filter(({ type }) => type === 'setSharing');
  const sessionIds = new Set(shares.map(({ payload }) => payload.sessionId));
  return [...sessionIds].filter((sessionId) => getQueuedSharing(sessionId, writes)).reverse();
}

/**
 * @param {StoredComment[]} storedComments Newest first, as the server lists them.
 * @returns {Comment[]} The post's comments as the user has left them, oldest first.
 */
export function mergeComments(postId, storedComments, writes) {
  const commentsById = new Map([...storedComments].reverse().map((stored) => [stored.id, stored]));
  for (const write of writes) {
    const { type, payload, error } = write;
    if (payload.postId !== postId) continue;
    if (type === 'addComment' && !commentsById.has(payload.id)) {
      commentsById.set(payload.id, toUnsentComment(write));
    }
    if (type === 'deleteComment' && !error) commentsById.delete(payload.commentId);
  }
  return [...commentsById.values()];
}

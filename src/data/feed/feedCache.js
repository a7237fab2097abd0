import { ignoreNotFound } from '../api/ignoreNotFound';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey } from '../queries/useApiQuery';
import { applyComment } from './postView';

const FEED_KEY = getQueryKey(queryKeys.posts, '/feed');

// The ID can come from a deep link, which must not choose the endpoint.
export function getPostPath(postId) {
  return `/posts/${encodeURIComponent(postId)}`;
}

function getPostKey(postId) {
  return getQueryKey(queryKeys.posts, getPostPath(postId));
}

export function getCommentsKey(postId) {
  return getQueryKey(queryKeys.comments, `${getPostPath(postId)}/comments`);
}

/**
 * A fetch in flight may have read the server before the change, so `update`, which must be
 * idempotent, is applied to its result too.
 */
function updateQuery(queryClient, queryKey, update) {
  const applyUpdate = () => queryClient.setQueryData(queryKey, update);
  applyUpdate();
  const query = queryClient.getQueryCache().find({ queryKey });
  // The query reports its own failure, which leaves the updated data in place.
  if (query && query.state.fetchStatus !== 'idle') query.promise.then(applyUpdate, () => {});
}

function updatePages(queryClient, queryKey, updateItems) {
  const updatePage = (page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) });
  updateQuery(
    queryClient,
    queryKey,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
}

function insertIntoPages(queryClient, queryKey, inserted) {
  updatePages(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== inserted.id);
    if (pageIndex > 0) return otherItems;
    return [inserted, ...otherItems].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  });
}

export function findCachedPost(queryClient, postId) {
  const posts = queryClient.getQueryData(FEED_KEY)?.pages.flatMap((page) => page.items);
  return posts?.find(({ id }) => id === postId) ?? queryClient.getQueryData(getPostKey(postId));
}

/** Applies `update` to each cached copy of a post. A result of null removes the post. */
export function updateCachedPost(queryClient, postId, update) {
  updateQuery(queryClient, getPostKey(postId), (post) => post && update(post));
  updatePages(queryClient, FEED_KEY, (posts) =>
    posts.map((post) => (post.id === postId ? update(post) : post)).filter(Boolean),
  );
}

export function cacheNewPost(queryClient, post) {
  updateQuery(queryClient, getPostKey(post.id), () => post);
  insertIntoPages(queryClient, FEED_KEY, post);
}

/** Sends a request whose response is the post and caches it, or drops a post that is gone. */
export async function syncPost({ api, queryClient }, postId, { method = 'GET', path = '' } = {}) {
  const post = await api
    .request({ method, url: `${getPostPath(postId)}${path}` })
    .catch(ignoreNotFound);
  updateCachedPost(queryClient, postId, () => post);
}

export function cacheNewComment(queryClient, comment) {
  insertIntoPages(queryClient, getCommentsKey(comment.postId), comment);
  updateCachedPost(queryClient, comment.postId, (post) => applyComment(post, comment));
}

export function removeCachedComment(queryClient, { postId, commentId }) {
  updatePages(queryClient, getCommentsKey(postId), (comments) =>
    comments.filter(({ id }) => id !== commentId),
  );
}

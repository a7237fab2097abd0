import { useEffect, useMemo } from 'react';
import { useAccount } from '../accountContext';
import { ignoreNotFound } from '../api/ignoreNotFound';
import { createFeedActions } from '../feed/feedActions';
import { findCachedPost, getPostPath } from '../feed/feedCache';
import {
  affectsPosts,
  applyPostWrites,
  getQueuedSharing,
  listUnsentShareIds,
  mergeComments,
} from '../feed/postView';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery, usePagedQuery } from '../queries/useApiQuery';
import { useQueuedWrites } from './writes';

const NO_ITEMS = [];
const OFFLINE_POST_COUNT = 50;

/** The feed with the user's unsent changes. A post that they do not affect keeps its identity. */
export function useFeed() {
  const query = usePagedQuery(queryKeys.posts, '/feed');
  const writes = useQueuedWrites(affectsPosts);
  const storedPosts = query.data ?? NO_ITEMS;
  const posts = useMemo(
    () => storedPosts.map((post) => applyPostWrites(post, writes)).filter(Boolean),
    [storedPosts, writes],
  );

  // Loading the first pages ahead of the scroll makes them available offline.
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canFetchNextPage && storedPosts.length < OFFLINE_POST_COUNT)
      fetchNextPage({ cancelRefetch: false });
  }, [canFetchNextPage, storedPosts.length, fetchNextPage]);

  return { query, posts, unsentShareIds: listUnsentShareIds(writes) };
}

/** A query for one post with the user's unsent changes. `data` is null when there is no post. */
export function usePost(postId, queryOptions) {
  const { api, queryClient } = useAccount();
  const writes = useQueuedWrites(affectsPosts);
  const endpoint = getPostPath(postId);
  const query = useApiQuery(queryKeys.posts, endpoint, {
    queryFn: () => api.get(endpoint).catch(ignoreNotFound),
    initialData: () => findCachedPost(queryClient, postId),
    staleTime: 0,
    ...queryOptions,
  });
  return { ...query, data: query.data && applyPostWrites(query.data, writes) };
}

/** @returns {'unshared' | 'unsent' | 'shared'} Whether the user's session is in the feed. */
export function useSharingStatus(session) {
  const writes = useQueuedWrites(affectsPosts);
  const canHavePost = !session.isLocal && session.visibility !== 'private';
  const { data: post } = usePost(session.id, { enabled: canHavePost });
  if (getQueuedSharing(session.id, writes)) return 'unsent';
  return canHavePost && post ? 'shared' : 'unshared';
}

/** The loaded and unsent comments of a post, oldest first. The next page holds earlier ones. */
export function useComments(postId) {
  const query = usePagedQuery(queryKeys.comments, `${getPostPath(postId)}/comments`, {
    staleTime: 0,
  });
  const writes = useQueuedWrites(affectsPosts);
  return { query, comments: mergeComments(postId, query.data ?? NO_ITEMS, writes) };
}

/** The text that the user typed beneath a post and did not send. The query cache stores it. */
export function useCommentDraft(postId) {
  const { queryClient } = useAccount();
  const queryKey = ['commentDraft', postId];
  return {
    readDraft: () => queryClient.getQueryData(queryKey) ?? '',
    saveDraft(text) {
      if (text) queryClient.setQueryData(queryKey, text);
      else queryClient.removeQueries({ queryKey });
    },
  };
}

export function useFeedActions() {
  const account = useAccount();
  return useMemo(() => createFeedActions(account), [account]);
}

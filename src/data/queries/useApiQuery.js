import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../accountContext';

/** Reads `endpoint` with `params`, cached beneath `rootKey`. Other options go to `useQuery`. */
export function useApiQuery(rootKey, endpoint, { params = {}, ...queryOptions } = {}) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(rootKey, endpoint, params),
    queryFn: () => api.get(endpoint, { params }),
    ...queryOptions,
  });
}

/** Like `useApiQuery` for a list of `{ items, nextCursor }`. `data` is the items of all pages. */
export function usePagedQuery(rootKey, endpoint, { params = {}, ...queryOptions } = {}) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: getQueryKey(rootKey, endpoint, params),
    queryFn: ({ pageParam }) => api.get(endpoint, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}

/** The cache key that both hooks use, for code that updates a cached response. */
export function getQueryKey(rootKey, endpoint, params = {}) {
  return [...rootKey, endpoint, params];
}

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

import { cacheGoalSession } from '../goals/goalCache';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey } from '../queries/useApiQuery';
import { adjustTotals } from './sessionTotals';
import { compareNewestFirst, deduplicateSessions, matchesFilter } from './sessionView';

const LIST_FILTERS = { queryKey: getQueryKey(queryKeys.sessions, '/sessions') };
const TOTALS_KEY = getQueryKey(queryKeys.sessions, '/session-totals');

/** Everything that the server derives from sessions. */
const DEPENDENT_KEYS = [
  queryKeys.analysis,
  queryKeys.athletes,
  queryKeys.badges,
  queryKeys.bestEfforts,
  queryKeys.crews,
  queryKeys.goals,
  queryKeys.plans,
  queryKeys.posts,
  queryKeys.routes,
  queryKeys.sessions,
];

function getDetailKey(sessionId) {
  return getQueryKey(queryKeys.sessions, `/sessions/${sessionId}`);
}

/** The newest copy of each session in the cached lists. */
export function listCachedSessions(queryClient) {
  const sessions = queryClient
    .getQueryCache()
    .findAll(LIST_FILTERS)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages.flatMap((page) => page.items) ?? []);
  return deduplicateSessions(sessions);
}

export function findCachedSession(queryClient, sessionId) {
  return listCachedSessions(queryClient).find(({ id }) => id === sessionId);
}

function replaceInPages(pages, sessionId, addedSessions) {
  return pages.map((page, pageIndex) => {
    const items = page.items.filter(({ id }) => id !== sessionId);
    if (pageIndex === 0) items.push(...addedSessions);
    return { ...page, items: items.sort(compareNewestFirst) };
  });
}

/**
 * Applies a change that the server has confirmed; a null `session` was deleted. The cache is
 * edited as well as invalidated, because the phone may be offline before the next refetch.
 */
export function cacheSession(queryClient, sessionId, session) {
  const previous =
    findCachedSession(queryClient, sessionId) ?? queryClient.getQueryData(getDetailKey(sessionId));
  const removedSessions = previous ? [previous] : [];
  const addedSessions = session ? [session] : [];

  queryClient.setQueryData(getDetailKey(sessionId), session);
  queryClient.setQueryData(
    TOTALS_KEY,
    (totals) =>
      totals && {
        ...totals,
        items: adjustTotals(totals.items, { removedSessions, addedSessions }),
      },
  );
  for (const [queryKey, list] of queryClient.getQueriesData(LIST_FILTERS)) {
    if (!list) continue;
    const matchingSessions = addedSessions.filter((added) => matchesFilter(added, queryKey.at(-1)));
    const pages = replaceInPages(list.pages, sessionId, matchingSessions);
    queryClient.setQueryData(queryKey, { ...list, pages });
  }
  cacheGoalSession(queryClient, sessionId, session);
  for (const queryKey of DEPENDENT_KEYS) {
    // Invalidation alone would keep the outdated response of a first fetch that is in flight.
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

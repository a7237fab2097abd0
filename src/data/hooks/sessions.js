import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { fromBatches } from '../../track/batches';
import { trimTrack } from '../../track/trim';
import { useAccount } from '../accountContext';
import { isNotFound } from '../api/ignoreNotFound';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery, usePagedQuery } from '../queries/useApiQuery';
import { createSessionActions } from '../sessions/sessionActions';
import { findCachedSession, listCachedSessions } from '../sessions/sessionCache';
import { adjustTotals, listMonthTotals, sumTotals } from '../sessions/sessionTotals';
import {
  applySessionWrites,
  fromLocalSummary,
  isSessionWrite,
  mergeSessions,
} from '../sessions/sessionView';
import { useLocalSummaries } from './localSessions';
import { useQueuedWrites } from './writes';

/** The server's totals, as `items` by month and sport. `sumTotals` adds them up. */
export function useSessionTotals() {
  return useApiQuery(queryKeys.sessions, '/session-totals');
}

/**
 * The user's sessions with their totals, including what has not been uploaded. `totals` is
 * undefined until there is something to sum.
 *
 * @param {import('../sessions/sessionView').SessionFilter} filter Keep its identity stable.
 */
export function useSessionHistory(filter) {
  const { queryClient } = useAccount();
  const query = usePagedQuery(queryKeys.sessions, '/sessions', { params: filter });
  const totalsQuery = useSessionTotals();
  const localSummaries = useLocalSummaries();
  const writes = useQueuedWrites(isSessionWrite);
  const storedRows = totalsQuery.data?.items;

  const history = useMemo(() => {
    // Until a filter has loaded, and offline, it shows what the other lists hold.
    const storedSessions = query.data ?? listCachedSessions(queryClient);
    const sessions = mergeSessions({ storedSessions, localSummaries, writes, filter });
    const rows = adjustTotals(storedRows ?? [], {
      removedSessions: storedRows ? storedSessions : [],
      addedSessions: sessions,
    });
    return {
      sessions,
      totals: storedRows || sessions.length > 0 ? sumTotals(rows, filter) : undefined,
      months: listMonthTotals(rows, filter.sport),
    };
  }, [query.data, queryClient, localSummaries, writes, filter, storedRows]);

  return {
    ...history,
    query,
    error: query.error ?? totalsQuery.error,
    refresh: () => Promise.all([query.refetch(), totalsQuery.refetch()]),
  };
}

/**
 * A query for one session, on the phone or on the server, with its unsent changes. `data` is null
 * for a deleted session. `data.id` differs from `sessionId` after the server has merged the upload
 * into another recording of the same effort.
 */
export function useSession(sessionId) {
  const { localSessions, queryClient } = useAccount();
  const summary = useStore(localSessions.store, () => localSessions.getSummary(sessionId));
  const writes = useQueuedWrites(isSessionWrite);
  const query = useApiQuery(queryKeys.sessions, `/sessions/${encodeURIComponent(sessionId)}`, {
    enabled: !summary,
    initialData: () => findCachedSession(queryClient, sessionId),
    initialDataUpdatedAt: 0,
  });
  const storedSession = isNotFound(query.error) ? null : query.data;

  const data = useMemo(() => {
    const session = summary ? fromLocalSummary(summary) : storedSession;
    return session && applySessionWrites(session, writes);
  }, [summary, storedSession, writes]);
  return { ...query, data };
}

function selectPoints(batch) {
  return fromBatches([batch]);
}

/** A query for the `Track` of a session from `useSession`. */
export function useSessionTrack({ id, isLocal = false, segments, startedAt, endedAt }) {
  const { localSessions } = useAccount();
  const localQuery = useQuery({
    queryKey: ['localTrack', id],
    queryFn: () => localSessions.readTrack(id),
    enabled: isLocal,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const storedQuery = useApiQuery(queryKeys.sessions, `/sessions/${id}/track`, {
    enabled: !isLocal,
    select: selectPoints,
  });
  // The local points stay on screen between the upload and the first response.
  const points = storedQuery.data ?? localQuery.data?.points;
  const elapsedTimeS = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;

  const data = useMemo(
    () => points && trimTrack({ points, segments, elapsedTimeS }, elapsedTimeS),
    [points, segments, elapsedTimeS],
  );
  return { ...(isLocal ? localQuery : storedQuery), data };
}

export function useSessionActions() {
  return createSessionActions(useAccount());
}

export function useBestEfforts() {
  return useApiQuery(queryKeys.bestEfforts, '/best-efforts');
}

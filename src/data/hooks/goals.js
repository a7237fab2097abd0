import { useEffect, useMemo, useState } from 'react';
import { getWeekStart } from '../../format/dates';
import { useAccount } from '../accountContext';
import { deriveGoalFromCache, getGoalEndpoint, getGoalKey } from '../goals/goalCache';
import { buildGoalView, isGoalWrite } from '../goals/goalView';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery } from '../queries/useApiQuery';
import { useNow } from './clock';
import { useLocalSummaries } from './localSessions';
import { useIsForeground, useRecorderState } from './recorder';
import { useQueuedWrites } from './writes';

/** A query for the `Goal` of the week of `date`, or of this week, with what has not been sent. */
export function useGoal(date) {
  const { queryClient } = useAccount();
  const currentWeekStart = getWeekStart(useNow());
  const weekStart = date ? getWeekStart(date) : currentWeekStart;
  const query = useApiQuery(queryKeys.goals, getGoalEndpoint(weekStart));
  const localSummaries = useLocalSummaries();
  const writes = useQueuedWrites(isGoalWrite);
  const canDerive = weekStart === currentWeekStart && (query.isPaused || query.isError);

  const data = useMemo(() => {
    const storedGoal =
      query.data ?? (canDerive ? deriveGoalFromCache(queryClient, weekStart) : undefined);
    return storedGoal && buildGoalView({ storedGoal, localSummaries, writes });
  }, [query.data, canDerive, queryClient, weekStart, localSummaries, writes]);
  return { ...query, data };
}

/** `setTargets` works offline, and resolves once the change is on disk. */
export function useGoalActions() {
  const { writeQueue } = useAccount();
  return {
    setTargets: (weekStart, targets) =>
      writeQueue.enqueue({
        type: 'setGoalTargets',
        subject: `goal:${weekStart}`,
        payload: { weekStart, targets },
      }),
  };
}

/**
 * Claims this week's pending celebrations at a moment when the user can see them. `celebration` is
 * `{ goal, kinds }` from the server's grant until `dismissCelebration`, and otherwise null.
 */
export function useGoalCelebration() {
  const { api, queryClient } = useAccount();
  const { data: goal, dataUpdatedAt } = useGoal();
  const isForeground = useIsForeground();
  const isIdle = useRecorderState((state) => state.status === 'idle');
  const [kinds, setKinds] = useState([]);
  const canClaim = goal?.pendingCelebrations.length > 0 && isForeground && isIdle;
  const weekStart = goal?.weekStart;

  // `dataUpdatedAt` repeats a failed claim after the next fetch.
  useEffect(() => {
    if (!canClaim) return;
    api.post(`${getGoalEndpoint(weekStart)}/celebrations`).then((grant) => {
      setKinds((shownKinds) => [...shownKinds, ...grant.kinds]);
      queryClient.invalidateQueries({ queryKey: getGoalKey(weekStart) });
    }, console.warn);
  }, [api, queryClient, canClaim, weekStart, dataUpdatedAt]);

  return {
    celebration: goal && kinds.length > 0 ? { goal, kinds } : null,
    dismissCelebration: () => setKinds([]),
  };
}

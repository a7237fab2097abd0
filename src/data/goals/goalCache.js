import { getWeekStart } from '../../format/dates';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey } from '../queries/useApiQuery';
import { toGoalSession } from './goalView';

export function getGoalEndpoint(weekStart) {
  return `/goals/${weekStart}`;
}

export function getGoalKey(weekStart) {
  return getQueryKey(queryKeys.goals, getGoalEndpoint(weekStart));
}

/** A week that began offline: the targets of the latest cached week before it, and no progress. */
export function deriveGoalFromCache(queryClient, weekStart) {
  const [earlierGoal] = queryClient
    .getQueriesData({ queryKey: queryKeys.goals })
    .map(([, goal]) => goal)
    .filter((goal) => goal?.weekStart < weekStart)
    .sort((first, second) => second.weekStart.localeCompare(first.weekStart));
  return (
    earlierGoal && {
      ...earlierGoal,
      weekStart,
      sessions: [],
      previousWeeks: [],
      pendingCelebrations: [],
    }
  );
}

/** Applies a confirmed change, so that progress holds until the refetch. A null `session` was deleted. */
export function cacheGoalSession(queryClient, sessionId, session) {
  queryClient.setQueriesData({ queryKey: queryKeys.goals }, (goal) => {
    if (!goal) return undefined;
    const sessions = goal.sessions.filter(({ id }) => id !== sessionId);
    if (session && getWeekStart(session.localDate) === goal.weekStart) {
      sessions.push(toGoalSession(session));
    }
    return { ...goal, sessions };
  });
}

export function startGoalSync({ realtime, queryClient }) {
  return realtime.subscribe('goal.changed', () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.goals }),
  );
}

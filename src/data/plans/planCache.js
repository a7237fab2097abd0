import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { ignoreNotFound } from '../api/ignoreNotFound';
import { queryKeys } from '../queries/queryKeys';

const PAGE_SIZE = 100;
const LIST_KEY = [...queryKeys.plans, 'list'];

async function fetchAllPlans(api, period) {
  const plans = [];
  let cursor;
  do {
    const page = await api.get('/plans', { params: { ...period, cursor, limit: PAGE_SIZE } });
    plans.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return plans;
}

/** Every plan from this week on. The key has no date, so a week that begins offline has its plans. */
export function getCurrentPlansQuery({ api, platform }) {
  return {
    queryKey: [...LIST_KEY, 'current'],
    queryFn: () => fetchAllPlans(api, { from: startOfISOWeek(platform.clock.getWallTimeMs()) }),
  };
}

export function getWeekPlansQuery({ api }, weekStart) {
  const from = parseISO(weekStart);
  return {
    queryKey: [...LIST_KEY, weekStart],
    queryFn: () => fetchAllPlans(api, { from, before: addWeeks(from, 1) }),
  };
}

// The ID can come from a deep link, which must not choose the endpoint.
export function getPlanEndpoint(planId) {
  return `/plans/${encodeURIComponent(planId)}`;
}

function getDetailKey(planId) {
  return [...queryKeys.plans, 'detail', planId];
}

/** One plan, or null when the server does not have it. */
export function getPlanQuery({ api, queryClient }, planId) {
  return {
    queryKey: getDetailKey(planId),
    queryFn: () => api.get(getPlanEndpoint(planId)).catch(ignoreNotFound),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: LIST_KEY })
        .flatMap(([, plans]) => plans ?? [])
        .find(({ id }) => id === planId),
    initialDataUpdatedAt: 0,
  };
}

/** Applies a change that the server has confirmed; a null `plan` was deleted. */
export function cachePlan(queryClient, planId, plan) {
  queryClient.setQueryData(getDetailKey(planId), plan);
  queryClient.setQueriesData(
    { queryKey: LIST_KEY },
    (plans) => plans && [...plans.filter(({ id }) => id !== planId), ...(plan ? [plan] : [])],
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.plans });
}

export function startPlanSync({ realtime, queryClient }) {
  return realtime.subscribe('plan.changed', () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.plans }),
  );
}

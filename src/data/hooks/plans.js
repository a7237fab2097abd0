import { useQuery } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { getWeekStart } from '../../format/dates';
import { useAccount } from '../accountContext';
import { getCurrentPlansQuery, getPlanQuery, getWeekPlansQuery } from '../plans/planCache';
import { isPlanWrite, mergePlans } from '../plans/planView';
import { useNow } from './clock';
import { useLocalSummaries } from './localSessions';
import { useQueuedWrites } from './writes';

function useMergedPlans(storedPlans) {
  const localSummaries = useLocalSummaries();
  const writes = useQueuedWrites(isPlanWrite);
  return mergePlans({ storedPlans, writes, localSummaries, now: useNow() });
}

/**
 * A query for plans with their unsent changes, earliest first. It includes every plan from this week
 * on, or with an earlier `weekStart` every plan of that week, and may include others.
 */
export function usePlans(weekStart) {
  const account = useAccount();
  const isPastWeek = weekStart < getWeekStart(useNow());
  const query = useQuery(
    isPastWeek ? getWeekPlansQuery(account, weekStart) : getCurrentPlansQuery(account),
  );
  const plans = useMergedPlans(query.data ?? []);
  const hasData = query.data !== undefined || (!isPastWeek && plans.length > 0);
  return { ...query, data: hasData ? plans : undefined };
}

/** A query for one plan, which waits while `planId` is undefined. `data` is null once it is deleted. */
export function usePlan(planId) {
  const currentPlan = usePlans().data?.find(({ id }) => id === planId);
  const query = useQuery({
    ...getPlanQuery(useAccount(), planId),
    enabled: Boolean(planId) && !currentPlan,
  });
  const fetchedPlan = useMergedPlans(query.data ? [query.data] : []).find(
    ({ id }) => id === planId,
  );
  return {
    ...query,
    data: currentPlan ?? fetchedPlan ?? (query.data === undefined ? undefined : null),
  };
}

/** Both actions work offline, and resolve once the change is on disk. */
export function usePlanActions() {
  const { writeQueue } = useAccount();
  const getSubject = (planId) => `plan:${planId}`;

  function savePlan(fields, planId = createUuid()) {
    return writeQueue.enqueue({
      type: 'savePlan',
      subject: getSubject(planId),
      payload: { planId, fields },
    });
  }

  async function deletePlan(planId) {
    // A rejected save would otherwise block the deletion.
    await writeQueue.discard(getSubject(planId));
    await writeQueue.enqueue({
      type: 'deletePlan',
      subject: getSubject(planId),
      payload: { planId },
    });
  }

  return { savePlan, deletePlan };
}

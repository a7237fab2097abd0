import { endOfDay } from 'date-fns/endOfDay';

/** @typedef {import('../api/schema').components['schemas']['PlannedRun']} Plan */

export function isPlanWrite({ type }) {
  return type === 'savePlan' || type === 'deletePlan';
}

export function compareByStart(first, second) {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** A cached status can be out of date, so it is derived again from the session and the clock. */
function deriveStatus(plan, localSummaries, now) {
  const localSession = localSummaries.find(({ plannedRunId }) => plannedRunId === plan.id);
  const sessionId = plan.sessionId ?? localSession?.id ?? null;
  if (sessionId) return { ...plan, sessionId, status: 'done' };
  return { ...plan, sessionId, status: endOfDay(plan.startAt) < now ? 'missed' : 'upcoming' };
}

/** @returns {Plan[]} `storedPlans` with the unsent writes and sessions, earliest first. */
export function mergePlans({ storedPlans, writes, localSummaries, now }) {
  const plansById = new Map(storedPlans.map((plan) => [plan.id, plan]));
  for (const { type, payload } of writes.filter(isPlanWrite)) {
    const { planId, fields } = payload;
    if (type === 'deletePlan') plansById.delete(planId);
    else plansById.set(planId, { ...plansById.get(planId), ...fields, id: planId });
  }
  return [...plansById.values()]
    .map((plan) => deriveStatus(plan, localSummaries, now))
    .sort(compareByStart);
}

/** The parameters that load `plan` into the Record screen. */
export function getRecordParams(plan) {
  return { plannedRunId: plan.id, mode: plan.sport, routeId: plan.routeId ?? undefined };
}

/** The whole seconds by which a session is ahead of the target pace; negative when behind. */
export function getTimeAheadS({ distanceM, movingTimeS }, targetPaceSPerKm) {
  return Math.round((distanceM / 1000) * targetPaceSPerKm - movingTimeS);
}

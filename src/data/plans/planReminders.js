import { QueryObserver } from '@tanstack/react-query';
import { subMinutes } from 'date-fns/subMinutes';
import { formatTime } from '../../format/dates';
import { formatPlanTargets, getPlanTitle } from '../../format/plans';
import { createUnitFormat } from '../../format/units';
import { i18n } from '../../i18n/i18n';
import { getProfile } from '../profile';
import { getCurrentPlansQuery } from './planCache';
import { mergePlans } from './planView';

const REMINDER_LEAD_MINUTES = 30;
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 50;
const ID_PREFIX = 'plan:';

export function getReminderTime(startAt) {
  return subMinutes(startAt, REMINDER_LEAD_MINUTES);
}

function buildReminder(plan, unitFormat) {
  return {
    atMs: getReminderTime(plan.startAt).getTime(),
    content: {
      id: `${ID_PREFIX}${plan.id}`,
      title: i18n.t('plans.reminder.title', {
        title: getPlanTitle(plan),
        time: formatTime(plan.startAt),
      }),
      body: formatPlanTargets(plan, unitFormat),
      url: `paceflock://plans/${plan.id}`,
    },
  };
}

function listReminders(account, storedPlans) {
  const nowMs = account.platform.clock.getWallTimeMs();
  const unitFormat = createUnitFormat(getProfile(account).units);
  const plans = mergePlans({
    storedPlans,
    writes: account.writeQueue.store.getState().writes,
    localSummaries: account.localSessions.store.getState().sessions,
    now: nowMs,
  });
  return plans
    .filter(({ status, startAt }) => status === 'upcoming' && getReminderTime(startAt) > nowMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map((plan) => buildReminder(plan, unitFormat));
}

/**
 * Keeps the phone's scheduled reminders equal to the upcoming plans, whichever device changed them,
 * and cancels them all at sign-out.
 */
export function startPlanReminders(account) {
  const { notifications } = account.platform;
  const observer = new QueryObserver(account.queryClient, getCurrentPlansQuery(account));
  const scheduledJsonById = new Map();
  let lastSync = Promise.resolve();
  let permissionRequest = null;
  let isSyncQueued = false;
  let isStopped = false;

  async function cancelOtherReminders(reminders) {
    const expectedIds = new Set(reminders.map(({ content }) => content.id));
    // Before the plans have loaded, a reminder from an earlier launch may still be valid.
    const isComplete = isStopped || observer.getCurrentResult().data !== undefined;
    const ids = isComplete ? await notifications.listScheduledIds() : [...scheduledJsonById.keys()];
    for (const id of ids) {
      if (!id.startsWith(ID_PREFIX) || expectedIds.has(id)) continue;
      await notifications.cancel(id);
      scheduledJsonById.delete(id);
    }
  }

  async function syncReminders() {
    isSyncQueued = false;
    const reminders = isStopped
      ? []
      : listReminders(account, observer.getCurrentResult().data ?? []);
    await cancelOtherReminders(reminders);
    for (const reminder of reminders) {
      const json = JSON.stringify(reminder);
      if (scheduledJsonById.get(reminder.content.id) === json) continue;
      // The plan can come from another device, so this phone may not have asked yet.
      permissionRequest ??= notifications.requestPermission().catch(console.warn);
      await permissionRequest;
      await notifications.schedule(reminder.content, reminder.atMs);
      scheduledJsonById.set(reminder.content.id, json);
    }
  }

  function queueSync() {
    if (isSyncQueued) return;
    isSyncQueued = true;
    // After a failure, the next change or refetch schedules what is missing.
    lastSync = lastSync.then(syncReminders).catch(console.warn);
  }

  const sources = [
    observer,
    account.writeQueue.store,
    account.localSessions.store,
    account.userStore,
  ];
  const unsubscribeFunctions = sources.map((source) => source.subscribe(queueSync));
  queueSync();

  return function stop() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    isStopped = true;
    queueSync();
  };
}

import { onlineManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { getCurrentPlansQuery } from './planCache';
import { startPlanReminders } from './planReminders';

const NOW_MS = new Date('2027-01-08T12:00').getTime();
const MINUTE_MS = 60_000;

function createPlan(id, minutesAhead) {
  const startAt = new Date(NOW_MS + minutesAhead * MINUTE_MS).toISOString();
  return {
    id,
    title: 'Tempo',
    sport: 'run',
    startAt,
    targetDistanceM: 10_000,
    targetPaceSPerKm: 305,
  };
}

/** Starts the task offline, with `cachedPlans` as the last response. */
function startTask(cachedPlans, platform = createFakePlatform()) {
  onlineManager.setOnline(false);
  platform.clock.setWallTime(NOW_MS);
  const account = {
    platform,
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    userStore: createStore(() => ({ units: 'km' })),
    writeQueue: { store: createStore(() => ({ writes: [] })) },
    localSessions: { store: createStore(() => ({ sessions: [] })) },
  };
  account.queryClient.setQueryData(getCurrentPlansQuery(account).queryKey, cachedPlans);
  return {
    ...account,
    stop: startPlanReminders(account),
    async listScheduled() {
      await flushPromises();
      return platform.notifications.listScheduled();
    },
  };
}

test('schedules a reminder 30 minutes before the start', async () => {
  const task = startTask([createPlan('a', 90)]);

  expect(await task.listScheduled()).toMatchObject([
    { atMs: NOW_MS + 60 * MINUTE_MS, body: '10 km · 5:05 /km', url: 'paceflock://plans/a' },
  ]);
});

test('skips a plan that is done or under 30 minutes away', async () => {
  const task = startTask([
    createPlan('a', 29),
    { ...createPlan('b', 90), sessionId: 's' },
    createPlan('c', 120),
  ]);

  expect(await task.listScheduled()).toMatchObject([{ id: 'plan:c' }]);
});

test('follows an unsent edit', async () => {
  const task = startTask([createPlan('a', 90)]);
  await task.listScheduled();

  task.writeQueue.store.setState({
    writes: [{ type: 'savePlan', payload: { planId: 'a', fields: createPlan('a', 150) } }],
  });

  expect(await task.listScheduled()).toMatchObject([{ atMs: NOW_MS + 120 * MINUTE_MS }]);
});

test('follows a change of units', async () => {
  const task = startTask([createPlan('a', 90)]);
  await task.listScheduled();

  task.userStore.setState({ units: 'mi' });

  expect(await task.listScheduled()).toMatchObject([{ body: '6.2 mi · 8:11 /mi' }]);
});

test.each([
  [
    'an unsent deletion',
    (task) =>
      task.writeQueue.store.setState({
        writes: [{ type: 'deletePlan', payload: { planId: 'a' } }],
      }),
  ],
  [
    'a local session of the plan',
    (task) => task.localSessions.store.setState({ sessions: [{ id: 's', plannedRunId: 'a' }] }),
  ],
  ['sign-out', (task) => task.stop()],
])('cancels the reminder after %s', async (_, applyChange) => {
  const task = startTask([createPlan('a', 90)]);
  expect(await task.listScheduled()).toHaveLength(1);

  applyChange(task);

  expect(await task.listScheduled()).toEqual([]);
});

test('keeps the reminders of an earlier launch until the plans have loaded', async () => {
  const earlierTask = startTask([createPlan('a', 90)]);
  await earlierTask.listScheduled();

  const task = startTask(undefined, earlierTask.platform);

  expect(await task.listScheduled()).toHaveLength(1);
});

test('schedules the earliest 50 plans', async () => {
  const task = startTask(
    Array.from({ length: 70 }, (_, index) => createPlan(index, 60 + index)).reverse(),
  );

  const scheduled = await task.listScheduled();

  expect([scheduled.length, scheduled.at(-1).id]).toEqual([50, 'plan:49']);
});

import { QueryClient } from '@tanstack/react-query';
import { cacheGoalSession, deriveGoalFromCache, getGoalKey } from './goalCache';
import { buildGoalView } from './goalView';

const STORED_GOAL = {
  weekStart: '2026-12-28',
  distanceTargetM: 20_000,
  paceTargetSPerKm: 330,
  sessions: [
    { id: 'stored', localDate: '2026-12-31', distanceM: 2000, runDistanceM: 2000, runTimeS: 480 },
  ],
};

function createSummary({ id = 'local', startedAt = '2027-01-02T09:00', ...totals }) {
  return { id, startedAt, ...totals, segments: [{ mode: 'run', ...totals }] };
}

function buildView({ localSummaries = [], writes = [] }) {
  return buildGoalView({ storedGoal: STORED_GOAL, localSummaries, writes });
}

function createTargetWrite(weekStart, error) {
  const targets = { distanceTargetM: 2000, paceTargetSPerKm: null };
  return { type: 'setGoalTargets', payload: { weekStart, targets }, error };
}

function createCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(getGoalKey(STORED_GOAL.weekStart), STORED_GOAL);
  return queryClient;
}

test('adds a local session to its day, and weights the pace by distance', () => {
  const goal = buildView({
    localSummaries: [createSummary({ distanceM: 18_000, movingTimeS: 6480 })],
  });

  expect(goal).toMatchObject({
    dailyDistancesM: [0, 0, 0, 2000, 0, 18_000, 0],
    isDistanceMet: true,
    paceSPerKm: 348,
    isPaceMet: false,
  });
});

test('takes the pace from run segments only', () => {
  const summary = createSummary({ distanceM: 1000, movingTimeS: 420 });
  summary.segments.push({ mode: 'walk', distanceM: 500, movingTimeS: 400 });

  expect(buildView({ localSummaries: [summary] }).paceSPerKm).toBe(300);
});

test.each([
  ['2026-12-27T23:59', 2000],
  ['2026-12-28T00:00', 3000],
  ['2027-01-03T23:59', 3000],
  ['2027-01-04T00:00', 2000],
])('a local session that starts at %s gives %d m', (startedAt, expectedM) => {
  const localSummaries = [createSummary({ startedAt, distanceM: 1000, movingTimeS: 300 })];

  expect(buildView({ localSummaries }).distanceM).toBe(expectedM);
});

test('counts a session once while it is both local and stored', () => {
  const localSummaries = [createSummary({ id: 'stored', distanceM: 2000, movingTimeS: 480 })];

  expect(buildView({ localSummaries }).distanceM).toBe(2000);
});

test('applies an unsent deletion', () => {
  const writes = [{ type: 'deleteSession', payload: { sessionId: 'stored' } }];

  expect(buildView({ writes })).toMatchObject({ distanceM: 0, paceSPerKm: null, isPaceMet: false });
});

test('applies an unsent trim', () => {
  const changes = {
    distanceM: 1000,
    segments: [{ mode: 'run', distanceM: 1000, movingTimeS: 250 }],
  };
  const writes = [{ type: 'trimSession', payload: { sessionId: 'stored', changes } }];

  expect(buildView({ writes })).toMatchObject({ distanceM: 1000, paceSPerKm: 250 });
});

test.each([
  ['an earlier week', createTargetWrite('2026-12-21'), 2000],
  ['a later week', createTargetWrite('2027-01-04'), 20_000],
  ['a rejected write', createTargetWrite('2026-12-28', { status: 400 }), 20_000],
])('unsent targets of %s', (_, write, expectedM) => {
  expect(buildView({ writes: [write] }).distanceTargetM).toBe(expectedM);
});

test('a week that begins offline has the cached targets and no sessions', () => {
  expect(deriveGoalFromCache(createCache(), '2027-01-04')).toMatchObject({
    weekStart: '2027-01-04',
    distanceTargetM: 20_000,
    sessions: [],
  });
});

test('a confirmed upload is in the cached week before any refetch', () => {
  const queryClient = createCache();
  const session = {
    ...createSummary({ distanceM: 1000, movingTimeS: 300 }),
    localDate: '2027-01-02',
  };

  cacheGoalSession(queryClient, session.id, session);

  const { sessions } = queryClient.getQueryData(getGoalKey(STORED_GOAL.weekStart));
  expect(sessions.map(({ id }) => id)).toEqual(['stored', 'local']);
});

import { launchRecorder } from '../../dev/testing/recorderHarness';
import { createFixes, createTrack, START_TIME_MS } from '../../dev/testing/syntheticTrack';
import { MAX_DURATION_MS, MAX_POINT_COUNT } from '../track/limits';

// The recording benchmark runs into the real limit, which takes too long for a test.
jest.mock('../track/limits', () => ({
  ...jest.requireActual('../track/limits'),
  MAX_POINT_COUNT: 600,
}));

const HOUR_MS = 3_600_000;
const LEG = { distanceM: 300, durationS: 100 };

async function startRun(options) {
  const harness = await launchRecorder();
  harness.recorder.start({ mode: 'run', ...options });
  return harness;
}

function waitUntilIdle(recorder) {
  return new Promise((resolve) => {
    recorder.store.subscribe((state) => state.status === 'idle' && resolve(state));
  });
}

describe('live state', () => {
  test('follows the fixes', async () => {
    const { emitFixes, getState } = await startRun();

    emitFixes(createFixes([LEG]));

    expect(getState()).toMatchObject({
      status: 'recording',
      distanceM: 300,
      movingTimeS: 100,
      speedMps: 3,
    });
  });

  test('moving time runs between fixes', async () => {
    const { recorder, emitFixes, advanceTime } = await startRun();
    emitFixes(createFixes([LEG]));

    advanceTime(7000);

    expect(recorder.getMovingTimeS()).toBe(107);
  });

  test('moving time stands while paused', async () => {
    const { recorder, emitFixes, advanceTime } = await startRun();
    emitFixes(createFixes([LEG]));

    recorder.pause();
    advanceTime(7000);

    expect(recorder.getMovingTimeS()).toBe(100);
  });

  test('auto-pause begins after 10 s at rest and takes those seconds back', async () => {
    const { recorder, emitFixes, getState } = await startRun();
    const fixes = createFixes([LEG, { durationS: 10 }]);

    emitFixes(fixes.slice(0, -2));
    expect(getState().isAutoPaused).toBe(false);
    emitFixes(fixes.slice(-2));

    expect(getState()).toMatchObject({ isAutoPaused: true, speedMps: null });
    expect(recorder.getMovingTimeS()).toBe(100);
  });

  test('auto-pause ends within seconds of moving again', async () => {
    const { emitFixes, getState } = await startRun();

    emitFixes(createFixes([LEG, { durationS: 30 }, { distanceM: 18, durationS: 6 }]));

    expect(getState()).toMatchObject({ isAutoPaused: false, movingTimeS: 106 });
  });
});

describe('time', () => {
  test.each([
    { name: 'forward', wallShiftMs: HOUR_MS, stampShiftMs: HOUR_MS },
    { name: 'back', wallShiftMs: -HOUR_MS, stampShiftMs: -HOUR_MS },
    { name: 'forward under satellite timestamps', wallShiftMs: HOUR_MS, stampShiftMs: 0 },
  ])(
    'a 900 s run lasts 900 s when the clock jumps an hour $name',
    async ({ wallShiftMs, stampShiftMs }) => {
      const { recorder, localSessions, emitFixes, shiftWallClock } = await startRun();
      const fixes = createFixes([{ distanceM: 3000, durationS: 900 }], { intervalS: 5 });

      emitFixes(fixes.slice(0, 90));
      shiftWallClock(wallShiftMs);
      emitFixes(fixes.slice(90), { stampShiftMs });

      expect(localSessions.getSummary(await recorder.finish())).toMatchObject({
        distanceM: 3000,
        movingTimeS: 900,
        elapsedTimeS: 900,
      });
    },
  );

  test('records on a phone whose clock is an hour ahead of the fixes', async () => {
    const { emitFixes, getState } = await startRun();

    emitFixes(createFixes([LEG]), { stampShiftMs: -HOUR_MS });

    expect(getState().distanceM).toBeGreaterThan(290);
  });

  test('fixes delivered late in one burst keep their times', async () => {
    const { emitFixes, advanceTime, getState } = await startRun();

    advanceTime(100_000);
    emitFixes(createFixes([LEG]));

    expect(getState()).toMatchObject({ distanceM: 300, movingTimeS: 100 });
  });

  test('the session begins when the countdown ends', async () => {
    const { recorder, emitFixes, getState } = await startRun({ countdownMs: 4000 });
    expect(recorder.getCountdownS()).toBe(4);

    emitFixes(createFixes([LEG]));

    expect(recorder.getCountdownS()).toBe(0);
    expect(getState()).toMatchObject({ startedAt: START_TIME_MS + 4000, movingTimeS: 96 });
  });

  test('a cached fix from before the start is dropped', async () => {
    const { emitFixes, getState } = await startRun();

    emitFixes(createFixes([LEG], { startTimeMs: START_TIME_MS - 50_000 }));

    expect(getState().distanceM).toBe(150);
  });
});

describe('ending', () => {
  test('finish saves a private session with its details and releases the receiver', async () => {
    const { recorder, localSessions, emitFixes, getState, getWatcherCount } = await startRun({
      details: { routeId: 'route-1' },
    });
    emitFixes(createFixes([LEG]));

    const id = await recorder.finish();

    expect(localSessions.getSummary(id)).toMatchObject({
      visibility: 'private',
      source: 'phone',
      routeId: 'route-1',
    });
    expect(getState()).toMatchObject({ status: 'idle', savedSession: { id, limit: null } });
    expect(getWatcherCount()).toBe(0);
  });

  test('the saved track equals the measurement of the same inputs in one call', async () => {
    const { recorder, localSessions, emitFixes } = await startRun();
    const fixes = createFixes([LEG]);
    emitFixes(fixes.slice(0, 51));
    recorder.setMode('walk');
    emitFixes(fixes.slice(51));

    const track = await localSessions.readTrack(await recorder.finish());

    expect(
      createTrack([LEG], { commands: [{ timeS: 50, type: 'mode', mode: 'walk' }] }),
    ).toMatchObject(track);
  });

  test('finishing twice saves one session', async () => {
    const { recorder, localSessions, emitFixes } = await startRun();
    emitFixes(createFixes([LEG]));

    await Promise.all([recorder.finish(), recorder.finish()]);

    expect(localSessions.store.getState().sessions).toHaveLength(1);
  });

  test('finish without a fix saves nothing', async () => {
    const { recorder, storage } = await startRun();

    expect(await recorder.finish()).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('discard leaves nothing in storage', async () => {
    const { recorder, storage, emitFixes } = await startRun();
    emitFixes(createFixes([LEG]));

    await recorder.discard();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('the point limit ends in a saved session', async () => {
    const { recorder, localSessions, emitFixes } = await startRun();

    emitFixes(createFixes([{ distanceM: 60_000, durationS: 20_000 }], { intervalS: 30 }));
    const { savedSession } = await waitUntilIdle(recorder);

    expect(savedSession.limit).toBe('points');
    expect(localSessions.getSummary(savedSession.id).pointCount).toBe(MAX_POINT_COUNT);
  });

  test('the duration limit ends a paused recording in a saved session', async () => {
    const { recorder, localSessions, emitFixes } = await startRun();
    emitFixes(createFixes([LEG]));
    recorder.pause();

    emitFixes(createFixes([], { startTimeMs: START_TIME_MS + MAX_DURATION_MS + 1 }));
    const { savedSession } = await waitUntilIdle(recorder);

    expect(savedSession.limit).toBe('duration');
    expect(localSessions.getSummary(savedSession.id)).toMatchObject({
      distanceM: 300,
      elapsedTimeS: 100,
    });
  });
});

import { launchRecorder } from '../../dev/testing/recorderHarness';
import { createFixes, START_TIME_MS } from '../../dev/testing/syntheticTrack';
import { MAX_DURATION_MS } from '../track/limits';

const LEG = { distanceM: 300, durationS: 100 };

async function recordFixes(fixes) {
  const harness = await launchRecorder();
  harness.recorder.start({ mode: 'run' });
  harness.emitFixes(fixes);
  await harness.recorder.flush();
  return harness;
}

function relaunchRecorder({ storage }, timeS = 2000) {
  storage.failWritesAfter(Infinity);
  return launchRecorder({ storage, timeMs: START_TIME_MS + timeS * 1000 });
}

afterEach(() => jest.restoreAllMocks());

test('a kill at point 499 recovers 499 points', async () => {
  const killed = await recordFixes(
    createFixes([{ distanceM: 2988, durationS: 996 }], { intervalS: 2 }),
  );

  const { getState } = await relaunchRecorder(killed);

  expect(getState()).toMatchObject({ status: 'interrupted', pointCount: 499, distanceM: 2988 });
});

test('a paused session is recovered with its mode', async () => {
  const killed = await recordFixes(createFixes([LEG]));
  killed.recorder.setMode('ride');
  killed.recorder.pause();
  await killed.recorder.flush();

  const { getState } = await relaunchRecorder(killed);

  expect(getState()).toMatchObject({ status: 'interrupted', mode: 'ride', distanceM: 300 });
});

test('finishing a recovered session ends it at its last fix', async () => {
  const { recorder, localSessions } = await relaunchRecorder(await recordFixes(createFixes([LEG])));

  expect(localSessions.getSummary(await recorder.finish()).elapsedTimeS).toBe(100);
});

test('the time without a process adds nothing and breaks the line, also after a second kill', async () => {
  const fixes = createFixes([LEG, LEG, LEG]);
  const resumed = await relaunchRecorder(await recordFixes(fixes.slice(0, 101)), 200);
  resumed.recorder.resume();
  resumed.emitFixes(fixes.slice(200));
  await resumed.recorder.flush();

  const { recorder, localSessions } = await relaunchRecorder(resumed);
  const summary = localSessions.getSummary(await recorder.finish());

  expect(summary).toMatchObject({ distanceM: 600, movingTimeS: 200, elapsedTimeS: 300 });
  expect(summary.polylines).toHaveLength(2);
});

test('a session resumes after the clock was set back', async () => {
  const { recorder, emitFixes, getState } = await relaunchRecorder(
    await recordFixes(createFixes([LEG])),
    -3600,
  );

  recorder.resume();
  emitFixes(createFixes([LEG], { startTimeMs: START_TIME_MS - 3_599_000 }));

  expect(getState().distanceM).toBe(600);
});

test('a session found after more than 7 days is saved', async () => {
  const killed = await recordFixes(createFixes([LEG]));

  const { localSessions, getState } = await relaunchRecorder(killed, MAX_DURATION_MS / 1000 + 1);

  expect(getState().status).toBe('idle');
  expect(localSessions.store.getState().sessions).toMatchObject([
    { distanceM: 300, elapsedTimeS: 100 },
  ]);
});

test('another account does not see the recording', async () => {
  const { storage } = await recordFixes(createFixes([LEG]));

  const { getState } = await launchRecorder({ storage, userId: 'user-2' });

  expect(getState().status).toBe('idle');
});

test('a corrupt batch costs only its own fixes', async () => {
  const killed = await recordFixes(createFixes([LEG]));
  const keys = await killed.storage.getAllKeys();
  await killed.storage.setItem(
    keys.find((key) => key.endsWith('/1')),
    '{"index":1,"entr',
  );

  const { getState } = await relaunchRecorder(killed);

  expect(getState()).toMatchObject({ distanceM: 300, pointCount: 36 });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a kill after write %d of finish leaves exactly one session',
  async (writeCount) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const killed = await recordFixes(createFixes([LEG]));
    killed.storage.failWritesAfter(writeCount);
    await Promise.allSettled([killed.recorder.finish()]);

    const { recorder, localSessions, storage } = await relaunchRecorder(killed);
    await recorder.finish();

    const { sessions } = localSessions.store.getState();
    expect(sessions).toHaveLength(1);
    expect((await localSessions.readTrack(sessions[0].id)).distanceM).toBe(300);
    expect(await storage.getAllKeys()).toHaveLength(2);
  },
);

test('a failed write is reported, and its fixes are written with the next one', async () => {
  const fixes = createFixes([LEG]);
  const harness = await recordFixes(fixes.slice(0, 10));

  harness.storage.failWritesAfter(0);
  harness.emitFixes(fixes.slice(10, -1));
  await harness.recorder.flush();
  expect(harness.getState().hasWriteError).toBe(true);

  harness.storage.failWritesAfter(Infinity);
  harness.emitFixes(fixes.slice(-1));
  await harness.recorder.flush();
  expect(harness.getState().hasWriteError).toBe(false);
  expect((await relaunchRecorder(harness)).getState().pointCount).toBe(51);
});

test('a failed finish leaves the session paused, and can be repeated', async () => {
  const { recorder, localSessions, storage, getState } = await recordFixes(createFixes([LEG]));

  storage.failWritesAfter(0);
  await expect(recorder.finish()).rejects.toThrow('disk is full');
  expect(getState()).toMatchObject({ status: 'paused', hasWriteError: true });

  storage.failWritesAfter(Infinity);
  expect(localSessions.getSummary(await recorder.finish()).distanceM).toBe(300);
});

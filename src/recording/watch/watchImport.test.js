import { createStore } from 'zustand/vanilla';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createLocalSessions } from '../localSessions';
import { startWatchImport } from './watchImport';

const END_TIME_MS = Date.parse('2027-03-02T08:00:00Z');
const START_TIME_MS = END_TIME_MS - 600_000;
const EFFORT = { distanceM: 2000, durationS: 600, endedAt: END_TIME_MS };

let watch;
let storage;

function openAccount({ userId = 'ana', isAutoPauseEnabled = true } = {}) {
  const localSessions = createLocalSessions({ userId, storage });
  const settings = createStore(() => ({ isAutoPauseEnabled }));
  const stopImport = startWatchImport({ watch, localSessions, settings, storage });
  return { localSessions, stopImport };
}

/** Reads storage as the next launch would. */
async function readStoredSessions(userId = 'ana') {
  await flushPromises();
  const localSessions = createLocalSessions({ userId, storage });
  await localSessions.load();
  return localSessions.store.getState().sessions;
}

beforeEach(() => {
  watch = createFakePlatform().watch;
  storage = createMemoryStorage();
});

test('measures a delivered session, stores it as private and confirms it', async () => {
  openAccount();
  const { id, timeZone } = watch.recordSession(EFFORT);

  const [summary] = await readStoredSessions();

  expect(summary).toMatchObject({
    id,
    timeZone,
    startedAt: '2027-03-02T07:50:00.000Z',
    source: 'watch',
    visibility: 'private',
    movingTimeS: 600,
  });
  expect(Math.abs(summary.distanceM - 2000)).toBeLessThan(20);
  expect(watch.listUnconfirmedIds()).toEqual([]);
});

test('imports a session that arrived before sign-in', async () => {
  watch.recordSession(EFFORT);
  openAccount();

  expect(await readStoredSessions()).toHaveLength(1);
});

test('a mode switch on the watch starts a segment', async () => {
  openAccount();
  watch.recordSession({
    ...EFFORT,
    commands: [{ t: START_TIME_MS + 300_000, type: 'mode', mode: 'walk' }],
  });

  const [{ segments }] = await readStoredSessions();

  expect(segments).toMatchObject([
    { mode: 'run', endS: 300 },
    { mode: 'walk', endS: 600 },
  ]);
});

test('a pause on the watch adds no moving time and breaks the line', async () => {
  openAccount();
  const commands = [
    { t: START_TIME_MS + 200_000, type: 'pause' },
    { t: START_TIME_MS + 400_000, type: 'resume' },
  ];
  watch.recordSession({ ...EFFORT, commands });

  const [{ movingTimeS, polylines }] = await readStoredSessions();

  expect(movingTimeS).toBe(400);
  expect(polylines).toHaveLength(2);
});

test.each([
  [true, 600],
  [false, 720],
])(
  'with auto-pause %s, standing for 120 s gives %d s of moving time',
  async (isAutoPauseEnabled, expectedS) => {
    const session = watch.recordSession(EFFORT);
    const standingFixes = Array.from({ length: 120 }, (_, index) => ({
      ...session.fixes.at(-1),
      t: END_TIME_MS + (index + 1) * 1000,
    }));
    watch.deliverSession({
      ...session,
      endedAt: END_TIME_MS + 120_000,
      fixes: [...session.fixes, ...standingFixes],
    });
    openAccount({ isAutoPauseEnabled });

    const [{ movingTimeS }] = await readStoredSessions();

    expect(movingTimeS).toBeCloseTo(expectedS, -1);
  },
);

test('a session delivered twice is stored once', async () => {
  openAccount();
  watch.deliverSession(watch.recordSession(EFFORT));

  expect(await readStoredSessions()).toHaveLength(1);
});

test('a session delivered again after its upload is confirmed but not stored', async () => {
  const { localSessions } = openAccount();
  const session = watch.recordSession(EFFORT);
  await flushPromises();
  await localSessions.remove(session.id);

  watch.deliverSession(session);

  expect(await readStoredSessions()).toEqual([]);
  expect(watch.listUnconfirmedIds()).toEqual([]);
});

test('a session delivered again does not reach the next account', async () => {
  const { stopImport } = openAccount();
  const session = watch.recordSession(EFFORT);
  await flushPromises();
  stopImport();

  openAccount({ userId: 'ben' });
  watch.deliverSession(session);

  expect(await readStoredSessions('ben')).toEqual([]);
});

test.each([
  ['the batch', 0],
  ['the summary', 1],
  ['the imported ID', 2],
])(
  'a failed write of %s is unconfirmed until the next launch stores it',
  async (_name, writeCount) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { localSessions, stopImport } = openAccount();
    await localSessions.load();
    storage.failWritesAfter(writeCount);
    const { id } = watch.recordSession(EFFORT);
    await flushPromises();
    expect(watch.listUnconfirmedIds()).toEqual([id]);

    stopImport();
    storage.failWritesAfter(Infinity);
    openAccount();

    expect(await readStoredSessions()).toHaveLength(1);
    expect(watch.listUnconfirmedIds()).toEqual([]);
  },
);

test('a session without fixes is confirmed but not stored', async () => {
  watch.deliverSession({ ...watch.recordSession(EFFORT), fixes: [] });
  openAccount();

  expect(await readStoredSessions()).toEqual([]);
  expect(watch.listUnconfirmedIds()).toEqual([]);
});

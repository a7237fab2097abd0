import { createMemoryStorage } from '../../dev/testing/memoryStorage';
import { createTrack, START_TIME_MS } from '../../dev/testing/syntheticTrack';
import { createLocalSessions } from './localSessions';

const track = createTrack([{ distanceM: 3600, durationS: 1200 }]);
const SESSION = { id: 'session-1', startedAt: START_TIME_MS, timeZone: 'Europe/Rome', track };

let storage;
let localSessions;

async function reopenSessions(userId = 'user-1') {
  const reopened = createLocalSessions({ userId, storage });
  await reopened.load();
  return reopened;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  localSessions = createLocalSessions({ userId: 'user-1', storage });
  await localSessions.add(SESSION);
});

test('a summary survives a restart', async () => {
  expect((await reopenSessions()).getSummary(SESSION.id)).toMatchObject({
    startedAt: '2026-03-02T07:00:00.000Z',
    endedAt: '2026-03-02T07:20:00.000Z',
    timeZone: 'Europe/Rome',
    distanceM: 3600,
    segments: [{ mode: 'run', startS: 0, endS: 1200, distanceM: 3600, movingTimeS: 1200 }],
  });
});

test('sessions are listed newest first', async () => {
  await localSessions.add({ ...SESSION, id: 'later', startedAt: START_TIME_MS + 1 });
  await localSessions.add({ ...SESSION, id: 'earlier', startedAt: START_TIME_MS - 1 });

  expect(localSessions.store.getState().sessions.map(({ id }) => id)).toEqual([
    'later',
    SESSION.id,
    'earlier',
  ]);
});

test('another account sees no session', async () => {
  expect((await reopenSessions('user-2')).store.getState().sessions).toEqual([]);
});

test('a track is read back as it was added', async () => {
  expect(track).toMatchObject(await localSessions.readTrack(SESSION.id));
});

test('a session added again is stored once and keeps its trim', async () => {
  await localSessions.trim(SESSION.id, 300);

  await localSessions.add(SESSION);

  expect((await reopenSessions()).store.getState().sessions).toMatchObject([{ distanceM: 900 }]);
});

test('a trim shortens the summary and the track', async () => {
  await localSessions.trim(SESSION.id, 300);

  const reopened = await reopenSessions();
  expect(reopened.getSummary(SESSION.id)).toMatchObject({
    distanceM: 900,
    endedAt: '2026-03-02T07:05:00.000Z',
  });
  expect((await reopened.readTrack(SESSION.id)).points.at(-1).t).toBe(300_000);
});

test('a trim that would leave no line is refused', async () => {
  await expect(localSessions.trim(SESSION.id, 0)).rejects.toThrow('the minimum is 2');

  expect((await localSessions.readTrack(SESSION.id)).distanceM).toBe(3600);
});

test('a removed session leaves nothing in storage and reads as null', async () => {
  await localSessions.remove(SESSION.id);

  expect(await storage.getAllKeys()).toEqual([]);
  expect(await localSessions.readTrack(SESSION.id)).toBeNull();
});

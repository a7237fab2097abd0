import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchRecorder } from '../../dev/testing/recorderHarness';
import storageVersion1 from './fixtures/storageVersion1.json';
import { createSettingsStore } from './settings';
import { writeHandlers } from './writeQueue/writeHandlers';
import { createWriteQueue } from './writeQueue/writeQueue';

const USER_ID = 'user-1';

// The fixture is what release 1.0.0 wrote. It is never regenerated: a new format gets its own.
describe('storage in format version 1', () => {
  beforeEach(() => AsyncStorage.setMany(storageVersion1.values));

  test('recovers its interrupted recording', async () => {
    const { getState } = await launchRecorder({ storage: AsyncStorage, userId: USER_ID });

    expect(getState()).toMatchObject({ status: 'interrupted', mode: 'ride', distanceM: 60 });
  });

  test('opens the track of its unsent session', async () => {
    const { localSessions } = await launchRecorder({ storage: AsyncStorage, userId: USER_ID });
    const [summary] = localSessions.store.getState().sessions;

    const track = await localSessions.readTrack(summary.id);

    expect(track).toMatchObject({ sport: 'run', distanceM: 90, movingTimeS: 30 });
  });

  test('loads its queued write', async () => {
    const writeQueue = createWriteQueue({ userId: USER_ID, handlers: writeHandlers });

    await writeQueue.load();

    expect(writeQueue.store.getState().writes).toMatchObject([
      { type: 'updateProfile', payload: { units: 'mi' } },
    ]);
  });

  test('has a handler for every type of write that it can hold', () => {
    expect(Object.keys(writeHandlers)).toEqual(expect.arrayContaining(storageVersion1.writeTypes));
  });

  test('keeps its settings', async () => {
    const settings = createSettingsStore(USER_ID);

    await settings.persist.rehydrate();

    expect(settings.getState().isAutoPauseEnabled).toBe(false);
  });
});

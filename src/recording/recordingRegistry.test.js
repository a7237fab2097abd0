import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createRecordingRegistry } from './recordingRegistry';

async function startRun() {
  const platform = createFakePlatform();
  const registry = createRecordingRegistry(platform);
  const { recorder, loading } = registry.open('user-1');
  await loading;
  recorder.start({ mode: 'run' });
  platform.location.travel({ distanceM: 100 });
  return { registry, recorder };
}

test('opening an account again finds its recording running', async () => {
  const { registry } = await startRun();

  expect(registry.open('user-1').recorder.store.getState().status).toBe('recording');
});

test('erasing an account stops its recording and deletes its tracks', async () => {
  const { registry, recorder } = await startRun();
  await recorder.finish();
  recorder.start({ mode: 'run' });

  await registry.erase('user-1');

  expect(recorder.store.getState().status).toBe('idle');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('activating another account saves the running recording', async () => {
  const { registry } = await startRun();
  const { store } = registry.open('user-1').localSessions;

  registry.activate('user-2', () => 'km');

  expect((await new Promise(store.subscribe)).sessions).toHaveLength(1);
});

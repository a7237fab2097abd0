import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeLocation } from '../../dev/fakes/location';
import { createRecordingRegistry } from './recordingRegistry';

async function startRun() {
  const clock = createFakeClock();
  const location = createFakeLocation({ clock });
  const registry = createRecordingRegistry({ location, clock });
  const { recorder, loading } = registry.open('user-1');
  await loading;
  recorder.start({ mode: 'run' });
  location.travel({ distanceM: 100 });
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

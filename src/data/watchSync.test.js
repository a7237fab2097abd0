import { createStore } from 'zustand/vanilla';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { startWatchSync } from './watchSync';

function openAccount() {
  const platform = createFakePlatform();
  const userStore = createStore(() => ({ units: 'km' }));
  const writeQueue = { store: createStore(() => ({ writes: [] })) };
  const stopSync = startWatchSync({ platform, userStore, writeQueue });
  return { watch: platform.watch, userStore, writeQueue, stopSync };
}

test('sends the units at sign-in', () => {
  expect(openAccount().watch.getSettings()).toEqual({ units: 'km' });
});

test('sends a change of units that is still queued', () => {
  const { watch, writeQueue } = openAccount();

  writeQueue.store.setState({ writes: [{ type: 'updateProfile', payload: { units: 'mi' } }] });

  expect(watch.getSettings()).toEqual({ units: 'mi' });
});

test('sends a change of units made on another device', () => {
  const { watch, userStore } = openAccount();

  userStore.setState({ units: 'mi' });

  expect(watch.getSettings()).toEqual({ units: 'mi' });
});

test('sends nothing after sign-out', () => {
  const { watch, userStore, stopSync } = openAccount();

  stopSync();
  userStore.setState({ units: 'mi' });

  expect(watch.getSettings()).toEqual({ units: 'km' });
});

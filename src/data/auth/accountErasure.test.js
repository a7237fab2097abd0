import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFakeFile } from '../../../dev/fakes/files';
import { createServices } from '../services';
import { getStorageKey } from '../storageKeys';
import { markAccountDeleted } from './accountErasure';

async function launchApp(platform) {
  const services = createServices(platform);
  await services.load();
  return services;
}

/** Opens Maya's account offline, with a session, a photo, a setting and a cache on the phone. */
async function openUsedAccount() {
  const platform = createFakePlatform();
  platform.push.onMessage = () => () => {};
  platform.network.setOnline(false);
  const credentials = { version: 1, user: { id: 'maya', units: 'km' } };
  await platform.secureStorage.setItem('credentials', JSON.stringify(credentials));
  const services = await launchApp(platform);
  const { account } = services.store.getState();

  const photo = createFakeFile({ name: 'photo.png', mimeType: 'image/png', text: 'pixels' });
  const payload = { file: await platform.files.stageFile(photo) };
  await account.writeQueue.enqueue({ type: 'uploadAvatar', subject: 'avatar', payload });
  platform.watch.recordSession({ distanceM: 200 });
  account.settings.setState({ lastMode: 'ride' });
  account.queryClient.setQueryData(['cached'], 1);
  await jest.advanceTimersByTimeAsync(5000);
  return { platform, services, account };
}

async function listMayaKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/maya/'));
}

beforeEach(() => jest.useFakeTimers());

test('a deletion erases the keys, staged files and credentials of the account', async () => {
  const { platform, account } = await openUsedAccount();
  expect(await listMayaKeys()).toContainEqual(expect.stringMatching(/^localSessions/));

  await account.tokens.reportDeletion();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await listMayaKeys()).toEqual([]);
  expect(platform.files.listStagedNames()).toEqual([]);
  expect(await platform.secureStorage.getItem('credentials')).toBeNull();
});

test('a deletion keeps the data of another account', async () => {
  const { account } = await openUsedAccount();
  await AsyncStorage.setItem(getStorageKey('jonas', 'settings'), '{}');

  await account.tokens.reportDeletion();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await AsyncStorage.getItem(getStorageKey('jonas', 'settings'))).toBe('{}');
});

test('a throttled cache write does not restore a key after the erasure', async () => {
  const { account } = await openUsedAccount();
  account.queryClient.setQueryData(['cached'], 2);
  account.queryClient.setQueryData(['cached'], 3);

  await account.tokens.reportDeletion();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await listMayaKeys()).toEqual([]);
});

test('the next launch finishes an erasure that a kill interrupted', async () => {
  const { platform, services } = await openUsedAccount();
  await markAccountDeleted('maya');
  await platform.secureStorage.removeItem('credentials');
  // This stops the account's tasks and erases nothing, as a kill does.
  services.auth.store.setState({ credentials: null });

  await launchApp(platform);

  expect(await listMayaKeys()).toEqual([]);
  expect(platform.files.listStagedNames()).toEqual([]);
});

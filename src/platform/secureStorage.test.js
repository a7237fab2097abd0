import { setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => credentials.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentials.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => credentials.delete(service),
  };
});

test('each key has its own value', async () => {
  await secureStorage.setItem('first', 'a');
  await secureStorage.setItem('second', 'b');

  expect(await secureStorage.getItem('first')).toBe('a');
});

test('a removed key reads as null', async () => {
  await secureStorage.setItem('tokens', 'a');
  await secureStorage.removeItem('tokens');

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('a value stays readable while the screen is locked', async () => {
  await secureStorage.setItem('tokens', 'a');

  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'a', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setItem rejects when the keychain returns false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('tokens', 'a')).rejects.toThrow('"tokens"');
});

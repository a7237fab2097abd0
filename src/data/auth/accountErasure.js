import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStorageKey } from '../storageKeys';

const MARKER_PREFIX = 'deletedAccounts/';
const FORMAT_VERSION = 1;

async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/**
 * Makes the next launch erase the account again. That covers a kill during the erasure, and work
 * that was still running then and stored something afterward.
 */
export function markAccountDeleted(userId) {
  return AsyncStorage.setItem(MARKER_PREFIX + userId, JSON.stringify({ version: FORMAT_VERSION }));
}

/** Calls `eraseUser(userId)` for each marked account, and unmarks those for which it succeeds. */
export async function eraseMarkedAccounts(eraseUser) {
  for (const key of await listKeys(MARKER_PREFIX)) {
    await eraseUser(key.slice(MARKER_PREFIX.length));
    await AsyncStorage.removeItem(key);
  }
}

/** Removes everything that the phone holds of `account`, whose tasks must be stopped. */
export async function eraseAccount({ userId, platform, writeQueue }, recordings) {
  await recordings.erase(userId);

  // Loading waits for writes that are still being stored. Discarding deletes their staged files.
  await writeQueue.load();
  for (const { subject } of writeQueue.store.getState().writes) await writeQueue.discard(subject);
  await AsyncStorage.removeMany(await listKeys(getStorageKey(userId)));

  const { files, notifications } = platform;
  await files.clearTemporaryFiles();
  for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
}

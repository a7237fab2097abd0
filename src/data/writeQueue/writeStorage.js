import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStorageKey } from '../storageKeys';

const FORMAT_VERSION = 1;

/** Stores each queued write under a key of its own, so that a long queue stays cheap to change. */
export function createWriteStorage(userId) {
  const keyPrefix = getStorageKey(userId, 'writes/');

  async function readAll() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const writes = Object.values(await AsyncStorage.getMany(keys)).map((text) => JSON.parse(text));
    return writes.sort((first, second) => first.sequence - second.sequence);
  }

  async function save(write) {
    try {
      const text = JSON.stringify({ ...write, version: FORMAT_VERSION });
      await AsyncStorage.setItem(keyPrefix + write.id, text);
    } catch (cause) {
      const error = new Error(`cannot store write of type ${write.type}`, { cause });
      throw Object.assign(error, { code: 'storage_failed' });
    }
  }

  return { readAll, save, remove: (write) => AsyncStorage.removeItem(keyPrefix + write.id) };
}

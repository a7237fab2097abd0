import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { getStorageKey } from './storageKeys';

const DEFAULT_SETTINGS = {
  isAutoPauseEnabled: true,
  isBackgroundLocationExplained: false,
  isZoneDeclined: false,
  lastMode: 'run',
};

/** One account's preferences on this phone. Those that follow the user are on the server. */
export function createSettingsStore(userId) {
  return createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: getStorageKey(userId, 'settings'),
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}

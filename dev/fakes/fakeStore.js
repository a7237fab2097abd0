import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Holds the observable state of one fake. With `storage` (a synchronous Web Storage), the state
 * survives a restart of the app, as it does on a phone.
 */
export function createFakeStore(initialState, { name, storage } = {}) {
  if (!storage) return createStore(() => initialState);
  return createStore(
    persist(() => initialState, {
      name: `fake:${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}

import { createFakeStore } from './fakeStore';

export function createFakeNetwork({ storage } = {}) {
  const store = createFakeStore({ isOnline: true }, { name: 'network', storage });

  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe(({ isOnline }) => listener(isOnline));
    },

    // Controls
    store,
    setOnline(isOnline) {
      if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    },
  };
}

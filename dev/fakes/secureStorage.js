import { createFakeStore } from './fakeStore';

export function createFakeSecureStorage({ storage } = {}) {
  const store = createFakeStore({}, { name: 'secureStorage', storage });

  return {
    async getItem(key) {
      return store.getState()[key] ?? null;
    },
    async setItem(key, value) {
      store.setState({ [key]: value });
    },
    async removeItem(key) {
      store.setState({ [key]: undefined });
    },
  };
}

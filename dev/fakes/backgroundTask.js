import { createFakeStore } from './fakeStore';

/** Not persisted: the ongoing notification disappears with the process. */
export function createFakeBackgroundTask() {
  const store = createFakeStore({ content: null });

  return {
    start: async (content) => store.setState({ content }),
    async update(content) {
      if (store.getState().content) store.setState({ content });
    },
    stop: async () => store.setState({ content: null }),

    // Controls
    store,
    getContent: () => store.getState().content,
  };
}

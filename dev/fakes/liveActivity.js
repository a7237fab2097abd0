import { createFakeStore } from './fakeStore';

/** Persisted: a Live Activity stays on the lock screen after the process is killed. */
export function createFakeLiveActivity({ clock, storage }) {
  const store = createFakeStore({ content: null, updatedAt: 0 }, { name: 'liveActivity', storage });

  async function setContent(content) {
    store.setState({ content, updatedAt: clock.getWallTimeMs() });
  }

  return {
    start: setContent,
    async update(content) {
      if (store.getState().content) await setContent(content);
    },
    end: () => setContent(null),

    // Controls
    store,
    getContent: () => store.getState().content,
  };
}

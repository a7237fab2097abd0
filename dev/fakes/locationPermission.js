import { createFakeStore } from './fakeStore';

/** The permission half of the location fake. */
export function createFakeLocationPermission({ storage } = {}) {
  const store = createFakeStore(
    {
      permission: { foreground: 'granted', background: 'granted' },
      promptAnswers: { foreground: 'granted', background: 'granted' },
      settingsOpenCount: 0,
    },
    { name: 'locationPermission', storage },
  );

  function setPermission(changes) {
    store.setState(({ permission }) => ({ permission: { ...permission, ...changes } }));
  }

  // The system prompts only once; after a denial, only Settings changes the status.
  async function requestPermission(scope) {
    const { permission, promptAnswers } = store.getState();
    if (permission[scope] === 'undetermined') setPermission({ [scope]: promptAnswers[scope] });
    return store.getState().permission;
  }

  return {
    getPermission: async () => store.getState().permission,
    requestForegroundPermission: () => requestPermission('foreground'),
    requestBackgroundPermission: () => requestPermission('background'),
    async openSettings() {
      store.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
    },

    // Controls
    permissionStore: store,
    setPermission,
    /** Sets what the user answers when an `undetermined` permission is requested. */
    setPromptAnswers(changes) {
      store.setState(({ promptAnswers }) => ({ promptAnswers: { ...promptAnswers, ...changes } }));
    },
    getSettingsOpenCount: () => store.getState().settingsOpenCount,
  };
}

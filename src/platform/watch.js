import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';
import { parseWatchLog } from './watchLog';

/** The companion exists for Apple Watch only. */
const unavailableWatch = {
  subscribe: () => () => {},
  confirmSession: async () => {},
  sendSettings: async () => {},
};

/** @returns {import('./types').Watch} */
export function createWatch() {
  if (Platform.OS !== 'ios') return unavailableWatch;

  const nativeModule = requireNativeModule('WatchSync');

  function subscribe(listener) {
    let isSubscribed = true;

    async function deliverSession({ sessionId }) {
      try {
        const session = parseWatchLog(await nativeModule.readSessionLog(sessionId));
        if (isSubscribed) listener(session);
      } catch (error) {
        // The log stays on both devices, and must not block the logs after it.
        console.warn(`Cannot read watch session ${sessionId}`, error);
      }
    }

    async function deliverInbox() {
      for (const sessionId of await nativeModule.listSessionIds()) {
        await deliverSession({ sessionId });
      }
    }

    const subscriptions = [
      nativeModule.addListener('onSessionReceived', deliverSession),
      // Retries the sessions that the subscriber failed to store.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') deliverInbox().catch(console.warn);
      }),
    ];
    deliverInbox().catch(console.warn);

    return () => {
      isSubscribed = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return {
    subscribe,
    confirmSession: (sessionId) => nativeModule.confirmSession(sessionId),
    sendSettings: ({ units }) => nativeModule.sendUnits(units),
  };
}

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Android has no Live Activities; the ongoing notification shows the same figures. */
const unavailableLiveActivity = {
  start: async () => {},
  update: async () => {},
  end: async () => {},
};

/** @returns {import('./types').LiveActivity} */
export function createLiveActivity() {
  if (Platform.OS !== 'ios') return unavailableLiveActivity;

  const nativeModule = requireNativeModule('LiveActivity');
  let lastCall = Promise.resolve();

  // The module runs calls concurrently, and an `end` that overtook a `start` would end nothing.
  function enqueueCall(call) {
    lastCall = lastCall.then(call, call);
    return lastCall;
  }

  return {
    start: (content) => enqueueCall(() => nativeModule.start(content)),
    update: (content) => enqueueCall(() => nativeModule.update(content)),
    end: () => enqueueCall(() => nativeModule.end()),
  };
}

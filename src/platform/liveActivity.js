import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Android has no Live Activities; the ongoing notification shows the same figures. */
const unavailableLiveActivity = {
  start: async () => {},
  update: async () => {},
  end: async () => {},
};

/**
 * The module runs calls concurrently, so a caller must await each one before the next.
 *
 * @returns {import('./types').LiveActivity}
 */
export function createLiveActivity() {
  if (Platform.OS !== 'ios') return unavailableLiveActivity;

  const nativeModule = requireNativeModule('LiveActivity');
  return {
    start: (content) => nativeModule.start(content),
    update: (content) => nativeModule.update(content),
    end: () => nativeModule.end(),
  };
}

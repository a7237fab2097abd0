import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/**
 * `performance.now()` stops while the processor sleeps. Android's recording service holds a wake
 * lock, so it is exact there; iOS can sleep between fixes and needs a clock that keeps counting.
 *
 * @returns {import('./types').Clock}
 */
export function createClock() {
  const monotonicClock =
    Platform.OS === 'ios' ? requireNativeModule('MonotonicClock') : performance;

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => monotonicClock.now(),
  };
}

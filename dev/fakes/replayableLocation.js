import { getDemoRoute } from '../data/demoRoutes';
import { createFakeClock } from './clock';
import { createFakeLocation } from './location';

const PACES_S_PER_KM = { walk: 660, run: 300, ride: 144 };

/** Wraps the device's `Location`, so that a demo route in real time can replace its fixes. */
export function createReplayableLocation(deviceLocation) {
  const replay = createFakeLocation({ clock: createFakeClock() });
  let stopTimer = null;

  function stopReplay() {
    stopTimer?.();
    stopTimer = null;
  }

  return {
    ...deviceLocation,
    getCurrentFix: () => (stopTimer ? replay : deviceLocation).getCurrentFix(),
    watchFixes(listener) {
      // The device's watcher stays active during a replay: it keeps iOS from suspending the app.
      const stopDeviceWatcher = deviceLocation.watchFixes((fix) => {
        if (!stopTimer) listener(fix);
      });
      const stopReplayWatcher = replay.watchFixes(listener);
      return () => {
        stopDeviceWatcher();
        stopReplayWatcher();
      };
    },

    // Controls
    stopReplay,
    startReplay(routeName) {
      stopReplay();
      replay.setRoute(routeName);
      replay.setPace(PACES_S_PER_KM[getDemoRoute(routeName).sport]);
      stopTimer = replay.startTimer();
    },
  };
}

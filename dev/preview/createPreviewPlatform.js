import { createFakePlatform } from '../fakes/createFakePlatform';
import { createFakeAppState } from './fakes/appState';
import { DemoCityMapView } from './fakes/DemoCityMapView';
import { pickFiles, pickImage } from './fakes/fileDialogs';
import { failRequestsWhileOffline } from './fakes/offlineRequests';
import { captureView } from './fakes/viewCapture';

const REMINDER_CHECK_INTERVAL_MS = 1000;

/** The fake platform, running in real time, with the parts that need a browser. */
export function createPreviewPlatform({ apiUrl }) {
  const platform = createFakePlatform({
    config: {
      apiUrl,
      termsUrl: 'https://paceflock.test/terms',
      privacyUrl: 'https://paceflock.test/privacy',
      contactUrl: 'mailto:support@paceflock.test',
    },
    storage: window.localStorage,
  });
  const { backgroundTask, location, network, notifications } = platform;

  failRequestsWhileOffline(network);
  setInterval(notifications.displayDueNotifications, REMINDER_CHECK_INTERVAL_MS);
  // The athlete waits at the start of the route until a recording runs.
  location.startTimer({ canMove: () => backgroundTask.getContent() !== null });

  return {
    ...platform,
    appState: createFakeAppState(),
    imagePicker: { pickImage },
    documentPicker: { pickFiles },
    viewCapture: { captureView },
    MapView: DemoCityMapView,
  };
}

import { createFakeBackgroundTask } from './backgroundTask';
import { createFakeBilling } from './billing';
import { createFakeClock } from './clock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeIdentity } from './identity';
import { createFakeLiveActivity } from './liveActivity';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeDocumentPicker, createFakeImagePicker } from './pickers';
import { createFakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeShare } from './share';
import { createFakeViewCapture } from './viewCapture';
import { createFakeWatch } from './watch';

/**
 * A `Platform` that needs no device, DOM or timer. Each member also has controls, such as
 * `platform.network.setOnline(false)`.
 *
 * @param {object} [options]
 * @param {import('../../src/platform/types').Config} [options.config]
 * @param {Storage} [options.storage] Keeps the state that survives a kill on a phone.
 */
export function createFakePlatform({ config = { apiUrl: 'http://api.test' }, storage } = {}) {
  const clock = createFakeClock({ storage });
  const dependencies = { clock, config, storage };

  return {
    config,
    clock,
    secureStorage: createFakeSecureStorage(dependencies),
    network: createFakeNetwork(dependencies),
    location: createFakeLocation(dependencies),
    backgroundTask: createFakeBackgroundTask(),
    liveActivity: createFakeLiveActivity(dependencies),
    watch: createFakeWatch(dependencies),
    notifications: createFakeNotifications(dependencies),
    push: createFakePush({ apiUrl: config.apiUrl, storage }),
    billing: createFakeBilling(dependencies),
    identity: createFakeIdentity(dependencies),
    files: createFakeFiles(dependencies),
    imagePicker: createFakeImagePicker(),
    documentPicker: createFakeDocumentPicker(),
    share: createFakeShare(),
    viewCapture: createFakeViewCapture(),
    haptics: createFakeHaptics(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  };
}

// Hermes lacks `crypto.getRandomValues`, which uuid calls.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { androidLocationPermission } from './androidLocationPermission';
import { backgroundTask } from './backgroundTask';
import { unavailableBilling } from './billing';
import { createClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
// eslint-disable-next-line import/no-unresolved -- Metro selects the .ios.js or .android.js file.
import { createIdentity } from './identity';
import { imagePicker } from './imagePicker';
import { iosLocationPermission } from './iosLocationPermission';
import { createLiveActivity } from './liveActivity';
import { NativeMapView } from './NativeMapView';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { unavailablePush } from './push';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { SvgMapView } from './SvgMapView';
import { viewCapture } from './viewCapture';
import { createWatch } from './watch';

/**
 * Call once per process, outside React: it registers the notification handlers that Android runs
 * while no screen is mounted.
 *
 * @returns {import('./types').Platform}
 */
export function createPlatform() {
  const isIos = Platform.OS === 'ios';
  // Google Maps terminates the process when the manifest has no API key.
  const hasNativeMap = isIos || Boolean(Config.GOOGLE_MAPS_API_KEY);

  return {
    config: {
      apiUrl: Config.API_URL,
      termsUrl: Config.TERMS_URL || undefined,
      privacyUrl: Config.PRIVACY_URL || undefined,
      contactUrl: Config.CONTACT_URL || undefined,
    },
    clock: createClock(),
    secureStorage,
    network: createNetwork(),
    location: { ...geolocation, ...(isIos ? iosLocationPermission : androidLocationPermission) },
    backgroundTask,
    liveActivity: createLiveActivity(),
    watch: createWatch(),
    notifications: createNotifications(),
    push: unavailablePush,
    billing: unavailableBilling,
    identity: createIdentity({ googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID }),
    files,
    imagePicker,
    documentPicker,
    share,
    viewCapture,
    haptics,
    MapView: hasNativeMap ? NativeMapView : SvgMapView,
    DateTimePicker,
  };
}

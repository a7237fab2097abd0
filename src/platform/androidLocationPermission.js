import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  check,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;

/** Android reports "never asked" and "refused" alike, so a refusal is stored under this key. */
function getRefusalKey(permission) {
  return `permissionRefusals/v1/${permission}`;
}

async function getStatus(permission) {
  // UNAVAILABLE is background location before Android 10, which needs no separate grant.
  if ((await check(permission)) !== RESULTS.DENIED) {
    // A one-time grant expires, and the prompt can then be shown again.
    await AsyncStorage.removeItem(getRefusalKey(permission));
    return 'granted';
  }
  return (await AsyncStorage.getItem(getRefusalKey(permission))) ? 'denied' : 'undetermined';
}

async function getPermission() {
  return {
    foreground: await getStatus(ACCESS_FINE_LOCATION),
    background: await getStatus(ACCESS_BACKGROUND_LOCATION),
  };
}

async function requestPermissions(permissions) {
  const results = await requestMultiple(permissions);
  for (const permission of permissions) {
    if (results[permission] !== RESULTS.GRANTED) {
      await AsyncStorage.setItem(getRefusalKey(permission), 'true');
    }
  }
  return getPermission();
}

/** @type {Omit<import('./types').Location, 'getCurrentFix' | 'watchFixes'>} */
export const androidLocationPermission = {
  getPermission,
  openSettings: () => openSettings('application'),
  // Android 12 ignores a request for precise location that omits approximate location.
  requestForegroundPermission: () =>
    requestPermissions([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
  requestBackgroundPermission: () => requestPermissions([ACCESS_BACKGROUND_LOCATION]),
};

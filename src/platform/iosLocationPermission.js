import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

/** On iOS the library's DENIED means that the prompt has not been shown yet. */
async function getStatus(permission) {
  const result = await check(permission);
  if (result === RESULTS.GRANTED) return 'granted';
  return result === RESULTS.DENIED ? 'undetermined' : 'denied';
}

async function getPermission() {
  const foreground = await getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  const background = await getStatus(PERMISSIONS.IOS.LOCATION_ALWAYS);
  // `checkLocationAccuracy` rejects unless location is granted.
  const isApproximate = foreground === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return { foreground: isApproximate ? 'denied' : foreground, background };
}

/** @type {Omit<import('./types').Location, 'getCurrentFix' | 'watchFixes'>} */
export const iosLocationPermission = {
  getPermission,
  openSettings: () => openSettings('application'),

  async requestForegroundPermission() {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    return getPermission();
  },

  async requestBackgroundPermission() {
    await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
    return getPermission();
  },
};

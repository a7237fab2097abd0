import Geolocation from 'react-native-geolocation-service';

const ACCURACY = { ios: 'best', android: 'high' };

// The library runs one native watcher with the options of its first subscriber, so every
// subscriber passes these. Its defaults are one fix per 100 m and 10 s.
const WATCH_OPTIONS = {
  accuracy: ACCURACY,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Keeps GPS running on Android when the user declines network-assisted location.
  forceRequestLocation: true,
  pauseUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const CURRENT_FIX_OPTIONS = {
  accuracy: ACCURACY,
  distanceFilter: 0,
  forceRequestLocation: true,
  maximumAge: 30_000,
  timeout: 15_000,
};

/** Core Location marks an invalid coordinate with a negative accuracy. */
function isValidPosition({ coords }) {
  return coords.accuracy >= 0;
}

/** Android reports an unknown value as 0; iOS gives an unknown altitude a negative accuracy. */
function convertToFix({ timestamp, coords }) {
  const isAltitudeUnknown = coords.altitude === 0 || coords.altitudeAccuracy < 0;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    altM: isAltitudeUnknown ? null : coords.altitude,
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
  };
}

function convertToError({ code, message }) {
  return new Error(`Location request failed with code ${code}: ${message}`);
}

/** @type {Pick<import('./types').Location, 'getCurrentFix' | 'watchFixes'>} */
export const geolocation = {
  async getCurrentFix() {
    const position = await new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        resolve,
        (failure) => reject(convertToError(failure)),
        CURRENT_FIX_OPTIONS,
      );
    });
    if (!isValidPosition(position)) throw new Error('Location request returned no coordinate');
    return convertToFix(position);
  },

  watchFixes(listener) {
    const watchId = Geolocation.watchPosition(
      (position) => {
        if (isValidPosition(position)) listener(convertToFix(position));
      },
      // Subscribers see a failure as missing fixes, which the GPS status shows.
      (failure) => console.warn(convertToError(failure)),
      WATCH_OPTIONS,
    );
    let isWatching = true;
    return () => {
      // The library reuses watch IDs, so a second call would end another subscription.
      if (isWatching) Geolocation.clearWatch(watchId);
      isWatching = false;
    };
  },
};

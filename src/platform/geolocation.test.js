import { DeviceEventEmitter, NativeModules } from 'react-native';
import { geolocation } from './geolocation';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    getCurrentPosition: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const nativeModule = NativeModules.RNFusedLocation;
const EXPECTED_FIX = { t: 1_800_000_000_000, lat: 47.1, lng: 8.2, altM: 410, accuracyM: 5 };

function buildPosition(coords) {
  return {
    timestamp: 1_800_000_000_000.4,
    coords: {
      latitude: 47.1,
      longitude: 8.2,
      altitude: 410,
      accuracy: 5,
      altitudeAccuracy: 3,
      ...coords,
    },
  };
}

function collectFixes(coords) {
  const fixes = [];
  const stopWatching = geolocation.watchFixes((fix) => fixes.push(fix));
  DeviceEventEmitter.emit('geolocationDidChange', buildPosition(coords));
  stopWatching();
  return fixes;
}

beforeEach(() => jest.clearAllMocks());

test('converts a position to a fix with an integer timestamp', () => {
  expect(collectFixes()).toEqual([EXPECTED_FIX]);
});

test.each([
  ['an unknown altitude on Android', { altitude: 0, altitudeAccuracy: 0 }, { altM: null }],
  ['an unknown altitude on iOS', { altitudeAccuracy: -1 }, { altM: null }],
  ['an altitude with no accuracy on Android 7', { altitudeAccuracy: undefined }, { altM: 410 }],
  ['an altitude below sea level', { altitude: -28 }, { altM: -28 }],
  ['an unknown accuracy on Android', { accuracy: 0 }, { accuracyM: null }],
])('normalizes %s', (_name, coords, expected) => {
  expect(collectFixes(coords)).toMatchObject([expected]);
});

test('drops a position with a negative accuracy', () => {
  expect(collectFixes({ accuracy: -1 })).toEqual([]);
});

test('requests every fix, once a second', () => {
  collectFixes();

  expect(nativeModule.startObserving.mock.lastCall[0]).toMatchObject({
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    pauseUpdatesAutomatically: false,
  });
});

test('one native watcher runs until the last subscriber leaves', () => {
  const stopFirst = geolocation.watchFixes(jest.fn());
  const stopSecond = geolocation.watchFixes(jest.fn());
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);

  stopFirst();
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();

  stopSecond();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('ending a subscription twice does not end a later one', () => {
  const stopFirst = geolocation.watchFixes(jest.fn());
  stopFirst();
  const listener = jest.fn();
  const stopSecond = geolocation.watchFixes(listener);

  stopFirst();
  DeviceEventEmitter.emit('geolocationDidChange', buildPosition());
  stopSecond();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('getCurrentFix resolves a fix', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess(buildPosition()),
  );

  expect(await geolocation.getCurrentFix()).toEqual(EXPECTED_FIX);
});

test('getCurrentFix rejects with an Error that names the code', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onFailure) =>
    onFailure({ code: 3, message: 'Location request timed out' }),
  );

  await expect(geolocation.getCurrentFix()).rejects.toThrow('code 3');
});

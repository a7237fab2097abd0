import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createPlatform } from './createPlatform';
import { NativeMapView } from './NativeMapView';
import { SvgMapView } from './SvgMapView';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.example.com', TERMS_URL: '' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test('has the same members as the fake platform', () => {
  expect(Object.keys(createPlatform()).sort()).toEqual(Object.keys(createFakePlatform()).sort());
});

test('omits the links that the build configuration leaves empty', () => {
  expect(createPlatform().config).toEqual({ apiUrl: 'https://api.example.com' });
});

test.each([
  ['ios', '', NativeMapView],
  ['android', 'key', NativeMapView],
  ['android', '', SvgMapView],
])('%s with the map key "%s" uses %p', (os, apiKey, ExpectedMapView) => {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect(createPlatform().MapView).toBe(ExpectedMapView);
});

test('billing offers no product and grants no entitlement', async () => {
  const { billing } = createPlatform();

  expect(await billing.getProducts()).toEqual([]);
  expect(await billing.restore()).toEqual({ premium: false });
  await expect(billing.purchase('premium_month')).rejects.toThrow('no billing provider');
});

test('push has no token', async () => {
  expect(await createPlatform().push.getToken()).toBeNull();
});

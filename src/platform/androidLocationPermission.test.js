import { check, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { androidLocationPermission } from './androidLocationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;
const { getPermission, requestBackgroundPermission, requestForegroundPermission } =
  androidLocationPermission;

function setResults(results) {
  const getResult = (permission) => results[permission] ?? 'denied';
  check.mockImplementation(async (permission) => getResult(permission));
  requestMultiple.mockImplementation(async (permissions) =>
    Object.fromEntries(permissions.map((permission) => [permission, getResult(permission)])),
  );
}

beforeEach(() => setResults({}));

test('a permission that was never requested is undetermined', async () => {
  expect(await getPermission()).toEqual({ foreground: 'undetermined', background: 'undetermined' });
});

test('a refused permission stays denied', async () => {
  await requestForegroundPermission();

  expect(await getPermission()).toMatchObject({ foreground: 'denied' });
});

test('requests precise and approximate location together', async () => {
  await requestForegroundPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

test('approximate location counts as denied', async () => {
  setResults({ [ACCESS_COARSE_LOCATION]: 'granted' });

  expect(await requestForegroundPermission()).toMatchObject({ foreground: 'denied' });
});

test('refusing background location leaves foreground location granted', async () => {
  setResults({ [ACCESS_FINE_LOCATION]: 'granted' });

  expect(await requestBackgroundPermission()).toEqual({
    foreground: 'granted',
    background: 'denied',
  });
});

test('an expired one-time grant is undetermined despite an earlier refusal', async () => {
  await requestForegroundPermission();
  setResults({ [ACCESS_FINE_LOCATION]: 'granted' });
  await requestForegroundPermission();
  setResults({});

  expect(await getPermission()).toMatchObject({ foreground: 'undetermined' });
});

test('background location needs no grant before Android 10', async () => {
  setResults({ [ACCESS_FINE_LOCATION]: 'granted', [ACCESS_BACKGROUND_LOCATION]: 'unavailable' });

  expect(await getPermission()).toEqual({ foreground: 'granted', background: 'granted' });
});

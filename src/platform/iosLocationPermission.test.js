import { check, checkLocationAccuracy, PERMISSIONS, request } from 'react-native-permissions';
import { iosLocationPermission } from './iosLocationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

function setResults({ whenInUse, always, accuracy = 'full' }) {
  check.mockImplementation(async (permission) =>
    permission === LOCATION_ALWAYS ? always : whenInUse,
  );
  checkLocationAccuracy.mockImplementation(async () => {
    if (whenInUse !== 'granted') throw new Error('cannot_check_location_accuracy');
    return accuracy;
  });
}

test.each([
  ['denied', 'denied', 'undetermined', 'undetermined'],
  ['granted', 'denied', 'granted', 'undetermined'],
  ['granted', 'blocked', 'granted', 'denied'],
  ['granted', 'granted', 'granted', 'granted'],
  ['blocked', 'blocked', 'denied', 'denied'],
])(
  'library results %s and %s mean %s and %s',
  async (whenInUse, always, foreground, background) => {
    setResults({ whenInUse, always });

    expect(await iosLocationPermission.getPermission()).toEqual({ foreground, background });
  },
);

test('approximate location counts as denied', async () => {
  setResults({ whenInUse: 'granted', always: 'granted', accuracy: 'reduced' });

  expect(await iosLocationPermission.getPermission()).toMatchObject({ foreground: 'denied' });
});

test.each([
  ['requestForegroundPermission', LOCATION_WHEN_IN_USE],
  ['requestBackgroundPermission', LOCATION_ALWAYS],
])('%s requests %s', async (methodName, permission) => {
  await iosLocationPermission[methodName]();

  expect(request).toHaveBeenLastCalledWith(permission);
});

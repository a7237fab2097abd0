import { NativeModules, Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { backgroundTask } from './backgroundTask';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-background-actions', () => {
  jest.requireActual('react-native').NativeModules.RNBackgroundActions = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    updateNotification: jest.fn(),
  };
  return jest.requireActual('react-native-background-actions');
});

const nativeModule = NativeModules.RNBackgroundActions;
const CONTENT = { title: 'Run', body: '0:00' };

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});
beforeEach(() => jest.clearAllMocks());
afterEach(() => backgroundTask.stop());

test('starts a location service whose notification opens Record', async () => {
  await backgroundTask.start(CONTENT);

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Run',
    taskDesc: '0:00',
    foregroundServiceType: ['location'],
    linkingURI: 'paceflock://record',
  });
});

test('start does not wait for the notification prompt', async () => {
  requestNotifications.mockReturnValueOnce(new Promise(() => {}));

  await backgroundTask.start(CONTENT);

  expect(requestNotifications).toHaveBeenCalledTimes(1);
});

test('a second start does not restart the service', async () => {
  await backgroundTask.start(CONTENT);
  await backgroundTask.start(CONTENT);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('update replaces the text of the notification', async () => {
  await backgroundTask.start(CONTENT);
  await backgroundTask.update({ title: 'Paused', body: '5:00' });

  expect(nativeModule.updateNotification.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Paused',
    taskDesc: '5:00',
  });
});

test('an update after stop posts no notification', async () => {
  await backgroundTask.start(CONTENT);
  await backgroundTask.stop();
  await backgroundTask.update(CONTENT);

  expect(nativeModule.updateNotification).not.toHaveBeenCalled();
});

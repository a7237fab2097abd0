import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

const CONTENT = {
  id: 'plan-1',
  title: 'Tempo 10K',
  body: 'In 30 minutes',
  url: 'paceflock://plans/1',
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data: { url: CONTENT.url } } },
};
const HOUR_MS = 3_600_000;

function emitEvent(subscribe, event) {
  return subscribe.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
])('authorization status %d gives permission %s', async (authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

  expect(await createNotifications().requestPermission()).toBe(expected);
});

test.each([
  ['android', '&lt;b&gt;5K &amp; more'],
  ['ios', '<b>5K & more'],
])('markup in a comment is displayed as text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotifications().display({ ...CONTENT, body: '<b>5K & more' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test.each([
  [
    'exact where permitted',
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  ['inexact otherwise', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('the alarm is %s', async (_name, alarm, type) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });
  const atMs = Date.now() + HOUR_MS;

  await createNotifications().schedule(CONTENT, atMs);

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'plan-1', data: { url: CONTENT.url } },
    { timestamp: atMs, alarmManager: { type } },
  ]);
});

test('a notification whose time has passed is displayed at once', async () => {
  await createNotifications().schedule(CONTENT, Date.now() - 1);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reports its URL',
  async (name) => {
    const listener = jest.fn();
    createNotifications().onOpen(listener);

    await emitEvent(notifee[name], PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[CONTENT.url]]);
  },
);

test('a delivery is not reported as a press', async () => {
  const listener = jest.fn();
  createNotifications().onOpen(listener);

  await emitEvent(notifee.onForegroundEvent, { ...PRESS_EVENT, type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

test('the press that launched the app is reported to the first subscriber only', async () => {
  const initialNotification = Promise.resolve(PRESS_EVENT.detail);
  notifee.getInitialNotification.mockReturnValueOnce(initialNotification);
  const notifications = createNotifications();
  await initialNotification;
  const urls = [];

  notifications.onOpen((url) => urls.push(url));
  notifications.onOpen((url) => urls.push(url));

  expect(urls).toEqual([CONTENT.url]);
});

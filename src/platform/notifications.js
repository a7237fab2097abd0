import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notificationStyle';

/** On Android notifee renders text as HTML, and a notification can quote a user's comment. */
function escapeMarkup(text) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function buildNotification({ id, title, body, url }) {
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: i18n.t('common.notificationChannel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { url },
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      color: NOTIFICATION_COLOR,
      pressAction: { id: 'default' },
    },
  };
}

/** Android drops an exact alarm unless the user has allowed "Alarms & reminders". */
async function getAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Holds the URL of a press that precedes the first subscriber, as one that launches the app does. */
function createPressSubscription() {
  const listeners = new Set();
  let pendingUrl = null;

  function reportPress(notification) {
    const url = notification?.data?.url;
    if (!url) return;
    if (listeners.size === 0) pendingUrl = url;
    listeners.forEach((listener) => listener(url));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => reportPress(initial?.notification), console.warn);
  }

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    if (pendingUrl) listener(pendingUrl);
    pendingUrl = null;
    return () => {
      listeners.delete(listener);
    };
  };
}

/** @returns {import('./types').Notifications} */
export function createNotifications() {
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async display(content) {
      await notifee.displayNotification(await buildNotification(content));
    },

    async schedule(content, atMs) {
      const notification = await buildNotification(content);
      const alarmManager = { type: await getAlarmType() };
      // notifee throws on a past timestamp, and `atMs` can pass during the calls above.
      if (atMs <= Date.now()) {
        await notifee.cancelTriggerNotification(content.id);
        await notifee.displayNotification(notification);
        return;
      }
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        alarmManager,
      });
    },

    cancel: (id) => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    onOpen: createPressSubscription(),
  };
}

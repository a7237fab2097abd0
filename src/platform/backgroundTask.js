import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notificationStyle';

/** The service lives until its task settles or `stop` is called; the recorder does the work. */
function waitIndefinitely() {
  return new Promise(() => {});
}

/**
 * The foreground service posts the only ongoing notification. `start` must be called while the app
 * is visible: Android refuses to start a location service from the background.
 *
 * @type {import('./types').BackgroundTask}
 */
export const backgroundTask = {
  async start({ title, body }) {
    if (BackgroundService.isRunning()) return;
    await BackgroundService.start(waitIndefinitely, {
      taskName: 'Recording',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      color: NOTIFICATION_COLOR,
      linkingURI: 'paceflock://record',
      foregroundServiceType: ['location'],
    });
    // Without this permission Android 13 runs the service but hides its notification.
    if (Platform.OS === 'android') requestNotifications().catch(console.warn);
  },

  async update({ title, body }) {
    if (!BackgroundService.isRunning()) return;
    await BackgroundService.updateNotification({ taskTitle: title, taskDesc: body });
  },

  stop: () => BackgroundService.stop(),
};

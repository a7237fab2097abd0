import { createEmitter } from './emitter';
import { createFakeStore } from './fakeStore';

function omitId(notifications, id) {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifications({ clock, storage }) {
  const store = createFakeStore(
    { isPermitted: true, displayed: [], scheduled: [] },
    { name: 'notifications', storage },
  );
  const openedUrls = createEmitter();
  let launchUrl = null;

  async function display(content) {
    const { isPermitted, displayed } = store.getState();
    if (isPermitted) store.setState({ displayed: [content, ...omitId(displayed, content.id)] });
  }

  async function cancel(id) {
    store.setState(({ displayed, scheduled }) => ({
      displayed: omitId(displayed, id),
      scheduled: omitId(scheduled, id),
    }));
  }

  function displayDueNotifications() {
    for (const { atMs, ...content } of store.getState().scheduled) {
      if (atMs > clock.getWallTimeMs()) continue;
      cancel(content.id);
      display(content);
    }
  }

  function openUrl(url) {
    if (openedUrls.hasListeners()) openedUrls.emit(url);
    else launchUrl = url;
  }

  clock.store.subscribe(displayDueNotifications);

  return {
    requestPermission: async () => store.getState().isPermitted,
    display,
    cancel,
    async schedule(content, atMs) {
      if (atMs <= clock.getWallTimeMs()) throw new Error(`atMs ${atMs} is not in the future`);
      store.setState(({ scheduled }) => ({
        scheduled: [...omitId(scheduled, content.id), { ...content, atMs }],
      }));
    },
    listScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    onOpen(listener) {
      if (launchUrl) listener(launchUrl);
      launchUrl = null;
      return openedUrls.subscribe(listener);
    },

    // Controls
    store,
    displayDueNotifications,
    setPermitted: (isPermitted) => store.setState({ isPermitted }),
    listDisplayed: () => store.getState().displayed,
    listScheduled: () => store.getState().scheduled,
    /** Opens a deep link as a tap on a notification does. */
    openUrl,
    /** Taps the displayed notification `id`. */
    openNotification(id) {
      const { url } = store.getState().displayed.find((notification) => notification.id === id);
      cancel(id);
      openUrl(url);
    },
  };
}

import { WebSocket as ReconnectingWebSocket } from 'partysocket';
import { v4 as createUuid } from 'uuid';
import { createEmitter } from './emitter';
import { createFakeStore } from './fakeStore';

const RECONNECT_OPTIONS = { minReconnectionDelay: 500, maxReconnectionDelay: 3000 };

/** Receives the pushes of the dev server (server/dev/fakepush) while the app listens for them. */
export function createFakePush({ apiUrl, storage }) {
  const store = createFakeStore({ token: null }, { name: 'push', storage });
  const messages = createEmitter();

  function getToken() {
    if (!store.getState().token) store.setState({ token: createUuid() });
    return store.getState().token;
  }

  function onMessage(listener) {
    const url = `${apiUrl.replace(/^http/, 'ws')}/dev/push?token=${getToken()}`;
    const socket = new ReconnectingWebSocket(url, [], RECONNECT_OPTIONS);
    socket.onmessage = ({ data }) => listener(JSON.parse(data));
    const unsubscribe = messages.subscribe(listener);
    return function stop() {
      socket.close();
      unsubscribe();
    };
  }

  return {
    getToken: async () => getToken(),
    onMessage,

    // Controls
    deliverMessage: messages.emit,
  };
}

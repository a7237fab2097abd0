import { onlineManager } from '@tanstack/react-query';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * One account's WebSocket. Besides the server's messages, listeners get `ready` after each
 * authentication, and `reconnected` when messages may have been missed.
 */
export function createRealtimeClient({ apiUrl, tokens }) {
  const subscriptions = new Set();
  let socket = null;
  let isReady = false;
  let isStarted = false;
  let hasConnected = false;
  let failureCount = 0;
  let refusedToken = null;
  let reconnectTimer;

  function dispatch(message) {
    for (const { type, listener } of [...subscriptions]) {
      if (type === message.type) listener(message);
    }
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      isReady = true;
      failureCount = 0;
      if (hasConnected) dispatch({ type: 'reconnected' });
      hasConnected = true;
    }
    dispatch(message);
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    isReady = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    disconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads out the clients of a server instance that restarted.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random()));
  }

  function connect() {
    disconnect();
    if (!isStarted || !onlineManager.isOnline()) return;
    const connection = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    let accessToken;
    socket = connection;
    connection.onmessage = handleMessage;
    connection.onopen = async () => {
      try {
        accessToken = await tokens.replaceAccessToken(refusedToken);
        connection.send(JSON.stringify({ type: 'auth', accessToken }));
      } catch {
        // The refresh failed; closing schedules the next attempt.
        connection.close();
      }
    };
    connection.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) refusedToken = accessToken;
      scheduleReconnect();
    };
  }

  /** Drops `message` while disconnected. Senders repeat their state on `ready`. */
  function send(message) {
    if (isReady) socket.send(JSON.stringify(message));
    // Timers stop in the background, where a recording still sends its presence.
    else if (!socket) connect();
  }

  function subscribe(type, listener) {
    const subscription = { type, listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  function start() {
    isStarted = true;
    connect();
    const unsubscribe = onlineManager.subscribe(connect);
    return function stop() {
      isStarted = false;
      unsubscribe();
      disconnect();
    };
  }

  return { start, send, subscribe };
}

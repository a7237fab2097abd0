import { onlineManager } from '@tanstack/react-query';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const PING_AFTER_IDLE_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const HEARTBEAT_CHECK_INTERVAL_MS = 5000;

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
  let heartbeat;

  function dispatch(message) {
    for (const { type, listener } of [...subscriptions]) {
      if (type === message.type) listener(message);
    }
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    heartbeat = { isAwaitingResponse: false, sinceMs: Date.now() };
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
    heartbeat = { isAwaitingResponse: true, sinceMs: Date.now() };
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

  /** A socket can stay open for minutes after a change of network has broken it. */
  function checkHeartbeat() {
    if (!socket) return;
    const elapsedMs = Math.abs(Date.now() - heartbeat.sinceMs);
    if (heartbeat.isAwaitingResponse) {
      if (elapsedMs >= RESPONSE_TIMEOUT_MS) scheduleReconnect();
    } else if (elapsedMs >= PING_AFTER_IDLE_MS) {
      heartbeat = { isAwaitingResponse: true, sinceMs: Date.now() };
      socket.send(JSON.stringify({ type: 'ping' }));
    }
  }

  /** Drops `message` while disconnected. Senders repeat their state on `ready`. */
  function send(message) {
    checkHeartbeat();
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
    const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_CHECK_INTERVAL_MS);
    return function stop() {
      clearInterval(heartbeatTimer);
      isStarted = false;
      unsubscribe();
      disconnect();
    };
  }

  return { start, send, subscribe };
}

import { createRealtimeClient } from './realtimeClient';

let sockets;
let client;
let stopClient;

class FakeWebSocket {
  sentMessages = [];

  constructor() {
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {}
}

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

async function acceptConnection() {
  await sockets.at(-1).onopen();
  receiveMessage({ type: 'ready' });
}

async function dropAndReconnect(closeCode) {
  sockets.at(-1).onclose({ code: closeCode });
  jest.runOnlyPendingTimers();
  await acceptConnection();
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  const tokens = { replaceAccessToken: async (refusedToken) => (refusedToken ? 'new' : 'old') };
  client = createRealtimeClient({ apiUrl: 'https://api.test', tokens });
  stopClient = client.start();
  await acceptConnection();
});

afterEach(() => stopClient());

test('delivers only messages of the subscribed type', () => {
  const listener = jest.fn();
  client.subscribe('cheer.added', listener);

  receiveMessage({ type: 'comment.added' });
  receiveMessage({ type: 'cheer.added', cheerCount: 1 });

  expect(listener.mock.calls).toEqual([[{ type: 'cheer.added', cheerCount: 1 }]]);
});

test('announces a reconnect, so that missed state is refetched', async () => {
  const listener = jest.fn();
  client.subscribe('reconnected', listener);

  await dropAndReconnect(1006);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('replaces an access token that the server refused', async () => {
  await dropAndReconnect(4401);

  expect(sockets.at(-1).sentMessages).toEqual([{ type: 'auth', accessToken: 'new' }]);
});

test('keeps an idle socket that answers its ping', () => {
  jest.advanceTimersByTime(25_000);
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });

  receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

test('replaces a socket that does not answer its ping', () => {
  jest.advanceTimersByTime(45_000);

  expect(sockets).toHaveLength(2);
});

test('replaces an unresponsive socket on send, while timers are stopped', () => {
  for (const delayMs of [30_000, 20_000]) {
    jest.setSystemTime(Date.now() + delayMs);
    client.send({ type: 'presence.update' });
  }

  expect(sockets).toHaveLength(2);
});

test('does not reconnect once stopped', () => {
  sockets[0].onclose({ code: 1006 });

  stopClient();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

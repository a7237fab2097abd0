import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import { flushPromises } from '../../dev/testing/flushPromises';
import { createWatch } from './watch';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function buildLog(id) {
  return `{"type":"start","t":1000,"version":1,"id":"${id}"}\n{"type":"finish","t":2000}`;
}

function subscribeToInbox(logsById) {
  const nativeModule = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    listSessionIds: async () => Object.keys(logsById),
    readSessionLog: async (id) => logsById[id],
    confirmSession: jest.fn(),
    sendUnits: jest.fn(),
  };
  requireNativeModule.mockReturnValue(nativeModule);
  const watch = createWatch();
  const deliveredIds = [];
  const unsubscribe = watch.subscribe(({ id }) => deliveredIds.push(id));
  return { watch, nativeModule, deliveredIds, unsubscribe };
}

test('delivers the sessions that arrived before the subscription', async () => {
  const { deliveredIds } = subscribeToInbox({ a: buildLog('a'), b: buildLog('b') });
  await flushPromises();

  expect(deliveredIds).toEqual(['a', 'b']);
});

test('delivers a session when it arrives', async () => {
  const logsById = {};
  const { nativeModule, deliveredIds } = subscribeToInbox(logsById);
  const [, emitSessionReceived] = nativeModule.addListener.mock.lastCall;

  logsById.a = buildLog('a');
  await emitSessionReceived({ sessionId: 'a' });

  expect(deliveredIds).toEqual(['a']);
});

test('delivers an unconfirmed session again when the app becomes active', async () => {
  const { deliveredIds } = subscribeToInbox({ a: buildLog('a') });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');
  await flushPromises();

  expect(deliveredIds).toEqual(['a', 'a']);
});

test('an unreadable log does not block the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { deliveredIds } = subscribeToInbox({ a: '', b: buildLog('b') });
  await flushPromises();

  expect(deliveredIds).toEqual(['b']);
});

test('delivers nothing after the subscription ends', async () => {
  const { deliveredIds, unsubscribe } = subscribeToInbox({ a: buildLog('a') });

  unsubscribe();
  await flushPromises();

  expect(deliveredIds).toEqual([]);
});

test('passes a confirmation to the module', async () => {
  const { watch, nativeModule } = subscribeToInbox({});

  await watch.confirmSession('a');

  expect(nativeModule.confirmSession).toHaveBeenCalledWith('a');
});

test('passes the units to the module', async () => {
  const { watch, nativeModule } = subscribeToInbox({});

  await watch.sendSettings({ units: 'mi' });

  expect(nativeModule.sendUnits).toHaveBeenCalledWith('mi');
});

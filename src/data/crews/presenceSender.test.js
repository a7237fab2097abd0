import { createStore } from 'zustand/vanilla';
import { createFakeRealtime } from '../../../dev/testing/fakeRealtime';
import { IDLE_STATE } from '../../recording/recorderState';
import { startPresenceSender } from './presenceSender';

const END_MESSAGE = { type: 'presence.update', active: false };
const FIX = { t: 0, lat: 39.74, lng: -105, altM: 1600, accuracyM: 5 };

function startRecording({ shareLiveLocation = true } = {}) {
  const account = {
    realtime: createFakeRealtime(),
    recorder: { store: createStore(() => IDLE_STATE) },
    userStore: createStore(() => ({ shareLiveLocation })),
    writeQueue: { store: createStore(() => ({ writes: [] })) },
    platform: { clock: { getWallTimeMs: () => Date.now() } },
  };
  const stop = startPresenceSender(account);
  const setRecorderState = account.recorder.store.setState;
  setRecorderState({ status: 'recording', mode: 'run', startedAt: Date.now(), position: FIX });
  return { ...account, stop, setRecorderState, messages: account.realtime.sentMessages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the mode and only the coordinates of the fix at the start', () => {
  expect(startRecording().messages).toEqual([
    {
      type: 'presence.update',
      mode: 'run',
      isPaused: false,
      elapsedS: 0,
      position: { lat: 39.74, lng: -105 },
    },
  ]);
});

test('sends nothing while live sharing is off', () => {
  const { messages, setRecorderState, realtime } = startRecording({ shareLiveLocation: false });
  jest.advanceTimersByTime(30_000);
  setRecorderState(IDLE_STATE);
  realtime.receive({ type: 'ready' });

  expect(messages).toEqual([]);
});

test('sends every 10 s from fixes while timers are stopped', () => {
  const { messages, setRecorderState } = startRecording();
  for (let elapsedS = 1; elapsedS <= 35; elapsedS += 1) {
    jest.setSystemTime(Date.now() + 1000);
    setRecorderState({ position: { ...FIX } });
  }

  expect(messages.map((message) => message.elapsedS)).toEqual([0, 10, 20, 30]);
});

test('sends every 10 s without fixes', () => {
  const { messages } = startRecording();
  jest.advanceTimersByTime(25_000);

  expect(messages.map((message) => message.elapsedS)).toEqual([0, 10, 20]);
});

test('keeps sending after the clock is set back', () => {
  const { messages, setRecorderState } = startRecording();
  jest.setSystemTime(Date.now() - 3_600_000);
  setRecorderState({ position: { ...FIX } });

  expect(messages.map((message) => message.elapsedS)).toEqual([0, 0]);
});

test('withdraws the position during a manual pause', () => {
  const { messages, setRecorderState } = startRecording();
  setRecorderState({ status: 'paused' });

  expect(messages.at(-1)).toMatchObject({ isPaused: true, position: undefined });
});

test('sends the end at the finish, and nothing later', () => {
  const { messages, setRecorderState } = startRecording();
  setRecorderState(IDLE_STATE);
  jest.advanceTimersByTime(30_000);

  expect(messages.slice(1)).toEqual([END_MESSAGE]);
});

test('sends the end as soon as turning sharing off is queued', () => {
  const { messages, writeQueue } = startRecording();
  writeQueue.store.setState({
    writes: [{ type: 'updateProfile', payload: { shareLiveLocation: false } }],
  });

  expect(messages.at(-1)).toEqual(END_MESSAGE);
});

test('sends the end at sign-out', () => {
  const { messages, stop } = startRecording();
  stop();

  expect(messages.at(-1)).toEqual(END_MESSAGE);
});

test('repeats the update after a reconnect', () => {
  const { messages, realtime } = startRecording();
  realtime.receive({ type: 'ready' });

  expect(messages).toEqual([messages[0], messages[0]]);
});

test('repeats the end after the next reconnect only', () => {
  const { messages, realtime, setRecorderState } = startRecording();
  setRecorderState(IDLE_STATE);
  realtime.receive({ type: 'ready' });
  realtime.receive({ type: 'ready' });

  expect(messages.slice(1)).toEqual([END_MESSAGE, END_MESSAGE]);
});

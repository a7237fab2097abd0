import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { createWriteQueue } from './writeQueue';

const OUTAGE = new ApiError({ status: 503, code: 'unavailable', message: 'unavailable' });
const REFUSAL = new ApiError({ status: 422, code: 'refused', message: 'refused' });

const send = jest.fn();
let stopQueue;

async function openQueue(userId = 'maya') {
  stopQueue?.();
  const handlers = { add: { send }, edit: { send, merge: (queued, next) => queued + next } };
  const queue = createWriteQueue({ userId, handlers, context: {} });
  await queue.load();
  stopQueue = queue.start();
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

async function enqueue(queue, subject, payload, type = 'add') {
  await queue.enqueue({ type, subject, payload });
  await jest.advanceTimersByTimeAsync(0);
}

async function setOnline(isOnline) {
  onlineManager.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

function getSentPayloads() {
  return send.mock.calls.map(([payload]) => payload);
}

beforeEach(() => {
  jest.useFakeTimers();
  send.mockReset();
  onlineManager.setOnline(true);
});

afterEach(() => stopQueue());

test('sends offline writes in order on reconnect', async () => {
  await setOnline(false);
  const queue = await openQueue();
  await enqueue(queue, 'a', 'first');
  await enqueue(queue, 'b', 'second');

  await setOnline(true);

  expect(getSentPayloads()).toEqual(['first', 'second']);
});

test('sends a write that was queued before a kill', async () => {
  await setOnline(false);
  await enqueue(await openQueue(), 'a', 'unsent');
  stopQueue();
  await setOnline(true);

  await openQueue();

  expect(getSentPayloads()).toEqual(['unsent']);
});

test('does not send a confirmed write again after a restart', async () => {
  await enqueue(await openQueue(), 'a', 'once');

  await openQueue();

  expect(getSentPayloads()).toEqual(['once']);
});

test('keeps each account’s writes apart', async () => {
  await setOnline(false);
  await enqueue(await openQueue('maya'), 'a', 'private');

  const otherQueue = await openQueue('jonas');

  expect(otherQueue.store.getState().writes).toEqual([]);
});

test('retries a transient failure', async () => {
  send.mockRejectedValueOnce(OUTAGE);
  await enqueue(await openQueue(), 'a', 'retried');

  await jest.runOnlyPendingTimersAsync();

  expect(getSentPayloads()).toEqual(['retried', 'retried']);
});

test('keeps a rejected write with its reason across a restart', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  await enqueue(await openQueue(), 'a', 'rejected');

  const queue = await openQueue();

  expect(queue.store.getState().writes).toMatchObject([
    { payload: 'rejected', error: { code: 'refused' } },
  ]);
});

test('a rejected write blocks only its own subject', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  const queue = await openQueue();
  await enqueue(queue, 'a', 'rejected');

  await enqueue(queue, 'a', 'dependent');
  await enqueue(queue, 'b', 'unrelated');

  expect(getSentPayloads()).toEqual(['rejected', 'unrelated']);
});

test('retry sends a rejected write and those behind it', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  const queue = await openQueue();
  await enqueue(queue, 'a', 'rejected');
  await enqueue(queue, 'a', 'dependent');

  await queue.retry('a');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentPayloads()).toEqual(['rejected', 'rejected', 'dependent']);
});

test('discard drops the writes of one subject', async () => {
  await setOnline(false);
  const queue = await openQueue();
  await enqueue(queue, 'a', 'discarded');
  await enqueue(queue, 'b', 'kept');

  await queue.discard('a');
  await setOnline(true);

  expect(getSentPayloads()).toEqual(['kept']);
});

test('merges successive edits of one subject', async () => {
  await setOnline(false);
  const queue = await openQueue();
  await enqueue(queue, 'a', 'x', 'edit');
  await enqueue(queue, 'a', 'y', 'edit');

  await setOnline(true);

  expect(getSentPayloads()).toEqual(['xy']);
});

test('sends an edit that was merged into a write in flight', async () => {
  send.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  const queue = await openQueue();
  await enqueue(queue, 'a', 'x', 'edit');
  await enqueue(queue, 'a', 'y', 'edit');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentPayloads()).toEqual(['x', 'xy']);
});

test('reports a write that could not be stored', async () => {
  const queue = await openQueue();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueue(queue, 'a', 'unstored')).rejects.toMatchObject({ code: 'storage_failed' });
});

import { onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { createWriteStorage } from './writeStorage';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * @typedef {object} Write
 * @property {string} id
 * @property {number} sequence
 * @property {string} type A key of `handlers`.
 * @property {string} subject Writes with one subject are sent in order; others never wait for them.
 * @property {object} payload JSON.
 * @property {{ status?: number, code?: string, message: string }} [error] Set when rejected.
 *
 * @typedef {object} WriteHandler
 * @property {(payload: object) => string} getTitle What the user calls this write.
 * @property {(payload: object, context: object) => Promise<void>} send
 *   Must be idempotent: it runs again after a lost response or a kill. It updates the query cache
 *   before it resolves, because the write then leaves the queue.
 * @property {(queued: object, next: object) => object} [merge]
 *   Combines the payloads of two successive writes of this type to one subject.
 * @property {(payload: object, context: object) => Promise<void>} [discard]
 */

/**
 * One account's durable queue of writes. A transient failure is retried with backoff. Any other
 * failure keeps the write, with its `error`, until the user retries or discards it.
 *
 * @param {{ userId: string, handlers: Record<string, WriteHandler>, context: object }} options
 */
export function createWriteQueue({ userId, handlers, context }) {
  const storage = createWriteStorage(userId);
  const store = createStore(() => ({ writes: [] }));
  const getWrites = () => store.getState().writes;
  let lastChange = Promise.resolve();
  let isStarted = false;
  let isFlushing = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer;

  /** Runs changes one at a time, so that storage and `store` always agree. */
  function runExclusively(change) {
    const result = lastChange.then(change);
    lastChange = Promise.allSettled([result]);
    return result;
  }

  async function saveWrite(write) {
    await storage.save(write);
    const writes = [...getWrites().filter(({ id }) => id !== write.id), write];
    store.setState({ writes: writes.sort((first, second) => first.sequence - second.sequence) });
  }

  async function removeWrite(write) {
    await storage.remove(write);
    store.setState({ writes: getWrites().filter(({ id }) => id !== write.id) });
  }

  /** Applies `change` unless `write` was merged or removed while it was being sent. */
  function settleWrite(write, change) {
    return runExclusively(() => getWrites().includes(write) && change());
  }

  /** Rejects when the write must be sent again later. */
  async function sendWrite(write) {
    try {
      await handlers[write.type].send(write.payload, context);
    } catch (error) {
      if (error.isTransient) throw error;
      const { status, code, message } = error;
      return settleWrite(write, () => saveWrite({ ...write, error: { status, code, message } }));
    }
    return settleWrite(write, () => removeWrite(write));
  }

  function findSendableWrite(delayedSubjects) {
    const blockedSubjects = new Set(delayedSubjects);
    return getWrites().find((write) => {
      if (write.error) blockedSubjects.add(write.subject);
      return !blockedSubjects.has(write.subject);
    });
  }

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    const delayedSubjects = new Set();
    while (isStarted && onlineManager.isOnline()) {
      const write = findSendableWrite(delayedSubjects);
      if (!write) break;
      await sendWrite(write).catch(() => delayedSubjects.add(write.subject));
    }
    isFlushing = false;

    const needsRetry = isStarted && delayedSubjects.size > 0;
    if (needsRetry) retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = needsRetry ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
  }

  /** Resolves once the write is on disk, before it is sent. */
  async function enqueue({ type, subject, payload }) {
    await runExclusively(() => {
      const { merge } = handlers[type];
      const previous = getWrites().findLast((write) => write.subject === subject);
      if (merge && previous?.type === type) {
        return saveWrite({
          ...previous,
          payload: merge(previous.payload, payload),
          error: undefined,
        });
      }
      const sequence = (getWrites().at(-1)?.sequence ?? 0) + 1;
      return saveWrite({ id: createUuid(), sequence, type, subject, payload });
    });
    flush();
  }

  function changeWrites(predicate, change) {
    return runExclusively(async () => {
      for (const write of getWrites().filter(predicate)) await change(write);
    });
  }

  /** Sends the writes of `subject` now, the rejected ones too. */
  async function retry(subject) {
    await changeWrites(
      (write) => write.subject === subject && write.error,
      (write) => saveWrite({ ...write, error: undefined }),
    );
    flush();
  }

  /** Drops every write of `subject`. One that is in flight may still reach the server. */
  function discard(subject) {
    return changeWrites(
      (write) => write.subject === subject,
      async (write) => {
        await handlers[write.type].discard?.(write.payload, context);
        await removeWrite(write);
      },
    );
  }

  function load() {
    return runExclusively(async () => store.setState({ writes: await storage.readAll() }));
  }

  function start() {
    isStarted = true;
    flush();
    const unsubscribe = onlineManager.subscribe(flush);
    return function stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { store, load, start, enqueue, retry, discard };
}

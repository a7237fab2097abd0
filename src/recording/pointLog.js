import { createRecordStorage } from './recordStorage';

/** Each entry rewrites the open batch, so this bounds the size of a write. */
const BATCH_ENTRY_COUNT = 30;

function encodeEntry(entry) {
  return entry.type ? entry : [entry.t, entry.lat, entry.lng, entry.altM, entry.accuracyM];
}

function decodeEntry(encoded) {
  if (!Array.isArray(encoded)) return encoded;
  const [t, lat, lng, altM, accuracyM] = encoded;
  return { t, lat, lng, altM, accuracyM };
}

/**
 * The durable log of the recording in progress: its header, then each fix and command in order.
 * What cannot be written stays in memory and is retried with the next entry.
 *
 * @param {(error: Error | null) => void} options.onWrite Called after each attempt to write.
 */
export function createPointLog({ storage, userId, onWrite }) {
  const records = createRecordStorage({ storage, name: 'pointLog', userId });
  let id = null;
  let openBatch = null;
  let unwrittenHeader = null;
  let unwrittenBatches = [];
  let isWriting = false;
  let lastWrite = Promise.resolve();

  async function writeChanges() {
    isWriting = true;
    let failure = null;
    try {
      if (unwrittenHeader) await records.writeHeader(unwrittenHeader);
      unwrittenHeader = null;
      while (unwrittenBatches.length > 0) {
        const [batch] = unwrittenBatches;
        const entryCount = batch.entries.length;
        await records.writeBatch(id, batch.index, batch);
        if (batch.entries.length === entryCount) unwrittenBatches.shift();
      }
    } catch (error) {
      failure = error;
    }
    isWriting = false;
    onWrite(failure);
  }

  function requestWrite() {
    if (!isWriting) lastWrite = writeChanges();
  }

  return {
    /** Opens the log that an earlier process left. Resolves `{ header, entries }`, or null. */
    async load() {
      const [header] = await records.loadHeaders();
      if (!header) return null;
      const batches = await records.readBatches(header.id);
      id = header.id;
      openBatch = batches.at(-1) ?? { index: 0, entries: [] };
      return { header, entries: batches.flatMap(({ entries }) => entries.map(decodeEntry)) };
    },

    create(header) {
      id = header.id;
      openBatch = { index: 0, entries: [] };
      unwrittenHeader = header;
      unwrittenBatches = [];
      requestWrite();
    },

    /** `entry` is a command if it has a `type`, and otherwise a fix. */
    append(entry) {
      if (openBatch.entries.length === BATCH_ENTRY_COUNT) {
        openBatch = { index: openBatch.index + 1, entries: [] };
      }
      openBatch.entries.push(encodeEntry(entry));
      if (unwrittenBatches.at(-1) !== openBatch) unwrittenBatches.push(openBatch);
      requestWrite();
    },

    /** Resolves when the entries appended so far are written, or their write has failed. */
    flush() {
      return lastWrite;
    },

    async remove() {
      await lastWrite;
      await records.removeRecord(id);
    },

    async removeAll() {
      await lastWrite;
      await records.removeAll();
    },
  };
}

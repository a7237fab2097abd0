const FORMAT_VERSION = 1;
const HEADER = 'header';

function parseValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Stores records that are too large for one AsyncStorage value, as a header and numbered batches
 * under `<name>/<userId>/<id>/`. A record exists exactly while its header does, so it appears and
 * disappears in one write.
 */
export function createRecordStorage({ storage, name, userId }) {
  const prefix = `${name}/${userId}/`;

  function getKey(id, part) {
    return `${prefix}${id}/${part}`;
  }

  async function listKeys() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return keys.map((key) => {
      const [id, part] = key.slice(prefix.length).split('/');
      return { key, id, part };
    });
  }

  /** Omits a corrupt value, so that it does not hide the others. */
  async function readValues(entries) {
    const texts = await storage.getMany(entries.map(({ key }) => key));
    return entries.map(({ key }) => parseValue(texts[key])).filter((value) => value !== null);
  }

  function removeKeys(entries) {
    return storage.removeMany(entries.map(({ key }) => key));
  }

  return {
    /** Returns every header, and deletes the batches that an interrupted write left without one. */
    async loadHeaders() {
      const entries = await listKeys();
      const headers = entries.filter(({ part }) => part === HEADER);
      const ids = new Set(headers.map(({ id }) => id));
      await removeKeys(entries.filter(({ id }) => !ids.has(id)));
      return (await readValues(headers)).map(({ version, ...header }) => header);
    },

    writeHeader(header) {
      const text = JSON.stringify({ ...header, version: FORMAT_VERSION });
      return storage.setItem(getKey(header.id, HEADER), text);
    },

    writeBatch(id, index, batch) {
      return storage.setItem(getKey(id, index), JSON.stringify(batch));
    },

    async readBatch(id, index) {
      const batch = parseValue(await storage.getItem(getKey(id, index)));
      if (batch === null) throw new Error(`Batch ${index} of ${id} is missing or corrupt`);
      return batch;
    },

    /** Returns the readable batches of `id`, in order. */
    async readBatches(id) {
      const entries = (await listKeys()).filter(
        (entry) => entry.id === id && entry.part !== HEADER,
      );
      return readValues(entries.sort((a, b) => Number(a.part) - Number(b.part)));
    },

    async removeRecord(id) {
      await storage.removeItem(getKey(id, HEADER));
      await removeKeys((await listKeys()).filter((entry) => entry.id === id));
    },

    async removeAll() {
      await removeKeys(await listKeys());
    },
  };
}

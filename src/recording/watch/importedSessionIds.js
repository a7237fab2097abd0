// Not keyed by account: a session that one account imported must not reach the next one.
const STORAGE_KEY = 'importedWatchSessionIds';
const FORMAT_VERSION = 1;

/** The watch resends a session only until a confirmation reaches it, so old IDs can be dropped. */
const MAX_ID_COUNT = 500;

/** Remembers imported watch sessions after their upload has removed them from the local store. */
export function createImportedSessionIds(storage) {
  async function readIds() {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null ? [] : JSON.parse(text).ids;
  }

  return {
    has: async (id) => (await readIds()).includes(id),

    async add(id) {
      const ids = [...(await readIds()), id].slice(-MAX_ID_COUNT);
      await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ids }));
    },
  };
}

/** An AsyncStorage in memory whose writes can be made to fail, and which counts what it writes. */
export function createMemoryStorage() {
  const values = new Map();
  let remainingWriteCount = Infinity;
  let writtenByteCount = 0;

  function beginWrite() {
    if (remainingWriteCount === 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      beginWrite();
      writtenByteCount += value.length;
      values.set(key, value);
    },
    async removeItem(key) {
      beginWrite();
      values.delete(key);
    },
    async removeMany(keys) {
      for (const key of keys) await this.removeItem(key);
    },

    // Controls
    /** Rejects every write after the next `writeCount`; `Infinity` ends the failure. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    getWrittenByteCount: () => writtenByteCount,
  };
}

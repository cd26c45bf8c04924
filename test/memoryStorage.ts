/** A `KeyValueStorage` in memory. Setting `isFull` makes every write fail. */
export function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  const storage = {
    entries,
    isFull: false,
    writtenByteCount: 0,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => storage.writeBatch([[key, value]]),
    removeItem: (key) => storage.writeBatch([[key, null]]),
    getEntries: async (keyPrefix) => [...entries].filter(([key]) => key.startsWith(keyPrefix)),

    async removeEntries(keyPrefix) {
      for (const key of entries.keys()) if (key.startsWith(keyPrefix)) entries.delete(key);
    },

    async writeBatch(changes) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of changes) {
        if (value === null) entries.delete(key);
        else entries.set(key, value);
        storage.writtenByteCount += value?.length ?? 0;
      }
    },
  };
  return storage;
}

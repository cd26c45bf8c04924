import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStorage, KeyValueStorage, StringStorage } from '../../src/services/storage';

const entryStore = createStore('tercet-entries', 'entries');
const fileStore = createStore('tercet-files', 'files');

function getPrefixRange(keyPrefix: string): IDBKeyRange {
  return IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
}

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, entryStore)) ?? null,
  setItem: (key, value) => set(key, value, entryStore),
  removeItem: (key) => del(key, entryStore),

  getEntries: (keyPrefix) =>
    entryStore('readonly', async (store) => {
      const range = getPrefixRange(keyPrefix);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range)),
      ]);
      return keys.map((key, index): [string, string] => [String(key), values[index]]);
    }),

  removeEntries: (keyPrefix) =>
    entryStore('readwrite', (store) => {
      store.delete(getPrefixRange(keyPrefix));
      return promisifyRequest(store.transaction);
    }),

  writeBatch: (changes) =>
    entryStore('readwrite', (store) => {
      for (const [key, value] of changes) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      return promisifyRequest(store.transaction);
    }),
};

export const secureStorage: StringStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** A copy's object URL is its key. After a reload the URL no longer displays, but still uploads. */
export const fileStorage: FileStorage = {
  async copyToDurableStorage(sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    const uri = URL.createObjectURL(blob);
    await set(uri, blob, fileStore);
    return uri;
  },

  async createFormData(fieldName, { uri, name, mimeType }) {
    const blob = (await get<Blob>(uri, fileStore)) ?? (await (await fetch(uri)).blob());
    const formData = new FormData();
    formData.append(fieldName, new File([blob], name, { type: mimeType }));
    return formData;
  },

  deleteFile: (durableUri) => del(durableUri, fileStore),

  deleteUserFiles: () =>
    fileStore('readwrite', (store) => {
      store.clear();
      return promisifyRequest(store.transaction);
    }),
};

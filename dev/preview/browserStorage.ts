import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type {
  AttachmentCache,
  AttachmentVariant,
  FileStorage,
  KeyValueStorage,
  StringStorage,
} from '../../src/services/storage';
import { downloadBlob } from './downloadBlob';

const fileStore = createStore('tercet-files', 'files');

function getPrefixRange(keyPrefix: string): IDBKeyRange {
  return IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
}

function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const entryStore = createStore(databaseName, 'entries');
  return {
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
}

export const keyValueStorage = createKeyValueStorage('tercet-entries');
export const cacheStorage = createKeyValueStorage('tercet-cache');

export const secureStorage: StringStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** A copy's first object URL is its key, and is no longer valid after a reload. */
export const fileStorage: FileStorage = {
  async copyToDurableStorage(sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    const uri = URL.createObjectURL(blob);
    await set(uri, blob, fileStore);
    return uri;
  },

  async resolveUri(durableUri) {
    const blob = await get<Blob>(durableUri, fileStore);
    return blob ? URL.createObjectURL(blob) : durableUri;
  },

  async createFormData(fieldName, { uri, name, mimeType }) {
    const blob = (await get<Blob>(uri, fileStore)) ?? (await (await fetch(uri)).blob());
    const formData = new FormData();
    formData.append(fieldName, new File([blob], name, { type: mimeType }));
    return formData;
  },

  deleteFile: (durableUri) => del(durableUri, fileStore),

  // The browser downloads an opened file, and the preview keeps no copy.
  deleteOpenedFile: async () => undefined,

  deleteUserFiles: () =>
    fileStore('readwrite', (store) => {
      store.clear();
      return promisifyRequest(store.transaction);
    }),
};

const downloadUrlsById = new Map<string, Partial<Record<AttachmentVariant, string>>>();

/** Lasts until the page is reloaded. */
export const attachmentCache: AttachmentCache = {
  async getFile(attachmentId, variant, source) {
    const cachedUrl = downloadUrlsById.get(attachmentId)?.[variant];
    if (cachedUrl) return cachedUrl;
    const url = URL.createObjectURL(await downloadBlob(source));
    downloadUrlsById.set(attachmentId, { ...downloadUrlsById.get(attachmentId), [variant]: url });
    return url;
  },

  async retainFiles(attachmentIds) {
    for (const id of downloadUrlsById.keys())
      if (!attachmentIds.has(id)) downloadUrlsById.delete(id);
  },
};

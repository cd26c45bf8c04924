import type { Item } from '../../api/schema.gen';
import type { KeyValueStorage } from '../../services/storage';
import type { StoredCursor } from '../sync/ChangeFeed';
import type { CacheTable } from './CacheWriter';
import type { StoredQuery } from './queryPersistence';

/** Increase it when the shape of a cached row changes. The cache is then refetched. */
const CACHE_FORMAT_VERSION = '1';

export interface StoredCache {
  items: Item[];
  queries: StoredQuery[];
  cursors: StoredCursor[];
  wasUnreadable: boolean;
}

async function readTable<Row>(storage: KeyValueStorage, keyPrefix: string, table: CacheTable) {
  const entries = await storage.getEntries(`${keyPrefix}${table}/`);
  return entries.map(([key, value]) => {
    const row: unknown = JSON.parse(value);
    if (typeof row !== 'object' || row === null) throw new Error(`cache row ${key} is no object`);
    return row as Row;
  });
}

/**
 * Reads the cache under `keyPrefix`. A cache of another format, or with an unreadable row, is
 * erased whole, because the feed would never resend a missing item. The queue is stored elsewhere.
 */
export async function loadCache(storage: KeyValueStorage, keyPrefix: string): Promise<StoredCache> {
  const formatKey = `${keyPrefix}format`;
  let wasUnreadable = false;
  try {
    if ((await storage.getItem(formatKey)) === CACHE_FORMAT_VERSION) {
      return {
        items: await readTable<Item>(storage, keyPrefix, 'item'),
        queries: await readTable<StoredQuery>(storage, keyPrefix, 'query'),
        cursors: await readTable<StoredCursor>(storage, keyPrefix, 'cursor'),
        wasUnreadable,
      };
    }
  } catch {
    wasUnreadable = true;
  }
  // If this fails too, the next start finds the same fault and tries again.
  await storage
    .removeEntries(keyPrefix)
    .then(() => storage.setItem(formatKey, CACHE_FORMAT_VERSION))
    .catch(() => undefined);
  return { items: [], queries: [], cursors: [], wasUnreadable };
}

import type { KeyValueStorage } from '../../services/storage';

/** Moves a cache that an earlier release stored beside the queue into `cacheStorage`. */
export async function moveLegacyCache(
  durableStorage: KeyValueStorage,
  cacheStorage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> {
  const entries = await durableStorage.getEntries(keyPrefix);
  if (entries.length === 0) return;
  try {
    // In the other order, an interrupted move would later overwrite newer rows.
    await durableStorage.removeEntries(keyPrefix);
    await cacheStorage.writeBatch(entries);
  } catch {
    // The cache is refetched.
  }
}

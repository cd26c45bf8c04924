import type { Item } from '../../api/schema.gen';
import { itemMutations } from '../mutations/items';
import { applyPendingMutations } from '../queue/applyPendingMutations';
import type { LocalItemsSnapshot } from './LocalItems';

/** Returns the items whose deletion is queued, as they were before it, last deleted first. */
export function listPendingDeletions({ pendingById }: LocalItemsSnapshot, userId: string): Item[] {
  return [...pendingById.values()]
    .flatMap(({ cached, entries }) => {
      const lastEntry = entries.at(-1);
      if (lastEntry?.kind !== itemMutations.remove.kind) return [];
      const earlierEntries = entries.slice(0, -1);
      return applyPendingMutations(
        cached ? [cached] : [],
        earlierEntries,
        itemMutations,
        userId,
      ).map((item) => ({ ...item, deletedAt: lastEntry.queuedAt }));
    })
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

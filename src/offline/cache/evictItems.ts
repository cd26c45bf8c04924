import type { Item } from '../../api/schema.gen';
import type { Account } from '../Account';
import { compareSortPositions, getSortPosition, isItemOpen } from '../items/itemFilter';
import { queryKeys } from '../queryKeys';
import type { Viewer } from '../types';

/** Holds everything that `prefetch.ts` loads. */
const RETAINED_ITEM_COUNT = 10_000;
/** The margin keeps the next start from evicting again. */
const MAX_ITEM_COUNT = 12_000;

/** Takes one item from each project in turn: first its open items, then the others, in list order. */
function sortByRetentionPriority(items: Item[], viewer: Viewer): Item[] {
  const countsByProject = new Map<string, number>();
  return items
    .map((item) => ({ item, isOpen: isItemOpen(item, viewer), position: getSortPosition(item) }))
    .sort(
      (a, b) => Number(b.isOpen) - Number(a.isOpen) || compareSortPositions(a.position, b.position),
    )
    .map(({ item }) => {
      const indexInProject = countsByProject.get(item.projectId) ?? 0;
      countsByProject.set(item.projectId, indexInProject + 1);
      return { item, indexInProject };
    })
    .sort((a, b) => a.indexInProject - b.indexInProject)
    .map(({ item }) => item);
}

/**
 * Bounds what the next start has to read. A project that loses an item also loses its fetched
 * ranges, so its lists are refetched, or say that they may be incomplete. Call it before any
 * screen or request uses the cache.
 */
export function evictItems(account: Account): void {
  const { items, queue, queryClient } = account;
  const { itemsById } = items.state.getState();
  if (itemsById.size <= MAX_ITEM_COUNT) return;

  const queuedIds = new Set(queue.entries.map(({ variables }) => variables.itemId ?? variables.id));
  const evicted = sortByRetentionPriority([...itemsById.values()], account.getViewer())
    .slice(RETAINED_ITEM_COUNT)
    .filter(({ id }) => !queuedIds.has(id));

  items.evictItems(evicted.map(({ id }) => id));
  for (const projectId of new Set(evicted.map((item) => item.projectId))) {
    queryClient.removeQueries({ queryKey: queryKeys.itemList(projectId) });
  }
}

import { shallow } from 'zustand/vanilla/shallow';

import type { Item } from '../../api/schema.gen';
import { itemMutations } from '../mutations/items';
import { applyPendingMutations, selectEntries } from '../queue/applyPendingMutations';
import type { MutationQueue } from '../queue/MutationQueue';
import type { QueueEntry } from '../queue/QueueEntry';
import type { Local } from '../types';
import type { ItemCache } from './ItemCache';

export interface PendingItem {
  cached: Item | undefined;
  entries: QueueEntry[];
  local: Local<Item> | undefined;
}

export interface LocalItemsSnapshot {
  itemsById: ReadonlyMap<string, Local<Item>>;
  pendingById: ReadonlyMap<string, PendingItem>;
}

/**
 * The item cache with the queue applied. An item keeps its identity until it or its own entries
 * change, so that one edit re-renders one row.
 */
export class LocalItems {
  private snapshot: LocalItemsSnapshot = { itemsById: new Map(), pendingById: new Map() };
  private cachedItems?: ReadonlyMap<string, Item>;
  private queueEntries?: readonly QueueEntry[];
  private itemEntries: QueueEntry[] = [];

  constructor(
    private readonly cache: ItemCache,
    private readonly queue: MutationQueue,
    private readonly userId: string,
  ) {}

  readonly subscribe = (listener: () => void) => {
    const subscriptions = [
      this.cache.state.subscribe(listener),
      this.queue.state.subscribe(listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  readonly getSnapshot = (): LocalItemsSnapshot => {
    const { itemsById } = this.cache.state.getState();
    const itemEntries =
      this.queue.entries === this.queueEntries
        ? this.itemEntries
        : selectEntries(this.queue.entries, itemMutations);
    if (itemsById !== this.cachedItems || !shallow(itemEntries, this.itemEntries)) {
      this.snapshot = this.createSnapshot(itemsById, itemEntries);
      this.cachedItems = itemsById;
      this.itemEntries = itemEntries;
    }
    this.queueEntries = this.queue.entries;
    return this.snapshot;
  };

  getItem(itemId: string): Local<Item> | undefined {
    return this.getSnapshot().itemsById.get(itemId);
  }

  /** Reports whether the item is deleted or hidden, by a queued change or on the server. */
  isRemoved(itemId: string): boolean {
    const { itemsById, pendingById } = this.getSnapshot();
    if (itemsById.has(itemId)) return false;
    const lastEntry = pendingById.get(itemId)?.entries.at(-1);
    return lastEntry?.kind === itemMutations.remove.kind || this.cache.isRemoved(itemId);
  }

  private createSnapshot(cachedItems: ReadonlyMap<string, Item>, itemEntries: QueueEntry[]) {
    const entriesById = new Map<string, QueueEntry[]>();
    for (const entry of itemEntries) {
      entriesById.set(entry.variables.id, [...(entriesById.get(entry.variables.id) ?? []), entry]);
    }

    const itemsById = new Map<string, Local<Item>>(cachedItems);
    const pendingById = new Map<string, PendingItem>();
    for (const [id, entries] of entriesById) {
      const pending = this.getPendingItem(id, cachedItems.get(id), entries);
      pendingById.set(id, pending);
      if (pending.local) itemsById.set(id, pending.local);
      else itemsById.delete(id);
    }
    return { itemsById, pendingById };
  }

  private getPendingItem(id: string, cached: Item | undefined, entries: QueueEntry[]): PendingItem {
    const previous = this.snapshot.pendingById.get(id);
    if (previous && previous.cached === cached && shallow(previous.entries, entries))
      return previous;
    const [local] = applyPendingMutations(
      cached ? [cached] : [],
      entries,
      itemMutations,
      this.userId,
    );
    return { cached, entries, local };
  }
}

import { createStore } from 'zustand/vanilla';

import type { Item } from '../../api/schema.gen';
import type { CacheWriter } from '../cache/CacheWriter';

export interface ItemRemoval {
  id: string;
  projectId: string;
  version: number;
}

/** What the server last said about each item: one copy by ID, and one storage row each. */
export class ItemCache {
  readonly state = createStore<{ itemsById: ReadonlyMap<string, Item> }>(() => ({
    itemsById: new Map(),
  }));
  /** Keeps a slow response from bringing back an item that was removed at a later version. */
  private readonly removalsById = new Map<string, ItemRemoval>();
  private readonly purgeCountsByProject = new Map<string, number>();
  private purgeCount = 0;

  constructor(
    storedItems: Item[],
    private readonly writer: CacheWriter,
  ) {
    this.state.setState({ itemsById: new Map(storedItems.map((item) => [item.id, item])) });
  }

  getItem(itemId: string): Item | undefined {
    return this.state.getState().itemsById.get(itemId);
  }

  /** Reports whether the server has said, in this run, that the item is deleted or hidden. */
  isRemoved(itemId: string): boolean {
    return this.removalsById.has(itemId);
  }

  /** Returns a check for whether a project has been purged since this call. */
  watchPurges(): (projectId: string) => boolean {
    const initialCount = this.purgeCount;
    return (projectId) => (this.purgeCountsByProject.get(projectId) ?? 0) > initialCount;
  }

  /** Stores each item unless the cache knows of a version that is as high. */
  upsertItems(items: readonly Item[]): void {
    const isVisible = (item: Item) => !item.deletedAt && !item.accessLost;
    this.removeItems(items.filter((item) => !isVisible(item)));
    const newerItems = items.filter(
      (item) => isVisible(item) && item.version > this.getKnownVersion(item.id),
    );
    for (const { id } of newerItems) this.removalsById.delete(id);
    this.write(newerItems, []);
  }

  removeItems(removals: readonly ItemRemoval[]): void {
    const current = removals.filter(({ id, version }) => version >= this.getKnownVersion(id));
    for (const { id, projectId, version } of current) {
      this.removalsById.set(id, { id, projectId, version });
    }
    this.write(
      [],
      current.map(({ id }) => id).filter((id) => this.getItem(id)),
    );
  }

  /** Drops items that still exist on the server, so that any later response may bring them back. */
  evictItems(itemIds: string[]): void {
    this.write([], itemIds);
  }

  purgeProject(projectId: string): void {
    this.purgeCountsByProject.set(projectId, ++this.purgeCount);
    for (const [id, removal] of this.removalsById) {
      if (removal.projectId === projectId) this.removalsById.delete(id);
    }
    const items = [...this.state.getState().itemsById.values()];
    this.write(
      [],
      items.filter((item) => item.projectId === projectId).map(({ id }) => id),
    );
  }

  private getKnownVersion(itemId: string): number {
    return (this.getItem(itemId) ?? this.removalsById.get(itemId))?.version ?? -1;
  }

  private write(items: Item[], removedIds: string[]): void {
    if (items.length === 0 && removedIds.length === 0) return;
    const itemsById = new Map(this.state.getState().itemsById);
    for (const { skippedAssigneeIds: _assignees, skippedTagIds: _tags, ...item } of items) {
      itemsById.set(item.id, item);
      this.writer.setRow('item', item.id, item);
    }
    for (const id of removedIds) {
      itemsById.delete(id);
      this.writer.setRow('item', id, undefined);
    }
    this.state.setState({ itemsById });
  }
}

import { isNotFoundError } from '../../api/ApiError';
import type { Changes, Item, Project } from '../../api/schema.gen';
import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { removeRow } from '../queryRows';
import { QueryInvalidator } from './QueryInvalidator';

export interface StoredCursor {
  projectId: string;
  cursor: string;
  /** The project version up to which the feed has been read. */
  version: number;
}

interface FeedRead {
  completion: Promise<void>;
  isRepeatRequested: boolean;
}

/** Keeps the cache of each tracked project equal to the server, by reading its change feed. */
export class ChangeFeed {
  private readonly cursorsByProject: Map<string, StoredCursor>;
  private readonly readsByProject = new Map<string, FeedRead>();
  /** The versions, by item ID, whose queries were refetched before the feed reported them. */
  private readonly ownVersionsByItem = new Map<string, number>();
  private readonly invalidator: QueryInvalidator;

  constructor(
    storedCursors: StoredCursor[],
    private readonly account: Account,
  ) {
    this.cursorsByProject = new Map(storedCursors.map((cursor) => [cursor.projectId, cursor]));
    this.invalidator = new QueryInvalidator(account.queryClient);
  }

  getProjectIds(): string[] {
    return [...this.cursorsByProject.keys()];
  }

  /** Takes a new project's first cursor, or catches up with a known project's version. */
  trackProject({ id, version, changeCursor }: Project): void {
    if (this.cursorsByProject.has(id)) return this.catchUp(id, version);
    this.setCursor({ projectId: id, cursor: changeCursor, version });
    this.invalidator.addProject();
  }

  /** Returns a check for whether the user has lost the project since this call. */
  watchProjectLoss(projectId: string | null): () => boolean {
    if (projectId === null || !this.cursorsByProject.has(projectId)) return () => false;
    return () => !this.cursorsByProject.has(projectId);
  }

  /** Reports whether the project has a cursor, from which `version` has yet to be read. */
  isBehind(projectId: string, version: number): boolean {
    const cursor = this.cursorsByProject.get(projectId);
    return cursor !== undefined && cursor.version < version;
  }

  /** Reads the feed in the background if it is behind `version`. The next poll repeats a failure. */
  catchUp(projectId: string, version: number): void {
    if (this.isBehind(projectId, version)) this.syncProject(projectId).catch(() => undefined);
  }

  /** A change made between a list and a later first cursor would be missed, so the cursor is first. */
  async ensureCursor(projectId: string): Promise<void> {
    if (this.cursorsByProject.has(projectId)) return;
    const { cursor, version } = await this.fetchChanges(projectId);
    if (!this.cursorsByProject.has(projectId)) this.setCursor({ projectId, cursor, version });
  }

  /** Resolves when every change that was committed before this call is in the cache. */
  syncProject(projectId: string): Promise<void> {
    const running = this.readsByProject.get(projectId);
    if (running) {
      running.isRepeatRequested = true;
      return running.completion;
    }
    const read: FeedRead = { completion: Promise.resolve(), isRepeatRequested: false };
    this.readsByProject.set(projectId, read);
    read.completion = this.readToEnd(projectId, read);
    return read.completion;
  }

  /** Refetches what depends on an item that this device has written, without waiting for the feed. */
  handleOwnChange({ id, projectId, version }: Item): void {
    this.ownVersionsByItem.set(id, version);
    this.invalidator.invalidateItems(projectId, [id]);
  }

  /** Removes everything cached about a project that the user has lost. The queue is untouched. */
  purgeProject(projectId: string): void {
    this.purgeProjectContent(projectId);
    removeRow(this.account.queryClient, queryKeys.projects, projectId);
  }

  /** Like `purgeProject`, for a project that the project list no longer has. */
  purgeProjectContent(projectId: string): void {
    this.cursorsByProject.delete(projectId);
    this.account.cacheWriter.setRow('cursor', projectId, undefined);
    this.account.items.purgeProject(projectId);
    this.invalidator.removeProject(projectId);
  }

  stop(): void {
    this.invalidator.stop();
  }

  private fetchChanges(projectId: string, cursor?: string): Promise<Changes> {
    return this.account.api.get('/projects/{id}/changes', {
      path: { id: projectId },
      query: { cursor },
    });
  }

  private async readToEnd(projectId: string, read: FeedRead): Promise<void> {
    try {
      let hasMore: boolean;
      do {
        read.isRepeatRequested = false;
        const start = this.cursorsByProject.get(projectId);
        if (!start) return;
        const changes = await this.fetchChanges(projectId, start.cursor);
        const isCurrent = this.cursorsByProject.get(projectId) === start;
        if (isCurrent) this.applyChanges(start, changes);
        hasMore = changes.hasMore || !isCurrent;
      } while (hasMore || read.isRepeatRequested);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      this.purgeProject(projectId);
    } finally {
      this.readsByProject.delete(projectId);
    }
  }

  private applyChanges({ projectId, version: startVersion }: StoredCursor, changes: Changes): void {
    const { items } = this.account;
    const { cursor, version, removedItemIds } = changes;
    if (changes.reset) {
      items.purgeProject(projectId);
      this.invalidator.resetProject(projectId);
    } else {
      const changedIds = changes.items
        .filter((item) => item.version !== this.ownVersionsByItem.get(item.id))
        .map(({ id }) => id);
      items.upsertItems(changes.items);
      items.removeItems(removedItemIds.map((id) => ({ id, projectId, version })));
      this.invalidator.invalidateItems(projectId, changedIds);
      this.invalidator.removeItems(projectId, removedItemIds);
      this.invalidator.invalidateResources(projectId, changes.changedResources);
    }
    this.setCursor({ projectId, cursor, version: changes.hasMore ? startVersion : version });
  }

  private setCursor(cursor: StoredCursor): void {
    this.cursorsByProject.set(cursor.projectId, cursor);
    this.account.cacheWriter.setRow('cursor', cursor.projectId, cursor);
  }
}

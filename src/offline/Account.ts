import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Item, Session, User } from '../api/schema.gen';
import type { DataServices } from '../services/dataServices';
import { CacheWriter } from './cache/CacheWriter';
import { createQueryClient } from './cache/createQueryClient';
import { evictItems } from './cache/evictItems';
import { loadCache, type StoredCache } from './cache/loadCache';
import { moveLegacyCache } from './cache/moveLegacyCache';
import { persistQueries } from './cache/queryPersistence';
import { DraftStore, type Draft } from './DraftStore';
import { ItemCache } from './items/ItemCache';
import { LocalItems } from './items/LocalItems';
import { mutationDefinitions } from './mutations';
import { MutationQueue } from './queue/MutationQueue';
import { QueueStore } from './queue/QueueStore';
import { ChangeFeed } from './sync/ChangeFeed';
import { createSyncStatusStore } from './syncStatus';
import type { Viewer } from './types';

export type AccountServices = Pick<
  DataServices,
  'apiUrl' | 'httpAdapter' | 'keyValueStorage' | 'cacheStorage' | 'fileStorage' | 'createId'
>;

export function getAccountKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

function getCacheKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}cache/`;
}

/** One signed-in user's API client, caches and mutation queue. It has no dependency on React. */
export class Account {
  readonly userId: string;
  readonly api: ApiClient;
  readonly createId: () => string;
  readonly status = createSyncStatusStore();
  readonly queryClient = createQueryClient();
  readonly cacheWriter: CacheWriter;
  readonly items: ItemCache;
  readonly queue: MutationQueue;
  readonly localItems: LocalItems;
  readonly feed: ChangeFeed;
  readonly drafts: DraftStore;
  user: User;

  /** Reads the account's cache, queue and drafts from storage, and makes no request. */
  static async open(session: Session, services: AccountServices, onSessionEnd: () => void) {
    const storage = services.keyValueStorage;
    const keyPrefix = getAccountKeyPrefix(session.user.id);
    const queueStore = new QueueStore(storage, `${keyPrefix}queue/`, mutationDefinitions);
    await queueStore.load();
    const cacheKeyPrefix = getCacheKeyPrefix(session.user.id);
    await moveLegacyCache(storage, services.cacheStorage, cacheKeyPrefix);
    const cache = await loadCache(services.cacheStorage, cacheKeyPrefix);
    const drafts = await DraftStore.load(storage, keyPrefix);
    const account = new Account(session, services, onSessionEnd, queueStore, cache, drafts);
    evictItems(account);
    return account;
  }

  private constructor(
    { token, user }: Session,
    { apiUrl, httpAdapter, keyValueStorage, cacheStorage, fileStorage, createId }: AccountServices,
    onSessionEnd: () => void,
    queueStore: QueueStore,
    cache: StoredCache,
    drafts: Draft[],
  ) {
    this.user = user;
    this.userId = user.id;
    this.createId = createId;
    this.api = createApiClient({
      apiUrl,
      token,
      httpAdapter,
      onSettled: (error) => {
        this.status.setState({ isServerReachable: error?.status !== 0 });
        if (error?.code === 'unauthenticated') onSessionEnd();
      },
    });
    if (cache.wasUnreadable) this.status.setState({ storageProblem: 'unreadable' });

    this.cacheWriter = new CacheWriter(cacheStorage, getCacheKeyPrefix(user.id), this.status);
    persistQueries(this.queryClient, cache.queries, this.cacheWriter);
    this.items = new ItemCache(cache.items, this.cacheWriter);
    this.feed = new ChangeFeed(cache.cursors, this);
    this.queue = new MutationQueue(queueStore, this, fileStorage);
    this.localItems = new LocalItems(this.items, this.queue, user.id);
    const draftWriter = new CacheWriter(keyValueStorage, getAccountKeyPrefix(user.id), this.status);
    this.drafts = new DraftStore(drafts, draftWriter);
  }

  getViewer(): Viewer {
    return { userId: this.userId, timeZone: this.user.timeZone, now: new Date() };
  }

  readonly syncProject = (projectId: string): Promise<void> => this.feed.syncProject(projectId);

  /**
   * Sends a request that returns items, and caches them. It is repeated if the feed could miss a
   * change to them: their project had no cursor yet, or was reset while the request ran.
   */
  readonly fetchItems = async <Response>(
    request: () => Promise<Response>,
    getItems: (response: Response) => Item[],
    projectId?: string,
  ): Promise<Response> => {
    if (projectId) await this.feed.ensureCursor(projectId);
    const trackedIds = new Set(this.feed.getProjectIds());
    const wasPurged = this.items.watchPurges();
    const response = await request();
    const items = getItems(response);

    const uncoveredIds = [...new Set(items.map((item) => item.projectId))].filter(
      (id) => !trackedIds.has(id) || wasPurged(id),
    );
    if (uncoveredIds.length > 0) {
      await Promise.all(uncoveredIds.map((id) => this.feed.ensureCursor(id)));
      return this.fetchItems(request, getItems, projectId);
    }
    this.items.upsertItems(items);
    return response;
  };

  /** Stops all work. What is in storage stays for the next `open`. */
  async close(): Promise<void> {
    this.feed.stop();
    await this.queue.stop();
    await this.cacheWriter.stop();
    await this.drafts.stop();
    this.queryClient.clear();
  }
}

import { buildItem, DEFAULT_PROJECT_ID, DEFAULT_USER_ID } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { getItemListOptions } from '../items/itemListRange';
import { getProjectsOptions } from '../projectQueries';
import { queryKeys } from '../queryKeys';

const CACHE_KEY_PREFIX = `account/${DEFAULT_USER_ID}/cache/`;

async function openWithPendingEdit() {
  const item = buildItem();
  const device = await openTestAccount({ items: [item] });
  device.backend.setOnline(false);
  await device.updateItem(item, { title: 'Book the field' });
  return { ...device, item, storage: device.services.cacheStorage };
}

test('a cold start without a connection has the projects, the items and the edits', async () => {
  const { restart, item } = await openWithPendingEdit();

  const { account } = await restart();

  expect(account.queryClient.getQueryData(queryKeys.projects)).toHaveLength(1);
  expect(account.localItems.getItem(item.id).title).toBe('Book the field');
});

test('an unreadable cache is erased and reported, and the queue is kept', async () => {
  const { restart, storage, item, backend } = await openWithPendingEdit();
  storage.entries.set(`${CACHE_KEY_PREFIX}item/${item.id}`, '{"id":');

  const { account, queue } = await restart();
  expect(account.status.getState().storageProblem).toBe('unreadable');
  expect(account.feed.getProjectIds()).toEqual([]);
  backend.setOnline(true);
  await queue.flush();

  expect(backend.items.get(item.id).title).toBe('Book the field');
});

test('a cache of another format is erased, and the queue is kept', async () => {
  const { restart, storage, item } = await openWithPendingEdit();
  storage.entries.set(`${CACHE_KEY_PREFIX}format`, '0');

  const { account, queue } = await restart();

  expect(account.items.getItem(item.id)).toBeUndefined();
  expect(queue.entries).toHaveLength(1);
});

test('the queue survives the system’s purge of the cache', async () => {
  const { restart, storage, item, backend } = await openWithPendingEdit();
  storage.entries.clear();

  const { queue } = await restart();
  backend.setOnline(true);
  await queue.flush();

  expect(backend.items.get(item.id).title).toBe('Book the field');
});

test('an item that is saved after a purge and then deleted does not stay cached', async () => {
  const { restart, storage, item, backend } = await openWithPendingEdit();
  storage.entries.clear();
  const { account, queue } = await restart();
  backend.setOnline(true);
  await queue.flush();
  backend.changeItem({ ...item, deletedAt: '2027-03-10T12:00:00Z' });

  await account.queryClient.fetchQuery(getProjectsOptions(account));
  await account.syncProject(DEFAULT_PROJECT_ID);

  expect(account.items.getItem(item.id)).toBeUndefined();
});

describe('a cache that an earlier release stored beside the queue', () => {
  async function restartFromLegacyStorage() {
    const { restart, storage, services, item } = await openWithPendingEdit();
    await services.keyValueStorage.writeBatch([...storage.entries]);
    storage.entries.clear();
    return { ...(await restart()), item };
  }

  test('opens whole without a connection', async () => {
    const { account, item } = await restartFromLegacyStorage();

    expect(account.queryClient.getQueryData(queryKeys.projects)).toHaveLength(1);
    expect(account.localItems.getItem(item.id).title).toBe('Book the field');
  });

  test('leaves the storage that is backed up', async () => {
    const { services } = await restartFromLegacyStorage();

    expect(await services.keyValueStorage.getEntries(CACHE_KEY_PREFIX)).toEqual([]);
  });
});

test('rows that a full disk refused are reported, and stored once there is space', async () => {
  const { account, services, restart } = await openTestAccount();
  const item = buildItem();
  services.cacheStorage.isFull = true;
  account.items.upsertItems([item]);
  await account.cacheWriter.flush();
  expect(account.status.getState().storageProblem).toBe('full');

  services.cacheStorage.isFull = false;

  expect((await restart()).account.items.getItem(item.id)).toEqual(item);
});

test('an invalidation survives a restart', async () => {
  const { account, restart } = await openTestAccount();
  await account.queryClient.invalidateQueries({ queryKey: queryKeys.projects });

  const { queryClient } = (await restart()).account;

  expect(queryClient.getQueryState(queryKeys.projects).isInvalidated).toBe(true);
});

test('the bytes written for an edit do not grow with the cache', async () => {
  async function measureEdit(itemCount) {
    const items = Array.from({ length: itemCount }, () => buildItem());
    const { services, queue, updateItem } = await openTestAccount({ items });
    services.cacheStorage.writtenByteCount = 0;
    await updateItem(items[0], { status: 'completed' });
    await queue.flush();
    return services.cacheStorage.writtenByteCount;
  }

  expect(await measureEdit(10_000)).toBe(await measureEdit(1));
});

test('a refetch cannot erase a queued edit', async () => {
  const { account, item } = await openWithPendingEdit();

  account.items.upsertItems([{ ...item, version: 2, body: 'From Luis' }]);

  expect(account.localItems.getItem(item.id)).toMatchObject({
    title: 'Book the field',
    body: 'From Luis',
  });
});

test('the cache keeps the higher version of an item', async () => {
  const item = buildItem({ version: 5 });
  const { account } = await openTestAccount({ items: [item] });

  account.items.upsertItems([{ ...item, version: 4, title: 'Older' }]);

  expect(account.items.getItem(item.id)).toEqual(item);
});

test('a slow response does not bring back a removed item', async () => {
  const item = buildItem({ version: 5 });
  const { account } = await openTestAccount({ items: [item] });
  account.items.removeItems([{ id: item.id, projectId: DEFAULT_PROJECT_ID, version: 7 }]);

  account.items.upsertItems([{ ...item, version: 6 }]);

  expect(account.items.getItem(item.id)).toBeUndefined();
});

test('an edit changes the identity of that item only, among pending items too', async () => {
  const { account, item, createItem } = await openWithPendingEdit();
  const before = account.localItems.getItem(item.id);

  await createItem(DEFAULT_PROJECT_ID, { type: 'task', title: 'Other' });

  expect(account.localItems.getItem(item.id)).toBe(before);
});

test('a range of days is fetched again in another time zone', async () => {
  const { account, backend } = await openTestAccount();
  const day = { from: '2027-03-10', to: '2027-03-10' };
  const fetchDay = () =>
    account.queryClient.fetchQuery(getItemListOptions(account, DEFAULT_PROJECT_ID, day));
  await fetchDay();
  backend.requests.length = 0;

  account.user = { ...account.user, timeZone: 'Asia/Tokyo' };
  await fetchDay();

  expect(backend.getRequests('GET /projects/{id}/items')).toHaveLength(1);
});

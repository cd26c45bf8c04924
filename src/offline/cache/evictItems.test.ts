import { buildItem, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { getItemListOptions } from '../items/itemListRange';

const buildDoneItem = (fields) => buildItem({ status: 'completed', ...fields });
const buildOldestItem = (fields) =>
  buildDoneItem({ actionedAt: '2000-01-01T00:00:00Z', ...fields });
const getRange = (account, projectId) =>
  account.queryClient.getQueryData(getItemListOptions(account, projectId, {}).queryKey);

/** Caches `items` and 12,001 done ones, with the default project's list fetched to its end. */
function openOversizedAccount(items = [], projects = [buildProject()]) {
  const doneItems = Array.from({ length: 12_001 }, () => buildDoneItem());
  return openTestAccount({ items: [...doneItems, ...items], projects });
}

test('a start reduces an oversized cache to 10,000 stored items', async () => {
  const { restart, services } = await openOversizedAccount();

  const { account } = await restart();

  await account.cacheWriter.flush();
  const keyPrefix = `account/${account.userId}/cache/item/`;
  expect(await services.cacheStorage.getEntries(keyPrefix)).toHaveLength(10_000);
});

test('a list that lost items no longer counts as fetched', async () => {
  const { restart } = await openOversizedAccount();

  const { account } = await restart();

  expect(getRange(account, DEFAULT_PROJECT_ID)).toBeUndefined();
});

test('an open item is retained before an ended event', async () => {
  const endedAt = '2020-01-01T00:00:00Z';
  const events = Array.from({ length: 12_001 }, () =>
    buildItem({ type: 'event', startAt: endedAt, endAt: endedAt }),
  );
  const task = buildItem();
  const { restart } = await openTestAccount({ items: [...events, task] });

  const { account } = await restart();

  expect(account.items.getItem(task.id)).toBeDefined();
});

test('a small project stays whole beside a large one', async () => {
  const item = buildOldestItem({ projectId: 'small' });
  const device = await openOversizedAccount(
    [item],
    [buildProject(), buildProject({ id: 'small' })],
  );
  await device.account.queryClient.fetchQuery(getItemListOptions(device.account, 'small', {}));

  const { account } = await device.restart();

  expect(account.items.getItem(item.id)).toBeDefined();
  expect(getRange(account, 'small')).toEqual({ nextCursor: null, end: null });
});

test('an item with a queued edit is retained', async () => {
  const item = buildOldestItem();
  const { restart, backend, updateItem } = await openOversizedAccount([item]);
  backend.setOnline(false);
  await updateItem(item, { title: 'Book the field' });

  const { account } = await restart();

  expect(account.localItems.getItem(item.id).title).toBe('Book the field');
});

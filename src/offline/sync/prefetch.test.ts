import { buildItem, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { getItemListOptions } from '../items/itemListRange';
import { prefetchProject } from './prefetch';

const ITEMS = 'GET /projects/{id}/items';

async function openWithUncachedItems() {
  const { account, backend } = await openTestAccount();
  const items = Array.from({ length: 500 }, () => buildItem());
  backend.seed({ items });
  return {
    account,
    backend,
    prefetch: () => prefetchProject(account, DEFAULT_PROJECT_ID),
    countCachedItems: () => account.items.state.getState().itemsById.size,
  };
}

test('a list that a screen fetched first is extended to 200 open items', async () => {
  const { account, prefetch, countCachedItems } = await openWithUncachedItems();
  await account.queryClient.fetchQuery(
    getItemListOptions(account, DEFAULT_PROJECT_ID, { state: 'open' }),
  );

  await prefetch();

  expect(countCachedItems()).toBe(200);
});

test('a list with 200 cached open items is not fetched again', async () => {
  const { backend, prefetch } = await openWithUncachedItems();
  await prefetch();
  backend.requests.length = 0;

  await prefetch();

  expect(backend.getRequests(ITEMS)).toEqual([]);
});

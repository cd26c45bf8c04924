import { queryOptions } from '@tanstack/react-query';

import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { getSortPosition, type ItemFilter, type SortPosition } from './itemFilter';

/** The page size of lists that are loaded whole. */
const BULK_PAGE_SIZE = 500;

/**
 * How far a list has been fetched. The feed delivers every later change, so the cache holds all of
 * the list's items up to `end`, and no page is fetched twice.
 */
export interface ItemListRange {
  nextCursor: string | null;
  /** The position of the last fetched item; null when the whole list has been fetched. */
  end: SortPosition | null;
}

/** Gives filters that select the same items the same query key. */
function omitEmptyFields(filter: ItemFilter): ItemFilter {
  return Object.fromEntries(Object.entries(filter).filter(([, value]) => value?.length));
}

async function fetchRange(
  account: Account,
  projectId: string,
  query: ItemFilter & { cursor?: string; limit?: number },
): Promise<ItemListRange> {
  const { data, nextCursor } = await account.fetchItems(
    () => account.api.get('/projects/{id}/items', { path: { id: projectId }, query }),
    (page) => page.data,
    projectId,
  );
  const lastItem = data.at(-1);
  return { nextCursor, end: nextCursor && lastItem ? getSortPosition(lastItem) : null };
}

/** Fetches the first page, or all pages for a range of days. A longer fetched range is kept. */
export function getItemListOptions(
  account: Account,
  projectId: string,
  filter: ItemFilter,
  limit?: number,
) {
  const isFullyLoaded = filter.from !== undefined;
  // The server resolves `from` and `to` in the user's time zone.
  const timeZone = isFullyLoaded ? account.user.timeZone : null;
  const queryKey = queryKeys.itemList(projectId, omitEmptyFields(filter), timeZone);
  return queryOptions({
    queryKey,
    staleTime: Infinity,
    async queryFn(): Promise<ItemListRange> {
      const query = { ...filter, limit: isFullyLoaded ? BULK_PAGE_SIZE : limit };
      let range = await fetchRange(account, projectId, query);
      while (isFullyLoaded && range.nextCursor) {
        range = await fetchRange(account, projectId, { ...query, cursor: range.nextCursor });
      }
      const previous = account.queryClient.getQueryData<ItemListRange>(queryKey);
      return range.nextCursor && previous ? previous : range;
    },
  });
}

export async function fetchNextItemPage(
  account: Account,
  projectId: string,
  filter: ItemFilter,
  limit?: number,
): Promise<void> {
  const { queryKey } = getItemListOptions(account, projectId, filter);
  const cursor = account.queryClient.getQueryData(queryKey)?.nextCursor;
  if (!cursor) return;
  const wasPurged = account.items.watchPurges();
  const range = await fetchRange(account, projectId, { ...filter, cursor, limit });
  if (!wasPurged(projectId)) account.queryClient.setQueryData(queryKey, range);
}

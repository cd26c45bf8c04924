import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../api/fetchAllPages';

interface Identified {
  id: string;
}

type RowData<Row> = Row[] | InfiniteData<Page<Row>>;

/** Returns the rows of an array query or of an infinite query's pages. */
export function getRows<Row>(data: RowData<Row> | undefined): Row[] {
  if (!data) return [];
  return Array.isArray(data) ? data : data.pages.flatMap((page) => page.data);
}

function mapPages<Row>(data: RowData<Row>, update: (rows: Row[], pageIndex: number) => Row[]) {
  if (Array.isArray(data)) return update(data, 0);
  const pages = data.pages.map((page, index) => ({ ...page, data: update(page.data, index) }));
  return { ...data, pages };
}

function updateRows<Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: RowData<Row>) => RowData<Row>,
  emptyData?: RowData<Row>,
): void {
  const state = queryClient.getQueryState<RowData<Row>>(queryKey);
  const filters = { queryKey, exact: true };
  // A fetch that began before the write would replace it with older rows, so it is restarted.
  void queryClient.cancelQueries(filters);
  const data = state?.data ?? emptyData;
  if (data) queryClient.setQueryData(queryKey, update(data));
  if (!state?.data || state.isInvalidated || state.fetchStatus !== 'idle') {
    void queryClient.invalidateQueries(filters);
  }
}

/**
 * Replaces `row` in a cached list, or appends it to the first page. A list that has no data yet is
 * fetched; given `emptyData`, it shows `row` in the meantime.
 */
export function upsertRow<Row extends Identified>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  row: Row,
  emptyData?: RowData<Row>,
): void {
  updateRows<Row>(
    queryClient,
    queryKey,
    (data) =>
      getRows(data).some(({ id }) => id === row.id)
        ? mapPages(data, (rows) => rows.map((other) => (other.id === row.id ? row : other)))
        : mapPages(data, (rows, pageIndex) => (pageIndex === 0 ? [...rows, row] : rows)),
    emptyData,
  );
}

/** Replaces each row of a cached list with the result of `update`, or removes it if there is none. */
export function mapRows<Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (row: Row) => Row | undefined,
): void {
  updateRows<Row>(queryClient, queryKey, (data) =>
    mapPages(data, (rows) => rows.flatMap((row) => update(row) ?? [])),
  );
}

export function removeRows<Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isRemoved: (row: Row) => boolean,
): void {
  mapRows<Row>(queryClient, queryKey, (row) => (isRemoved(row) ? undefined : row));
}

export function removeRow(queryClient: QueryClient, queryKey: QueryKey, rowId: string): void {
  removeRows<Identified>(queryClient, queryKey, ({ id }) => id === rowId);
}

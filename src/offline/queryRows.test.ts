import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from './cache/createQueryClient';
import { getRows, upsertRow } from './queryRows';

const queryKey = ['rows'];
const row = { id: 'a', text: 'saved' };

test('a row is replaced on the page that has it', () => {
  const queryClient = createQueryClient();
  const pages = [{ data: [{ id: 'b' }] }, { data: [{ id: 'a', text: 'old' }] }];
  queryClient.setQueryData(queryKey, { pages, pageParams: [null, 'next'] });

  upsertRow(queryClient, queryKey, row);

  expect(getRows(queryClient.getQueryData(queryKey))).toEqual([{ id: 'b' }, row]);
});

test('a list that was never fetched shows the row, and is still to be fetched', () => {
  const queryClient = createQueryClient();

  upsertRow(queryClient, queryKey, row, []);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: [row], isInvalidated: true });
});

test('a fetch that began before a write does not replace the written row', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce([]).mockResolvedValue([row]);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const fetchedRows = new Promise((resolve) =>
    observer.subscribe(({ data, isFetching }) => !isFetching && data && resolve(data)),
  );

  upsertRow(queryClient, queryKey, row);

  expect(await fetchedRows).toEqual([row]);
  observer.destroy();
});

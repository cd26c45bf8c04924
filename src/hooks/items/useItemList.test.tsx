import { act, waitFor } from '@testing-library/react-native';
import { memo } from 'react';

import { buildItem, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { renderScreen } from '../../../test/renderScreen';
import { useProjects } from '../projects/useProjects';
import { useItemList } from './useItemList';
import { useItemMutations } from './useItemMutations';

const buildItems = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildItem({ title: `Task ${index}`, sortKey: index }),
  );

async function renderList(items, filter) {
  const project = buildProject({ openItemCount: items.length });
  const backend = createFakeBackend().seed({ projects: [project], items });
  const onRowRender = jest.fn();
  const onRender = jest.fn();
  const Row = memo(function Row({ item }) {
    onRowRender(item.id);
    return null;
  });
  function List({ route }) {
    const list = useItemList(DEFAULT_PROJECT_ID, route.params?.filter ?? filter);
    onRender({ ...list, ...useItemMutations(), projects: useProjects().projects });
    return list.items.map((item) => <Row key={item.id} item={item} />);
  }

  const { navigation } = await renderScreen(List, { backend });
  const getResult = () => onRender.mock.lastCall[0];
  await waitFor(() => expect(getResult().items).not.toEqual([]));
  return { backend, navigation, onRowRender, getResult };
}

test('a list ends where its fetched pages end, although later items are cached', async () => {
  const { getResult } = await renderList(buildItems(120), {});
  await waitFor(() => expect(getResult().items).toHaveLength(50));

  act(() => getResult().fetchNextPage());

  await waitFor(() => expect(getResult().items).toHaveLength(100));
});

test('completing one item among 1,000 re-renders its row only', async () => {
  const day = { from: '2027-03-10', to: '2027-03-10' };
  const items = buildItems(1000).map((item) => ({ ...item, dueAt: '2027-03-10T09:00:00Z' }));
  const { backend, getResult, onRowRender } = await renderList(items, day);
  await waitFor(() => expect(getResult().items).toHaveLength(1000));
  onRowRender.mockClear();

  await act(() => getResult().updateItem(items[0], { status: 'completed' }));
  await waitFor(() => expect(backend.items.get(items[0].id).status).toBe('completed'));

  expect(new Set(onRowRender.mock.calls.flat())).toEqual(new Set([items[0].id]));
});

test('offline, a list that was never fetched is answered from the cache and marked incomplete', async () => {
  const note = buildItem({ type: 'note' });
  const { backend, navigation, getResult } = await renderList([...buildItems(2), note], {});
  await act(async () => backend.setOnline(false));

  await act(async () => navigation.setParams({ filter: { type: ['note'] } }));

  expect(getResult()).toMatchObject({
    items: [note],
    isIncomplete: true,
    isLoading: false,
    error: null,
  });
});

test('a project’s counts include queued changes', async () => {
  const items = buildItems(3);
  const { backend, getResult } = await renderList(items, {});
  await act(async () => backend.setOnline(false));

  await act(() => getResult().updateItem(items[0], { status: 'completed' }));

  expect(getResult().projects[0]).toMatchObject({ openItemCount: 2, doneItemCount: 1 });
});

test('a list whose next page fails is marked incomplete', async () => {
  const { backend, getResult } = await renderList(buildItems(120), {});
  await waitFor(() => expect(getResult().hasNextPage).toBe(true));
  backend.refuse('GET /projects/{id}/items', 500, 'internal');

  act(() => getResult().fetchNextPage());

  await waitFor(() => expect(getResult().isIncomplete).toBe(true));
});

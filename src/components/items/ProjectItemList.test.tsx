import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { RefreshControl, Text } from 'react-native';

import { buildItem, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { createItemBackend, waitForRequest } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ItemMetadata } from './ItemMetadata';
import { ProjectItemList } from './ProjectItemList';
import { SwipeActions } from './SwipeActions';

jest.mock('expo-haptics');
// Every row renders its metadata once, so the calls count row renders.
jest.mock('./ItemMetadata', () => ({
  ItemMetadata: jest.fn(jest.requireActual('./ItemMetadata').ItemMetadata),
}));

const OpenItems = () => (
  <ProjectItemList
    projectId={DEFAULT_PROJECT_ID}
    filter={{ state: 'open' }}
    emptyState={<Text>Empty</Text>}
  />
);

async function renderList(items, setUp) {
  const backend = createItemBackend({ items });
  setUp?.(backend);
  await renderScreen(OpenItems, { backend });
  return backend;
}

const buildItems = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildItem({ title: `Task ${index}`, sortKey: index }),
  );

async function swipeRow(direction) {
  await screen.findByText('Book the hall');
  const [swipeable] = screen.UNSAFE_getByType(SwipeActions).children;
  fireEvent(swipeable, 'swipeableWillOpen', direction);
}

test('a pinned item’s row says so', async () => {
  await renderList([buildItem({ pinned: true })]);

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

test('a tick completes the task with haptics', async () => {
  const backend = await renderList([buildItem()]);

  await pressControl('Complete Book the hall', 'checkbox');

  const { body } = await waitForRequest(backend, 'PATCH /items/{id}');
  expect(body).toEqual({ status: 'completed' });
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('Undo reopens a completed task', async () => {
  const backend = await renderList([buildItem()]);

  await pressControl('Complete Book the hall', 'checkbox');
  await screen.findByText('Completed “Book the hall”');
  await waitForRequest(backend, 'PATCH /items/{id}');
  await pressControl('Undo');

  expect((await waitForRequest(backend, 'PATCH /items/{id}', 2)).body).toEqual({ status: 'open' });
  expect(await screen.findByText('Book the hall')).toBeOnTheScreen();
});

test('a swipe to the right marks a note as read', async () => {
  const backend = await renderList([buildItem({ type: 'note' })]);

  await swipeRow('right');

  expect((await waitForRequest(backend, 'PATCH /items/{id}')).body).toEqual({ status: 'read' });
});

test('a swipe to the left reschedules, keeping the time', async () => {
  const backend = await renderList([buildItem({ dueAt: '2020-03-09T17:00:00Z' })]);

  await swipeRow('left');
  await pressControl('Tomorrow');

  const { body } = await waitForRequest(backend, 'PATCH /items/{id}');
  expect(Date.parse(body.dueAt)).toBeGreaterThan(Date.now());
  expect(body.dueAt).toMatch(/T17:00:00/);
});

test('completing one item renders no other row again', async () => {
  const backend = await renderList(buildItems(5));
  await screen.findByText('Task 4');
  ItemMetadata.mockClear();

  await pressControl('Complete Task 2', 'checkbox');
  await waitForRequest(backend, 'PATCH /items/{id}');
  await waitFor(() => expect(screen.queryByText('Task 2')).toBeNull());

  const renderedTitles = ItemMetadata.mock.calls.map(([{ item }]) => item.title);
  expect(renderedTitles.filter((title) => title !== 'Task 2')).toEqual([]);
});

test('a count with unloaded pages is shown as a minimum', async () => {
  await renderList(buildItems(600));

  expect(await screen.findByText(/^\d+\+$/)).toBeOnTheScreen();
});

test('a pinned item does not make the count of a partly loaded section exact', async () => {
  const upcomingItems = buildItems(600).map((item) => ({ ...item, dueAt: '2099-03-09T17:00:00Z' }));

  await renderList([buildItem({ pinned: true }), ...upcomingItems]);

  await screen.findByText('Upcoming');
  expect(screen.queryByText(/^\d+$/)).toBeNull();
});

test('a failed first load offers Retry', async () => {
  let endRefusal;
  await renderList([buildItem()], (backend) => {
    endRefusal = backend.refuse('GET /projects/{id}/items', 403, 'forbidden');
  });
  await screen.findByText('That didn’t load');
  endRefusal();

  await pressControl('Retry');

  expect(await screen.findByText('Book the hall')).toBeOnTheScreen();
});

test('a pull refreshes the list', async () => {
  const backend = await renderList([buildItem()]);
  await screen.findByText('Book the hall');
  backend.seed({ items: [buildItem({ title: 'Hire a van' })] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Hire a van')).toBeOnTheScreen();
});

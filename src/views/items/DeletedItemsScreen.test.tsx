import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { FakeProblem } from '../../../test/FakeProblem';
import { pressControl } from '../../../test/interactions';
import { createItemBackend } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { DeletedItemsScreen } from './DeletedItemsScreen';
import { ItemDetailScreen } from './ItemDetailScreen';

beforeEach(() => jest.useFakeTimers());

const LIST_ROUTE = 'GET /projects/{id}/deleted-items';
const buildDeletedItem = (title) => buildItem({ title, deletedAt: '2027-03-10T16:00:00Z' });

async function renderWithFailingSecondPage() {
  const backend = createItemBackend();
  const firstPage = { data: [buildDeletedItem('Book the hall')], nextCursor: 'next' };
  backend.on(LIST_ROUTE, ({ query }) => {
    if (query.cursor) throw new FakeProblem(403, 'forbidden');
    return firstPage;
  });
  await renderScreen(DeletedItemsScreen, { backend, params: { projectId: DEFAULT_PROJECT_ID } });
  await screen.findByRole('button', { name: /Retry/ });
  return backend;
}

test('a failed page is not requested again by itself', async () => {
  const backend = await renderWithFailingSecondPage();

  expect(backend.getRequests(LIST_ROUTE).filter(({ query }) => query.cursor)).toHaveLength(1);
});

test('Retry loads a failed page', async () => {
  const backend = await renderWithFailingSecondPage();
  backend.on(LIST_ROUTE, () => buildPage([buildDeletedItem('Hire a van')]));

  await pressControl(/Retry/);

  expect(await screen.findByText('Hire a van')).toBeOnTheScreen();
});

describe('an item that is deleted offline', () => {
  async function deleteItemOffline() {
    const item = buildItem({ title: 'Book the hall' });
    const backend = createItemBackend({ items: [item] });
    const { navigation } = await renderScreen(ItemDetailScreen, {
      backend,
      params: { projectId: DEFAULT_PROJECT_ID, itemId: item.id },
      routes: { DeletedItems: DeletedItemsScreen },
    });
    await screen.findByText(/^Visible/);
    act(() => backend.setOnline(false));
    await pressControl('More actions');
    await pressControl('Delete task');
    await pressControl('Delete');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
    await act(async () => navigation.navigate('DeletedItems', { projectId: DEFAULT_PROJECT_ID }));
  }

  test('is listed at once', async () => {
    await deleteItemOffline();

    expect(await screen.findByText(/^Deleted today/)).toBeOnTheScreen();
  });

  test('leaves the list when it is restored', async () => {
    await deleteItemOffline();

    await pressControl('Restore Book the hall');

    await screen.findByText('Restored “Book the hall”');
    expect(screen.queryByText('Book the hall')).toBeNull();
  });
});

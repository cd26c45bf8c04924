import { screen } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { FakeProblem } from '../../../test/FakeProblem';
import { pressControl } from '../../../test/interactions';
import { createItemBackend } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { DeletedItemsScreen } from './DeletedItemsScreen';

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

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { FakeProblem } from '../../../test/FakeProblem';
import { fillField, pressControl } from '../../../test/interactions';
import { buildComment, createItemBackend } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ItemDetailScreen } from '../items/ItemDetailScreen';
import { SearchScreen } from './SearchScreen';

beforeEach(() => jest.useFakeTimers());

function buildResults(sections = {}) {
  const page = buildPage();
  return { projects: page, items: page, comments: page, quickNotes: page, ...sections };
}

async function renderSearch(backend, params = {}) {
  const { navigation } = await renderScreen(SearchScreen, {
    backend,
    params,
    routes: { ItemDetail: null },
  });
  await waitFor(() => expect(backend.getRequests('GET /projects/{id}/items')).not.toEqual([]));
  return navigation;
}

const typeQuery = (text) => fireEvent.changeText(screen.getByPlaceholderText('Search'), text);

test('a comment result opens its item', async () => {
  const backend = createPlanningBackend();
  const hit = {
    id: 'comment',
    projectId: DEFAULT_PROJECT_ID,
    itemId: 'stalls',
    title: 'Stalls',
    excerpt: 'The bakery needs power',
  };
  backend.on('GET /search', () => buildResults({ comments: buildPage([hit]) }));
  const navigation = await renderSearch(backend);
  typeQuery('bakery');

  fireEvent.press(await screen.findByText('The bakery needs power'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: 'stalls' },
  });
});

test('no match in one project offers to search all of them', async () => {
  const backend = createPlanningBackend();
  const items = buildPage([buildItem({ title: 'Call the plumber' })]);
  backend.on('GET /search', ({ query }) => buildResults(query.projectId ? {} : { items }));
  await renderSearch(backend, { projectId: DEFAULT_PROJECT_ID });
  typeQuery('plumber');

  await pressControl('Search all projects');

  expect(await screen.findByText('Call the plumber')).toBeOnTheScreen();
});

test('offline, it searches the cached titles and bodies and says so', async () => {
  const items = [
    buildItem({ title: 'Café menu', body: '会議の準備' }),
    buildItem({ title: 'Cafe rota' }),
  ];
  const backend = createPlanningBackend({ items });
  await renderSearch(backend);
  act(() => backend.setOnline(false));

  typeQuery('会議 CAFE');

  expect(await screen.findByText('Café menu')).toBeOnTheScreen();
  expect(screen.queryByText('Cafe rota')).toBeNull();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('a failed search falls back to the cache and offers Retry', async () => {
  const backend = createPlanningBackend({ items: [buildItem({ title: 'Book the hall' })] });
  backend.refuse('GET /search', 500, 'internal');
  await renderSearch(backend);

  typeQuery('hall');

  expect(await screen.findByText('Book the hall')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('“See all” searches that section alone', async () => {
  const backend = createPlanningBackend();
  backend.on('GET /search', ({ query }) =>
    buildResults({
      items:
        query.section === 'items'
          ? buildPage([buildItem({ title: 'Hall keys' })])
          : { data: [buildItem()], nextCursor: 'next' },
    }),
  );
  await renderSearch(backend);
  typeQuery('hall');

  await pressControl('See all');

  expect(await screen.findByText('Hall keys')).toBeOnTheScreen();
});

test('a result follows a later change of its item', async () => {
  const item = buildItem({ title: 'Book the hall' });
  const backend = createPlanningBackend({ items: [item] });
  backend.on('GET /search', () => buildResults({ items: buildPage([...backend.items.values()]) }));
  await renderSearch(backend);
  typeQuery('hall');
  await screen.findByText('Book the hall');

  backend.changeItem({ ...item, title: 'Cancel the hall' });

  expect(await screen.findByText('Cancel the hall')).toBeOnTheScreen();
});

describe('an item that is deleted from its result', () => {
  /** The search is answered once, so only the app can remove a result. */
  async function deleteFoundItem(setUp) {
    const item = buildItem({ title: 'Book the hall' });
    const backend = createItemBackend({ items: [item] });
    const { projectId, id: itemId, title } = item;
    const hit = { id: 'comment', projectId, itemId, title, excerpt: 'The hall has a stage' };
    const items = buildPage([item, buildItem({ title: 'Hall keys' })]);
    backend.on('GET /search', () => buildResults({ items, comments: buildPage([hit]) }));
    setUp?.(backend);
    await renderScreen(SearchScreen, { backend, routes: { ItemDetail: ItemDetailScreen } });
    await fillField('Search', 'hall');
    fireEvent.press(await screen.findByText('The hall has a stage'));
    backend.on('GET /search', () => new Promise(() => undefined));
    await pressControl('More actions');
    await pressControl('Delete task');
    await pressControl('Delete');
    await screen.findByText('Hall keys');
    return backend;
  }
  const stallDeletion = (backend) =>
    backend.on('DELETE /items/{id}', () => new Promise(() => undefined));

  test('is not listed while its deletion is queued', async () => {
    await deleteFoundItem(stallDeletion);

    expect(screen.queryByText('Book the hall')).toBeNull();
  });

  test('is listed again after Undo', async () => {
    await deleteFoundItem(stallDeletion);

    await pressControl('Undo');

    expect(await screen.findByText('The hall has a stage')).toBeOnTheScreen();
  });

  test('is not listed between its deletion and the next response', async () => {
    const backend = await deleteFoundItem();

    await waitFor(() => expect(backend.getRequests('GET /search').length).toBeGreaterThan(1));

    expect(screen.queryByText('Book the hall')).toBeNull();
  });
});

test('a comment is not listed while its deletion is queued', async () => {
  const item = buildItem({ commentCount: 1 });
  const { projectId, id: itemId, title } = item;
  const hit = { id: 'comment', projectId, itemId, title, excerpt: 'The hall has a stage' };
  const backend = createItemBackend({ items: [item] });
  backend.on('GET /search', () =>
    buildResults({
      items: buildPage([buildItem({ title: 'Hall keys' })]),
      comments: buildPage([hit]),
    }),
  );
  backend.on('GET /items/{id}/comments', () => buildPage([buildComment({ id: hit.id })]));
  backend.on('DELETE /comments/{id}', () => new Promise(() => undefined));
  await renderScreen(SearchScreen, { backend, routes: { ItemDetail: ItemDetailScreen } });
  await fillField('Search', 'hall');
  fireEvent.press(await screen.findByText('The hall has a stage'));

  await pressControl(/^Options for/);
  await pressControl('Delete comment');
  await pressControl('Delete');
  await pressControl('Back');

  await screen.findByText('Hall keys');
  expect(screen.queryByText('The hall has a stage')).toBeNull();
});

describe('while the server has not answered the next search', () => {
  async function renderCompletedSearch() {
    const backend = createPlanningBackend();
    const items = buildPage([buildItem({ title: 'Book the hall' })]);
    backend.on('GET /search', () => buildResults({ items }));
    await renderSearch(backend);
    typeQuery('hal');
    await screen.findByText('Book the hall');
    backend.on('GET /search', () => new Promise(() => undefined));
    return () => waitFor(() => expect(backend.getRequests('GET /search')).toHaveLength(2));
  }

  test('the results stay as the user types on', async () => {
    const waitForNextSearch = await renderCompletedSearch();

    typeQuery('hall');
    await waitForNextSearch();

    expect(screen.getByText('Book the hall')).toBeOnTheScreen();
  });

  test('the results of another word are not shown', async () => {
    const waitForNextSearch = await renderCompletedSearch();

    typeQuery('van');
    await waitForNextSearch();

    expect(screen.queryByText('Book the hall')).toBeNull();
  });

  test('the results of another scope are not shown', async () => {
    const waitForNextSearch = await renderCompletedSearch();

    await pressControl('Spring Fair', 'radio');
    await waitForNextSearch();

    expect(screen.queryByText('Book the hall')).toBeNull();
  });
});

test('a later page that fails can be fetched again, under the loaded results', async () => {
  const backend = createPlanningBackend();
  const firstPage = { data: [buildItem({ title: 'Book the hall' })], nextCursor: 'next' };
  backend.on('GET /search', ({ query }) => {
    if (query.cursor) throw new FakeProblem(500, 'internal');
    return buildResults({ items: firstPage });
  });
  await renderSearch(backend);
  typeQuery('hall');
  await pressControl('See all');
  await screen.findByRole('button', { name: 'Show more', disabled: false }, { timeout: 5000 });
  backend.on('GET /search', () =>
    buildResults({ items: buildPage([buildItem({ title: 'Hall keys' })]) }),
  );

  await pressControl('Show more');

  expect(await screen.findByText('Hall keys')).toBeOnTheScreen();
  expect(screen.getByText('Book the hall')).toBeOnTheScreen();
});

test('a section that has no matches left offers all results', async () => {
  const backend = createPlanningBackend();
  const items = { data: [buildItem({ title: 'Book the hall' })], nextCursor: 'next' };
  backend.on('GET /search', ({ query }) => buildResults(query.section ? {} : { items }));
  await renderSearch(backend);
  typeQuery('hall');
  await pressControl('See all');
  await screen.findByText('No matches');

  await pressControl('All results');

  expect(await screen.findByText('Book the hall')).toBeOnTheScreen();
});

import { buildItem, buildPage, buildProject } from '../../test/builders';
import { createQueryClient } from './cache/createQueryClient';
import { getCommentsKey } from './mutations/comments';
import { searchCache } from './searchCache';

function createContent(overrides) {
  return {
    queryClient: createQueryClient(),
    projects: [],
    items: [],
    quickNotes: [],
    ...overrides,
  };
}

test('finds a project by its description', () => {
  const content = createContent({
    projects: [buildProject({ description: 'Stalls and permits' })],
  });

  expect(searchCache(content, 'projects', ['permit'], 20)).toMatchObject([
    { title: 'Spring Fair' },
  ]);
});

test('returns the newest items up to the limit', () => {
  const items = [-1, -3, -2].map((sortKey) => buildItem({ title: `Hall ${-sortKey}`, sortKey }));

  const results = searchCache(createContent({ items }), 'items', ['hall'], 2);

  expect(results.map(({ title }) => title)).toEqual(['Hall 3', 'Hall 2']);
});

test('finds a cached comment under the title of its item', () => {
  const item = buildItem({ commentCount: 1 });
  const content = createContent({ items: [item] });
  const pages = [buildPage([{ id: 'comment', text: 'The bakery needs power' }])];
  content.queryClient.setQueryData(getCommentsKey(item.projectId, item.id), { pages });

  expect(searchCache(content, 'comments', ['bakery'], 20)).toMatchObject([
    { itemId: item.id, title: 'Book the hall', excerpt: 'The bakery needs power' },
  ]);
});

test('returns the newest comments up to the limit', () => {
  const item = buildItem({ commentCount: 2 });
  const content = createContent({ items: [item] });
  const comments = [
    { id: 'older', text: 'Hall', createdAt: '2027-03-01T09:00:00Z' },
    { id: 'newer', text: 'Hall', createdAt: '2027-03-02T09:00:00Z' },
  ];
  const pages = [buildPage(comments)];
  content.queryClient.setQueryData(getCommentsKey(item.projectId, item.id), { pages });

  expect(searchCache(content, 'comments', ['hall'], 1)).toMatchObject([{ id: 'newer' }]);
});

test('finds a quick note by words from its title and its text', () => {
  const quickNotes = [{ id: 'note', projectId: 'fair', title: 'Handbook', text: 'Bring water' }];

  const results = searchCache(createContent({ quickNotes }), 'quickNotes', ['water', 'hand'], 20);

  expect(results).toMatchObject([{ id: 'note', excerpt: 'Bring water' }]);
});

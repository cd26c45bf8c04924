import { QueryObserver } from '@tanstack/react-query';

import {
  buildItem,
  buildPage,
  buildProject,
  DEFAULT_PROJECT_ID as projectId,
} from '../../../test/builders';
import { buildFilter } from '../../../test/fakePlanningData';
import { openTestAccount } from '../../../test/openTestAccount';
import { getProjectsOptions } from '../projectQueries';
import { queryKeys } from '../queryKeys';

const CHANGES = 'GET /projects/{id}/changes';

function stubChangesOnce(backend, overrides) {
  const removeHandler = backend.on(CHANGES, (_, callDefault) => {
    removeHandler();
    return { ...callDefault(), ...overrides };
  });
}

const refetchProjects = (account) =>
  account.queryClient.fetchQuery({ ...getProjectsOptions(account), staleTime: 0 });

test('someone else’s edit arrives without refetching a list page', async () => {
  const item = buildItem();
  const { account, backend } = await openTestAccount({ items: [item] });
  backend.changeItem({ ...item, title: 'From Luis' });

  await account.syncProject(projectId);

  expect(account.items.getItem(item.id).title).toBe('From Luis');
  expect(backend.getRequests('GET /projects/{id}/items')).toHaveLength(1);
});

test('an unchanged project’s feed is not read', async () => {
  const { account, backend } = await openTestAccount();

  await refetchProjects(account);

  expect(backend.getRequests(CHANGES)).toEqual([]);
});

test('the feed is read until it has no more pages', async () => {
  const { account, backend } = await openTestAccount();
  stubChangesOnce(backend, { hasMore: true });

  await account.syncProject(projectId);

  expect(backend.getRequests(CHANGES)).toHaveLength(2);
});

test('a named resource is invalidated', async () => {
  const { account, backend } = await openTestAccount();
  const tagsKey = queryKeys.projectResource(projectId, 'tags');
  account.queryClient.setQueryData(tagsKey, []);
  stubChangesOnce(backend, { changedResources: ['tags'] });

  await account.syncProject(projectId);

  expect(account.queryClient.getQueryState(tagsKey).isInvalidated).toBe(true);
});

test('losing an item removes it and its comments from storage', async () => {
  const item = buildItem();
  const { account, backend, services } = await openTestAccount({ items: [item] });
  account.queryClient.setQueryData(queryKeys.itemResource(projectId, item.id, 'comments'), ['Hi']);
  stubChangesOnce(backend, { removedItemIds: [item.id] });

  await account.syncProject(projectId);
  await account.cacheWriter.flush();

  expect([...services.cacheStorage.entries].join()).not.toContain(item.id);
});

test.each([
  ['its feed answers 404', (account) => account.syncProject(projectId)],
  ['it leaves the project list', refetchProjects],
])('a project is removed from storage when %s', async (_, discoverLoss) => {
  const { account, backend, services } = await openTestAccount({ items: [buildItem()] });
  backend.refuse(CHANGES, 404, 'not_found');
  backend.on('GET /projects', () => buildPage());

  await discoverLoss(account);
  await account.cacheWriter.flush();

  expect([...services.cacheStorage.entries].join()).not.toContain(projectId);
});

test('a reset discards the cached items and keeps the queue', async () => {
  const item = buildItem();
  const { account, backend, queue, updateItem } = await openTestAccount({ items: [item] });
  backend.refuse('PATCH /items/{id}', 503, 'unavailable');
  await updateItem(item, { title: 'Book the field' });
  stubChangesOnce(backend, { reset: true });

  await account.syncProject(projectId);

  expect(account.items.getItem(item.id)).toBeUndefined();
  expect(queue.entries).toHaveLength(1);
});

test('items that were requested before a reset are not cached after it', async () => {
  const { account, backend } = await openTestAccount();
  const hiddenItem = buildItem();
  stubChangesOnce(backend, { reset: true });
  const request = jest
    .fn(async () => [])
    .mockImplementationOnce(() => account.syncProject(projectId).then(() => [hiddenItem]));

  await account.fetchItems(request, (items) => items);

  expect(account.items.getItem(hiddenItem.id)).toBeUndefined();
});

test('a write response that arrives after a reset is not cached', async () => {
  const item = buildItem();
  const { account, backend, queue, updateItem } = await openTestAccount({ items: [item] });
  stubChangesOnce(backend, { reset: true });
  backend.on('PATCH /items/{id}', async (_, callDefault) => {
    const response = callDefault();
    await account.syncProject(projectId);
    return response;
  });

  await updateItem(item, { title: 'Book the field' });
  await queue.flush();

  expect(account.items.getItem(item.id)).toBeUndefined();
});

test('a lost project’s filters are removed', async () => {
  const { account } = await openTestAccount();
  const crossProjectFilter = buildFilter({ projectId: null });
  account.queryClient.setQueryData(queryKeys.filters, [buildFilter(), crossProjectFilter]);

  account.feed.purgeProject(projectId);

  expect(account.queryClient.getQueryData(queryKeys.filters)).toEqual([crossProjectFilter]);
});

test('a new project invalidates the filters', async () => {
  const { account } = await openTestAccount();
  account.queryClient.setQueryData(queryKeys.filters, []);

  account.feed.trackProject(buildProject({ id: 'joined' }));

  expect(account.queryClient.getQueryState(queryKeys.filters).isInvalidated).toBe(true);
});

test('comments are invalidated although a list delivered the changed item before the feed', async () => {
  const item = buildItem();
  const { account, backend } = await openTestAccount({ items: [item] });
  const commentsKey = queryKeys.itemResource(projectId, item.id, 'comments');
  account.queryClient.setQueryData(commentsKey, []);
  backend.changeItem({ ...item, commentCount: 1 });
  account.items.upsertItems([backend.items.get(item.id)]);

  await account.syncProject(projectId);

  expect(account.queryClient.getQueryState(commentsKey).isInvalidated).toBe(true);
});

test('the feed’s copy of the user’s own change invalidates nothing again', async () => {
  const item = buildItem();
  const { account, queue, updateItem } = await openTestAccount({ items: [item] });
  await updateItem(item, { title: 'Book the field' });
  await queue.flush();
  const commentsKey = queryKeys.itemResource(projectId, item.id, 'comments');
  account.queryClient.setQueryData(commentsKey, []);

  await account.syncProject(projectId);

  expect(account.queryClient.getQueryState(commentsKey).isInvalidated).toBe(false);
});

test('a change of members refetches the open comment thread', async () => {
  const { account, backend } = await openTestAccount();
  const queryFn = jest.fn().mockResolvedValue('new name');
  const observer = new QueryObserver(account.queryClient, {
    queryKey: queryKeys.itemResource(projectId, 'item', 'comments'),
    queryFn,
    initialData: 'old name',
  });
  const unsubscribe = observer.subscribe(() => undefined);
  stubChangesOnce(backend, { changedResources: ['members'] });

  await account.syncProject(projectId);

  expect(queryFn).toHaveBeenCalledTimes(1);
  unsubscribe();
});

test('a response that was requested before a change does not count as current', async () => {
  const { account, backend } = await openTestAccount();
  const queryKey = queryKeys.projectResource(projectId, 'tags');
  stubChangesOnce(backend, { changedResources: ['tags'] });
  const queryFn = () => account.syncProject(projectId).then(() => ['outdated']);

  await account.queryClient.prefetchQuery({ queryKey, queryFn });

  expect(account.queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

import { buildItem, buildTag, DEFAULT_PROJECT_ID as projectId } from '../../../test/builders';
import { FakeProblem } from '../../../test/FakeProblem';
import { openTestAccount } from '../../../test/openTestAccount';
import { attachmentMutations } from '../mutations/attachments';
import { projectMutations } from '../mutations/projects';
import { tagMutations } from '../mutations/tags';

const CREATE_ITEM = 'POST /projects/{id}/items';
const UPDATE_ITEM = 'PATCH /items/{id}';
const task = { type: 'task', title: 'Book the hall' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs every backoff that the next ten minutes hold. */
const runRetries = () => jest.advanceTimersByTimeAsync(10 * 60_000);

test('a change shows as pending before any request returns', async () => {
  const item = buildItem();
  const { account, backend, updateItem } = await openTestAccount({ items: [item] });
  backend.on(UPDATE_ITEM, () => new Promise(() => undefined));

  void updateItem(item, { title: 'Book the field' });

  expect(account.localItems.getItem(item.id)).toMatchObject({
    title: 'Book the field',
    syncState: 'pending',
  });
});

test('a chain made offline survives two restarts and is sent in order', async () => {
  const device = await openTestAccount();
  const { backend, queue } = device;
  const owner = backend.user;
  const tag = buildTag({ projectId: 'new' });
  backend.setOnline(false);
  await queue.enqueue(projectMutations.create, {
    id: 'new',
    projectId: 'new',
    owner,
    body: { name: 'Trip' },
  });
  await queue.enqueue(tagMutations.create, tag);
  await device.createItem('new', { ...task, tagIds: [tag.id] });

  const restarted = await (await device.restart()).restart();
  backend.setOnline(true);
  await restarted.queue.flush();

  const writes = backend.requests.filter(({ route }) => route.startsWith('POST'));
  expect(writes.map(({ route }) => route)).toEqual([
    'POST /projects',
    'POST /projects/{id}/tags',
    CREATE_ITEM,
  ]);
  expect(restarted.queue.entries).toEqual([]);
});

test('a create whose response is lost is retried under the same idempotency key', async () => {
  const { backend, queue, createItem } = await openTestAccount();
  backend.on(CREATE_ITEM, (_, callDefault) => {
    const response = callDefault();
    if (backend.getRequests(CREATE_ITEM).length < 3) throw new FakeProblem(0, 'network_error');
    return response;
  });

  await createItem(projectId, task);
  await runRetries();

  const keys = backend.getRequests(CREATE_ITEM).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual(Array(3).fill(expect.stringMatching(keys[0])));
  expect(queue.entries).toEqual([]);
});

test.each([0, 408, 429, 502, 503, 504])(
  'a completion that gets status %i stays pending and ends completed',
  async (status) => {
    const { account, backend, createItem, updateItem } = await openTestAccount();
    const endOutage = backend.refuse(UPDATE_ITEM, status, 'unavailable');
    const id = await createItem(projectId, task);
    await updateItem(account.localItems.getItem(id), { status: 'completed' });

    await runRetries();
    expect(account.localItems.getItem(id)).toMatchObject({
      status: 'completed',
      syncState: 'pending',
    });
    endOutage();
    await runRetries();

    expect(backend.items.get(id).status).toBe('completed');
    expect(account.localItems.getItem(id).syncState).toBeUndefined();
  },
);

describe('an entry that gets five 500s', () => {
  async function failCreate() {
    const other = buildItem();
    const device = await openTestAccount({ items: [other] });
    const endFailure = device.backend.refuse(CREATE_ITEM, 500, 'internal_error');
    const id = await device.createItem(projectId, task);
    await device.updateItem(device.account.localItems.getItem(id), { body: 'Ask for keys' });
    await device.updateItem(other, { title: 'Unrelated' });
    await runRetries();
    return { ...device, id, other, endFailure };
  }

  test('fails with its dependents, and other entries continue', async () => {
    const { backend, other, getStatuses } = await failCreate();

    expect(backend.getRequests(CREATE_ITEM)).toHaveLength(5);
    expect(getStatuses()).toEqual(['failed', 'blocked']);
    expect(backend.items.get(other.id).title).toBe('Unrelated');
  });

  test('is sent with its dependents on Retry', async () => {
    const { backend, queue, id, endFailure } = await failCreate();
    endFailure();

    await queue.retry(queue.entries[0].sequence);

    expect(backend.items.get(id).body).toBe('Ask for keys');
  });

  test('is rolled back with its dependents on Discard', async () => {
    const { account, queue, id } = await failCreate();

    await queue.discard(queue.entries[0].sequence);

    expect(queue.entries).toEqual([]);
    expect(account.localItems.getItem(id)).toBeUndefined();
  });
});

test('a refusal rolls the change back', async () => {
  const item = buildItem();
  const { account, backend, queue, updateItem } = await openTestAccount({ items: [item] });
  backend.refuse(UPDATE_ITEM, 403, 'permission_denied');

  await updateItem(item, { body: 'Ask for keys' });
  await queue.flush();

  expect(account.localItems.getItem(item.id)).toEqual(item);
});

test('a refusal keeps its reason and the typed text across a restart', async () => {
  const item = buildItem();
  const device = await openTestAccount({ items: [item] });
  device.backend.refuse(UPDATE_ITEM, 403, 'permission_denied');
  await device.updateItem(item, { body: 'Ask for keys' });
  await device.queue.flush();

  const { queue } = await device.restart();

  expect(queue.entries[0]).toMatchObject({ status: 'refused', reason: expect.any(String) });
  expect(queue.describeEntry(queue.entries[0]).typedText).toBe('Ask for keys');
});

test('a refused create takes its dependents with it', async () => {
  const { account, backend, queue, createItem, updateItem, getStatuses } = await openTestAccount();
  backend.refuse(CREATE_ITEM, 422, 'validation_failed');
  backend.setOnline(false);
  const id = await createItem(projectId, task);
  await updateItem(account.localItems.getItem(id), { body: 'Ask for keys' });

  backend.setOnline(true);
  await queue.flush();

  expect(getStatuses()).toEqual(['refused', 'refused']);
  expect(backend.getRequests(UPDATE_ITEM)).toEqual([]);
});

test('an item is saved without a tag whose creation was refused', async () => {
  const { backend, queue, createItem } = await openTestAccount();
  const tag = buildTag();
  backend.refuse('POST /projects/{id}/tags', 422, 'validation_failed');
  backend.setOnline(false);
  await queue.enqueue(tagMutations.create, tag);
  const id = await createItem(projectId, { ...task, tagIds: [tag.id] });

  backend.setOnline(true);
  await queue.flush();

  expect(backend.items.get(id).tagIds).toEqual([]);
});

test('a 404 on a delete is a success', async () => {
  const item = buildItem();
  const { backend, queue, deleteItem } = await openTestAccount({ items: [item] });
  backend.changeItem({ ...item, deletedAt: item.createdAt });

  await deleteItem(item);
  await queue.flush();

  expect(queue.entries).toEqual([]);
});

test('a 401 pauses the queue and ends the session', async () => {
  const { backend, createItem, getStatuses, onSessionEnd } = await openTestAccount();
  backend.refuse(CREATE_ITEM, 401, 'unauthenticated');

  await createItem(projectId, task);
  await runRetries();

  expect(backend.getRequests(CREATE_ITEM)).toHaveLength(1);
  expect(getStatuses()).toEqual(['pending']);
  expect(onSessionEnd).toHaveBeenCalled();
});

test('an outage in one project does not delay another', async () => {
  const { backend, createItem } = await openTestAccount();
  backend.on(CREATE_ITEM, ({ path }, callDefault) => {
    if (path.id === projectId) throw new FakeProblem(503, 'unavailable');
    return callDefault();
  });

  await createItem(projectId, task);
  const id = await createItem('other', task);
  await jest.advanceTimersByTimeAsync(0);

  expect([...backend.items.keys()]).toEqual([id]);
});

test('a change that cannot be stored is withdrawn and never sent', async () => {
  const { backend, services, queue, createItem } = await openTestAccount();
  services.keyValueStorage.isFull = true;

  await expect(createItem(projectId, task)).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(queue.entries).toEqual([]);
  expect(backend.getRequests(CREATE_ITEM)).toEqual([]);
});

test('an undo shows a deleted item again at once', async () => {
  const item = buildItem();
  const { account, backend, queue, deleteItem, restoreItem } = await openTestAccount({
    items: [item],
  });
  await deleteItem(item);
  await queue.flush();
  backend.setOnline(false);

  await restoreItem(item);

  expect(account.localItems.getItem(item.id).title).toBe(item.title);
});

test('the user is told when the server skips a deleted tag', async () => {
  const { account, backend, queue, createItem } = await openTestAccount();
  backend.on(CREATE_ITEM, (_, callDefault) => ({ ...callDefault(), skippedTagIds: ['deleted'] }));

  await createItem(projectId, task);
  await queue.flush();

  expect(account.status.getState().notice.message).toBe(
    'Saved “Book the hall” without a tag that was deleted.',
  );
});

test.each([401, 403, 404])('a proxy’s %d keeps the change for another attempt', async (status) => {
  const { backend, createItem } = await openTestAccount();
  const endRefusal = backend.refuse(CREATE_ITEM, status, undefined);
  await createItem(projectId, task);
  await jest.advanceTimersByTimeAsync(0);

  endRefusal();
  await runRetries();

  expect(backend.items.size).toBe(1);
});

test('an upload waits for the restore of its item', async () => {
  const item = buildItem({ deletedAt: '2027-01-02T09:00:00Z' });
  const { backend, queue, restoreItem } = await openTestAccount({ items: [item] });
  backend.refuse('POST /items/{id}/restore', 503, 'unavailable');
  await restoreItem(item);

  await queue.enqueue(attachmentMutations.upload, { id: 'photo', projectId, itemId: item.id });
  await queue.flush();

  expect(queue.entries.at(-1)).toMatchObject({ kind: 'attachment.upload', status: 'pending' });
});

test('a response that arrives after its project was lost is not cached', async () => {
  const { account, backend, queue, createItem } = await openTestAccount();
  backend.on(CREATE_ITEM, (_, callDefault) => {
    account.feed.purgeProject(projectId);
    return callDefault();
  });

  const itemId = await createItem(projectId, task);
  await queue.flush();

  expect(account.localItems.getItem(itemId)).toBeUndefined();
});

test('a file attached offline is uploaded although its item is then deleted and restored', async () => {
  const item = buildItem();
  const { backend, queue, deleteItem, restoreItem } = await openTestAccount({ items: [item] });
  backend.on('POST /items/{id}/attachments', async ({ query }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    if (backend.items.get(item.id).deletedAt) throw new FakeProblem(404, 'not_found');
    return { id: query.attachmentId };
  });
  const endOutage = backend.refuse('POST /items/{id}/restore', 503, 'unavailable');
  backend.setOnline(false);
  await queue.enqueue(attachmentMutations.upload, { id: 'photo', projectId, itemId: item.id });
  await deleteItem(item);
  await restoreItem(item);

  backend.setOnline(true);
  void queue.flush();
  await runRetries();
  endOutage();
  await runRetries();

  expect(queue.entries).toEqual([]);
});

import { openTestAccount } from '../../../test/openTestAccount';
import { ApiError } from '../../api/ApiError';
import { MutationQueue } from './MutationQueue';
import { QueueStore } from './QueueStore';

const buildDefinition = (overrides) => ({
  kind: 'test.edit',
  operation: 'update',
  send: jest.fn(async () => undefined),
  commit: jest.fn(),
  ...overrides,
});

const buildUpload = (overrides) =>
  buildDefinition({
    kind: 'test.upload',
    operation: 'create',
    isUpload: true,
    getFileUri: () => 'file:///copy',
    ...overrides,
  });

const waitForAbort = (api) => api.get('/never');

async function createQueue(...definitions) {
  const { account, backend, services } = await openTestAccount();
  backend.on('GET /never', () => new Promise(() => undefined));
  const store = new QueueStore(services.keyValueStorage, 'test/', definitions);
  const queue = new MutationQueue(store, account, services.fileStorage);
  return { queue, backend, services };
}

const target = { id: 'note', projectId: 'project' };
const file = { id: 'file', projectId: 'project', itemId: 'note' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a running upload does not delay an edit', async () => {
  const [upload, edit] = [buildUpload({ send: waitForAbort }), buildDefinition()];
  const { queue } = await createQueue(upload, edit);

  await queue.enqueue(upload, file);
  await queue.enqueue(edit, target);

  expect(edit.send).toHaveBeenCalled();
});

test('an upload waits for the creation of its item', async () => {
  const create = buildDefinition({ operation: 'create', send: waitForAbort });
  const upload = buildUpload();
  const { queue } = await createQueue(create, upload);

  await queue.enqueue(create, target);
  await queue.enqueue(upload, file);

  expect(upload.send).not.toHaveBeenCalled();
});

test('a failed upload keeps its file until a retry succeeds', async () => {
  const upload = buildUpload();
  upload.send.mockRejectedValueOnce(new ApiError({ status: 0, code: 'network_error' }));
  const { queue, services } = await createQueue(upload);

  await queue.enqueue(upload, file);
  await jest.advanceTimersByTimeAsync(0);
  expect(services.fileStorage.deleteFile).not.toHaveBeenCalled();
  await queue.flush();

  expect(services.fileStorage.deleteFile).toHaveBeenCalledWith('file:///copy');
});

test('discarding a running upload aborts it', async () => {
  const upload = buildUpload({ send: waitForAbort });
  const { queue } = await createQueue(upload);
  await queue.enqueue(upload, file);

  await queue.discardEntity(file.id);
  await queue.flush();

  expect(queue.entries).toEqual([]);
  expect(upload.commit).not.toHaveBeenCalled();
});

test('a retry waits for Retry-After', async () => {
  const edit = buildDefinition();
  edit.send.mockRejectedValueOnce(
    new ApiError({ status: 429, code: 'rate_limited', retryAfterMs: 30_000 }),
  );
  const { queue } = await createQueue(edit);
  await queue.enqueue(edit, target);

  await jest.advanceTimersByTimeAsync(29_000);
  expect(edit.send).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(edit.send).toHaveBeenCalledTimes(2);
});

describe('while an entry waits for a retry', () => {
  async function enqueueBehindBackoff() {
    const [first, second] = ['first', 'second'].map((name) =>
      buildDefinition({ kind: `test.${name}` }),
    );
    first.send.mockRejectedValue(new ApiError({ status: 0, code: 'network_error' }));
    const { queue } = await createQueue(first, second);
    for (const definition of [first, second]) {
      await queue.enqueue(definition, { ...target, id: definition.kind });
    }
    await jest.advanceTimersByTimeAsync(0);
    return { queue, first, second };
  }

  test('discarding it sends the next entry of its partition at once', async () => {
    const { queue, second } = await enqueueBehindBackoff();

    await queue.discard(queue.entries[0].sequence);

    expect(second.send).toHaveBeenCalled();
  });

  test('discarding another entry does not end its backoff', async () => {
    const { queue, first } = await enqueueBehindBackoff();

    await queue.discard(queue.entries[1].sequence);

    expect(first.send).toHaveBeenCalledTimes(1);
  });
});

test('a conflict is merged and resent under a new idempotency key', async () => {
  const edit = buildDefinition({
    send: (api, { text }) => api.post('/save', { body: { text } }),
    resolveConflict: async (_, variables) => ({ ...variables, text: 'merged' }),
  });
  const { queue, backend } = await createQueue(edit);
  backend.refuse('POST /save', 409, 'version_mismatch');
  backend.on('POST /save', ({ body }, refuse) => (body.text === 'merged' ? body : refuse()));

  await queue.enqueue(edit, { ...target, text: 'mine' });
  await queue.flush();

  const [first, second] = backend.getRequests('POST /save');
  expect(second.body).toEqual({ text: 'merged' });
  expect(second.headers['Idempotency-Key']).not.toBe(first.headers['Idempotency-Key']);
});

test('a merged conflict is not reported as an outage', async () => {
  const edit = buildDefinition({
    send: jest.fn(waitForAbort),
    resolveConflict: async () => target,
  });
  edit.send.mockRejectedValueOnce(new ApiError({ status: 409, code: 'version_mismatch' }));
  const { queue } = await createQueue(edit);

  await queue.enqueue(edit, target);
  await jest.advanceTimersByTimeAsync(0);

  expect(edit.send).toHaveBeenCalledTimes(2);
  expect(queue.state.getState().isRetrying).toBe(false);
});

test('saves coalesce, except with one that a request has carried', async () => {
  const edit = buildDefinition({
    send: waitForAbort,
    coalesce: (previous, next) => ({ ...next, text: previous.text + next.text }),
  });
  const { queue } = await createQueue(edit);

  for (const text of ['a', 'b', 'c']) await queue.enqueue(edit, { ...target, text });

  expect(queue.entries.map(({ variables }) => variables.text)).toEqual(['a', 'bc']);
});

import { buildItem, buildPage, DEFAULT_PROJECT_ID, DEFAULT_USER_ID } from '../../../test/builders';
import { announceNoteChange, buildQuickNote, serveQuickNotes } from '../../../test/fakeQuickNotes';
import { openTestAccount } from '../../../test/openTestAccount';
import { getQuickNoteKey, getQuickNoteListOptions, getQuickNoteOptions } from '../quickNoteQueries';
import { quickNoteMutations } from '../mutations/quickNotes';
import { prefetchDetails } from './prefetchDetails';

const COMMENTS = 'GET /items/{id}/comments';
const ATTACHMENTS = 'GET /items/{id}/attachments';
const NOTE = 'GET /quick-notes/{id}';

async function openAccountWith({ items = [], notes = [] }) {
  const { account, backend } = await openTestAccount({ items });
  backend.on(COMMENTS, () => buildPage());
  backend.on(ATTACHMENTS, () => buildPage());
  const serverNotes = serveQuickNotes(backend, notes);
  const fetchNoteList = () =>
    account.queryClient.fetchInfiniteQuery({
      ...getQuickNoteListOptions(account, DEFAULT_PROJECT_ID),
      staleTime: 0,
    });
  await fetchNoteList();
  return {
    account,
    backend,
    serverNotes,
    fetchNoteList,
    prefetch: () => prefetchDetails(account, new AbortController().signal),
    getRequestedIds: (route) => backend.getRequests(route).map(({ path }) => path.id),
  };
}

test('only the lists that an item has are fetched', async () => {
  const withComments = buildItem({ commentCount: 1 });
  const withFiles = buildItem({ attachmentCount: 1 });
  const { prefetch, getRequestedIds } = await openAccountWith({
    items: [withComments, withFiles, buildItem()],
  });

  await prefetch();

  expect(getRequestedIds(COMMENTS)).toEqual([withComments.id]);
  expect(getRequestedIds(ATTACHMENTS)).toEqual([withFiles.id]);
});

test('a later run fetches the comments of changed items only', async () => {
  const items = [buildItem({ commentCount: 1 }), buildItem({ commentCount: 1 })];
  const { account, backend, prefetch, getRequestedIds } = await openAccountWith({ items });
  await prefetch();
  backend.changeItem({ ...items[0], commentCount: 2 });
  await account.syncProject(DEFAULT_PROJECT_ID);
  backend.requests.length = 0;

  await prefetch();

  expect(getRequestedIds(COMMENTS)).toEqual([items[0].id]);
});

test.each([
  ['commentCount', COMMENTS],
  ['attachmentCount', ATTACHMENTS],
])('a cached list is fetched again when %s falls to 0', async (countField, route) => {
  const item = buildItem({ [countField]: 1 });
  const { account, backend, prefetch, getRequestedIds } = await openAccountWith({ items: [item] });
  await prefetch();
  backend.changeItem({ ...item, [countField]: 0 });
  await account.syncProject(DEFAULT_PROJECT_ID);

  await prefetch();

  expect(getRequestedIds(route)).toEqual([item.id, item.id]);
});

test('a list that is fetched while its item changes is fetched again', async () => {
  const item = buildItem({ commentCount: 1 });
  const { account, backend, prefetch, getRequestedIds } = await openAccountWith({ items: [item] });
  const removeHandler = backend.on(COMMENTS, async () => {
    removeHandler();
    backend.changeItem({ ...item, commentCount: 2 });
    await account.syncProject(DEFAULT_PROJECT_ID);
    return buildPage();
  });
  await prefetch();

  await prefetch();

  expect(getRequestedIds(COMMENTS)).toEqual([item.id, item.id]);
});

test('past the limit, an open item of the user’s own is still fetched', async () => {
  const others = Array.from({ length: 250 }, () => buildItem({ commentCount: 1 }));
  const own = buildItem({
    commentCount: 1,
    assigneeIds: [DEFAULT_USER_ID],
    updatedAt: '2020-01-01T00:00:00Z',
  });
  const { prefetch, getRequestedIds } = await openAccountWith({ items: [...others, own] });

  await prefetch();

  expect(getRequestedIds(COMMENTS)).toHaveLength(200);
  expect(getRequestedIds(COMMENTS)).toContain(own.id);
});

test('a note is fetched once for each version', async () => {
  const [edited, unchanged] = [buildQuickNote({ id: 'edited' }), buildQuickNote({ id: 'same' })];
  const { serverNotes, fetchNoteList, prefetch, getRequestedIds } = await openAccountWith({
    notes: [edited, unchanged],
  });
  await prefetch();
  serverNotes.set(edited.id, { ...edited, version: 2 });
  await fetchNoteList();

  await prefetch();

  expect(getRequestedIds(NOTE).sort()).toEqual(['edited', 'edited', 'same']);
});

describe('in a project with more than one page of notes', () => {
  const listedNote = buildQuickNote({ id: 'listed' });
  const unlistedNote = buildQuickNote({ id: 'unlisted' });
  const getDetailKey = (note) => getQuickNoteKey(DEFAULT_PROJECT_ID, 'detail', note.id);

  async function cacheNotes() {
    const device = await openAccountWith({ notes: [listedNote, unlistedNote] });
    const { account, backend, fetchNoteList } = device;
    const { queryClient } = account;
    await queryClient.fetchQuery(getQuickNoteOptions(account, listedNote));
    await queryClient.fetchQuery(getQuickNoteOptions(account, unlistedNote));
    await queryClient.fetchInfiniteQuery(
      getQuickNoteListOptions(account, DEFAULT_PROJECT_ID, 'tag'),
    );
    backend.on('GET /projects/{id}/quick-notes', () => ({
      data: [listedNote],
      nextCursor: 'next',
    }));
    await fetchNoteList();
    async function reportNoteChange() {
      announceNoteChange(backend);
      await account.syncProject(DEFAULT_PROJECT_ID);
      await fetchNoteList();
    }
    return { ...device, queryClient, reportNoteChange };
  }

  test('a change drops the content of the unlisted notes only', async () => {
    const { queryClient, reportNoteChange, prefetch } = await cacheNotes();
    await reportNoteChange();

    await prefetch();

    const contents = queryClient.getQueriesData({
      queryKey: getQuickNoteKey(DEFAULT_PROJECT_ID, 'detail'),
    });
    expect(contents).toEqual([[getDetailKey(listedNote), listedNote]]);
  });

  test('a change drops the lists by tag, which hold excerpts', async () => {
    const { queryClient, reportNoteChange, prefetch } = await cacheNotes();
    await reportNoteChange();

    await prefetch();

    const lists = queryClient.getQueriesData({
      queryKey: getQuickNoteKey(DEFAULT_PROJECT_ID, 'list'),
    });
    expect(lists.map(([key]) => key)).toEqual([getQuickNoteKey(DEFAULT_PROJECT_ID, 'list', null)]);
  });

  test('an unlisted note stays while no note has changed', async () => {
    const { queryClient, prefetch } = await cacheNotes();

    await prefetch();

    expect(queryClient.getQueryData(getDetailKey(unlistedNote))).toEqual(unlistedNote);
  });

  test('an unlisted note stays while a change to it is queued', async () => {
    const { account, backend, queryClient, reportNoteChange, prefetch } = await cacheNotes();
    backend.refuse('PATCH /quick-notes/{id}', 503, 'unavailable');
    await account.queue.enqueue(quickNoteMutations.updateSharing, {
      id: unlistedNote.id,
      projectId: DEFAULT_PROJECT_ID,
      patch: { viewScope: 'contributors' },
    });
    await reportNoteChange();

    await prefetch();

    expect(queryClient.getQueryData(getDetailKey(unlistedNote))).toEqual(unlistedNote);
  });
});

test('an aborted run makes no request', async () => {
  const { account, getRequestedIds } = await openAccountWith({
    items: [buildItem({ commentCount: 1 })],
  });
  const controller = new AbortController();
  controller.abort();

  await prefetchDetails(account, controller.signal);

  expect(getRequestedIds(COMMENTS)).toEqual([]);
});

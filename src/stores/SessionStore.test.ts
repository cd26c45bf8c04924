import { waitFor } from '@testing-library/react-native';

import {
  buildItem,
  buildProject,
  buildTag,
  buildUser,
  DEFAULT_PROJECT_ID,
} from '../../test/builders';
import { createFakeBackend } from '../../test/fakeBackend';
import { createFakeDataServices } from '../../test/fakeDataServices';
import { createItemActions } from '../offline/items/createItemActions';
import { getAttachmentsKey } from '../offline/mutations/attachments';
import { queryKeys } from '../offline/queryKeys';
import { SessionStore } from './SessionStore';
import { showSnackbar, useSnackbarStore } from './snackbar';

const CREATE_ITEM = 'POST /projects/{id}/items';
const waitUntil = (assertion) => waitFor(assertion, { timeout: 30_000, interval: 5 });
let store;

afterEach(() => store.close());

async function startSession(data = {}) {
  const backend = createFakeBackend().seed({ projects: [buildProject()], ...data });
  const services = createFakeDataServices({ backend });
  store = new SessionStore(services);
  await store.load();
  const { account } = store.state.getState();
  const createTask = () =>
    createItemActions(account).createItem(DEFAULT_PROJECT_ID, { type: 'task', title: 'Book' });
  await waitUntil(() => expect(backend.getRequests('GET /projects/{id}/items')).not.toEqual([]));
  await waitUntil(() => expect(account.queryClient.isFetching()).toBe(0));
  return { backend, services, account, createTask };
}

test('a project that was never opened is prefetched', async () => {
  const [item, tag] = [buildItem(), buildTag()];

  const { account } = await startSession({ items: [item], tags: [tag] });

  const getResource = (name) =>
    account.queryClient.getQueryData(queryKeys.projectResource(DEFAULT_PROJECT_ID, name));
  expect(account.items.getItem(item.id)).toEqual(item);
  expect(getResource('tags')).toEqual([tag]);
  expect(getResource('members')).toHaveLength(1);
});

test('a live message brings in someone else’s change', async () => {
  const { backend, account } = await startSession();
  const item = buildItem();

  backend.changeItem(item);

  await waitUntil(() => expect(account.items.getItem(item.id)).toBeDefined());
});

test('the queue is sent on reconnect', async () => {
  const { backend, createTask } = await startSession();
  backend.setOnline(false);
  await createTask();

  backend.setOnline(true);

  await waitUntil(() => expect(backend.items.size).toBe(1));
});

test('returning to the foreground sends the queue', async () => {
  const { services, account } = await startSession();
  const [[setForeground]] = services.connectivity.subscribeToForeground.mock.calls;
  const flush = jest.spyOn(account.queue, 'flush');

  setForeground(false);
  setForeground(true);

  expect(flush).toHaveBeenCalled();
});

test('signing out erases the token, cache, queue, files and push registration', async () => {
  const { backend, services, createTask } = await startSession({ items: [buildItem()] });
  backend.setOnline(false);
  await createTask();

  await store.signOut();

  expect(services.secureStorage.entries.size).toBe(0);
  expect(services.keyValueStorage.entries.size).toBe(0);
  expect(services.cacheStorage.entries.size).toBe(0);
  expect(services.fileStorage.deleteUserFiles).toHaveBeenCalledWith(backend.user.id);
  expect(services.push.unregister).toHaveBeenCalled();
});

test('signing out deletes the downloaded attachments', async () => {
  const { services } = await startSession();
  services.attachmentCache.retainFiles.mockClear();

  await store.signOut();

  expect(services.attachmentCache.retainFiles).toHaveBeenCalledWith(new Set());
});

test('losing a project deletes its downloaded attachments only', async () => {
  const { account, services } = await startSession();
  account.queryClient.setQueryData(getAttachmentsKey(DEFAULT_PROJECT_ID, 'item'), [{ id: 'lost' }]);
  account.queryClient.setQueryData(getAttachmentsKey('other', 'item'), [{ id: 'retained' }]);
  await account.cacheWriter.flush();

  account.feed.purgeProject(DEFAULT_PROJECT_ID);

  await waitUntil(() =>
    expect(services.attachmentCache.retainFiles).toHaveBeenLastCalledWith(new Set(['retained'])),
  );
});

test('losing a project with several attachment lists scans the files once', async () => {
  const { account, services } = await startSession();
  for (const id of ['first', 'second']) {
    account.queryClient.setQueryData(getAttachmentsKey(DEFAULT_PROJECT_ID, id), [{ id }]);
  }
  await account.cacheWriter.flush();
  services.attachmentCache.retainFiles.mockClear();

  account.feed.purgeProject(DEFAULT_PROJECT_ID);

  await waitUntil(() => expect(services.attachmentCache.retainFiles).toHaveBeenCalled());
  expect(services.attachmentCache.retainFiles).toHaveBeenCalledTimes(1);
});

describe('a start after the app was killed just after it removed the token', () => {
  async function restartWithoutToken() {
    const { services } = await startSession({ items: [buildItem()] });
    await store.close();
    services.secureStorage.entries.clear();
    store = new SessionStore(services);
    await store.load();
    return services;
  }

  test('erases the cache', async () => {
    const { cacheStorage } = await restartWithoutToken();

    expect(cacheStorage.entries.size).toBe(0);
  });

  test('cancels the scheduled alerts and the push registration', async () => {
    const { push } = await restartWithoutToken();

    expect(push.unregister).toHaveBeenCalled();
  });
});

describe('a start after the app was killed during a sign-out', () => {
  async function restartDuringSignOut() {
    const { backend, services, account, createTask } = await startSession();
    backend.setOnline(false);
    await createTask();
    account.drafts.save('comment', 'Ask about parking', { summary: 'Add a comment' });
    const closeAccount = account.close.bind(account);
    await new Promise((resolve) => {
      jest.spyOn(account, 'close').mockImplementation(async () => {
        resolve(await closeAccount());
        await new Promise(() => {});
      });
      void store.signOut();
    });
    store = new SessionStore(services);
    await store.load();
    return { services, account };
  }

  test('is signed out', async () => {
    await restartDuringSignOut();

    expect(store.state.getState()).toMatchObject({ loadStatus: 'loaded', account: null });
  });

  test('erases the queue, drafts and pending uploads', async () => {
    const { services, account } = await restartDuringSignOut();

    expect(services.keyValueStorage.entries.size).toBe(0);
    expect(services.fileStorage.deleteUserFiles).toHaveBeenCalledWith(account.userId);
  });
});

test('a cache that cannot be erased does not fail the sign-out', async () => {
  const { services } = await startSession();
  jest.spyOn(services.cacheStorage, 'removeEntries').mockRejectedValue(new Error('malformed'));
  services.attachmentCache.retainFiles.mockClear();

  await store.signOut();

  expect(services.attachmentCache.retainFiles).toHaveBeenCalledWith(new Set());
});

test('a sign-out that the keychain refused can be repeated', async () => {
  const { services } = await startSession();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('unavailable'));
  await expect(store.signOut()).rejects.toThrow('unavailable');

  await store.signOut();

  expect(store.state.getState().user).toBeNull();
});

test('signing out hides the account’s snackbar', async () => {
  await startSession();
  showSnackbar({ message: 'Completed “Book the hall”' });

  await store.signOut();

  expect(useSnackbarStore.getState().snackbar).toBeNull();
});

test('an expired session leaves only the queue in storage', async () => {
  const { backend, services, account, createTask } = await startSession({ items: [buildItem()] });
  backend.refuse(CREATE_ITEM, 401, 'unauthenticated');

  await createTask();

  await waitUntil(() => expect(services.cacheStorage.entries.size).toBe(0));
  expect([...services.keyValueStorage.entries.keys()]).toEqual([
    `account/${account.userId}/queue/1`,
  ]);
});

test('an expired session deletes the copy of the last opened file', async () => {
  const { backend, services, createTask } = await startSession();
  backend.refuse(CREATE_ITEM, 401, 'unauthenticated');

  await createTask();

  await waitUntil(() => expect(services.fileStorage.deleteOpenedFile).toHaveBeenCalled());
});

describe('after the session expires', () => {
  async function expireSession() {
    const { backend, createTask } = await startSession();
    const endRefusal = backend.refuse(CREATE_ITEM, 401, 'unauthenticated');
    await createTask();
    await waitUntil(() => expect(store.state.getState().expiredEmail).toBe(backend.user.email));
    endRefusal();
    return backend;
  }

  test('the same account’s next sign-in sends its queue', async () => {
    const backend = await expireSession();

    await store.signIn({ token: 'next', user: backend.user });

    await waitUntil(() => expect(backend.items.size).toBe(1));
  });

  test('another account does not get its queue', async () => {
    await expireSession();

    await store.signIn({ token: 'other', user: buildUser({ id: 'luis' }) });

    expect(store.state.getState().account.queue.entries).toEqual([]);
  });
});

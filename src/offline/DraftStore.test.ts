import { waitFor } from '@testing-library/react-native';

import { buildProject, buildUser } from '../../test/builders';
import { createFakeBackend } from '../../test/fakeBackend';
import { createFakeDataServices } from '../../test/fakeDataServices';
import { SessionStore } from '../stores/SessionStore';

const description = { summary: 'Add a comment', typedText: 'On my way' };
let store;

afterEach(() => store.close());

const getDrafts = () => store.state.getState().account.drafts;

async function startSessionWithDraft() {
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  const services = createFakeDataServices({ backend });
  store = new SessionStore(services);
  await store.load();
  getDrafts().save('comment', 'On my way', description);
  return { backend, storage: services.keyValueStorage };
}

async function expireSession(backend) {
  const endRefusal = backend.refuse('GET /me', 401, 'unauthenticated');
  await expect(store.state.getState().account.api.get('/me')).rejects.toThrow();
  await waitFor(() => expect(store.state.getState().account).toBeNull());
  endRefusal();
}

test('a draft outlives an expired session', async () => {
  const { backend } = await startSessionWithDraft();
  await expireSession(backend);

  await store.signIn({ token: 'next', user: backend.user });

  expect(getDrafts().find('comment').value).toBe('On my way');
});

test('another account does not get a draft', async () => {
  const { backend } = await startSessionWithDraft();
  await expireSession(backend);

  await store.signIn({ token: 'other', user: buildUser({ id: 'luis' }) });

  expect(getDrafts().find('comment')).toBeUndefined();
});

test('a removed draft does not return after a restart', async () => {
  await startSessionWithDraft();
  getDrafts().remove('comment');

  await store.close();
  await store.load();

  expect(getDrafts().find('comment')).toBeUndefined();
});

test('a draft that is queued as the session expires does not return', async () => {
  const { backend } = await startSessionWithDraft();
  const drafts = getDrafts();
  await expireSession(backend);
  await drafts.stop();

  drafts.remove('comment');
  await store.signIn({ token: 'next', user: backend.user });

  expect(getDrafts().find('comment')).toBeUndefined();
});

test('signing out erases the drafts', async () => {
  const { storage } = await startSessionWithDraft();

  await store.signOut();

  expect([...storage.entries]).toEqual([]);
});

test('a form that saves after the sign-out stores nothing', async () => {
  const { storage } = await startSessionWithDraft();
  const drafts = getDrafts();
  await store.signOut();

  drafts.save('comment', 'On my way home', description);
  await drafts.stop();

  expect([...storage.entries]).toEqual([]);
});

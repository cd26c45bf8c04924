import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { FakeProblem } from '../../../test/FakeProblem';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

const UNREAD_ENTRY = /^Unread, Luis Ortega assigned you/;
const item = buildItem();
const subject = { projectId: item.projectId, itemId: item.id };
const notification = {
  ...subject,
  id: 'first',
  kind: 'assigned',
  read: false,
  projectName: 'Spring Fair',
  itemTitle: item.title,
  actorId: 'luis',
  actorName: 'Luis Ortega',
  createdAt: '2027-01-01T09:00:00Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderInbox() {
  const backend = createFakeBackend().seed({ projects: [buildProject()], items: [item] });
  backend.on('GET /notifications', () => ({ ...buildPage([notification]), unreadCount: 1 }));
  backend.on('POST /notifications/read', () => ({ unreadCount: 0 }));
  const { navigation } = await renderScreen(InboxScreen, { backend, routes: { ItemDetail: null } });
  return { backend, navigation };
}

test('a tap on an entry opens its item', async () => {
  const { navigation } = await renderInbox();

  await pressControl(UNREAD_ENTRY);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ItemDetail', params: subject });
});

test('a tap on an entry marks it read', async () => {
  const { backend } = await renderInbox();

  await pressControl(UNREAD_ENTRY);

  await waitFor(() =>
    expect(backend.getRequests('POST /notifications/read')[0].body).toEqual({ ids: ['first'] }),
  );
});

test('Mark all as read works offline', async () => {
  const { backend } = await renderInbox();
  await screen.findByRole('button', { name: UNREAD_ENTRY });
  await act(async () => backend.setOnline(false));

  await pressControl('Mark all as read');

  expect(
    await screen.findByRole('button', { name: /^Luis Ortega assigned you/ }),
  ).toBeOnTheScreen();
});

test('Retry loads a later page that failed', async () => {
  const backend = createFakeBackend();
  backend.on('GET /notifications', ({ query }) => {
    if (query.cursor) throw new FakeProblem(403, 'forbidden');
    return { data: [notification], nextCursor: 'next', unreadCount: 2 };
  });
  await renderScreen(InboxScreen, { backend });
  await screen.findByRole('button', { name: /Retry/ });
  const olderNotification = { ...notification, id: 'second', itemTitle: 'Hire a van' };
  backend.on('GET /notifications', () => ({ ...buildPage([olderNotification]), unreadCount: 2 }));

  await pressControl(/Retry/);

  expect(await screen.findByText('Hire a van')).toBeOnTheScreen();
});

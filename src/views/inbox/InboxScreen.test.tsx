import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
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

import { act, screen } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID, DEFAULT_USER_ID } from '../../../test/builders';
import {
  buildComment,
  createItemBackend,
  luis,
  marta,
  waitForRequest,
} from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ItemDetailScreen } from './ItemDetailScreen';

const COMMENTS = 'GET /items/{id}/comments';
const ATTACHMENTS = 'GET /items/{id}/attachments';
const MEMBERS = 'GET /projects/{id}/members';
const TAGS = 'GET /projects/{id}/tags';
const EmptyScreen = () => null;

/** Starts the app, goes offline once `lastRoute` was prefetched, and only then opens the item. */
async function openItemOffline(fields, lastRoute, setUp) {
  const item = buildItem(fields);
  const backend = createItemBackend({ items: [item] });
  setUp?.(backend, item);
  const routes = { ItemDetail: ItemDetailScreen };
  const { navigation } = await renderScreen(EmptyScreen, { backend, routes });
  await waitForRequest(backend, lastRoute);
  await act(async () => backend.setOnline(false));
  act(() => navigation.navigate('ItemDetail', { projectId: DEFAULT_PROJECT_ID, itemId: item.id }));
}

test('an item that was never opened shows its comments', async () => {
  await openItemOffline({ commentCount: 1 }, COMMENTS, (backend) =>
    backend.on(COMMENTS, () => buildPage([buildComment()])),
  );

  expect(await screen.findByText('Call the caretaker')).toBeOnTheScreen();
});

test('comments that are not cached are counted', async () => {
  await openItemOffline({ commentCount: 2 }, COMMENTS, (backend) => backend.refuse(COMMENTS, 500));

  expect(await screen.findByText(/^2 comments will load when/)).toBeOnTheScreen();
});

test('files that are not cached are counted', async () => {
  await openItemOffline({ attachmentCount: 1 }, ATTACHMENTS, (backend) =>
    backend.refuse(ATTACHMENTS, 500),
  );

  expect(await screen.findByText(/^1 file will load when/)).toBeOnTheScreen();
});

test('tags that are not cached are counted', async () => {
  await openItemOffline({ tagIds: ['venue', 'budget'] }, 'GET /projects/{id}/items', (backend) =>
    backend.refuse(TAGS, 500),
  );

  expect(await screen.findByRole('button', { name: '2 tags' })).toBeOnTheScreen();
});

test('a deleted tag is not counted', async () => {
  await openItemOffline({ tagIds: ['deleted'] }, TAGS);

  expect(await screen.findByRole('button', { name: 'Add tags' })).toBeOnTheScreen();
});

describe('while the project’s members are not cached', () => {
  const openAssignedNote = (assigneeIds = [luis.userId]) =>
    openItemOffline(
      { type: 'note', status: 'unread', assigneeIds },
      'GET /projects/{id}/items',
      (backend) => backend.refuse(MEMBERS, 500),
    );

  test('an assignee is not called a former member', async () => {
    await openAssignedNote();

    expect(await screen.findByText('Not yet read by someone')).toBeOnTheScreen();
  });

  test('a sentence counts several people', async () => {
    await openAssignedNote([luis.userId, marta.userId]);

    expect(await screen.findByText('Not yet read by 2 people')).toBeOnTheScreen();
  });

  test('assignees are counted', async () => {
    await openAssignedNote();

    expect(await screen.findByRole('button', { name: '1 assignee' })).toBeOnTheScreen();
  });
});

test('an item that was never opened shows the user’s upcoming reminder', async () => {
  await openItemOffline({}, 'GET /projects/{id}/items', (backend, item) => {
    const reminder = {
      id: 'reminder',
      itemId: item.id,
      userId: DEFAULT_USER_ID,
      audience: 'me',
      recipientIds: [DEFAULT_USER_ID],
      fireAt: '2099-03-10T09:00:00Z',
      offsetMinutes: null,
    };
    backend.on('GET /reminders', () => buildPage([reminder]));
  });

  expect(await screen.findByText(/^Some reminders may not show/)).toBeOnTheScreen();
  expect(screen.getByText(/2099/)).toBeOnTheScreen();
});

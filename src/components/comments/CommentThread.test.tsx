import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage } from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { buildComment, luis, renderItemDetail } from '../../../test/itemScreens';

const LIST_ROUTE = 'GET /items/{id}/comments';

const renderThread = (comments, options = {}) =>
  renderItemDetail({
    ...options,
    setUp: (backend) => backend.on(LIST_ROUTE, () => buildPage(comments)),
  });
const typeComment = (text) => fireEvent.changeText(screen.getByLabelText('Write a comment'), text);

test('a comment written offline shows as pending', async () => {
  const { backend } = await renderThread([]);
  act(() => backend.setOnline(false));

  typeComment('On my way');
  await pressControl('Send');

  expect(await screen.findByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('only people who can see the item are offered for a mention', async () => {
  await renderThread([], { item: { assigneeIds: [luis.userId] } });

  typeComment('@');

  const suggestions = screen.getAllByRole('button', { name: /^Mention/ });
  expect(suggestions).toEqual([screen.getByRole('button', { name: 'Mention Luis Ortega' })]);
});

test('a comment past the limit cannot be sent', async () => {
  await renderThread([]);

  typeComment('a'.repeat(4001));

  expect(screen.getByText('Use 4,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('earlier comments load above the newest page', async () => {
  const older = buildComment({ id: 'older', text: 'Comment 1', createdAt: '2027-01-01T08:00:00Z' });
  const newestPage = { data: [buildComment({ text: 'Comment 2' })], nextCursor: 'next' };
  await renderItemDetail({
    setUp: (backend) =>
      backend.on(LIST_ROUTE, ({ query }) => (query.cursor ? buildPage([older]) : newestPage)),
  });

  await pressControl('Show earlier');

  await screen.findByText('Comment 1');
  expect(screen.getAllByText(/^Comment \d/)[0]).toHaveTextContent('Comment 1');
});

test('the owner can delete but not edit someone else’s comment', async () => {
  await renderThread([buildComment({ authorId: luis.userId, authorName: luis.displayName })]);

  await pressControl('Options for Luis Ortega’s comment');

  expect(screen.getByRole('button', { name: 'Edit comment' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete comment' })).toBeEnabled();
});

test('a link in a comment opens', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderThread([buildComment({ text: 'See https://example.com/map' })]);

  await pressControl('https://example.com/map', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/map');
});

test('an activity entry says who changed what', async () => {
  const activity = { status: 'completed', addedAssigneeIds: [luis.userId] };

  await renderThread([buildComment({ kind: 'activity', text: '', activity })]);

  expect(
    await screen.findByText(/^Ana Moreno completed this, assigned Luis Ortega/),
  ).toBeOnTheScreen();
});

test('a conflict entry shows the overwritten text and explains it', async () => {
  await renderThread([
    buildComment({ kind: 'conflict', conflictField: 'title', text: 'Old title' }),
  ]);

  expect(await screen.findByText('Old title')).toBeOnTheScreen();
  expect(screen.getByText(/This title was replaced/)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/interactions';
import { luis, marta, renderItemDetail, waitForRequest } from '../../../test/itemScreens';

const UPDATE_ROUTE = 'PATCH /items/{id}';
const contributorProject = { ownerId: luis.userId, role: 'contributor', visibility: 'transparent' };

test('a private item says who can see it', async () => {
  await renderItemDetail({ item: { assigneeIds: [luis.userId] } });

  expect(screen.getByText('Visible only to you and Luis Ortega')).toBeOnTheScreen();
});

test('opening a note shows who has read it, and does not mark it', async () => {
  const { backend } = await renderItemDetail({
    item: { type: 'note', assigneeIds: [luis.userId, marta.userId], readByIds: [luis.userId] },
  });

  expect(screen.getByText('Read by Luis Ortega · Not yet read by Marta Kim')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as read' })).toBeOnTheScreen();
  expect(backend.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a contributor cannot delete someone else’s item, and is told why', async () => {
  await renderItemDetail({ item: { createdBy: marta.userId }, project: contributorProject });

  await pressControl('More actions');

  expect(screen.getByRole('button', { name: 'Delete task' })).toBeDisabled();
  expect(
    screen.getByText('Only its creator or the project owner can delete it.'),
  ).toBeOnTheScreen();
});

test('undoing "No date" restores the date and the recurrence', async () => {
  const recurrence = { frequency: 'weekly', interval: 1 };
  const dueAt = '2027-03-10T16:00:00Z';
  const { backend, item } = await renderItemDetail({ item: { dueAt, recurrence } });
  await pressControl(/^Date:/);
  await pressControl('No date');
  await waitForRequest(backend, UPDATE_ROUTE);

  await pressControl('Undo');

  await waitForRequest(backend, UPDATE_ROUTE, 2);
  expect(backend.items.get(item.id)).toMatchObject({ dueAt, recurrence });
});

test('an assignee added by someone else while the picker is open stays assigned', async () => {
  const { backend, item } = await renderItemDetail();
  await pressControl('Assign people');
  await act(async () => backend.changeItem({ ...item, assigneeIds: [marta.userId] }));
  await screen.findByText('Marta', { includeHiddenElements: true });

  await pressControl('Luis Ortega', 'checkbox');
  await pressControl('Done');

  await waitForRequest(backend, UPDATE_ROUTE);
  expect(backend.items.get(item.id).assigneeIds).toEqual([marta.userId, luis.userId]);
});

test('a custom repeat sends its interval and weekdays', async () => {
  const { backend } = await renderItemDetail({ item: { dueAt: '2027-03-10T16:00:00Z' } });

  await pressControl('Repeat: Never');
  await pressControl('Custom', 'radio');
  await pressControl('Increase the interval');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Done');

  const { body } = await waitForRequest(backend, UPDATE_ROUTE);
  expect(body.recurrence).toEqual({ frequency: 'weekly', interval: 2, weekdays: [7] });
});

test('closing the date sheet asks before dropping a chosen time', async () => {
  await renderItemDetail({ item: { dueAt: '2027-03-10T16:00:00Z' } });
  await pressControl(/^Date:/);
  fireEvent.changeText(screen.getByLabelText('Due time'), '08:15');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing the repeat sheet asks before dropping a custom repeat', async () => {
  await renderItemDetail({ item: { dueAt: '2027-03-10T16:00:00Z' } });
  await pressControl('Repeat: Never');
  await pressControl('Custom', 'radio');
  await pressControl('Increase the interval');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a tick changes only its own step', async () => {
  const checklist = [
    { id: 'first', text: 'Measure', done: false },
    { id: 'second', text: 'Draw', done: false },
  ];
  const { backend } = await renderItemDetail({ item: { checklist } });

  await pressControl('Draw', 'checkbox');

  expect((await waitForRequest(backend, UPDATE_ROUTE)).body).toEqual({
    checklistOperations: [{ kind: 'update', id: 'second', done: true }],
  });
});

test('an edit of a step names the text that it started from', async () => {
  const checklist = [{ id: 'first', text: 'Measure', done: false }];
  const { backend } = await renderItemDetail({ item: { checklist } });
  await pressControl('Edit Measure');
  fireEvent.changeText(screen.getByLabelText('Step'), 'Measure the stage');

  await pressControl('Done');

  expect((await waitForRequest(backend, UPDATE_ROUTE)).body).toEqual({
    checklistOperations: [
      { kind: 'update', id: 'first', text: 'Measure the stage', baseText: 'Measure' },
    ],
  });
});

test('a step that someone else deletes while it is edited returns with the typed text', async () => {
  const checklist = [{ id: 'first', text: 'Measure', done: false }];
  const { backend, item } = await renderItemDetail({ item: { checklist } });
  await pressControl('Edit Measure');
  fireEvent.changeText(screen.getByLabelText('Step'), 'Measure the stage');
  await act(async () => backend.changeItem({ ...item, checklist: [] }));
  await screen.findByText('Deleted step');

  await pressControl('Done');

  await waitForRequest(backend, UPDATE_ROUTE);
  expect(backend.items.get(item.id).checklist).toMatchObject([{ text: 'Measure the stage' }]);
});

test('a reminder time in the past cannot be added', async () => {
  await renderItemDetail();
  await pressControl('Add a reminder');

  fireEvent.changeText(screen.getByLabelText('Remind date'), '2020-01-01');

  expect(screen.getByText('Choose a reminder time in the future.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add reminder' })).toBeDisabled();
});

test('a typed comment cannot be sent once the item is deleted', async () => {
  const { backend, item } = await renderItemDetail();
  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'A long thought');

  await act(async () => backend.changeItem({ ...item, deletedAt: '2027-03-10T16:00:00Z' }));

  await screen.findByText('This Tak isn’t available');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a typed comment stays on screen when someone else deletes the item', async () => {
  const { backend, item } = await renderItemDetail();
  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'A long thought');

  await act(async () => backend.changeItem({ ...item, deletedAt: '2027-03-10T16:00:00Z' }));

  expect(await screen.findByText('This Tak isn’t available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('A long thought');
});

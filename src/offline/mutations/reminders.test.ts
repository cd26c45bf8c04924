import { DEFAULT_PROJECT_ID as projectId } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { itemMutations } from './items';
import { reminderMutations } from './reminders';

test('a queued reminder whose time has passed is refused alone', async () => {
  const { backend, queue, createItem } = await openTestAccount();
  backend.refuse('POST /items/{id}/reminders', 422, 'validation_failed', [
    { field: 'fireAt', code: 'in_past' },
  ]);
  backend.setOnline(false);
  const title = 'Book the hall';
  const itemId = await createItem(projectId, { type: 'task', title });
  const reminder = { id: 'reminder', projectId, itemId, fireAt: '2020-01-01T09:00:00Z' };
  await queue.enqueue(reminderMutations.create, reminder);
  await queue.enqueue(itemMutations.update, {
    id: itemId,
    projectId,
    title,
    patch: { body: 'Ask for the side room' },
  });

  backend.setOnline(true);
  await queue.flush();

  expect(queue.entries).toMatchObject([{ kind: 'reminder.create', status: 'refused' }]);
  expect(backend.items.get(itemId)).toMatchObject({ title, body: 'Ask for the side room' });
});

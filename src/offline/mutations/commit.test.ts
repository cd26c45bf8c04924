import { DEFAULT_PROJECT_ID as projectId } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { queryKeys } from '../queryKeys';
import { getRows } from '../queryRows';
import { getQuickNoteKey } from '../quickNoteQueries';
import { attachmentMutations, getAttachmentsKey } from './attachments';
import { commentMutations, getCommentsKey } from './comments';
import { filterMutations } from './filters';
import { quickNoteMutations } from './quickNotes';
import { getRemindersKey, reminderMutations } from './reminders';

const row = { id: 'row', projectId, itemId: 'item', recipientIds: [] };

test.each([
  ['comment', commentMutations.create, getCommentsKey(projectId, row.itemId)],
  ['reminder', reminderMutations.create, getRemindersKey(projectId, row.itemId)],
  ['attachment', attachmentMutations.upload, getAttachmentsKey(projectId, row.itemId)],
  ['filter', filterMutations.create, queryKeys.filters],
  ['quick note', quickNoteMutations.create, getQuickNoteKey(projectId, 'list', null)],
])('a saved %s stays listed although its list was never fetched', async (_, mutation, queryKey) => {
  const { account } = await openTestAccount();

  await mutation.commit(account, row, row);

  expect(getRows(account.queryClient.getQueryData(queryKey))).toEqual([row]);
});

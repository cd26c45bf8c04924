import type { Reminder } from '../../api/schema.gen';
import {
  followItemChange,
  type ItemChange,
  type ReminderDraft,
} from '../../utils/reminders/reminderTimes';
import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { mapRows, removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';
import type { ItemChildTarget } from './ItemChildTarget';

type CreateVariables = ItemChildTarget &
  ReminderDraft &
  Pick<Reminder, 'itemTitle' | 'itemType' | 'recipientIds'> & { isSnooze?: boolean };

export function getRemindersKey(projectId: string, itemId: string) {
  return queryKeys.itemResource(projectId, itemId, 'reminders');
}

/**
 * Applies a saved change of an item to the upcoming reminders at once. Their refetch waits
 * for a timer, which does not run in the background, where a stale alert would stay scheduled.
 */
export function updateUpcomingReminders(
  account: Account,
  itemId: string,
  change: ItemChange,
): void {
  const { queryClient, user } = account;
  const upcoming = queryClient.getQueryData<Reminder[]>(queryKeys.upcomingReminders);
  if (!upcoming?.some((reminder) => reminder.itemId === itemId)) return;
  mapRows<Reminder>(queryClient, queryKeys.upcomingReminders, (reminder) =>
    reminder.itemId === itemId ? followItemChange(reminder, change, user.timeZone) : reminder,
  );
}

const create = defineMutation<CreateVariables, Reminder>({
  kind: 'reminder.create',
  operation: 'create',
  describe: ({ itemTitle }) => ({ summary: `Add a reminder to “${itemTitle}”` }),
  apply: (current, variables, { userId }) =>
    current ?? {
      ...variables,
      userId,
      sent: false,
      alertId: `reminder:${variables.id}:${Date.parse(variables.fireAt)}`,
    },
  send: (api, { id, itemId, audience, fireAt, offsetMinutes, isSnooze }) =>
    api.post('/items/{id}/reminders', {
      path: { id: itemId },
      body: {
        id,
        audience,
        isSnooze,
        ...(offsetMinutes === null ? { fireAt } : { offsetMinutes }),
      },
    }),
  commit: ({ queryClient, userId }, reminder, { projectId, itemId }) => {
    upsertRow(queryClient, getRemindersKey(projectId, itemId), reminder, []);
    if (reminder.recipientIds.includes(userId))
      upsertRow(queryClient, queryKeys.upcomingReminders, reminder);
  },
});

const remove = defineMutation<ItemChildTarget, Reminder, void>({
  kind: 'reminder.delete',
  operation: 'delete',
  describe: () => ({ summary: 'Delete a reminder' }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/reminders/{id}', { path: { id } }),
  commit: ({ queryClient }, _, { id, projectId, itemId }) => {
    removeRow(queryClient, getRemindersKey(projectId, itemId), id);
    removeRow(queryClient, queryKeys.upcomingReminders, id);
  },
});

export const reminderMutations = { create, remove };

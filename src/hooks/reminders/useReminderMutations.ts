import type { Item } from '../../api/schema.gen';
import { reminderMutations } from '../../offline/mutations/reminders';
import { getRecipientIds, type ReminderDraft } from '../../utils/reminders/reminderTimes';
import { useAccount } from '../useAccount';

type ReminderItem = Pick<Item, 'id' | 'projectId' | 'title' | 'type' | 'assigneeIds'>;

export function useReminderMutations() {
  const { queue, userId } = useAccount();

  return {
    createReminder: (item: ReminderItem, draft: ReminderDraft) =>
      queue.enqueue(reminderMutations.create, {
        ...draft,
        projectId: item.projectId,
        itemId: item.id,
        itemTitle: item.title,
        itemType: item.type,
        recipientIds: getRecipientIds({ ...draft, userId }, item.assigneeIds),
      }),

    deleteReminder: (item: ReminderItem, id: string) =>
      queue.enqueue(reminderMutations.remove, { id, projectId: item.projectId, itemId: item.id }),
  };
}

import type { Item } from '../../api/schema.gen';
import { showSnackbar } from '../../stores/snackbar';
import {
  createItemPatch,
  createItemRequest,
  resolveReminders,
  type ItemFormValues,
} from '../../utils/items/itemForm';
import { useAttachmentMutations } from '../attachments/useAttachmentMutations';
import { useReminderMutations } from '../reminders/useReminderMutations';
import { useCurrentUser } from '../session/useCurrentUser';
import { useItemMutations } from './useItemMutations';

/** Turns the editor's values into queued mutations. */
export function useSaveItem(projectId: string) {
  const { createItem, updateItem } = useItemMutations();
  const { createReminder, deleteReminder } = useReminderMutations();
  const { attachFiles } = useAttachmentMutations(projectId);
  const { timeZone } = useCurrentUser();

  // The item is saved by now, so a failure here must not invite a second Save.
  async function saveRemindersAndFiles(itemId: string, values: ItemFormValues) {
    const item = { ...values, id: itemId, projectId };
    try {
      for (const reminderId of values.removedReminderIds) await deleteReminder(item, reminderId);
      for (const draft of resolveReminders(values, timeZone)) await createReminder(item, draft);
      await attachFiles(itemId, values.files);
    } catch {
      showSnackbar({
        message: `Saved “${values.title}”, but not all of its reminders and files. Open it to check them.`,
      });
    }
  }

  return {
    async saveNewItem(values: ItemFormValues) {
      const itemId = await createItem(projectId, createItemRequest(values));
      await saveRemindersAndFiles(itemId, values);
    },

    async saveChanges(item: Item, initialValues: ItemFormValues, values: ItemFormValues) {
      const patch = createItemPatch(initialValues, values);
      if (Object.keys(patch).length > 0) await updateItem(item, patch);
      await saveRemindersAndFiles(item.id, values);
    },
  };
}

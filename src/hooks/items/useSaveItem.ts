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
  const { createReminder } = useReminderMutations();
  const { attachFiles } = useAttachmentMutations(projectId);
  const { timeZone } = useCurrentUser();

  return {
    async saveNewItem(values: ItemFormValues) {
      const id = await createItem(projectId, createItemRequest(values));
      // The item is saved now, so a later failure must not invite a second Save.
      try {
        for (const reminder of resolveReminders(values, timeZone)) {
          await createReminder({ ...values, id, projectId }, reminder);
        }
        await attachFiles(id, values.files);
      } catch {
        showSnackbar({
          message: `Saved “${values.title}”, but not all of its reminders and files. Open it to add them again.`,
        });
      }
    },

    async saveChanges(item: Item, initialValues: ItemFormValues, values: ItemFormValues) {
      const patch = createItemPatch(initialValues, values);
      if (Object.keys(patch).length > 0) await updateItem(item, patch);
    },
  };
}

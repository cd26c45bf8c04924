import type { Item } from '../../api/schema.gen';
import { copyFiles, deleteCopies, queueCopies } from '../../offline/queueUploads';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import {
  createItemPatch,
  createItemRequest,
  resolveReminders,
  type ItemFormValues,
} from '../../utils/items/itemForm';
import { useReminderMutations } from '../reminders/useReminderMutations';
import { useCurrentUser } from '../session/useCurrentUser';
import { useAccount } from '../useAccount';
import { useItemMutations } from './useItemMutations';

/** Returns the function that queues the editor's values. Without `item`, it creates `itemId`. */
export function useSaveItem(projectId: string, itemId: string, item: Item | undefined) {
  const account = useAccount();
  const { fileStorage } = useServices();
  const { createItem, updateItem } = useItemMutations();
  const { createReminder, deleteReminder } = useReminderMutations();
  const { timeZone } = useCurrentUser();

  async function queueFields(initialValues: ItemFormValues, values: ItemFormValues) {
    const patch = createItemPatch(initialValues, values);
    if (!item) await createItem(projectId, { ...createItemRequest(values), id: itemId });
    else if (Object.keys(patch).length > 0) await updateItem(item, patch);
  }

  async function queueReminders(values: ItemFormValues) {
    const savedItem = { ...values, id: itemId, projectId };
    for (const reminderId of values.removedReminderIds) await deleteReminder(savedItem, reminderId);
    for (const draft of resolveReminders(values, timeZone)) await createReminder(savedItem, draft);
  }

  return async function saveItem(initialValues: ItemFormValues, values: ItemFormValues) {
    // Copying is slow and can fail, so it comes before anything is queued.
    const copies = await copyFiles(fileStorage, account.userId, values.files);
    try {
      await queueFields(initialValues, values);
    } catch (error) {
      await deleteCopies(fileStorage, copies);
      throw error;
    }

    // The item is saved by now, so a failure here must not invite a second Save.
    try {
      await queueCopies(account, fileStorage, { projectId, itemId }, copies);
      await queueReminders(values);
    } catch {
      showSnackbar({
        message: `Saved “${values.title}”, but not all of its reminders and files. Open it to check them.`,
      });
    }
  };
}

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo } from 'react';

import type { Item } from '../../api/schema.gen';
import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import { moveToDay, pickSchedule, type DayKey, type Schedule } from '../../utils/dates';
import { describeDeletion } from '../../utils/items/deletion';
import { isSameSchedule } from '../../utils/items/scheduleEdits';
import { getStatus } from '../../utils/items/status';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { formatCount } from '../../utils/text';
import { useCurrentUser } from '../session/useCurrentUser';
import { useItemMutations } from './useItemMutations';

async function runWithUndo(
  message: string,
  operation: Promise<unknown>,
  undo: () => Promise<unknown>,
): Promise<boolean> {
  const isSaved = await runReportingErrors(operation);
  const action = { label: 'Undo', onPress: () => void runReportingErrors(undo()) };
  if (isSaved) showSnackbar({ message, action });
  return isSaved;
}

function describeMarking({ type, title }: Item, isMarked: boolean): string {
  if (type === 'note') return `Marked “${title}” as ${isMarked ? 'read' : 'unread'}`;
  return `${isMarked ? 'Completed' : 'Reopened'} “${title}”`;
}

/** The one-step item changes. Each offers Undo, and reports its own failure. */
export function useItemActions() {
  const { updateItem, deleteItem, restoreItem } = useItemMutations();
  const { timeZone } = useCurrentUser();

  return useMemo(() => {
    // Removing the date also ends a recurrence, so Undo restores both.
    const restoreSchedule = (item: Item) =>
      updateItem(item, {
        ...pickSchedule(item),
        ...(item.recurrence && { recurrence: item.recurrence }),
      });

    return {
      async markItem(item: Item, isMarked: boolean) {
        if (isMarked) void notificationAsync(NotificationFeedbackType.Success);
        await runWithUndo(
          describeMarking(item, isMarked),
          updateItem(item, { status: getStatus(item.type, isMarked) }),
          () => updateItem(item, { status: getStatus(item.type, !isMarked) }),
        );
      },

      async rescheduleItem(item: Item, schedule: Schedule) {
        if (isSameSchedule(item, schedule)) return;
        await runWithUndo(`Rescheduled “${item.title}”`, updateItem(item, schedule), () =>
          restoreSchedule(item),
        );
      },

      async moveItemsToDay(items: readonly Item[], day: DayKey) {
        const subject =
          items.length === 1 ? `“${items[0]?.title}”` : formatCount(items.length, 'Tak');
        await runWithUndo(
          `Rescheduled ${subject}`,
          Promise.all(items.map((item) => updateItem(item, moveToDay(item, day, timeZone)))),
          () => Promise.all(items.map(restoreSchedule)),
        );
      },

      /** Resolves with whether the item was deleted. */
      async confirmDelete(item: Item): Promise<boolean> {
        const isConfirmed = await confirmAction({
          title: `Delete this ${item.type}?`,
          message: describeDeletion(item),
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (!isConfirmed) return false;
        return runWithUndo(`Deleted “${item.title}”`, deleteItem(item), () => restoreItem(item));
      },
    };
  }, [updateItem, deleteItem, restoreItem, timeZone]);
}

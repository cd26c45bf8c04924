import { useWatch, type Control } from 'react-hook-form';

import type { Reminder } from '../../../api/schema.gen';
import { useItemField } from '../../../hooks/items/useItemField';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { resolveReminders, type ItemFormValues } from '../../../utils/items/itemForm';
import { followItemDate } from '../../../utils/reminders/reminderTimes';
import { RemindersRow } from '../../reminders/RemindersRow';

interface RemindersFieldProps {
  control: Control<ItemFormValues>;
  projectId: string;
  savedReminders: Reminder[];
}

export function RemindersField({ control, projectId, savedReminders }: RemindersFieldProps) {
  const { timeZone } = useCurrentUser();
  const [type, schedule, assigneeIds] = useWatch({
    control,
    name: ['type', 'schedule', 'assigneeIds'],
  });
  const drafts = useItemField(control, 'reminders');
  const removedIds = useItemField(control, 'removedReminderIds');
  const item = { type, ...schedule, assigneeIds, projectId };

  const retainedReminders = savedReminders
    .filter(({ id }) => !removedIds.value.includes(id))
    .map((reminder) => (reminder.sent ? reminder : followItemDate(reminder, item, timeZone)));
  const addedReminders = resolveReminders({ type, schedule, reminders: drafts.value }, timeZone);

  function removeReminder(reminderId: string) {
    if (drafts.value.some(({ id }) => id === reminderId)) {
      drafts.onChange(drafts.value.filter(({ id }) => id !== reminderId));
    } else {
      removedIds.onChange([...removedIds.value, reminderId]);
    }
  }

  return (
    <RemindersRow
      item={item}
      reminders={[...retainedReminders, ...addedReminders]}
      error={drafts.error}
      onAdd={(reminder) => drafts.onChange([...drafts.value, reminder])}
      onRemove={removeReminder}
    />
  );
}

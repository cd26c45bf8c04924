import type { Item } from '../../api/schema.gen';
import { useReminderMutations } from '../../hooks/reminders/useReminderMutations';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { Local } from '../../offline/types';
import { followItemDate } from '../../utils/reminders/reminderTimes';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { RemindersRow } from './RemindersRow';

export function ItemReminders({ item }: { item: Local<Item> }) {
  const { timeZone } = useCurrentUser();
  const isOnline = useIsOnline();
  const { reminders, error } = useReminders(item.projectId, item.id);
  const { createReminder, deleteReminder } = useReminderMutations();
  // The server moves relative reminders only once a queued date change reaches it.
  const currentReminders = reminders.map((reminder) =>
    item.syncState && !reminder.sent ? followItemDate(reminder, item, timeZone) : reminder,
  );

  const failureNotice = isOnline
    ? 'Couldn’t load the reminders. Pull down to retry.'
    : 'Some reminders may not show offline.';

  return (
    <RemindersRow
      item={item}
      reminders={currentReminders}
      notice={error ? failureNotice : undefined}
      onAdd={(reminder) => void runReportingErrors(createReminder(item, reminder))}
      onRemove={(id) => void runReportingErrors(deleteReminder(item, id))}
    />
  );
}

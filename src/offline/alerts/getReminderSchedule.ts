import type { Reminder } from '../../api/schema.gen';
import { followItemChange } from '../../utils/reminders/reminderTimes';
import type { Account } from '../Account';
import { reminderMutations } from '../mutations/reminders';
import { applyPendingMutations } from '../queue/applyPendingMutations';
import type { ScheduledAlert } from './AlertPresenter';

/** iOS keeps no more than 64 scheduled notifications. */
const MAX_SCHEDULED_COUNT = 60;

/** Applies the item's queued changes. Returns undefined when the reminder no longer fires. */
function followPendingItem(account: Account, reminder: Reminder): Reminder | undefined {
  const pending = account.localItems.getSnapshot().pendingById.get(reminder.itemId);
  if (!pending) return reminder;
  const change = { before: pending.cached, after: pending.local };
  return followItemChange(reminder, change, account.user.timeZone);
}

function toScheduledAlert({ id, projectId, itemId, itemTitle, fireAt }: Reminder): ScheduledAlert {
  const timeMs = Date.parse(fireAt);
  // The server derives the same ID, which is how its push is recognized as a repeat.
  const alertId = `reminder:${id}:${timeMs}`;
  return {
    timeMs,
    alert: { alertId, kind: 'reminder', projectId, itemId, title: itemTitle, body: 'Reminder' },
  };
}

/** Returns the user's next reminders with the queue applied, so that offline changes count too. */
export function getReminderSchedule(account: Account, upcoming: Reminder[]): ScheduledAlert[] {
  const { queue, userId } = account;
  return applyPendingMutations<Reminder>(upcoming, queue.entries, reminderMutations, userId)
    .flatMap((reminder) => followPendingItem(account, reminder) ?? [])
    .filter(({ recipientIds }) => recipientIds.includes(userId))
    .map(toScheduledAlert)
    .filter(({ timeMs }) => timeMs > Date.now())
    .sort((a, b) => a.timeMs - b.timeMs)
    .slice(0, MAX_SCHEDULED_COUNT);
}

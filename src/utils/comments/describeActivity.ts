import type { Activity, ItemSchedule, ItemStatus } from '../../api/schema.gen';
import { formatSchedule, lowercaseAdjacentDayNames, type DateContext } from '../dates';
import { EMPTY_SCHEDULE } from '../items/scheduleEdits';
import { joinNames } from '../joinNames';

const STATUS_PHRASES: Record<ItemStatus, string> = {
  completed: 'completed this',
  open: 'reopened this',
  read: 'marked this as read',
  unread: 'marked this as unread',
};

function describeSchedule(schedule: ItemSchedule, context: DateContext): string {
  const type = schedule.startAt ? 'event' : 'task';
  const label = formatSchedule({ ...EMPTY_SCHEDULE, ...schedule, type }, context);
  return label ? `set the date to ${lowercaseAdjacentDayNames(label)}` : 'removed the date';
}

/** Returns the predicate of an activity sentence, such as "completed this". */
export function describeActivity(
  { status, schedule, addedAssigneeIds = [], removedAssigneeIds = [] }: Activity,
  listNames: (userIds: string[]) => string[],
  context: DateContext,
): string {
  const phrases: string[] = [];
  if (status) phrases.push(STATUS_PHRASES[status]);
  if (schedule) phrases.push(describeSchedule(schedule, context));
  if (addedAssigneeIds.length > 0) {
    phrases.push(`assigned ${joinNames(listNames(addedAssigneeIds))}`);
  }
  if (removedAssigneeIds.length > 0) {
    phrases.push(`unassigned ${joinNames(listNames(removedAssigneeIds))}`);
  }
  return phrases.join(', ');
}

import type { Item, ItemStatus, ItemType } from '../../api/schema.gen';
import {
  formatRelativeDay,
  getItemDays,
  hasEventEnded,
  isOnDay,
  isOverdue,
  lowercaseAdjacentDayNames,
  type DateContext,
} from '../dates';

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  task: 'Task',
  event: 'Event',
  note: 'Note',
};

export function isDone({ status }: Pick<Item, 'status'>): boolean {
  return status === 'completed' || status === 'read';
}

export function getStatus(type: ItemType, done: boolean): ItemStatus {
  if (type === 'note') return done ? 'read' : 'unread';
  return done ? 'completed' : 'open';
}

/** Whether `userId` has marked the item. A note can read as done because its assignees did. */
export function isMarkedBy(item: Item, userId: string): boolean {
  return item.type === 'note' ? item.readByIds.includes(userId) : isDone(item);
}

export function getStatusActionLabel(type: ItemType, isMarked: boolean): string {
  if (type === 'note') return isMarked ? 'Mark as unread' : 'Mark as read';
  return isMarked ? 'Reopen' : 'Mark complete';
}

export type StatusTone = 'success' | 'danger' | 'warning' | 'event' | 'note' | 'textSecondary';

export function getDateTone(item: Item, { today, timeZone }: DateContext): StatusTone {
  if (isDone(item)) return 'textSecondary';
  if (isOverdue(item, today, timeZone)) return 'danger';
  if (item.type === 'event') return 'event';
  return isOnDay(item, today, timeZone) ? 'warning' : 'textSecondary';
}

/** Returns the text and color of the detail screen's status banner. */
export function describeStatus(
  item: Item,
  context: DateContext,
  nowMs: number,
): { label: string; tone: StatusTone } {
  const { today, timeZone } = context;
  if (isDone(item)) return { label: item.type === 'note' ? 'Read' : 'Completed', tone: 'success' };
  if (hasEventEnded(item, nowMs, timeZone)) return { label: 'Ended', tone: 'textSecondary' };

  const status = item.type === 'note' ? 'Unread' : 'Open';
  if (isOverdue(item, today, timeZone)) return { label: `${status} · overdue`, tone: 'danger' };

  const tone = item.type === 'task' ? 'warning' : item.type;
  const days = getItemDays(item, timeZone);
  if (!days) return { label: status, tone };
  const day = formatRelativeDay(days.firstDay < today ? today : days.firstDay, context);
  const dayPhrase = lowercaseAdjacentDayNames(day);
  return { label: `${status} · ${item.type === 'event' ? '' : 'due '}${dayPhrase}`, tone };
}

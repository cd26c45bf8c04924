import type { ItemStatus, ItemType } from '../../api/schema.gen';
import { hasLostAllTags, type FilterRules } from './filterCriteria';

export const TYPE_FILTER_LABELS: Record<ItemType, string> = {
  task: 'Tasks',
  event: 'Events',
  note: 'Notes',
};

export const STATUS_FILTER_LABELS: Record<ItemStatus, string> = {
  open: 'Open',
  completed: 'Completed',
  unread: 'Unread',
  read: 'Read',
};

/** "Tasks, Events · Open · #venue · Assigned to me". */
export function describeFilter(rules: FilterRules): string {
  if (hasLostAllTags(rules)) return 'Matches nothing: its tags were deleted';
  const parts = [
    rules.types.map((type) => TYPE_FILTER_LABELS[type]).join(', '),
    rules.statuses.map((status) => STATUS_FILTER_LABELS[status]).join(', '),
    rules.tagNames.map((name) => `#${name}`).join(', '),
    rules.assignedToMe ? 'Assigned to me' : '',
  ];
  return parts.filter(Boolean).join(' · ') || 'Everything';
}

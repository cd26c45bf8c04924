import type { Item } from '../../api/schema.gen';
import { getItemDays, type DateContext } from '../dates';
import { isDone } from './status';

const SECTION_KEYS = ['overdue', 'past', 'today', 'upcoming', 'undated', 'done'] as const;

export type SectionKey = (typeof SECTION_KEYS)[number];

function getSectionKey(item: Item, { today, timeZone }: DateContext): SectionKey {
  if (isDone(item)) return 'done';
  const days = getItemDays(item, timeZone);
  if (!days) return 'undated';
  if (days.firstDay > today) return 'upcoming';
  if (days.lastDay >= today) return 'today';
  return item.type === 'event' ? 'past' : 'overdue';
}

/** Groups a sorted list by date, keeping its order within each group. Empty groups are omitted. */
export function groupItems<T extends Item>(
  items: readonly T[],
  context: DateContext,
): { key: SectionKey; items: T[] }[] {
  const groups = new Map(SECTION_KEYS.map((key) => [key, [] as T[]]));
  for (const item of items) groups.get(getSectionKey(item, context))?.push(item);
  return [...groups]
    .map(([key, groupedItems]) => ({ key, items: groupedItems }))
    .filter((group) => group.items.length > 0);
}

/** Reports whether the page after the sorted `items` can add to the section. */
export function canSectionGrow(
  key: SectionKey,
  items: readonly Item[],
  context: DateContext,
): boolean {
  const lastItem = items.at(-1);
  if (!lastItem) return true;
  const lastKey = getSectionKey(lastItem, context);
  const lastItemDays = getItemDays(lastItem, context.timeZone);
  // Overdue items are interleaved with the past and running events that began before today.
  if (lastKey !== 'done' && lastItemDays && lastItemDays.firstDay < context.today) return true;
  return SECTION_KEYS.indexOf(key) >= SECTION_KEYS.indexOf(lastKey);
}

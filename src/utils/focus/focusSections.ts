import type { FocusSection, Item } from '../../api/schema.gen';
import { matchesItemFilter, selectItems, type ItemFilter } from '../../offline/items/itemFilter';
import type { Viewer } from '../../offline/types';
import { getDayKey, isOnDay, isOverdue, type DayKey } from '../dates';
import { isDone } from '../items/status';

export interface FocusSections<Row> extends Record<FocusSection, Row[]> {
  /** Overdue and today's items that the default filter excludes. */
  hiddenCount: number;
}

/** An item is the user's own when it is assigned to them, or unassigned and created by them. */
export function isOwnItem(item: Item, userId: string): boolean {
  return item.assigneeIds.length > 0
    ? item.assigneeIds.includes(userId)
    : item.createdBy === userId;
}

function getSection(item: Item, today: DayKey, timeZone: string): FocusSection | null {
  if (isDone(item)) {
    return item.actionedAt && getDayKey(item.actionedAt, timeZone) === today ? 'doneToday' : null;
  }
  if (isOverdue(item, today, timeZone)) return 'overdue';
  return isOnDay(item, today, timeZone) ? 'today' : null;
}

/** Mirrors `GET /focus`. `criteria` is the default filter, or null for the user's own items. */
export function selectFocusSections<Row extends Item>(
  items: Row[],
  criteria: ItemFilter | null,
  viewer: Viewer,
): FocusSections<Row> {
  const today = getDayKey(viewer.now.getTime(), viewer.timeZone);
  const isInScope = (item: Item, section: FocusSection) => {
    if (!criteria) return isOwnItem(item, viewer.userId);
    // A filter for open items would otherwise hide each item as it is completed.
    const status = section === 'doneToday' ? undefined : criteria.status;
    return matchesItemFilter(item, { ...criteria, status }, viewer);
  };

  const rows: Record<FocusSection, Row[]> = { overdue: [], today: [], doneToday: [] };
  let hiddenCount = 0;
  for (const item of items) {
    const section = getSection(item, today, viewer.timeZone);
    if (!section) continue;
    if (isInScope(item, section)) rows[section].push(item);
    else if (criteria && section !== 'doneToday') hiddenCount += 1;
  }

  return {
    overdue: selectItems(rows.overdue, {}, viewer),
    today: selectItems(rows.today, {}, viewer),
    doneToday: selectItems(rows.doneToday, {}, viewer),
    hiddenCount,
  };
}

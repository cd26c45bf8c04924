import type { Item, operations } from '../../api/schema.gen';
import { getItemDate, getItemDays, hasEventEnded } from '../../utils/dates';
import { isDone } from '../../utils/items/status';
import type { Viewer } from '../types';

type ListItemsQuery = NonNullable<operations['listItems']['parameters']['query']>;

/** Values of one field combine by OR, and fields by AND. An empty field selects everything. */
export type ItemFilter = Omit<ListItemsQuery, 'cursor' | 'limit'>;

/** An item's position in list order, as JSON. */
export interface SortPosition {
  isDone: boolean;
  time: number;
  sortKey: number;
  id: string;
}

/** An open task, a note that the viewer has not read, or an open event that has not ended. */
export function isItemOpen(item: Item, { now, timeZone }: Viewer): boolean {
  return !isDone(item) && !hasEventEnded(item, now.getTime(), timeZone);
}

function includesAny<Value>(selected: Value[] | undefined, values: Value[]): boolean {
  return !selected?.length || values.some((value) => selected.includes(value));
}

function overlapsDays(item: Item, { from, to }: ItemFilter, timeZone: string): boolean {
  if (!from && !to) return true;
  const days = getItemDays(item, timeZone);
  return days !== null && (!from || days.lastDay >= from) && (!to || days.firstDay <= to);
}

export function matchesItemFilter(item: Item, filter: ItemFilter, viewer: Viewer): boolean {
  return (
    includesAny(filter.type, [item.type]) &&
    includesAny(filter.status, [item.status]) &&
    includesAny(filter.tagId, item.tagIds) &&
    (!filter.assigneeId || item.assigneeIds.includes(filter.assigneeId)) &&
    (filter.state !== 'done' || isDone(item)) &&
    (filter.state !== 'open' || isItemOpen(item, viewer)) &&
    overlapsDays(item, filter, viewer.timeZone)
  );
}

function computeSortPosition(item: Item): SortPosition {
  const { id, sortKey } = item;
  if (isDone(item)) {
    return { isDone: true, time: -Date.parse(item.actionedAt ?? item.createdAt), sortKey: 0, id };
  }
  const date = getItemDate(item);
  const undatedTime = item.pinned ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  return { isDone: false, time: date ? Date.parse(date) : undatedTime, sortKey, id };
}

const sortPositions = new WeakMap<Item, SortPosition>();

export function getSortPosition(item: Item): SortPosition {
  let position = sortPositions.get(item);
  if (!position) {
    position = computeSortPosition(item);
    sortPositions.set(item, position);
  }
  return position;
}

function compareIds(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The server's order: by date, then newest first; then done items, last actioned first. */
export function compareSortPositions(a: SortPosition, b: SortPosition): number {
  if (a.isDone !== b.isDone) return a.isDone ? 1 : -1;
  return (
    a.time - b.time ||
    a.sortKey - b.sortKey ||
    (a.isDone ? compareIds(b.id, a.id) : compareIds(a.id, b.id))
  );
}

/** Filters and sorts as the server does, so that any list can be answered from cached items. */
export function selectItems<Row extends Item>(
  items: Iterable<Row>,
  filter: ItemFilter,
  viewer: Viewer,
): Row[] {
  return [...items]
    .filter((item) => matchesItemFilter(item, filter, viewer))
    .map((item) => ({ item, position: getSortPosition(item) }))
    .sort((a, b) => compareSortPositions(a.position, b.position))
    .map(({ item }) => item);
}

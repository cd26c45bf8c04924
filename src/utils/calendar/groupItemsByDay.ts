import { getItemDate, getItemDays, type DayKey, type ScheduledItem } from '../dates';

function getStartMs(item: ScheduledItem): number {
  return Date.parse(getItemDate(item) ?? '');
}

/** Lists each item under every one of `days` that it touches: all-day items first, then by time. */
export function groupItemsByDay<Item extends ScheduledItem>(
  items: Item[],
  days: DayKey[],
  timeZone: string,
): Map<DayKey, Item[]> {
  const entries = items
    .flatMap((item) => {
      const range = getItemDays(item, timeZone);
      return range ? [{ item, ...range, startMs: getStartMs(item) }] : [];
    })
    .sort(
      (left, right) =>
        Number(right.item.allDay) - Number(left.item.allDay) || left.startMs - right.startMs,
    );

  return new Map(
    days.map((day) => [
      day,
      entries
        .filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay)
        .map(({ item }) => item),
    ]),
  );
}

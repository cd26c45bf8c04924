import { getMonthStart, type DayKey } from '../dates';

export interface AgendaDays {
  days: DayKey[];
  /** Whether the current month has items before today. */
  hasEarlierDays: boolean;
}

/** Returns the days of `month` that have items. The current month starts at today unless asked. */
export function listAgendaDays(
  itemsByDay: Map<DayKey, unknown[]>,
  month: DayKey,
  today: DayKey,
  includesEarlierDays: boolean,
): AgendaDays {
  const nonEmptyDays = [...itemsByDay]
    .filter(([day, items]) => getMonthStart(day) === month && items.length > 0)
    .map(([day]) => day);
  const firstDay = getMonthStart(today) === month ? today : month;
  const laterDays = nonEmptyDays.filter((day) => day >= firstDay);

  return {
    days: includesEarlierDays ? nonEmptyDays : laterDays,
    hasEarlierDays: laterDays.length < nonEmptyDays.length,
  };
}

import { useMemo } from 'react';

import { createCalendarCriteria } from '../../utils/calendar/calendarCriteria';
import { groupItemsByDay } from '../../utils/calendar/groupItemsByDay';
import { createMonthGrid } from '../../utils/calendar/monthGrid';
import type { DayKey } from '../../utils/dates';
import { useDateContext } from '../dates/useDateContext';
import { useSelectedFilter } from '../filters/useSelectedFilter';
import { useItemList } from '../items/useItemList';

export type CalendarMonth = ReturnType<typeof useCalendarMonth>;

/** Returns a month's grid, and the items of each of its days that the selected chip matches. */
export function useCalendarMonth(projectId: string, month: DayKey, showsTasks: boolean) {
  const { firstWeekday, timeZone } = useDateContext();
  const { filter } = useSelectedFilter(projectId);
  const grid = useMemo(() => createMonthGrid(month, firstWeekday), [month, firstWeekday]);
  const { items, isFetchingFirstPage, error, isIncomplete, refreshData } = useItemList(
    projectId,
    createCalendarCriteria(filter.criteria, grid, showsTasks),
  );
  const itemsByDay = useMemo(
    () => groupItemsByDay(items, grid.weeks.flat(), timeZone),
    [items, grid, timeZone],
  );

  // Cached items may all be on the grid's days of adjacent months, and then say nothing of this one.
  return {
    grid,
    itemsByDay,
    filter,
    isLoading: isFetchingFirstPage,
    error,
    isIncomplete,
    refreshData,
  };
}

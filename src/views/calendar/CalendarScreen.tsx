import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AgendaList } from '../../components/calendar/AgendaList';
import { CalendarOptions } from '../../components/calendar/CalendarOptions';
import { CalendarToolbar, type CalendarMode } from '../../components/calendar/CalendarToolbar';
import { DaySheet } from '../../components/calendar/DaySheet';
import { EmptyAgenda } from '../../components/calendar/EmptyAgenda';
import { MonthView } from '../../components/calendar/MonthView';
import { FilterChipBar } from '../../components/filters/FilterChipBar';
import { QuickAddButton } from '../../components/quickAdd/QuickAddButton';
import { Banner, Screen } from '../../components/ui';
import { useCalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useProjectId } from '../../hooks/projects/useProjectId';
import { useTheme } from '../../theme';
import { listAgendaDays } from '../../utils/calendar/agendaDays';
import { addMonthsToKey, getMonthStart, type DayKey } from '../../utils/dates';

/** In a lower window, in points, a whole month leaves no room for the first row of the agenda. */
const MIN_HEIGHT_FOR_WHOLE_MONTH = 760;

export function CalendarScreen() {
  const { colors } = useTheme();
  const projectId = useProjectId();
  const { today } = useDateContext();
  const currentMonth = getMonthStart(today);
  const [month, setMonth] = useState(currentMonth);
  const [mode, setMode] = useState<CalendarMode>('month');
  const [showsTasks, setShowsTasks] = useState(false);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const isGridCollapsible = useWindowDimensions().height < MIN_HEIGHT_FOR_WHOLE_MONTH;
  const [isGridExpanded, setIsGridExpanded] = useState(false);
  // An expanded grid reaches under the floating button. A tap on a day adds an event as well.
  const isGridFillingScreen = mode === 'month' && isGridCollapsible && isGridExpanded;
  const [sheet, setSheet] = useState<{ day: DayKey; autoFocus: boolean } | null>(null);
  const calendar = useCalendarMonth(projectId, month, showsTasks);
  const { grid, itemsByDay, filter } = calendar;
  const agenda = listAgendaDays(itemsByDay, month, today, showsEarlierDays);
  const defaultDay = month === currentMonth ? today : month;

  const addEvent = (day: DayKey) => setSheet({ day, autoFocus: true });
  const shiftMonth = useCallback(
    (monthCount: number) => setMonth((current) => addMonthsToKey(current, monthCount)),
    [],
  );
  // The keyboard would cover the items of a day that has any.
  const openDay = useCallback(
    (day: DayKey) => setSheet({ day, autoFocus: !itemsByDay.get(day)?.length }),
    [itemsByDay],
  );

  function getListAction() {
    if (month !== currentMonth) {
      return { label: 'Back to today', onPress: () => setMonth(currentMonth) };
    }
    if (!agenda.hasEarlierDays) return undefined;
    return {
      label: showsEarlierDays ? 'Hide earlier days' : 'Earlier days',
      onPress: () => setShowsEarlierDays(!showsEarlierDays),
    };
  }

  const listHeader = (
    <>
      <View style={{ backgroundColor: colors.chrome }}>
        {mode === 'month' && (
          <MonthView
            grid={grid}
            collapsedDay={isGridCollapsible && !isGridExpanded ? defaultDay : undefined}
            itemsByDay={itemsByDay}
            onShiftMonth={shiftMonth}
            onPressDay={openDay}
          />
        )}
        <CalendarOptions
          action={getListAction()}
          showsTasks={filter.criteria.type ? undefined : showsTasks}
          onChangeShowsTasks={setShowsTasks}
          isGridExpanded={mode === 'month' && isGridCollapsible ? isGridExpanded : undefined}
          onChangeGridExpanded={setIsGridExpanded}
        />
      </View>
      {calendar.isIncomplete && !calendar.error && (
        <Banner icon="alert-circle-outline" message="Showing only what’s saved on this phone." />
      )}
    </>
  );

  return (
    <Screen>
      <FilterChipBar projectId={projectId} />
      <CalendarToolbar month={month} mode={mode} onShiftMonth={shiftMonth} onChangeMode={setMode} />
      <AgendaList
        calendar={calendar}
        days={agenda.days}
        header={listHeader}
        emptyState={
          <EmptyAgenda
            calendar={calendar}
            hasEarlierDays={agenda.hasEarlierDays}
            isCompact={mode === 'month'}
            onAddEvent={() => addEvent(defaultDay)}
          />
        }
        onAddEvent={addEvent}
      />
      {!isGridFillingScreen && (
        <QuickAddButton projectId={projectId} type="event" day={defaultDay} />
      )}
      {sheet && (
        <DaySheet
          {...sheet}
          projectId={projectId}
          items={itemsByDay.get(sheet.day) ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

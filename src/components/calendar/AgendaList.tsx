import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { CalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { spacing } from '../../theme';
import type { AgendaDays } from '../../utils/calendar/agendaDays';
import {
  countDaysBetween,
  formatDay,
  formatMonth,
  formatRelativeDay,
  formatWeekday,
  type DayKey,
} from '../../utils/dates';
import { ItemSectionList, type ItemListRow, type ItemSection } from '../items/ItemSectionList';
import { EmptyState, ErrorState, SkeletonRows, TextButton } from '../ui';

/** Built-in chips under which an empty month really has no events. */
const UNRESTRICTIVE_CHIP_IDS = ['open', 'events', 'all'];

interface AgendaListProps {
  calendar: CalendarMonth;
  agenda: AgendaDays;
  header: ReactElement;
  onAddEvent: (day: DayKey) => void;
}

function EmptyAgenda({ calendar, agenda }: Pick<AgendaListProps, 'calendar' | 'agenda'>) {
  const { grid, filter, isLoading, error, refresh } = calendar;
  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (error) return <ErrorState inline message={getErrorMessage(error)} onRetry={refresh} />;

  const isFiltered = !UNRESTRICTIVE_CHIP_IDS.includes(filter.id);
  return (
    <EmptyState
      inline
      drawing={isFiltered ? 'filter' : 'calendar'}
      title={`Nothing ${agenda.hasEarlierDays ? 'more ' : ''}in ${formatMonth(grid.month)}`}
      message={isFiltered ? `No dates here match “${filter.name}”.` : 'Tap + to add an event.'}
    />
  );
}

export function AgendaList({ calendar, agenda, header, onAddEvent }: AgendaListProps) {
  const dateContext = useDateContext();
  const listRef = useRef<FlashListRef<ItemListRow>>(null);
  const { month } = calendar.grid;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [month]);

  /** "Today" beside "Wed 10 March", or "Friday" beside "12 March". */
  function createSection(day: DayKey): ItemSection {
    const hasRelativeName = Math.abs(countDaysBetween(dateContext.today, day)) <= 1;
    const weekday = hasRelativeName ? 'short' : undefined;
    const detail = formatDay(day, dateContext, { weekday, month: 'long' });
    return {
      key: day,
      title: hasRelativeName ? formatRelativeDay(day, dateContext) : formatWeekday(day, 'long'),
      color: day === dateContext.today ? 'success' : undefined,
      detail,
      items: calendar.itemsByDay.get(day) ?? [],
      impliedDay: day,
      footer: (
        <TextButton
          icon="add"
          label="New event"
          aria-label={`New event on ${detail}`}
          onPress={() => onAddEvent(day)}
          style={styles.addLink}
        />
      ),
    };
  }

  return (
    <ItemSectionList
      ref={listRef}
      sections={agenda.days.map(createSection)}
      onRefresh={calendar.refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyAgenda calendar={calendar} agenda={agenda} />}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the link with the titles of the rows.
  addLink: { justifyContent: 'flex-start', paddingLeft: spacing.gutter + spacing.xxl },
});

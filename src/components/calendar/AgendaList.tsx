import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { spacing } from '../../theme';
import {
  countDaysBetween,
  formatDay,
  formatRelativeDay,
  formatWeekday,
  type DayKey,
} from '../../utils/dates';
import { ItemSectionList, type ItemListRow, type ItemSection } from '../items/ItemSectionList';
import { TextButton } from '../ui';

interface AgendaListProps {
  calendar: CalendarMonth;
  days: DayKey[];
  header: ReactElement;
  emptyState: ReactElement;
  onAddEvent: (day: DayKey) => void;
}

export function AgendaList({ calendar, days, header, emptyState, onAddEvent }: AgendaListProps) {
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
      sections={days.map(createSection)}
      onRefresh={calendar.refreshData}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the link with the titles of the rows.
  addLink: { justifyContent: 'flex-start', paddingLeft: spacing.gutter + spacing.xxl },
});

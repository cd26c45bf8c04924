import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { CalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { sizes, spacing } from '../../theme';
import { formatMonth } from '../../utils/dates';
import { EmptyState, SkeletonRows, Text, TextButton, type EmptyStateProps } from '../ui';

/** Built-in chips under which an empty month really has no events. */
const UNRESTRICTIVE_CHIP_IDS = ['open', 'events', 'all'];

interface EmptyAgendaProps {
  calendar: CalendarMonth;
  hasEarlierDays: boolean;
  /** Omits the drawing, for the small space under the month grid. */
  isCompact: boolean;
  onAddEvent: () => void;
}

function describeState({
  calendar,
  hasEarlierDays,
  onAddEvent,
}: EmptyAgendaProps): EmptyStateProps {
  const { grid, filter, error, refreshData } = calendar;
  if (error) {
    return {
      drawing: 'error',
      title: 'That didn’t load',
      message: getErrorMessage(error),
      action: { label: 'Retry', onPress: refreshData },
    };
  }

  const title = `Nothing ${hasEarlierDays ? 'more ' : ''}in ${formatMonth(grid.month)}`;
  return UNRESTRICTIVE_CHIP_IDS.includes(filter.id)
    ? { drawing: 'calendar', title, action: { label: 'New event', onPress: onAddEvent } }
    : { drawing: 'filter', title, message: `No dates here match “${filter.name}”.` };
}

export function EmptyAgenda(props: EmptyAgendaProps) {
  if (props.calendar.isLoading) return <SkeletonRows rowCount={3} />;
  const state = describeState(props);
  if (!props.isCompact) return <EmptyState inline {...state} />;

  return (
    <View style={styles.compact}>
      <Text role="heading" weight="semiBold" align="center">
        {state.title}
      </Text>
      {!!state.message && (
        <Text variant="secondary" color="textSecondary" align="center">
          {state.message}
        </Text>
      )}
      {state.action && <TextButton {...state.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingHorizontal: sizes.touchTarget,
  },
});

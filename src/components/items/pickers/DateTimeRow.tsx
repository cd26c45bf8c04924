import { View } from 'react-native';

import { useDateContext } from '../../../hooks/dates/useDateContext';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, spacing } from '../../../theme';
import {
  changeValueDay,
  createInstant,
  formatDay,
  formatTime,
  getTimeOfDay,
  getValueDay,
} from '../../../utils/dates';
import { FieldError, Icon, Text, type IconName } from '../../ui';
import { ChipGroup } from '../ChipGroup';

interface DateTimeRowProps {
  label: string;
  icon: IconName;
  /** An instant, or an all-day value when `allDay` is set. */
  value: string;
  allDay?: boolean;
  error?: string;
  onChange: (value: string) => void;
}

/** Edits the day and the time of one value separately, in the user's saved zone. */
export function DateTimeRow({
  label,
  icon,
  value,
  allDay = false,
  error,
  onChange,
}: DateTimeRowProps) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const context = useDateContext();
  const { timeZone } = context;
  const day = getValueDay(value, allDay, timeZone);

  return (
    <View style={styles.row}>
      <ChipGroup>
        <View style={styles.label}>
          <Icon name={icon} color={error ? 'danger' : 'textSecondary'} />
          <Text color={error ? 'danger' : 'text'}>{label}</Text>
        </View>
        <ChipGroup>
          <DateTimePicker
            mode="date"
            label={`${label} date`}
            value={day}
            displayValue={formatDay(day, context, { weekday: 'short' })}
            locale={context}
            onChange={(nextDay) => onChange(changeValueDay(value, allDay, nextDay, timeZone))}
          />
          {!allDay && (
            <DateTimePicker
              mode="time"
              label={`${label} time`}
              value={getTimeOfDay(value, timeZone)}
              displayValue={formatTime(value, context)}
              locale={context}
              onChange={(time) => onChange(createInstant(day, time, timeZone))}
            />
          )}
        </ChipGroup>
      </ChipGroup>
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: {
    flexGrow: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  error: { paddingBottom: spacing.sm },
}));

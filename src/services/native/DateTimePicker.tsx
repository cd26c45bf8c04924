import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../itemServices';

// The system picker runs in the device's zone and edits only a wall-clock value, which the caller
// places in the saved zone. Noon and this reference day keep that value out of any DST gap.
function parseValue(mode: DateTimePickerProps['mode'], value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`);
}

export function DateTimePicker({
  mode,
  label,
  value,
  displayValue,
  locale,
  onChange,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const pickerOptions = {
    mode,
    value: parseValue(mode, value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  if (Platform.OS === 'android') {
    const openDialog = () =>
      DateTimePickerAndroid.open({
        ...pickerOptions,
        is24Hour: locale.uses24HourClock,
        firstDayOfWeek: locale.firstWeekday,
      });
    return (
      <Chip label={displayValue} aria-label={`${label}, ${displayValue}`} onPress={openDialog} />
    );
  }

  return (
    <SystemPicker
      {...pickerOptions}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

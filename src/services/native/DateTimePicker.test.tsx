import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options of the system picker: a view on iOS, and a dialog after a tap on Android. */
function openSystemPicker(props) {
  const locale = { uses24HourClock: true, firstWeekday: 1 };
  render(<DateTimePicker label="Due" displayValue="value" locale={locale} {...props} />);
  if (Platform.OS === 'ios') return SystemPicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Due, value' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the system picker opens on the given calendar date', () => {
  const { value } = openSystemPicker({ mode: 'date', value: '2027-05-14' });

  expect([value.getFullYear(), value.getMonth(), value.getDate()]).toEqual([2027, 4, 14]);
});

test.each([
  ['date', '2027-05-14', '2027-05-20'],
  ['time', '09:00', '23:45'],
])('a chosen %s is reported as a wall-clock value', (mode, value, expected) => {
  const onChange = jest.fn();

  openSystemPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 4, 20, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expected);
});

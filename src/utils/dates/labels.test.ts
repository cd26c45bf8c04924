import { createDateLocale } from './dateLocale';
import {
  formatDayRange,
  formatRelativeDay,
  formatSchedule,
  formatTimeAgo,
  lowercaseAdjacentDayNames,
} from './labels';

const today = '2027-03-10';
const britishContext = {
  ...createDateLocale({ regionCode: 'GB', uses24hourClock: true, firstWeekday: 2 }),
  timeZone: 'Europe/London',
  today,
};
const americanContext = {
  ...createDateLocale({ regionCode: 'US', uses24hourClock: false, firstWeekday: 1 }),
  timeZone: 'America/Denver',
  today,
};
const event = {
  type: 'event',
  dueAt: null,
  startAt: '2027-03-16T18:30:00Z',
  endAt: '2027-03-16T19:30:00Z',
  allDay: false,
};

test.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-12', 'Friday'],
  ['2027-03-18', 'Thu 18 Mar'],
  ['2028-01-03', 'Mon 3 Jan 2028'],
])('%s is labelled %s', (day, expected) => {
  expect(formatRelativeDay(day, britishContext)).toBe(expected);
});

test('labels follow the saved zone, the clock and the date order', () => {
  expect(formatSchedule(event, britishContext)).toBe('Tue 16 Mar, 18:30 – 19:30');
  expect(formatSchedule(event, americanContext)).toBe('Tue, Mar 16, 12:30 PM – 1:30 PM');
});

test('the implied day is left out of a label', () => {
  expect(formatSchedule(event, britishContext, '2027-03-16')).toBe('18:30 – 19:30');
});

test('an all-day event of several days names its inclusive end', () => {
  const dates = { startAt: '2027-03-11T00:00:00Z', endAt: '2027-03-12T00:00:00Z', allDay: true };

  expect(formatSchedule({ ...event, ...dates }, americanContext)).toBe('Tomorrow – Friday');
});

test('a range within one month names the month once', () => {
  expect(formatDayRange('2027-03-08', '2027-03-14', britishContext)).toBe('8 – 14 March');
  expect(formatDayRange('2027-03-08', '2027-03-14', americanContext)).toBe('March 8 – 14');
});

test('the first weekday comes from the device', () => {
  expect([britishContext.firstWeekday, americanContext.firstWeekday]).toEqual([1, 0]);
});

test.each([
  [0, 'just now'],
  [5, '5 min ago'],
  [180, '3 h ago'],
  [1440, '1 day ago'],
])('%i minutes ago is labelled %s', (minutes, expected) => {
  expect(formatTimeAgo(0, minutes * 60_000)).toBe(expected);
});

test.each([
  ['Yesterday, 12:00', 'yesterday, 12:00'],
  ['Today – Tomorrow', 'today – tomorrow'],
  ['Friday', 'Friday'],
])('“%s” reads “%s” inside a sentence', (label, expected) => {
  expect(lowercaseAdjacentDayNames(label)).toBe(expected);
});

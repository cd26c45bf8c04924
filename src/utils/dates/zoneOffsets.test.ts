import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getOffsetMinutes } from './zoneOffsets';

jest.mock('@date-fns/tz', () => ({
  tzOffset: jest.fn(jest.requireActual('@date-fns/tz').tzOffset),
}));

const listTimes = (count, intervalMs) =>
  Array.from({ length: count }, (_, index) => Date.parse('2027-01-01') + index * intervalMs);

test.each([
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 60, 120],
  ['America/St_Johns', '2027-11-07T04:30:00Z', -150, -210],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z', 630, 660],
])('the offset of %s changes exactly at %s', (timeZone, transition, before, after) => {
  const timeMs = Date.parse(transition);

  expect(getOffsetMinutes(timeMs - 1, timeZone)).toBe(before);
  expect(getOffsetMinutes(timeMs, timeZone)).toBe(after);
});

test('a change of offset that lasts only five weeks is found', () => {
  const times = listTimes(730, millisecondsInDay);

  const offsets = times.map((timeMs) => getOffsetMinutes(timeMs, 'Africa/Casablanca'));

  expect(offsets).toEqual(times.map((timeMs) => tzOffset('Africa/Casablanca', new Date(timeMs))));
});

test('every hour of a year costs under 60 Intl calls', () => {
  tzOffset.mockClear();

  for (const timeMs of listTimes(8760, millisecondsInHour))
    getOffsetMinutes(timeMs, 'Europe/Madrid');

  expect(tzOffset.mock.calls.length).toBeLessThan(60);
});

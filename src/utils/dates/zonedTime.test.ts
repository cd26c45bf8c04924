import { createInstant, getTimeOfDay } from './zonedTime';

test('wall-clock times are exact on both sides of a DST transition', () => {
  expect(getTimeOfDay('2027-03-28T00:59:00Z', 'Europe/Berlin')).toBe('01:59');
  expect(getTimeOfDay('2027-03-28T01:00:00Z', 'Europe/Berlin')).toBe('03:00');
});

test.each([
  ['2027-03-10', '00:00', 'Pacific/Pago_Pago', '2027-03-10T11:00:00.000Z'],
  ['2027-03-10', '00:00', 'Pacific/Kiritimati', '2027-03-09T10:00:00.000Z'],
  ['2027-03-10', '09:00', 'Asia/Kolkata', '2027-03-10T03:30:00.000Z'],
  ['2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00:00.000Z'],
  ['2027-10-31', '03:00', 'Europe/Berlin', '2027-10-31T02:00:00.000Z'],
])('%s %s in %s is %s', (day, time, timeZone, expected) => {
  expect(createInstant(day, time, timeZone)).toBe(expected);
});

test.each([
  ['2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00.000Z'],
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
])('the repeated time %s %s in %s is its first occurrence', (day, time, timeZone, expected) => {
  expect(createInstant(day, time, timeZone)).toBe(expected);
});

test.each([
  ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  ['2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
])('the skipped time %s %s in %s moves forward', (day, time, timeZone, expected) => {
  expect(createInstant(day, time, timeZone)).toBe(expected);
});

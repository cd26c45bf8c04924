import { listDays } from '../dates';
import { groupItemsByDay } from './groupItemsByDay';

const MARCH = listDays('2027-03-01', 31);

function buildEvent(startAt, endAt, allDay = false) {
  return { type: 'event', dueAt: null, startAt, endAt, allDay };
}

function listNonEmptyDays(item, timeZone, days = MARCH) {
  return [...groupItemsByDay([item], days, timeZone)]
    .filter(([, items]) => items.length > 0)
    .map(([day]) => day);
}

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'Asia/Kolkata'])(
  'an all-day event keeps its dates and its inclusive end in %s',
  (timeZone) => {
    const event = buildEvent('2027-03-10T00:00:00Z', '2027-03-11T00:00:00Z', true);

    expect(listNonEmptyDays(event, timeZone)).toEqual(['2027-03-10', '2027-03-11']);
  },
);

test.each([
  ['Pacific/Pago_Pago', '2027-03-10T10:15:00Z', '2027-03-09'],
  ['Pacific/Kiritimati', '2027-03-10T10:15:00Z', '2027-03-11'],
  ['Asia/Kolkata', '2027-03-10T18:29:00Z', '2027-03-10'],
  ['Asia/Kolkata', '2027-03-10T18:30:00Z', '2027-03-11'],
])('in %s an event at %s falls on %s', (timeZone, instant, expected) => {
  expect(listNonEmptyDays(buildEvent(instant, instant), timeZone)).toEqual([expected]);
});

test.each([
  ['2027-03-28', '2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z'],
  ['2027-10-31', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z'],
])('midnight to midnight on the DST change of %s is one day', (day, startAt, endAt) => {
  const days = listDays('2027-03-01', 300);

  expect(listNonEmptyDays(buildEvent(startAt, endAt), 'Europe/Berlin', days)).toEqual([day]);
});

test('an event longer than the range occupies every day of it', () => {
  const event = buildEvent('2020-01-01T09:00:00Z', '2090-01-01T09:00:00Z');

  expect(listNonEmptyDays(event, 'UTC')).toEqual(MARCH);
});

test('a day lists all-day items first, then the others by time', () => {
  const late = buildEvent('2027-03-10T05:00:00Z', '2027-03-10T06:00:00Z');
  const early = { type: 'task', dueAt: '2027-03-09T22:00:00Z', allDay: false };
  const allDay = buildEvent('2027-03-10T00:00:00Z', '2027-03-10T00:00:00Z', true);

  const itemsByDay = groupItemsByDay([late, early, allDay], MARCH, 'Asia/Tokyo');

  expect(itemsByDay.get('2027-03-10')).toEqual([allDay, early, late]);
});

test('a month of 2,000 events loses none', () => {
  const events = Array.from({ length: 2000 }, (_, index) => {
    const day = MARCH[index % MARCH.length];
    return buildEvent(`${day}T09:00:00Z`, `${day}T10:00:00Z`);
  });

  const itemsByDay = groupItemsByDay(events, MARCH, 'Europe/Berlin');

  expect([...itemsByDay.values()].flat()).toHaveLength(2000);
});

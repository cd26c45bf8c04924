import { getItemDays, hasEventEnded, isOnDay, isOverdue, moveToDay } from './schedule';
import { createInstant, getDayKey } from './zonedTime';

const undatedTask = { type: 'task', dueAt: null, startAt: null, endAt: null, allDay: false };
const createTask = (dueAt, allDay = false) => ({ ...undatedTask, dueAt, allDay });
const createEvent = (startAt, endAt, allDay = false) => ({
  ...undatedTask,
  type: 'event',
  startAt,
  endAt,
  allDay,
});

describe.each(['America/Denver', 'Asia/Tokyo'])('a date-only due date in %s', (timeZone) => {
  const task = createTask('2027-05-14T00:00:00Z', true);
  const isOverdueAt = (day, time) =>
    isOverdue(task, getDayKey(createInstant(day, time, timeZone), timeZone), timeZone);

  test('stays on its calendar date', () => {
    expect(getItemDays(task, timeZone)).toEqual({ firstDay: '2027-05-14', lastDay: '2027-05-14' });
  });

  test('is overdue only after that local day', () => {
    expect(isOverdueAt('2027-05-14', '23:59')).toBe(false);
    expect(isOverdueAt('2027-05-15', '00:00')).toBe(true);
  });
});

test('changing the day keeps the time', () => {
  const mondayTask = createTask('2027-03-08T16:00:00Z');

  expect(moveToDay(mondayTask, '2027-03-09', 'Europe/Berlin').dueAt).toBe(
    '2027-03-09T16:00:00.000Z',
  );
});

test('changing the day across a DST change keeps the local time', () => {
  const task = createTask('2027-03-21T08:00:00Z');

  expect(moveToDay(task, '2027-03-28', 'Europe/Berlin').dueAt).toBe('2027-03-28T07:00:00.000Z');
});

test('moving an event keeps its length', () => {
  const event = createEvent('2027-04-06T00:00:00Z', '2027-04-08T00:00:00Z', true);

  expect(moveToDay(event, '2027-04-10', 'America/Denver')).toMatchObject({
    startAt: '2027-04-10T00:00:00.000Z',
    endAt: '2027-04-12T00:00:00.000Z',
  });
});

test('an undated task moved to a day becomes date-only', () => {
  expect(moveToDay(undatedTask, '2027-03-09', 'Asia/Tokyo')).toMatchObject({
    dueAt: '2027-03-09T00:00:00.000Z',
    allDay: true,
  });
});

test('an event that ends at midnight does not touch the next day', () => {
  const event = createEvent('2027-03-10T21:00:00Z', '2027-03-10T23:00:00Z');

  expect(isOnDay(event, '2027-03-11', 'Europe/Berlin')).toBe(false);
});

test('an ended event is not overdue', () => {
  const event = createEvent('2027-03-01T09:00:00Z', '2027-03-01T10:00:00Z');

  expect(isOverdue(event, '2027-03-10', 'UTC')).toBe(false);
});

test('an all-day event ends after its last local day', () => {
  const event = createEvent('2027-04-06T00:00:00Z', '2027-04-06T00:00:00Z', true);

  expect(hasEventEnded(event, Date.parse('2027-04-07T05:59:00Z'), 'America/Denver')).toBe(false);
  expect(hasEventEnded(event, Date.parse('2027-04-07T06:00:00Z'), 'America/Denver')).toBe(true);
});

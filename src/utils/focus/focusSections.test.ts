import { buildItem, DEFAULT_USER_ID } from '../../../test/builders';
import { selectFocusSections } from './focusSections';

const DUE_ON_10_MARCH = { dueAt: '2027-03-10T00:00:00Z', allDay: true };

function selectSections(
  items,
  { now = '2027-03-10T12:00:00Z', timeZone = 'UTC', criteria = null } = {},
) {
  return selectFocusSections(items, criteria, {
    userId: DEFAULT_USER_ID,
    timeZone,
    now: new Date(now),
  });
}

function getSection(fields, options) {
  const sections = selectSections([buildItem(fields)], options);
  return ['overdue', 'today', 'doneToday'].find((key) => sections[key].length > 0) ?? null;
}

test.each([
  ['Pacific/Pago_Pago', '2027-03-10T10:59:00Z', null],
  ['Pacific/Pago_Pago', '2027-03-11T10:59:00Z', 'today'],
  ['Pacific/Pago_Pago', '2027-03-11T11:00:00Z', 'overdue'],
  ['Pacific/Kiritimati', '2027-03-09T10:00:00Z', 'today'],
  ['Pacific/Kiritimati', '2027-03-10T10:00:00Z', 'overdue'],
  ['Asia/Kolkata', '2027-03-10T18:29:00Z', 'today'],
  ['Asia/Kolkata', '2027-03-10T18:30:00Z', 'overdue'],
])('in %s at %s, a task due on 10 March is in section %s', (timeZone, now, expected) => {
  expect(getSection(DUE_ON_10_MARCH, { timeZone, now })).toBe(expected);
});

test.each([
  ['2027-03-27T23:00:00Z', '2027-03-28T21:59:00Z', 'today'],
  ['2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z', 'overdue'],
  ['2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z', 'today'],
  ['2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z', 'overdue'],
])('across a DST change, a task due %s is at %s in section %s', (dueAt, now, expected) => {
  expect(getSection({ dueAt }, { timeZone: 'Europe/Berlin', now })).toBe(expected);
});

test('an event that ended yesterday is not overdue', () => {
  const event = { type: 'event', startAt: '2027-03-09T09:00:00Z', endAt: '2027-03-09T10:00:00Z' };

  expect(getSection(event)).toBeNull();
});

test('an event of several days is listed on each of them', () => {
  const event = { type: 'event', startAt: '2027-03-08T09:00:00Z', endAt: '2027-03-12T10:00:00Z' };

  expect(getSection(event)).toBe('today');
});

test('a done item is listed only on the day of its completion', () => {
  expect(getSection({ status: 'completed', actionedAt: '2027-03-10T00:00:00Z' })).toBe('doneToday');
  expect(getSection({ status: 'completed', actionedAt: '2027-03-09T23:59:00Z' })).toBeNull();
});

test.each([
  [{ assigneeIds: [DEFAULT_USER_ID], createdBy: 'luis' }, 'today'],
  [{ assigneeIds: [], createdBy: DEFAULT_USER_ID }, 'today'],
  [{ assigneeIds: ['luis'], createdBy: DEFAULT_USER_ID }, null],
  [{ assigneeIds: [], createdBy: 'luis' }, null],
])('without a default filter, %j is in section %s', (fields, expected) => {
  expect(getSection({ ...DUE_ON_10_MARCH, ...fields })).toBe(expected);
});

test('the hidden count covers only what is due and excluded by the default filter', () => {
  const items = [buildItem(DUE_ON_10_MARCH), buildItem({ dueAt: '2027-03-20T09:00:00Z' })];

  expect(selectSections(items, { criteria: { type: ['event'] } }).hiddenCount).toBe(1);
});

test('a default filter for open items still shows what was done today', () => {
  const fields = { status: 'completed', actionedAt: '2027-03-10T09:00:00Z' };

  expect(getSection(fields, { criteria: { status: ['open'] } })).toBe('doneToday');
});

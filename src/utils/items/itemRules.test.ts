import { buildItem } from '../../../test/builders';
import { createMoveOperation, findDropIndex } from './checklist';
import { describeDeletion } from './deletion';
import { canSeeItem } from './permissions';
import { formatRecurrence } from './recurrence';
import { changeAllDay, convertSchedule, listDayPresets } from './scheduleEdits';
import { canSectionGrow, groupItems } from './sections';
import { describeStatus } from './status';

const context = { timeZone: 'America/Denver', today: '2027-03-10', uses24HourClock: true };
const nowMs = Date.parse('2027-03-10T19:00:00Z');
const buildEvent = (startAt, endAt) => buildItem({ type: 'event', startAt, endAt });

test.each([
  ['overdue', buildItem({ dueAt: '2027-03-10T06:59:00Z' })],
  ['today', buildItem({ dueAt: '2027-03-10T00:00:00Z', allDay: true })],
  ['today', buildEvent('2027-03-08T18:00:00Z', '2027-03-12T18:00:00Z')],
  ['past', buildEvent('2027-03-08T18:00:00Z', '2027-03-08T19:00:00Z')],
  ['upcoming', buildItem({ dueAt: '2027-03-11T07:00:00Z' })],
  ['undated', buildItem()],
  ['done', buildItem({ dueAt: '2027-03-01T12:00:00Z', status: 'completed' })],
])('row %#: the item is grouped as %s in the saved zone', (expectedKey, item) => {
  expect(groupItems([item], context)).toEqual([{ key: expectedKey, items: [item] }]);
});

test('overdue items can follow a page that ends with a past event', () => {
  const pastEvent = buildEvent('2027-03-08T18:00:00Z', '2027-03-08T19:00:00Z');

  expect(canSectionGrow('overdue', [pastEvent], context)).toBe(true);
});

test('overdue items can follow a page that ends with a running event', () => {
  const runningEvent = buildEvent('2027-03-08T18:00:00Z', '2027-03-12T18:00:00Z');

  expect(canSectionGrow('overdue', [runningEvent], context)).toBe(true);
});

test('no overdue item follows a page that ends with an undated item', () => {
  expect(canSectionGrow('overdue', [buildItem()], context)).toBe(false);
});

test.each([
  ['Open · due today', buildItem({ dueAt: '2027-03-11T00:00:00Z' })],
  ['Open · overdue', buildItem({ dueAt: '2027-03-01T12:00:00Z' })],
  ['Ended', buildEvent('2027-03-10T17:00:00Z', '2027-03-10T18:00:00Z')],
  ['Unread', buildItem({ type: 'note' })],
  ['Completed', buildItem({ status: 'completed' })],
])('the status banner reads %s', (expectedLabel, item) => {
  expect(describeStatus(item, context, nowMs).label).toBe(expectedLabel);
});

test('making an evening event all-day keeps its local day', () => {
  const event = buildEvent('2027-03-11T03:00:00Z', '2027-03-11T04:00:00Z');

  expect(changeAllDay(event, true, context.timeZone)).toMatchObject({
    startAt: '2027-03-10T00:00:00.000Z',
    endAt: '2027-03-10T00:00:00.000Z',
  });
});

test('an event that becomes a task is due at its start', () => {
  const event = buildEvent('2027-03-11T03:00:00Z', '2027-03-11T04:00:00Z');

  expect(convertSchedule(event, 'task', nowMs, context.timeZone)).toEqual({
    dueAt: '2027-03-11T03:00:00Z',
    startAt: null,
    endAt: null,
    allDay: false,
  });
});

test('day presets never offer one day twice', () => {
  const fridayPresets = listDayPresets({ ...context, today: '2027-03-12' });

  expect(fridayPresets.map(({ label }) => label)).toEqual(['Today', 'Tomorrow', 'Next week']);
});

test.each([
  ['Weekdays', { frequency: 'weekly', interval: 1, weekdays: [1, 2, 3, 4, 5] }],
  ['Every 2 weeks on Mon, Thu', { frequency: 'weekly', interval: 2, weekdays: [4, 1] }],
  ['Monthly on the last day', { frequency: 'monthly', interval: 1, lastDayOfMonth: true }],
])('a recurrence reads %s', (expectedLabel, recurrence) => {
  expect(formatRecurrence(recurrence)).toBe(expectedLabel);
});

test('a private item is visible only to the owner, its creator and its assignees', () => {
  const item = { createdBy: 'creator', assigneeIds: ['assignee'] };
  const project = { ownerId: 'owner', visibility: 'private' };

  const viewerIds = ['owner', 'creator', 'assignee', 'other'].filter((userId) =>
    canSeeItem(item, project, userId),
  );

  expect(viewerIds).toEqual(['owner', 'creator', 'assignee']);
});

test('deleting a synced event names its calendar', () => {
  const externalRefs = [{ kind: 'google_calendar', name: 'Work' }];

  expect(describeDeletion(buildItem({ type: 'event', externalRefs }))).toContain(
    'deleted from Google Calendar “Work”. Attendees may get a cancellation.',
  );
});

test.each([
  [10, 1],
  [45, 2],
  [500, 3],
  [-23, 0],
])('a step dragged by %i points lands at index %i', (distance, expectedIndex) => {
  expect(findDropIndex([44, 44, 88, 44], 1, distance)).toBe(expectedIndex);
});

test('a step moved to the last index precedes no other', () => {
  const checklist = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  expect(createMoveOperation(checklist, 'a', 2)).toEqual({ kind: 'move', id: 'a' });
});

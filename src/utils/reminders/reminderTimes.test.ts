import { buildItem } from '../../../test/builders';
import {
  followItemChange,
  followItemDate,
  getRelativeTime,
  listReminderPresets,
} from './reminderTimes';

const timeZone = 'Europe/Berlin';

test('an all-day date counts as 09:00 in the saved zone', () => {
  const item = buildItem({ dueAt: '2027-05-14T00:00:00Z', allDay: true });

  expect(getRelativeTime(item, 0, timeZone).fireAt).toBe('2027-05-14T07:00:00.000Z');
});

test('a relative reminder moves with the date', () => {
  const reminder = { fireAt: '2027-05-14T09:00:00.000Z', offsetMinutes: 60 };
  const movedItem = buildItem({ dueAt: '2027-05-20T10:00:00Z' });

  expect(followItemDate(reminder, movedItem, timeZone).fireAt).toBe('2027-05-20T09:00:00.000Z');
});

test('a day before keeps the local time across a DST change', () => {
  const item = buildItem({ dueAt: '2027-03-28T07:00:00Z' });

  expect(getRelativeTime(item, 24 * 60, timeZone).fireAt).toBe('2027-03-27T08:00:00.000Z');
});

test('an edit that keeps the date leaves a reminder from another zone at its time', () => {
  const reminderFromTokyo = { fireAt: '2027-05-14T00:00:00.000Z', offsetMinutes: 0 };
  const before = buildItem({ dueAt: '2027-05-14T00:00:00Z', allDay: true });
  const after = { ...before, title: 'Book the side room' };

  const { fireAt } = followItemChange(reminderFromTokyo, { before, after }, timeZone);

  expect(fireAt).toBe(reminderFromTokyo.fireAt);
});

test('presets that have passed are not offered', () => {
  const item = buildItem({ dueAt: '2027-05-14T10:30:00Z' });
  const nowMs = Date.parse('2027-05-14T10:00:00Z');

  const presets = listReminderPresets(item, { today: '2027-05-14', timeZone }, nowMs);

  expect(presets.map(({ label }) => label)).toEqual([
    'At the time',
    '10 minutes before',
    'In 1 hour',
    'Tomorrow morning',
  ]);
});

import { buildItem } from '../../../test/builders';
import {
  createFormValues,
  createItemFormSchema,
  createItemPatch,
  createItemRequest,
} from './itemForm';

const nowMs = Date.parse('2027-03-10T09:20:00Z');
const createValues = (source) => createFormValues(source, nowMs, 'Europe/Berlin');
const getErrorFields = (values) =>
  createItemFormSchema('Europe/Berlin')
    .safeParse(values)
    .error?.issues.map(({ path }) => path[0]) ?? [];

test('a title of 200 code points is valid, however many UTF-16 units it has', () => {
  expect(getErrorFields(createValues({ title: '🎪'.repeat(200) }))).toEqual([]);
});

test.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a 201-character title', { title: 'a'.repeat(201) }, 'title'],
  ['a 20,001-character body', { title: 'a', body: 'a'.repeat(20_001) }, 'body'],
  ['a NUL byte', { title: 'a\0' }, 'title'],
  [
    'an end before the start',
    { title: 'a', type: 'event', startAt: '2027-03-10T10:00:00Z', endAt: '2027-03-10T09:00:00Z' },
    'schedule',
  ],
])('%s is an error of its field', (_, source, expectedField) => {
  expect(getErrorFields(createValues(source))).toEqual([expectedField]);
});

test('a relative reminder that a new date puts in the past is an error', () => {
  const reminder = { id: 'a', audience: 'me', fireAt: '2999-01-01T00:00:00Z', offsetMinutes: 10 };
  const values = {
    ...createValues({ title: 'a', dueAt: '2020-01-01T10:00:00Z' }),
    reminders: [reminder],
  };

  expect(getErrorFields(values)).toEqual(['reminders']);
});

test('a new event lasts one hour from the next full hour', () => {
  expect(createValues({ type: 'event' }).schedule).toMatchObject({
    startAt: '2027-03-10T10:00:00.000Z',
    endAt: '2027-03-10T11:00:00.000Z',
  });
});

test('a task without a due date is created without its recurrence', () => {
  const values = createValues({ title: 'a', recurrence: { frequency: 'daily', interval: 1 } });

  expect(createItemRequest(values).recurrence).toBeNull();
});

describe('createItemPatch', () => {
  const initial = createValues(
    buildItem({
      title: 'Old',
      body: 'Text',
      dueAt: '2027-03-10T16:00:00Z',
      assigneeIds: ['a', 'b'],
    }),
  );

  test('is empty when only the spelling of an instant differs', () => {
    const schedule = { ...initial.schedule, dueAt: '2027-03-10T16:00:00.000Z' };

    expect(createItemPatch(initial, { ...initial, schedule })).toEqual({});
  });

  test('carries changed text with the text that the editor started from', () => {
    expect(createItemPatch(initial, { ...initial, title: 'New', body: '' })).toEqual({
      title: 'New',
      baseTitle: 'Old',
      body: '',
      baseBody: 'Text',
    });
  });

  test('changes assignees by add and remove', () => {
    expect(createItemPatch(initial, { ...initial, assigneeIds: ['b', 'c'] })).toEqual({
      addAssigneeIds: ['c'],
      removeAssigneeIds: ['a'],
    });
  });
});

import { buildItem, DEFAULT_USER_ID } from '../../../test/builders';
import { applyItemPatch } from './applyItemPatch';

const context = { userId: DEFAULT_USER_ID, queuedAt: '2027-03-01T12:00:00.000Z' };
const DATE = '2027-03-10T09:00:00.000Z';
const buildEntry = (id) => ({ id, text: id, done: false });

test.each([
  {
    name: 'completing sets actionedAt',
    item: {},
    patch: { status: 'completed' },
    expected: { status: 'completed', actionedAt: context.queuedAt },
  },
  {
    name: 'null clears a field, and an absent field is kept',
    item: { dueAt: DATE, body: 'Ask for keys' },
    patch: { dueAt: null },
    expected: { dueAt: null, body: 'Ask for keys' },
  },
  {
    name: 'assignees change by add and remove',
    item: { assigneeIds: ['luis', 'marta'] },
    patch: { addAssigneeIds: ['diego', 'luis'], removeAssigneeIds: ['marta'] },
    expected: { assigneeIds: ['luis', 'diego'] },
  },
  {
    name: 'marking a note changes only the own read state',
    item: { type: 'note', readByIds: ['luis'] },
    patch: { status: 'read' },
    expected: { status: 'read', readByIds: ['luis', DEFAULT_USER_ID] },
  },
  {
    name: 'a note that all assignees have read stays read',
    item: { type: 'note', status: 'read', assigneeIds: ['luis'], readByIds: ['luis'] },
    patch: { status: 'unread' },
    expected: { status: 'read' },
  },
  {
    name: 'a completed task becomes a read note',
    item: { status: 'completed' },
    patch: { type: 'note' },
    expected: { status: 'read', readByIds: [DEFAULT_USER_ID] },
  },
  {
    name: 'a task becomes an event at its due date, and stops repeating',
    item: { dueAt: DATE, recurrence: { frequency: 'daily', interval: 1 } },
    patch: { type: 'event' },
    expected: { dueAt: null, startAt: DATE, endAt: DATE, recurrence: null },
  },
  {
    name: 'an event becomes a task that is due at its start',
    item: { type: 'event', startAt: DATE, endAt: DATE },
    patch: { type: 'task' },
    expected: { dueAt: DATE, startAt: null, endAt: null },
  },
  {
    name: 'checklist operations apply in order',
    item: { checklist: [buildEntry('a'), buildEntry('b')] },
    patch: {
      checklistOperations: [
        { kind: 'add', id: 'c', text: 'c' },
        { kind: 'move', id: 'c', beforeId: 'a' },
        { kind: 'update', id: 'a', done: true },
        { kind: 'remove', id: 'b' },
      ],
    },
    expected: { checklist: [buildEntry('c'), { ...buildEntry('a'), done: true }] },
  },
  {
    name: 'a text edit restores a checklist entry that was deleted meanwhile',
    item: { checklist: [buildEntry('a')] },
    patch: { checklistOperations: [{ kind: 'update', id: 'b', text: 'b' }] },
    expected: { checklist: [buildEntry('a'), buildEntry('b')] },
  },
  {
    name: 'adding a checklist entry that exists does nothing',
    item: { checklist: [buildEntry('a')] },
    patch: { checklistOperations: [{ kind: 'add', id: 'a', text: 'other' }] },
    expected: { checklist: [buildEntry('a')] },
  },
])('$name', ({ item, patch, expected }) => {
  expect(applyItemPatch(buildItem(item), patch, context)).toMatchObject(expected);
});

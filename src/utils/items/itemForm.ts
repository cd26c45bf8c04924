import { z } from 'zod/v3';

import type {
  ChecklistEntry,
  ChecklistOperation,
  CreateItemRequest,
  Item,
  Recurrence,
  UpdateItemRequest,
} from '../../api/schema.gen';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../config/items';
import { applyChecklistOperation } from '../../offline/items/applyChecklistOperation';
import { joinTypedText } from '../../offline/mutations/joinTypedText';
import type { PickedFile } from '../../services/itemServices';
import type { Schedule } from '../dates';
import {
  followItemDate,
  isInFuture,
  needsDate,
  type ReminderDraft,
} from '../reminders/reminderTimes';
import { createRequiredTextSchema, createTextSchema } from '../validation';
import { entryTextSchema } from './checklist';
import {
  convertSchedule,
  END_BEFORE_START_MESSAGE,
  isEndBeforeStart,
  isSameSchedule,
} from './scheduleEdits';
import { diffSelection } from './selection';

export const itemTitleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Give it a title.');

const itemFieldsSchema = z.object({
  type: z.enum(['task', 'event', 'note']),
  title: itemTitleSchema,
  body: createTextSchema(MAX_BODY_LENGTH),
  schedule: z
    .custom<Schedule>()
    .refine((schedule) => !isEndBeforeStart(schedule), END_BEFORE_START_MESSAGE),
  recurrence: z.custom<Recurrence | null>(),
  assigneeIds: z.array(z.string()),
  tagIds: z.array(z.string()),
  initialChecklist: z.custom<ChecklistEntry[]>(),
  checklistOperations: z.custom<ChecklistOperation[]>(),
  newStepText: entryTextSchema,
  removedReminderIds: z.array(z.string()),
  // Only the reminders and files that were added in the editor.
  reminders: z.custom<ReminderDraft[]>(),
  files: z.custom<PickedFile[]>(),
});

export type ItemFormValues = z.infer<typeof itemFieldsSchema>;

/** Returns the form's reminders at the times that its date gives them, or fixed when it has none. */
export function resolveReminders(
  { type, schedule, reminders }: Pick<ItemFormValues, 'type' | 'schedule' | 'reminders'>,
  timeZone: string,
): ReminderDraft[] {
  const item = { type, ...schedule };
  return reminders.map((reminder) =>
    needsDate(reminder, item)
      ? { ...reminder, offsetMinutes: null }
      : followItemDate(reminder, item, timeZone),
  );
}

export function createItemFormSchema(timeZone: string) {
  return itemFieldsSchema.refine(
    (values) => resolveReminders(values, timeZone).every((time) => isInFuture(time, Date.now())),
    { path: ['reminders'], message: 'A reminder’s time has passed. Remove it or change the date.' },
  );
}

export function createFormValues(
  source: Item | Partial<CreateItemRequest>,
  nowMs: number,
  timeZone: string,
): ItemFormValues {
  const { type = 'task', dueAt = null, startAt = null, endAt = null, allDay = false } = source;
  return {
    type,
    title: source.title ?? '',
    body: source.body ?? '',
    schedule: convertSchedule({ dueAt, startAt, endAt, allDay }, type, nowMs, timeZone),
    recurrence: source.recurrence ?? null,
    assigneeIds: source.assigneeIds ?? [],
    tagIds: source.tagIds ?? [],
    initialChecklist: source.checklist ?? [],
    checklistOperations: [],
    newStepText: '',
    removedReminderIds: [],
    reminders: [],
    files: [],
  };
}

export function getChecklist({
  initialChecklist,
  checklistOperations,
}: Pick<ItemFormValues, 'initialChecklist' | 'checklistOperations'>): ChecklistEntry[] {
  return checklistOperations.reduce(applyChecklistOperation, initialChecklist);
}

export function getTypedText(values: ItemFormValues): string | undefined {
  const stepTexts = values.checklistOperations.map(({ text }) => text);
  return joinTypedText([values.title, values.body, ...stepTexts, values.newStepText]);
}

/** Adds a step that was typed but not submitted, so that Save does not drop it. */
export function includeNewStep(values: ItemFormValues, id: string): ItemFormValues {
  const text = values.newStepText.trim();
  if (!text) return values;
  const checklistOperations = [...values.checklistOperations, { kind: 'add' as const, id, text }];
  return { ...values, checklistOperations, newStepText: '' };
}

function getRecurrence({ type, schedule, recurrence }: ItemFormValues): Recurrence | null {
  return type === 'task' && schedule.dueAt ? recurrence : null;
}

export function createItemRequest(values: ItemFormValues): CreateItemRequest {
  const { type, title, body, schedule, assigneeIds, tagIds } = values;
  const recurrence = getRecurrence(values);
  const checklist = getChecklist(values);
  return { type, title, body, ...schedule, assigneeIds, tagIds, recurrence, checklist };
}

/** Returns only what changed since the editor opened, so that it combines with others' edits. */
export function createItemPatch(
  initial: ItemFormValues,
  values: ItemFormValues,
): UpdateItemRequest {
  const assignees = diffSelection(initial.assigneeIds, values.assigneeIds);
  const tags = diffSelection(initial.tagIds, values.tagIds);
  const recurrence = getRecurrence(values);
  const { checklistOperations } = values;

  return {
    ...(values.type !== initial.type && { type: values.type }),
    ...(values.title !== initial.title && { title: values.title, baseTitle: initial.title }),
    ...(values.body !== initial.body && { body: values.body, baseBody: initial.body }),
    ...(!isSameSchedule(initial.schedule, values.schedule) && values.schedule),
    ...(JSON.stringify(recurrence) !== JSON.stringify(initial.recurrence) && { recurrence }),
    ...(assignees.addedIds.length > 0 && { addAssigneeIds: assignees.addedIds }),
    ...(assignees.removedIds.length > 0 && { removeAssigneeIds: assignees.removedIds }),
    ...(tags.addedIds.length > 0 && { addTagIds: tags.addedIds }),
    ...(tags.removedIds.length > 0 && { removeTagIds: tags.removedIds }),
    ...(checklistOperations.length > 0 && { checklistOperations }),
  };
}

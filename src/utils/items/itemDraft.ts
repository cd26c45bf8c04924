import type { ItemFormValues } from './itemForm';

export interface ItemDraft {
  /** The base of the patch, so that a restored draft does not revert what others changed since. */
  initialValues: ItemFormValues;
  values: ItemFormValues;
}

/** The fields of one group are valid only together. */
const FIELD_GROUPS: (keyof ItemFormValues)[][] = [
  ['title'],
  ['body'],
  ['type', 'schedule', 'recurrence'],
  ['assigneeIds'],
  ['tagIds'],
  ['initialChecklist'],
];

/** Returns the draft with `currentValues` in the fields that it has not changed. */
export function refreshItemDraft(
  { initialValues, values }: ItemDraft,
  currentValues: ItemFormValues,
): ItemDraft {
  const isUnchanged = (field: keyof ItemFormValues) =>
    JSON.stringify(values[field]) === JSON.stringify(initialValues[field]);
  const unchangedFields = FIELD_GROUPS.filter((group) => group.every(isUnchanged)).flat();
  const refreshed = Object.fromEntries(
    unchangedFields.map((field) => [field, currentValues[field]]),
  );
  return { initialValues: { ...initialValues, ...refreshed }, values: { ...values, ...refreshed } };
}

import { z } from 'zod/v3';

import type { FilterFields } from '../../offline/mutations/filters';
import { createRequiredTextSchema } from '../validation';

const MAX_NAME_LENGTH = 60;
const MAX_TAG_COUNT = 100;

export const filterSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Give the filter a name.'),
  scope: z.enum(['personal', 'project']),
  types: z.array(z.enum(['task', 'event', 'note'])),
  statuses: z.array(z.enum(['open', 'completed', 'unread', 'read'])),
  tagIds: z.array(z.string()).max(MAX_TAG_COUNT, `Choose up to ${MAX_TAG_COUNT} tags.`),
  tagNames: z.array(z.string()),
  assignedToMe: z.boolean(),
  isDefault: z.boolean(),
});

export const NEW_FILTER: FilterFields = {
  name: '',
  scope: 'personal',
  types: [],
  statuses: [],
  tagIds: [],
  tagNames: [],
  assignedToMe: false,
  isDefault: false,
};

/** Returns only the changed fields, so that two people's edits to a project filter combine. */
export function createFilterPatch(
  initial: FilterFields,
  edited: FilterFields,
): Partial<FilterFields> {
  const fields = filterSchema.keyof().options;
  return Object.fromEntries(
    fields
      .filter((field) => JSON.stringify(initial[field]) !== JSON.stringify(edited[field]))
      .map((field) => [field, edited[field]]),
  );
}

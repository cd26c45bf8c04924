import { z } from 'zod/v3';

import { createRequiredTextSchema } from '../validation';
import { normalizeTagName } from './normalizeTagName';

export const DUPLICATE_TAG_NAME_MESSAGE = 'This project already has a tag with that name.';

export const tagNameSchema = createRequiredTextSchema(30, 'Enter a name for the tag.');

/** `existingNames` are the project's other tags; names are unique without letter case. */
export function createTagSchema(existingNames: readonly string[]) {
  const normalizedNames = new Set(existingNames.map(normalizeTagName));

  return z.object({
    name: tagNameSchema.refine(
      (name) => !normalizedNames.has(normalizeTagName(name)),
      DUPLICATE_TAG_NAME_MESSAGE,
    ),
    color: z.string(),
  });
}

import { z } from 'zod';

import { createRequiredTextSchema } from '../validation';

export const tagNameSchema = createRequiredTextSchema(30, 'Enter a name for the tag.');

/** `takenNames` are the project's other tags; names are unique without letter case. */
export function createTagSchema(takenNames: readonly string[]) {
  const lowerCaseNames = new Set(takenNames.map((name) => name.toLowerCase()));

  return z.object({
    name: tagNameSchema.refine(
      (name) => !lowerCaseNames.has(name.toLowerCase()),
      'This project already has a tag with that name.',
    ),
    color: z.string(),
  });
}

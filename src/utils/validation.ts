import { z } from 'zod';

import { countCodePoints, formatCount } from './text';

/** A string of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${formatCount(maxLength, 'character')} or fewer.`,
    )
    .refine((text) => !text.includes('\0'), 'This text has a character that can’t be saved.');
}

/** A trimmed, non-empty string of at most `maxLength` code points. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return z.string().trim().min(1, emptyMessage).pipe(createTextSchema(maxLength));
}

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE }))
  .refine((email) => /@.+\./.test(email), INVALID_EMAIL_MESSAGE);

import { z } from 'zod/v3';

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

const DOMAIN_LABEL = '[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?';
/** The HTML standard's email address, whose domain must also have a dot. */
const EMAIL_PATTERN = new RegExp(
  `^[a-z0-9.!#$%&'*+/=?^_\`{|}~-]+@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`,
);
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const NON_ASCII_EMAIL_MESSAGE =
  'Tercet can’t send mail to an address with accents or non-Latin letters.';
export const ASCII_PATTERN = /^[ -~]*$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .regex(ASCII_PATTERN, NON_ASCII_EMAIL_MESSAGE)
  .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE);

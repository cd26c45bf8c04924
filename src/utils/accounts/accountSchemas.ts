import { z } from 'zod/v3';

import { countCodePoints } from '../text';
import { createRequiredTextSchema, emailSchema } from '../validation';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores anything after this many bytes of UTF-8. */
const MAX_PASSWORD_BYTES = 72;

const displayNameSchema = createRequiredTextSchema(80, 'Enter your name.');

const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'That password is too long. Choose a shorter one.',
  );

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const nameFormSchema = z.object({ displayName: displayNameSchema });

export const signUpFormSchema = nameFormSchema.extend({
  password: z
    .string()
    .transform((password) => password || undefined)
    .pipe(newPasswordSchema.optional()),
});

export const passwordFormSchema = z.object({
  currentPassword: z.string(),
  password: newPasswordSchema,
});

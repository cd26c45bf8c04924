import { z } from 'zod/v3';

import type { InvitationBatch } from '../../api/schema.gen';
import { joinNames } from '../joinNames';
import { formatCount } from '../text';
import { ASCII_PATTERN, emailSchema, NON_ASCII_EMAIL_MESSAGE } from '../validation';

const MAX_EMAIL_COUNT = 50;

function splitEmails(text: string): string[] {
  return [
    ...new Set(
      text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    ),
  ];
}

function findInvalidEmail(emails: string[]): string | undefined {
  return emails.find((email) => !emailSchema.safeParse(email).success);
}

function describeInvalidEmail(email: string): string {
  return email.includes('@') && !ASCII_PATTERN.test(email)
    ? `“${email}”: ${NON_ASCII_EMAIL_MESSAGE}`
    : `“${email}” isn’t an email address.`;
}

const emailListSchema = z
  .array(z.string())
  .min(1, 'Enter at least one email address.')
  .max(MAX_EMAIL_COUNT, `Invite up to ${MAX_EMAIL_COUNT} people at a time.`)
  .refine(
    (emails) => !findInvalidEmail(emails),
    (emails) => ({ message: describeInvalidEmail(findInvalidEmail(emails) ?? '') }),
  );

export const inviteFormSchema = z.object({
  emails: z.string().transform(splitEmails).pipe(emailListSchema),
});

export function describeInvitationBatch({ invitations, memberEmails }: InvitationBatch): string {
  const sentences = [];
  if (invitations.length > 0) {
    const invitees =
      invitations.length === 1
        ? invitations[0]?.email
        : formatCount(invitations.length, 'person', 'people');
    sentences.push(`Invited ${invitees}.`);
  }
  if (memberEmails.length > 0) {
    sentences.push(
      `${joinNames(memberEmails)} ${memberEmails.length === 1 ? 'is' : 'are'} already in this project.`,
    );
  }
  return sentences.join(' ');
}

import { z } from 'zod';

import type { InvitationBatch } from '../../api/schema.gen';
import { joinNames } from '../joinNames';
import { formatCount } from '../text';
import { emailSchema } from '../validation';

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

export const inviteFormSchema = z.object({
  emails: z
    .string()
    .transform(splitEmails)
    .superRefine((emails, context) => {
      const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
      if (emails.length === 0) context.addIssue('Enter at least one email address.');
      if (emails.length > MAX_EMAIL_COUNT)
        context.addIssue(`Invite up to ${MAX_EMAIL_COUNT} people at a time.`);
      if (invalidEmail) context.addIssue(`“${invalidEmail}” isn’t an email address.`);
    }),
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

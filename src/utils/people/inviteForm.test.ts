import { describeInvitationBatch, inviteFormSchema } from './inviteForm';

const getError = (emails) => inviteFormSchema.safeParse({ emails }).error.issues[0].message;

test('addresses are split on spaces, commas, semicolons and lines, without repeats', () => {
  const { emails } = inviteFormSchema.parse({
    emails: 'a@example.com, b@example.com;\nc@example.com A@example.com',
  });

  expect(emails).toEqual(['a@example.com', 'b@example.com', 'c@example.com']);
});

test('the error names the invalid address', () => {
  expect(getError('a@example.com luis')).toBe('“luis” isn’t an email address.');
});

test('an address with an accent is refused with the reason', () => {
  expect(getError('josé@example.com')).toMatch(/^“josé@example.com”: .* accents/);
});

test('more than 50 addresses are refused', () => {
  const emails = Array.from({ length: 51 }, (_, index) => `person${index}@example.com`);

  expect(getError(emails.join(' '))).toBe('Invite up to 50 people at a time.');
});

test('the result says who was already a member', () => {
  const batch = { invitations: [{ email: 'a@example.com' }], memberEmails: ['b@example.com'] };

  expect(describeInvitationBatch(batch)).toBe(
    'Invited a@example.com. b@example.com is already in this project.',
  );
});

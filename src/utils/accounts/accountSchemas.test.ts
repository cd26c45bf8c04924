import { signUpFormSchema } from './accountSchemas';

const parsePassword = (password) => signUpFormSchema.safeParse({ displayName: 'Ana', password });

test('an empty password means an account without one', () => {
  expect(parsePassword('').data).toEqual({ displayName: 'Ana', password: undefined });
});

test('a password of 7 characters is refused', () => {
  expect(parsePassword('1234567').error.issues[0].message).toBe('Use at least 8 characters.');
});

test('a password of 72 bytes is accepted', () => {
  expect(parsePassword('é'.repeat(36)).success).toBe(true);
});

test('a password past 72 bytes is refused, although it has fewer characters', () => {
  expect(parsePassword('é'.repeat(37)).error.issues[0].message).toMatch(/too long/);
});

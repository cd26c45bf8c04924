import { createRequiredTextSchema, createTextSchema, emailSchema } from './validation';

test('a length limit counts an emoji as one character', () => {
  expect(createTextSchema(3).safeParse('🎪🎪🎪').success).toBe(true);
});

test('text past the limit is refused with the limit', () => {
  expect(createTextSchema(3).safeParse('fair').error.issues[0].message).toBe(
    'Use 3 characters or fewer.',
  );
});

test('a NUL character is refused before it reaches the queue', () => {
  expect(createTextSchema(10).safeParse('a\0b').success).toBe(false);
});

test('required text cannot be only spaces', () => {
  expect(createRequiredTextSchema(10, 'Enter it.').safeParse('  ').error.issues[0].message).toBe(
    'Enter it.',
  );
});

test('an email is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Ana+Fair@Example.com ')).toBe('ana+fair@example.com');
});

test.each(['', 'ana', 'ana@', 'ana@example', 'ana moreno@example.com'])(
  '%j is not an email',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test('an email with an accent is refused with the reason', () => {
  expect(emailSchema.safeParse('josé@example.com').error.issues[0].message).toMatch(/accents/);
});

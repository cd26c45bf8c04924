import { getAvatarColor } from '../../theme/palettes';
import { assignAvatarColors } from './avatarColors';

// Anagrams have the same checksum, and so the same default color.
const COLLIDING_IDS = ['abc', 'acb', 'bac', 'bca', 'cab'];

test('members of one project get distinct colors', () => {
  const colors = assignAvatarColors([COLLIDING_IDS]);

  expect(new Set(colors.values()).size).toBe(COLLIDING_IDS.length);
});

test('users who share no project keep their default color', () => {
  const colors = assignAvatarColors([['abc'], ['acb']]);

  expect(colors.get('acb')).toBe(getAvatarColor('acb'));
});

test('users who meet only in a later project get distinct colors', () => {
  const colors = assignAvatarColors([['abc'], ['acb'], ['abc', 'acb']]);

  expect(colors.get('acb')).not.toBe(colors.get('abc'));
});

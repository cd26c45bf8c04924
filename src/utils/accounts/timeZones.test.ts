import { searchTimeZones } from './timeZones';

test('a search ignores accents, letter case and underscores', () => {
  expect(searchTimeZones('são PAULO', [])).toEqual(['America/Sao_Paulo']);
});

test('preferred zones come first, once each', () => {
  const timeZones = searchTimeZones('', ['Europe/Madrid', 'Europe/Madrid']);

  expect(timeZones.lastIndexOf('Europe/Madrid')).toBe(0);
});

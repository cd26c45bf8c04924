import { splitText } from './textSegments';

const ana = { id: 'ana', displayName: 'Ana' };
const anaMaria = { id: 'ana-maria', displayName: 'Ana Maria' };

test('a bare domain becomes an https link, without the full stop after it', () => {
  expect(splitText('See example.com/map.')).toEqual([
    { kind: 'text', text: 'See ' },
    { kind: 'link', text: 'example.com/map', url: 'https://example.com/map' },
    { kind: 'text', text: '.' },
  ]);
});

test.each(['javascript:alert(1)', 'file:///notes', '<b>bold</b>'])('%s stays text', (text) => {
  expect(splitText(text)).toEqual([{ kind: 'text', text }]);
});

test('the longest matching name is the mention', () => {
  expect(splitText('@Ana Maria', [ana, anaMaria])).toEqual([
    { kind: 'mention', text: '@Ana Maria', userId: 'ana-maria' },
  ]);
});

test('a name that only starts a longer word is no mention', () => {
  expect(splitText('@Anaïs', [ana])).toEqual([{ kind: 'text', text: '@Anaïs' }]);
});

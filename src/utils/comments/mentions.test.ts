import { findMentionQuery, findMentions, insertMention } from './mentions';

const luis = { id: 'luis', displayName: 'Luis Ortega' };

test('a mention is completed at the caret, in the middle of the text', () => {
  const text = 'Ask @lu about it';

  expect(insertMention(text, findMentionQuery(text, 7), luis)).toBe('Ask @Luis Ortega about it');
});

test('an email address starts no mention', () => {
  expect(findMentionQuery('ana@exa', 7)).toBeNull();
});

test('a mention whose name was erased is not sent', () => {
  expect(findMentions('Ask @Luis', [luis])).toEqual([]);
});

test('of two people with one name, the first candidate is mentioned', () => {
  const sameNameMember = { ...luis, id: 'namesake' };

  expect(findMentions('@Luis Ortega', [sameNameMember, luis])).toEqual([sameNameMember]);
});

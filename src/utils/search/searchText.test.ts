import searchCases from '../../../test/fixtures/search-cases.json';
import {
  containsAllTerms,
  createExcerpt,
  findTermRanges,
  getSearchTerms,
  normalizeSearchText,
  splitByRanges,
} from './searchText';

function getHighlights(text, query) {
  return splitByRanges(text, findTermRanges(text, getSearchTerms(query)))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test.each(searchCases)('$name', ({ text, query, matches }) => {
  expect(containsAllTerms(normalizeSearchText(text), getSearchTerms(query))).toBe(matches);
});

test('highlights the original characters when normalization changes the length', () => {
  expect(getHighlights('🎪 ﬁnal Café menu', 'cafe fin')).toEqual(['ﬁn', 'Café']);
});

test('overlapping matches repeat no text', () => {
  const segments = splitByRanges('deposit', findTermRanges('deposit', ['depo', 'pos']));

  expect(segments.map((segment) => segment.text).join('')).toBe('deposit');
});

test('an excerpt starts at a word shortly before the first match', () => {
  const excerpt = createExcerpt(`${'filler '.repeat(50)}\nthe fire lane`, ['fire']);

  expect(excerpt).toBe('…filler filler the fire lane');
});

test('text without a match has no excerpt', () => {
  expect(createExcerpt('Keep the lane clear', ['fire'])).toBe('');
});

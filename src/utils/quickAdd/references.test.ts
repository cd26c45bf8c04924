import { completeReference, findPartialReference, suggestTargets } from './references';

test('finds the reference that ends at the caret', () => {
  expect(findPartialReference('Call @Lu today', 8)).toEqual({
    start: 5,
    end: 8,
    trigger: '@',
    query: 'Lu',
  });
});

test('an email address starts no reference', () => {
  expect(findPartialReference('Mail luis@ex', 12)).toBeNull();
});

test('suggests targets by the start of any word', () => {
  const members = [
    { id: 'luis', name: 'Luis Ortega' },
    { id: 'ana', name: 'Ana Moreno' },
  ];

  expect(suggestTargets(members, 'or')).toEqual([members[0]]);
});

test('completing a reference keeps the text after it', () => {
  const partial = findPartialReference('Call @Lu today', 8);

  expect(completeReference('Call @Lu today', partial, 'Luis Ortega')).toBe(
    'Call @Luis Ortega today',
  );
});

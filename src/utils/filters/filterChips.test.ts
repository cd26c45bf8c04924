import { buildFilter } from '../../../test/fakePlanningData';
import { listFilterChips } from './filterChips';

test('a saved filter follows Open and Mine among the built-in chips', () => {
  const chips = listFilterChips([buildFilter({ name: 'Venue' })], 'ana', []);

  expect(chips.map(({ name }) => name)).toEqual([
    'Open',
    'Mine',
    'Venue',
    'Tasks',
    'Events',
    'Notes',
    'Done',
    'All',
  ]);
});

test('Mine selects the open items that are assigned to the user', () => {
  const mine = listFilterChips([], 'ana', []).find(({ name }) => name === 'Mine');

  expect(mine.criteria).toEqual({ state: 'open', assigneeId: 'ana' });
});

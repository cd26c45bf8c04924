import { buildItem, buildTag, DEFAULT_USER_ID } from '../../../test/builders';
import { buildFilter } from '../../../test/fakePlanningData';
import { selectItems } from '../../offline/items/itemFilter';
import { createFilterCriteria } from './filterCriteria';

const viewer = { userId: DEFAULT_USER_ID, timeZone: 'UTC', now: new Date('2027-03-10T10:00:00Z') };

function applyFilter(overrides, items, tags = []) {
  const criteria = createFilterCriteria(buildFilter(overrides), DEFAULT_USER_ID, tags);
  return selectItems(items, criteria, viewer);
}

test('a filter with empty fields selects everything', () => {
  expect(applyFilter({}, [buildItem(), buildItem({ type: 'note' })])).toHaveLength(2);
});

test('two tags combine by OR, and with "assigned to me" by AND', () => {
  const [venue, budget] = [buildTag(), buildTag({ name: 'budget' })];
  const mine = buildItem({ tagIds: [budget.id], assigneeIds: [DEFAULT_USER_ID] });
  const unassigned = buildItem({ tagIds: [venue.id] });

  const rules = { tagIds: [venue.id, budget.id], assignedToMe: true };

  expect(applyFilter(rules, [mine, unassigned], [venue, budget])).toEqual([mine]);
});

test('in another project, tags match by name without letter case', () => {
  const otherTag = buildTag({ name: 'VENUE' });
  const tagged = buildItem({ tagIds: [otherTag.id] });

  const rules = { tagIds: ['venue-id'], tagNames: ['venue'] };

  expect(applyFilter(rules, [tagged, buildItem()], [otherTag])).toEqual([tagged]);
});

test('a filter whose tags were deleted matches nothing', () => {
  expect(applyFilter({ tagIds: ['deleted-id'] }, [buildItem()], [buildTag()])).toEqual([]);
});

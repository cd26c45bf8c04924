import fixture from '../../../test/fixtures/item-filter-cases.json';
import { selectItems } from './itemFilter';

test.each(fixture.cases)('$name', ({ query, timeZone, expectedTitles }) => {
  const viewer = { userId: fixture.viewerId, timeZone, now: new Date(fixture.now) };

  const items = selectItems(fixture.items, query, viewer);

  expect(items.map(({ title }) => title)).toEqual(expectedTitles);
});

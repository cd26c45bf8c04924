import { createMonthGrid, selectWeeks } from './monthGrid';

test.each([
  ['2027-03-01', 1, '2027-03-01', '2027-04-04', 5],
  ['2027-03-01', 0, '2027-02-28', '2027-04-03', 5],
  ['2027-02-01', 1, '2027-02-01', '2027-02-28', 4],
  ['2027-05-01', 1, '2027-04-26', '2027-06-06', 6],
  ['2028-02-01', 6, '2028-01-29', '2028-03-03', 5],
])(
  '%s with first weekday %i runs from %s to %s',
  (month, firstWeekday, firstDay, lastDay, weekCount) => {
    const grid = createMonthGrid(month, firstWeekday);

    expect(grid).toMatchObject({ firstDay, lastDay });
    expect(new Set(grid.weeks.flat()).size).toBe(weekCount * 7);
  },
);

test.each([
  ['2027-03-10', ['2027-03-08', '2027-03-15']],
  ['2027-03-31', ['2027-03-22', '2027-03-29']],
])('the two weeks selected for %s start on %j', (day, expected) => {
  const weeks = selectWeeks(createMonthGrid('2027-03-01', 1), day, 2);

  expect(weeks.map(([firstDay]) => firstDay)).toEqual(expected);
});

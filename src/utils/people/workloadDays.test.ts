import { getDayStatus } from './workloadDays';

test.each([
  [{ openCount: 1, scheduledCount: 1, doneCount: 1 }, 'open'],
  [{ openCount: 0, scheduledCount: 1, doneCount: 1 }, 'scheduled'],
  [{ openCount: 0, scheduledCount: 0, doneCount: 1 }, 'done'],
  [{ openCount: 0, scheduledCount: 0, doneCount: 0 }, null],
])('a day with %j is marked %s', (counts, expected) => {
  expect(getDayStatus(counts)).toBe(expected);
});

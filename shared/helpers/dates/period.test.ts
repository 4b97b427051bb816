import { expect, test } from 'vitest';
import { daysOf, nearestDayIn, periodName, periodRange } from './period';

test.each([
  ['month', '2028-02-29', 0, '2028-02-01', '2028-02-29', 'February 2028'],
  ['month', '2027-03-31', -1, '2027-02-01', '2027-02-28', 'February 2027'],
  ['month', '2026-12-31', 1, '2027-01-01', '2027-01-31', 'January 2027'],
  ['quarter', '2027-06-30', 0, '2027-04-01', '2027-06-30', 'Q2 2027'],
  ['quarter', '2027-01-01', -1, '2026-10-01', '2026-12-31', 'Q4 2026'],
  ['year', '2027-07-14', -2, '2025-01-01', '2025-12-31', '2025'],
] as const)('the %s of %s, %i on', (period, day, steps, from, to, name) => {
  const range = periodRange(period, day, steps);
  expect(range).toEqual({ from, to });
  expect(periodName(period, range)).toBe(name);
});

test('a leap year has 366 days', () => {
  expect(daysOf(periodRange('year', '2028-05-05'))).toHaveLength(366);
});

test.each([
  ['2026-11-20', '2026-12-01'],
  ['2026-12-15', '2026-12-15'],
  ['2027-01-06', '2026-12-31'],
])('the day in December that is nearest to %s is %s', (day, nearest) => {
  expect(nearestDayIn(periodRange('month', '2026-12-01'), day)).toBe(nearest);
});

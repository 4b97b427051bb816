import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysBetween, localDay } from './day';
import { formatDay } from './formatDate';

afterEach(() => vi.unstubAllEnvs());

test('a day recorded in one zone reads the same in another', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const inLosAngeles = localDay('2026-12-31T23:30:00-08:00');
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const inAuckland = localDay('2027-01-01T00:30:00+13:00');

  expect(formatDay(inLosAngeles)).toBe('31 Dec 2026');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDay(inAuckland)).toBe('1 Jan 2027');
});

test('days count across a leap day and a change of the clocks', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(addDays('2028-02-28', 14)).toBe('2028-03-13');
  expect(daysBetween('2028-03-13', '2028-02-28')).toBe(-14);
});

import { afterEach, expect, test, vi } from 'vitest';
import { periodRange } from '../dashboard/period';
import { TestStudio } from '../testing/TestStudio';
import { eventsByDay } from './eventsIn';

afterEach(() => vi.unstubAllEnvs());

async function daysInMarch(zone: string, startsAt: string, endsAt?: string) {
  vi.stubEnv('TZ', zone);
  const order = await new TestStudio().order({
    events: [{ startsAt, endsAt }],
  });
  return [...eventsByDay([order], periodRange('month', '2027-03-01'))]
    .filter(([, shoots]) => shoots.length > 0)
    .map(([day]) => Number(day.slice(8)));
}

test.each([
  ['with no end', '2027-03-10T23:59:00Z', undefined, [10]],
  ['that starts at midnight', '2027-03-10T00:00:00Z', undefined, [10]],
  ['past midnight', '2027-03-10T20:00:00Z', '2027-03-11T01:00:00Z', [10, 11]],
  ['until midnight', '2027-03-10T20:00:00Z', '2027-03-11T00:00:00Z', [10]],
  ['from February', '2027-02-27T09:00:00Z', '2027-03-02T09:00:00Z', [1, 2]],
  ['in April', '2027-04-01T00:00:00Z', undefined, []],
])('an event %s', async (_, startsAt, endsAt, days) => {
  expect(await daysInMarch('UTC', startsAt, endsAt)).toEqual(days);
});

test('days are the phone’s own', async () => {
  const startsAt = '2027-03-10T06:00:00Z';
  expect(await daysInMarch('America/Los_Angeles', startsAt)).toEqual([9]);
  expect(await daysInMarch('Pacific/Auckland', startsAt)).toEqual([10]);
});

test('the day on which the clocks go forward has 23 hours', async () => {
  const zone = 'America/New_York';
  expect(await daysInMarch(zone, '2027-03-14T23:30:00-04:00')).toEqual([14]);
  expect(await daysInMarch(zone, '2027-03-15T00:30:00-04:00')).toEqual([15]);
});

import { afterEach, expect, test, vi } from 'vitest';
import { periodRange } from '../../helpers/dates/period';
import { TestStudio } from '../../testing/TestStudio';
import { eventsByDay, shootsAhead, shootsDuring } from './eventsIn';

afterEach(() => vi.unstubAllEnvs());

async function daysInMarch(
  zone: string,
  startsAt: string,
  endsAt?: string,
  timeZone?: string,
) {
  vi.stubEnv('TZ', zone);
  const order = await new TestStudio().order({
    events: [{ startsAt, endsAt, timeZone }],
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

test('an event without a zone is on the phone’s day', async () => {
  const startsAt = '2027-03-10T06:00:00Z';
  expect(await daysInMarch('America/Los_Angeles', startsAt)).toEqual([9]);
  expect(await daysInMarch('Pacific/Auckland', startsAt)).toEqual([10]);
});

test('the day on which the clocks go forward has 23 hours', async () => {
  const zone = 'America/New_York';
  expect(await daysInMarch(zone, '2027-03-14T23:30:00-04:00')).toEqual([14]);
  expect(await daysInMarch(zone, '2027-03-15T00:30:00-04:00')).toEqual([15]);
});

test.each([
  ['2027-03-01T00:30:00+14:00', 'Pacific/Kiritimati', [1]],
  ['2027-03-31T23:30:00-11:00', 'Pacific/Pago_Pago', [31]],
  ['2027-04-01T02:00:00+02:00', 'Europe/Rome', []],
])(
  '%s is on its own day in %s, wherever the phone is',
  async (startsAt, zone, days) => {
    for (const phone of ['America/Los_Angeles', 'Pacific/Auckland']) {
      expect(await daysInMarch(phone, startsAt, undefined, zone)).toEqual(days);
    }
  },
);

test('an event with no end is ahead until its own midnight', async () => {
  const order = await new TestStudio().order({
    events: [{ startsAt: '2027-03-10T09:00:00+09:00', timeZone: 'Asia/Tokyo' }],
  });
  expect(shootsAhead([order], '2027-03-10T14:59:00.000Z')).toHaveLength(1);
  expect(shootsAhead([order], '2027-03-10T15:00:00.000Z')).toEqual([]);
});

test.each([
  ['13:00', '14:00', 0],
  ['13:00', '14:01', 1],
  ['13:30', null, 1],
  ['17:59', null, 1],
  ['18:00', '20:00', 0],
])('%s to %s overlaps 14:00 to 18:00 %i times', async (from, to, count) => {
  const at = (time: string) => `2027-03-10T${time}:00.000Z`;
  const order = await new TestStudio().order({
    events: [{ startsAt: at('14:00'), endsAt: at('18:00') }],
  });
  const span = { startsAt: at(from), endsAt: to && at(to), timeZone: null };
  expect(shootsDuring([order], span)).toHaveLength(count);
  expect(shootsDuring([{ ...order, status: 'cancelled' }], span)).toEqual([]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from './day';
import { zoneClock } from './zoneClock';

test.each([
  ['Asia/Kathmandu', '2027-06-01T00:00', '2027-05-31T18:15'],
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T07:30'],
  ['America/New_York', '2027-03-14T03:00', '2027-03-14T07:00'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30'],
  ['Pacific/Auckland', '2027-04-04T02:30', '2027-04-03T13:30'],
  ['Pacific/Auckland', '2027-04-04T03:00', '2027-04-03T15:00'],
])('in %s, %s is %s UTC', (zone, wall, moment) => {
  expect(toInstant(zoneClock(zone).toMoment(Date.parse(`${wall}Z`)))).toBe(
    `${moment}:00.000Z`,
  );
});

test('it agrees with Intl in every zone, and converts back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      (timeZone, moment) => {
        const clock = zoneClock(timeZone);
        const wall = clock.toWall(moment);
        expect(toInstant(wall).slice(0, 19).replace('T', ' ')).toBe(
          new Date(moment).toLocaleString('sv-SE', { timeZone }),
        );
        expect(clock.toWall(clock.toMoment(wall))).toBe(wall);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

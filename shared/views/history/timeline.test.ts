import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, toInstant } from '../../helpers/dates/day';
import { TestStudio } from '../../testing/TestStudio';
import { joinTransfers } from './joinTransfers';
import { timelineOf } from './timeline';

const FIRST_DAY = '2026-06-01';

test('a timeline from a day is the end of the whole timeline, in any zone', async () => {
  const shoot = fc.record({
    startsAt: fc
      .nat(4 * 24)
      .map((hours) => toInstant(Date.parse(FIRST_DAY) + hours * 3_600_000)),
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(shoot, { minLength: 1, maxLength: 8 }),
      fc.nat(4).map((days) => addDays(FIRST_DAY, days)),
      async (events, from) => {
        const studio = new TestStudio();
        await studio.order({ date: '2026-01-01', events });
        await studio.sent(100, {
          issueDate: addDays(FIRST_DAY, 2),
          dueDate: '2026-07-01',
        });
        const history = joinTransfers(studio.history());
        expect(timelineOf(history, [], from)).toEqual(
          timelineOf(history, []).filter(({ date }) => date >= from),
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

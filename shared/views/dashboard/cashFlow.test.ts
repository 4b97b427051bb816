import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, localDay } from '../../helpers/dates/day';
import { sumBy } from '../../helpers/money/amount';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { bestAndWorst, cashFigures, cashFlow, cashRecordsIn } from './cashFlow';
import { unpaidInvoices } from '../../rules/payments/unpaidInvoices';
import { periodRange, type DayRange } from '../../helpers/dates/period';

afterEach(() => vi.unstubAllEnvs());

const cashIn = (studio: TestStudio, range: DayRange) =>
  cashRecordsIn(
    { payments: studio.rows('payments'), expenses: studio.rows('expenses') },
    range,
  );

const outstanding = (studio: TestStudio) =>
  sumBy(
    unpaidInvoices(studio.rows('documents'), studio.rows('payments')),
    (open) => open.outstanding,
  );

const march = periodRange('month', TODAY);
const year = periodRange('year', TODAY);

test('a credit moves no cash, and a refund moves it out in its own month', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(3000);
  await studio.pay(invoice, 1000, { date: '2027-03-10' });
  await studio.pay(invoice, 2000, { kind: 'credit', date: '2027-03-20' });
  await studio.pay(invoice, 400, {
    kind: 'refund',
    credited: true,
    date: '2027-04-02',
  });

  const cash = cashIn(studio, year);
  const nets = cashFlow(cash, year, 'month', 1).map(({ net }) => net / 1000);
  expect(nets).toEqual([0, 0, 1000, -400, 0, 0, 0, 0, 0, 0, 0, 0]);
  expect(cash.payments.map(({ kind }) => kind)).toEqual(['payment', 'refund']);
  expect(cashFigures(cash).revenue).toBe(600_000);
  expect(outstanding(studio)).toBe(0);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a payment stays in the year in which it was recorded, read in %s',
  async (readIn) => {
    const studio = new TestStudio();
    const invoice = await studio.sent(1000);
    vi.stubEnv('TZ', 'America/Los_Angeles');
    await studio.pay(invoice, 100, {
      date: localDay('2027-12-31T23:30-08:00'),
    });
    vi.stubEnv('TZ', 'Pacific/Auckland');
    await studio.pay(invoice, 20, { date: localDay('2028-01-01T00:30+13:00') });

    vi.stubEnv('TZ', readIn);
    for (const period of ['month', 'quarter', 'year'] as const) {
      const revenue = (day: string) =>
        cashFigures(cashIn(studio, periodRange(period, day))).revenue;
      expect(revenue('2027-12-31')).toBe(100_000);
      expect(revenue('2028-01-01')).toBe(20_000);
    }
  },
);

test('a hidden customer still counts', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(2000);
  await studio.pay(invoice, 1500);
  await studio.remove('customers', invoice.customerId);

  expect(studio.read('customers', invoice.customerId).deletedAt).not.toBeNull();
  expect(cashFigures(cashIn(studio, march)).revenue).toBe(1_500_000);
  expect(outstanding(studio)).toBe(500_000);
});

test('outstanding is the sum of the customers’ own: drafts count, void invoices and quotations do not', async () => {
  const studio = new TestStudio();
  await studio.draft(400);
  await studio.pay(await studio.sent(1000), 250);
  await studio.sent(9000, { kind: 'quotation' });
  const { id } = await studio.sent(800);
  await studio.update('documents', id, { status: 'void' });

  expect(outstanding(studio)).toBe(1_150_000);
  expect(outstanding(studio)).toBe(studio.totals().outstanding);
});

test('the cash of a void invoice did move', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 400);
  await studio.pay(invoice, 400, { kind: 'refund', date: '2027-04-01' });
  await studio.update('documents', invoice.id, { status: 'void' });
  await studio.create('expenses', {
    amount: 50,
    category: 'Taxi',
    date: TODAY,
  });

  expect(cashFigures(cashIn(studio, march))).toEqual({
    revenue: 400_000,
    expenses: 50_000,
    profit: 350_000,
  });
});

test('weeks start on the phone’s first weekday, and are cut at the month’s ends', () => {
  const none = { payments: [], expenses: [] };
  const weeks = (firstWeekday: number) =>
    cashFlow(none, march, 'week', firstWeekday).map(
      ({ from, to }) => `${from.slice(8)}-${to.slice(8)}`,
    );
  expect(weeks(1)).toEqual(['01-07', '08-14', '15-21', '22-28', '29-31']);
  expect(weeks(0)).toEqual(['01-06', '07-13', '14-20', '21-27', '28-31']);
});

test('the bars always add up to the profit', async () => {
  const move = fc.record({
    day: fc.integer({ min: -120, max: 320 }),
    amount: fc.integer({ min: 1, max: 5000 }),
    spent: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { maxLength: 20 }),
      fc.constantFrom('month', 'quarter', 'year'),
      fc.constantFrom('week', 'month'),
      fc.nat(6),
      async (moves, period, step, firstWeekday) => {
        const studio = new TestStudio();
        const invoice = await studio.sent(1_000_000);
        const range = periodRange(period, TODAY);
        let expected = 0;
        for (const { day, amount, spent } of moves) {
          const date = addDays(TODAY, day);
          await (spent
            ? studio.create('expenses', { amount, category: 'Film', date })
            : studio.pay(invoice, amount, { date }));
          if (date >= range.from && date <= range.to) {
            expected += (spent ? -amount : amount) * 1000;
          }
        }
        const cash = cashIn(studio, range);
        const bars = cashFlow(cash, range, step, firstWeekday);
        expect(cashFigures(cash).profit).toBe(expected);
        expect(sumBy(bars, ({ net }) => net)).toBe(expected);
      },
    ),
    { seed: 6, numRuns: 50 },
  );
});

test('the best and worst week are among those that have begun', async () => {
  const studio = new TestStudio();
  await studio.create('expenses', {
    amount: 80,
    category: 'Rent',
    date: '2027-03-02',
  });
  await studio.create('expenses', {
    amount: 30,
    category: 'Film',
    date: '2027-03-08',
  });
  const bars = cashFlow(cashIn(studio, march), march, 'week', 1);
  expect(bestAndWorst(bars, '2027-03-08')).toEqual({
    best: -30_000,
    worst: -80_000,
  });
  expect(bestAndWorst(bars, '2027-02-28')).toBeNull();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ordersToInvoice } from '../../views/dashboard/ordersToInvoice';
import { pendingActions } from '../../views/dashboard/pendingActions';
import { addDays } from '../../helpers/dates/day';
import { Refusal } from '../../helpers/errors/Refusal';
import { deriveReminders } from '../../views/calendar/deriveReminders';
import { DocumentEditor } from '../../testing/DocumentEditor';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { planOf } from './instalmentPlan';
import { invoiceBalance } from './invoiceBalance';
import { invoiceDues, overdueOf } from './invoiceDues';
import { moveDueDates } from './moveDueDates';

const PLAN = {
  issueDate: '2027-01-02',
  dueDate: '2027-08-10',
  instalments: [
    { dueDate: '2027-04-10', amount: 1260 },
    { dueDate: '2027-01-10', amount: 1080 },
  ],
};

async function wedding(paid = 1500) {
  const studio = new TestStudio();
  const { id } = await studio.sent(3600, PLAN);
  if (paid) await studio.pay({ id }, paid);
  return {
    studio,
    invoice: studio.read('documents', id),
    rows: studio.rows('payments'),
  };
}

const planned = ({ instalments }) =>
  instalments.map(({ dueDate, amount }) => [dueDate, amount / 1000]);

test('only what has fallen due and is not covered is overdue', async () => {
  const { studio, invoice, rows } = await wedding();
  expect(invoiceBalance(invoice, rows).outstanding).toBe(2_100_000);
  expect(overdueOf(invoice, rows, '2027-03-01')).toBeNull();
  expect(overdueOf(invoice, rows, '2027-04-11')).toEqual({
    amount: 840_000,
    since: '2027-04-10',
  });

  const sources = { ...studio.records(), catalog: [], rowsOf: () => rows };
  expect(pendingActions(sources, '2027-04-10').overdue).toEqual([]);
  expect(pendingActions(sources, '2027-04-11').overdue).toEqual([invoice]);
});

test('each instalment that is not covered has a reminder', async () => {
  const { studio, rows } = await wedding();
  const reminders = deriveReminders({
    ...studio.records(),
    user: studio.user,
    rowsOf: () => rows,
    now: '2027-01-03T00:00:00.000Z',
    timeZone: 'UTC',
  });
  expect(reminders.map(({ title }) => title)).toEqual([
    'Invoice has an instalment due on 10 Apr 2027',
    'Invoice is due on 10 Aug 2027',
  ]);
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(2);
});

test('instalments that do not fit are refused, and those already there give way', async () => {
  const { studio, invoice } = await wedding(0);
  await expect(studio.draft(2340, PLAN)).rejects.toMatchObject({
    issues: [{ field: 'instalments.1.amount' }],
  });
  await expect(
    studio.draft(3600, { ...PLAN, dueDate: '2027-04-09' }),
  ).rejects.toMatchObject({
    issues: [{ field: 'instalments.0.dueDate' }],
  });
  const lowered = await studio.update('documents', invoice.id, {
    lines: oneLine(2000),
  });
  expect(planned(lowered)).toEqual([['2027-01-10', 1080]]);
  const sooner = await studio.update('documents', invoice.id, {
    dueDate: '2027-01-09',
  });
  expect(planned(sooner)).toEqual([]);
});

test('the editor trims a plan that it did not touch, as a script does', async () => {
  const { studio, invoice } = await wedding(0);
  const editor = new DocumentEditor(studio, invoice.orderId);
  const lines = [{ ...invoice.lines[0], unitPrice: 2_000_000 }];
  expect(planned(await editor.edit(invoice, { lines }))).toEqual([
    ['2027-01-10', 1080],
  ]);
});

test('a quotation proposes instalments past its own date, and converting keeps them with its payer and notes', async () => {
  const studio = new TestStudio();
  const order = await studio.order({ lines: oneLine(3600) });
  const billTo = { name: 'Mr Quinn', address: '1 Elm Row' };
  const quotation = await studio.sent(3600, {
    ...PLAN,
    kind: 'quotation',
    dueDate: '2027-01-05',
    billTo,
    notes: 'Thank you',
  });
  const invoice = await new DocumentEditor(studio, order.id).convert(quotation);
  expect(invoice).toMatchObject({
    billTo,
    notes: 'Thank you',
    dueDate: '2027-04-24',
  });
  expect(planned(invoice)).toEqual([
    ['2027-03-15', 1080],
    ['2027-04-10', 1260],
  ]);
});

test('moving a shoot moves only the unpaid dates', async () => {
  const { invoice, rows } = await wedding();
  expect(moveDueDates(invoice, rows, 7, 2)).toMatchObject([
    {
      body: {
        dueDate: '2027-08-17',
        instalments: [{ dueDate: '2027-01-10' }, { dueDate: '2027-04-17' }],
      },
    },
  ]);
});

test('the last plan is offered as percentages, counted from the issue or the shoot', async () => {
  const { invoice } = await wedding();
  expect(planOf(invoice, '2027-08-24', 2)).toEqual({
    steps: [
      { percent: 30_000, from: 'today', days: 8 },
      { percent: 35_000, from: 'today', days: 98 },
    ],
    rest: { from: 'shoot', days: 14 },
  });
});

test('an order that counts needs invoicing from 30 days before its shoot', async () => {
  const studio = new TestStudio();
  const make = (status, days) =>
    studio.order({
      status,
      lines: oneLine(500),
      events: [
        { startsAt: new Date(`${addDays(TODAY, days)}T12:00`).toISOString() },
      ],
    });
  const near = await make('booked', 30);
  const past = await make('booked', -3);
  await make('booked', 31);
  await make('enquiry', 1);
  await studio.draft(200);
  const invoiced = await make('enquiry', 2);
  await studio.sent(100, { orderId: invoiced.id });
  expect(
    ordersToInvoice(studio.records(), studio.user, TODAY).needsInvoicing,
  ).toEqual([
    { order: past, amount: 500_000 },
    { order: invoiced, amount: 400_000 },
    { order: near, amount: 300_000 },
  ]);
});

test('what is left of each instalment agrees with counting unit by unit', async () => {
  const row = fc.record({
    kind: fc.constantFrom('payment', 'payment', 'refund', 'credit'),
    credited: fc.boolean(),
    amount: fc.integer({ min: 1, max: 30 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 5 }),
      fc.array(row, { maxLength: 8 }),
      async (amounts, tried) => {
        const studio = new TestStudio();
        const days = amounts.map((_, index) => addDays(TODAY, index));
        // One entry for each unit that is still asked for, holding the day that it is due.
        const owed = amounts.flatMap((amount, index) =>
          Array(amount).fill(days[index]),
        );
        const { id } = await studio.sent(owed.length, {
          dueDate: days.at(-1),
          instalments: amounts
            .slice(0, -1)
            .map((amount, index) => ({ amount, dueDate: days[index] })),
        });
        let covered = 0;
        for (const { amount, ...body } of tried) {
          const refused = await studio
            .pay({ id }, amount, body)
            .catch((error) => error);
          if (refused instanceof Refusal) continue;
          if (body.kind === 'credit') owed.length -= amount;
          else if (body.kind === 'payment') covered += amount;
          else if (!body.credited) covered -= amount;
        }

        const invoice = studio.read('documents', id);
        const rows = studio.rows('payments');
        const left = owed.slice(covered);
        expect(
          invoiceDues(invoice, rows).map((due) => due.left / 1000),
        ).toEqual(
          days.map((day) => left.filter((each) => each === day).length),
        );
        const today = addDays(TODAY, 2);
        expect((overdueOf(invoice, rows, today)?.amount ?? 0) / 1000).toBe(
          left.filter((day) => day < today).length,
        );
      },
    ),
    { seed: 30, numRuns: 150 },
  );
});

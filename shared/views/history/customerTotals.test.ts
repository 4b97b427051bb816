import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cashFlow } from '../dashboard/cashFlow';
import { addDays } from '../../helpers/dates/day';
import { Refusal } from '../../helpers/errors/Refusal';
import { sumBy } from '../../helpers/money/amount';
import { groupByTransfer } from '../../rules/payments/transfers';
import {
  act,
  anyAction,
  anyDay,
  type BankLine,
} from '../../testing/randomMoney';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { billedAndPaid } from './billedAndPaid';
import { isTransferEntry, joinTransfers } from './joinTransfers';

// The naive functions put the rules as plainly as they can be put, and share no code with the product.

function naiveInvoices(studio: TestStudio) {
  return studio
    .rows('documents')
    .filter(({ kind }) => kind === 'invoice')
    .map((invoice) => {
      const rows = studio
        .rows('payments')
        .filter((row) => row.documentId === invoice.id);
      let [billed, paid, covered] = [invoice.total, 0, 0];
      for (const { kind, amount, credited } of rows) {
        if (kind === 'payment') paid += amount;
        if (kind === 'refund') paid -= amount;
        if (kind === 'credit' || credited) billed -= amount;
        if (credited) covered += amount;
      }
      let status = paid > 0 ? 'partially_paid' : 'sent';
      if (billed === paid) status = 'paid';
      if (!invoice.sentAt && rows.length === 0) status = 'draft';
      const fallenDue =
        invoice.dueDate < TODAY
          ? invoice.total
          : sumBy(invoice.instalments, (each) =>
              each.dueDate < TODAY ? each.amount : 0,
            );
      const overdue = Math.max(
        0,
        Math.min(billed - paid, fallenDue - paid - covered),
      );
      return { invoice, billed, paid, status, overdue };
    });
}

function naiveHeld(studio: TestStudio) {
  let held = 0;
  for (const { kind, amount, documentId, fromHeld } of studio.rows(
    'payments',
  )) {
    if (kind === 'payment' && !documentId) held += amount;
    if (fromHeld || (kind === 'refund' && !documentId)) held -= amount;
  }
  return held;
}

function naiveTotals(studio: TestStudio) {
  const want = { billed: 0, paid: 0, unsent: 0, overdue: 0 };
  for (const { invoice, billed, paid, status, overdue } of naiveInvoices(
    studio,
  )) {
    if (invoice.status === 'void') {
      expect(paid).toBe(0);
      continue;
    }
    expect([invoice.status, paid >= 0, billed >= paid]).toEqual([
      status,
      true,
      true,
    ]);
    want.billed += billed;
    want.paid += paid;
    if (status === 'draft') want.unsent += billed;
    else want.overdue += overdue;
  }
  return {
    ...want,
    outstanding: want.billed - want.paid,
    held: naiveHeld(studio),
  };
}
type Totals = ReturnType<typeof naiveTotals>;

function expectHistory(studio: TestStudio, want: Totals) {
  const history = studio.history();
  expect(history).toHaveLength(Object.values(studio.records()).flat().length);
  expect(history.at(-1)?.balance ?? 0).toBe(want.outstanding - want.held);
  for (const figure of ['billed', 'paid', 'held'] as const) {
    expect(sumBy(history, (entry) => billedAndPaid(entry)[figure])).toBe(
      want[figure],
    );
  }
  expect(joinTransfers(history).filter(isTransferEntry)).toHaveLength(
    groupByTransfer(studio.rows('payments')).length,
  );
}

function expectStatements(studio: TestStudio, want: Totals, cut: string) {
  const first = studio.statement({ to: cut });
  const second = studio.statement({ from: addDays(cut, 1) });
  expect([first.opening, second.opening, second.closing]).toEqual([
    0,
    first.closing,
    want.outstanding - want.unsent - want.held,
  ]);
  expect([...first.entries, ...second.entries]).toEqual(
    studio.statement().entries,
  );
  for (const { id: orderId } of studio.rows('orders')) {
    const { closing, standing } = studio.statement({ orderId });
    expect(closing).toBe(sumBy(standing.due, ([, amount]) => amount));
  }
}

function expectCashFlow(studio: TestStudio, bank: BankLine[], cut: string) {
  const range = { from: cut, to: addDays(TODAY, 6) };
  const bars = cashFlow(
    { payments: studio.rows('payments'), expenses: [] },
    range,
    'week',
    1,
  );
  for (const { from, to, net } of bars) {
    expect(net).toBe(
      sumBy(bank, ([day, amount]) => (from <= day && day <= to ? amount : 0)),
    );
  }
}

test(
  'after any allowed actions the totals match a naive model, held is never below 0, cash flow is the money that moved, and statements chain',
  { timeout: 120_000 },
  async () => {
    const seen = new Set<string>();
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyAction, { maxLength: 40, size: 'max' }),
        anyDay,
        async (actions, cut) => {
          const studio = new TestStudio();
          const bank: BankLine[] = [];
          for (const action of actions) {
            try {
              bank.push(...(await act(studio, action)));
              seen.add(action.verb);
            } catch (error) {
              if (!(error instanceof Refusal)) throw error;
              seen.add(error.code);
              continue;
            }
            const want = naiveTotals(studio);
            expect(studio.totals()).toMatchObject(want);
            expect(want.held).toBeGreaterThanOrEqual(0);
            expectHistory(studio, want);
            expectStatements(studio, want, cut);
            expectCashFlow(studio, bank, cut);
            for (const { status } of studio.rows('documents')) seen.add(status);
          }
        },
      ),
      { seed: 3, numRuns: 300 },
    );
    // prettier-ignore
    expect([...seen]).toEqual(expect.arrayContaining([
    'draft', 'sent', 'partially_paid', 'paid', 'void',
    'useHeld', 'refundHeld', 'refund', 'credit', 'held_too_low', 'held_spent',
  ]));
  },
);

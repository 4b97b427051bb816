import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates/day';
import { Refusal } from '../errors/Refusal';
import { sumBy } from '../money/amount';
import { oneLine, TestStudio, TODAY } from '../testing/TestStudio';
import { billedAndPaid } from './billedAndPaid';

const day = fc.integer({ min: -6, max: 6 }).map((days) => addDays(TODAY, days));
const action = fc.record({
  verb: fc.constantFrom(
    ...([
      'invoice',
      'invoice',
      'quotation',
      'send',
      'reprice',
      'void',
      'deleteDocument',
      'deleteOrder',
      'payment',
      'payment',
      'payment',
      'refund',
      'refund',
      'credit',
      'editRow',
      'deleteRow',
    ] as const),
  ),
  pick: fc.nat(20),
  // A few round sizes, so that invoices are often settled or emptied exactly.
  amount: fc.constantFrom(50, 50, 100, 100, 200, 33.33),
  taxRate: fc.constantFrom(0, 0, 8.875),
  credited: fc.boolean(),
  date: day,
});
type Action = typeof action extends fc.Arbitrary<infer T> ? T : never;

function act(
  studio: TestStudio,
  { verb, pick, amount, taxRate, credited, date }: Action,
) {
  const idIn = (resource: 'documents' | 'payments' | 'orders') => {
    const rows = studio.rows(resource);
    return rows[pick % rows.length]?.id ?? studio.user.id;
  };
  const id = idIn('documents');
  switch (verb) {
    case 'invoice':
    case 'quotation':
      return studio.draft(amount * 2, {
        kind: verb,
        taxRate,
        issueDate: date,
        dueDate: date,
      });
    case 'send':
      return studio.update('documents', id, { status: 'sent' });
    case 'void':
      return studio.update('documents', id, { status: 'void' });
    case 'reprice':
      return studio.update('documents', id, {
        lines: oneLine(amount),
        taxRate,
      });
    case 'deleteDocument':
      return studio.remove('documents', id);
    case 'deleteOrder':
      return studio.remove('orders', idIn('orders'));
    case 'editRow':
      return studio.update('payments', idIn('payments'), {
        amount,
        credited,
        date,
      });
    case 'deleteRow':
      return studio.remove('payments', idIn('payments'));
    default:
      return studio.pay({ id }, amount, { kind: verb, credited, date });
  }
}

/** The rules as plainly as they can be put, sharing no code with the product. */
function naiveInvoices(studio: TestStudio) {
  return studio
    .rows('documents')
    .filter(({ kind }) => kind === 'invoice')
    .map((invoice) => {
      const rows = studio
        .rows('payments')
        .filter((row) => row.documentId === invoice.id);
      let billed = invoice.total;
      let paid = 0;
      for (const { kind, amount, credited } of rows) {
        if (kind === 'payment') paid += amount;
        if (kind === 'refund') paid -= amount;
        if (kind === 'credit' || (kind === 'refund' && credited))
          billed -= amount;
      }
      let status = paid > 0 ? 'partially_paid' : 'sent';
      if (billed === paid) status = 'paid';
      if (!invoice.sentAt && rows.length === 0) status = 'draft';
      return { invoice, billed, paid, status };
    });
}

function expectConsistent(studio: TestStudio, cut: string) {
  const want = { billed: 0, paid: 0, outstanding: 0, unsent: 0, overdue: 0 };
  for (const { invoice, billed, paid, status } of naiveInvoices(studio)) {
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
    else if (invoice.dueDate < TODAY) want.overdue += billed - paid;
  }
  want.outstanding = want.billed - want.paid;
  expect(studio.totals()).toMatchObject(want);

  const history = studio.history();
  expect(history).toHaveLength(Object.values(studio.records()).flat().length);
  expect(history.at(-1)?.balance ?? 0).toBe(want.outstanding);
  expect(sumBy(history, (entry) => billedAndPaid(entry).billed)).toBe(
    want.billed,
  );

  const first = studio.statement({ to: cut });
  const second = studio.statement({ from: addDays(cut, 1) });
  expect([first.opening, second.opening, second.closing]).toEqual([
    0,
    first.closing,
    want.outstanding - want.unsent,
  ]);
  expect([...first.entries, ...second.entries]).toEqual(
    studio.statement().entries,
  );
}

test('after any allowed actions, billed − paid = outstanding = the last balance, and statements chain', async () => {
  const statusesSeen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { maxLength: 40, size: 'max' }),
      day,
      async (actions, cut) => {
        const studio = new TestStudio();
        for (const each of actions) {
          await act(studio, each).catch((error) =>
            expect(error).toBeInstanceOf(Refusal),
          );
          expectConsistent(studio, cut);
          for (const { status } of studio.rows('documents'))
            statusesSeen.add(status);
        }
      },
    ),
    { seed: 3, numRuns: 300 },
  );
  expect([...statusesSeen].sort()).toEqual([
    'draft',
    'paid',
    'partially_paid',
    'sent',
    'void',
  ]);
});

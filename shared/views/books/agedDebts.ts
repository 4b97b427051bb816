import { addDays, type Day } from '../../helpers/dates/day';
import { invoiceDues, type RowsOf } from '../../rules/documents/invoiceDues';
import { groupBy } from '../../helpers/groupBy';
import { heldIn } from '../../rules/payments/rowFigures';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { BillingDocument, Payment } from '../../model/records/types';
import { voidedOn, type BookTerms } from './BookRecords';

export const AGE_LABELS = {
  current: 'Not yet due',
  days30: '1 to 30 days late',
  days60: '31 to 60 days late',
  days90: '61 to 90 days late',
  older: 'Over 90 days late',
} as const;

export type Age = keyof typeof AGE_LABELS;
export const AGES = Object.keys(AGE_LABELS) as Age[];

/** What was left of one instalment, or of the rest of an invoice. */
export interface Debt {
  invoice: BillingDocument;
  dueDate: Day;
  age: Age;
  amount: Milli;
}

/** The earliest due date of each age on `day`, but the oldest. */
const ageLimits = (day: Day): Day[] =>
  [0, 30, 60, 90].map((late) => addDays(day, -late));

/** What the issued invoices still needed at the end of `day`, whatever has been paid or voided since. */
export function debtsOn(
  day: Day,
  issued: readonly BillingDocument[],
  rowsOf: RowsOf,
  terms: BookTerms,
): Debt[] {
  const limits = ageLimits(day);
  const debts: Debt[] = [];
  for (const invoice of issued) {
    const voided = voidedOn(invoice, terms);
    if (invoice.issueDate > day || (voided && voided <= day)) continue;
    const dues = invoiceDues(
      invoice.status === 'void' ? { ...invoice, status: 'sent' } : invoice,
      rowsOf(invoice.id).filter(({ date }) => date <= day),
    );
    for (const { dueDate, left: amount } of dues) {
      if (amount <= 0) continue;
      const age =
        AGES[limits.findIndex((limit) => dueDate >= limit)] ?? 'older';
      debts.push({ invoice, dueDate, amount, age });
    }
  }
  return debts;
}

/** One customer's debts beside what was held for them. */
export interface Debtor {
  customerId: string;
  debts: Debt[];
  held: Milli;
  /** Never below 0, since one customer's deposit pays nobody else's debt. */
  lessHeld: Milli;
}

/** The customers who had a debt or held money at the end of `day`. */
export function debtorsOn(
  day: Day,
  allDebts: readonly Debt[],
  payments: readonly Payment[],
): Debtor[] {
  const debtsOf = groupBy(allDebts, ({ invoice }) => invoice.customerId);
  const rowsOf = groupBy(
    payments.filter(({ date }) => date <= day),
    ({ customerId }) => customerId,
  );
  return [...new Set([...debtsOf.keys(), ...rowsOf.keys()])].flatMap(
    (customerId) => {
      const debts = debtsOf.get(customerId) ?? [];
      const held = heldIn(rowsOf.get(customerId) ?? []);
      const lessHeld = Math.max(0, sumBy(debts, ({ amount }) => amount) - held);
      return debts.length > 0 || held !== 0
        ? { customerId, debts, held, lessHeld }
        : [];
    },
  );
}

export function sumByAge(debts: readonly Debt[]): Record<Age, Milli> {
  const sums = { current: 0, days30: 0, days60: 0, days90: 0, older: 0 };
  for (const { age, amount } of debts) sums[age] += amount;
  return sums;
}

import { daysBetween, type Day } from '../dates/day';
import { invoiceDues } from '../documents/invoiceDues';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';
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

const ageOf = (daysLate: number): Age =>
  AGES[Math.max(0, Math.ceil(daysLate / 30))] ?? 'older';

/** What an issued invoice still needed at the end of `day`, whatever has been paid or voided since. */
export function debtsOn(
  day: Day,
  invoice: BillingDocument,
  rows: readonly Payment[],
  terms: BookTerms,
): Debt[] {
  const voided = voidedOn(invoice, terms);
  if (invoice.issueDate > day || (voided && voided <= day)) return [];
  return invoiceDues(
    { ...invoice, status: 'sent' },
    rows.filter(({ date }) => date <= day),
  )
    .filter(({ left }) => left > 0)
    .map(({ dueDate, left: amount }) => ({
      invoice,
      dueDate,
      amount,
      age: ageOf(daysBetween(dueDate, day)),
    }));
}

export function sumByAge(debts: readonly Debt[]): Record<Age, Milli> {
  const sums = { current: 0, days30: 0, days60: 0, days90: 0, older: 0 };
  for (const { age, amount } of debts) sums[age] += amount;
  return sums;
}

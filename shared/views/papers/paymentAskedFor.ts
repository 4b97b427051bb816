import { later, type Day } from '../../helpers/dates/day';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { BillingDocument, Payment } from '../../model/records/types';
import { openDues } from '../../rules/documents/invoiceDues';
import { rowsByInvoice } from '../../rules/standing/customerFigures';
import { payReference } from './payReference';

/** What a paper asks to be paid on `invoices`: all that has fallen due, or else what falls due next. */
export function paymentAskedFor(
  invoices: readonly BillingDocument[],
  payments: readonly Payment[],
  today: Day,
  /** What the paper deducts as held. */
  held: Milli = 0,
): { amount: Milli; number: string; by: Day } {
  const rowsOf = rowsByInvoice(payments);
  const dues = invoices.flatMap((invoice) =>
    openDues(invoice, rowsOf.get(invoice.id) ?? []).map((due) => ({
      ...due,
      invoice,
    })),
  );
  const [first = today] = dues.map(({ dueDate }) => dueDate).sort();
  const by = later(first, today);
  const asked = dues.filter(({ dueDate }) => dueDate <= by);
  return {
    amount: Math.max(0, sumBy(asked, ({ left }) => left) - held),
    number: payReference(asked.map(({ invoice }) => invoice)),
    by,
  };
}

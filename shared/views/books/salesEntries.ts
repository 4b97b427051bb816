import { later, type Day } from '../../helpers/dates/day';
import { creditTax } from '../../rules/payments/creditNotes';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { amountCredited } from '../../rules/payments/rowFigures';
import type { BillingDocument, Payment } from '../../model/records/types';
import { voidedOn, type BookTerms } from './BookRecords';

export interface TaxedSum {
  net: Milli;
  tax: Milli;
  total: Milli;
}

/** An invoice or a credit on its day, or the reversal of one when the invoice was voided. */
export interface SalesEntry extends TaxedSum {
  date: Day;
  /** The invoice's, or the credit note's. */
  number: string | null;
  invoice: BillingDocument;
  reversal: boolean;
}

export const sumOf = (entries: readonly TaxedSum[]): TaxedSum => ({
  net: sumBy(entries, ({ net }) => net),
  tax: sumBy(entries, ({ tax }) => tax),
  total: sumBy(entries, ({ total }) => total),
});

function entriesOf(
  invoice: BillingDocument,
  date: Day,
  { number, total, tax }: Pick<SalesEntry, 'number' | 'total' | 'tax'>,
  terms: BookTerms,
): SalesEntry[] {
  const entry = {
    date,
    number,
    invoice,
    reversal: false,
    net: total - tax,
    tax,
    total,
  };
  const voided = voidedOn(invoice, terms);
  if (!voided) return [entry];
  const reversed = { net: tax - total, tax: 0 - tax, total: 0 - total };
  return [
    entry,
    { ...entry, ...reversed, date: later(date, voided), reversal: true },
  ];
}

export const invoiceEntries = (
  invoice: BillingDocument,
  terms: BookTerms,
): SalesEntry[] => entriesOf(invoice, invoice.issueDate, invoice, terms);

/** Each credit has the tax that its credit note shows. `rows` are the invoice's own. */
export const creditEntries = (
  invoice: BillingDocument,
  rows: readonly Payment[],
  terms: BookTerms,
): SalesEntry[] =>
  rows.flatMap((row) => {
    const total = amountCredited(row);
    if (total === 0 || row.undated) return [];
    const tax = creditTax(row, invoice, terms.digits);
    return entriesOf(
      invoice,
      row.date,
      { number: row.number, total, tax },
      terms,
    );
  });

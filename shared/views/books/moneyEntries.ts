import { datedIn, type DayRange } from '../../helpers/dates/period';
import { taxShare } from '../../rules/documents/documentTotal';
import type { RowsOf } from '../../rules/documents/invoiceDues';
import type { Milli } from '../../helpers/money/amount';
import { byDate } from '../../helpers/recordOrder';
import { amountPaid } from '../../rules/payments/rowFigures';
import type { BillingDocument, Payment } from '../../model/records/types';

/** A row that moved cash or used held money, with the tax that it carries. */
export interface MoneyEntry {
  row: Payment;
  invoice: BillingDocument | undefined;
  tax: Milli;
}

export interface InvoiceLookup {
  invoiceOf: (id: string) => BillingDocument | undefined;
  rowsOf: RowsOf;
}

/** Each row takes what it adds to the tax in all that is paid so far, so the rows of a paid invoice carry its tax exactly. */
function taxByRow(
  invoice: BillingDocument,
  rows: readonly Payment[],
  digits: number,
): [string, Milli][] {
  let paid = 0;
  let taxSoFar = 0;
  return [...rows].sort(byDate).map((row) => {
    const before = taxSoFar;
    paid += amountPaid(row);
    const share = taxShare(invoice, Math.abs(paid), digits);
    taxSoFar = paid < 0 ? 0 - share : share;
    return [row.id, taxSoFar - before];
  });
}

/** The money of a range, oldest first. Held money carries no tax until the day that it is used, and a tip none at all. */
export function moneyEntries(
  payments: readonly Payment[],
  range: DayRange,
  { invoiceOf, rowsOf }: InvoiceLookup,
  digits: number,
): MoneyEntry[] {
  const taxes = new Map<string, Milli>();
  const rows = datedIn(payments, range).filter(
    ({ kind, undated }) => kind !== 'credit' && !undated,
  );
  return rows.sort(byDate).map((row) => {
    const invoice = row.documentId ? invoiceOf(row.documentId) : undefined;
    if (invoice?.tax && !taxes.has(row.id)) {
      for (const [id, tax] of taxByRow(invoice, rowsOf(invoice.id), digits)) {
        taxes.set(id, tax);
      }
    }
    return { row, invoice, tax: taxes.get(row.id) ?? 0 };
  });
}

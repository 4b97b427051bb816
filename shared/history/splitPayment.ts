import { compareText } from '../dates/day';
import { invoiceBalance } from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';
import { rowsByInvoice } from './balanceSheet';

export interface UnpaidInvoice {
  invoice: BillingDocument;
  outstanding: Milli;
}

export interface PaymentShare extends UnpaidInvoice {
  amount: Milli;
}

/** The invoices with something outstanding, oldest first. */
export function unpaidInvoices(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): UnpaidInvoice[] {
  const rows = rowsByInvoice(payments);
  return documents
    .map((invoice) => ({
      invoice,
      outstanding: invoiceBalance(invoice, rows.get(invoice.id) ?? [])
        .outstanding,
    }))
    .filter(({ outstanding }) => outstanding > 0)
    .sort(
      (a, b) =>
        compareText(a.invoice.issueDate, b.invoice.issueDate) ||
        compareText(a.invoice.createdAt, b.invoice.createdAt),
    );
}

/** Spreads one transfer over `unpaid` in order. Gives null when it is more than they all need. */
export function splitPayment(
  transfer: Milli,
  unpaid: readonly UnpaidInvoice[],
): PaymentShare[] | null {
  const shares: PaymentShare[] = [];
  let left = transfer;
  for (const each of unpaid) {
    if (left === 0) break;
    const amount = Math.min(left, each.outstanding);
    shares.push({ ...each, amount });
    left -= amount;
  }
  return left === 0 ? shares : null;
}

import { compareText } from '../dates/day';
import { hasOutstanding, invoiceBalance } from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';
import { rowsByInvoice } from './customerFigures';

export interface OpenInvoice {
  invoice: BillingDocument;
  outstanding: Milli;
}

export interface PaymentShare extends OpenInvoice {
  amount: Milli;
}

/** The invoices with something outstanding, oldest first. */
export function unpaidInvoices(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): OpenInvoice[] {
  const rows = rowsByInvoice(payments);
  return documents
    .filter(hasOutstanding)
    .map((invoice) => ({
      invoice,
      outstanding: invoiceBalance(invoice, rows.get(invoice.id) ?? [])
        .outstanding,
    }))
    .sort(
      (a, b) =>
        compareText(a.invoice.issueDate, b.invoice.issueDate) ||
        compareText(a.invoice.createdAt, b.invoice.createdAt),
    );
}

/** Spreads one transfer over `unpaid` in order. Gives null when it is more than they all need. */
export function splitPayment(
  transfer: Milli,
  unpaid: readonly OpenInvoice[],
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

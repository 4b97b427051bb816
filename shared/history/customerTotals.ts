import type { Day } from '../dates/day';
import {
  invoiceBalance,
  isLiveInvoice,
  isOverdue,
} from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';

export interface CustomerTotals {
  billed: Milli;
  paid: Milli;
  outstanding: Milli;
  /** The part of outstanding that is in drafts. */
  unsent: Milli;
  overdue: Milli;
  /** The earliest due date that has passed unpaid. */
  overdueSince: Day | null;
}

export function rowsByInvoice(
  payments: readonly Payment[],
): Map<string, Payment[]> {
  const groups = new Map<string, Payment[]>();
  for (const payment of payments) {
    const group = groups.get(payment.documentId);
    if (group) group.push(payment);
    else groups.set(payment.documentId, [payment]);
  }
  return groups;
}

/** Totals over any set of documents: a customer's, an order's or a whole studio's. */
export function customerTotals(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
  today: Day,
): CustomerTotals {
  const rows = rowsByInvoice(payments);
  const totals: CustomerTotals = {
    billed: 0,
    paid: 0,
    outstanding: 0,
    unsent: 0,
    overdue: 0,
    overdueSince: null,
  };
  for (const invoice of documents) {
    if (!isLiveInvoice(invoice)) continue;
    const balance = invoiceBalance(invoice, rows.get(invoice.id) ?? []);
    totals.billed += invoice.total - balance.credited;
    totals.paid += balance.paid;
    totals.outstanding += balance.outstanding;
    if (invoice.status === 'draft') totals.unsent += balance.outstanding;
    if (isOverdue(invoice, today)) {
      totals.overdue += balance.outstanding;
      if (!totals.overdueSince || invoice.dueDate < totals.overdueSince) {
        totals.overdueSince = invoice.dueDate;
      }
    }
  }
  return totals;
}

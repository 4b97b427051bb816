import type { Day } from '../dates/day';
import {
  invoiceBalance,
  isAwaitingPayment,
  isLiveInvoice,
} from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import { heldIn } from '../payments/rowFigures';
import type { BillingDocument, Payment } from '../records/types';

/** The figures from which the totals of any day follow. A phone's cache stores this shape. */
export interface CustomerFigures {
  billed: Milli;
  paid: Milli;
  unsent: Milli;
  held: Milli;
  /** What each invoice that its client has still needs, and by when. */
  due: [Day, Milli][];
}

export function rowsByInvoice(
  payments: readonly Payment[],
): Map<string, Payment[]> {
  const groups = new Map<string, Payment[]>();
  for (const payment of payments) {
    if (!payment.documentId) continue;
    const group = groups.get(payment.documentId);
    if (group) group.push(payment);
    else groups.set(payment.documentId, [payment]);
  }
  return groups;
}

export function customerFigures(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): CustomerFigures {
  const rows = rowsByInvoice(payments);
  const figures: CustomerFigures = {
    billed: 0,
    paid: 0,
    unsent: 0,
    held: heldIn(payments),
    due: [],
  };
  for (const invoice of documents) {
    if (!isLiveInvoice(invoice)) continue;
    const balance = invoiceBalance(invoice, rows.get(invoice.id) ?? []);
    figures.billed += invoice.total - balance.credited;
    figures.paid += balance.paid;
    if (invoice.status === 'draft') figures.unsent += balance.outstanding;
    if (isAwaitingPayment(invoice)) {
      figures.due.push([invoice.dueDate, balance.outstanding]);
    }
  }
  return figures;
}

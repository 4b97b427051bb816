import type { Day } from '../dates/day';
import {
  invoiceBalance,
  isAwaitingPayment,
  isLiveInvoice,
} from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';

/** The figures from which the totals of any day follow. A phone's cache stores this shape. */
export interface BalanceSheet {
  billed: Milli;
  paid: Milli;
  unsent: Milli;
  /** What each invoice that its client has still needs, and by when. */
  due: [Day, Milli][];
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

export function balanceSheet(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): BalanceSheet {
  const rows = rowsByInvoice(payments);
  const sheet: BalanceSheet = { billed: 0, paid: 0, unsent: 0, due: [] };
  for (const invoice of documents) {
    if (!isLiveInvoice(invoice)) continue;
    const balance = invoiceBalance(invoice, rows.get(invoice.id) ?? []);
    sheet.billed += invoice.total - balance.credited;
    sheet.paid += balance.paid;
    if (invoice.status === 'draft') sheet.unsent += balance.outstanding;
    if (isAwaitingPayment(invoice)) {
      sheet.due.push([invoice.dueDate, balance.outstanding]);
    }
  }
  return sheet;
}

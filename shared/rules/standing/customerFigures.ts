import { groupBy } from '../../helpers/groupBy';
import type { Day } from '../../helpers/dates/day';
import {
  invoiceBalance,
  isAwaitingPayment,
  isLiveInvoice,
} from '../documents/invoiceBalance';
import { openDues } from '../documents/invoiceDues';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { stillToInvoice, type PricingDefaults } from '../orders/orderBilling';
import { heldIn } from '../payments/rowFigures';
import type {
  BillingDocument,
  Note,
  Order,
  Payment,
} from '../../model/records/types';

export interface MoneyRecords {
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  payments: readonly Payment[];
}

export interface CustomerRecords extends MoneyRecords {
  notes: readonly Note[];
}

/** The figures from which the totals of any day follow. A phone's cache stores this shape. */
export interface CustomerFigures {
  billed: Milli;
  paid: Milli;
  unsent: Milli;
  held: Milli;
  toInvoice: Milli;
  /** What the invoices that the client has still need, and by when: an entry for each instalment. */
  due: [Day, Milli][];
}

export const rowsByInvoice = (
  payments: readonly Payment[],
): Map<string | null, Payment[]> =>
  groupBy(payments, ({ documentId }) => documentId);

export const documentsByOrder = (
  documents: readonly BillingDocument[],
): Map<string | null, BillingDocument[]> =>
  groupBy(documents, ({ orderId }) => orderId);

function toInvoiceOf(
  { orders, documents }: MoneyRecords,
  user: PricingDefaults,
): Milli {
  const byOrder = documentsByOrder(documents);
  // An enquiry has a price, but nobody has agreed to it.
  return sumBy(orders, (order) =>
    order.status === 'enquiry'
      ? 0
      : stillToInvoice(order, byOrder.get(order.id) ?? [], user),
  );
}

export function customerFigures(
  records: MoneyRecords,
  user: PricingDefaults,
): CustomerFigures {
  const rowsOf = rowsByInvoice(records.payments);
  const figures: CustomerFigures = {
    billed: 0,
    paid: 0,
    unsent: 0,
    held: heldIn(records.payments),
    toInvoice: toInvoiceOf(records, user),
    due: [],
  };
  for (const invoice of records.documents) {
    if (!isLiveInvoice(invoice)) continue;
    const rows = rowsOf.get(invoice.id) ?? [];
    const balance = invoiceBalance(invoice, rows);
    figures.billed += invoice.total - balance.credited;
    figures.paid += balance.paid;
    if (invoice.status === 'draft') figures.unsent += balance.outstanding;
    if (invoice.instalments.length > 0) {
      for (const { dueDate, left } of openDues(invoice, rows)) {
        figures.due.push([dueDate, left]);
      }
    } else if (isAwaitingPayment(invoice)) {
      // The usual invoice has one due, and a long history is quicker without working that out.
      figures.due.push([invoice.dueDate, balance.outstanding]);
    }
  }
  return figures;
}

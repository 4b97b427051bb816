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
import { amountCredited, heldIn } from '../payments/rowFigures';
import type {
  BillingDocument,
  Note,
  Order,
  Payment,
} from '../../model/records/types';
import type { Parties } from '../people/payers';

export interface MoneyRecords {
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  payments: readonly Payment[];
}

export interface CustomerRecords extends MoneyRecords {
  notes: readonly Note[];
}

/** All that a paper or a reminder needs to know of one customer. */
export type CustomerFile = MoneyRecords & Parties;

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

/**
 * The ids of the enquiries that do not count yet. An enquiry has a price, but nobody has agreed to it
 * until it has an invoice that is not a draft, void or credited in full.
 */
export function openEnquiries({
  orders,
  documents,
  payments,
}: MoneyRecords): Set<string | null> {
  const enquiries = new Set<string | null>();
  for (const { id, status } of orders)
    if (status === 'enquiry') enquiries.add(id);
  if (enquiries.size === 0) return enquiries;

  const creditsOf = rowsByInvoice(payments.filter(amountCredited));
  for (const invoice of documents) {
    if (!isLiveInvoice(invoice) || invoice.status === 'draft') continue;
    const credits = creditsOf.get(invoice.id);
    if (!credits || sumBy(credits, amountCredited) < invoice.total)
      enquiries.delete(invoice.orderId);
  }
  return enquiries;
}

function toInvoiceOf(records: MoneyRecords, user: PricingDefaults): Milli {
  const byOrder = documentsByOrder(records.documents);
  const enquiries = openEnquiries(records);
  return sumBy(records.orders, (order) =>
    enquiries.has(order.id)
      ? 0
      : stillToInvoice(order, byOrder.get(order.id) ?? [], user),
  );
}

/** The sums behind `standingOf`. */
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

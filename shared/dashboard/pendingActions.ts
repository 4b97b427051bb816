import { eventsIn, type Shoot } from '../calendar/eventsIn';
import { addDays, compareText, type Day } from '../dates/day';
import { isAwaitingPayment } from '../documents/invoiceBalance';
import { openDueDates, type RowsOf } from '../documents/invoiceDues';
import type {
  BillingDocument,
  CatalogItem,
  Order,
  OrderLine,
} from '../records/types';

export interface PendingSources {
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  catalog: readonly CatalogItem[];
  rowsOf: RowsOf;
}

export interface Undelivered {
  order: Order;
  lines: OrderLine[];
}

/** Each list has the most pressing first. */
export interface PendingActions {
  overdue: BillingDocument[];
  /** Draft invoices past their first due date. Their clients cannot know that they are late. */
  notSent: BillingDocument[];
  shoots: Shoot[];
  awaitingReply: BillingDocument[];
  undelivered: Undelivered[];
}

const SHOOT_DAYS = 7;

export const byDueDate = (a: BillingDocument, b: BillingDocument): number =>
  compareText(a.dueDate, b.dueDate) || compareText(a.createdAt, b.createdAt);

function overdueInvoices(
  documents: readonly BillingDocument[],
  rowsOf: RowsOf,
  today: Day,
): BillingDocument[] {
  return documents
    .filter(isAwaitingPayment)
    .flatMap((invoice) => {
      const dueDate = openDueDates(invoice, rowsOf)[0] ?? today;
      return dueDate < today ? { invoice, dueDate } : [];
    })
    .sort(
      (a, b) =>
        compareText(a.dueDate, b.dueDate) || byDueDate(a.invoice, b.invoice),
    )
    .map(({ invoice }) => invoice);
}

function undelivered(
  orders: readonly Order[],
  catalog: readonly CatalogItem[],
): Undelivered[] {
  const deliverables = new Set<string | null>(
    catalog.filter(({ type }) => type === 'deliverable').map(({ id }) => id),
  );
  const isWaiting = (line: OrderLine): boolean =>
    !line.delivered && deliverables.has(line.catalogItemId);
  const enquiryLast = ({ status }: Order): number =>
    Number(status === 'enquiry');
  return orders
    .filter(({ lines }) => lines.some(isWaiting))
    .sort(
      (a, b) => enquiryLast(a) - enquiryLast(b) || compareText(a.date, b.date),
    )
    .map((order) => ({ order, lines: order.lines.filter(isWaiting) }));
}

/** A cancelled order needs no shoot, reply or delivery, but its invoices are still owed. */
export function pendingActions(
  { orders, documents, catalog, rowsOf }: PendingSources,
  today: Day,
): PendingActions {
  const live = orders.filter(({ status }) => status !== 'cancelled');
  const cancelled = new Set<string | null>(
    orders.filter(({ status }) => status === 'cancelled').map(({ id }) => id),
  );
  const where = (test: (each: BillingDocument) => boolean): BillingDocument[] =>
    documents.filter(test).sort(byDueDate);
  return {
    overdue: overdueInvoices(documents, rowsOf, today),
    notSent: where(
      ({ kind, status, dueDate, instalments }) =>
        kind === 'invoice' &&
        status === 'draft' &&
        (instalments[0]?.dueDate ?? dueDate) < today,
    ),
    shoots: eventsIn(live, { from: today, to: addDays(today, SHOOT_DAYS) }),
    awaitingReply: where(
      ({ kind, status, orderId }) =>
        kind === 'quotation' && status === 'sent' && !cancelled.has(orderId),
    ),
    undelivered: undelivered(live, catalog),
  };
}

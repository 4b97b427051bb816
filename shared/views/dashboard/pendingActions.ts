import { shootsAhead, shootsUntil, type Shoot } from '../calendar/eventsIn';
import {
  addDays,
  compareText,
  localDay,
  type Day,
  type Instant,
} from '../../helpers/dates/day';
import { isAwaitingPayment } from '../../rules/documents/invoiceBalance';
import { openDueDates, type RowsOf } from '../../rules/documents/invoiceDues';
import { openQuotations } from '../../rules/documents/openQuotations';
import { isInProduction } from '../../rules/orders/orderStatus';
import type {
  BillingDocument,
  CatalogItem,
  Order,
  OrderLine,
} from '../../model/records/types';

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
  awaitingReply: BillingDocument[];
  undelivered: Undelivered[];
}

const SHOOT_DAYS = 7;

const byDueDate = (a: BillingDocument, b: BillingDocument): number =>
  compareText(a.dueDate, b.dueDate) || compareText(a.createdAt, b.createdAt);

export const earliestDueFirst = (
  documents: readonly BillingDocument[],
): BillingDocument[] => [...documents].sort(byDueDate);

function overdueInvoices(
  documents: readonly BillingDocument[],
  rowsOf: RowsOf,
  today: Day,
): BillingDocument[] {
  const overdue = documents.filter(isAwaitingPayment).flatMap((invoice) => {
    const dueDate = openDueDates(invoice, rowsOf)[0] ?? today;
    return dueDate < today ? { invoice, dueDate } : [];
  });
  return overdue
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
  const deliverables = new Set(
    catalog.filter(({ type }) => type === 'deliverable').map(({ id }) => id),
  );
  // A typed line may be a service or a thing, so it waits only once the shoot is done.
  const isWaiting = ({ status }: Order, line: OrderLine): boolean =>
    !line.delivered &&
    (line.catalogItemId
      ? deliverables.has(line.catalogItemId)
      : isInProduction(status));
  const enquiryLast = ({ status }: Order): number =>
    Number(status === 'enquiry');
  return orders
    .filter(
      (order) =>
        order.status !== 'cancelled' &&
        order.lines.some((line) => isWaiting(order, line)),
    )
    .sort(
      (a, b) => enquiryLast(a) - enquiryLast(b) || compareText(a.date, b.date),
    )
    .map((order) => ({
      order,
      lines: order.lines.filter((line) => isWaiting(order, line)),
    }));
}

/** A cancelled order needs no reply or delivery, but its invoices are still owed. */
export function pendingActions(
  { orders, documents, catalog, rowsOf }: PendingSources,
  today: Day,
): PendingActions {
  return {
    overdue: overdueInvoices(documents, rowsOf, today),
    notSent: earliestDueFirst(
      documents.filter(
        ({ kind, status, dueDate, instalments }) =>
          kind === 'invoice' &&
          status === 'draft' &&
          (instalments[0]?.dueDate ?? dueDate) < today,
      ),
    ),
    awaitingReply: earliestDueFirst(
      openQuotations(documents, orders).filter(
        ({ status }) => status === 'sent',
      ),
    ),
    undelivered: undelivered(orders, catalog),
  };
}

/** Apart from the other actions, since these change by the minute. */
export const pendingShoots = (
  orders: readonly Order[],
  now: Instant,
): Shoot[] =>
  shootsUntil(shootsAhead(orders, now), addDays(localDay(now), SHOOT_DAYS));

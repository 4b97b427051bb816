import type { Instant } from '../../helpers/dates/day';
import { groupBy } from '../../helpers/groupBy';
import { isClosed } from '../orders/orderBilling';
import type { BillingDocument, Order } from '../../model/records/types';
import { isLiveInvoice } from './invoiceBalance';
import { orderAsLines } from './orderAsLines';

const wentOutAt = ({ sentAt, createdAt }: BillingDocument): Instant =>
  sentAt ?? createdAt;

const isUnanswered = ({ kind, status }: BillingDocument): boolean =>
  kind === 'quotation' && (status === 'draft' || status === 'sent');

/** Whether it offers only things that the order does not have, such as an album after the wedding. */
function isAddition(
  quotation: BillingDocument,
  order: Order,
  invoice: BillingDocument,
): boolean {
  if (order.lines.length === 0 || invoice.total === quotation.total)
    return false;
  const bought = new Set(
    [...order.lines, ...orderAsLines(order.lines), ...invoice.lines].map(
      ({ description }) => description,
    ),
  );
  return !quotation.lines.some(({ description }) => bought.has(description));
}

/**
 * The draft and sent quotations that a reply could still matter to. That ends when their order is
 * closed or deleted, or is invoiced after they went out. An addition outlasts the order's own invoices.
 */
export function openQuotations(
  documents: readonly BillingDocument[],
  orders: readonly Order[],
): BillingDocument[] {
  const unanswered = documents.filter(isUnanswered);
  const quoted = new Set(unanswered.map(({ orderId }) => orderId));
  const openOrders = new Map<string | null, Order>();
  for (const order of orders)
    if (quoted.has(order.id) && !isClosed(order))
      openOrders.set(order.id, order);
  const invoices = groupBy(
    documents.filter((each) => quoted.has(each.orderId) && isLiveInvoice(each)),
    ({ orderId }) => orderId,
  );
  return unanswered.filter((quotation) => {
    const order = openOrders.get(quotation.orderId);
    if (!order) return false;
    const ends = (invoice: BillingDocument): boolean =>
      wentOutAt(invoice) > wentOutAt(quotation) &&
      !isAddition(quotation, order, invoice);
    return !invoices.get(order.id)?.some(ends);
  });
}

import { later, type Instant } from '../dates/day';
import { isClosed } from '../orders/orderBilling';
import type { BillingDocument, Order } from '../records/types';
import { isLiveInvoice } from './invoiceBalance';

/**
 * The draft and sent quotations that a reply could still matter to. That ends when their order
 * is closed or deleted, or is invoiced after they went out.
 */
export function openQuotations(
  documents: readonly BillingDocument[],
  orders: readonly Order[],
): BillingDocument[] {
  const unanswered: BillingDocument[] = [];
  const lastInvoiced = new Map<string | null, Instant>();
  for (const document of documents) {
    const { kind, status, orderId, sentAt, createdAt } = document;
    if (kind === 'quotation') {
      if (status === 'draft' || status === 'sent') unanswered.push(document);
    } else if (isLiveInvoice(document)) {
      const before = lastInvoiced.get(orderId) ?? '';
      lastInvoiced.set(orderId, later(before, sentAt ?? createdAt));
    }
  }
  const open = new Set<string | null>();
  for (const order of orders) if (!isClosed(order)) open.add(order.id);
  return unanswered.filter(
    ({ orderId, sentAt, createdAt }) =>
      open.has(orderId) &&
      (lastInvoiced.get(orderId) ?? '') <= (sentAt ?? createdAt),
  );
}

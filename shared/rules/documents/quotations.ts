import { dequal } from 'dequal';
import type { Day } from '../../helpers/dates/day';
import {
  addToPrice,
  replacePrice,
  type RatedOrder,
} from '../orders/changePrice';
import {
  agreedTotal,
  invoicesOf,
  standingQuotations,
} from '../orders/orderBilling';
import {
  orderEdits,
  ratedOrder,
  toolsOf,
  type OrderRecords,
} from '../orders/OrderRecords';
import type { BillingDocument, DocumentLine } from '../../model/records/types';
import { updateOf, type RecordEdit } from '../../model/requests/RecordEdit';
import { orderAsLines } from './orderAsLines';
import { asBooked } from '../orders/bookEnquiries';

/** What a quotation does to its order's price. */
export type PriceEffect = 'replace' | 'add';

export const isExpired = (
  { kind, status, dueDate }: BillingDocument,
  today: Day,
): boolean =>
  kind === 'quotation' &&
  (status === 'draft' || status === 'sent') &&
  dueDate < today;

const wordingOf = (lines: readonly DocumentLine[]): string[] =>
  lines.map(({ description }) => description);

/** Whether the user must say what a quotation does to the price. An order without one simply takes it. */
export function differsFromOrder(
  { order, documents, user }: OrderRecords,
  quotation: BillingDocument,
): boolean {
  const agreed = agreedTotal(order, documents, user);
  if (agreed === null) return false;
  const shown = orderAsLines(order.lines);
  if (quotation.total === agreed) {
    // After an invoice, the same price for something else is an addition.
    return (
      invoicesOf(order, documents).length > 0 &&
      !dequal(wordingOf(shown), wordingOf(quotation.lines))
    );
  }
  // An addition leaves its lines' ids in the order, so it is not added twice.
  const wasAdded =
    quotation.status === 'accepted' &&
    quotation.total < agreed &&
    !shown.every(({ id }) => quotation.lines.some((line) => line.id === id)) &&
    shown.some(({ id }) => id === quotation.lines[0]?.id);
  return !wasAdded;
}

const latestOffer = (
  { order, documents }: OrderRecords,
  today: Day,
): BillingDocument | undefined =>
  standingQuotations(order, documents).findLast(
    (each) => each.status !== 'draft' && !isExpired(each, today),
  );

/** The quotation that an order's first invoice would contradict, since the client was last offered another price. */
export function contradictedQuotation(
  records: OrderRecords,
  today: Day,
): BillingDocument | undefined {
  if (invoicesOf(records.order, records.documents).length > 0) return undefined;
  const offer = latestOffer(records, today);
  if (offer?.status !== 'sent') return undefined;
  const hasPrice = records.order.lines.length > 0;
  return !hasPrice || differsFromOrder(records, offer) ? offer : undefined;
}

/** The quotation that an order's invoices carry on from: the accepted one, else an open one at the order's price. */
export function quotationInForce(
  records: OrderRecords,
  today: Day,
): BillingDocument | undefined {
  const accepted = standingQuotations(
    records.order,
    records.documents,
  ).findLast(({ status }) => status === 'accepted');
  const offer = latestOffer(records, today);
  return (
    accepted ?? (offer && !differsFromOrder(records, offer) ? offer : undefined)
  );
}

export function orderWithQuotation(
  records: OrderRecords,
  quotation: BillingDocument,
  effect: PriceEffect | undefined,
): RatedOrder {
  const order = ratedOrder(records);
  const tools = toolsOf(records);
  if (effect === 'replace' || order.lines.length === 0) {
    return replacePrice(order, quotation, tools);
  }
  return effect === 'add' ? addToPrice(order, quotation, tools) : order;
}

/** Accepts a quotation, and books and prices its order in the same save. `records` is null once the order is deleted. */
export const acceptQuotation = (
  records: OrderRecords | null,
  quotation: BillingDocument,
  effect: PriceEffect | undefined,
): RecordEdit[] => [
  ...(records
    ? orderEdits(
        records,
        asBooked(orderWithQuotation(records, quotation, effect)),
      )
    : []),
  updateOf('documents', quotation.id, { status: 'accepted' }),
];

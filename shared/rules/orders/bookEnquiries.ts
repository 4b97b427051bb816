import type { Order } from '../../model/records/types';
import type { RecordEdit } from '../../model/requests/RecordEdit';
import type { MoneyRecords } from '../standing/customerFigures';

const isEnquiry = ({ status }: Order): boolean => status === 'enquiry';

/** The order once its client has agreed to it. */
export const asBooked = <O extends Order>(order: O): O =>
  isEnquiry(order) ? { ...order, status: 'booked' } : order;

/** Books an order as a part of a save of money. */
export const bookEdit = ({ id }: Order): RecordEdit => ({
  op: 'update',
  resource: 'orders',
  id,
  body: { status: 'booked' },
  seen: { isPart: true },
});

/** A save that records money, with the booking of each enquiry on whose invoice it puts a payment. */
export function withBookings(
  edits: readonly RecordEdit[],
  { orders, documents }: MoneyRecords,
): RecordEdit[] {
  const paid = edits.map(
    (edit) =>
      edit.resource === 'payments' &&
      edit.op !== 'delete' &&
      (edit.body.kind ?? 'payment') === 'payment' &&
      edit.body.documentId,
  );
  const isPaidFor = (order: Order): boolean =>
    documents.some(
      ({ id, orderId }) => orderId === order.id && paid.includes(id),
    );
  return [
    ...edits,
    ...orders.filter(isEnquiry).filter(isPaidFor).map(bookEdit),
  ];
}

/** The orders that a deposit may be meant to book. */
export const pricedEnquiries = ({ orders }: MoneyRecords): Order[] =>
  orders.filter((order) => isEnquiry(order) && order.lines.length > 0);

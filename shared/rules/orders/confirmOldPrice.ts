import type { RecordEdit } from '../../model/requests/RecordEdit';
import { lowerPrice } from './changePrice';
import { amountInDoubt } from './orderBilling';
import {
  orderEdits,
  ratedOrder,
  toolsOf,
  type OrderRecords,
} from './OrderRecords';

/** Settles what the invoices of an order from 0.1.0 leave of its price: still to invoice, or a discount that was given. */
export function confirmOldPrice(
  records: OrderRecords,
  wasDiscount: boolean,
): RecordEdit[] {
  const { order, documents, user } = records;
  const gap = amountInDoubt(order, documents, user);
  const rated = ratedOrder(records);
  return orderEdits(records, {
    ...(wasDiscount ? lowerPrice(rated, gap, toolsOf(records).digits) : rated),
    priceConfirmed: true,
  });
}

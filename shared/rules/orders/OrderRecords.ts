import { currencyDigits } from '../../helpers/money/currency';
import type { BillingDocument, Order, User } from '../../model/records/types';
import { updatesTo, type RecordEdit } from '../../model/requests/RecordEdit';
import type { RatedOrder, Tools } from './changePrice';
import { findPackages, type Catalogue } from './findPackages';
import { taxTermsOf } from './orderBilling';

/** What a save that touches an order's price starts from. */
export interface OrderRecords {
  user: User;
  order: Order;
  /** The order's quotations and invoices. */
  documents: readonly BillingDocument[];
  catalogue: Catalogue;
  newId: () => string;
}

export const toolsOf = ({
  user,
  newId,
}: Pick<OrderRecords, 'user' | 'newId'>): Tools => ({
  digits: currencyDigits(user.currency),
  newId,
});

/** The order with what it leaves unsaid worked out: its tax rate, and which of its lines are a package. */
export const ratedOrder = ({
  order,
  documents,
  user,
  catalogue,
}: OrderRecords): RatedOrder => ({
  ...order,
  lines: findPackages(order.lines, catalogue),
  ...taxTermsOf(order, documents, user),
});

/** The update that makes the order `wanted`. */
export const orderEdits = (
  records: OrderRecords,
  wanted: Order,
): RecordEdit[] =>
  updatesTo('orders', records.order, wanted, toolsOf(records).digits);

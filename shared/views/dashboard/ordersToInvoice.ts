import { addDays, compareText, type Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import { firstShootDay } from '../../rules/orders/firstShoot';
import {
  amountInDoubt,
  isClosed,
  stillToInvoice,
  type PricingDefaults,
} from '../../rules/orders/orderBilling';
import { isInProduction } from '../../rules/orders/orderStatus';
import {
  documentsByOrder,
  openEnquiries,
  type MoneyRecords,
} from '../../rules/standing/customerFigures';
import type { Order } from '../../model/records/types';

export interface OrderAmount {
  order: Order;
  amount: Milli;
}

export interface OrdersToInvoice {
  /** Orders that count, with money still to invoice, whose shoot is near or past. */
  needsInvoicing: OrderAmount[];
  /** Orders from 0.1.0 whose invoices come to less than their price. */
  priceInDoubt: OrderAmount[];
}

const INVOICING_DAYS = 30;

export function ordersToInvoice(
  records: MoneyRecords,
  user: PricingDefaults,
  today: Day,
): OrdersToInvoice {
  const documentsOf = documentsByOrder(records.documents);
  const enquiries = openEnquiries(records);
  const open = records.orders.filter((order) => !isClosed(order));
  const withAmount = (
    some: Order[],
    amountOf: typeof stillToInvoice,
  ): OrderAmount[] =>
    some.flatMap((order) => {
      const amount = amountOf(order, documentsOf.get(order.id) ?? [], user);
      return amount > 0 ? { order, amount } : [];
    });
  const horizon = addDays(today, INVOICING_DAYS);
  const counting = open.filter(({ id }) => !enquiries.has(id));
  return {
    needsInvoicing: withAmount(counting, stillToInvoice)
      .flatMap((each) => {
        // An order that has moved on from Booked was shot, with a date or without.
        const { status, date } = each.order;
        const day =
          firstShootDay(each.order) ?? (isInProduction(status) ? date : null);
        return day && day <= horizon ? { each, day } : [];
      })
      .sort((a, b) => compareText(a.day, b.day))
      .map(({ each }) => each),
    priceInDoubt: withAmount(
      open.filter(({ priceConfirmed }) => !priceConfirmed),
      amountInDoubt,
    ),
  };
}

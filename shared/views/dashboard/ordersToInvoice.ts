import { addDays, compareText, type Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import { firstShootDay } from '../../rules/orders/firstShoot';
import {
  amountInDoubt,
  isClosed,
  stillToInvoice,
  type PricingDefaults,
} from '../../rules/orders/orderBilling';
import { isBooking } from '../../rules/orders/orderStatus';
import type { BillingDocument, Order } from '../../model/records/types';

export interface OrderAmount {
  order: Order;
  amount: Milli;
}

export interface OrdersToInvoice {
  /** Booked orders with money still to invoice, whose shoot is near or past. */
  needsInvoicing: OrderAmount[];
  /** Orders from 0.1.0 whose invoices come to less than their price. */
  priceInDoubt: OrderAmount[];
}

const INVOICING_DAYS = 30;

export function ordersToInvoice(
  orders: readonly Order[],
  documentsOf: (orderId: string) => readonly BillingDocument[],
  user: PricingDefaults,
  today: Day,
): OrdersToInvoice {
  const open = orders.filter((order) => !isClosed(order));
  const withAmount = (
    some: Order[],
    amountOf: typeof stillToInvoice,
  ): OrderAmount[] =>
    some.flatMap((order) => {
      const amount = amountOf(order, documentsOf(order.id), user);
      return amount > 0 ? { order, amount } : [];
    });
  const horizon = addDays(today, INVOICING_DAYS);
  const booked = open.filter(({ status }) => isBooking(status));
  return {
    needsInvoicing: withAmount(booked, stillToInvoice)
      .flatMap((each) => {
        // An order that has moved on from Booked was shot, with a date or without.
        const { status, date } = each.order;
        const day =
          firstShootDay(each.order) ?? (status === 'booked' ? null : date);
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

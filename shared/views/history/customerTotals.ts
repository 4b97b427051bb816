import type { Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import type { PricingDefaults } from '../../rules/orders/orderBilling';
import {
  customerFigures,
  type CustomerFigures,
  type MoneyRecords,
} from '../../rules/standing/customerFigures';

export interface CustomerTotals {
  billed: Milli;
  paid: Milli;
  outstanding: Milli;
  /** The part of outstanding that is in drafts. */
  unsent: Milli;
  /** Money that came with no invoice, and is not yet used or given back. */
  held: Milli;
  /** What is agreed and not yet invoiced, over the orders from Booked to Delivered. */
  toInvoice: Milli;
  /** Outstanding and still to invoice, less held. Never below 0: see `inCredit`. */
  leftToPay: Milli;
  overdue: Milli;
  /** The earliest due date that has passed unpaid. */
  overdueSince: Day | null;
}

export const outstandingIn = ({ billed, paid }: CustomerFigures): Milli =>
  billed - paid;

export function totalsOn(figures: CustomerFigures, today: Day): CustomerTotals {
  const { billed, paid, unsent, held, toInvoice } = figures;
  let overdue = 0;
  let overdueSince: Day | null = null;
  for (const [day, amount] of figures.due) {
    if (day >= today) continue;
    overdue += amount;
    if (!overdueSince || day < overdueSince) overdueSince = day;
  }
  const outstanding = outstandingIn(figures);
  const leftToPay = Math.max(0, outstanding + toInvoice - held);
  return {
    billed,
    paid,
    outstanding,
    unsent,
    held,
    toInvoice,
    leftToPay,
    overdue,
    overdueSince,
  };
}

/** What is held beyond all that is left to pay. */
export const inCredit = ({
  outstanding,
  toInvoice,
  held,
}: CustomerTotals): Milli => Math.max(0, held - outstanding - toInvoice);

export const customerTotals = (
  records: MoneyRecords,
  user: PricingDefaults,
  today: Day,
): CustomerTotals => totalsOn(customerFigures(records, user), today);

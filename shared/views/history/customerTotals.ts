import type { Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import type { PricingDefaults } from '../../rules/orders/orderBilling';
import {
  customerFigures,
  type CustomerFigures,
  type MoneyRecords,
} from '../../rules/standing/customerFigures';
import { standingFrom, type Standing } from '../../rules/standing/standing';

/** How a customer stands on a given day. */
export interface CustomerTotals extends Omit<Standing, 'due' | 'heldApart'> {
  overdue: Milli;
  /** The earliest due date that has passed unpaid. */
  overdueSince: Day | null;
}

export const outstandingIn = ({ billed, paid }: CustomerFigures): Milli =>
  billed - paid;

export function totalsOn(figures: CustomerFigures, today: Day): CustomerTotals {
  const {
    billed,
    paid,
    outstanding,
    unsent,
    held,
    toInvoice,
    leftToPay,
    inCredit,
  } = standingFrom(figures);
  let overdue = 0;
  let overdueSince: Day | null = null;
  for (const [day, amount] of figures.due) {
    if (day >= today) continue;
    overdue += amount;
    if (!overdueSince || day < overdueSince) overdueSince = day;
  }
  return {
    billed,
    paid,
    outstanding,
    unsent,
    held,
    toInvoice,
    leftToPay,
    inCredit,
    overdue,
    overdueSince,
  };
}

export const customerTotals = (
  records: MoneyRecords,
  user: PricingDefaults,
  today: Day,
): CustomerTotals => totalsOn(customerFigures(records, user), today);

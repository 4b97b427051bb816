import { priceOf } from '../documents/documentTotal';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import type {
  BillingDocument,
  Expense,
  Order,
} from '../../model/records/types';
import { taxTermsOf, type PricingDefaults } from './orderBilling';

export interface OrderFigures {
  revenue: Milli;
  cost: Milli;
  profit: Milli;
}

export const orderLinesCost = ({ lines }: Order): Milli =>
  sumBy(lines, ({ qty, unitCost }) => qty * unitCost);

/** The only figures of an order that are without tax. */
export function orderFigures(
  order: Order,
  expenses: readonly Expense[],
  documents: readonly BillingDocument[],
  user: PricingDefaults,
): OrderFigures {
  const { total, tax } = priceOf(
    { ...order, ...taxTermsOf(order, documents, user) },
    currencyDigits(user.currency),
  );
  const revenue = total - tax;
  const cost = orderLinesCost(order) + sumBy(expenses, ({ amount }) => amount);
  return { revenue, cost, profit: revenue - cost };
}

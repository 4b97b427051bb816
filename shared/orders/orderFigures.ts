import { netAmount } from '../documents/documentTotal';
import { sumBy, type Milli } from '../money/amount';
import type { Expense, Order } from '../records/types';

export interface OrderFigures {
  revenue: Milli;
  cost: Milli;
  profit: Milli;
}

export const orderLinesCost = ({ lines }: Order): Milli =>
  sumBy(lines, ({ qty, unitCost }) => qty * unitCost);

export function orderFigures(
  order: Order,
  expenses: readonly Expense[],
): OrderFigures {
  const revenue = netAmount(order);
  const cost = orderLinesCost(order) + sumBy(expenses, ({ amount }) => amount);
  return { revenue, cost, profit: revenue - cost };
}

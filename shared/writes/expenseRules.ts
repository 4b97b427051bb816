import type { Expense } from '../model/records/types';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

async function putExpense(plan: WritePlan, expense: Expense): Promise<void> {
  if (expense.orderId) await plan.require('orders', expense.orderId, 'orderId');
  plan.put('expenses', expense);
}

export const expenseRules: ResourceRules<'expenses'> = {
  create: putExpense,
  update: (plan, current, patch) => putExpense(plan, { ...current, ...patch }),
};

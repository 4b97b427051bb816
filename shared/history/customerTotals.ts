import type { Day } from '../dates/day';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';
import { customerFigures, type CustomerFigures } from './customerFigures';

export interface CustomerTotals {
  billed: Milli;
  paid: Milli;
  outstanding: Milli;
  /** The part of outstanding that is in drafts. */
  unsent: Milli;
  /** Money that came with no invoice, and is not yet used or given back. */
  held: Milli;
  overdue: Milli;
  /** The earliest due date that has passed unpaid. */
  overdueSince: Day | null;
}

export function totalsOn(figures: CustomerFigures, today: Day): CustomerTotals {
  const { billed, paid, unsent, held } = figures;
  let overdue = 0;
  let overdueSince: Day | null = null;
  for (const [day, amount] of figures.due) {
    if (day >= today) continue;
    overdue += amount;
    if (!overdueSince || day < overdueSince) overdueSince = day;
  }
  const outstanding = billed - paid;
  return { billed, paid, outstanding, unsent, held, overdue, overdueSince };
}

/** Totals over any set of documents: a customer's, an order's or a whole studio's. */
export const customerTotals = (
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
  today: Day,
): CustomerTotals => totalsOn(customerFigures(documents, payments), today);

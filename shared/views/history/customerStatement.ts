import { type Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import { type PricingDefaults } from '../../rules/orders/orderBilling';
import { amountHeld } from '../../rules/payments/rowFigures';
import { type MoneyRecords } from '../../rules/standing/customerFigures';
import {
  customerHistory,
  isMoneyEntry,
  isVoidEntry,
  type HistoryEntry,
} from './customerHistory';
import {
  recordsWithin,
  standingOf,
  type Standing,
} from '../../rules/standing/standing';

/** Both days are included, and either may be left out. */
export interface Period {
  from?: Day;
  to?: Day;
}

export interface StatementScope extends Period {
  /** Only this order's invoices, and the money on them. */
  orderId?: string;
}

export interface Statement {
  opening: Milli;
  entries: HistoryEntry[];
  closing: Milli;
  /** As things stand today, whatever the period. */
  standing: Standing;
}

/** A void invoice is left out, but the money that moved on it is not. */
const isKnownToClient = (entry: HistoryEntry): boolean =>
  isMoneyEntry(entry)
    ? entry.kind !== 'credit' || !isVoidEntry(entry)
    : entry.kind === 'invoice' &&
      entry.record.status !== 'draft' &&
      !isVoidEntry(entry);

/** The history as the client knows it: no drafts, void invoices, quotations, orders or notes. */
export function customerStatement(
  all: MoneyRecords,
  { from, to, orderId }: StatementScope,
  user: PricingDefaults,
): Statement {
  const only = orderId ? [orderId] : undefined;
  const records = only ? recordsWithin(all, only) : all;
  const history = customerHistory(
    { ...records, orders: [], notes: [] },
    user,
  ).filter(isKnownToClient);
  let balance = 0;
  for (const entry of history) {
    // Held money is not one order's, so it reaches an order's balance only as it is used.
    if (orderId && isMoneyEntry(entry))
      entry.change += amountHeld(entry.record);
    entry.balance = balance += entry.change;
  }

  const before = history.filter(({ date }) => from && date < from);
  const entries = history
    .slice(before.length)
    .filter(({ date }) => !to || date <= to);
  const opening = before.at(-1)?.balance ?? 0;
  return {
    opening,
    entries,
    closing: entries.at(-1)?.balance ?? opening,
    standing: standingOf(all, user, { only, forClient: true }),
  };
}

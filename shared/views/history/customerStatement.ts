import { compareText, type Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import {
  stillToInvoice,
  type PricingDefaults,
} from '../../rules/orders/orderBilling';
import { amountHeld, heldIn } from '../../rules/payments/rowFigures';
import {
  customerFigures,
  type MoneyRecords,
} from '../../rules/standing/customerFigures';
import {
  customerHistory,
  isMoneyEntry,
  isVoidEntry,
  type HistoryEntry,
} from './customerHistory';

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
  // The rest is as things stand, whatever the period.
  /** What the client's invoices still need, earliest first. */
  due: [Day, Milli][];
  /** For the client, a draft is still to invoice. */
  toInvoice: Milli;
  /** The customer's, also on the statement of one order. */
  held: Milli;
}

function recordsOfOrder(records: MoneyRecords, id: string): MoneyRecords {
  const documents = records.documents.filter(({ orderId }) => orderId === id);
  const ids = new Set<string | null>(documents.map((each) => each.id));
  return {
    orders: records.orders.filter((order) => order.id === id),
    documents,
    payments: records.payments.filter(({ documentId }) => ids.has(documentId)),
  };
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
  const records = orderId ? recordsOfOrder(all, orderId) : all;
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

  const figures = customerFigures(records, user);
  const [order] = orderId ? records.orders : [];
  const toInvoice = order
    ? stillToInvoice(order, records.documents, user)
    : figures.toInvoice;
  return {
    opening,
    entries,
    closing: entries.at(-1)?.balance ?? opening,
    due: figures.due.sort(([a], [b]) => compareText(a, b)),
    toInvoice: toInvoice + figures.unsent,
    held: heldIn(all.payments),
  };
}

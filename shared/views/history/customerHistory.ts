import { compareText, type Day } from '../../helpers/dates/day';
import { isLiveInvoice } from '../../rules/documents/invoiceBalance';
import type { Milli } from '../../helpers/money/amount';
import { byCreation } from '../../helpers/recordOrder';
import {
  agreedTotal,
  type PricingDefaults,
} from '../../rules/orders/orderBilling';
import {
  amountCredited,
  amountHeld,
  amountPaid,
} from '../../rules/payments/rowFigures';
import { compareParts, groupByTransfer } from '../../rules/payments/transfers';
import {
  PAYMENT_KINDS,
  type DocumentKind,
  type PaymentKind,
} from '../../model/records/kinds';
import type {
  BillingDocument,
  Note,
  Order,
  Payment,
} from '../../model/records/types';
import {
  documentsByOrder,
  type CustomerRecords,
} from '../../rules/standing/customerFigures';

interface Entry<Kind, Source, Parent> {
  kind: Kind;
  record: Source;
  /** The document itself, or a money row's invoice. */
  document: Parent;
  date: Day;
  /** The face value, with tax, whether or not it moves the balance. */
  amount: Milli;
  /** What this entry adds to the balance. */
  change: Milli;
  /** The balance after this entry. */
  balance: Milli;
}

export type MoneyEntry = Entry<PaymentKind, Payment, BillingDocument | null>;

export type HistoryEntry =
  | Entry<'order', Order, null>
  | Entry<DocumentKind, BillingDocument, BillingDocument>
  | MoneyEntry
  | Entry<'note', Note, null>;

const PLACE_IN_DAY: Record<HistoryEntry['kind'], number> = {
  order: 0,
  quotation: 1,
  invoice: 2,
  payment: 3,
  tip: 3,
  refund: 4,
  credit: 5,
  note: 6,
};

const MONEY_KINDS = new Set<string>(PAYMENT_KINDS);

export const isMoneyEntry = (entry: HistoryEntry): entry is MoneyEntry =>
  MONEY_KINDS.has(entry.kind);

const byDayAndKind = (a: HistoryEntry, b: HistoryEntry): number =>
  compareText(a.date, b.date) || PLACE_IN_DAY[a.kind] - PLACE_IN_DAY[b.kind];

/** Within a day and a kind, by creation. The rows of one transfer stay together, at the place of the first. */
function withinDayAndKind(
  payments: readonly Payment[],
): (a: HistoryEntry, b: HistoryEntry) => number {
  const leaders = new Map<object, Payment>();
  for (const rows of groupByTransfer(
    payments.filter((row) => row.transferId),
  )) {
    for (const row of rows) leaders.set(row, rows[0]);
  }
  return (a, b) => {
    const first = leaders.get(a.record) ?? a.record;
    const second = leaders.get(b.record) ?? b.record;
    return first === second && isMoneyEntry(a) && isMoneyEntry(b)
      ? compareParts(a.record, b.record)
      : byCreation(first, second);
  };
}

const entry = <Kind, Source, Parent>(
  kind: Kind,
  record: Source,
  document: Parent,
  date: Day,
  amount: Milli,
  change: Milli,
): Entry<Kind, Source, Parent> => ({
  kind,
  record,
  document,
  date,
  amount,
  change,
  balance: 0,
});

/** Void documents and their rows stay listed, and move no balance. */
export const isVoidEntry = ({ document }: HistoryEntry): boolean =>
  document?.status === 'void';

/** Everything that happened with one customer, oldest first, with the running balance: outstanding less held. */
export function customerHistory(
  records: CustomerRecords,
  user: PricingDefaults,
): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  const documents = new Map<string, BillingDocument>();

  const byOrder = documentsByOrder(records.documents);
  for (const order of records.orders) {
    const agreed = agreedTotal(order, byOrder.get(order.id) ?? [], user) ?? 0;
    entries.push(entry('order', order, null, order.date, agreed, 0));
  }
  for (const document of records.documents) {
    const { kind, issueDate, total } = document;
    const change = isLiveInvoice(document) ? total : 0;
    documents.set(document.id, document);
    entries.push(entry(kind, document, document, issueDate, total, change));
  }
  for (const row of records.payments) {
    const invoice = row.documentId ? documents.get(row.documentId) : null;
    // While a sync is between pages, a row can be here before its invoice.
    if (invoice === undefined) continue;
    const settled =
      invoice && isLiveInvoice(invoice)
        ? amountPaid(row) + amountCredited(row)
        : 0;
    const change = 0 - settled - amountHeld(row);
    entries.push(entry(row.kind, row, invoice, row.date, row.amount, change));
  }
  for (const note of records.notes) {
    entries.push(entry('note', note, null, note.date, 0, 0));
  }

  const tieBreak = withinDayAndKind(records.payments);
  const history = entries.sort((a, b) => byDayAndKind(a, b) || tieBreak(a, b));
  let balance = 0;
  for (const each of history) each.balance = balance += each.change;
  return history;
}

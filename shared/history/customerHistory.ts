import { compareText, type Day } from '../dates/day';
import { netAmount } from '../documents/documentTotal';
import {
  amountCredited,
  cashMoved,
  isLiveInvoice,
} from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import type { DocumentKind, PaymentKind } from '../records/kinds';
import type { BillingDocument, Note, Order, Payment } from '../records/types';

export interface CustomerRecords {
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  payments: readonly Payment[];
  notes: readonly Note[];
}

interface Entry<Kind, Source, Parent> {
  kind: Kind;
  record: Source;
  /** The document itself, or a payment row's invoice. */
  document: Parent;
  date: Day;
  /** The face value, whether or not it moves the balance. */
  amount: Milli;
  /** What this entry adds to the balance. */
  change: Milli;
  /** The balance after this entry. */
  balance: Milli;
}

export type HistoryEntry =
  | Entry<'order', Order, null>
  | Entry<DocumentKind, BillingDocument, BillingDocument>
  | Entry<PaymentKind, Payment, BillingDocument>
  | Entry<'note', Note, null>;

const PLACE_IN_DAY: Record<HistoryEntry['kind'], number> = {
  order: 0,
  quotation: 1,
  invoice: 2,
  payment: 3,
  refund: 4,
  credit: 5,
  note: 6,
};

const compareEntries = (a: HistoryEntry, b: HistoryEntry): number =>
  compareText(a.date, b.date) ||
  PLACE_IN_DAY[a.kind] - PLACE_IN_DAY[b.kind] ||
  compareText(a.record.createdAt, b.record.createdAt) ||
  compareText(a.record.id, b.record.id);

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

/** Everything that happened with one customer, oldest first, with the running balance. */
export function customerHistory(records: CustomerRecords): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  const documents = new Map<string, BillingDocument>();

  for (const order of records.orders) {
    entries.push(entry('order', order, null, order.date, netAmount(order), 0));
  }
  for (const document of records.documents) {
    const { kind, issueDate, total } = document;
    const change = isLiveInvoice(document) ? total : 0;
    documents.set(document.id, document);
    entries.push(entry(kind, document, document, issueDate, total, change));
  }
  for (const row of records.payments) {
    const invoice = documents.get(row.documentId);
    // While a sync is between pages, a row can be here before its invoice.
    if (!invoice) continue;
    const settled = cashMoved(row) + amountCredited(row);
    const change = isLiveInvoice(invoice) ? 0 - settled : 0;
    entries.push(entry(row.kind, row, invoice, row.date, row.amount, change));
  }
  for (const note of records.notes) {
    entries.push(entry('note', note, null, note.date, 0, 0));
  }

  entries.sort(compareEntries);
  let balance = 0;
  for (const each of entries) each.balance = balance += each.change;
  return entries;
}

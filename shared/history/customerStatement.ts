import type { Day } from '../dates/day';
import { isLiveInvoice } from '../documents/invoiceBalance';
import type { Milli } from '../money/amount';
import {
  customerHistory,
  type CustomerRecords,
  type HistoryEntry,
} from './customerHistory';

/** Both days are included, and either may be left out. */
export interface Period {
  from?: Day;
  to?: Day;
}

export interface Statement {
  opening: Milli;
  entries: HistoryEntry[];
  closing: Milli;
}

/** The history as the client knows it: no drafts, void invoices, quotations, orders or notes. */
export function customerStatement(
  { documents, payments }: Pick<CustomerRecords, 'documents' | 'payments'>,
  { from, to }: Period,
): Statement {
  const issued = documents.filter(
    (document) => isLiveInvoice(document) && document.status !== 'draft',
  );
  const history = customerHistory({
    orders: [],
    notes: [],
    documents: issued,
    payments,
  });
  const before = history.filter(({ date }) => from && date < from);
  const entries = history
    .slice(before.length)
    .filter(({ date }) => !to || date <= to);
  const opening = before.at(-1)?.balance ?? 0;
  return { opening, entries, closing: entries.at(-1)?.balance ?? opening };
}

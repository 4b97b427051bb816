import { isVoidEntry, type HistoryEntry } from './customerHistory';
import type { Milli } from '../money/amount';
import { cashMoved } from '../documents/invoiceBalance';

/** What a history entry adds to a customer's billed and paid totals. Its change of balance is the difference. */
export function billedAndPaid(entry: HistoryEntry): {
  billed: Milli;
  paid: Milli;
} {
  const { record, change } = entry;
  const paid =
    'documentId' in record && !isVoidEntry(entry) ? cashMoved(record) : 0;
  return { billed: change + paid, paid };
}

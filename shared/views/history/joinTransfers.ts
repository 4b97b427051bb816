import { transferKey, type Transfer } from '../../rules/payments/transfers';
import {
  isMoneyEntry,
  type HistoryEntry,
  type MoneyEntry,
} from './customerHistory';

/** One transfer, at the amount that was sent. Its kind, record and document are its first part's. */
export interface TransferEntry extends MoneyEntry {
  parts: MoneyEntry[];
  rows: Transfer;
}

/** An entry as people read it. */
export type TimelineEntry = Exclude<HistoryEntry, MoneyEntry> | TransferEntry;

export const isTransferEntry = (entry: TimelineEntry): entry is TransferEntry =>
  'parts' in entry;

/** A history with the rows of each transfer as one entry. */
export function joinTransfers(
  history: readonly HistoryEntry[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const entry of history) {
    const last = entries[entries.length - 1];
    if (!isMoneyEntry(entry)) {
      entries.push(entry);
    } else if (
      entry.record.transferId &&
      last &&
      isTransferEntry(last) &&
      last.record.transferId === entry.record.transferId &&
      transferKey(last.record) === transferKey(entry.record)
    ) {
      last.parts.push(entry);
      last.rows.push(entry.record);
      last.amount += entry.amount;
      last.change += entry.change;
      last.balance = entry.balance;
    } else {
      // Spreading the entry would take several times as long.
      const { kind, record, document, date, amount, change, balance } = entry;
      entries.push({
        kind,
        record,
        document,
        date,
        amount,
        change,
        balance,
        parts: [entry],
        rows: [record],
      });
    }
  }
  return entries;
}

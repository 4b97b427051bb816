import type { Day } from '../../helpers/dates/day';
import { netAmount } from '../../rules/documents/documentTotal';
import type { Milli } from '../../helpers/money/amount';
import type {
  DocumentStatus,
  OrderStatus,
  PaymentMethod,
} from '../../model/records/kinds';
import { isVoidEntry, type HistoryEntry } from './customerHistory';

/** A history entry as one flat row, for the REST API and for export. */
export interface FlatEntry {
  kind: HistoryEntry['kind'];
  id: string;
  date: Day;
  /** An order's is its lines less its discount. */
  amount: Milli | null;
  change: Milli;
  balance: Milli;
  void: boolean;
  /** The order's title, or the note's text. */
  text: string;
  number?: string | null;
  status?: OrderStatus | DocumentStatus;
  dueDate?: Day;
  documentId?: string | null;
  method?: PaymentMethod;
  reference?: string | null;
  credited?: boolean;
  fromHeld?: boolean;
  transferId?: string | null;
  paidBy?: string | null;
}

export function flattenEntry(entry: HistoryEntry): FlatEntry {
  const { kind, record, date, amount, change, balance, document } = entry;
  const flat: FlatEntry = {
    kind,
    id: record.id,
    date,
    amount,
    change,
    balance,
    void: isVoidEntry(entry),
    text: document?.orderTitle ?? '',
    number: document?.number,
  };
  // Spreading the common fields into each kind's own would take several times as long.
  switch (kind) {
    case 'order':
      flat.text = record.title;
      flat.status = record.status;
      flat.amount = netAmount(record);
      return flat;
    case 'note':
      flat.text = record.text;
      flat.amount = null;
      return flat;
    case 'quotation':
    case 'invoice':
      flat.status = record.status;
      flat.dueDate = record.dueDate;
      return flat;
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip':
      flat.documentId = record.documentId;
      flat.method = record.method;
      flat.reference = record.reference;
      flat.credited = record.credited;
      flat.fromHeld = record.fromHeld;
      flat.transferId = record.transferId;
      flat.paidBy = record.paidBy;
      return flat;
  }
}

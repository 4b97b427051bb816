import type { Day } from '../dates/day';
import { netAmount } from '../documents/documentTotal';
import type { Milli } from '../money/amount';
import type {
  DocumentStatus,
  OrderStatus,
  PaymentMethod,
} from '../records/kinds';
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
  const common = {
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
  switch (kind) {
    case 'order':
      return {
        ...common,
        text: record.title,
        status: record.status,
        amount: netAmount(record),
      };
    case 'note':
      return { ...common, text: record.text, amount: null };
    case 'quotation':
    case 'invoice':
      return { ...common, status: record.status, dueDate: record.dueDate };
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip': {
      const { documentId, method, reference, credited } = record;
      const { fromHeld, transferId, paidBy } = record;
      return {
        ...common,
        documentId,
        method,
        reference,
        credited,
        fromHeld,
        transferId,
        paidBy,
      };
    }
  }
}

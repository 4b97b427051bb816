import { billedAndPaid } from '../history/billedAndPaid';
import type { HistoryEntry } from '../history/customerHistory';
import { flattenEntry } from '../history/flattenEntry';
import { HELD_MONEY_USED } from '../../rules/payments/moneyWords';
import {
  DOCUMENT_STATUS_LABELS,
  KIND_LABELS,
  METHOD_LABELS,
  ORDER_STATUS_LABELS,
} from '../../model/records/labels';
import { toCsv, type Cell } from './toCsv';

const HEADINGS = [
  'Date',
  'Type',
  'Number',
  'Description',
  'Status',
  'Due date',
  'Method',
  'Reference',
  'Amount',
  'Billed',
  'Paid',
  'Balance',
  'Currency',
  'Held',
  'Paid by',
  'Transfer ID',
  'Credit note',
];

const STATUS_LABELS = { ...ORDER_STATUS_LABELS, ...DOCUMENT_STATUS_LABELS };

function historyRow(entry: HistoryEntry, currency: string): Cell[] {
  const flat = flattenEntry(entry);
  const { billed, paid, held } = billedAndPaid(entry);
  const status = flat.void ? 'void' : flat.status;
  return [
    flat.date,
    flat.fromHeld ? HELD_MONEY_USED : KIND_LABELS[flat.kind],
    flat.number,
    flat.text,
    status ? STATUS_LABELS[status] : flat.credited ? 'Written off' : null,
    flat.dueDate,
    flat.method && flat.kind !== 'credit' && !flat.fromHeld
      ? METHOD_LABELS[flat.method]
      : null,
    flat.reference,
    flat.amount,
    billed || null,
    paid || null,
    flat.balance,
    currency,
    held || null,
    flat.paidBy,
    flat.transferId,
    'credited' in entry.record ? entry.record.number : null,
  ];
}

/** A pinned note has no date, so it comes first. */
const pinnedRow = (text: string): Cell[] =>
  HEADINGS.map(
    (heading) => ({ Type: 'Pinned note', Description: text })[heading],
  );

/** One customer's history. The Billed, Paid and Held columns add up to that customer's totals. */
export const historyCsv = (
  entries: readonly HistoryEntry[],
  currency: string,
  pinnedNote = '',
): string =>
  toCsv(
    HEADINGS,
    [
      ...(pinnedNote ? [pinnedRow(pinnedNote)] : []),
      ...entries.map((entry) => historyRow(entry, currency)),
    ],
    currency,
  );

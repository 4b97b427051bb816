import { formatMonth } from '@pbm/shared/dates/formatDate';
import type { TimelineEntry } from '@pbm/shared/history/joinTransfers';

export const TAB_LABELS = {
  all: 'All',
  orders: 'Orders',
  invoices: 'Invoices',
  payments: 'Payments',
  notes: 'Notes',
};

export type HistoryTab = keyof typeof TAB_LABELS;

/** A row of the list: an entry, or a heading over those that follow. */
export type HistoryItem = TimelineEntry | string;

const TAB_OF_KIND: Record<TimelineEntry['kind'], HistoryTab> = {
  order: 'orders',
  quotation: 'invoices',
  invoice: 'invoices',
  payment: 'payments',
  refund: 'payments',
  credit: 'payments',
  tip: 'payments',
  note: 'notes',
};

export function countByTab(
  history: readonly TimelineEntry[],
): Record<HistoryTab, number> {
  const counts = {
    all: history.length,
    orders: 0,
    invoices: 0,
    payments: 0,
    notes: 0,
  };
  for (const { kind } of history) counts[TAB_OF_KIND[kind]] += 1;
  return counts;
}

function underMonths(entries: readonly TimelineEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let month = '';
  for (const entry of entries) {
    if (entry.date.slice(0, 7) !== month) items.push(formatMonth(entry.date));
    month = entry.date.slice(0, 7);
    items.push(entry);
  }
  return items;
}

/** One tab's rows, newest first. `history` is oldest first. */
export function historyItems(
  history: readonly TimelineEntry[],
  tab: HistoryTab,
): HistoryItem[] {
  const entries = history
    .filter(({ kind }) => tab === 'all' || TAB_OF_KIND[kind] === tab)
    .reverse();
  if (tab === 'all') return underMonths(entries);
  const quotations = entries.filter(({ kind }) => kind === 'quotation');
  if (quotations.length === 0) return entries;
  return [
    ...entries.filter(({ kind }) => kind === 'invoice'),
    'Quotations',
    ...quotations,
  ];
}

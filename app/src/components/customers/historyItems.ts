import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import type { TimelineEntry } from '@pbm/shared/views/history/joinTransfers';
import type { Happening } from '@pbm/shared/views/history/timeline';
import type { Customer } from '@pbm/shared/model/records/types';

export const TAB_LABELS = {
  all: 'All',
  orders: 'Orders',
  invoices: 'Invoices',
  payments: 'Payments',
  notes: 'Notes',
};

export type HistoryTab = keyof typeof TAB_LABELS;

export interface PinnedEntry {
  kind: 'pinned';
  record: Customer;
}

export type Listed = Happening | PinnedEntry;

/** A row of the list: an entry, a heading over those that follow, or how many later shoots are folded away. */
export type HistoryItem = Listed | string | number;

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

export const pinnedOf = (record: Customer): PinnedEntry[] =>
  record.notes === '' ? [] : [{ kind: 'pinned', record }];

/** Quotations are listed beside invoices, and are not counted as any. Nor are shoots and changes records. */
export function countByTab(
  history: readonly TimelineEntry[],
  pinned: readonly PinnedEntry[],
): Record<HistoryTab, number> {
  const counts = {
    all: history.length + pinned.length,
    orders: 0,
    invoices: 0,
    payments: 0,
    notes: pinned.length,
  };
  for (const { kind } of history) {
    if (kind !== 'quotation') counts[TAB_OF_KIND[kind]] += 1;
  }
  return counts;
}

/**
 * The All tab's rows, newest first under their months. `entries` are oldest first. Given `foldAfter`,
 * several shoots past that day fold into one row, so that the money stays in sight.
 */
export function timelineItems(
  entries: readonly Listed[],
  foldAfter?: Day,
): HistoryItem[] {
  const [pinned, ahead, dated]: [Listed[], Listed[], HistoryItem[]] = [
    [],
    [],
    [],
  ];
  let month = '';
  for (const entry of [...entries].reverse()) {
    if (entry.kind === 'pinned') {
      pinned.push(entry);
    } else if (entry.kind === 'shoot' && foldAfter && entry.date > foldAfter) {
      ahead.push(entry);
    } else {
      if (entry.date.slice(0, 7) !== month) dated.push(formatMonth(entry.date));
      month = entry.date.slice(0, 7);
      dated.push(entry);
    }
  }
  const shoots = ahead.length > 1 ? [ahead.length] : ahead;
  return [...pinned, ...shoots, ...dated];
}

/** Another tab's rows, newest first. `history` is oldest first. */
export function tabItems(
  history: readonly TimelineEntry[],
  pinned: readonly PinnedEntry[],
  tab: HistoryTab,
): HistoryItem[] {
  const entries = history
    .filter(({ kind }) => TAB_OF_KIND[kind] === tab)
    .reverse();
  if (tab === 'notes') return [...pinned, ...entries];
  const quotations = entries.filter(({ kind }) => kind === 'quotation');
  if (quotations.length === 0) return entries;
  return [
    ...entries.filter(({ kind }) => kind === 'invoice'),
    'Quotations',
    ...quotations,
  ];
}

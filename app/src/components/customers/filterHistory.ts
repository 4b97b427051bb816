import type { HistoryEntry } from '@pbm/shared/history/customerHistory';
import { flattenEntry } from '@pbm/shared/history/flattenEntry';
import { toDecimal } from '@pbm/shared/money/amount';
import { KIND_LABELS, METHOD_LABELS } from '@pbm/shared/records/labels';
import { foldText, wordMatcher } from '@pbm/shared/search/foldText';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { amountOrZero } from '../forms/typedValues';

function searchableText(entry: HistoryEntry, digits: number): string {
  const { kind, text, number, reference, method, amount } = flattenEntry(entry);
  const lines = 'lines' in entry.record ? entry.record.lines : [];
  return foldText(
    joinDetails(
      KIND_LABELS[kind],
      text,
      number,
      reference,
      method && kind !== 'credit' && METHOD_LABELS[method],
      amount !== null && toDecimal(amount, digits),
      ...lines.map(({ description }) => description),
    ),
  );
}

/** The entries that hold the typed words or number, or whose amount was typed in any usual way. */
export function filterHistory(
  entries: readonly HistoryEntry[],
  query: string,
  digits: number,
): readonly HistoryEntry[] {
  if (query.trim() === '') return entries;
  const amount = amountOrZero(query, digits);
  const matches = wordMatcher(query);
  return entries.filter(
    (entry) =>
      (amount > 0 && entry.amount === amount) ||
      matches(searchableText(entry, digits)),
  );
}

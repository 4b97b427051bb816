import type { HistoryEntry } from '@pbm/shared/history/customerHistory';
import { flattenEntry } from '@pbm/shared/history/flattenEntry';
import {
  isTransferEntry,
  type TimelineEntry,
} from '@pbm/shared/history/joinTransfers';
import { toDecimal } from '@pbm/shared/money/amount';
import { HELD_MONEY_USED } from '@pbm/shared/payments/moneyWords';
import { KIND_LABELS, METHOD_LABELS } from '@pbm/shared/records/labels';
import { foldText, wordMatcher } from '@pbm/shared/search/foldText';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { amountOrZero } from '../forms/typedValues';

function searchableText(entry: HistoryEntry, digits: number): string {
  const { kind, text, number, reference, method, paidBy, fromHeld } =
    flattenEntry(entry);
  const lines = 'lines' in entry.record ? entry.record.lines : [];
  return foldText(
    joinDetails(
      fromHeld ? HELD_MONEY_USED : KIND_LABELS[kind],
      text,
      number,
      reference,
      paidBy,
      method && kind !== 'credit' && !fromHeld && METHOD_LABELS[method],
      kind !== 'note' && toDecimal(entry.amount, digits),
      ...lines.map(({ description }) => description),
    ),
  );
}

/** The entries that hold the typed words or number, or whose amount was typed in any usual way. */
export function filterHistory(
  entries: readonly TimelineEntry[],
  query: string,
  digits: number,
): readonly TimelineEntry[] {
  if (query.trim() === '') return entries;
  const amount = amountOrZero(query, digits);
  // An amount is one word, whatever separates its thousands.
  const matches =
    amount > 0
      ? (text: string) => text.includes(foldText(query.trim()))
      : wordMatcher(query);
  const isHit = (entry: HistoryEntry): boolean =>
    (amount > 0 && entry.amount === amount) ||
    matches(searchableText(entry, digits));
  return entries.filter(
    (entry) =>
      isHit(entry) || (isTransferEntry(entry) && entry.parts.some(isHit)),
  );
}

import type { Milli } from '../../helpers/money/amount';
import {
  amountCredited,
  amountHeld,
  amountPaid,
} from '../../rules/payments/rowFigures';
import {
  isMoneyEntry,
  isVoidEntry,
  type HistoryEntry,
} from './customerHistory';

/** What a history entry adds to a customer's totals. Its change of balance is billed − paid − held. */
export function billedAndPaid(entry: HistoryEntry): {
  billed: Milli;
  paid: Milli;
  held: Milli;
} {
  if (!isMoneyEntry(entry)) return { billed: entry.change, paid: 0, held: 0 };
  const { record } = entry;
  const held = amountHeld(record);
  return isVoidEntry(entry)
    ? { billed: 0, paid: 0, held }
    : { billed: 0 - amountCredited(record), paid: amountPaid(record), held };
}

import type { Milli } from '../money/amount';
import { amountHeld, amountPaid } from '../payments/rowFigures';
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
  const paid = isVoidEntry(entry) ? 0 : amountPaid(entry.record);
  const held = amountHeld(entry.record);
  return { billed: entry.change + paid + held, paid, held };
}

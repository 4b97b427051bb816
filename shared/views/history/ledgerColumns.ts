import { sumBy, type Milli } from '../../helpers/money/amount';
import { billedAndPaid } from './billedAndPaid';
import { isTransferEntry, type TimelineEntry } from './joinTransfers';

/**
 * An entry in the Billed and Paid columns of a statement or the history's table, where each
 * balance is the one before, plus billed, less paid. So held money is paid on the day that it came.
 */
export function ledgerColumns(entry: TimelineEntry): {
  billed: Milli;
  paid: Milli;
} {
  const billed = isTransferEntry(entry)
    ? sumBy(entry.parts, (part) => billedAndPaid(part).billed)
    : entry.change;
  return { billed, paid: billed - entry.change };
}

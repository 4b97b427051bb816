import { sumBy, type Milli } from '../../helpers/money/amount';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import { KIND_LABELS, METHOD_LABELS } from '../../model/records/labels';
import type { Payment } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import { creditNoteLabel } from './creditNotes';
import { amountHeld, amountTipped } from './rowFigures';
import type { Transfer } from './transfers';

// How money rows read, on screen and on paper.

export const transferTotal = (rows: readonly Payment[]): Milli =>
  sumBy(rows, ({ amount }) => amount);

/** Money received reads as positive everywhere. What was given back or written off reads as negative. */
export const signedTotal = (rows: readonly Payment[]): Milli =>
  sumBy(rows, ({ kind, amount }) =>
    kind === 'refund' || kind === 'credit' ? -amount : amount,
  );

export const HELD_MONEY_USED = 'Held money used';

export const rowName = ({ kind, credited, fromHeld }: Payment): string =>
  fromHeld
    ? HELD_MONEY_USED
    : credited
      ? 'Refund and credit'
      : KIND_LABELS[kind];

/** How the money moved, who sent it and its reference. "Other" tells nobody anything. */
export const howItMoved = (row: Payment): string =>
  joinDetails(
    row.kind !== 'credit' &&
      !row.fromHeld &&
      row.method !== 'other' &&
      METHOD_LABELS[row.method],
    row.paidBy && `${row.kind === 'refund' ? 'To' : 'From'} ${row.paidBy}`,
    row.reference,
    row.undated && 'Exact date unknown',
  );

export const rowDetail = (row: Payment): string =>
  joinDetails(creditNoteLabel(row), howItMoved(row));

/** What of a transfer belongs to no invoice. */
export function besideInvoices(rows: Transfer, money: MoneyFormatter): string {
  const [{ kind, documentId }] = rows;
  if (kind === 'refund') return documentId ? '' : 'From held money';
  const held = sumBy(rows, amountHeld);
  const tip = kind === 'tip' ? 0 : sumBy(rows, amountTipped);
  if (held === transferTotal(rows)) return 'Held';
  return joinDetails(
    held > 0 && `${money(held)} held`,
    tip > 0 && `${money(tip)} tip`,
  );
}

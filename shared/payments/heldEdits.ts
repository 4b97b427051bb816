import { compareText, type Day } from '../dates/day';
import { toDecimal, type Milli } from '../money/amount';
import { derivedId } from '../records/derivedId';
import type { Payment } from '../records/types';
import type { RecordEdit } from '../writes/RecordEdit';
import { createRow, deleteRow, updateRow, type EditContext } from './rowEdits';
import { amountHeld, heldIn } from './rowFigures';

// Held money goes back first, since that leaves every receipt as it was.
const inReleasingOrder = (a: Payment, b: Payment): number =>
  Number(b.fromHeld) - Number(a.fromHeld) ||
  compareText(b.date, a.date) ||
  compareText(b.createdAt, a.createdAt);

/** Pays `amount` of an invoice out of what is held for its customer. */
export const payFromHeld = (
  documentId: string,
  amount: Milli,
  date: Day,
  { digits, idOf }: EditContext,
): RecordEdit =>
  createRow(idOf(`from held ${documentId}`), {
    documentId,
    fromHeld: true,
    amount: toDecimal(amount, digits),
    date,
  });

/** Gives back all that is held, the way that it last came. `rows` are the customer's. */
export function refundHeld(
  rows: readonly Payment[],
  date: Day,
  { digits, idOf }: EditContext,
): RecordEdit[] {
  const held = heldIn(rows);
  const [last] = rows
    .filter((row) => amountHeld(row) > 0)
    .sort(inReleasingOrder);
  if (!last || held <= 0) return [];
  const { customerId, method } = last;
  const amount = toDecimal(held, digits);
  return [
    createRow(idOf('held refund'), {
      kind: 'refund',
      customerId,
      amount,
      date,
      method,
    }),
  ];
}

function release(
  row: Payment,
  amount: Milli,
  { digits }: EditContext,
): RecordEdit[] {
  if (amount === row.amount) {
    return [
      row.fromHeld ? deleteRow(row) : updateRow(row, { documentId: null }),
    ];
  }
  const rest = toDecimal(row.amount - amount, digits);
  if (row.fromHeld) return [updateRow(row, { amount: rest })];
  const { customerId, date, method, reference, paidBy } = row;
  const transferId = row.transferId ?? row.id;
  // Two devices that make the same split give its new row one id, so no money is doubled.
  const id = derivedId(row.id, row.updatedAt, row.amount, amount);
  return [
    updateRow(row, { amount: rest, transferId }),
    createRow(id, {
      customerId,
      amount: toDecimal(amount, digits),
      date,
      method,
      reference,
      paidBy,
      transferId,
    }),
  ];
}

/**
 * Takes `amount` of what was paid on an invoice off it, latest first, and holds it with its dates.
 * `rows` are the invoice's own. Save these before the edit that voids or lowers the invoice.
 */
export function moveToHeld(
  rows: readonly Payment[],
  amount: Milli,
  context: EditContext,
): RecordEdit[] {
  const edits: RecordEdit[] = [];
  let left = amount;
  const payments = rows.filter(({ kind }) => kind === 'payment');
  for (const row of payments.sort(inReleasingOrder)) {
    if (left <= 0) break;
    edits.push(...release(row, Math.min(left, row.amount), context));
    left -= row.amount;
  }
  return edits;
}

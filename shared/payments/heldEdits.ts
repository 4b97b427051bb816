import { compareText, type Day } from '../dates/day';
import { toDecimal, type Milli } from '../money/amount';
import type { Payment } from '../records/types';
import {
  createRow,
  deleteRow,
  updateRow,
  type EditContext,
  type PaymentEdit,
} from './PaymentEdit';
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
): PaymentEdit =>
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
): PaymentEdit[] {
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
  { digits, idOf }: EditContext,
): PaymentEdit[] {
  if (amount === row.amount) {
    return [
      row.fromHeld ? deleteRow(row) : updateRow(row, { documentId: null }),
    ];
  }
  const rest = toDecimal(row.amount - amount, digits);
  if (row.fromHeld) return [updateRow(row, { amount: rest })];
  const { customerId, date, method, reference, paidBy } = row;
  const transferId = row.transferId ?? row.id;
  return [
    updateRow(row, { amount: rest, transferId }),
    createRow(idOf(`held ${row.id}`), {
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
): PaymentEdit[] {
  const edits: PaymentEdit[] = [];
  let left = amount;
  const payments = rows.filter(({ kind }) => kind === 'payment');
  for (const row of payments.sort(inReleasingOrder)) {
    if (left <= 0) break;
    edits.push(...release(row, Math.min(left, row.amount), context));
    left -= row.amount;
  }
  return edits;
}

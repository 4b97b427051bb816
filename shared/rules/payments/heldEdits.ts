import { compareText, type Day } from '../../helpers/dates/day';
import { sumBy, toDecimal, type Milli } from '../../helpers/money/amount';
import { derivedId } from '../../helpers/derivedId';
import type { Payment } from '../../model/records/types';
import { updateOf, type RecordEdit } from '../../model/requests/RecordEdit';
import { createRow, deleteRow, updateRow, type EditContext } from './rowEdits';
import { amountPaid, heldIn } from './rowFigures';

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

/** The payment that a refund most likely gives back: the latest on its invoice, or else the latest that was held. `rows` are the customer's. */
export function returnedPayment(
  rows: readonly Payment[],
  documentId: string | null,
): Payment | undefined {
  const received = rows
    .filter(({ kind, fromHeld }) => kind === 'payment' && !fromHeld)
    .sort(inReleasingOrder);
  return (
    received.find((row) => row.documentId === documentId) ??
    received.find((row) => !row.documentId)
  );
}

/** Gives back all that is held, to whoever last sent any and the way that it came. `rows` are the customer's. */
export function refundHeld(
  rows: readonly Payment[],
  date: Day,
  { digits, idOf }: EditContext,
): RecordEdit[] {
  const held = heldIn(rows);
  const last = returnedPayment(rows, null);
  if (!last || held <= 0) return [];
  const { customerId, method, paidBy } = last;
  const amount = toDecimal(held, digits);
  return [
    createRow(idOf('held refund'), {
      kind: 'refund',
      customerId,
      amount,
      date,
      method,
      paidBy,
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

/** Which payments give up how much of `amount`, latest first. */
function releasedParts(
  rows: readonly Payment[],
  amount: Milli,
): [Payment, Milli][] {
  const parts: [Payment, Milli][] = [];
  let left = amount;
  const payments = rows.filter(({ kind }) => kind === 'payment');
  for (const row of payments.sort(inReleasingOrder)) {
    if (left <= 0) break;
    parts.push([row, Math.min(left, row.amount)]);
    left -= row.amount;
  }
  return parts;
}

/**
 * Takes `amount` of what was paid on an invoice off it, and holds it with its dates.
 * `rows` are the invoice's own. Save these before the edit that lowers the invoice.
 */
export const moveToHeld = (
  rows: readonly Payment[],
  amount: Milli,
  context: EditContext,
): RecordEdit[] =>
  releasedParts(rows, amount).flatMap((part) => release(...part, context));

/** Voids a document, and holds what was paid on it. `rows` are its own. */
export function voidIntoHeld(
  id: string,
  rows: readonly Payment[],
  context: EditContext,
): RecordEdit[] {
  const paid = sumBy(rows, amountPaid);
  const paidBeforeVoid = releasedParts(rows, paid).map(
    ([{ date, undated }, amount]) => ({
      date,
      amount: toDecimal(amount, context.digits),
      undated,
    }),
  );
  return [
    ...moveToHeld(rows, paid, context),
    updateOf('documents', id, {
      status: 'void',
      ...(paid > 0 && { paidBeforeVoid }),
    }),
  ];
}

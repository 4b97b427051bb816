import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Payment } from '../../model/records/types';

// What one money row does. Cash moved is always paid + held + the tip.

type Row = Pick<
  Payment,
  'kind' | 'amount' | 'documentId' | 'fromHeld' | 'credited'
>;

const paymentLessRefund = ({ kind, amount }: Row): Milli =>
  kind === 'payment' ? amount : kind === 'refund' ? -amount : 0;

/** What a row adds to the amount paid on its invoice. */
export const amountPaid = (row: Row): Milli =>
  row.documentId ? paymentLessRefund(row) : 0;

/** What a row adds to the money held for its customer. */
export const amountHeld = (row: Row): Milli =>
  row.fromHeld ? -row.amount : row.documentId ? 0 : paymentLessRefund(row);

/** What a row takes off the amount billed. */
export const amountCredited = ({ kind, amount, credited }: Row): Milli =>
  kind === 'credit' || credited ? amount : 0;

export const amountTipped = ({ kind, amount }: Row): Milli =>
  kind === 'tip' ? amount : 0;

/** What came in less what went out. Using held money moves none, and nor does a credit. */
export const cashMoved = (row: Row): Milli =>
  amountPaid(row) + amountHeld(row) + amountTipped(row);

/** The money held for the customer whose rows these are. */
export const heldIn = (rows: readonly Row[]): Milli => sumBy(rows, amountHeld);

import type { Day } from '../../helpers/dates/day';
import { partPricing } from '../documents/composition';
import { toDecimal, type Milli } from '../../helpers/money/amount';
import { payFromHeld, refundHeld } from '../payments/heldEdits';
import { createRow, type EditContext } from '../payments/rowEdits';
import { heldIn } from '../payments/rowFigures';
import type { Payment } from '../../model/records/types';
import { recordToWire } from '../../model/records/wire';
import { updateOf, type RecordEdit } from '../../model/requests/RecordEdit';
import type { RatedOrder } from './changePrice';

export const INVOICE_FATES = ['void', 'credit', 'keep'] as const;
export const HELD_FATES = ['refund', 'keep', 'fee'] as const;

export interface Cancellation {
  order: RatedOrder;
  /** What becomes of each of its unpaid invoices. */
  invoices: {
    id: string;
    outstanding: Milli;
    fate: (typeof INVOICE_FATES)[number];
  }[];
  /** What becomes of the money that is held for its customer, whose rows these are. */
  held: { fate: (typeof HELD_FATES)[number]; rows: readonly Payment[] };
  date: Day;
}

function settleInvoices(
  { invoices, date }: Cancellation,
  { digits, idOf }: EditContext,
): RecordEdit[] {
  return invoices.flatMap(({ id, outstanding, fate }): RecordEdit[] => {
    if (fate === 'keep') return [];
    if (fate === 'void') {
      return [updateOf('documents', id, { status: 'void' })];
    }
    return [
      createRow(idOf(id), {
        kind: 'credit',
        documentId: id,
        amount: toDecimal(outstanding, digits),
        date,
        reference: 'Order cancelled',
      }),
    ];
  });
}

function settleHeld(
  { order, held, date }: Cancellation,
  context: EditContext,
): RecordEdit[] {
  const amount = heldIn(held.rows);
  if (amount === 0 || held.fate === 'keep') return [];
  if (held.fate === 'refund') return refundHeld(held.rows, date, context);
  const id = context.idOf('fee');
  const line = { id, description: `Cancellation fee: ${order.title}` };
  const pricing = partPricing(line, amount, order.taxRate);
  const body = {
    ...recordToWire('documents', pricing, context.digits),
    kind: 'invoice' as const,
    orderId: order.id,
    issueDate: date,
    dueDate: date,
  };
  return [
    { op: 'create', resource: 'documents', id, body },
    payFromHeld(id, amount, date, context),
  ];
}

export const cancelEdit = (id: string): RecordEdit =>
  updateOf('orders', id, { status: 'cancelled' });

/** Cancels an order and settles its money, as one save. */
export const cancelOrder = (
  cancellation: Cancellation,
  context: EditContext,
): RecordEdit[] => [
  cancelEdit(cancellation.order.id),
  ...settleInvoices(cancellation, context),
  ...settleHeld(cancellation, context),
];

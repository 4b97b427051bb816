import type { Payment } from '../../model/records/types';
import type { RecordEdit } from '../../model/requests/RecordEdit';
import { updateRow } from '../payments/rowEdits';
import {
  groupByTransfer,
  transferOf,
  type Transfer,
} from '../payments/transfers';
import type { CustomerFile } from '../standing/customerFigures';
import { CUSTOMER, partyOf } from './payers';
import { transferPayer } from './transferPayer';

/** The name of a sender other than the customer, where only the transfer's invoices tell it. */
function impliedSender(rows: Transfer, file: CustomerFile): string | null {
  const payer = transferPayer(rows, file);
  return rows[0].paidBy || partyOf(payer, file) === CUSTOMER
    ? null
    : payer.name;
}

/** A customer's rows with `paidBy` filled in, so that a refund goes back to whoever sent the money. */
export const rowsWithSenders = (file: CustomerFile): Payment[] =>
  groupByTransfer(file.payments).flatMap((rows) => {
    const paidBy = impliedSender(rows, file);
    return paidBy ? rows.map((row) => ({ ...row, paidBy })) : rows;
  });

/** `edits`, in which a payment that leaves its invoice to be held keeps the name of who sent it. */
export const withSendersKept = (
  edits: readonly RecordEdit[],
  file: CustomerFile,
): RecordEdit[] =>
  edits.flatMap((edit) => {
    if (edit.resource !== 'payments' || edit.op !== 'update') return edit;
    const row = file.payments.find(({ id }) => id === edit.id);
    if (!row || edit.body.documentId !== null) return edit;
    const rows = transferOf(row, file.payments);
    const paidBy = impliedSender(rows, file);
    if (!paidBy) return edit;
    return rows.map((each) =>
      updateRow(each, { ...(each === row && edit.body), paidBy }),
    );
  });

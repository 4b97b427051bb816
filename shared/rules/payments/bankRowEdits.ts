import { invalid } from '../../helpers/errors/Refusal';
import { parseDecimal, toDecimal } from '../../helpers/money/amount';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import type { BankRow, Suggestion } from '../../model/imports/BankStatement';
import type { RecordEdit } from '../../model/requests/RecordEdit';
import { withBookings } from '../orders/bookEnquiries';
import type { MoneyRecords } from '../standing/customerFigures';
import { planTransfer } from './planTransfer';
import type { EditContext } from './rowEdits';
import { EARLIEST_DUE, splitTransfer, type SplitChoice } from './splitTransfer';
import { unpaidInvoices } from './unpaidInvoices';

type Context = EditContext & { format: MoneyFormatter };

const choiceOf = (
  { documentIds }: Suggestion,
  { documents, payments }: MoneyRecords,
): SplitChoice => ({
  to: documentIds[0] ?? EARLIEST_DUE,
  unpaid: unpaidInvoices(
    documents.filter(({ id }) => documentIds.includes(id)),
    payments,
  ),
});

/** Whether the suggested invoices can take all of a row. Otherwise only the user knows where the rest goes. */
export const fitsSuggestion = (
  { amount }: BankRow,
  suggestion: Suggestion,
  records: MoneyRecords,
): boolean => splitTransfer(amount, choiceOf(suggestion, records)).excess === 0;

/** The save that records a bank row as it was suggested. */
export const suggestedEdits = (
  { amount, date, text }: BankRow,
  suggestion: Suggestion,
  records: MoneyRecords,
  context: Context,
): RecordEdit[] =>
  withBookings(
    planTransfer(
      {
        customerId: suggestion.customerId,
        amount: toDecimal(amount, context.digits),
        date,
        method: 'bank_transfer',
        reference: text,
        paidBy: suggestion.paidBy,
      },
      choiceOf(suggestion, records),
      context,
    ),
    records,
  );

/** A save that records a bank row by hand. What the client paid beyond what came in is a fee, on the order that was paid. */
export function withFee(
  edits: readonly RecordEdit[],
  { amount, date, text }: BankRow,
  { documents }: MoneyRecords,
  { digits, idOf, format }: Context,
): RecordEdit[] {
  const rows = edits.flatMap((edit) =>
    edit.resource === 'payments' && edit.op === 'create' ? edit.body : [],
  );
  const fee = rows.reduce(
    (sum, row) => sum + (parseDecimal(String(row.amount)) ?? 0),
    -amount,
  );
  if (fee < 0)
    throw invalid('amount', `The bank shows that ${format(amount)} came in.`);
  if (fee === 0) return [...edits];
  const body = {
    orderId: documents.find(({ id }) => id === rows[0]?.documentId)?.orderId,
    amount: toDecimal(fee, digits),
    category: 'Payment fees',
    date,
    note: text,
  };
  return [
    ...edits,
    { op: 'create', resource: 'expenses', id: idOf('fee'), body },
  ];
}

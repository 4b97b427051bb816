import type { Expense } from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import type { LineFacts, Subject } from './ChangeLine';
import { differenceOf } from './differences';
import { amountText } from './subjects';

/** The line that tells the books of an expense's new amount or date, or of its deletion. It is in no customer's history. */
export function expenseLines(
  source: RecordSource,
  before: Expense,
  after: Expense | null,
): LineFacts[] {
  const was: Subject = {
    subject: 'expense',
    recordId: before.id,
    customerId: null,
    name: before.category,
    date: before.date,
    amount: amountText(source, before.amount),
  };
  if (!after) return [{ ...was, kind: 'deleted' }];
  const amounts = [was.amount, amountText(source, after.amount)];
  const differences = [
    ...differenceOf('amount', 'amount', amounts),
    ...differenceOf('date', 'day', [before.date, after.date]),
  ];
  return differences.length > 0
    ? [{ ...was, kind: 'edited', differences }]
    : [];
}

import type { Payment } from '../model/records/types';
import {
  businessOf,
  isCredit,
  retaxed,
  taxBeside,
} from '../rules/payments/creditNotes';
import type { WritePlan } from './WritePlan';

/** `row` with the tax and the business details of its credit note. The backend adds the number. */
export async function withCreditNote(
  plan: WritePlan,
  row: Payment,
  old: Payment | null,
): Promise<Payment> {
  const { id, documentId, amount } = row;
  if (!documentId || !isCredit(row))
    return { ...row, number: null, tax: null, issued: null };
  const isSame = old?.documentId === documentId && old.amount === amount;
  if (isSame && isCredit(old)) return row;

  const invoice = await plan.require('documents', documentId);
  const rows = await plan.source.list('payments', 'documentId', documentId);
  const others = rows.filter((each) => each.id !== id);
  return {
    ...row,
    tax: taxBeside(row, others, invoice, plan.digits),
    issued: row.issued ?? businessOf(plan.source.user),
  };
}

/** Where a planned update corrects an invoice's total or tax, works out its credits' tax again, oldest first. */
export async function retaxCredits(plan: WritePlan, id: string): Promise<void> {
  const before = await plan.require('documents', id);
  const change = plan.outcome.changes.findLast((each) => each.id === id);
  const invoice = change?.resource === 'documents' ? change.record : null;
  if (!invoice) return;
  if (invoice.total === before.total && invoice.tax === before.tax) return;

  const rows = await plan.source.list('payments', 'documentId', id);
  for (const row of retaxed(rows, invoice, plan.digits))
    plan.put('payments', row);
}

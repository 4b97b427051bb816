import type { Day } from '@pbm/shared/helpers/dates/day';
import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { BROUGHT_FORWARD } from '@pbm/shared/model/imports/broughtForward';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import {
  AMOUNT_CEILING,
  sumBy,
  type Milli,
} from '@pbm/shared/helpers/money/amount';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { BalanceEntry } from '../read/entries';
import type { CustomerMatcher } from './CustomerMatcher';
import type { ImportPlan } from './ImportPlan';
import { bareInvoice, type InvoiceBook } from './InvoiceBook';

export const isIssuedBy = (invoice: BillingDocument, day: Day): boolean =>
  isLiveInvoice(invoice) &&
  invoice.status !== 'draft' &&
  invoice.issueDate <= day;

export const balanceFacts = (
  row: number,
  total: Milli,
  day: Day,
): ReturnType<typeof bareInvoice> => ({
  ...bareInvoice(row, total, day),
  title: BROUGHT_FORWARD,
  broughtForward: true,
});

/** What earlier imports say that a customer owed on a day, or null if they say nothing. */
function importedBalance(
  plan: ImportPlan,
  customerId: string,
  day: Day,
): Milli | null {
  const rows = plan.payments
    .ofCustomer(customerId)
    .filter((row) => row.importId && row.date <= day);
  const rowsOf = rowsByInvoice(rows);
  const invoices = plan.documents
    .ofCustomer(customerId)
    .filter((each) => each.importId && isIssuedBy(each, day));
  if (invoices.length + rows.length === 0) return null;
  return (
    sumBy(
      invoices,
      (each) => invoiceBalance(each, rowsOf.get(each.id) ?? []).outstanding,
    ) - heldIn(rows)
  );
}

/** Brings forward what each customer owes beyond their imported invoices, or holds what they are owed. */
export function* planBalances(
  plan: ImportPlan,
  book: InvoiceBook,
  matcher: CustomerMatcher,
  entries: BalanceEntry[],
): Generator<void> {
  for (const [customerId, own] of groupBy(entries, ({ person }) =>
    matcher.idOf(person),
  )) {
    const [first] = own;
    const balance = sumBy(own, ({ amount }) => amount);
    const day = first?.date ?? plan.today;
    plan.memory.balanceDays[customerId] = day;
    const imported = importedBalance(plan, customerId, day);
    const paid = imported === null ? sumBy(own, (each) => each.paid) : 0;
    if (!first || (balance === 0 && paid === 0)) continue;

    const key = plan.identify('balance', customerId, balance);
    const missing = balance - (imported ?? 0);
    const amount =
      missing > 0 ? missing : Math.max(missing, Math.min(balance, 0));
    const skip = (reason: string): void =>
      own.forEach((entry) => plan.skip(entry, reason));
    if (plan.wasImported(key)) {
      skip('It is here already.');
    } else if (Math.abs(amount) + paid >= AMOUNT_CEILING) {
      skip('The balance is too large.');
    } else if (amount === 0 && paid === 0) {
      skip(
        missing === 0
          ? 'What was imported before adds up to this balance.'
          : 'The invoices imported before have more left to pay than this balance.',
      );
    } else {
      const row = {
        customerId,
        date: day,
        undated: true,
        reference: BROUGHT_FORWARD,
      };
      const settled = Math.max(0, paid + Math.min(amount, 0));
      const billed = settled + Math.max(amount, 0);
      const invoice =
        billed > 0
          ? book.write(customerId, balanceFacts(first.row, billed, day))
          : null;
      if (settled > 0)
        plan.addPayment({ ...row, documentId: invoice?.id, amount: settled });
      if (amount < 0) plan.addPayment({ ...row, amount: -amount });
      plan.remember(key);
    }
    yield;
  }
}

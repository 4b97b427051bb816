import type { Day } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { BROUGHT_FORWARD } from '@pbm/shared/model/imports/broughtForward';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { byIssue } from '@pbm/shared/rules/orders/orderBilling';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import { HERE_ALREADY, LeftOut } from '../Findings';
import type { BalanceEntry } from '../read/entries';
import { addRow, listedOn, rowsOf, sumOf, takeFrom } from './listedAmounts';
import { ofKind } from './placeOnInvoice';
import type { Plan } from './Plan';
import { invoicesFor, writeInvoice } from './writeInvoice';

const AS_BALANCE = { title: BROUGHT_FORWARD, broughtForward: true };

const issuedBy = (
  plan: Plan,
  customerId: string,
  day: Day,
): BillingDocument[] =>
  invoicesFor(plan, customerId).filter(
    (each) =>
      each.importId &&
      isLiveInvoice(each) &&
      each.status !== 'draft' &&
      each.issueDate <= day,
  );

const importedBy = (plan: Plan, id: string, day: Day): Payment[] =>
  plan.records
    .list('payments', id)
    .filter((row) => row.importId && row.date <= day);

/** What imported records say that a customer owed on a day, or null if they say nothing. */
function owedOn(plan: Plan, customerId: string, day: Day): Milli | null {
  const rows = importedBy(plan, customerId, day);
  const invoices = issuedBy(plan, customerId, day);
  if (invoices.length + rows.length === 0) return null;
  return (
    sumBy(
      invoices,
      (each) =>
        invoiceBalance(each, importedBy(plan, each.id, day)).outstanding,
    ) - heldIn(rows)
  );
}

/** Brings forward what each customer owes beyond their imported invoices, or holds what they are owed. */
export async function decideBalances(
  plan: Plan,
  all: BalanceEntry[],
): Promise<void> {
  for (const [customerId, entries] of plan.byCustomer(all, ({ person, row }) =>
    plan.customers.idOf(person, row),
  )) {
    const { row = 0, date = '' } = entries[0] ?? {};
    const balance = sumOf(entries);
    plan.memory.kept.balanceDays[customerId] = date;
    const imported = owedOn(plan, customerId, date);
    const paid = imported === null ? sumBy(entries, (each) => each.paid) : 0;
    if (balance === 0 && paid === 0) continue;

    const key = plan.keyOf('balance', customerId, balance);
    const missing = balance - (imported ?? 0);
    const amount =
      missing > 0 ? missing : Math.max(missing, Math.min(balance, 0));
    await plan.take(
      entries.map((each) => ({ ...each, key })),
      async () => {
        if (plan.memory.has('entries', key)) throw new LeftOut(HERE_ALREADY);
        if (amount === 0 && paid === 0) {
          throw new LeftOut(
            missing === 0
              ? 'What was imported before adds up to this balance.'
              : 'The invoices imported before have more left to pay than this balance.',
          );
        }
        const money = {
          customerId,
          date,
          undated: true,
          reference: BROUGHT_FORWARD,
        };
        const settled = Math.max(0, paid + Math.min(amount, 0));
        const total = settled + Math.max(amount, 0);
        if (total > 0) {
          const { id } = await writeInvoice(plan, customerId, {
            ...AS_BALANCE,
            row,
            total,
            issueDate: date,
          });
          await addRow(plan, { ...money, documentId: id, amount: settled });
        }
        await addRow(plan, { ...money, amount: -amount });
      },
    );
  }
}

/** Takes out of an opening balance the `invoices` that it stood for, which have added `debt` up to its day. */
async function reduceBalance(
  plan: Plan,
  balance: BillingDocument,
  invoices: BillingDocument[],
  debt: Milli,
  isPaidStated: boolean,
): Promise<void> {
  const { id, customerId, issueDate } = balance;
  const before = plan.balanceOf(balance);
  const explained = Math.max(0, Math.min(debt, before.outstanding));
  const paid = groupBy(
    ofKind(rowsOf(plan, id), 'payment'),
    ({ undated, importId, date }) =>
      undated ? 'undated' : importId && date <= issueDate ? 'earlier' : 'since',
  );
  const [undated = [], earlier = [], since = []] = (
    ['undated', 'earlier', 'since'] as const
  ).map((when) => paid.get(when));
  // Debt beyond what is left of the balance was paid by the money on it, oldest invoice first.
  let paidOff = debt - explained;
  for (const invoice of invoices) {
    // Where both show a payment, the one with its own date stays.
    const listed = ofKind(listedOn(plan, invoice.id), 'payment').filter(
      (row) => row.importId === plan.id && row.date <= issueDate,
    );
    const paidThen = invoiceBalance(
      invoice,
      importedBy(plan, invoice.id, issueDate),
    ).paid;
    const left = sumOf(
      earlier.flatMap((row) => plan.records.get('payments', row.id) ?? []),
    );
    const dated = await takeFrom(plan, listed, Math.min(left, paidThen));
    await takeFrom(plan, earlier, dated, invoice);
    await takeFrom(plan, undated, paidThen - dated);
  }
  for (const invoice of invoices) {
    const rows = [...earlier, ...(isPaidStated ? [] : undated), ...since];
    const wanted = Math.min(
      paidOff,
      plan.balanceOf(invoice).outstanding,
      plan.balanceOf(balance).paid,
    );
    paidOff -= await takeFrom(plan, rows, wanted, invoice);
  }
  const total =
    balance.total - explained - before.paid + plan.balanceOf(balance).paid;
  if (total === 0 && rowsOf(plan, id).length === 0)
    await plan.remove('documents', id);
  else if (total < balance.total)
    await writeInvoice(
      plan,
      customerId,
      { ...AS_BALANCE, row: 0, total, issueDate },
      balance,
    );
}

/** Runs `addInvoices`. Those dated up to an opening balance then replace their share of it, so no debt counts twice. */
export async function withinBalances(
  plan: Plan,
  isPaidStated: boolean,
  addInvoices: () => Promise<void>,
): Promise<void> {
  const balances = plan.records
    .list('documents')
    .filter((each) => each.broughtForward && isLiveInvoice(each))
    .sort(byIssue);
  const before = balances.map((balance) => {
    const { customerId, issueDate } = balance;
    const invoices = issuedBy(plan, customerId, issueDate);
    return {
      balance,
      owed: owedOn(plan, customerId, issueDate) ?? 0,
      totals: new Map(invoices.map(({ id, total }) => [id, total])),
    };
  });
  await addInvoices();
  for (const { balance, owed, totals } of before) {
    const { customerId, issueDate } = balance;
    const added = issuedBy(plan, customerId, issueDate).filter(
      ({ id, total, broughtForward }) =>
        !broughtForward && totals.get(id) !== total,
    );
    const debt = (owedOn(plan, customerId, issueDate) ?? 0) - owed;
    if (added.length > 0)
      await reduceBalance(plan, balance, added, debt, isPaidStated);
  }
}

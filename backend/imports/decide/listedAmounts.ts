import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { ListedAmount } from '../read/entries';
import type { Plan } from './Plan';

type NewRow = Pick<Payment, 'customerId' | 'amount' | 'date'> &
  Partial<Payment>;

export const sumOf = (rows: { amount: Milli }[]): Milli =>
  sumBy(rows, ({ amount }) => amount);

/** The money rows of a customer or an invoice, oldest first. */
export const rowsOf = (plan: Plan, id: string): Payment[] =>
  plan.records
    .list('payments', id)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));

export const listedOn = (plan: Plan, id: string): Payment[] =>
  rowsOf(plan, id).filter((row) => plan.memory.isListed(row));

/** Adds a money row unless it is empty, and remembers it `as` a listed amount or as awaiting its invoice. */
export async function addRow(
  plan: Plan,
  { undated = false, ...row }: NewRow,
  ...as: ('listed' | 'provisional')[]
): Promise<void> {
  if (row.amount <= 0) return;
  const { id } = await plan.create(
    'payments',
    { method: 'other', ...row, id: undefined },
    { undated },
  );
  for (const list of as) plan.memory.add(list, id);
}

/** Takes up to `wanted` off these rows, and says how much that was. It goes to the invoice `to`, if there is one. */
export async function takeFrom(
  plan: Plan,
  rows: Payment[],
  wanted: Milli,
  to?: BillingDocument,
): Promise<Milli> {
  let taken = 0;
  for (const { id } of rows) {
    if (taken >= wanted) break;
    const row = plan.records.get('payments', id);
    if (!row) continue;
    const amount = Math.min(wanted - taken, row.amount);
    if (amount === row.amount) await plan.remove('payments', id);
    else await plan.update('payments', id, { amount: row.amount - amount });
    const as = plan.memory.isListed(row) ? (['listed'] as const) : [];
    if (to) await addRow(plan, { ...row, amount, documentId: to.id }, ...as);
    taken += amount;
  }
  return taken;
}

/** What is held for a customer, apart from what this file has brought. */
export const heldBefore = (plan: Plan, customerId: string): Milli =>
  heldIn(
    plan.records
      .list('payments', customerId)
      .filter((row) => row.importId !== plan.id || row.fromHeld),
  );

/** The payments that an earlier file brought before their invoices, and that are still held. */
export const awaitingInvoices = (plan: Plan, customerId: string): Payment[] =>
  rowsOf(plan, customerId).filter(
    (row) =>
      !row.documentId &&
      plan.memory.has('provisional', row.id) &&
      (!row.undated || plan.memory.isListed(row)),
  );

export interface Shown extends Pick<Payment, 'customerId' | 'method'> {
  paid: ListedAmount[];
  /** Where money without a date stands in the history. */
  day: Day;
  /** From `awaitingInvoices`. */
  awaiting: Payment[];
}

/** Gives an invoice up to `wanted` of the money that awaited it. */
export function claimHeld(
  plan: Plan,
  invoice: BillingDocument,
  awaiting: Payment[],
  wanted: Milli,
): Promise<Milli> {
  const held = awaiting.length > 0 ? heldBefore(plan, invoice.customerId) : 0;
  return takeFrom(
    plan,
    awaiting,
    held && Math.min(wanted, held, plan.balanceOf(invoice).outstanding),
    invoice,
  );
}

/** Brings a job's invoices up to what its row shows as paid. Money that is here counts first, and what no invoice takes is held. */
export async function payAsShown(
  plan: Plan,
  invoices: BillingDocument[],
  { customerId, method, paid, day, awaiting }: Shown,
): Promise<void> {
  const shown = sumOf(paid);
  let covered = sumBy(invoices, (each) => plan.balanceOf(each).paid);
  for (const invoice of invoices)
    covered += await claimHeld(plan, invoice, awaiting, shown - covered);
  const excess =
    shown -
    covered -
    sumBy(invoices, (each) => plan.balanceOf(each).outstanding);
  if (excess > 0) covered += Math.min(excess, heldBefore(plan, customerId));

  for (const listed of paid) {
    const row = {
      customerId,
      method,
      date: listed.day ?? day,
      undated: !listed.day,
    };
    let left = Math.max(0, listed.amount - covered);
    covered -= listed.amount - left;
    for (const invoice of invoices) {
      const amount = Math.min(left, plan.balanceOf(invoice).outstanding);
      await addRow(plan, { ...row, amount, documentId: invoice.id }, 'listed');
      left -= amount;
    }
    await addRow(
      plan,
      { ...row, amount: left },
      'listed',
      // An order's further invoices may still come.
      ...(invoices.every(({ orderId }) => orderId)
        ? (['provisional'] as const)
        : []),
    );
  }
}

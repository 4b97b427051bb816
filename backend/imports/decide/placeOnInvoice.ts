import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import { LeftOut } from '../Findings';
import type { MoneyEntry } from '../read/entries';
import { addRow, takeFrom } from './listedAmounts';
import type { Plan } from './Plan';
import { invoicesFor } from './writeInvoice';

/** An entry whose customer is known. */
export interface Money
  extends MoneyEntry, Pick<Payment, 'customerId' | 'paidBy'> {
  key: string;
  /** It joins the rows of one sum, and is stored where there are several. */
  transferId: string;
  /** The whole of that sum. */
  sent: Milli;
}

type Kinded = Pick<Payment, 'kind' | 'amount'>;

export const ofKind = <T extends Kinded>(
  rows: T[],
  kind: Kinded['kind'],
): T[] => rows.filter((row) => row.kind === kind);

export const sumOfKind = (rows: Kinded[], kind: Kinded['kind']): Milli =>
  sumBy(rows, (row) => (row.kind === kind ? row.amount : 0));

/** Records an entry, or a part of one, on an invoice or beside them. */
export function record(
  plan: Plan,
  entry: Money,
  invoice?: BillingDocument,
): Promise<void> {
  const {
    customerId,
    kind,
    amount,
    undated,
    method,
    fromHeld,
    reference,
    paidBy,
  } = entry;
  const row = {
    customerId,
    kind,
    amount,
    undated,
    method,
    fromHeld,
    reference,
    paidBy,
    credited: entry.credited ?? true,
    documentId: invoice?.id,
    date: entry.date ?? invoice?.issueDate ?? plan.occasion.today,
    transferId: amount < entry.sent ? entry.transferId : null,
  };
  const awaitsInvoice = !invoice && kind === 'payment' && !entry.held;
  return awaitsInvoice ? addRow(plan, row, 'provisional') : addRow(plan, row);
}

/** Holds `amount` for the customer. A credit moved no money, so it is held without a date. */
export async function hold(
  plan: Plan,
  entry: Money,
  amount: Milli,
): Promise<void> {
  if (amount === 0 || entry.fromHeld) return;
  const undated = entry.undated || entry.kind === 'credit';
  await record(plan, { ...entry, amount, undated, kind: 'payment' });
  if (!entry.held)
    plan.findings.notice(
      entry.row,
      'no invoice is left to take all of this, so the rest is held for the customer.',
    );
}

/** A refund that its invoice cannot give comes out of what is held, or else off the latest invoice that can. */
export async function placeRefund(plan: Plan, entry: Money): Promise<void> {
  const { customerId, amount, held } = entry;
  if (amount <= heldIn(plan.records.list('payments', customerId)))
    return record(plan, entry);
  const invoice = invoicesFor(plan, customerId).findLast(
    (each) => !held && plan.balanceOf(each).paid >= amount,
  );
  if (!invoice)
    throw new LeftOut('More would be refunded than this customer has paid.');
  await record(plan, entry, invoice);
}

async function placeOnVoid(
  plan: Plan,
  invoice: BillingDocument,
  entries: Money[],
): Promise<void> {
  if (sumOfKind(entries, 'payment') !== sumOfKind(entries, 'refund'))
    throw new LeftOut(`Invoice ${invoice.number} is void.`);
  for (const kind of ['payment', 'refund', 'credit'] as const) {
    for (const entry of ofKind(entries, kind))
      await record(
        plan,
        { ...entry, credited: entry.credited ?? false },
        invoice,
      );
  }
}

async function placeCash(
  plan: Plan,
  invoice: BillingDocument,
  payments: Money[],
  refunds: Money[],
): Promise<Milli> {
  const fits = (refund: Money): boolean =>
    refund.amount <= plan.balanceOf(invoice).paid;
  let excess = 0;
  for (const entry of payments) {
    let left = entry.amount;
    while (left > 0) {
      const amount = Math.min(left, plan.balanceOf(invoice).outstanding);
      // A refund that is still owed makes room for more.
      const refund = refunds.find(
        (each) => amount < left && !each.credited && fits(each),
      );
      if (refund) {
        refunds.splice(refunds.indexOf(refund), 1);
        await record(plan, refund, invoice);
        continue;
      }
      if (amount === 0) break;
      // Held money that this account never had counts as money with no date.
      const lacksHeld =
        entry.fromHeld &&
        amount > heldIn(plan.records.list('payments', entry.customerId));
      await record(
        plan,
        {
          ...entry,
          amount,
          ...(lacksHeld && { fromHeld: false, undated: true }),
        },
        invoice,
      );
      left -= amount;
    }
    await hold(plan, entry, left);
    excess += left;
  }
  for (const refund of refunds) {
    const isOfExcess = refund.amount <= excess;
    if (isOfExcess) excess -= refund.amount;
    await (fits(refund) && !isOfExcess
      ? record(plan, refund, invoice)
      : placeRefund(plan, refund));
  }
  return excess;
}

/** Puts entries on an invoice, in place of the `listed` amounts that count them already. What does not fit is held. */
export async function placeOnInvoice(
  plan: Plan,
  invoice: BillingDocument,
  entries: Money[],
  listed: Payment[] = [],
): Promise<void> {
  if (invoice.status === 'void') return placeOnVoid(plan, invoice, entries);
  const own = listed.filter(({ documentId }) => documentId);
  const replace = (kind: Payment['kind'], amount: Milli): Promise<Milli> =>
    takeFrom(plan, ofKind(own, kind), amount);
  const paid = sumOfKind(entries, 'payment');
  // A refund cannot stand without its payment, so it is lifted off while that is replaced.
  const lifted = await replace('refund', Infinity);
  const known = Math.min(lifted, sumOfKind(entries, 'refund'));
  // A list that shows less paid than came has taken the refunds off, and they are still owed.
  const isNet =
    lifted === 0 &&
    own.length > 0 &&
    paid > sumOfKind(own, 'payment') + sumOfKind(own, 'credit');
  const refunds = ofKind(entries, 'refund').map((each) => ({
    ...each,
    credited: each.credited ?? !isNet,
  }));
  await replace('payment', paid - sumOfKind(refunds, 'refund') + known);
  await replace(
    'credit',
    sumBy(refunds, (each) => (each.credited ? each.amount : 0)) - known,
  );
  let credits = await replace('credit', sumOfKind(entries, 'credit'));

  const excess = await placeCash(
    plan,
    invoice,
    ofKind(entries, 'payment'),
    refunds,
  );
  await takeFrom(
    plan,
    ofKind(listed, 'payment').filter(({ documentId }) => !documentId),
    excess,
  );
  for (const row of ofKind(own, 'refund').slice(0, 1))
    await addRow(plan, { ...row, amount: lifted - known }, 'listed');
  for (const entry of ofKind(entries, 'credit')) {
    const replaced = Math.min(credits, entry.amount);
    credits -= replaced;
    // A list that gives only a balance cannot tell a credit from a payment.
    await replace(
      'payment',
      entry.amount -
        (entry.counted ? replaced : plan.balanceOf(invoice).outstanding),
    );
    const amount = Math.min(entry.amount, plan.balanceOf(invoice).outstanding);
    await record(plan, { ...entry, amount }, invoice);
    await hold(plan, entry, entry.amount - amount);
  }
}

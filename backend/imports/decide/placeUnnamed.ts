import { later } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { isAwaitingPayment } from '@pbm/shared/rules/documents/invoiceBalance';
import { LeftOut } from '../Findings';
import { listedOn, takeFrom } from './listedAmounts';
import {
  hold,
  ofKind,
  placeOnInvoice,
  placeRefund,
  record,
  type Money,
} from './placeOnInvoice';
import type { Plan } from './Plan';
import { invoicesFor } from './writeInvoice';

/** Puts an entry in the place of listed amounts, on their invoices, and gives what is left of it. */
export async function replaceListed(
  plan: Plan,
  entry: Money,
  listed: Payment[],
): Promise<Milli> {
  let left = entry.amount;
  // A list that gives only balances shows a credit that it counts as paid.
  const asPaid = entry.counted ? ofKind(listed, 'payment') : [];
  for (const { id } of [...ofKind(listed, entry.kind), ...asPaid]) {
    if (left === 0) break;
    const row = plan.records.get('payments', id);
    if (!row) continue;
    const part = { ...entry, amount: Math.min(left, row.amount) };
    const invoice = plan.records.get('documents', row.documentId);
    if (invoice) {
      const refunds = ofKind(listedOn(plan, invoice.id), 'refund');
      await placeOnInvoice(
        plan,
        invoice,
        [part],
        [...new Set([row, ...refunds])],
      );
    } else {
      await record(plan, part);
      await takeFrom(plan, [row], part.amount);
    }
    left -= part.amount;
  }
  return left;
}

/** A balance brought forward is paid first, then what was imported, then what was made here. */
const turnOf = ({ broughtForward, importId }: BillingDocument): number =>
  broughtForward ? 0 : importId ? 1 : 2;

/**
 * Places one customer's entries that name no invoice. Each replaces the `listed` amounts, then pays
 * what is open, oldest first, and is held if nothing is left to pay.
 */
export async function placeUnnamed(
  plan: Plan,
  customerId: string,
  entries: Money[],
  listed: Payment[],
): Promise<void> {
  const open = invoicesFor(plan, customerId)
    .filter(isAwaitingPayment)
    .sort((a, b) => turnOf(a) - turnOf(b));
  const balanceDay = [
    { id: customerId },
    ...plan.records.list('customers', customerId),
  ]
    .map(({ id }) => plan.memory.balanceDays.get(id) ?? '')
    .reduce(later);
  const listedAsHeld = listed.filter(({ documentId }) => !documentId);

  async function place(entry: Money): Promise<void> {
    let left = await replaceListed(
      plan,
      entry,
      entry.held ? listedAsHeld : listed,
    );
    if (left === 0) return;
    if (entry.kind === 'refund')
      return placeRefund(plan, { ...entry, amount: left });
    if (entry.kind === 'tip') return record(plan, { ...entry, amount: left });
    if (entry.held) return hold(plan, entry, left);
    const day = entry.date ?? plan.occasion.today;
    while (open[0] && plan.balanceOf(open[0]).outstanding === 0) open.shift();
    for (const invoice of entry.counted ? [] : open) {
      // What was paid before an opening balance is in it, and no invoice made here is paid before its day.
      if (
        invoice.broughtForward
          ? day <= invoice.issueDate
          : !invoice.importId && day < invoice.issueDate
      )
        continue;
      const amount = Math.min(left, plan.balanceOf(invoice).outstanding);
      await record(plan, { ...entry, amount }, invoice);
      left -= amount;
      if (left === 0) return;
    }
    if (!entry.counted && day > balanceDay) return hold(plan, entry, left);
    const reason = entry.counted
      ? 'It was used on an invoice that is not here.'
      : 'The customer’s balance brought forward counts it already. To list it, import their invoices first.';
    if (left === entry.amount) throw new LeftOut(reason);
    plan.findings.notice(entry.row, `a part is left out. ${reason}`);
  }

  const isRefund = ({ kind }: Money): number => Number(kind === 'refund');
  for (const entry of entries.toSorted((a, b) => isRefund(a) - isRefund(b))) {
    // A tip or refund in the row of a payment is left out with it.
    if (!plan.findings.isLeftOut(entry.row))
      await plan.take([entry], () => place(entry));
  }
}

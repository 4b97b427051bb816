import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { MoneyEntry } from '../read/entries';
import type { CustomerMoney } from './CustomerMoney';
import type { OpenInvoice } from './OpenInvoice';

export const sumOfKind = (
  entries: MoneyEntry[],
  kind: MoneyEntry['kind'],
): Milli => sumBy(entries, (entry) => (entry.kind === kind ? entry.amount : 0));

/**
 * Records the refunds, and says how much of the payments they cancel. A list of invoices shows
 * what was paid less what was refunded, so only the rest of the payments replaces that.
 */
function placeRefunds(
  money: CustomerMoney,
  target: OpenInvoice,
  entries: MoneyEntry[],
): Milli {
  const incoming = sumOfKind(entries, 'payment');
  const standIn = target.payments.amount;
  let cancelled = 0;
  for (const entry of entries) {
    if (entry.kind !== 'refund') continue;
    const { amount } = entry;
    const known = Math.min(amount, target.refunds.amount);
    const credited =
      known > 0 || (entry.credited ?? !(standIn > 0 && incoming > standIn));
    const fits =
      amount - known <= target.paid + Math.max(0, incoming - standIn) &&
      (!credited ||
        amount - known <=
          target.paid + target.outstanding + target.credits.amount);
    if (!fits) {
      money.unplacedRefunds.push(entry);
      continue;
    }
    target.replaceRefunds(known);
    cancelled += credited ? target.replaceCredits(amount - known) : amount;
    money.add(entry, amount, target, { credited });
  }
  return cancelled;
}

/** Puts the entries that name one invoice on it. What does not fit is held. */
export function placeOnInvoice(
  money: CustomerMoney,
  target: OpenInvoice,
  entries: MoneyEntry[],
): void {
  const { plan } = money;
  if (target.invoice.status === 'void') {
    const isEven =
      sumOfKind(entries, 'payment') === sumOfKind(entries, 'refund');
    for (const entry of entries) {
      if (isEven)
        money.add(entry, entry.amount, target, {
          credited: entry.credited ?? false,
        });
      else plan.skip(entry, `Invoice ${entry.invoiceNumber} is void.`);
    }
    return;
  }

  let cancelled = placeRefunds(money, target, entries);
  for (const entry of entries.filter(({ kind }) => kind === 'payment')) {
    const offset = Math.min(cancelled, entry.amount);
    cancelled -= offset;
    target.replacePayments(entry.amount - offset, entry.date ?? undefined);
    // Two files may date one payment differently. That is likelier than paying a settled invoice again.
    target.replacePayments(Math.max(0, entry.amount - target.outstanding));
    const fits = Math.min(entry.amount, target.outstanding);
    // Held money that this account never had counts as money with no date.
    const lacksHeld = entry.fromHeld && fits > money.held;
    money.add(
      entry,
      fits,
      target,
      lacksHeld ? { fromHeld: false, undated: true } : {},
    );
    if (fits === entry.amount || entry.fromHeld) continue;
    money.hold(entry, entry.amount - fits);
    plan.notices.add(
      'more was paid than its invoice had left, and the rest is held for the customer.',
      entry.row,
    );
  }
  for (const entry of entries.filter(({ kind }) => kind === 'credit')) {
    target.replaceCredits(entry.amount);
    // A list that gives only a balance cannot tell a credit from a payment.
    target.replacePayments(
      Math.min(entry.amount - target.outstanding, target.paid),
    );
    const fits = Math.min(entry.amount, target.outstanding);
    money.add(entry, fits, target);
    if (fits < entry.amount) money.hold(entry, entry.amount - fits);
  }
}

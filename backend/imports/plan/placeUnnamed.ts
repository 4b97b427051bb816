import { addDays } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { MoneyEntry } from '../read/entries';
import type { CustomerMoney } from './CustomerMoney';
import type { OpenInvoice } from './OpenInvoice';

/** A list of payments may date money this much later than the list of invoices does. */
export const CLEARING_DAYS = 7;

/** Invoices, oldest first. One that has no room for an entry has none for those after it. */
class Queue {
  private next = 0;
  private readonly money: CustomerMoney;
  private readonly invoices: OpenInvoice[];

  constructor(money: CustomerMoney, invoices: OpenInvoice[]) {
    this.money = money;
    this.invoices = invoices;
  }

  /** Spreads `amount` of an entry over the room that `roomIn` finds or makes, and gives what is left. */
  spread(
    entry: MoneyEntry,
    amount: Milli,
    roomIn: (target: OpenInvoice, wanted: Milli) => Milli | 'notYet',
  ): Milli {
    let left = amount;
    for (
      let target = this.invoices[this.next];
      target && left > 0;
      target = this.invoices[this.next]
    ) {
      const room = roomIn(target, left);
      if (room === 'notYet') break;
      this.money.add(entry, Math.min(room, left), target);
      if (room < left) this.next += 1;
      left -= Math.min(room, left);
    }
    return left;
  }
}

function placeRefund(money: CustomerMoney, entry: MoneyEntry): void {
  if (entry.amount <= money.held) {
    money.add(entry, entry.amount, null);
    return;
  }
  const target = entry.held
    ? undefined
    : money.invoices.findLast(({ paid }) => paid >= entry.amount);
  if (target)
    money.add(entry, entry.amount, target, {
      credited: entry.credited ?? true,
    });
  else
    money.plan.skip(
      entry,
      'More would be refunded than this customer has paid.',
    );
}

/**
 * Places one customer's entries that name no invoice, in the order of their dates. Each replaces
 * money that had no date, then pays what is open, and is held if there is nothing left to pay.
 */
export function placeUnnamed(
  money: CustomerMoney,
  entries: MoneyEntry[],
): void {
  const { plan, invoices } = money;
  const queueOf = (
    wanted: (invoice: OpenInvoice['invoice']) => unknown,
  ): Queue =>
    new Queue(
      money,
      invoices.filter(({ invoice }) => wanted(invoice)),
    );
  const [withCredits, withPayments] = [queueOf(Boolean), queueOf(Boolean)];
  const justSettled = queueOf(Boolean);
  const balances = queueOf((each) => each.broughtForward);
  const imported = queueOf((each) => each.importId && !each.broughtForward);
  const own = queueOf((each) => !each.importId);

  for (const entry of entries) {
    if (entry.kind === 'refund') continue;
    const day = entry.date ?? plan.today;
    const isCredit = entry.kind === 'credit';
    let left = entry.amount;
    if (isCredit)
      left = withCredits.spread(entry, left, (target, wanted) =>
        target.replaceCredits(wanted),
      );
    if (!isCredit || entry.counted) {
      left = withPayments.spread(entry, left, (target, wanted) =>
        target.replacePayments(
          isCredit ? Math.min(wanted, target.paid) : wanted,
          isCredit ? undefined : day,
        ),
      );
    }
    if (entry.counted) {
      if (left > 0 && (left < entry.amount || !isCredit))
        plan.notices.add(
          'what went to invoices that are not here is left out.',
          entry.row,
        );
      else if (left > 0)
        plan.skip(entry, 'It was used on an invoice that is not here.');
      continue;
    }
    // What was paid before an opening balance is in it, and no invoice made here is paid before its day.
    left = balances.spread(entry, left, ({ invoice, outstanding }) =>
      invoice.issueDate < day ? outstanding : 'notYet',
    );
    left = imported.spread(entry, left, ({ outstanding }) => outstanding);
    left = own.spread(entry, left, ({ invoice, outstanding }) =>
      invoice.issueDate <= day ? outstanding : 'notYet',
    );
    if (!isCredit) {
      left = justSettled.spread(entry, left, (target, wanted) =>
        target.replacePayments(wanted, addDays(day, -CLEARING_DAYS)),
      );
    }
    if (left === 0) continue;

    const isInBalance = day <= money.balanceDay;
    const row = money.hold(
      entry,
      isInBalance ? Math.min(left, money.undatedHeld.amount) : left,
    );
    if (!isInBalance) {
      plan.notices.add(
        'no invoice is left to take this money, so it is held for the customer.',
        entry.row,
      );
    } else if (!money.rowsOf.has(entry)) {
      plan.skip(
        entry,
        'The customer’s balance brought forward counts it already. To list it, import their invoices first.',
      );
    } else if (left > (row?.amount ?? 0)) {
      plan.notices.add(
        'part of this is left out, since the balance brought forward counts it already.',
        entry.row,
      );
    }
  }
  for (const entry of [...money.unplacedRefunds, ...entries]) {
    if (entry.kind === 'refund') placeRefund(money, entry);
  }
}

import { compareText } from '@pbm/shared/helpers/dates/day';
import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { fitPrice } from './fitPrice';
import type { ImportPlan } from './ImportPlan';
import { completedKey } from './InvoiceBook';
import { balanceFacts, isIssuedBy } from './openingBalances';
import { Replaceable } from './Replaceable';

const sumOf = (rows: Payment[]): Milli => sumBy(rows, ({ amount }) => amount);

/** Takes out of an opening balance what the invoices of this import now explain. `added` is oldest first. */
function reduceBalance(
  plan: ImportPlan,
  balance: BillingDocument,
  added: Set<BillingDocument>,
  isPaidStated: boolean,
): void {
  const { customerId, issueDate: day } = balance;
  const rowsOf = rowsByInvoice(plan.payments.ofCustomer(customerId));
  const own = rowsOf.get(balance.id) ?? [];
  const paymentsThat = (
    rows: Payment[],
    wanted: (row: Payment) => unknown,
  ): Replaceable =>
    new Replaceable(
      plan,
      rows.filter((row) => row.kind === 'payment' && wanted(row)),
    );
  const isEarlier = (row: Payment): boolean =>
    row.importId !== null && row.date <= day;
  const paidUndated = paymentsThat(own, (row) => row.undated);
  const paidBefore = paymentsThat(own, (row) => !row.undated && isEarlier(row));
  const paidSince = paymentsThat(own, (row) => !row.undated && !isEarlier(row));
  let { total } = balance;
  let { outstanding, paid } = invoiceBalance(balance, own);

  // Money pays the oldest first, so what is still owed is the newest invoices'.
  const covered = [...added]
    .filter((invoice) => isIssuedBy(invoice, day))
    .reverse()
    .map((invoice) => {
      const rows = rowsOf.get(invoice.id) ?? [];
      const byThen = rows.filter((row) => row.date <= day);
      const then = invoiceBalance(invoice, byThen);
      // The balance was raised by the money that was held then, which this invoice has now used.
      const claimed = sumOf(byThen.filter(({ id }) => plan.claimed.has(id)));
      const owed = Math.min(Math.max(0, then.outstanding), outstanding);
      const explained = Math.min(owed + claimed, outstanding);
      outstanding -= explained;
      total -= explained;
      const room = invoiceBalance(invoice, rows).outstanding - owed;
      return {
        invoice,
        byThen,
        explained,
        room,
        paidThen: then.paid - claimed,
      };
    })
    .reverse();

  for (const { invoice, byThen, explained, room, paidThen } of covered) {
    const move = (from: Replaceable, wanted: Milli): Milli => {
      const parts = from.takeParts(Math.min(wanted, paid));
      for (const part of parts)
        plan.addPayment({ ...part, documentId: invoice.id });
      paid -= sumOf(parts);
      return sumOf(parts);
    };
    const before = paid;
    // Where both show a payment, the one with its own date stays.
    const listed = paymentsThat(
      byThen,
      (row) =>
        row.importId === plan.id && (row.undated || plan.isProvisional(row)),
    );
    const dated = listed.take(
      move(paidBefore, Math.min(listed.amount, paidThen)),
    );
    paid -= paidUndated.take(Math.min(paidThen - dated, paid));
    // What else was paid on the balance belongs to the invoice that it stood for.
    let left = room;
    const unlisted = isPaidStated ? [] : [paidUndated];
    for (const from of [paidBefore, ...unlisted, paidSince])
      left -= move(from, left);
    total -= before - paid;
    if (explained > 0 || paid < before) added.delete(invoice);
  }
  if (total === balance.total) return;
  if (total === 0 && !own.some(({ id }) => plan.payments.get(id)))
    plan.documents.remove(balance);
  else
    plan.documents.put({
      ...balance,
      ...fitPrice(plan, balanceFacts(0, total, day)),
    });
}

/** `isPaidStated` is true where the file says what was paid on its invoices, which a balance then does not overrule. */
export function* reduceBalances(
  plan: ImportPlan,
  isPaidStated: boolean,
): Generator<void> {
  const remembered = new Set(plan.memory.entries);
  const invoices = plan.documents
    .written()
    .filter(
      (each) =>
        !each.broughtForward &&
        (each.importId === plan.id || remembered.has(completedKey(each))),
    );
  for (const [customerId, own] of groupBy(
    invoices,
    (each) => each.customerId,
  )) {
    const added = new Set(
      own.sort((a, b) => compareText(a.issueDate, b.issueDate)),
    );
    for (const each of plan.documents.ofCustomer(customerId)) {
      if (
        each.broughtForward &&
        each.importId !== plan.id &&
        isLiveInvoice(each)
      )
        reduceBalance(plan, each, added, isPaidStated);
    }
    yield;
  }
}

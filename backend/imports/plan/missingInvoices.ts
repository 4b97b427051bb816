import { compareText } from '@pbm/shared/helpers/dates/day';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { amountPaid } from '@pbm/shared/rules/payments/rowFigures';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { MoneyEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import {
  bareInvoice,
  isKnownByPayments,
  isFromList,
  looseKey,
  type InvoiceBook,
} from './InvoiceBook';
import { invoicesListedEarlier } from './otherNumbers';
import { sumOfKind } from './placeOnInvoice';

/** The entries that name an invoice, by its number. */
export const byInvoiceNumber = (
  entries: MoneyEntry[],
): Map<string, MoneyEntry[]> =>
  groupBy(
    entries.filter(
      ({ kind, held, invoiceNumber }) =>
        invoiceNumber && kind !== 'tip' && !held,
    ),
    ({ invoiceNumber }) => invoiceNumber.toLowerCase(),
  );

/** What an invoice came to, if these are all its entries and it was settled. */
const settledBy = (entries: MoneyEntry[]): number =>
  sumOfKind(entries, 'payment') +
  sumOfKind(entries, 'credit') -
  sumBy(entries, ({ kind, credited, amount }) =>
    kind === 'refund' && credited === false ? amount : 0,
  );

/** Makes or raises the invoice for payments that name one which no file has listed. */
function inferInvoice(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: MoneyEntry[],
): void {
  const [first] = entries;
  if (!first) return;
  const current = book.find(first.invoiceNumber, customerId);
  const total = (current?.total ?? 0) + Math.max(0, settledBy(entries));
  const day =
    [current?.issueDate, first.date]
      .flatMap((each) => each ?? [])
      .sort(compareText)[0] ?? plan.today;
  const invoice = book.write(
    customerId,
    {
      ...bareInvoice(first.row, total, day),
      number: current?.number ?? first.invoiceNumber,
      title: current?.orderTitle ?? first.title,
      tax: (current?.tax ?? 0) + sumBy(entries, ({ tax }) => tax),
    },
    current,
  );
  plan.markProvisional(invoice);
  plan.notices.add(
    'its invoice is not here, so one is made for what was paid. A list of invoices can complete it later.',
    first.row,
  );
}

/** A customer's invoices from earlier lists, whose numbers are not among these entries. */
export function unnamedInvoices(
  plan: ImportPlan,
  customerId: string,
  entries: MoneyEntry[],
): BillingDocument[] {
  const named = new Set(entries.map((each) => looseKey(each.invoiceNumber)));
  return plan.documents
    .ofCustomer(customerId)
    .filter(
      (each) =>
        isFromList(plan, each) &&
        isLiveInvoice(each) &&
        each.status !== 'draft' &&
        !named.has(looseKey(each.number ?? '')),
    );
}

/** Finds or makes an invoice for entries whose number no list has given. Those in doubt come back, with the reason. */
export function settleMissingInvoices(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: MoneyEntry[],
  unnamed: BillingDocument[],
): Map<MoneyEntry, string> {
  const groups = [...byInvoiceNumber(entries)];
  const invoiceOf = (number: string): BillingDocument | undefined =>
    book.find(number, customerId);
  const doubts = invoicesListedEarlier(
    plan,
    book,
    unnamed,
    groups.flatMap(([number, group]) => (invoiceOf(number) ? [] : [group])),
  );
  // Money that has no date may be these payments, also where it does not tell their invoice.
  const undated = plan.payments
    .ofCustomer(customerId)
    .filter((row) => row.undated);
  // Up to a balance's day, a payment that finds none of it left is not taken, so those without a number come first.
  const balanceDay = plan.balanceDayOf(customerId);
  const inBalance = entries.filter(
    ({ invoiceNumber, date }) =>
      !invoiceNumber && (date ?? plan.today) <= balanceDay,
  );
  let unclaimed =
    sumBy(undated, amountPaid) -
    sumOfKind(inBalance, 'payment') -
    sumBy(groups, ([number, group]) =>
      invoiceOf(number) ? sumOfKind(group, 'payment') : 0,
    );
  const inDoubt = new Map<MoneyEntry, string>();
  for (const [number, group] of groups) {
    const invoice = invoiceOf(number);
    if (invoice && !isKnownByPayments(plan, invoice)) continue;
    const paid = sumOfKind(group, 'payment');
    const doubt = doubts.get(group);
    if (paid === 0 && sumOfKind(group, 'credit') === 0 && !doubt) continue;
    const firstDay = group[0]?.date ?? '';
    const isNewMoney =
      firstDay > balanceDay && book.listed.endBefore(number, firstDay);
    if (!invoice && !isNewMoney && paid <= unclaimed) unclaimed -= paid;
    else if (doubt) for (const entry of group) inDoubt.set(entry, doubt);
    else inferInvoice(plan, book, customerId, group);
  }
  return inDoubt;
}

import { compareText } from '@pbm/shared/dates/day';
import { groupBy } from '@pbm/shared/lists/groupBy';
import { sumBy } from '@pbm/shared/money/amount';
import { amountPaid } from '@pbm/shared/payments/rowFigures';
import type { MoneyEntry } from '../read/entries';
import { nameKey, type CustomerMatcher } from './CustomerMatcher';
import { CustomerMoney } from './CustomerMoney';
import type { ImportPlan } from './ImportPlan';
import {
  bareInvoice,
  isKnownByPayments,
  type InvoiceBook,
} from './InvoiceBook';
import { placeOnInvoice, sumOfKind } from './placeOnInvoice';
import { placeUnnamed } from './placeUnnamed';
import { recordedAlready } from './recordedAlready';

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

function placeForCustomer(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: MoneyEntry[],
): CustomerMoney {
  const onInvoices = entries.filter(
    ({ kind, held }) => kind !== 'tip' && !held,
  );
  const groups = [
    ...groupBy(onInvoices, ({ invoiceNumber }) => invoiceNumber.toLowerCase()),
  ];
  const invoiceOf = (number: string): ReturnType<InvoiceBook['find']> =>
    number ? book.find(number, customerId) : undefined;
  // An invoice may be here under another number. Its payments then replace money that has no date.
  const undated = plan.payments
    .ofCustomer(customerId)
    .filter((row) => row.undated);
  let unclaimed =
    sumBy(undated, amountPaid) -
    sumBy(groups, ([number, group]) =>
      invoiceOf(number) ? sumOfKind(group, 'payment') : 0,
    );
  for (const [number, group] of groups) {
    const invoice = invoiceOf(number);
    if (!number || (invoice && !isKnownByPayments(plan, invoice))) continue;
    const paid = sumOfKind(group, 'payment');
    if (paid === 0 && sumOfKind(group, 'credit') === 0) continue;
    if (!invoice && paid <= unclaimed) unclaimed -= paid;
    else inferInvoice(plan, book, customerId, group);
  }

  const money = new CustomerMoney(plan, customerId);
  for (const entry of entries) {
    if (entry.kind === 'tip') money.add(entry, entry.amount, null);
    else if (entry.held && entry.kind !== 'refund')
      money.hold(entry, entry.amount);
  }
  for (const [number, group] of groups) {
    const invoice = invoiceOf(number);
    if (invoice) placeOnInvoice(money, money.open(invoice), group);
  }
  placeUnnamed(
    money,
    entries.filter(
      ({ kind, held, invoiceNumber }) =>
        kind !== 'tip' &&
        (held ? kind === 'refund' : !invoiceOf(invoiceNumber)),
    ),
  );
  return money;
}

/** Rows that came as one sum share a transfer, so that they read as one entry. */
function joinTransfers({ plan, rowsOf }: CustomerMoney): void {
  const sums = groupBy(rowsOf, ([entry]) =>
    entry.transfer ? `${entry.transfer} ${entry.date}` : entry,
  );
  for (const sum of sums.values()) {
    const rows = sum
      .flatMap(([, each]) => each)
      .flatMap(({ id }) => plan.payments.get(id) ?? []);
    if (rows.length < 2) continue;
    const transferId = plan.newId();
    for (const row of rows) plan.payments.put({ ...row, transferId });
  }
}

/** Whose an entry is, or null if it is left out. */
function ownerOf(
  plan: ImportPlan,
  book: InvoiceBook,
  matcher: CustomerMatcher,
  entry: MoneyEntry,
): string | null {
  const { person, invoiceNumber } = entry;
  const named = person && matcher.idOf(person);
  const invoice = invoiceNumber
    ? book.find(invoiceNumber, named ?? '')
    : undefined;
  if (!invoice) {
    if (!named)
      plan.skip(
        entry,
        `It names no customer, and invoice ${invoiceNumber} is not here.`,
      );
    return named;
  }
  if (
    invoice.kind === 'invoice' &&
    (named ?? invoice.customerId) === invoice.customerId
  )
    return invoice.customerId;
  plan.skip(entry, book.describeClash(invoice));
  return null;
}

/** A payment that names several invoices does not say how much each got, so it goes to the oldest. */
function withOneInvoice(
  plan: ImportPlan,
  book: InvoiceBook,
  entry: MoneyEntry,
): MoneyEntry {
  const { person, invoiceNumber } = entry;
  if (
    !person ||
    !/\d\s*(?:[,;&+]|and)\s*\S*\d/.test(invoiceNumber) ||
    book.find(invoiceNumber)
  )
    return entry;
  plan.notices.add(
    'it names several invoices, so it goes to the customer’s oldest first.',
    entry.row,
  );
  return { ...entry, invoiceNumber: '' };
}

/** Adds a file's payments, refunds, credits and tips, one customer at a time. */
export function* planMoney(
  plan: ImportPlan,
  book: InvoiceBook,
  matcher: CustomerMatcher,
  entries: MoneyEntry[],
): Generator<void> {
  const byDate = entries
    .map((each) => withOneInvoice(plan, book, each))
    .sort((a, b) => compareText(a.date ?? '', b.date ?? ''));
  for (const [customerId, all] of groupBy(byDate, (entry) =>
    ownerOf(plan, book, matcher, entry),
  )) {
    if (!customerId) continue;
    const isRecorded = recordedAlready(plan, book, customerId);
    const keys = new Map<MoneyEntry, string>();
    for (const entry of all) {
      const { person, date, kind, amount, invoiceNumber } = entry;
      const key = plan.identify(
        nameKey(person?.name ?? ''),
        date,
        kind,
        amount,
        invoiceNumber,
      );
      // The number may have gone to another customer's payments earlier in this file.
      const taken = book.find(entry.invoiceNumber);
      if (isRecorded(entry) || plan.wasImported(key))
        plan.skip(entry, 'It is here already.');
      else if (taken && taken.customerId !== customerId)
        plan.skip(entry, book.describeClash(taken));
      else keys.set(entry, key);
    }
    const money = placeForCustomer(plan, book, customerId, [...keys.keys()]);
    joinTransfers(money);
    for (const [entry, key] of keys)
      if (money.rowsOf.has(entry)) plan.remember(key);
    yield;
  }
}

import { compareText } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { MoneyEntry } from '../read/entries';
import type { CustomerMatcher } from './CustomerMatcher';
import { CustomerMoney } from './CustomerMoney';
import type { ImportPlan } from './ImportPlan';
import type { InvoiceBook } from './InvoiceBook';
import {
  byInvoiceNumber,
  settleMissingInvoices,
  unnamedInvoices,
} from './missingInvoices';
import { MOST_ROUNDS } from './pairByMoney';
import { nameKey } from './personKeys';
import { placeOnInvoice } from './placeOnInvoice';
import { placeUnnamed } from './placeUnnamed';
import { recordedAlready } from './recordedAlready';

function placeForCustomer(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: MoneyEntry[],
): CustomerMoney {
  const invoiceOf = (number: string): ReturnType<InvoiceBook['find']> =>
    number ? book.find(number, customerId) : undefined;
  const money = new CustomerMoney(plan, customerId);
  for (const entry of entries) {
    if (entry.kind === 'tip') money.add(entry, entry.amount, null);
    else if (entry.held && entry.kind !== 'refund')
      money.hold(entry, entry.amount);
  }
  for (const [number, group] of byInvoiceNumber(entries)) {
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
    const unnamed = unnamedInvoices(plan, customerId, all);
    // Once the other rows have paid an invoice, those that might have been its own are in doubt no more.
    let entries = [...keys.keys()];
    for (let round = 1; entries.length > 0; round++) {
      const inDoubt = settleMissingInvoices(
        plan,
        book,
        customerId,
        entries,
        unnamed,
      );
      const isLast = inDoubt.size === entries.length || round === MOST_ROUNDS;
      if (isLast)
        for (const [entry, reason] of inDoubt) plan.skip(entry, reason);
      const money = placeForCustomer(
        plan,
        book,
        customerId,
        entries.filter((each) => !inDoubt.has(each)),
      );
      joinTransfers(money);
      for (const [entry, key] of keys)
        if (money.rowsOf.has(entry)) plan.remember(key);
      entries = entries.filter((each) => !isLast && inDoubt.has(each));
    }
    yield;
  }
}

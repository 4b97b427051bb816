import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { InvoiceEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import { isKnownByPayments, type InvoiceBook } from './InvoiceBook';
import { invoicesPaidEarlier } from './otherNumbers';
import { nameKey } from './personKeys';

/** Only this many invoices of one day and total are compared, so that time grows with the rows alone. */
const MOST_ALIKE = 50;

/** The document with an entry's number. 5 is 000005 too, but only where nothing else tells them apart. */
export function sameInvoice(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  { number, issueDate, total }: InvoiceEntry,
): BillingDocument | undefined {
  const found = number ? book.find(number, customerId) : undefined;
  if (!found || found === book.find(number)) return found;
  const isAlike = found.issueDate === issueDate && found.total === total;
  return found.importId !== plan.id &&
    (isAlike || isKnownByPayments(plan, found))
    ? found
    : undefined;
}

/** A customer's invoices whose numbers are not among these entries. */
function unlistedInvoices(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: InvoiceEntry[],
): BillingDocument[] {
  const stored = plan.documents.ofCustomer(customerId);
  if (stored.length === 0) return [];
  const listed = new Set(
    entries.map((each) => sameInvoice(plan, book, customerId, each)),
  );
  return stored.filter(
    (each) =>
      each.kind === 'invoice' && !each.broughtForward && !listed.has(each),
  );
}

/**
 * Where an entry or a stored invoice came without a number, the same day and total make them one.
 * Each invoice answers for one entry.
 */
function unnumberedTwins(
  unlisted: BillingDocument[],
): (entry: InvoiceEntry) => BillingDocument | undefined {
  const alike = groupBy(
    unlisted.filter(({ status }) => status !== 'void'),
    ({ issueDate, total }) => `${issueDate} ${total}`,
  );
  return ({ number, issueDate, total, title, stage }) => {
    const candidates = alike.get(`${issueDate} ${total}`) ?? [];
    const at = candidates
      .slice(0, MOST_ALIKE)
      .findIndex(
        (each) =>
          stage !== 'void' &&
          (!number || each.number?.startsWith('IMP-')) &&
          (!title || !each.orderTitle || title === each.orderTitle),
      );
    return at < 0 ? undefined : candidates.splice(at, 1)[0];
  };
}

interface ComparedEntry {
  entry: InvoiceEntry;
  /** Its fingerprint. */
  key: string;
  /** The invoice that its payments made under another number. */
  paidEarlier?: BillingDocument;
  /** Why it may not be added, though no document has its number. */
  whyNotNew?: string;
}

/** Looks for each of a customer's entries among what is here under no number, or under another. */
export function compareWithStored(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: InvoiceEntry[],
): ComparedEntry[] {
  const unlisted = unlistedInvoices(plan, book, customerId, entries);
  const takeTwin = unnumberedTwins(unlisted);
  const twins = new Set<BillingDocument | undefined>();
  const compared = entries.map((entry) => {
    const { number, person, issueDate, total, title } = entry;
    const key = plan.identify(
      'invoice',
      number.toLowerCase(),
      nameKey(person.name),
      ...(number ? [] : [issueDate, total, title]),
    );
    const isHere = sameInvoice(plan, book, customerId, entry) !== undefined;
    const twin = isHere ? undefined : takeTwin(entry);
    twins.add(twin);
    const whyNotNew = plan.wasImported(key)
      ? 'It was imported before.'
      : twin && `It is here already, as invoice ${twin.number}.`;
    return { entry, key, whyNotNew, isNew: !isHere && !whyNotNew };
  });
  const found = invoicesPaidEarlier(
    plan,
    book,
    unlisted.filter((each) => !twins.has(each)),
    compared.flatMap(({ entry, isNew }) => (isNew ? entry : [])),
  );
  return compared.map(({ entry, key, whyNotNew }) => ({
    entry,
    key,
    paidEarlier: found.get(entry)?.invoice,
    whyNotNew: whyNotNew ?? found.get(entry)?.doubt,
  }));
}

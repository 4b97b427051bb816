import { later, type Day } from '@pbm/shared/dates/day';
import { groupBy } from '@pbm/shared/lists/groupBy';
import type { BillingDocument } from '@pbm/shared/records/types';
import type { InvoiceEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import { isKnownByPayments, type InvoiceBook } from './InvoiceBook';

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
function unlisted(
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
export function unnumberedTwins(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: InvoiceEntry[],
): (entry: InvoiceEntry) => BillingDocument | undefined {
  const alike = groupBy(
    unlisted(plan, book, customerId, entries).filter(
      ({ status }) => status !== 'void',
    ),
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

/** The day of the latest invoice that was made for payments and that these entries do not complete, or empty text. */
export const lastUnlistedDay = (
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
  entries: InvoiceEntry[],
): Day =>
  unlisted(plan, book, customerId, entries)
    .filter((each) => isKnownByPayments(plan, each))
    .reduce((last, { issueDate }) => later(last, issueDate), '');

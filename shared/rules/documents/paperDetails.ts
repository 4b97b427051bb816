import { LIMITS } from '../../helpers/limits';
import { sumBy } from '../../helpers/money/amount';
import { byStart } from '../orders/firstShoot';
import {
  agreedTotal,
  amountInDoubt,
  invoicesOf,
  isClosed,
  unbilled,
} from '../orders/orderBilling';
import type { BillingDocument, Order, User } from '../../model/records/types';
import { countOf } from '../../helpers/countOf';
import { isLiveInvoice } from './invoiceBalance';
import { orderAsLines, withQuantity } from './orderAsLines';

export type PaperDetails = NonNullable<BillingDocument['issued']>;
export type PartDetails = NonNullable<PaperDetails['part']>;

// A reminder of the order, which must not outgrow the invoice that it stands beside.
const MOST_LISTED = 10;

function whatWasBought({ lines }: Order): string {
  const names = orderAsLines(lines).map(({ qty, description, contents }) =>
    contents
      ? `${description} (${contents.replaceAll('\n', ', ')})`
      : withQuantity(qty, description),
  );
  const listed = names
    .slice(0, MOST_LISTED)
    .filter(({ length }) => length < LIMITS.textLength / (MOST_LISTED + 1));
  const more = names.length - listed.length;
  return listed.concat(more > 0 ? countOf(more, 'more item') : []).join('\n');
}

// For the client, a draft is still to come.
const cameBefore = (
  other: BillingDocument,
  invoice: BillingDocument,
): boolean =>
  other.status !== 'draft' &&
  (!invoice.sentAt || (other.sentAt ?? other.createdAt) <= invoice.sentAt);

function partOf(
  invoice: BillingDocument,
  order: Order,
  documents: readonly BillingDocument[],
  user: User,
): PartDetails | null {
  const others = documents.filter(({ id }) => id !== invoice.id);
  const all = [...others, invoice];
  const agreed = agreedTotal(order, all, user);
  const wasInDoubt = amountInDoubt(order, documents, user) > 0;
  if (!isLiveInvoice(invoice) || agreed === null || wasInDoubt) return null;

  const earlier = invoicesOf(order, others).filter((each) =>
    cameBefore(each, invoice),
  );
  const toCome = unbilled(order, [...earlier, invoice], user);
  // Nothing more comes on an order that is closed.
  if (toCome > 0 && isClosed(order)) return null;
  // An invoice for the whole price needs no account of it, and one beyond the price has none that adds up.
  if (toCome < 0 || (toCome === 0 && earlier.length === 0)) return null;
  const billed = invoice.total + sumBy(earlier, ({ total }) => total);
  return {
    bought: whatWasBought(order),
    agreed: toCome === 0 ? billed : agreed,
    earlier: earlier.map(({ number, issueDate, total }) => ({
      number,
      issueDate,
      total,
    })),
  };
}

/** What a document's paper would take from the settings and its order today. `documents` are the order's. */
export function paperDetailsOf(
  document: BillingDocument,
  order: Order | undefined,
  documents: readonly BillingDocument[],
  user: User,
): PaperDetails {
  const { businessName, businessAddress, taxId, taxName } = user;
  return {
    businessName,
    businessAddress,
    taxId,
    taxName,
    shoots: [...(order?.events ?? [])]
      .sort(byStart)
      .map(({ type, startsAt, timeZone, location }) => ({
        type,
        startsAt,
        timeZone,
        location,
      })),
    part: order ? partOf(document, order, documents, user) : null,
  };
}

import { compareText } from '../../helpers/dates/day';
import { netAmount, withTax, type TaxTerms } from '../documents/documentTotal';
import { invoiceBalance, isLiveInvoice } from '../documents/invoiceBalance';
import { minorUnit, sumBy, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import { byCreation } from '../../helpers/recordOrder';
import type {
  BillingDocument,
  Order,
  Payment,
  User,
} from '../../model/records/types';

// `documents` and `payments` may hold other orders' records too. Every amount includes tax.

export type PricingDefaults = Pick<User, 'currency' | 'defaultTaxRate'>;

export interface OrderBilling {
  /** Null for an order without lines. */
  agreed: Milli | null;
  invoiced: Milli;
  credited: Milli;
  paid: Milli;
  outstanding: Milli;
  toInvoice: Milli;
  overInvoiced: Milli;
}

export const byIssue = (a: BillingDocument, b: BillingDocument): number =>
  compareText(a.issueDate, b.issueDate) || byCreation(a, b);

const bills = (document: BillingDocument, order: Order): boolean =>
  document.orderId === order.id && isLiveInvoice(document);

/** An order's invoices that are not void, oldest first. */
export const invoicesOf = (
  order: Order,
  documents: readonly BillingDocument[],
): BillingDocument[] =>
  documents.filter((each) => bills(each, order)).sort(byIssue);

/** Like `unbilled`, this runs for every order of a history, so it makes no list. */
function firstInvoiceOf(
  order: Order,
  documents: readonly BillingDocument[],
): BillingDocument | undefined {
  let first: BillingDocument | undefined;
  for (const each of documents) {
    if (bills(each, order) && (!first || byIssue(each, first) < 0))
      first = each;
  }
  return first;
}

/** An order's quotations that are open or accepted, oldest first. */
export const standingQuotations = (
  order: Order,
  documents: readonly BillingDocument[],
): BillingDocument[] =>
  documents
    .filter(({ orderId, kind }) => orderId === order.id && kind === 'quotation')
    .filter(({ status }) => status !== 'void' && status !== 'declined')
    .sort(byIssue);

export const taxTermsOf = (
  order: Order,
  documents: readonly BillingDocument[],
  user: PricingDefaults,
): TaxTerms => ({
  taxIncluded: order.taxIncluded,
  taxRate:
    order.taxRate ??
    firstInvoiceOf(order, documents)?.taxRate ??
    standingQuotations(order, documents).at(-1)?.taxRate ??
    user.defaultTaxRate,
});

export function agreedTotal(
  order: Order,
  documents: readonly BillingDocument[],
  user: PricingDefaults,
): Milli | null {
  if (order.lines.length === 0) return null;
  const terms = taxTermsOf(order, documents, user);
  return withTax(netAmount(order), terms, currencyDigits(user.currency)).total;
}

/** The gap that so many invoices can leave, since each rounds its own tax. */
export const roundingAllowed = (
  invoices: number,
  user: PricingDefaults,
): Milli => invoices * minorUnit(currencyDigits(user.currency));

/**
 * The agreed total less the invoices, whatever the order's status. Below 0 when more was invoiced.
 * `planned` is the total of one more invoice, which is not saved yet.
 */
export function unbilled(
  order: Order,
  documents: readonly BillingDocument[],
  user: PricingDefaults,
  planned?: Milli,
): Milli {
  const agreed = agreedTotal(order, documents, user);
  if (agreed === null) return 0;
  let gap = agreed - (planned ?? 0);
  let count = planned === undefined ? 0 : 1;
  for (const each of documents) {
    if (!bills(each, order)) continue;
    gap -= each.total;
    count++;
  }
  return gap === 0 || Math.abs(gap) <= roundingAllowed(count, user) ? 0 : gap;
}

export const isClosed = ({ status }: Order): boolean =>
  status === 'completed' || status === 'cancelled';

/** What a partly invoiced order from 0.1.0 would have left to invoice, if its owner confirmed the price. */
export const amountInDoubt = (
  order: Order,
  documents: readonly BillingDocument[],
  user: PricingDefaults,
): Milli =>
  order.priceConfirmed || isClosed(order) || !firstInvoiceOf(order, documents)
    ? 0
    : Math.max(0, unbilled(order, documents, user));

export const stillToInvoice = (
  order: Order,
  documents: readonly BillingDocument[],
  user: PricingDefaults,
): Milli =>
  isClosed(order) || amountInDoubt(order, documents, user) > 0
    ? 0
    : Math.max(0, unbilled(order, documents, user));

export function orderBilling(
  order: Order,
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
  user: PricingDefaults,
): OrderBilling {
  const invoices = invoicesOf(order, documents);
  const balances = invoices.map((invoice) =>
    invoiceBalance(
      invoice,
      payments.filter(({ documentId }) => documentId === invoice.id),
    ),
  );
  return {
    agreed: agreedTotal(order, documents, user),
    invoiced: sumBy(invoices, ({ total }) => total),
    credited: sumBy(balances, ({ credited }) => credited),
    paid: sumBy(balances, ({ paid }) => paid),
    outstanding: sumBy(balances, ({ outstanding }) => outstanding),
    toInvoice: stillToInvoice(order, documents, user),
    overInvoiced: Math.max(0, -unbilled(order, documents, user)),
  };
}

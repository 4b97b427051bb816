import { addDays, type Day } from '../../helpers/dates/day';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Pricing, RatedOrder } from '../orders/changePrice';
import { firstShootDay } from '../orders/firstShoot';
import { invoicesOf, roundingAllowed, unbilled } from '../orders/orderBilling';
import { ratedOrder, type OrderRecords } from '../orders/OrderRecords';
import type { DocumentKind } from '../../model/records/kinds';
import type { BillingDocument, BillTo } from '../../model/records/types';
import { isLiveInvoice } from './invoiceBalance';
import { orderAsLines } from './orderAsLines';
import { orderWithQuotation, type PriceEffect } from './quotations';

/** What the editor edits. */
export type DocumentContent = Pricing &
  Pick<
    BillingDocument,
    'issueDate' | 'dueDate' | 'instalments' | 'notes' | 'billTo'
  >;

/** What the editor opens with. */
export interface DocumentDraft {
  kind: DocumentKind;
  orderTitle: string;
  content: DocumentContent;
  /** The document that is edited, if it is not new. */
  existing?: BillingDocument;
  /** The quotation that is converted, and what it does to the price. */
  quotation?: BillingDocument;
  effect?: PriceEffect;
  /** Saving also books an order that is still an enquiry. */
  books?: boolean;
  /** What a new invoice is filled in with. Either can be billed in part instead. */
  covers?: 'whole' | 'rest';
}

export interface DraftRecords extends Omit<OrderRecords, 'order'> {
  /** Left out once the order is deleted. `documents` are then those that share its title. */
  order?: OrderRecords['order'];
}

export const withOrder = (records: DraftRecords): OrderRecords | null =>
  records.order ? { ...records, order: records.order } : null;

export const DAYS_UNTIL_DUE: Record<DocumentKind, number> = {
  invoice: 14,
  quotation: 30,
};

/** One line of `amount` with the tax in it, so that parts add up to the price exactly. */
export const partPricing = (
  { id, description }: { id: string; description: string },
  amount: Milli,
  taxRate: number,
): Pricing => ({
  lines: [{ id, description, qty: 1, unitPrice: amount, contents: '' }],
  discount: 0,
  taxRate,
  taxIncluded: true,
});

const balancePricing = (
  { newId }: DraftRecords,
  orderTitle: string,
  left: Milli,
  taxRate: number,
): Pricing =>
  partPricing(
    { id: newId(), description: `Balance: ${orderTitle}` },
    left,
    taxRate,
  );

const datesFrom = (
  today: Day,
  kind: DocumentKind,
): Pick<DocumentContent, 'issueDate' | 'dueDate'> => ({
  issueDate: today,
  dueDate: addDays(today, DAYS_UNTIL_DUE[kind]),
});

/** The order as the draft will leave it, before anything is typed. */
export const orderOfDraft = (
  records: OrderRecords,
  { quotation, effect }: Pick<DocumentDraft, 'quotation' | 'effect'>,
): RatedOrder =>
  quotation
    ? orderWithQuotation(records, quotation, effect)
    : ratedOrder(records);

export const draftOf = (existing: BillingDocument): DocumentDraft => ({
  kind: existing.kind,
  orderTitle: existing.orderTitle,
  content: existing,
  existing,
});

/** A new document for an order. After a first invoice, the next bills only what is left. */
export function draftForOrder(
  records: OrderRecords,
  kind: DocumentKind,
  billTo: BillTo,
  today: Day,
): DocumentDraft {
  const { documents, user } = records;
  const order = ratedOrder(records);
  const { title, discount, taxRate, taxIncluded } = order;
  const draft = (pricing: Pricing): DocumentDraft => ({
    kind,
    orderTitle: title,
    content: {
      ...pricing,
      ...datesFrom(today, kind),
      instalments: [],
      notes: '',
      billTo,
    },
  });
  const lines = orderAsLines(order.lines);
  const whole = draft({ lines, discount, taxRate, taxIncluded });
  if (kind === 'quotation' || lines.length === 0) return whole;
  if (invoicesOf(order, documents).length === 0) {
    return { ...whole, covers: 'whole' };
  }
  const left = unbilled(order, documents, user);
  return left > 0
    ? {
        ...draft(balancePricing(records, title, left, taxRate)),
        covers: 'rest',
      }
    : draft({ lines: [], discount: 0, taxRate, taxIncluded });
}

/** When the rest of a quotation's plan falls due: ahead of the shoot, if the instalments leave room. */
function dueAfterInstalments(
  { order }: DraftRecords,
  { instalments }: BillingDocument,
  usual: Day,
): Day {
  const last = instalments.at(-1)?.dueDate;
  if (!last) return usual;
  const shoot = order && firstShootDay(order);
  const beforeShoot = shoot && addDays(shoot, -DAYS_UNTIL_DUE.invoice);
  const rest =
    beforeShoot && beforeShoot > last
      ? beforeShoot
      : addDays(last, DAYS_UNTIL_DUE.invoice);
  return rest > usual ? rest : usual;
}

/** The invoice for a quotation. Where some of its price is invoiced already, it bills only what is left. */
export function draftFromQuotation(
  records: DraftRecords,
  quotation: BillingDocument,
  effect: PriceEffect | undefined,
  today: Day,
): DocumentDraft {
  const { documents, user } = records;
  const { lines, discount, taxRate, taxIncluded, total } = quotation;
  const found = withOrder(records);
  const invoices = documents.filter(isLiveInvoice);
  const left = found
    ? unbilled(orderOfDraft(found, { quotation, effect }), documents, user)
    : total - sumBy(invoices, (each) => each.total);
  const isRest =
    left > 0 && left < total - roundingAllowed(invoices.length + 1, user);
  const orderTitle = records.order?.title ?? quotation.orderTitle;
  const dates = datesFrom(today, 'invoice');
  return {
    kind: 'invoice',
    orderTitle,
    quotation,
    effect,
    books: quotation.status === 'accepted',
    covers: isRest ? 'rest' : 'whole',
    content: {
      ...(isRest
        ? balancePricing(records, orderTitle, left, taxRate)
        : { lines, discount, taxRate, taxIncluded }),
      ...dates,
      dueDate: dueAfterInstalments(records, quotation, dates.dueDate),
      instalments: instalmentsLeft(quotation, isRest ? total - left : 0),
      notes: quotation.notes,
      billTo: quotation.billTo,
    },
  };
}

/** A quotation's instalments, less the earliest `invoiced` of them. */
function instalmentsLeft(
  { instalments }: BillingDocument,
  invoiced: Milli,
): BillingDocument['instalments'] {
  let end = 0;
  return instalments.flatMap((each) => {
    end += each.amount;
    const amount = Math.min(each.amount, end - invoiced);
    return amount > 0 ? { ...each, amount } : [];
  });
}

import { addDays, later, type Day } from '../../helpers/dates/day';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { DocumentKind } from '../../model/records/kinds';
import type { BillingDocument } from '../../model/records/types';
import type { Pricing } from '../orders/changePrice';
import { firstShootDay } from '../orders/firstShoot';
import {
  byIssue,
  invoicesOf,
  roundingAllowed,
  unbilled,
} from '../orders/orderBilling';
import { ratedOrder, type OrderRecords } from '../orders/OrderRecords';
import { billToOf, payerToday, type Parties } from '../people/payers';
import {
  DAYS_UNTIL_DUE,
  orderAfter,
  partPricing,
  withOrder,
  type DocumentContent,
  type Composition,
  type ComposingRecords,
} from './composition';
import { isLiveInvoice } from './invoiceBalance';
import { savedTerms } from './letterhead';
import { orderAsLines } from './orderAsLines';
import { quotationInForce, type PriceEffect } from './quotations';

/** For whom a new document is made, and when. */
export interface Occasion {
  parties: Parties;
  today: Day;
}

/** All but the prices. The payer, reference and notes are those of `earlier`. */
const startingFrom = (
  earlier: BillingDocument | undefined,
  kind: DocumentKind,
  { user }: ComposingRecords,
  { parties, today }: Occasion,
): Omit<DocumentContent, keyof Pricing> => ({
  issueDate: today,
  dueDate: addDays(today, DAYS_UNTIL_DUE[kind]),
  instalments: [],
  terms: savedTerms(user, kind),
  notes: earlier?.notes ?? '',
  reference: earlier?.reference ?? null,
  billTo: earlier
    ? payerToday(earlier.billTo, parties)
    : billToOf(parties.customer),
});

const balancePricing = (
  { newId }: ComposingRecords,
  orderTitle: string,
  left: Milli,
  taxRate: number,
): Pricing =>
  partPricing(
    { id: newId(), description: `Balance: ${orderTitle}` },
    left,
    taxRate,
  );

/** When the rest of a quotation's plan falls due: ahead of the shoot, if the instalments leave room. */
function dueAfter(
  lastInstalment: Day,
  { order }: ComposingRecords,
  today: Day,
): Day {
  const days = DAYS_UNTIL_DUE.invoice;
  const shoot = order && firstShootDay(order);
  const beforeShoot = shoot && addDays(shoot, -days);
  const planned =
    beforeShoot && beforeShoot > lastInstalment
      ? beforeShoot
      : addDays(lastInstalment, days);
  return later(planned, addDays(today, days));
}

/** A quotation's plan for an invoice of `left`. What was invoiced before comes off the earliest instalments. */
function planCarriedOn(
  quotation: BillingDocument | undefined,
  left: Milli,
  records: ComposingRecords,
  today: Day,
): Partial<Pick<DocumentContent, 'instalments' | 'dueDate'>> {
  const last = quotation?.instalments.at(-1);
  if (!quotation || !last) return {};
  // `left` alone would not tell, once the order's price has risen.
  const converted = records.documents.find(
    (each) => each.sourceQuotationId === quotation.id && isLiveInvoice(each),
  );
  let reached = -Math.max(converted?.total ?? 0, quotation.total - left);
  const instalments = quotation.instalments.flatMap((each) => {
    reached += each.amount;
    const amount = Math.min(each.amount, reached);
    return amount > 0
      ? { ...each, amount, dueDate: later(each.dueDate, today) }
      : [];
  });
  return { instalments, dueDate: dueAfter(last.dueDate, records, today) };
}

/** A new document for an order. An invoice carries on from the one before, and bills only what is left. */
export function compositionForOrder(
  records: OrderRecords,
  kind: DocumentKind,
  occasion: Occasion,
): Composition {
  const { documents, user } = records;
  const order = ratedOrder(records);
  const { title: orderTitle, discount, taxRate, taxIncluded } = order;
  const whole = {
    lines: orderAsLines(order.lines),
    discount,
    taxRate,
    taxIncluded,
  };
  const latest = invoicesOf(order, documents).at(-1);
  const quotation = quotationInForce(records, occasion.today);
  const earlier = kind === 'invoice' ? (latest ?? quotation) : undefined;
  const content = {
    ...startingFrom(earlier, kind, records, occasion),
    ...whole,
  };
  if (kind === 'quotation' || order.lines.length === 0)
    return { kind, orderTitle, content };

  const left = unbilled(order, documents, user);
  if (latest && left <= 0)
    return {
      kind,
      orderTitle,
      content: { ...content, lines: [], discount: 0 },
    };
  return {
    kind,
    orderTitle,
    covers: latest ? 'rest' : 'whole',
    content: {
      ...content,
      ...(latest && balancePricing(records, orderTitle, left, taxRate)),
      ...planCarriedOn(quotation, left, records, occasion.today),
    },
  };
}

/** The invoice for a quotation. Where some of its price is invoiced already, it bills only what is left. */
export function compositionFromQuotation(
  records: ComposingRecords,
  quotation: BillingDocument,
  effect: PriceEffect | undefined,
  occasion: Occasion,
): Composition {
  const { documents, user } = records;
  const { lines, discount, taxRate, taxIncluded, total } = quotation;
  const found = withOrder(records);
  const invoices = documents.filter(isLiveInvoice);
  const left = found
    ? unbilled(orderAfter(found, { quotation, effect }), documents, user)
    : total - sumBy(invoices, (each) => each.total);
  const isRest =
    left > 0 && left < total - roundingAllowed(invoices.length + 1, user);
  const earlier = isRest ? invoices.sort(byIssue).at(-1) : quotation;
  const orderTitle = records.order?.title ?? quotation.orderTitle;
  return {
    kind: 'invoice',
    orderTitle,
    quotation,
    effect,
    covers: isRest ? 'rest' : 'whole',
    content: {
      ...startingFrom(earlier, 'invoice', records, occasion),
      ...(isRest
        ? balancePricing(records, orderTitle, left, taxRate)
        : { lines, discount, taxRate, taxIncluded }),
      ...planCarriedOn(
        quotation,
        isRest ? left : total,
        records,
        occasion.today,
      ),
    },
  };
}

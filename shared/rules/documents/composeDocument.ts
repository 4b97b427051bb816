import {
  HUNDRED_PERCENT,
  scaleAmount,
  type Milli,
  type MilliPercent,
} from '../../helpers/money/amount';
import {
  haveSameTax,
  type Pricing,
  type RatedOrder,
} from '../orders/changePrice';
import {
  invoicesOf,
  roundingAllowed,
  standingQuotations,
  unbilled,
} from '../orders/orderBilling';
import { toolsOf, type OrderRecords } from '../orders/OrderRecords';
import type { DocumentLine } from '../../model/records/types';
import {
  orderAfter,
  partPricing,
  withOrder,
  type Composition,
  type ComposingRecords,
} from './composition';
import { lineTotal, netAmount, priceOf, withTax } from './documentTotal';
import { withQuantity } from './orderAsLines';

/** A percentage of something, or an amount with tax. */
export type Share = { percent: MilliPercent } | { amount: Milli };

export const amountOf = (share: Share, whole: Milli, digits: number): Milli =>
  'amount' in share
    ? share.amount
    : scaleAmount(whole, share.percent, HUNDRED_PERCENT, digits);

/** The prices as they stand in the editor. With `part`, the lines and the discount are passed over. */
export interface EnteredPricing extends Omit<Pricing, 'taxIncluded'> {
  part?: Share & { id: string; description: string };
}

export interface Composed {
  pricing: Pricing;
  /** The order, with any new rate that this document gives it. Null once it is deleted. */
  order: RatedOrder | null;
  /** The lines that the draft did not open with. */
  added: Pricing;
}

const isFirstOfOrder = (
  { order, documents }: OrderRecords,
  { kind, existing }: Composition,
): boolean =>
  [
    ...invoicesOf(order, documents),
    ...(kind === 'quotation' ? standingQuotations(order, documents) : []),
  ].every(({ id }) => id === existing?.id);

/** Whether lines added to this draft are typed before tax, as its order's are, although its own include it. */
export const addsBeforeTax = (
  records: ComposingRecords,
  { kind, content, effect }: Composition,
): boolean =>
  kind === 'invoice' &&
  content.taxIncluded &&
  effect !== 'replace' &&
  records.order?.taxIncluded === false;

/** Each added line at what it adds to the agreed total, so that no rounding is left over. */
function withTaxIn(
  lines: DocumentLine[],
  isAdded: (line: DocumentLine) => boolean,
  order: RatedOrder,
  digits: number,
): DocumentLine[] {
  let net = netAmount(order);
  return lines.map((line) => {
    if (!isAdded(line)) return line;
    const before = withTax(net, order, digits).total;
    net += lineTotal(line);
    const amount = withTax(net, order, digits).total - before;
    const unitPrice = scaleAmount(amount, 1, line.qty || 1, digits);
    if (unitPrice * line.qty === amount) return { ...line, unitPrice };
    const description = withQuantity(line.qty, line.description);
    return { ...line, description, qty: 1, unitPrice: amount };
  });
}

function partAmount(
  records: ComposingRecords,
  order: RatedOrder | null,
  composition: Composition,
  part: Share,
  taxRate: MilliPercent,
): Milli {
  const { digits } = toolsOf(records);
  const whole =
    composition.covers === 'rest' && order
      ? order
      : { ...composition.content, taxRate };
  const amount = amountOf(part, priceOf(whole, digits).total, digits);
  if (!order || 'amount' in part) return amount;
  // Two halves of an odd price are each rounded up, so the last gives way.
  const { documents, user } = records;
  const left = unbilled(order, documents, user);
  const rounding = roundingAllowed(invoicesOf(order, documents).length, user);
  return Math.abs(amount - left) <= rounding ? left : amount;
}

/** What the entered prices come to, for the editor's live total and for its save alike. */
export function composePricing(
  records: ComposingRecords,
  composition: Composition,
  { lines, discount, taxRate, part }: EnteredPricing,
): Composed {
  const { content } = composition;
  const found = withOrder(records);
  let order = found && orderAfter(found, composition);
  if (found && order && taxRate !== content.taxRate) {
    if (isFirstOfOrder(found, composition)) order = { ...order, taxRate };
  }
  const terms = { taxRate, taxIncluded: content.taxIncluded };
  if (part) {
    const amount = partAmount(records, order, composition, part, taxRate);
    const pricing = partPricing(part, amount, taxRate);
    return { pricing, order, added: { ...pricing, lines: [] } };
  }

  const opened = new Set(content.lines.map(({ id }) => id));
  const isAdded = ({ id }: DocumentLine): boolean => !opened.has(id);
  const pricing = { lines, discount, ...terms };
  const added = { lines: lines.filter(isAdded), discount: 0, ...terms };
  if (
    !order ||
    !addsBeforeTax(records, composition) ||
    haveSameTax(order, terms)
  ) {
    return { pricing, order, added };
  }
  const { digits } = toolsOf(records);
  const taxed = withTaxIn(lines, isAdded, { ...order, taxRate }, digits);
  return {
    pricing: { ...pricing, lines: taxed },
    order,
    added: { ...added, taxIncluded: false },
  };
}

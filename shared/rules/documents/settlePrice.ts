import { minorUnit, type Milli } from '../../helpers/money/amount';
import {
  addToPrice,
  lowerPrice,
  raisePrice,
  replacePrice,
  type Pricing,
  type RatedOrder,
} from '../orders/changePrice';
import { invoicesOf, unbilled } from '../orders/orderBilling';
import { toolsOf, type OrderRecords } from '../orders/OrderRecords';
import type { DocumentLine } from '../../model/records/types';
import type { Composed } from './composeDocument';
import type { Composition } from './composition';
import { priceOf } from './documentTotal';
import { shownAs } from './orderAsLines';
import type { Ask } from './SaveQuestion';

/** The order at `fall` less. Lines that were taken off its invoice go too, and the rest is a discount. */
function lowered(
  order: RatedOrder,
  removed: readonly DocumentLine[],
  fall: Milli,
  digits: number,
): RatedOrder {
  const lines = order.lines.filter(
    (line) => !removed.some(({ id }) => id === shownAs(line)),
  );
  const trimmed = { ...order, lines };
  const rest =
    fall - priceOf(order, digits).total + priceOf(trimmed, digits).total;
  return lines.length > 0 && rest >= -minorUnit(digits)
    ? lowerPrice(trimmed, Math.max(0, rest), digits)
    : lowerPrice(order, fall, digits);
}

/** The order's price once the user has said what this invoice does to it. Null to keep editing. */
export async function settlePrice(
  records: OrderRecords,
  composition: Composition,
  { pricing, added }: Composed,
  start: RatedOrder,
  isPart: boolean,
  ask: Ask,
): Promise<RatedOrder | null> {
  const tools = toolsOf(records);
  const totalOf = (priced: Pricing | RatedOrder): Milli =>
    priceOf(priced, tools.digits).total;
  const others = records.documents.filter(
    ({ id }) => id !== composition.existing?.id,
  );
  // A rate that the order has taken too is no change of price.
  const opened =
    start.taxRate === pricing.taxRate
      ? { ...composition.content, taxRate: pricing.taxRate }
      : composition.content;
  const mirrorsOrder =
    !isPart &&
    invoicesOf(start, others).length === 0 &&
    opened.taxIncluded === start.taxIncluded &&
    totalOf(opened) === totalOf(start) &&
    composition.content.lines.every(({ id }) =>
      start.lines.some((line) => id === shownAs(line)),
    );
  const total = totalOf(pricing);
  const removed = opened.lines.filter(
    ({ id }) => !pricing.lines.some((line) => line.id === id),
  );
  let order = start;
  let isWithinPrice = isPart;

  if (totalOf(added) > 0) {
    const raised = addToPrice(start, added, tools);
    const amount = totalOf(raised) - totalOf(start);
    const onTop = await ask({ about: 'added', amount });
    if (onTop === null) return null;
    if (onTop) order = raised;
    // A line of the user's own in the place of all that was filled in is a part of the price.
    else
      isWithinPrice =
        removed.length === 0 ||
        (!composition.existing && removed.length === opened.lines.length);
  }

  const fall = totalOf(opened) + totalOf(order) - totalOf(start) - total;
  const rounding = order === start ? 0 : minorUnit(tools.digits);
  if (fall > rounding && !isWithinPrice) {
    const falls = await ask({ about: 'lowered', amount: fall });
    if (falls === null) return null;
    if (falls) {
      order = mirrorsOrder
        ? replacePrice(order, pricing, tools)
        : lowered(order, removed, fall, tools.digits);
    }
  }

  const excess = -unbilled(order, others, records.user, total);
  if (excess > 0 && total > (composition.existing?.total ?? 0)) {
    const rises = await ask({ about: 'over', amount: excess });
    if (rises === null) return null;
    if (rises) {
      order = mirrorsOrder
        ? replacePrice(order, pricing, tools)
        : raisePrice(order, 'Addition', excess, tools);
    }
  }
  return order;
}

import {
  linesTotal,
  lineTotal,
  netAmount,
  priceOf,
  type TaxTerms,
} from '../documents/documentTotal';
import { shownAs } from '../documents/orderAsLines';
import {
  HUNDRED_PERCENT,
  scaleAmount,
  type Milli,
} from '../../helpers/money/amount';
import type { DocumentLine, Order, OrderLine } from '../../model/records/types';
import { spreadPrice } from './applyPackage';

/** An order whose tax rate has been worked out. */
export type RatedOrder = Order & TaxTerms;

/** What a document asks for. */
export interface Pricing extends TaxTerms {
  lines: DocumentLine[];
  discount: Milli;
}

export interface Tools {
  digits: number;
  newId: () => string;
}

const asOrderLine = ({
  id,
  description,
  qty,
  unitPrice,
}: Omit<DocumentLine, 'contents'>): OrderLine => ({
  id,
  description,
  qty,
  unitPrice,
  catalogItemId: null,
  unitCost: 0,
  delivered: false,
  fromPackage: null,
});

function repricePackage(
  members: OrderLine[],
  line: DocumentLine,
  { digits, newId }: Tools,
): OrderLine[] {
  const fromPackage = { lineId: line.id, name: line.description };
  const named = members.map((each) => ({
    ...each,
    fromPackage,
    qty: each.qty * line.qty,
  }));
  if (linesTotal(named) === lineTotal(line)) return named;
  return spreadPrice(named, lineTotal(line), digits).map((each, index, all) =>
    each.id === all[index - 1]?.id ? { ...each, id: newId() } : each,
  );
}

/** The order at a document's price. A line that both have keeps its cost, its tick and its shoots. */
export function replacePrice(
  order: RatedOrder,
  { lines, discount, taxRate, taxIncluded }: Pricing,
  tools: Tools,
): RatedOrder {
  const unmatched = new Set(
    order.lines.filter((each) => !lines.some(({ id }) => id === shownAs(each))),
  );
  // A script's document has ids of its own, so the wording is the next best match.
  function namesakeOf({ description }: DocumentLine): OrderLine | undefined {
    const found = [...unmatched].find(
      (each) => each.description === description,
    );
    if (found) unmatched.delete(found);
    return found;
  }

  const replaced = lines.flatMap((line) => {
    const members = order.lines.filter((each) => shownAs(each) === line.id);
    if (members[0]?.fromPackage) return repricePackage(members, line, tools);
    const { description, qty, unitPrice } = line;
    const own = members[0] ?? namesakeOf(line) ?? asOrderLine(line);
    return { ...own, description, qty, unitPrice };
  });
  return { ...order, lines: replaced, discount, taxRate, taxIncluded };
}

/** How far the order's lines less its discount must move for its agreed total to move by `change`. */
function inOrderTerms(order: RatedOrder, change: Milli, digits: number): Milli {
  if (order.taxIncluded) return change;
  const total = Math.max(0, priceOf(order, digits).total + change);
  const whole = HUNDRED_PERCENT + order.taxRate;
  return scaleAmount(total, HUNDRED_PERCENT, whole, digits) - netAmount(order);
}

/** Raises the agreed total by `amount`, with tax, in a line of its own. */
export function raisePrice(
  order: RatedOrder,
  description: string,
  amount: Milli,
  { digits, newId }: Tools,
): RatedOrder {
  const unitPrice = inOrderTerms(order, amount, digits);
  const line = asOrderLine({ id: newId(), description, qty: 1, unitPrice });
  return { ...order, lines: [...order.lines, line] };
}

/** Lowers the agreed total by `amount`, with tax, as a discount. */
export const lowerPrice = (
  order: RatedOrder,
  amount: Milli,
  digits: number,
): RatedOrder => ({
  ...order,
  discount: Math.min(
    linesTotal(order.lines),
    order.discount - inOrderTerms(order, -amount, digits),
  ),
});

export const haveSameTax = (a: TaxTerms, b: TaxTerms): boolean =>
  a.taxRate === b.taxRate &&
  (a.taxIncluded === b.taxIncluded || a.taxRate === 0);

/** The order with a document's price on top of its own. */
export function addToPrice(
  order: RatedOrder,
  addition: Pricing,
  tools: Tools,
): RatedOrder {
  const taken = new Set(
    order.lines.flatMap((each) => [each.id, shownAs(each)]),
  );
  const freeId = (id = tools.newId()): string =>
    taken.has(id) ? tools.newId() : id;
  if (!haveSameTax(order, addition)) {
    const { total } = priceOf(addition, tools.digits);
    const names = addition.lines.map(({ description }) => description);
    return raisePrice(order, names.join(', '), total, {
      ...tools,
      newId: () => freeId(addition.lines[0]?.id),
    });
  }
  const added = addition.lines.map((line) =>
    asOrderLine({ ...line, id: freeId(line.id) }),
  );
  return {
    ...order,
    lines: [...order.lines, ...added],
    discount: order.discount + addition.discount,
  };
}

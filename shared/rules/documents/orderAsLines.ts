import { groupBy } from '../../helpers/groupBy';
import { sumBy } from '../../helpers/money/amount';
import type { DocumentLine, OrderLine } from '../../model/records/types';
import type { OrderItem } from '../orders/orderItems';
import { linesTotal } from './documentTotal';

/** The id of the document line that an order's line becomes. */
export const shownAs = ({ id, fromPackage }: OrderLine): string =>
  fromPackage?.lineId ?? id;

export const withQuantity = (qty: number, description: string): string =>
  qty === 1 ? description : `${qty} × ${description}`;

// Spreading a price can split one item over two lines.
const contentsOf = (members: readonly OrderLine[]): string =>
  [...new Set(members.map(({ description }) => description))]
    .map((name) =>
      withQuantity(
        sumBy(members, (each) => (each.description === name ? each.qty : 0)),
        name,
      ),
    )
    .join('\n');

/** An order's lines as a client sees them: a package is one line, with its contents beneath. */
export function orderAsLines(lines: readonly OrderLine[]): DocumentLine[] {
  return Array.from(groupBy(lines, shownAs), ([id, members]) => {
    const [{ description, qty, unitPrice, fromPackage }] = members as OrderItem;
    if (!fromPackage) return { id, description, qty, unitPrice, contents: '' };
    return {
      id,
      description: fromPackage.name,
      qty: 1,
      unitPrice: linesTotal(members),
      contents: contentsOf(members),
    };
  });
}

import { sumBy } from '../../helpers/money/amount';
import type { DocumentLine, OrderLine } from '../../model/records/types';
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
  const shown = new Map<string, DocumentLine>();
  for (const line of lines) {
    const id = shownAs(line);
    if (shown.has(id)) continue;
    const { description, qty, unitPrice, fromPackage } = line;
    if (!fromPackage) {
      shown.set(id, { id, description, qty, unitPrice, contents: '' });
      continue;
    }
    const members = lines.filter((each) => shownAs(each) === id);
    shown.set(id, {
      id,
      description: fromPackage.name,
      qty: 1,
      unitPrice: linesTotal(members),
      contents: contentsOf(members),
    });
  }
  return [...shown.values()];
}

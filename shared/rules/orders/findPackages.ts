import { linesTotal } from '../documents/documentTotal';
import { derivedId } from '../../helpers/derivedId';
import type {
  CatalogItem,
  OrderLine,
  Package,
} from '../../model/records/types';

export interface Catalogue {
  packages: readonly Package[];
  itemOf: (id: string) => CatalogItem | undefined;
}

/** The lines from `start` on, if they are exactly a package's items at its price. */
function linesOfPackage(
  lines: readonly OrderLine[],
  start: number,
  { items, price }: Package,
): OrderLine[] {
  const found: OrderLine[] = [];
  for (const { catalogItemId, qty } of items) {
    let left = qty;
    // Spreading a price can split one item over two lines.
    while (left > 0) {
      const line = lines[start + found.length];
      if (line?.catalogItemId !== catalogItemId || line.fromPackage) return [];
      found.push(line);
      left -= line.qty;
    }
    if (left < 0) return [];
  }
  return linesTotal(found) === price ? found : [];
}

/** 0.1.0 did not note which lines came from a package. They are known by their items, and by prices that nobody set. */
export function findPackages(
  given: readonly OrderLine[],
  { packages, itemOf }: Catalogue,
): OrderLine[] {
  const lines = [...given];
  const isSpread = ({ catalogItemId, unitPrice }: OrderLine): boolean =>
    itemOf(catalogItemId ?? '')?.price !== unitPrice;
  for (const [start, { id }] of given.entries()) {
    for (const pkg of packages) {
      const found = linesOfPackage(lines, start, pkg);
      if (found.length < 2 || !found.some(isSpread)) continue;
      const fromPackage = { lineId: derivedId(id, pkg.id), name: pkg.name };
      lines.splice(
        start,
        found.length,
        ...found.map((line) => ({ ...line, fromPackage })),
      );
    }
  }
  return lines;
}

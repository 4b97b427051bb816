import { minorUnit, type Milli } from '../../helpers/money/amount';
import type {
  CatalogItem,
  OrderLine,
  Package,
} from '../../model/records/types';

/** Splits a whole number in proportion to `weights`. What rounding down leaves goes to the largest remainders. */
function apportion(whole: number, weights: readonly bigint[]): number[] {
  const sum = weights.reduce((a, b) => a + b, 0n);
  const parts = weights.map((weight) => ({
    share: Number((BigInt(whole) * weight) / sum),
    remainder: (BigInt(whole) * weight) % sum,
  }));
  const left = parts.reduce((rest, { share }) => rest - share, whole);
  const ranked = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of ranked.slice(0, left)) part.share += 1;
  return parts.map(({ share }) => share);
}

/** The lines at prices that add up to `price` exactly, in proportion to what they were. */
export function spreadPrice<Line extends Pick<OrderLine, 'qty' | 'unitPrice'>>(
  lines: readonly Line[],
  price: Milli,
  digits: number,
): Line[] {
  const unit = minorUnit(digits);
  const allFree = lines.every(({ unitPrice }) => unitPrice === 0);
  const shares = apportion(
    Math.round(price / unit),
    lines.map(
      ({ unitPrice, qty }) => BigInt(allFree ? 1 : unitPrice) * BigInt(qty),
    ),
  );
  return lines.flatMap((line, index) => {
    const share = shares[index] ?? 0;
    // A share that does not divide by the quantity needs two prices, one minor unit apart.
    const dearer = share % line.qty;
    const unitPrice = ((share - dearer) / line.qty) * unit;
    return [
      { ...line, qty: line.qty - dearer, unitPrice },
      { ...line, qty: dearer, unitPrice: unitPrice + unit },
    ].filter(({ qty }) => qty > 0);
  });
}

/** A package's order lines, which add up to its price exactly. `lineId` is new for each use of it. */
export function packageLines(
  pkg: Package,
  itemOf: (id: string) => CatalogItem | undefined,
  digits: number,
  lineId: string,
): Omit<OrderLine, 'id'>[] {
  const line = (
    item: CatalogItem | null,
    qty: number,
  ): Omit<OrderLine, 'id'> => ({
    catalogItemId: item?.id ?? null,
    description: (item ?? pkg).name,
    qty,
    unitPrice: (item ?? pkg).price,
    unitCost: item?.cost ?? 0,
    delivered: false,
    fromPackage: item && { lineId, name: pkg.name },
  });
  const members = pkg.items.flatMap(({ catalogItemId, qty }) => {
    const item = itemOf(catalogItemId);
    return item ? line(item, qty) : [];
  });
  return members.length === 0
    ? [line(null, 1)]
    : spreadPrice(members, pkg.price, digits);
}

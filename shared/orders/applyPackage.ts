import { minorUnit, type Milli } from '../money/amount';
import type { CatalogItem, OrderLine, Package } from '../records/types';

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

/** A package's order lines, which add up to its price exactly. */
export function packageLines(
  pkg: Package,
  itemOf: (id: string) => CatalogItem | undefined,
  digits: number,
): Omit<OrderLine, 'id'>[] {
  const members = pkg.items.flatMap(({ catalogItemId, qty }) => {
    const item = itemOf(catalogItemId);
    return item ? { item, qty } : [];
  });
  const line = (
    item: CatalogItem | null,
    qty: number,
    unitPrice: Milli,
  ): Omit<OrderLine, 'id'> => ({
    catalogItemId: item?.id ?? null,
    description: (item ?? pkg).name,
    qty,
    unitPrice,
    unitCost: item?.cost ?? 0,
    delivered: false,
    fromPackage: null,
  });
  if (members.length === 0) return [line(null, 1, pkg.price)];

  const unit = minorUnit(digits);
  const allFree = members.every(({ item }) => item.price === 0);
  const shares = apportion(
    Math.round(pkg.price / unit),
    members.map(
      ({ item, qty }) => BigInt(allFree ? 1 : item.price) * BigInt(qty),
    ),
  );
  return members.flatMap(({ item, qty }, index) => {
    const share = shares[index] ?? 0;
    // A share that does not divide by the quantity needs two prices, one minor unit apart.
    const dearer = share % qty;
    const unitPrice = ((share - dearer) / qty) * unit;
    return [
      line(item, qty - dearer, unitPrice),
      line(item, dearer, unitPrice + unit),
    ].filter((each) => each.qty > 0);
  });
}

import { groupBy } from '../../helpers/groupBy';
import type { OrderLine } from '../../model/records/types';

type Line = Pick<
  OrderLine,
  'id' | 'description' | 'catalogItemId' | 'fromPackage'
>;

/** One thing that was ordered, with the lines that hold its price. */
export type OrderItem<Of extends Line = OrderLine> = [Of, ...Of[]];

/** A package's price can put 50 prints on two lines a cent apart. To the photographer they are one thing. */
export function orderItems<Of extends Line>(
  lines: readonly Of[],
): OrderItem<Of>[] {
  const items = groupBy(
    lines,
    ({ id, fromPackage, catalogItemId, description }) =>
      fromPackage
        ? `${fromPackage.lineId} ${catalogItemId} ${description}`
        : id,
  );
  return [...items.values()] as OrderItem<Of>[];
}

export const isDelivered = (item: OrderItem): boolean =>
  item.every(({ delivered }) => delivered);

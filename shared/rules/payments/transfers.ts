import { groupBy } from '../../helpers/groupBy';
import { byCreation } from '../../helpers/recordOrder';
import type { Payment } from '../../model/records/types';

/**
 * The same for the rows that came from one transfer. A script can give any rows one
 * `transferId`, so they must also share their customer, their day and their direction.
 */
export function transferKey(row: Payment): string {
  const { id, transferId, customerId, date, kind, fromHeld } = row;
  if (!transferId) return id;
  const direction = fromHeld ? 'held' : kind === 'tip' ? 'payment' : kind;
  return `${transferId} ${direction} ${date} ${customerId}`;
}

const placeInTransfer = ({ documentId, kind }: Payment): number =>
  documentId ? 0 : kind === 'tip' ? 2 : 1;

/** Within a transfer: its invoices, then what is held, then the tip. */
export const compareParts = (a: Payment, b: Payment): number =>
  placeInTransfer(a) - placeInTransfer(b) || byCreation(a, b);

/** The rows of one transfer. The first gives its date, method, reference and payer. */
export type Transfer = [Payment, ...Payment[]];

/** A row that stands alone is a transfer of its own. */
export function groupByTransfer(rows: readonly Payment[]): Transfer[] {
  const transfers = groupBy(rows, transferKey) as Map<string, Transfer>;
  return Array.from(transfers.values(), (each) => each.sort(compareParts));
}

/** The transfer that `row` is part of. `rows` are its customer's. */
export function transferOf(row: Payment, rows: readonly Payment[]): Transfer {
  const key = transferKey(row);
  const transfer: Transfer = [
    row,
    ...rows.filter((each) => each.id !== row.id && transferKey(each) === key),
  ];
  return transfer.sort(compareParts);
}

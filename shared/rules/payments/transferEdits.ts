import { toDecimal, type Milli } from '../../helpers/money/amount';
import type { Payment } from '../../model/records/types';
import { updatesTo, type RecordEdit } from '../../model/requests/RecordEdit';
import { createRow, deleteRow, type EditContext } from './rowEdits';
import { destinationOf, HELD, TIP, type Share } from './splitTransfer';

/** What all the rows of a transfer have in common. */
export type TransferDetails = Pick<
  Payment,
  'date' | 'method' | 'reference' | 'paidBy'
>;

interface WantedTransfer extends TransferDetails {
  customerId: string;
  shares: readonly Share[];
}

interface Assignment extends Share {
  /** The stored row that becomes this share. */
  row?: Payment;
}

/** Rows stay where they are as far as they can, and the last takes any rise. */
function spreadOver(rows: Payment[], { to, amount }: Share): Assignment[] {
  const assignments: Assignment[] = [];
  let left: Milli = amount;
  for (const row of rows) {
    const kept = row === rows.at(-1) ? left : Math.min(left, row.amount);
    if (kept > 0) assignments.push({ to, amount: kept, row });
    left -= kept;
  }
  return rows.length > 0 ? assignments : [{ to, amount }];
}

/**
 * The edits that record a transfer, or that make its `stored` rows into it. A row that is no longer
 * needed where it is moves rather than being made again, so two devices cannot double it.
 */
export function transferEdits(
  { customerId, shares, ...details }: WantedTransfer,
  stored: readonly Payment[],
  { digits, idOf }: EditContext,
): RecordEdit[] {
  const assignments = shares.flatMap((share) =>
    spreadOver(
      stored.filter((row) => destinationOf(row) === share.to),
      share,
    ),
  );
  const spare = stored.filter(
    (row) => !assignments.some((each) => each.row === row),
  );
  const [first] = stored;
  const transferId =
    first?.transferId ??
    (assignments.length > 1 ? (first?.id ?? idOf('transfer')) : null);

  const edits = assignments.flatMap(({ to, amount, row = spare.shift() }) => {
    const wanted = {
      ...details,
      kind: to === TIP ? ('tip' as const) : ('payment' as const),
      documentId: to === TIP || to === HELD ? null : to,
      transferId,
    };
    return row
      ? updatesTo('payments', row, { ...wanted, amount }, digits)
      : createRow(idOf(to), {
          ...wanted,
          customerId,
          amount: toDecimal(amount, digits),
        });
  });
  // Stored rows take the transfer's id before new ones join them.
  edits.sort((a, b) => Number(a.op === 'create') - Number(b.op === 'create'));
  return [...edits, ...spare.map(deleteRow)];
}

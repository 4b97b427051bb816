import { sumBy } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { transferOf } from '@pbm/shared/rules/payments/transfers';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { Payment } from '@pbm/shared/model/records/types';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Records } from '../cache/Records';
import type { Studio } from '../Studio';
import { idAgain } from './madeAgain';
import type { AnyEdit } from './queueEdits';

// A split transfer is one entry to its user. An edit of it that lost is shown, and comes back, as one.

/** The rows of the transfer that `write` is to, if that is split or was before the write. */
export function splitTransferOf(
  source: Records,
  { resource, id, seen }: Write,
): Payment[] | undefined {
  const row = resource === 'payments' && source.get(resource, id);
  if (!row || !row.transferId) return undefined;
  const rows = transferOf(
    row,
    source.list('payments', 'customerId', row.customerId),
  );
  return rows.length > 1 || seen?.transfer?.isSplit ? rows : undefined;
}

/** False where a row has gone only because another device split the transfer differently. */
export function isTransferDeleted(
  source: Records,
  { id, seen }: Write,
  rows: Payment[],
): boolean {
  const [first] = rows;
  if (!first || !source.wasRemoved('payments', seen?.transfer?.rowId ?? id))
    return false;
  return (
    !rows.some((row) => source.get('payments', row.id)) &&
    !source
      .list('payments', 'customerId', first.customerId)
      .some(({ transferId }) => transferId === first.transferId)
  );
}

/** What the edited transfer came to, and the details that its rows share. */
export function wholeTransferBody(
  rows: Payment[],
  currency: string,
): Write['body'] {
  const { date, method, reference, paidBy } = rows[0] ?? {};
  const amount = sumBy(rows, (row) => row.amount);
  const whole = {
    amount,
    date,
    method,
    ...(reference && { reference }),
    ...(paidBy && { paidBy }),
  };
  return recordToWire('payments', whole, currencyDigits(currency));
}

const transferIdAgain = ({ transferId }: Payment): string =>
  derivedId('again', transferId);

/** Another edit of the same transfer may have brought it back, split in its own way. */
export const isTransferBack = (
  studio: Pick<Studio, 'list'>,
  [row]: Payment[],
): boolean =>
  row !== undefined &&
  studio
    .list('payments', 'customerId', row.customerId)
    .some(({ transferId }) => transferId === transferIdAgain(row));

export const transferAgain = (source: Records, rows: Payment[]): AnyEdit[] =>
  rows.map((row) => ({
    op: 'create',
    resource: 'payments',
    id: idAgain(source, 'payments', row.id),
    body: recordToWire(
      'payments',
      { ...row, transferId: transferIdAgain(row) },
      currencyDigits(source.user.currency),
    ),
  }));

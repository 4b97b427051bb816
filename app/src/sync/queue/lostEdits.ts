import { sumBy } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Write } from '@pbm/shared/model/requests/write';
import { transferOf } from '@pbm/shared/rules/payments/transfers';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { Payment } from '@pbm/shared/model/records/types';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { Records } from '../cache/Records';
import type { Studio } from '../Studio';
import type { NotSaved } from '../StudioSync';
import { transferIdAgain } from './madeAgain';
import type { AnyEdit } from './queueEdits';

export const lostEditIn = ({ values }: Clash): LostEdit =>
  values?.lost as LostEdit;

/** The id of the clash that shows a refused save on the other devices, if it has one. */
export const clashIdOfSave = ({ key, atFault }: NotSaved): string =>
  derivedId('edit', key, atFault?.id);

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

const hasTransfer = (
  source: Pick<Studio, 'list'>,
  { customerId, transferId }: Values,
): boolean =>
  source
    .list('payments', 'customerId', String(customerId))
    .some((row) => row.transferId === transferId);

/** What an edited transfer came to, and the details that its rows share. */
function wholeTransferBody(rows: Payment[], currency: string): Write['body'] {
  const { date, method, reference, paidBy } = rows[0] ?? {};
  const amount = sumBy(rows, (row) => row.amount);
  const named = { ...(reference && { reference }), ...(paidBy && { paidBy }) };
  const whole = { amount, date, method, ...named };
  return recordToWire('payments', whole, currencyDigits(currency));
}

/** Undefined unless the save was refused for editing a record, or a whole transfer, that another device had deleted. */
export function lostEditOf(
  source: Records,
  { atFault, reason, record, transfer, about }: NotSaved,
): LostEdit | undefined {
  if (!atFault || atFault.resource === 'me') return undefined;
  const { op, resource, id, seen } = atFault;
  const write = { ...atFault, op: 'update' as const, resource };
  const currency = seen?.currency ?? source.user.currency;
  // A row may also have gone because another device split the transfer differently.
  const isGone = (row: Payment): boolean =>
    !source.get('payments', row.id) && !hasTransfer(source, row);
  if (
    transfer?.every(isGone) &&
    source.wasRemoved(resource, seen?.transfer?.rowId ?? id)
  ) {
    const body = wholeTransferBody(transfer, currency);
    return { write: { ...write, body }, transfer, about, currency };
  }
  if (
    reason.code !== 'not_found' ||
    op !== 'update' ||
    !source.wasRemoved(resource, id)
  )
    return undefined;
  // The other parts of a transfer now hold this one's money, so it cannot come back.
  return { write, record: transfer ? undefined : record, about, currency };
}

/** Whether the lost edit that other devices are shown is all that the refused save holds. */
export const isWholeSave = (
  { writes }: NotSaved,
  { transfer = [] }: LostEdit,
): boolean =>
  writes.length === 1 ||
  writes.every(
    ({ op, resource, id }) =>
      transfer.some((row) => row.id === id) ||
      (transfer.length > 0 && resource === 'payments' && op === 'delete'),
  );

// An album's file goes with it, and only a new upload brings that back.
const NEED_A_FILE: readonly string[] = ['albums', 'share-links'];

export function canComeBack(
  studio: Pick<Studio, 'user' | 'list'>,
  { write, record, transfer, currency }: LostEdit,
): boolean {
  if (currency !== studio.user.currency) return false;
  // Another edit of the same transfer may have brought it back, split in its own way.
  return transfer?.[0]
    ? !hasTransfer(studio, {
        ...transfer[0],
        transferId: transferIdAgain(transfer[0]),
      })
    : record !== undefined && !NEED_A_FILE.includes(write.resource);
}

/** What takes a refused save off the other devices, once it is dealt with here. */
export function dismissalElsewhere(
  source: Pick<Records, 'get'>,
  notSaved: NotSaved | undefined,
): AnyEdit[] {
  const clash = notSaved && source.get('clashes', clashIdOfSave(notSaved));
  return clash ? [{ op: 'delete', resource: 'clashes', id: clash.id }] : [];
}

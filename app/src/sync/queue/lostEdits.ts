import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { Payment } from '@pbm/shared/model/records/types';
import type { Records } from '../cache/Records';
import type { Studio } from '../Studio';
import type { NotSaved } from '../StudioSync';
import {
  isTransferBack,
  isTransferDeleted,
  wholeTransferBody,
} from './lostTransfers';
import type { AnyEdit } from './queueEdits';

export const lostEditIn = ({ values }: Clash): LostEdit =>
  values?.lost as LostEdit;

/** The id of the clash that shows a refused save on the other devices, if it has one. */
export const clashIdOfSave = ({ key, atFault }: NotSaved): string =>
  derivedId('edit', key, atFault?.id);

/** Undefined unless the save was refused for editing a record that another device had deleted. */
export function lostEditOf(
  source: Records,
  { atFault, reason, record, transfer, about }: NotSaved,
): LostEdit | undefined {
  if (!atFault || atFault.resource === 'me') return undefined;
  const { op, resource, id, seen } = atFault;
  const write = { ...atFault, op: 'update' as const, resource };
  const currency = seen?.currency ?? source.user.currency;
  if (transfer && isTransferDeleted(source, atFault, transfer)) {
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
  return transfer
    ? !isTransferBack(studio, transfer as Payment[])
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

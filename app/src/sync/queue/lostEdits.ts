import type { Clash } from '@pbm/shared/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/merge/LostEdit';
import { derivedId } from '@pbm/shared/records/derivedId';
import type { Records } from '../cache/Records';
import type { NotSaved } from '../StudioSync';
import type { AnyEdit } from './queueEdits';

export const lostEditIn = ({ values }: Clash): LostEdit =>
  values?.lost as LostEdit;

/** The id of the clash that shows a refused save on the other devices, if it has one. */
export const clashIdOfSave = ({ key, atFault }: NotSaved): string =>
  derivedId('edit', key, atFault?.id);

/** Undefined unless the save was refused for editing a record that another device had deleted. */
export function lostEditOf(
  source: Pick<Records, 'user' | 'wasRemoved'>,
  { atFault, reason, record, about }: NotSaved,
): LostEdit | undefined {
  if (reason.code !== 'not_found' || atFault?.op !== 'update') return undefined;
  const { op, resource, id, seen } = atFault;
  if (resource === 'me' || !source.wasRemoved(resource, id)) return undefined;
  return {
    write: { ...atFault, op, resource },
    record,
    about,
    currency: seen?.currency ?? source.user.currency,
  };
}

/** What takes a refused save off the other devices, once it is dealt with here. */
export function dismissalElsewhere(
  source: Pick<Records, 'get'>,
  notSaved: NotSaved | undefined,
): AnyEdit[] {
  const clash = notSaved && source.get('clashes', clashIdOfSave(notSaved));
  return clash ? [{ op: 'delete', resource: 'clashes', id: clash.id }] : [];
}

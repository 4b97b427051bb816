import type { Link } from '@pbm/shared/model/Field';
import { finalLineId } from '@pbm/shared/writes/activity/ChangeLine';
import { unlinkedIn } from '@pbm/shared/writes/activity/lastStatus';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf } from '@pbm/shared/model/models';
import {
  isTrace,
  RESOURCES,
  type Resource,
  type AnyRecord,
} from '@pbm/shared/model/records/resources';
import { notFound } from '../records/applyWrite';
import type { EndState } from './EndState';
import type { Uploads } from './readUpload';

const WORK = RESOURCES.filter((resource) => !isTrace(resource));

const linksOf = (
  resource: Resource,
): (Link & { name: string; to: Resource })[] =>
  Object.entries(fieldsOf(resource)).flatMap(([name, { link }]) =>
    link ? { ...link, name, to: link.to as Resource } : [],
  );

const idIn = (record: Values, link: string): string | null =>
  record[link] as string | null;

/** Money is only ever deleted on its own, and a link that was ended stays ended. */
const goesWithParent = (resource: Resource, { kind }: Values): boolean =>
  resource !== 'payments' && resource !== 'share-links' && kind !== 'invoice';

/** Takes back what each deletion that lost did to other records: those that went with it, and those that it left unlinked. */
function undoLostDeletions(state: EndState, uploads: Uploads): void {
  const back = new Set(
    state.clashes.flatMap(({ kind, recordId }) =>
      kind === 'deletion' ? recordId : [],
    ),
  );
  for (const { resource, id, record } of state.changes(WORK)) {
    const stored = state.stored(resource, id);
    if (record || !stored || !goesWithParent(resource, stored)) continue;
    if (
      !linksOf(resource).some(
        ({ name, onDelete }) =>
          onDelete === 'remove' && back.has(idIn(stored, name) ?? ''),
      )
    )
      continue;
    state.set(resource, id, stored);
    back.add(id);
  }
  for (const orderId of back) {
    const lineId = finalLineId('deleted', orderId);
    const lines = [
      state.stored('activity', lineId),
      uploads('activity', lineId),
    ];
    for (const { resource, id } of lines.flatMap(unlinkedIn)) {
      const record: Values | undefined = state.get(resource, id);
      if (record?.orderId === null)
        state.set(resource, id, { ...record, orderId } as AnyRecord);
    }
  }
}

/** Neither history's deletion takes a record that only the other has: what that record needs is kept, or comes back. */
export function keepParents(state: EndState, uploads: Uploads): void {
  for (const child of WORK.toReversed()) {
    const links = linksOf(child);
    for (const record of state.all(child)) {
      for (const { name, to: resource } of links) {
        const id = idIn(record, name);
        if (!id || state.get(resource, id)) continue;
        // A deleted album's files have gone, so it cannot come back.
        const parent =
          state.stored(resource, id) ??
          (resource !== 'albums' && uploads(resource, id));
        if (parent) state.bringBack(resource, parent);
      }
    }
  }
  undoLostDeletions(state, uploads);
}

const customerOf = (record: AnyRecord): string | null =>
  'mergedInto' in record
    ? record.mergedInto
    : 'customerId' in record
      ? record.customerId
      : null;

/** Leaves out an uploaded record that lacks what it belongs to. The rest follow a merge, and an order's move. */
export function followParents(state: EndState): void {
  for (const resource of WORK) {
    const links = linksOf(resource);
    for (const record of state.all(resource)) {
      for (const { name, to } of links) {
        const id = idIn(record, name);
        if (!id) continue;
        const parent = state.get(to, id);
        if (!parent) {
          state.leaveOut(resource, record.id, notFound(to));
          break;
        }
        const customerId = customerOf(parent);
        if (
          customerId &&
          'customerId' in record &&
          customerId !== record.customerId
        )
          state.set(resource, record.id, { ...record, customerId });
      }
    }
  }
}

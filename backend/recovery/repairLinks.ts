import type { Values } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf } from '@pbm/shared/model/models';
import {
  isTrace,
  LINKS,
  RESOURCES,
  type Resource,
  type AnyRecord,
} from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import { notFound } from '../records/applyWrite';
import type { EndState } from './EndState';
import type { Uploads } from './readUpload';

const WORK = RESOURCES.filter((resource) => !isTrace(resource));

const parentsOf = (
  resource: Resource,
  record: Values,
): { resource: Resource; id: string }[] =>
  LINKS[resource].flatMap((name) => {
    const [id, link] = [record[name], fieldsOf(resource)[name]?.link];
    return typeof id === 'string' && link
      ? { resource: link.to as Resource, id }
      : [];
  });

/** Takes back the deletions of the records that went with `id`. A link that was ended stays ended. */
function spareWithin(
  state: EndState,
  removals: readonly Change[],
  id: string,
): void {
  for (const { resource, id: childId } of removals) {
    const child = state.stored(resource, childId);
    if (!child || resource === 'share-links' || state.get(resource, childId))
      continue;
    if (!parentsOf(resource, child).some((parent) => parent.id === id))
      continue;
    state.set(resource, childId, child);
    spareWithin(state, removals, childId);
  }
}

/** Neither history's deletion takes a record that only the other has: what that record needs is kept, or comes back. */
export function keepParents(state: EndState, uploads: Uploads): void {
  const removals = state.changes().filter(({ record }) => !record);
  for (const child of WORK.toReversed()) {
    for (const record of state.all(child)) {
      for (const { resource, id } of parentsOf(child, record)) {
        if (state.get(resource, id)) continue;
        const stored = state.stored(resource, id);
        // A deleted album's files have gone, so it cannot come back.
        const parent =
          stored ?? (resource !== 'albums' && uploads(resource, id));
        if (parent) state.bringBack(resource, parent);
        if (stored) spareWithin(state, removals, id);
      }
    }
  }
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
    for (const record of state.all(resource)) {
      for (const { resource: to, id } of parentsOf(resource, record)) {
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

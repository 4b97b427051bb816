import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf, MODELS } from '@pbm/shared/model/models';
import {
  dependantsOf,
  isTrace,
  LINKS,
  RESOURCES,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import type { EndState } from './EndState';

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

/** Takes back a deletion, and those of the records that went with it. */
function spare(state: EndState, resource: Resource, id: string): void {
  state.changed[resource].delete(id);
  state.clashes.push({ kind: 'deletion', resource, recordId: id });
  const spareWithin = (parent: Resource, parentId: string): void => {
    for (const { resource: child, link } of dependantsOf(parent)) {
      // A link that was ended stays ended.
      if (child === 'share-links') continue;
      for (const [childId, change] of state.changed[child]) {
        const stored: Values | undefined = state.stored[child].get(childId);
        if (change || stored?.[link] !== parentId) continue;
        state.changed[child].delete(childId);
        spareWithin(child, childId);
      }
    }
  };
  spareWithin(resource, id);
}

/** Neither history's deletion takes a record that only the other has: what that record needs is kept, or comes back. */
export function keepParents(state: EndState, uploads: readonly Change[]): void {
  // A deleted album's files have gone, so it cannot come back.
  const copies = new Map(
    uploads
      .filter(({ resource }) => resource !== 'albums')
      .map(({ resource, id, record }) => [resource + id, record]),
  );
  for (const resource of WORK.toReversed()) {
    for (const record of state.all(resource)) {
      for (const parent of parentsOf(resource, record)) {
        if (state.get(parent.resource, parent.id)) continue;
        const copy = copies.get(parent.resource + parent.id);
        if (state.stored[parent.resource].has(parent.id))
          spare(state, parent.resource, parent.id);
        else if (copy) state.bringBack(parent.resource, copy);
      }
    }
  }
}

/** Leaves out an uploaded record that lacks what it belongs to, and gives every record its parent's customer. */
export function followParents(state: EndState): void {
  for (const resource of WORK) {
    for (const record of state.all(resource)) {
      for (const { resource: to, id } of parentsOf(resource, record)) {
        const parent = state.get(to, id);
        if (!parent) {
          if (!state.changed[resource].has(record.id)) continue;
          state.leaveOut(
            resource,
            record.id,
            new Refusal('not_found', { detail: MODELS[to].noun }),
          );
          break;
        }
        if (!('customerId' in parent && 'customerId' in record)) continue;
        const { customerId } = parent;
        if (customerId && customerId !== record.customerId)
          state.set(resource, record.id, { ...record, customerId });
      }
    }
  }
}

import { later, type Instant } from '../helpers/dates/day';
import {
  dependantsOf,
  isTrace,
  type AnyRecord,
  type Resource,
} from '../model/records/resources';
import type { Change, RecordSource } from '../model/requests/write';

export interface Filed {
  resource: Resource;
  record: AnyRecord;
}

export interface Removal {
  /** The record and all that goes with it, children first. */
  removed: Filed[];
  /** The records that stay, as they are once they no longer name any of those. */
  unlinked: Filed[];
}

/** What deleting a record does to others, by the links in the models. */
export async function removalOf(
  source: RecordSource,
  resource: Resource,
  record: AnyRecord,
): Promise<Removal> {
  const removed = new Map<string, Filed>();
  const unlinked = new Map<string, Filed>();

  async function remove(parent: Filed): Promise<void> {
    for (const { resource, link, onDelete } of dependantsOf(parent.resource)) {
      for (const record of await source.list(
        resource,
        link,
        parent.record.id,
      )) {
        const key = resource + record.id;
        if (removed.has(key)) continue;
        if (onDelete === 'remove') {
          await remove({ resource, record });
        } else {
          const kept = unlinked.get(key)?.record ?? record;
          unlinked.set(key, { resource, record: { ...kept, [link]: null } });
        }
      }
    }
    removed.set(parent.resource + parent.record.id, parent);
  }

  await remove({ resource, record });
  for (const key of removed.keys()) unlinked.delete(key);
  return { removed: [...removed.values()], unlinked: [...unlinked.values()] };
}

export const changesOfRemoval = ({ removed, unlinked }: Removal): Change[] => [
  ...unlinked.map((each) => ({ ...each, id: each.record.id }) as Change),
  ...removed.map(({ resource, record: { id } }) => ({
    resource,
    id,
    record: null,
  })),
];

/** The latest edit of a record, or of anything that its removal would take along. */
export async function lastEditWithin(
  source: RecordSource,
  resource: Resource,
  record: AnyRecord,
): Promise<Instant> {
  const { removed } = await removalOf(source, resource, record);
  return removed
    .filter((each) => !isTrace(each.resource))
    .map((each) => each.record.updatedAt)
    .reduce(later, record.updatedAt);
}

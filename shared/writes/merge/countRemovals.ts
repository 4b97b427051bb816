import { fieldsOf } from '../../model/models';
import { derivedId } from '../../helpers/derivedId';
import { isTrace, type Resource } from '../../model/records/resources';
import type { Change, RecordSource } from '../../model/requests/write';
import type { Values } from './Spot';

/** A digest of all that a user has entered in a record. A trace holds nobody's work, and has none. */
export function digestOf(
  resource: Resource,
  record: Values,
  without: readonly string[] = [],
): string | null {
  if (isTrace(resource)) return null;
  const entered = Object.entries(fieldsOf(resource)).flatMap(
    ([name, { setBy }]) =>
      setBy === 'rules' || without.includes(name) ? [] : [record[name]],
  );
  return derivedId(entered);
}

const ADDED_SINCE_0_2: Partial<Record<Resource, string[]>> = {
  customers: ['taxId'],
  documents: ['terms', 'reference'],
};

/** The digest in a deletion that has waited since release 0.2. Null where a newer field holds something. */
export function formerDigestOf(
  resource: Resource,
  record: Values,
): string | null {
  const added = ADDED_SINCE_0_2[resource] ?? [];
  const { taxId, party: _, ...billTo } = { ...(record.billTo as Values) };
  if (taxId || added.some((name) => record[name])) return null;
  return digestOf(resource, { ...record, billTo }, added);
}

/** By id, the digest of each record that `changes` remove. */
export async function countRemovals(
  source: RecordSource,
  changes: readonly Change[],
): Promise<Record<string, string>> {
  const counted: Record<string, string> = {};
  for (const { resource, id, record } of changes) {
    const removed: Values | undefined = record
      ? undefined
      : await source.get(resource, id);
    const digest = removed && digestOf(resource, removed);
    if (digest) counted[id] = digest;
  }
  return counted;
}

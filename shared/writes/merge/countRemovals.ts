import { fieldsOf } from '../../model/models';
import { derivedId } from '../../helpers/derivedId';
import { isTrace, type Resource } from '../../model/records/resources';
import type { Change, RecordSource } from '../../model/requests/write';
import type { Values } from './Spot';

/** A digest of all that a user has entered in a record. A trace holds nobody's work, and has none. */
export function digestOf(resource: Resource, record: Values): string | null {
  if (isTrace(resource)) return null;
  const entered = Object.entries(fieldsOf(resource)).flatMap(
    ([name, { setBy }]) => (setBy === 'rules' ? [] : [record[name]]),
  );
  return derivedId(entered);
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

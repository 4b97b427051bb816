import { fieldsOf } from '../model/models';
import { derivedId } from '../records/derivedId';
import type { Change, RecordSource } from '../writes/write';
import type { Values } from './Spot';

/** By id, a digest of all that a user has entered in each record that `changes` remove. */
export async function countRemovals(
  source: RecordSource,
  changes: readonly Change[],
): Promise<Record<string, string>> {
  const counted: Record<string, string> = {};
  for (const { resource, id, record } of changes) {
    const removed: Values | undefined = record
      ? undefined
      : await source.get(resource, id);
    if (!removed) continue;
    const entered = Object.entries(fieldsOf(resource)).flatMap(
      ([name, { setBy }]) => (setBy === 'rules' ? [] : [removed[name]]),
    );
    // A record that only the rules write holds nobody's work.
    if (entered.length > 0) counted[id] = derivedId(entered);
  }
  return counted;
}

import type { ClashFacts } from '@pbm/shared/merge/clashRecords';
import { lookAlikes } from '@pbm/shared/merge/lookAlikes';
import type { RecordSource } from '@pbm/shared/writes/write';
import type { EndState } from './EndState';
import type { StartingPoints } from './StartingPoints';

/** Both documents keep the number, since clients hold both. */
export function numbersGivenTwice(state: EndState): ClashFacts[] {
  const idByNumber = new Map(
    Array.from(state.stored.documents.keys())
      .flatMap((id) => state.get('documents', id) ?? [])
      .map(({ number, id }) => [number, id]),
  );
  return state.added('documents').flatMap(({ id, number }) => {
    const otherId = idByNumber.get(number);
    return otherId
      ? {
          kind: 'duplicate',
          resource: 'documents',
          field: 'number',
          recordId: otherId,
          otherId: id,
        }
      : [];
  });
}

/** What may have been entered again by hand since the restore. `stored` already holds the recovery. */
export async function enteredTwice(
  state: EndState,
  points: StartingPoints,
  stored: RecordSource,
): Promise<ClashFacts[]> {
  const found: ClashFacts[] = [];
  for (const resource of ['documents', 'payments'] as const) {
    const added = new Set(state.added(resource).map(({ id }) => id));
    if (added.size === 0) continue;
    for (const id of state.stored[resource].keys()) {
      if (!points.isNew(resource, id)) continue;
      for (const pair of await lookAlikes(stored, [
        { op: 'create', resource, id },
      ])) {
        if (added.has(pair.otherId)) found.push({ kind: 'duplicate', ...pair });
      }
    }
  }
  return found;
}

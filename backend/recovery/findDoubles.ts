import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import { lookAlikes } from '@pbm/shared/writes/merge/lookAlikes';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import type { EndState } from './EndState';
import type { StartingPoints } from './StartingPoints';

/** Both documents keep the number, since clients hold both. */
export function numbersGivenTwice(state: EndState): ClashFacts[] {
  const holders = new Map<string | null, string>();
  const arriving: BillingDocument[] = [];
  for (const document of state.all('documents')) {
    const [before] = state.versionsOf('documents', document.id);
    if (
      state.stored.documents.has(document.id) &&
      before?.number === document.number
    )
      holders.set(document.number, document.id);
    else arriving.push(document);
  }
  return arriving.flatMap(({ id: otherId, number }) => {
    const recordId = holders.get(number);
    return recordId
      ? {
          kind: 'duplicate',
          resource: 'documents',
          field: 'number',
          recordId,
          otherId,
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

import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import { asDuplicate, lookAlikes } from '@pbm/shared/writes/merge/lookAlikes';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import type { EndState } from './EndState';
import type { Recovery } from './takeUpload';

export const NUMBERED = ['documents'] as const;

/** Both records keep the number, since customers hold both. */
export const numbersGivenTwice = (state: EndState): ClashFacts[] =>
  NUMBERED.flatMap((resource) => {
    const numbered = state.all(resource).filter(({ number }) => number);
    const isAsStored = groupBy(
      numbered,
      ({ id, number }) => state.stored(resource, id)?.number === number,
    );
    const holders = new Map(
      isAsStored.get(true)?.map(({ id, number }) => [number, id]),
    );
    return (isAsStored.get(false) ?? []).flatMap(({ id: otherId, number }) => {
      const recordId = holders.get(number);
      return recordId
        ? { kind: 'duplicate', resource, field: 'number', recordId, otherId }
        : [];
    });
  });

/** What may have been entered again by hand since the restore. `records` already hold the recovery. */
export async function enteredTwice(
  { state, points }: Recovery,
  records: RecordSource,
): Promise<ClashFacts[]> {
  const pairs = await lookAlikes(records, points.madeSince);
  return pairs
    .filter(({ resource, otherId }) => !state.stored(resource, otherId))
    .map(asDuplicate);
}

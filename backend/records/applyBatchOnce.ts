import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import { earlierAnswers, rememberAnswers } from '../sync/answers';
import { applyBatch, forEachWrite } from './applyBatch';
import type { WriteRequest, WriteResult } from './applyWrite';
import type { Changeset } from './changeset/Changeset';

/**
 * A script's batch, which has no key but its contents. Sent again, one that creates a record is a repeat.
 * Any other may be meant again, and is a repeat only where its own first run makes the rules refuse it.
 */
export async function applyBatchOnce(
  changeset: Changeset,
  writes: readonly WriteRequest[],
): Promise<WriteResult[]> {
  const { records } = changeset;
  const key = derivedId(writes);
  const isKnown = (await earlierAnswers(changeset, [key])).size > 0;
  const asTheyStand = (): Promise<WriteResult[]> =>
    forEachWrite(writes, async ({ resource, id }) => ({
      record: resource === 'me' ? undefined : await records.get(resource, id),
      changes: [],
    }));

  if (isKnown && writes.some(({ op }) => op === 'create')) return asTheyStand();
  try {
    const results = await applyBatch(changeset, writes);
    rememberAnswers(changeset, new Map([[key, null]]));
    return results;
  } catch (error) {
    if (isKnown && error instanceof Refusal) return asTheyStand();
    throw error;
  }
}

import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { draftWrite, type WriteRequest, type WriteResult } from './applyWrite';
import type { Draft } from './draft/Draft';

/** Runs `job` on each write in turn. A refusal says which write it was. */
export async function forEachWrite<Given, Result>(
  writes: readonly Given[],
  job: (write: Given) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  try {
    for (const write of writes) results.push(await job(write));
  } catch (error) {
    if (error instanceof Refusal) error.index = results.length;
    throw error;
  }
  return results;
}

/** Drafts all of `writes`, or none. After a refusal the draft can go on. */
export const applyBatch = (
  draft: Draft,
  writes: readonly WriteRequest[],
): Promise<WriteResult[]> =>
  draft.allOrNothing(() =>
    forEachWrite(writes, async (write) => {
      await draft.pace();
      return draftWrite(draft, write);
    }),
  );

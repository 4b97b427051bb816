import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { addWrite, type WriteRequest, type WriteResult } from './applyWrite';
import type { Changeset } from './changeset/Changeset';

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

/** Adds all of `writes`, or none. After a refusal the changeset can go on. */
export const applyBatch = (
  changeset: Changeset,
  writes: readonly WriteRequest[],
): Promise<WriteResult[]> =>
  changeset.allOrNothing(() =>
    forEachWrite(writes, async (write) => {
      await changeset.pace();
      return addWrite(changeset, write);
    }),
  );

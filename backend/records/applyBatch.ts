import { Refusal } from '@pbm/shared/errors/Refusal';
import { writeLocked, type WriteRequest, type WriteResult } from './applyWrite';
import type { LockedAccount } from './withOwner';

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

/** Stores all of `writes`, or none. After a refusal the account's transaction can go on. */
export async function applyBatch(
  account: LockedAccount,
  writes: readonly WriteRequest[],
): Promise<WriteResult[]> {
  const applyAll = (): Promise<WriteResult[]> =>
    forEachWrite(writes, (write) => writeLocked(account, write));
  // A lone write is refused before it has stored anything, and needs no savepoint.
  if (writes.length === 1) return applyAll();
  const before = { ...account.owner };
  try {
    return await account.tx.transaction(applyAll);
  } catch (error) {
    Object.assign(account.owner, before);
    throw error;
  }
}

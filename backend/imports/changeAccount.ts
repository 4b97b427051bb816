import { Refusal } from '@pbm/shared/errors/Refusal';
import type { RecordOf, Resource } from '@pbm/shared/records/resources';
import type { Change } from '@pbm/shared/writes/write';
import { setImmediate } from 'node:timers/promises';
import type { Owner } from '../db/models/users';
import { AccountRecords } from '../records/AccountRecords';
import { commitPieces, cutIntoPieces } from '../records/pieces';
import {
  withOwnerLock,
  withOwnerSnapshot,
  type LockedAccount,
} from '../records/withOwner';
import type { Services } from '../Services';
import type { ImportedLists } from './Imported';

export interface AccountChange<T> {
  changes: Change[];
  /** Stores whatever else must stand or fall with the changes. */
  alongside?: (account: LockedAccount) => Promise<void>;
  result: T;
}

const PAGE_RECORDS = 1000;
const TRIES = 3;

/** All of a resource's records, read in pages with room for other requests between them. */
export async function readInPages<R extends Resource>(
  { db }: Services,
  owner: Owner,
  resource: R,
): Promise<RecordOf[R][]> {
  const records = new AccountRecords(db, owner);
  const all: RecordOf[R][] = [];
  for (;;) {
    const page = await records.page(resource, all.at(-1)?.id, PAGE_RECORDS);
    all.push(...page);
    if (page.length < PAGE_RECORDS) return all;
    await setImmediate();
  }
}

export const readImportable = async (
  services: Services,
  owner: Owner,
): Promise<ImportedLists> => ({
  customers: await readInPages(services, owner, 'customers'),
  documents: await readInPages(services, owner, 'documents'),
  payments: await readInPages(services, owner, 'payments'),
});

/**
 * Makes a large change, whole or not at all. It is worked out without the owner's lock, and is
 * worked out again if the account was written to meanwhile.
 */
export async function changeAccount<T>(
  services: Services,
  ownerId: string,
  workOut: (owner: Owner) => Promise<AccountChange<T>>,
): Promise<T> {
  for (let tries = 0; tries < TRIES; tries++) {
    const seen = await withOwnerSnapshot(services, ownerId, ({ owner }) =>
      Promise.resolve(owner),
    );
    const { changes, alongside, result } = await workOut(seen);
    if (changes.length === 0 && !alongside) return result;
    const pieces = await cutIntoPieces(changes);
    const isDecided = await withOwnerLock(
      services,
      ownerId,
      async (account) => {
        if (account.owner.sequence !== seen.sequence) return false;
        await alongside?.(account);
        await commitPieces(account, pieces);
        return true;
      },
    );
    if (!isDecided) continue;
    // Opening the account stores the remaining pieces.
    return withOwnerSnapshot(services, ownerId, () => Promise.resolve(result));
  }
  throw new Refusal('too_often');
}

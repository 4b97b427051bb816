import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Change } from '@pbm/shared/model/requests/write';
import type { Owner } from '../db/models/users';
import { AccountRecords } from '../records/AccountRecords';
import {
  withOwnerSnapshot,
  withOwnerLock,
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

const TRIES = 3;

export async function readImportable(
  { db }: Services,
  owner: Owner,
): Promise<ImportedLists> {
  const records = new AccountRecords(db, owner);
  return {
    customers: await records.all('customers'),
    documents: await records.all('documents'),
    payments: await records.all('payments'),
  };
}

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
    const isDecided = await withOwnerLock(
      services,
      ownerId,
      async (account) => {
        if (account.owner.sequence !== seen.sequence) return false;
        await alongside?.(account);
        await account.commit(changes);
        return true;
      },
    );
    if (!isDecided) continue;
    return result;
  }
  throw new Refusal('too_often');
}

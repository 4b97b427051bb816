import { Refusal } from '@pbm/shared/errors/Refusal';
import type { Change } from '@pbm/shared/writes/write';
import { eq } from 'drizzle-orm';
import { inSnapshot, type Database } from '../db/Database';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import { AccountRecords } from './AccountRecords';
import { storeChanges, type Bookkeeping } from './storeChanges';

export interface OpenAccount {
  tx: Database;
  owner: Owner;
  records: AccountRecords;
}

export interface LockedAccount extends OpenAccount {
  /** Stores changes under the owner's next stamps, so that phones pull them. Updates `owner`. */
  commit: (changes: Change[], bookkeeping?: Bookkeeping) => Promise<void>;
}

function openAccount(tx: Database, [owner]: Owner[]): OpenAccount {
  // The account was deleted while this request was on its way.
  if (!owner) throw new Refusal('not_signed_in');
  return { tx, owner, records: new AccountRecords(tx, owner) };
}

/** Reads an account as it stands at one moment. */
export const withOwnerSnapshot = <T>(
  { db }: Pick<Services, 'db'>,
  ownerId: string,
  read: (account: OpenAccount) => Promise<T>,
): Promise<T> =>
  inSnapshot(db, async (tx) =>
    read(
      openAccount(
        tx,
        await tx.select().from(users).where(eq(users.id, ownerId)),
      ),
    ),
  );

/** One transaction under the owner's lock, which orders numbering, payment checks and stamps. */
export const withOwnerLock = <T>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  write: (account: LockedAccount) => Promise<T>,
): Promise<T> =>
  db.transaction(async (tx) => {
    const account = openAccount(
      tx,
      await tx
        .select()
        .from(users)
        .where(eq(users.id, ownerId))
        .for('no key update'),
    );
    return write({
      ...account,
      commit: async (changes, bookkeeping = {}) => {
        const stored = await storeChanges(
          tx,
          account.owner,
          clock(),
          changes,
          bookkeeping,
        );
        Object.assign(account.owner, stored);
      },
    });
  });

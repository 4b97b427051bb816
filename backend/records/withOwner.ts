import { toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { pacer } from '@pbm/shared/helpers/letOthersIn';
import { eq } from 'drizzle-orm';
import { inSnapshot, type Database } from '../db/Database';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import type { Head } from '../sync/cursor';
import { currentRun, rememberRun } from '../sync/runs';
import { AccountRecords } from './AccountRecords';
import {
  storeChanges,
  type Bookkeeping,
  type LoggedChange,
} from './storeChanges';

export interface OpenAccount {
  tx: Database;
  owner: Owner;
  records: AccountRecords;
}

export interface LockedAccount extends OpenAccount {
  /** When the lock was taken. */
  now: Instant;
  /** Stores changes under the owner's next sequence numbers, so that phones pull them. Updates `owner`. */
  commit: (changes: LoggedChange[], bookkeeping?: Bookkeeping) => Promise<void>;
}

/** A statement is held in memory several times over, so a large write takes many. */
const RECORDS_A_STATEMENT = 1000;

function openAccount(tx: Database, [owner]: Owner[]): OpenAccount {
  // The account was deleted while this request was on its way.
  if (!owner) throw new Refusal('not_signed_in');
  return { tx, owner, records: new AccountRecords(tx, owner) };
}

/** One transaction under the owner's lock, which orders numbering, payment checks and the change log. */
export async function withOwnerLock<T>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  write: (account: LockedAccount) => Promise<T>,
): Promise<T> {
  const pace = pacer();
  let run: Head | undefined;
  const { owner, result } = await db.transaction(async (tx) => {
    const account = openAccount(
      tx,
      await tx
        .select()
        .from(users)
        .where(eq(users.id, ownerId))
        .for('no key update'),
    );
    const { owner } = account;
    const commit: LockedAccount['commit'] = async (changes, kept = {}) => {
      run ??= await currentRun(db, tx, owner);
      let at = 0;
      do {
        const some = changes.slice(at, (at += RECORDS_A_STATEMENT));
        Object.assign(
          owner,
          await storeChanges(tx, owner, clock(), run, some, kept),
        );
        await pace();
      } while (at < changes.length);
    };
    const now = toInstant(clock());
    return { owner, result: await write({ ...account, now, commit }) };
  });
  if (owner.runTag === run?.runTag) rememberRun(db, owner);
  return result;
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

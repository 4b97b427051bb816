import { toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { letOthersIn } from '@pbm/shared/helpers/letOthersIn';
import { eq } from 'drizzle-orm';
import { inSnapshot, type Database } from '../db/Database';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import type { Head } from '../sync/cursor';
import { currentRun, rememberRun } from '../sync/runs';
import { AccountRecords } from './AccountRecords';
import { storeNextPiece } from './pieces';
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

function openAccount(tx: Database, [owner]: Owner[]): OpenAccount {
  // The account was deleted while this request was on its way.
  if (!owner) throw new Refusal('not_signed_in');
  return { tx, owner, records: new AccountRecords(tx, owner) };
}

async function lockOwner<T>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  write: (account: LockedAccount) => Promise<T>,
): Promise<T> {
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
      const stored = await storeChanges(tx, owner, clock(), run, changes, kept);
      Object.assign(owner, stored);
    };
    const now = toInstant(clock());
    return { owner, result: await write({ ...account, now, commit }) };
  });
  if (owner.runTag === run?.runTag) rememberRun(db, owner);
  return result;
}

/**
 * One transaction under the owner's lock, which orders numbering, payment checks and the change log.
 * What is left of a large write is stored first.
 */
export async function withOwnerLock<T>(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  write: (account: LockedAccount) => Promise<T>,
): Promise<T> {
  for (;;) {
    const done = await lockOwner(services, ownerId, async (account) =>
      account.owner.piecesLeft > 0
        ? storeNextPiece(account)
        : { result: await write(account) },
    );
    if (done) return done.result;
    await letOthersIn();
  }
}

/** Reads an account as it stands at one moment, which is never the middle of a large write. */
export async function withOwnerSnapshot<T>(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  read: (account: OpenAccount) => Promise<T>,
): Promise<T> {
  for (;;) {
    const done = await inSnapshot(services.db, async (tx) => {
      const account = openAccount(
        tx,
        await tx.select().from(users).where(eq(users.id, ownerId)),
      );
      return account.owner.piecesLeft > 0
        ? undefined
        : { result: await read(account) };
    });
    if (done) return done.result;
    await withOwnerLock(services, ownerId, () => Promise.resolve());
  }
}

const TRIES_IN_STEPS = 3;

/**
 * The same for many reads, which would hold the embedded database's one connection. They run one by
 * one, and again if a write overtook them. The last try is a snapshot, so a busy account still gets through.
 */
export async function withLongRead<T>(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  read: (records: AccountRecords) => Promise<T>,
): Promise<T> {
  for (let tries = 0; tries < TRIES_IN_STEPS; tries++) {
    const seen = await settledOwner(services, ownerId);
    const result = await read(new AccountRecords(services.db, seen));
    const { sequence } = await settledOwner(services, ownerId);
    if (sequence === seen.sequence) return result;
  }
  return withOwnerSnapshot(services, ownerId, ({ records }) => read(records));
}

/** The account's row, once no large write is under way. */
export const settledOwner = (
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
): Promise<Owner> =>
  withOwnerSnapshot(services, ownerId, ({ owner }) => Promise.resolve(owner));

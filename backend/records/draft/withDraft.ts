import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { Owner } from '../../db/models/users';
import type { Services } from '../../Services';
import { settledOwner, withOwnerLock } from '../withOwner';
import { Draft } from './Draft';

type Engine = Pick<Services, 'db' | 'clock'>;
type Job<T> = (draft: Draft) => Promise<T>;

export interface Stored<T> {
  /** The account once the draft is stored. */
  owner: Owner;
  result: T;
}

const TRIES_UNLOCKED = 3;

async function finish<T>(
  services: Engine,
  stored: Stored<T>,
): Promise<Stored<T>> {
  const { id, piecesLeft } = stored.owner;
  if (piecesLeft === 0) return stored;
  return { ...stored, owner: await settledOwner(services, id) };
}

/** Runs a short job under the owner's lock and stores its draft, whole or not at all. */
export async function withDraft<T>(
  services: Engine,
  ownerId: string,
  job: Job<T>,
): Promise<Stored<T>> {
  const stored = await withOwnerLock(services, ownerId, async (account) => {
    const { tx, owner, now } = account;
    const draft = new Draft(tx, owner, now);
    const result = await job(draft);
    const store = await draft.pack();
    await store(account);
    return { owner, result };
  });
  return finish(services, stored);
}

/** Undefined if the account was written to meanwhile, since the job may then have read a mixture. */
async function tryUnlocked<T>(
  services: Engine,
  ownerId: string,
  job: Job<T>,
): Promise<Stored<T> | undefined> {
  const seen = await settledOwner(services, ownerId);
  const draft = new Draft(services.db, seen, toInstant(services.clock()));
  const outcome = await job(draft).then(
    async (result) => ({ result, store: await draft.pack() }),
    (error: unknown) => ({ error }),
  );
  return withOwnerLock(services, ownerId, async (account) => {
    if (account.owner.sequence !== seen.sequence) return undefined;
    if ('error' in outcome) throw outcome.error;
    await outcome.store(account);
    return { owner: account.owner, result: outcome.result };
  });
}

/**
 * The same for a long job, which would hold the embedded database's one connection. It runs without
 * the lock, and again if it was overtaken. The last try has the lock, so a busy account still gets through.
 */
export async function withLongDraft<T>(
  services: Engine,
  ownerId: string,
  job: Job<T>,
): Promise<Stored<T>> {
  for (let tries = 0; tries < TRIES_UNLOCKED; tries++) {
    const stored = await tryUnlocked(services, ownerId, job);
    if (stored) return finish(services, stored);
  }
  return withDraft(services, ownerId, job);
}

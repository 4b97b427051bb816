import type { Owner } from '../../db/models/users';
import type { Services } from '../../Services';
import { withOwnerLock } from '../withOwner';
import { Changeset } from './Changeset';

export interface Stored<T> {
  /** The account once the changeset is stored. */
  owner: Owner;
  result: T;
}

/** Runs a job under the owner's lock and stores its changeset, whole or not at all. */
export const withChangeset = <T>(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  job: (changeset: Changeset) => Promise<T>,
): Promise<Stored<T>> =>
  withOwnerLock(services, ownerId, async (account) => {
    const { tx, owner, now } = account;
    const changeset = new Changeset(tx, owner, now);
    const result = await job(changeset);
    await changeset.store(account);
    return { owner, result };
  });

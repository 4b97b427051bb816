import type { Owner } from '../../db/models/users';
import type { Services } from '../../Services';
import { withOwnerLock } from '../withOwner';
import { Draft } from './Draft';

export interface Stored<T> {
  /** The account once the draft is stored. */
  owner: Owner;
  result: T;
}

/** Runs a job under the owner's lock and stores its draft, whole or not at all. */
export const withDraft = <T>(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  job: (draft: Draft) => Promise<T>,
): Promise<Stored<T>> =>
  withOwnerLock(services, ownerId, async (account) => {
    const { tx, owner, now } = account;
    const draft = new Draft(tx, owner, now);
    const result = await job(draft);
    await draft.store(account);
    return { owner, result };
  });

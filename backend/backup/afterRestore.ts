import { RESOURCES } from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { calendarFeeds } from '../db/models/calendarFeeds';
import { signIns } from '../db/models/signIns';
import { startingPoints } from '../db/models/startingPoints';
import { users } from '../db/models/users';
import { albumFolder, hasPageImages } from '../media/albumFiles';
import { userOf } from '../records/userOf';
import { withOwnerLock, type LockedAccount } from '../records/withOwner';
import { withoutPages } from '../recovery/albumRecords';
import { keepStartingPoints, type Version } from '../recovery/StartingPoints';
import type { Services } from '../Services';

export interface RestoreChoices {
  dataDir: string;
  /** Devices are to drop what they have beyond the backup. */
  rollsBack: boolean;
}

// Each is a copy of the account. A device that has missed more restores still recovers, with more clashes.
const COPIES_KEPT = 3;

async function pausedLinks({ records, now }: LockedAccount): Promise<Change[]> {
  return (await records.all('share-links'))
    .filter(({ revokedAt, expiresAt }) => !revokedAt && expiresAt > now)
    .map((link) => ({
      resource: 'share-links',
      id: link.id,
      record: { ...link, paused: true },
    }));
}

async function albumsWithoutPages(
  { records, owner }: LockedAccount,
  dataDir: string,
): Promise<Change[]> {
  return (await records.all('albums'))
    .filter(
      ({ id, status }) =>
        status === 'ready' &&
        !hasPageImages(dataDir, { ownerId: owner.id, id }),
    )
    .map((album) => ({
      resource: 'albums',
      id: album.id,
      record: withoutPages(
        album,
        albumFolder(dataDir, { ownerId: owner.id, id: album.id }),
      ),
    }));
}

async function keepCopy(
  account: LockedAccount,
  restoreId: string,
): Promise<void> {
  const { tx, owner, records } = account;
  const outlived = owner.restores.slice(0, -COPIES_KEPT).map(({ id }) => id);
  await tx
    .delete(startingPoints)
    .where(
      and(
        eq(startingPoints.ownerId, owner.id),
        inArray(startingPoints.source, outlived),
      ),
    );
  const keep = (versions: Version[]): Promise<void> =>
    keepStartingPoints(account, restoreId, owner.sequence, versions);
  await keep([{ resource: 'me', id: owner.id, record: userOf(owner) }]);
  for (const resource of RESOURCES) {
    const all = await records.all(resource);
    await keep(all.map((record) => ({ resource, id: record.id, record })));
  }
}

/**
 * Makes a freshly loaded backup safe to serve. It cannot know what was ended after it was taken, so
 * every sign-in and calendar feed ends and every link pauses. It is also kept as it is, for devices to recover against.
 */
export async function afterRestore(
  services: Pick<Services, 'db' | 'clock'>,
  { dataDir, rollsBack }: RestoreChoices,
): Promise<void> {
  const { db } = services;
  await db.delete(signIns);
  await db.delete(calendarFeeds);
  for (const { id } of await db.select({ id: users.id }).from(users)) {
    await withOwnerLock(services, id, async (account) => {
      const { restores, sequence } = account.owner;
      const restore = { id: randomUUID(), backupSequence: sequence, rollsBack };
      await account.commit(
        [
          ...(await pausedLinks(account)),
          ...(await albumsWithoutPages(account, dataDir)),
        ],
        { owner: { restores: [...restores, restore] } },
      );
      await keepCopy(account, restore.id);
    });
  }
}

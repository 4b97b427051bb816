import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq } from 'drizzle-orm';
import { changeLog } from '../db/models/changeLog';
import { removedAccounts } from '../db/models/removedAccounts';
import type { Services } from '../Services';
import { albumFolder, removeFolder, uploadsFolder } from './albumFiles';
import { removeAccountFiles } from './removeAccountFiles';

/** Longer than a request may last, since the upload could be another backend's. */
const ABANDONED_AFTER_MS = 3 * 60 * 60_000;

/**
 * Removes what a crash left: half-sent uploads, and the files of deleted albums and accounts.
 * A folder that the database merely does not know stays: the database may be an old backup.
 */
export async function removeLeftovers(services: Services): Promise<void> {
  const { db, settings } = services;
  const uploads = uploadsFolder(settings.dataDir);
  await mkdir(uploads, { recursive: true, mode: 0o700 });
  for (const name of await readdir(uploads)) {
    const folder = join(uploads, name);
    // The embedded database admits one backend, so there every upload is a dead one.
    const abandoned =
      !settings.databaseUrl ||
      (await stat(folder).then(
        ({ mtimeMs }) => Date.now() - mtimeMs > ABANDONED_AFTER_MS,
        () => false,
      ));
    if (abandoned) await removeFolder(folder);
  }

  const deleted = await db
    .select({ ownerId: changeLog.ownerId, id: changeLog.id })
    .from(changeLog)
    .where(and(eq(changeLog.resource, 'albums'), eq(changeLog.removed, true)));
  for (const album of deleted) {
    await removeFolder(albumFolder(settings.dataDir, album));
  }
  for (const { id } of await db.select().from(removedAccounts)) {
    await removeAccountFiles(services, id);
  }
}

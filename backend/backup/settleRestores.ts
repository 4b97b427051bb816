import { eq, sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../config/readSettings';
import type { Database } from '../db/Database';
import { markEngine } from '../db/engineMarker';
import { committedRestores } from '../db/models/committedRestores';
import { unlessMissing } from '../files/listFiles';
import { syncPath } from '../files/syncPath';
import { ALBUMS_FOLDER } from './manifest';

/** Each restore unpacks into a folder in here, and touches no live file until its database has committed. */
export const restoresFolder = (dataDir: string): string =>
  join(dataDir, 'restoring');

const REPLACED_FOLDER = 'replaced';

/** It can be cut short anywhere and run again. */
async function finish(settings: Settings, folder: string): Promise<void> {
  markEngine(settings);
  const live = join(settings.dataDir, ALBUMS_FOLDER);
  const incoming = join(folder, ALBUMS_FOLDER);
  if (!existsSync(incoming)) return;
  if (existsSync(live)) await rename(live, join(folder, REPLACED_FOLDER));
  await rename(incoming, live);
  syncPath(settings.dataDir);
}

/**
 * Finishes each restore whose database committed, and drops any other. A restore ends with this,
 * and so does every opening of the data folder, in case one was killed.
 */
export const settleRestores = (
  db: Database,
  settings: Settings,
): Promise<void> =>
  db.transaction(async (tx) => {
    // It waits for a commit that is still on its way, and for another backend that is starting.
    await tx.execute(sql`lock table ${committedRestores} in exclusive mode`);
    const root = restoresFolder(settings.dataDir);
    for (const name of (await readdir(root).catch(unlessMissing)) ?? []) {
      const folder = join(root, name);
      const hasCommitted =
        existsSync(join(folder, REPLACED_FOLDER)) ||
        (await tx.$count(
          committedRestores,
          eq(committedRestores.folder, name),
        )) > 0;
      if (hasCommitted) await finish(settings, folder);
      await rm(folder, { recursive: true, force: true });
    }
  });

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterRestore } from '../../../backend/backup/afterRestore';
import { dumpDatabase } from '../../../backend/backup/dumpDatabase';
import { loadDatabase } from '../../../backend/backup/loadDatabase';
import { signIns } from '../../../backend/db/models/signIns';
import { users } from '../../../backend/db/models/users';
import type { Services } from '../../../backend/Services';

export interface RestoreOptions {
  rollsBack?: boolean;
  /** As when a copy of the data folder is put back, which no code of ours sees. */
  byHand?: boolean;
}

/**
 * Backs up a running backend's database. Restoring it is as on a new disk, which knows no later
 * number. The sign-ins are put back afterwards, which stands for every device signing in again.
 */
export async function backUp({ db, clock, settings: { dataDir } }: Services) {
  const folder = await mkdtemp(join(tmpdir(), 'sync-backup-'));
  await dumpDatabase(db, folder);
  return {
    restore: ({ rollsBack = false, byHand = false }: RestoreOptions = {}) =>
      db.transaction(async (tx) => {
        const ended = await tx.delete(signIns).returning();
        await tx.delete(users);
        await loadDatabase(tx, folder);
        if (!byHand)
          await afterRestore({ db: tx, clock }, { dataDir, rollsBack });
        await tx.insert(signIns).values(ended).onConflictDoNothing();
      }),
    remove: () => rm(folder, { recursive: true }),
  };
}

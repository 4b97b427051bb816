import type { Instant } from '@pbm/shared/helpers/dates/day';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessMissing } from '../files/listFiles';
import { DataDirInUse, lockDataDir } from '../files/lockDataDir';
import { syncPath } from '../files/syncPath';

// A backup that is taken and restored while no backend runs is a move between databases. Nothing
// can have been revoked in between, so such a restore may keep sign-ins and links.

const markFile = (dataDir: string): string =>
  join(dataDir, 'idle-since-backup');

/** Call it before the tables are read. It marks nothing while a backend runs. */
export function markIfIdle(dataDir: string, createdAt: Instant): void {
  try {
    const unlock = lockDataDir(dataDir, { shared: false });
    try {
      writeFileSync(markFile(dataDir), createdAt);
    } finally {
      unlock();
    }
  } catch (error) {
    if (!(error instanceof DataDirInUse)) throw error;
  }
}

/** Every backend calls this before it serves. */
export function endIdleness(dataDir: string): void {
  if (!existsSync(markFile(dataDir))) return;
  rmSync(markFile(dataDir), { force: true });
  syncPath(dataDir);
}

export const isIdleSince = async (
  dataDir: string,
  createdAt: Instant,
): Promise<boolean> =>
  createdAt ===
  (await readFile(markFile(dataDir), 'utf8').catch(unlessMissing));

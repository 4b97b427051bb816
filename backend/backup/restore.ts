import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { extract, type ReadEntry } from 'tar';
import type { Logger } from 'winston';
import { CommandError, reasonOf } from '../config/CommandError';
import type { Settings } from '../config/readSettings';
import type { Database } from '../db/Database';
import { markEngine } from '../db/engineMarker';
import { users } from '../db/models/users';
import { openStorage } from '../db/openStorage';
import { listFiles } from '../files/listFiles';
import { syncPath, syncTree } from '../files/syncPath';
import { afterRestore } from './afterRestore';
import { isIdleSince } from './idleSinceBackup';
import { loadDatabase } from './loadDatabase';
import {
  ALBUMS_FOLDER,
  TABLES_FOLDER,
  verifyManifest,
  type Manifest,
} from './manifest';
import { migrateTables } from './migrateTables';
import { withScratchFolder } from './withScratchFolder';

async function unpack(file: string, cwd: string): Promise<Manifest> {
  try {
    // The asynchronous form goes on writing files after it has reported an error.
    extract({
      sync: true,
      file,
      cwd,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => (entry as ReadEntry).type === 'File',
    });
    return await verifyManifest(cwd);
  } catch (error) {
    // A full disk or a denied read says nothing against the backup.
    if (
      error instanceof CommandError ||
      (error as NodeJS.ErrnoException).syscall
    )
      throw error;
    throw new CommandError(
      `${file} is damaged or is not a backup (${reasonOf(error)}). Nothing was changed.`,
    );
  }
}

/** What a restore did besides putting the backup in place. */
export interface RestoreReport extends Manifest {
  /** No backend has run since the backup, so sign-ins and links were kept. */
  isMove: boolean;
  /** The addresses of accounts that have been deleted since. */
  leftOut: string[];
}

/** Replaces the database and the album files, or on any failure neither. */
async function replaceAll(
  db: Database,
  dataDir: string,
  folder: string,
  manifest: Manifest,
  rollsBack: boolean,
): Promise<RestoreReport> {
  const live = join(dataDir, ALBUMS_FOLDER);
  const incoming = join(folder, ALBUMS_FOLDER);
  const undo: [string, string][] = [];
  const move = async (from: string, to: string): Promise<void> => {
    await rename(from, to);
    undo.unshift([to, from]);
  };
  try {
    const tables = await migrateTables(join(folder, TABLES_FOLDER), folder);
    const isMove = await isIdleSince(dataDir, manifest.createdAt);
    return await db.transaction(async (tx) => {
      const leftOut = await loadDatabase(tx, tables);
      if (manifest.withAlbums) {
        await mkdir(incoming, { recursive: true });
        syncTree(incoming);
        if (existsSync(live)) await move(live, join(folder, 'replaced'));
        await move(incoming, live);
        syncPath(dataDir);
      }
      if (!isMove)
        await afterRestore({ db: tx, clock: Date.now }, { dataDir, rollsBack });
      return { ...manifest, isMove, leftOut };
    });
  } catch (error) {
    for (const [from, to] of undo) await rename(from, to);
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `The restore failed (${reasonOf(error)}). Nothing was changed.`,
    );
  }
}

/** Puts the backup in `file` in place of everything here. The backend must be stopped. */
export async function restore(
  settings: Settings,
  logger: Logger,
  file: string,
  { force, rollsBack = false }: { force: boolean; rollsBack?: boolean },
): Promise<RestoreReport> {
  const { dataDir } = settings;
  if (!existsSync(file)) throw new CommandError(`There is no file ${file}.`);
  const storage = await openStorage(settings, logger, { alone: true });
  return withScratchFolder(dataDir, async (folder) => {
    const manifest = await unpack(file, folder);
    const { withAlbums } = manifest;
    const occupied =
      (await storage.db.$count(users)) > 0 ||
      (withAlbums && (await listFiles(dataDir, ALBUMS_FOLDER)).length > 0);
    if (occupied && !force) {
      throw new CommandError(
        'There is already data here. To replace it with the backup, add --force.',
      );
    }
    const report = await replaceAll(
      storage.db,
      dataDir,
      folder,
      manifest,
      rollsBack,
    );
    markEngine(settings);
    return report;
  }).finally(() => storage.close());
}

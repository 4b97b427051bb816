import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { basename, dirname, join, posix } from 'node:path';
import { extract, type ReadEntry } from 'tar';
import type { Logger } from 'winston';
import { CommandError, reasonOf } from '../config/CommandError';
import type { Settings } from '../config/readSettings';
import type { Database } from '../db/Database';
import { committedRestores } from '../db/models/committedRestores';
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
  MANIFEST_FILE,
  type Manifest,
} from './manifest';
import { migrateTables } from './migrateTables';
import { restoresFolder, settleRestores } from './settleRestores';

const PARTS = [MANIFEST_FILE, TABLES_FOLDER, ALBUMS_FOLDER];

async function unpack(file: string, cwd: string): Promise<Manifest> {
  try {
    // The asynchronous form goes on writing files after it has reported an error.
    extract({
      sync: true,
      file,
      cwd,
      strict: true,
      preserveOwner: false,
      // Anything else could pass for what a restore itself keeps in this folder.
      filter: (path, entry) =>
        (entry as ReadEntry).type === 'File' &&
        PARTS.includes(posix.normalize(path).split('/')[0] ?? ''),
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

/** Its commit is the moment at which the whole restore stands. */
async function replaceDatabase(
  db: Database,
  dataDir: string,
  folder: string,
  manifest: Manifest,
  rollsBack: boolean,
): Promise<RestoreReport> {
  try {
    const tables = await migrateTables(join(folder, TABLES_FOLDER), folder);
    const isMove = await isIdleSince(dataDir, manifest.createdAt);
    if (manifest.withAlbums) {
      await mkdir(join(folder, ALBUMS_FOLDER), { recursive: true });
      syncTree(join(folder, ALBUMS_FOLDER));
      for (const parent of [folder, dirname(folder), dataDir]) syncPath(parent);
    }
    return await db.transaction(async (tx) => {
      await tx.insert(committedRestores).values({ folder: basename(folder) });
      const leftOut = await loadDatabase(tx, tables);
      if (!isMove) {
        await afterRestore(
          { db: tx, clock: Date.now },
          { dataDir: manifest.withAlbums ? folder : dataDir, rollsBack },
        );
      }
      return { ...manifest, isMove, leftOut };
    });
  } catch (error) {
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
  const folder = join(restoresFolder(dataDir), randomUUID());
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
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
    return await replaceDatabase(
      storage.db,
      dataDir,
      folder,
      manifest,
      rollsBack,
    );
  } finally {
    await settleRestores(storage.db, settings).finally(() => storage.close());
  }
}

import { toInstant } from '@pbm/shared/helpers/dates/day';
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Logger } from 'winston';
import { CommandError } from '../config/CommandError';
import type { Settings } from '../config/readSettings';
import { embeddedFolder, openStorage } from '../db/openStorage';
import { DataDirInUse, lockFile } from '../files/lockDataDir';
import { tableFile } from './backedUpTables';
import { dumpDatabase } from './dumpDatabase';
import { requestDump } from './dumpService';
import { markIfIdle } from './idleSinceBackup';
import { writeBackup } from './writeBackup';

async function dumpTables(
  settings: Settings,
  logger: Logger,
  folder: string,
): Promise<void> {
  try {
    const storage = await openStorage(settings, logger);
    await dumpDatabase(storage.db, folder).finally(() => storage.close());
  } catch (error) {
    if (!(error instanceof DataDirInUse) || settings.databaseUrl) throw error;
    await requestDump(settings.dataDir, folder);
  }
  if ((await stat(join(folder, tableFile('users')))).size === 0) {
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new CommandError(
      `${setting}: this database has no account, so there is nothing to back up.`,
    );
  }
}

/** Writes the database and the album files to `file`, whether or not the backend is running. */
export async function backUp(
  settings: Settings,
  logger: Logger,
  file: string,
): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  // A mistyped DATA_DIR must not give a backup that looks good and holds nothing.
  if (!existsSync(databaseUrl ? lockFile(dataDir) : embeddedFolder(dataDir))) {
    throw new CommandError(`DATA_DIR: there is no studio in ${dataDir}.`);
  }
  if (existsSync(file)) throw new CommandError(`${file} already exists.`);
  if (!existsSync(dirname(file)))
    throw new CommandError(`There is no folder ${dirname(file)}.`);
  const now = Date.now();
  markIfIdle(dataDir, toInstant(now));
  await writeBackup({
    dataDir,
    file,
    now,
    withAlbums: true,
    dump: (folder) => dumpTables(settings, logger, folder),
  });
}

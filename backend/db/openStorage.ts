import { join } from 'node:path';
import type { Logger } from 'winston';
import { settleRestores } from '../backup/settleRestores';
import type { Settings } from '../config/readSettings';
import { lockDataDir } from '../files/lockDataDir';
import type { OpenDatabase } from './Database';
import {
  openEmbeddedDatabase,
  openMemoryDatabase,
  type InMemory,
} from './embedded/openEmbeddedDatabase';
import { markEngine, refuseStaleEmbedded } from './engineMarker';
import { users } from './models/users';
import { openServerDatabase } from './openServerDatabase';

export const embeddedFolder = (dataDir: string): string =>
  join(dataDir, 'database');

interface StorageOptions {
  /** Without a PostgreSQL server, keep the database in memory. */
  inMemory?: InMemory;
  /** For a restore: shut out other backends even on a PostgreSQL server, and accept a stale database. */
  alone?: boolean;
}

/** Locks the data folder, then opens and migrates the database that the settings name. */
export async function openStorage(
  settings: Settings,
  logger: Logger,
  { inMemory, alone = false }: StorageOptions = {},
): Promise<OpenDatabase> {
  const { dataDir, databaseUrl } = settings;
  if (!alone) refuseStaleEmbedded(settings);
  const open = (): Promise<OpenDatabase> => {
    if (databaseUrl) return openServerDatabase(databaseUrl, logger);
    return inMemory
      ? openMemoryDatabase(inMemory)
      : openEmbeddedDatabase(embeddedFolder(dataDir));
  };
  const unlock = lockDataDir(dataDir, { shared: !!databaseUrl && !alone });
  try {
    const database = await open();
    await settleRestores(database.db, settings).catch(
      async (error: unknown) => {
        await database.close();
        throw error;
      },
    );
    // An empty server may be a mistyped address, and a restore marks its own success.
    if (databaseUrl && !alone && (await database.db.$count(users)) > 0)
      markEngine(settings);
    return { db: database.db, close: () => database.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

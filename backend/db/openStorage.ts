import { join } from 'node:path';
import type { Logger } from 'winston';
import type { Settings } from '../config/readSettings';
import { lockDataDir } from '../files/lockDataDir';
import type { OpenDatabase } from './Database';
import {
  openEmbeddedDatabase,
  openMemoryDatabase,
} from './embedded/openEmbeddedDatabase';
import { openServerDatabase } from './openServerDatabase';

export const embeddedFolder = (dataDir: string): string =>
  join(dataDir, 'database');

interface StorageOptions {
  /** Without a PostgreSQL server, keep the database in memory. */
  inMemory?: boolean;
  /** Shut out other backends even on a PostgreSQL server. */
  alone?: boolean;
}

/** Locks the data folder, then opens and migrates the database that the settings name. */
export async function openStorage(
  { dataDir, databaseUrl }: Settings,
  logger: Logger,
  { inMemory = false, alone = false }: StorageOptions = {},
): Promise<OpenDatabase> {
  const open = (): Promise<OpenDatabase> => {
    if (databaseUrl) return openServerDatabase(databaseUrl, logger);
    return inMemory
      ? openMemoryDatabase()
      : openEmbeddedDatabase(embeddedFolder(dataDir));
  };
  const unlock = lockDataDir(dataDir, { shared: !!databaseUrl && !alone });
  try {
    const database = await open();
    return { db: database.db, close: () => database.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

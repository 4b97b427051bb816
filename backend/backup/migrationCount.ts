import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { migrationsFolder } from '../db/migrationsFolder';
import { unlessMissing } from '../files/listFiles';

// The count lies with the tables, not in the manifest: they may have been written by a running
// backend that is older than the `backup` command which packs them.
const countFile = (folder: string): string => join(folder, 'schema.json');
const countSchema = z.object({ migrations: z.int().min(1) });

/** Release 0.1.0 wrote no count. */
const MIGRATIONS_OF_FORMAT_1 = 2;

export const knownMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder });

export const writeMigrationCount = (folder: string): Promise<void> =>
  writeFile(
    countFile(folder),
    JSON.stringify({ migrations: knownMigrations().length }),
  );

/** How many migrations the database had whose tables are in `folder`. */
export async function readMigrationCount(folder: string): Promise<number> {
  const text = await readFile(countFile(folder), 'utf8').catch(unlessMissing);
  return text
    ? countSchema.parse(JSON.parse(text)).migrations
    : MIGRATIONS_OF_FORMAT_1;
}

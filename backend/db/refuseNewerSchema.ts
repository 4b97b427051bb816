import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Database } from './Database';
import { migrationsFolder } from './migrationsFolder';
import { selectRows } from './selectRows';

/** Drizzle passes over migrations that it does not know, and this release would then misread the tables. */
export async function refuseNewerSchema(db: Database): Promise<void> {
  const newestKnown = Math.max(
    ...readMigrationFiles({ migrationsFolder }).map(
      ({ folderMillis }) => folderMillis,
    ),
  );
  const unknown = await selectRows(
    db,
    sql`select from drizzle.__drizzle_migrations where created_at > ${newestKnown}`,
  );
  if (unknown.length === 0) return;
  throw new Error(
    'a newer release has used it. Update this one, or restore an older backup into an empty database.',
  );
}

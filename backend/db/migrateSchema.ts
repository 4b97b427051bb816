import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import type { Database } from './Database';
import { finishLargeWrites } from './finishLargeWrites';
import { migrationsFolder } from './migrationsFolder';
import { selectRows } from './selectRows';

const NEWER =
  'a newer release has used it. Update this one, or restore an older backup into an empty database.';

// Release 0.1.0 checks nothing, but it reads the list of migrations under Drizzle's usual name.
// So the list moves, and reading the old name raises the refusal.
const SHUT_OUT_FIRST_RELEASE = sql.raw(`do $do$ begin
  alter table drizzle.__drizzle_migrations rename to migrations;
  create function drizzle.refuse() returns setof drizzle.migrations language plpgsql
    as $$ begin raise '${NEWER}'; end $$;
  create view drizzle.__drizzle_migrations as select * from drizzle.refuse();
end $do$`);

/** Brings the tables up to this release with the driver's `migrate`, and refuses those of a newer one. */
export async function migrateSchema<Db extends Database>(
  db: Db,
  migrate: (db: Db, config: MigrationConfig) => Promise<void>,
): Promise<void> {
  const moved = await selectRows(
    db,
    sql`select where to_regclass('drizzle.migrations') is not null`,
  );
  const hasMoved = moved.length > 0;
  await finishLargeWrites(db);
  await migrate(db, {
    migrationsFolder,
    migrationsTable: hasMoved ? 'migrations' : undefined,
  });
  if (!hasMoved) await db.execute(SHUT_OUT_FIRST_RELEASE);

  // Drizzle passes over migrations that it does not know.
  const newestKnown = Math.max(
    ...readMigrationFiles({ migrationsFolder }).map(
      ({ folderMillis }) => folderMillis,
    ),
  );
  const unknown = await selectRows(
    db,
    sql`select from drizzle.migrations where created_at > ${newestKnown}`,
  );
  if (unknown.length > 0) throw new Error(NEWER);
}

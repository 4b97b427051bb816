import { sql } from 'drizzle-orm';
import type { Database } from './Database';
import { selectRows } from './selectRows';

/** Every table whose rows belong to an account. The database is asked, so a new table cannot be forgotten. */
export async function ownedTables(db: Database): Promise<string[]> {
  const tables = await selectRows<{ name: string }>(
    db,
    sql`select relname::text as name from pg_class
      where oid in (select conrelid from pg_constraint where confrelid = 'users'::regclass)
      order by 1`,
  );
  return tables.map(({ name }) => name);
}

import { sql } from 'drizzle-orm';
import { selectRows } from '../db/selectRows';
import type { Database } from '../db/Database';

/**
 * The accounts, the deleted ones, and every table whose rows belong to an account. The database is
 * asked, so a new table cannot be forgotten. The rest, such as sign-in codes, are short-lived.
 */
export async function backedUpTables(db: Database): Promise<string[]> {
  const owned = await selectRows<{ name: string }>(
    db,
    sql`select relname::text as name from pg_class
      where oid in (select conrelid from pg_constraint where confrelid = 'users'::regclass)
      order by 1`,
  );
  return ['users', 'removedAccounts', ...owned.map(({ name }) => name)];
}

export const tableFile = (table: string): string => `${table}.jsonl`;

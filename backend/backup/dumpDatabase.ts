import { sql } from 'drizzle-orm';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inSnapshot, type Database } from '../db/Database';
import { selectRows } from '../db/selectRows';
import { backedUpTables, tableFile } from './backedUpTables';
import { writeMigrationCount } from './migrationCount';

async function* jsonLines(tx: Database, table: string): AsyncGenerator<string> {
  await tx.execute(
    sql`declare dump cursor for select to_jsonb(t)::text as line from ${sql.identifier(table)} t`,
  );
  for (;;) {
    const rows = await selectRows<{ line: string }>(
      tx,
      sql`fetch 200 from dump`,
    );
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close dump`);
}

/** Writes one moment of the database into `folder`: a file a table, a JSON object a row. */
export async function dumpDatabase(
  db: Database,
  folder: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeMigrationCount(folder);
  await inSnapshot(db, async (tx) => {
    for (const table of await backedUpTables(tx)) {
      await writeFile(join(folder, tableFile(table)), jsonLines(tx, table));
    }
  });
}

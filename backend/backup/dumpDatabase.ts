import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inSnapshot, type Database } from '../db/Database';
import { BACKED_UP_TABLES, tableFile } from './backedUpTables';

async function* jsonLines(
  tx: Database,
  table: PgTable,
): AsyncGenerator<string> {
  await tx.execute(
    sql`declare dump cursor for select to_jsonb(t)::text as line from ${table} t`,
  );
  for (;;) {
    const { rows } = (await tx.execute(sql`fetch 200 from dump`)) as {
      rows: { line: string }[];
    };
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
  await inSnapshot(db, async (tx) => {
    for (const table of BACKED_UP_TABLES) {
      await writeFile(join(folder, tableFile(table)), jsonLines(tx, table));
    }
  });
}

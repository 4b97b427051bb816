import { pacer } from '@pbm/shared/helpers/letOthersIn';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inSnapshot, type Database } from '../db/Database';
import { selectRows } from '../db/selectRows';
import { backedUpTables, tableFile } from './backedUpTables';
import { writeMigrationCount } from './migrationCount';

const BLOCKS_A_READ = 10;

/** A table that does not change meanwhile, a few blocks at a time. */
async function* jsonLines(db: Database, table: string): AsyncGenerator<string> {
  const name = sql.identifier(table);
  const [size] = await selectRows<{ blocks: number }>(
    db,
    sql`select (pg_relation_size(quote_ident(${table})) / current_setting('block_size')::int)::int as blocks`,
  );
  const startOf = (block: number): SQLWrapper => sql`${`(${block},0)`}::tid`;
  const pace = pacer();
  for (let block = 0; block < (size?.blocks ?? 0); block += BLOCKS_A_READ) {
    const rows = await selectRows<{ line: string }>(
      db,
      sql`select to_jsonb(t)::text as line from ${name} t
        where ctid >= ${startOf(block)} and ctid < ${startOf(block + BLOCKS_A_READ)}`,
    );
    yield rows.map(({ line }) => `${line}\n`).join('');
    await pace();
  }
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

import { sql } from 'drizzle-orm';
import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { insertJson } from '../db/upsertRows';
import { backedUpTables, tableFile } from './backedUpTables';

const BATCH_BYTES = 1_000_000;

async function loadTable(
  tx: Database,
  table: string,
  path: string,
): Promise<void> {
  const insert = (lines: string): Promise<unknown> =>
    tx.execute(
      insertJson(
        sql.identifier(table),
        `[${lines.trim().replaceAll('\n', ',')}]`,
      ),
    );
  // Not readline: newer Nodes also end a line at U+2028 and U+2029, which a row's text can hold.
  const chunks: AsyncIterable<string> = createReadStream(path, {
    encoding: 'utf8',
    highWaterMark: BATCH_BYTES,
  });
  let rest = '';
  for await (const chunk of chunks) {
    const text = rest + chunk;
    const end = text.lastIndexOf('\n') + 1;
    await insert(text.slice(0, end));
    rest = text.slice(end);
  }
  await insert(rest);
}

/** Fills the empty tables of `db` from what `dumpDatabase` wrote at the same migration. */
export async function loadTables(db: Database, folder: string): Promise<void> {
  for (const table of await backedUpTables(db)) {
    const path = join(folder, tableFile(table));
    // Format 1 left the deleted accounts out.
    if (table === 'removedAccounts' && !existsSync(path)) continue;
    await loadTable(db, table, path);
    await db.execute(sql`analyze ${sql.identifier(table)}`);
  }
}

import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { users } from '../db/models/users';
import { insertJson } from '../db/upsertRows';
import { raiseCounters } from '../records/numbering';
import { BACKED_UP_TABLES, tableFile } from './backedUpTables';

const BATCH_BYTES = 1_000_000;

async function loadTable(
  tx: Database,
  table: PgTable,
  path: string,
): Promise<void> {
  const insert = (lines: string): Promise<unknown> =>
    tx.execute(insertJson(table, `[${lines.trim().replaceAll('\n', ',')}]`));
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

/** Replaces every account with those that `dumpDatabase` wrote. Run it in a transaction. */
export async function loadDatabase(
  tx: Database,
  folder: string,
): Promise<void> {
  const counters = await tx.select().from(numberCounters);
  await tx.delete(users);
  for (const table of BACKED_UP_TABLES) {
    await loadTable(tx, table, join(folder, tableFile(table)));
  }
  await tx.execute(sql`analyze ${sql.join(BACKED_UP_TABLES, sql`, `)}`);

  // Numbers given out since the backup are on papers that clients hold.
  for (const { id } of await tx.select({ id: users.id }).from(users)) {
    await raiseCounters(
      tx,
      id,
      counters.filter(({ ownerId }) => ownerId === id),
    );
  }
}

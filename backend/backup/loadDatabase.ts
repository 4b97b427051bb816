import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { users } from '../db/models/users';
import { insertJson } from '../db/upsertRows';
import { raiseCounters } from '../records/numbering';
import { BACKED_UP_TABLES, tableFile } from './backedUpTables';

const BATCH_CHARACTERS = 1_000_000;

async function loadTable(
  tx: Database,
  table: PgTable,
  path: string,
): Promise<void> {
  let batch = '';
  const flush = async (): Promise<void> => {
    await tx.execute(insertJson(table, `[${batch.slice(1)}]`));
    batch = '';
  };
  const file = await open(path);
  try {
    for await (const line of file.readLines()) {
      batch += `,${line}`;
      if (batch.length > BATCH_CHARACTERS) await flush();
    }
  } finally {
    await file.close();
  }
  await flush();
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

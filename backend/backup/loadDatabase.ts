import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { users } from '../db/models/users';
import { raiseCounters } from '../records/numbering';
import { loadTables } from './loadTables';

/** Replaces every account with those that `dumpDatabase` wrote. Run it in a transaction. */
export async function loadDatabase(
  tx: Database,
  folder: string,
): Promise<void> {
  const counters = await tx.select().from(numberCounters);
  await tx.delete(users);
  await loadTables(tx, folder);

  // Numbers given out since the backup are on papers that clients hold.
  for (const { id } of await tx.select({ id: users.id }).from(users)) {
    await raiseCounters(
      tx,
      id,
      counters.filter(({ ownerId }) => ownerId === id),
    );
  }
}

import { inArray } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { removedAccounts } from '../db/models/removedAccounts';
import { users } from '../db/models/users';
import { raiseCounters } from '../records/numbering';
import { loadTables } from './loadTables';

/**
 * Replaces every account with those that `dumpDatabase` wrote. Run it in a transaction.
 * Returns the addresses of the accounts that it left out, because they have been deleted since.
 */
export async function loadDatabase(
  tx: Database,
  folder: string,
): Promise<string[]> {
  const counters = await tx.select().from(numberCounters);
  const deletions = await tx.delete(removedAccounts).returning();
  await tx.delete(users);
  await loadTables(tx, folder);

  for (const deletion of deletions)
    await tx.insert(removedAccounts).values(deletion).onConflictDoNothing();
  const leftOut = await tx
    .delete(users)
    .where(
      inArray(
        users.id,
        deletions.map(({ id }) => id),
      ),
    )
    .returning({ email: users.email });

  // Numbers given out since the backup are on papers that clients hold.
  for (const { id } of await tx.select({ id: users.id }).from(users)) {
    await raiseCounters(
      tx,
      id,
      counters.filter(({ ownerId }) => ownerId === id),
    );
  }
  return leftOut.map(({ email }) => email);
}

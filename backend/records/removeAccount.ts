import { eq } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { removedAccounts } from '../db/models/removedAccounts';
import { users } from '../db/models/users';

/** Everything that the account owns goes with its row. */
export const removeAccount = (db: Database, id: string): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, id));
    await tx.insert(removedAccounts).values({ id }).onConflictDoNothing();
  });

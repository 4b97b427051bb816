import { pacer } from '@pbm/shared/helpers/letOthersIn';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { removedAccounts } from '../db/models/removedAccounts';
import { sessions } from '../db/models/sessions';
import { shareLinks } from '../db/models/shareLinks';
import { users } from '../db/models/users';
import { ownedTables } from '../db/ownedTables';
import { selectRows } from '../db/selectRows';

const ROWS_A_STATEMENT = 5000;

// It is no e-mail address, so nobody can sign in with it.
const closedName = (id: string): string => `closed ${id}`;

/** Shuts every way into an account at once, and frees its address. After a crash, the next start removes the rest. */
export const closeAccount = (db: Database, id: string): Promise<void> =>
  db.transaction(async (tx) => {
    await tx
      .update(users)
      // The new sequence keeps a draft that is under way from putting the address back.
      .set({ email: closedName(id), sequence: sql`${users.sequence} + 1` })
      .where(eq(users.id, id));
    await tx.delete(sessions).where(eq(sessions.ownerId, id));
    await tx.delete(shareLinks).where(eq(shareLinks.ownerId, id));
    await tx.insert(removedAccounts).values({ id }).onConflictDoNothing();
  });

/** Removes an account's rows if it is closed. One statement would hold the embedded database for too long. */
export async function removeClosedAccount(
  db: Database,
  id: string,
): Promise<void> {
  const isClosed = and(eq(users.id, id), eq(users.email, closedName(id)));
  if ((await db.$count(users, isClosed)) === 0) return;
  const pace = pacer();
  for (const table of (await ownedTables(db)).map(sql.identifier)) {
    const some = sql`select ctid from ${table} where "ownerId" = ${id} limit ${ROWS_A_STATEMENT}`;
    const remove = sql`delete from ${table} where ctid = any(array(${some})) and "ownerId" = ${id} returning 1`;
    while ((await selectRows(db, remove)).length > 0) await pace();
  }
  await db.delete(users).where(isClosed);
}

import { eq } from 'drizzle-orm';
import { removedAccounts } from '../db/models/removedAccounts';
import { users } from '../db/models/users';
import type { Services } from '../Services';
import { ownerFolder, removeFolder } from './albumFiles';

/** Ends an account's deletion. Its files stay if a restore by release 0.1.0 has brought it back since. */
export async function removeAccountFiles(
  { db, settings }: Services,
  id: string,
): Promise<void> {
  const isBack = (await db.$count(users, eq(users.id, id))) > 0;
  if (isBack)
    await db.delete(removedAccounts).where(eq(removedAccounts.id, id));
  else await removeFolder(ownerFolder(settings.dataDir, id));
}

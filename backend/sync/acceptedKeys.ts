import { toInstant } from '@pbm/shared/dates/day';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { acceptedSaves } from '../db/models/acceptedSaves';
import type { LockedAccount } from '../records/withOwner';

// A repeat after this still doubles no record, but may be shown as a clash with itself.
const KEPT_MS = 90 * 24 * 3_600_000;

/** Those of `keys` that the account has accepted before. */
export async function acceptedKeys(
  { tx, owner }: LockedAccount,
  keys: string[],
): Promise<Set<string>> {
  const { ownerId, key } = acceptedSaves;
  const rows = await tx
    .select({ key })
    .from(acceptedSaves)
    .where(and(eq(ownerId, owner.id), inArray(key, keys)));
  return new Set(rows.map((row) => row.key));
}

export async function rememberKeys(
  { tx, owner, now }: LockedAccount,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  const { ownerId, acceptedAt } = acceptedSaves;
  const oldest = toInstant(Date.parse(now) - KEPT_MS);
  await tx
    .delete(acceptedSaves)
    .where(and(eq(ownerId, owner.id), lt(acceptedAt, oldest)));
  await tx
    .insert(acceptedSaves)
    .values(keys.map((key) => ({ ownerId: owner.id, key, acceptedAt: now })))
    .onConflictDoNothing();
}

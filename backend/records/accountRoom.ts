import { Refusal } from '@pbm/shared/errors/Refusal';
import { LIMITS } from '@pbm/shared/limits';
import { and, count, eq, sql } from 'drizzle-orm';
import { changeLog } from '../db/models/changeLog';
import type { OpenAccount } from './withOwner';

/** A small write counts as this much, so that one figure tracks both limits. */
const BYTES_A_RECORD = LIMITS.accountBytes / LIMITS.accountRecords;
const FIRST_ALLOWANCE_BYTES = 1_000_000;

// Counting reads the whole account. So each count allows a tenth of the room that it found to be
// written unchecked, and a real studio is counted about once while a backend runs.
const allowances = new Map<string, number>();

async function roomLeft({ tx, owner }: OpenAccount): Promise<number> {
  const [used = { records: 0, bytes: 0 }] = await tx
    .select({
      records: count(),
      bytes: sql`coalesce(sum(${changeLog.bytes}), 0)`.mapWith(Number),
    })
    .from(changeLog)
    .where(and(eq(changeLog.ownerId, owner.id), eq(changeLog.removed, false)));
  return (
    LIMITS.accountBytes - Math.max(used.bytes, used.records * BYTES_A_RECORD)
  );
}

/** Refuses to add about this much to an account that has no room for it. */
export async function requireAccountRoom(
  account: OpenAccount,
  added: { records: number; bytes: number },
): Promise<void> {
  const { id } = account.owner;
  const cost = Math.max(added.bytes, added.records * BYTES_A_RECORD);
  const allowance = (allowances.get(id) ?? FIRST_ALLOWANCE_BYTES) - cost;
  allowances.set(id, allowance);
  if (allowance >= 0) return;
  const room = (await roomLeft(account)) - cost;
  if (room < 0) throw new Refusal('account_full');
  allowances.set(id, room / 10);
}

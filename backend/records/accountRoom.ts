import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { Change } from '@pbm/shared/model/requests/write';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { changeLog } from '../db/models/changeLog';
import { bytesOf } from './storeChanges';

/** A small write counts as this much, so that one figure tracks both limits. */
const BYTES_A_RECORD = LIMITS.accountBytes / LIMITS.accountRecords;
const FIRST_ALLOWANCE_BYTES = 1_000_000;

// Counting reads the whole account. So each count allows a tenth of the room that it found to be
// written unchecked, and a real studio is counted about once while a backend runs.
const allowances = new Map<string, number>();

interface Account {
  db: Database;
  id: string;
  /** Changes that are decided and not yet in the database. */
  unstored?: () => Change[];
}

async function roomLeft({ db, id, unstored }: Account): Promise<number> {
  const changes = unstored?.() ?? [];
  const ids = changes.map((change) => change.id);
  const [used = { records: 0, bytes: 0 }] = await db
    .select({
      records: count(),
      bytes: sql`coalesce(sum(${changeLog.bytes}), 0)`.mapWith(Number),
    })
    .from(changeLog)
    .where(
      and(
        eq(changeLog.ownerId, id),
        eq(changeLog.removed, false),
        sql`${changeLog.id} <> all(${sql.param(ids)}::uuid[])`,
      ),
    );
  const live = changes.filter(({ record }) => record);
  const bytes = used.bytes + sumBy(live, bytesOf);
  const records = used.records + live.length;
  return LIMITS.accountBytes - Math.max(bytes, records * BYTES_A_RECORD);
}

/** Refuses to add about this much to an account that has no room for it. */
export async function requireAccountRoom(
  account: Account,
  added: { records: number; bytes: number },
): Promise<void> {
  const { id } = account;
  const cost = Math.max(added.bytes, added.records * BYTES_A_RECORD);
  const allowance = (allowances.get(id) ?? FIRST_ALLOWANCE_BYTES) - cost;
  allowances.set(id, allowance);
  if (allowance >= 0) return;
  const room = (await roomLeft(account)) - cost;
  if (room < 0) throw new Refusal('account_full');
  allowances.set(id, room / 10);
}

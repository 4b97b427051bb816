import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { answeredSaves } from '../db/models/answeredSaves';
import type { Changeset } from '../records/changeset/Changeset';
import type { LockedAccount } from '../records/withOwner';

// A repeat after this still doubles no record, but may be shown as a clash with itself.
const KEPT_MS = 90 * 24 * 3_600_000;

/** By a save's key: its refusal, or null where it was accepted. */
export type Answers = Map<string, ErrorBody | null>;

export async function earlierAnswers(
  { db, owner }: Changeset,
  keys: string[],
): Promise<Answers> {
  const { ownerId, key, error } = answeredSaves;
  const rows = await db
    .select({ key, error })
    .from(answeredSaves)
    .where(and(eq(ownerId, owner.id), inArray(key, keys)));
  return new Map(rows.map((row) => [row.key, row.error]));
}

async function storeAnswers(
  { tx, owner, now }: LockedAccount,
  answers: Answers,
): Promise<void> {
  const { ownerId, answeredAt } = answeredSaves;
  const oldest = toInstant(Date.parse(now) - KEPT_MS);
  await tx
    .delete(answeredSaves)
    .where(and(eq(ownerId, owner.id), lt(answeredAt, oldest)));
  const rows = Array.from(answers, ([key, error]) => ({
    ownerId: owner.id,
    key,
    error,
    answeredAt: now,
  }));
  await tx.insert(answeredSaves).values(rows).onConflictDoNothing();
}

export function rememberAnswers(changeset: Changeset, answers: Answers): void {
  if (answers.size > 0)
    changeset.alsoStore((account) => storeAnswers(account, answers));
}

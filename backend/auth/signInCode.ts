import { toInstant } from '@pbm/shared/dates/day';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { eq, lt } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import { signInCodes } from '../db/models/signInCodes';
import type { Services } from '../Services';

export const CODE_MINUTES = 10;
export const RATE_WINDOW_MS = 15 * 60_000;
const TRIES_PER_CODE = 5;
// Counted across codes, or asking for new ones would allow endless guessing.
const FAILURES_PER_DAY = 20;
const DAY_MS = 24 * 60 * 60_000;

// Keyed, since a plain hash of six digits is undone in a second.
const hashCode = (key: Buffer, email: string, code: string): string =>
  createHmac('sha256', key).update(`sign-in:${email}:${code}`).digest('hex');

/** Makes a code for `email`, in place of any earlier one. */
export async function issueCode(
  { db, clock, settings, signingKey }: Services,
  email: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const ms = clock();
  const now = toInstant(ms);
  const fresh = {
    codeHash: hashCode(signingKey, email, code),
    expiresAt: toInstant(ms + CODE_MINUTES * 60_000),
    triesLeft: TRIES_PER_CODE,
  };
  const noRequests = {
    requests: 0,
    requestsResetAt: toInstant(ms + RATE_WINDOW_MS),
  };
  const noFailures = { failures: 0, failuresResetAt: toInstant(ms + DAY_MS) };

  await db
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, toInstant(ms - DAY_MS)));
  await db.transaction(async (tx) => {
    const blank = { email, ...fresh, ...noRequests, ...noFailures };
    // The idle update locks and returns the row that is already there.
    const [row = blank] = await tx
      .insert(signInCodes)
      .values(blank)
      .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
      .returning();
    const counts = {
      ...row,
      ...(row.requestsResetAt <= now && noRequests),
      ...(row.failuresResetAt <= now && noFailures),
    };
    if (counts.failures >= FAILURES_PER_DAY)
      throw new Refusal('sign_in_paused');
    if (counts.requests >= settings.codesPerEmail)
      throw new Refusal('too_often');
    await tx
      .update(signInCodes)
      .set({ ...counts, ...fresh, requests: counts.requests + 1 })
      .where(eq(signInCodes.email, email));
  });
  return code;
}

/** Uses up the code if it is right, and one try if it is not. */
export function redeemCode(
  { db, clock, signingKey }: Services,
  email: string,
  code: string,
): Promise<boolean> {
  const ofEmail = eq(signInCodes.email, email);
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(signInCodes)
      .where(ofEmail)
      .for('update');
    if (
      !row ||
      row.triesLeft === 0 ||
      row.failures >= FAILURES_PER_DAY ||
      row.expiresAt <= toInstant(clock())
    ) {
      return false;
    }
    if (row.codeHash === hashCode(signingKey, email, code)) {
      await tx.delete(signInCodes).where(ofEmail);
      return true;
    }
    await tx
      .update(signInCodes)
      .set({ triesLeft: row.triesLeft - 1, failures: row.failures + 1 })
      .where(ofEmail);
    return false;
  });
}

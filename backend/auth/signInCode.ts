import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { CODE_MINUTES } from '@pbm/shared/model/requests/signIn';
import { eq, lte } from 'drizzle-orm';
import { signInCodes, signInCounts } from '../db/models/signInCodes';
import type { Services } from '../Services';
import { randomToken } from './signIns';
import { signedDigits } from './signedDigits';
import { SignInCounts, type Allowance } from './SignInCounts';

export const RATE_WINDOW_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

// Each caller has allowances of its own, so a stranger cannot use up the owner's. The higher ones
// for all callers together bound the guesses and the mail of someone with many addresses.
const ALL_ASKS: Allowance = {
  name: 'asks',
  most: 50,
  windowMs: RATE_WINDOW_MS,
};
const ALL_FAILURES: Allowance = {
  name: 'failures',
  most: 100,
  windowMs: DAY_MS,
};

const allowancesOf = (
  caller: string,
): Record<'asks' | 'tries' | 'failures', Allowance> => ({
  asks: { name: `asks by ${caller}`, most: 10, windowMs: RATE_WINDOW_MS },
  tries: { name: `tries by ${caller}`, most: 5, windowMs: DAY_MS },
  // Counted across codes, or asking for new ones would allow endless guessing.
  failures: { name: `failures by ${caller}`, most: 20, windowMs: DAY_MS },
});

const codeOf = (key: Buffer, seed: string): string =>
  signedDigits(key, 6, ['code', seed]);

/**
 * The code to send to `email`. One that is still good is sent again and lasts longer, so neither
 * a stranger's request nor a failed mail cancels the code that the owner is about to type.
 */
export async function issueCode(
  { db, clock, signingKey }: Services,
  email: string,
  caller: string,
): Promise<string> {
  const now = clock();
  const expiresAt = toInstant(now + CODE_MINUTES * 60_000);
  const own = allowancesOf(caller);
  await db
    .delete(signInCodes)
    .where(lte(signInCodes.expiresAt, toInstant(now)));
  await db
    .delete(signInCounts)
    .where(lte(signInCounts.resetAt, toInstant(now)));

  return db.transaction(async (tx) => {
    const fresh = { email, seed: randomToken(), expiresAt };
    // This also locks the row, which orders the address's requests.
    const [{ seed } = fresh] = await tx
      .insert(signInCodes)
      .values(fresh)
      .onConflictDoUpdate({ target: signInCodes.email, set: { expiresAt } })
      .returning();
    const counts = new SignInCounts(tx, email, now);
    if (await counts.isUsedUp(own.failures, ALL_FAILURES, ALL_ASKS))
      throw new Refusal('sign_in_paused');
    if (!(await counts.use(own.asks))) throw new Refusal('too_often');
    await counts.use(ALL_ASKS);
    await counts.reset(own.tries);
    return codeOf(signingKey, seed);
  });
}

/** Uses up the code if it is right, and one of the caller's tries if it is not. */
export function redeemCode(
  { db, clock, signingKey }: Services,
  { email, code }: { email: string; code: string },
  caller: string,
): Promise<boolean> {
  const now = clock();
  const own = allowancesOf(caller);
  const guesses = [own.tries, own.failures, ALL_FAILURES];
  const ofEmail = eq(signInCodes.email, email);
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(signInCodes)
      .where(ofEmail)
      .for('update');
    const counts = new SignInCounts(tx, email, now);
    if (
      !row ||
      row.expiresAt <= toInstant(now) ||
      (await counts.isUsedUp(...guesses))
    )
      return false;
    if (code !== codeOf(signingKey, row.seed)) {
      for (const allowance of guesses) await counts.use(allowance);
      return false;
    }
    await tx.delete(signInCodes).where(ofEmail);
    await counts.reset(...guesses, own.asks, ALL_ASKS);
    return true;
  });
}

import { CODE_MINUTES } from '@pbm/shared/model/requests/signIn';
import { and, eq } from 'drizzle-orm';
import { signIns } from '../db/models/signIns';
import { users } from '../db/models/users';
import type { Services } from '../Services';
import { hashToken, isLive } from './signIns';
import { signedDigits } from './signedDigits';
import { SignInCounts } from './SignInCounts';

// A spare code comes from the terminal or a signed-in device, and no limit applies to it, so it is
// too long to guess. It is signed, not stored: a command cannot open a database that is in use.
// Its first three digits are the second at which it was made.

const SIGNED_DIGITS = 17;
const SECONDS = 1000;

export const TERMINAL = 'terminal';

export const isSpareCode = (code: string): boolean =>
  code.length === 3 + SIGNED_DIGITS;

const sign = (
  key: Buffer,
  email: string,
  issuer: string,
  second: number,
): string =>
  String(second % SECONDS).padStart(3, '0') +
  signedDigits(key, SIGNED_DIGITS, ['spare', email, issuer, second]);

/** In groups of four. `issuer` is the terminal or a sign-in's id, and the code ends with that sign-in. */
export const spareCode = (
  key: Buffer,
  email: string,
  issuer: string,
  now: number,
): string =>
  sign(key, email, issuer, Math.floor(now / 1000)).replace(
    /\d{4}(?!$)/g,
    '$& ',
  );

/** Uses up a good code, and returns its issuer. */
export async function redeemSpareCode(
  { db, clock, signingKey }: Services,
  { email, code }: { email: string; code: string },
): Promise<string | undefined> {
  const now = clock();
  const second = Math.floor(now / 1000);
  const age = (second - Number(code.slice(0, 3))) % SECONDS;
  if (!(age < CODE_MINUTES * 60)) return undefined;

  const devices = await db
    .select({ id: signIns.id })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.ownerId))
    .where(and(eq(users.email, email), isLive(now)));
  const issuer = [TERMINAL, ...devices.map(({ id }) => id)].find(
    (each) => sign(signingKey, email, each, second - age) === code,
  );
  if (!issuer) return undefined;
  const once = {
    name: `spare ${hashToken(code)}`,
    most: 1,
    windowMs: CODE_MINUTES * 60_000,
  };
  return (await new SignInCounts(db, email, now).use(once))
    ? issuer
    : undefined;
}

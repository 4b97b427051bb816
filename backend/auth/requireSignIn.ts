import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import { signIns, type SignIn } from '../db/models/signIns';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import { mayUse } from './admission';
import { hashToken, lapsedBy } from './signIns';

// Noting every request would make each read a write.
const SEEN_EVERY_MS = 15 * 60_000;

interface SignedIn {
  owner: Owner;
  signIn: SignIn;
}

type AnyRequest = Pick<Request, 'headers'>;
const signedIn = new WeakMap<AnyRequest, SignedIn>();

export const bearerToken = (request: Request): string =>
  /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';

/** The account and the sign-in behind a request that has passed `requireSignIn`, as they stood on arrival. */
export function signInOf(request: AnyRequest): SignedIn {
  const found = signedIn.get(request);
  if (!found) throw new Refusal('not_signed_in');
  return found;
}

export const ownerOf = (request: AnyRequest): Owner => signInOf(request).owner;

export function requireSignIn({
  db,
  settings,
  clock,
}: Services): RequestHandler {
  const findSignIn = db
    .select({ owner: users, signIn: signIns })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.ownerId))
    .where(
      and(
        eq(signIns.tokenHash, sql.placeholder('tokenHash')),
        gt(signIns.lastSeenAt, sql.placeholder('lapsedBy')),
      ),
    )
    .prepare('findSignIn');

  return async (request, response, next) => {
    const now = clock();
    const tokenHash = hashToken(bearerToken(request));
    const [found] = await findSignIn.execute({
      tokenHash,
      lapsedBy: lapsedBy(now),
    });
    if (!found || !mayUse(settings, found.owner.email))
      throw new Refusal('not_signed_in');
    if (found.signIn.lastSeenAt <= toInstant(now - SEEN_EVERY_MS)) {
      await db
        .update(signIns)
        .set({ lastSeenAt: toInstant(now) })
        .where(eq(signIns.tokenHash, tokenHash));
    }
    signedIn.set(request, found);
    response.set('Cache-Control', 'no-store');
    next();
  };
}

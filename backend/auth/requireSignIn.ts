import { Refusal } from '@pbm/shared/errors/Refusal';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import { sessions } from '../db/models/sessions';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import { hashToken, mayUse } from './session';

const owners = new WeakMap<object, Owner>();

export const bearerToken = (request: Request): string =>
  /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';

/** The account behind a request that has passed `requireSignIn`, as it stood on arrival. */
export function ownerOf(request: Pick<Request, 'headers'>): Owner {
  const owner = owners.get(request);
  if (!owner) throw new Refusal('not_signed_in');
  return owner;
}

export function requireSignIn(services: Services): RequestHandler {
  const findOwner = services.db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('findOwner');

  return async (request, response, next) => {
    const [owner] = await findOwner.execute({
      tokenHash: hashToken(bearerToken(request)),
    });
    if (!owner || !mayUse(services, owner.email))
      throw new Refusal('not_signed_in');
    owners.set(request, owner);
    response.set('Cache-Control', 'no-store');
    next();
  };
}

import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Device } from '@pbm/shared/model/requests/signIn';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { Router } from 'express';
import { bearerToken, signInOf } from '../auth/requireSignIn';
import { endSignIn, isLive } from '../auth/signIns';
import { spareCode } from '../auth/spareCode';
import type { Database } from '../db/Database';
import { signIns, type SignIn } from '../db/models/signIns';
import { withOwnerLock } from '../records/withOwner';
import type { Services } from '../Services';

/** The sign-ins that end along with `id`: those from its spare codes, and from theirs, but never the caller's. */
const endingWith = (id: string, all: SignIn[], caller: SignIn): string[] =>
  all
    .filter((each) => each.cameFrom.includes(id) && each.id !== caller.id)
    .map((each) => each.id);

/** An account's sign-ins. They store nothing new, so they work on a full disk. */
export function deviceRoutes(services: Services): Router {
  const { clock, signingKey, settings } = services;
  const router = Router();

  const liveSignIns = (db: Database, ownerId: string): Promise<SignIn[]> =>
    db
      .select()
      .from(signIns)
      .where(and(eq(signIns.ownerId, ownerId), isLive(clock())))
      .orderBy(desc(signIns.lastSeenAt), signIns.id);

  router.post('/auth/sign-out', async (request, response) => {
    await endSignIn(services, bearerToken(request));
    response.status(204).end();
  });

  router.post('/auth/spare-code', (request, response) => {
    const { owner, signIn } = signInOf(request);
    response.json({
      code: spareCode(signingKey, owner.email, signIn.id, clock()),
      publicUrl: settings.publicUrl,
    });
  });

  router.get('/devices', async (request, response) => {
    const { owner, signIn } = signInOf(request);
    const all = await liveSignIns(services.db, owner.id);
    const items = all.map(({ id, name, lastSeenAt }): Device => ({
      id,
      name,
      lastSeenAt,
      current: id === signIn.id,
      alsoEnds: endingWith(id, all, signIn),
    }));
    response.json({ items });
  });

  router.delete('/devices/:id', async (request, response) => {
    const { owner, signIn } = signInOf(request);
    const id = request.params.id.toLowerCase();
    // Under the lock, so that no sign-in slips in by a spare code meanwhile.
    await withOwnerLock(services, owner.id, async ({ tx }) => {
      const all = await liveSignIns(tx, owner.id);
      if (!all.some((each) => each.id === id))
        throw new Refusal('not_found', { detail: 'device' });
      await tx
        .delete(signIns)
        .where(inArray(signIns.id, [id, ...endingWith(id, all, signIn)]));
    });
    response.status(204).end();
  });

  return router;
}

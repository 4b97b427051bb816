import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import * as field from '@pbm/shared/helpers/input/fields';
import type { Device } from '@pbm/shared/model/requests/signIn';
import { and, desc, eq } from 'drizzle-orm';
import { Router } from 'express';
import { bearerToken, ownerOf, signInOf } from '../auth/requireSignIn';
import { endSession, isLive } from '../auth/session';
import { spareCode } from '../auth/spareCode';
import { sessions } from '../db/models/sessions';
import type { Services } from '../Services';

/** An account's sign-ins. They store nothing new, so they work on a full disk. */
export function deviceRoutes(services: Services): Router {
  const { db, clock, signingKey } = services;
  const router = Router();

  router.post('/auth/sign-out', async (request, response) => {
    await endSession(services, bearerToken(request));
    response.status(204).end();
  });

  router.post('/auth/spare-code', (request, response) => {
    const { owner, session } = signInOf(request);
    response.json({
      code: spareCode(signingKey, owner.email, session.id, clock()),
    });
  });

  router.get('/devices', async (request, response) => {
    const { owner, session } = signInOf(request);
    const rows = await db
      .select()
      .from(sessions)
      .where(and(eq(sessions.ownerId, owner.id), isLive(clock())))
      .orderBy(desc(sessions.lastSeenAt), sessions.id);
    const items = rows.map(({ id, name, lastSeenAt }): Device => ({
      id,
      name,
      lastSeenAt,
      current: id === session.id,
    }));
    response.json({ items });
  });

  router.delete('/devices/:id', async (request, response) => {
    const { data: id } = field.id.safeParse(request.params.id);
    const ofOwner = eq(sessions.ownerId, ownerOf(request).id);
    const ended = id
      ? await db
          .delete(sessions)
          .where(and(ofOwner, eq(sessions.id, id)))
          .returning()
      : [];
    if (ended.length === 0)
      throw new Refusal('not_found', { detail: 'device' });
    response.status(204).end();
  });

  return router;
}

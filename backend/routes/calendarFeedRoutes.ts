import * as check from '@pbm/shared/helpers/input/fields';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { mayUse } from '../auth/admission';
import { ownerOf } from '../auth/requireSignIn';
import { signedDigits } from '../auth/signedDigits';
import { hashToken } from '../auth/signIns';
import { calendarFeeds } from '../db/models/calendarFeeds';
import { unknownAddress } from '../http/replyWithError';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { shootsCalendar } from './shootsCalendar';

const SECRET_DIGITS = 40;

const pathOf = ({ signingKey }: Services, id: string): string =>
  `/calendar/${id}/${signedDigits(signingKey, SECRET_DIGITS, ['feed', id])}.ics`;

/** The owner's side: making, reading and ending the feed's address. */
export function calendarFeedRoutes(services: Services): Router {
  const { db, settings } = services;
  const present = (id?: string): { url: string | null } => ({
    url: id ? settings.publicUrl + pathOf(services, id) : null,
  });
  const router = Router();
  router
    .route('/calendar-feed')
    .get(async (request, response) => {
      const [feed] = await db
        .select()
        .from(calendarFeeds)
        .where(eq(calendarFeeds.ownerId, ownerOf(request).id));
      response.json(present(feed?.id));
    })
    .post(async (request, response) => {
      const id = randomUUID();
      await db
        .insert(calendarFeeds)
        .values({ ownerId: ownerOf(request).id, id })
        .onConflictDoUpdate({ target: calendarFeeds.ownerId, set: { id } });
      response.json(present(id));
    })
    .delete(async (request, response) => {
      await db
        .delete(calendarFeeds)
        .where(eq(calendarFeeds.ownerId, ownerOf(request).id));
      response.json(present());
    });
  return router;
}

/** The feed itself. A calendar app sends no token, so the address is the secret. */
export function serveCalendarFeed(services: Services): Router {
  return Router().get('/calendar/:id/:secret', async (request, response) => {
    const { data: id } = check.id.safeParse(request.params.id);
    // Comparing hashes takes a time that tells nothing of the secret.
    if (!id || hashToken(request.path) !== hashToken(pathOf(services, id)))
      throw unknownAddress();
    const [feed] = await services.db
      .select()
      .from(calendarFeeds)
      .where(eq(calendarFeeds.id, id));
    if (!feed) throw unknownAddress();
    const calendar = await withOwnerSnapshot(
      services,
      feed.ownerId,
      ({ owner, records }) => {
        if (!mayUse(services.settings, owner.email)) throw unknownAddress();
        return shootsCalendar(records);
      },
    );
    response
      .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
      .type('text/calendar')
      // The library leaves out the line break that ends the last line.
      .send(`${calendar.toString()}\r\n`);
  });
}

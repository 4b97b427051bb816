import { formatNumber } from '@pbm/shared/rules/documents/documentNumber';
import { RESOURCES, type Resource } from '@pbm/shared/model/records/resources';
import {
  CURSOR_HEADER,
  type SyncPage,
} from '@pbm/shared/model/requests/syncPage';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import { readCounters } from '../records/numbering';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import {
  formatCursor,
  parseCursor,
  requireKnownCursor,
  sequenceAt,
  type Sequence,
} from '../sync/cursor';
import { readChanges } from '../sync/readChanges';
import { presentRecord, withReplyFields } from './present';
import { queryOf } from './requestInput';

const since = z.object({
  updatedSince: field.token('Give one cursor.').optional(),
});
const sinceInstant = z.object({ updatedSince: field.instant });

/** A list takes any instant as well as a cursor, and includes what changed at that instant. */
function listPosition(updatedSince: string | undefined): Sequence {
  if (!updatedSince) return 0;
  const cursor = parseCursor(updatedSince);
  if (cursor) return cursor.position;
  return (
    sequenceAt(
      Date.parse(parseInput(sinceInstant, { updatedSince }).updatedSince),
    ) - 1
  );
}

/** Reading what changed: everything at once, or one resource's list. */
export function syncRoutes(services: Services): Router {
  const router = Router();
  const changesOf = (
    { changes, user }: SyncPage,
    resource: Resource,
  ): object => ({
    items: changes[resource].items.map((item) =>
      presentRecord(user, resource, withReplyFields(services, user, item)),
    ),
    removed: changes[resource].removed,
  });

  router.get('/sync', async (request, response) => {
    const { updatedSince } = queryOf(request, since);
    const arrived = ownerOf(request);
    const lastSeen = request.get(CURSOR_HEADER);
    if (lastSeen) await requireKnownCursor(services.db, arrived, lastSeen);
    const page =
      updatedSince === formatCursor(arrived)
        ? await readChanges(services.db, arrived, { after: arrived.sequence })
        : await withOwnerSnapshot(
            services,
            arrived.id,
            async ({ tx, owner }) => ({
              ...(await readChanges(tx, owner, {
                after: updatedSince
                  ? await requireKnownCursor(tx, owner, updatedSince)
                  : 0,
                countRemaining: !updatedSince,
              })),
              numbers: (await readCounters(tx, owner.id)).map(formatNumber),
            }),
          );
    const changes = Object.fromEntries(
      RESOURCES.map((each) => [each, changesOf(page, each)]),
    );
    response.json({
      ...page,
      changes,
      user: presentRecord(page.user, 'me', page.user),
    });
  });

  for (const only of RESOURCES) {
    router.get(`/${only}`, async (request, response) => {
      const after = listPosition(queryOf(request, since).updatedSince);
      const page = await withOwnerSnapshot(
        services,
        ownerOf(request).id,
        ({ tx, owner }) => readChanges(tx, owner, { after, only }),
      );
      const { cursor, more } = page;
      response.json({ ...changesOf(page, only), cursor, more });
    });
  }

  return router;
}

import { toInstant } from '@pbm/shared/helpers/dates/day';
import { deriveReminders } from '@pbm/shared/views/calendar/deriveReminders';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { readForReminders } from '../records/readForReminders';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { queryOf, zoneQuery } from './requestInput';

export function reminderRoutes(services: Services): Router {
  return Router().get('/reminders', async (request, response) => {
    const { timeZone } = queryOf(request, zoneQuery);
    const now = toInstant(services.clock());
    const sources = await withOwnerSnapshot(
      services,
      ownerOf(request).id,
      ({ records }) => readForReminders(records, now, timeZone),
    );
    response.json({ items: deriveReminders(sources) });
  });
}

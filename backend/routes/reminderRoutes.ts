import { toInstant } from '@pbm/shared/dates/day';
import { zoneClock } from '@pbm/shared/dates/zoneClock';
import { deriveReminders } from '@pbm/shared/reminders/deriveReminders';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { queryOf } from './requestInput';

function isTimeZone(name: string): boolean {
  try {
    zoneClock(name);
    return true;
  } catch {
    return false;
  }
}

const USE_ZONE = 'Use a time zone such as Europe/London.';
const query = z.object({
  timeZone: z.string(USE_ZONE).refine(isTimeZone, USE_ZONE).default('UTC'),
});

export function reminderRoutes(services: Services): Router {
  return Router().get('/reminders', async (request, response) => {
    const { timeZone } = queryOf(request, query);
    const account = await withOwnerSnapshot(
      services,
      ownerOf(request).id,
      async ({ records }) => ({
        user: records.user,
        orders: await records.all('orders'),
        documents: await records.all('documents'),
      }),
    );
    const now = toInstant(services.clock());
    response.json({ items: deriveReminders({ ...account, now, timeZone }) });
  });
}

import { toInstant } from '@pbm/shared/dates/day';
import { rowsByInvoice } from '@pbm/shared/history/customerFigures';
import { deriveReminders } from '@pbm/shared/reminders/deriveReminders';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { readAccount } from '../records/readAccount';
import type { Services } from '../Services';
import { queryOf, zoneQuery } from './requestInput';

export function reminderRoutes(services: Services): Router {
  return Router().get('/reminders', async (request, response) => {
    const { timeZone } = queryOf(request, zoneQuery);
    const { user, all } = await readAccount(services, ownerOf(request).id, [
      'orders',
      'documents',
      'payments',
    ]);
    const rows = rowsByInvoice(all('payments'));
    const items = deriveReminders({
      user,
      orders: all('orders'),
      documents: all('documents'),
      rowsOf: (id) => rows.get(id) ?? [],
      now: toInstant(services.clock()),
      timeZone,
    });
    response.json({ items });
  });
}

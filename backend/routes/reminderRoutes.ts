import { toInstant } from '@pbm/shared/dates/day';
import { isAwaitingPayment } from '@pbm/shared/documents/invoiceBalance';
import type { Payment } from '@pbm/shared/records/types';
import {
  deriveReminders,
  type ReminderSources,
} from '@pbm/shared/reminders/deriveReminders';
import type { RecordSource } from '@pbm/shared/writes/write';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { queryOf, zoneQuery } from './requestInput';

async function readSources(
  records: RecordSource,
): Promise<Omit<ReminderSources, 'now' | 'timeZone'>> {
  const documents = await records.all('documents');
  const rows = new Map<string, readonly Payment[]>();
  for (const each of documents.filter(isAwaitingPayment)) {
    if (each.instalments.length === 0) continue;
    rows.set(each.id, await records.list('payments', 'documentId', each.id));
  }
  return {
    user: records.user,
    orders: await records.all('orders'),
    documents,
    rowsOf: (id) => rows.get(id) ?? [],
  };
}

export function reminderRoutes(services: Services): Router {
  return Router().get('/reminders', async (request, response) => {
    const { timeZone } = queryOf(request, zoneQuery);
    const account = await withOwnerSnapshot(
      services,
      ownerOf(request).id,
      ({ records }) => readSources(records),
    );
    const now = toInstant(services.clock());
    response.json({ items: deriveReminders({ ...account, now, timeZone }) });
  });
}

import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import { deriveReminders } from '@pbm/shared/views/calendar/deriveReminders';
import { expect, test } from 'vitest';
import { rowsAsJson } from '../../backend/db/rowsAsJson';
import { readAccount } from '../../backend/records/readAccount';
import { readForReminders } from '../../backend/records/readForReminders';
import { RECORD_TABLES } from '../../backend/records/recordTables';
import { withOwnerSnapshot } from '../../backend/records/withOwner';
import { seedEveryResource } from '../support/seedEveryResource';
import { useBackend } from './useBackend';

const world = useBackend();

test('rows that come as JSON equal those that come cell by cell', async () => {
  const { api, backend } = world;
  await seedEveryResource(backend.services, api);
  await api.invoice('99999999999.99', { notes: 'null', dueDate: '2999-12-31' });
  await api.customer({ name: '["1"]\t\u2028', address: '{"a": 1}' });

  const { db } = backend.services;
  for (const resource of RESOURCES) {
    const table = RECORD_TABLES[resource];
    const query = () => db.select().from(table).orderBy(table.id);
    const rows = await rowsAsJson(db, query());
    expect(rows).not.toEqual([]);
    expect(rows).toStrictEqual(await query());
  }
});

test('reminders are those of the whole account, though its past is not read', async () => {
  const { api, backend } = world;
  // Auckland's day is ahead of UTC's, and Honolulu's behind.
  const now = '2030-06-10T09:30:00.000Z';
  const shoots = (...starts: string[]) =>
    api.order({
      events: starts.map((startsAt) => ({ type: 'Shoot', startsAt })),
    });
  const ahead = { dueDate: '2030-08-01' };
  await api.patch('/me', { reminderLeads: [0, 60], dueReminderLeads: [0] });

  const past = await shoots('2030-06-01T10:00:00Z');
  await shoots('2029-01-01T10:00:00Z', '2030-06-10T11:31:00+02:00');
  const open = await api.invoice(100, { ...ahead, kind: 'quotation' });
  const answered = await api.invoice(100, { ...ahead, kind: 'quotation' });
  await api.invoice(100, { orderId: answered.orderId });
  const old = await api.invoice(100, { orderId: past.id });
  const dueToday = await api.invoice(100, { dueDate: '2030-06-10' });
  const partPaid = await api.invoice(100, {
    ...ahead,
    instalments: [{ dueDate: '2030-07-01', amount: 30 }],
  });
  await api.payment(partPaid.id, 30);

  const { id: ownerId } = await api.me();
  const { user, all } = await readAccount(backend.services, ownerId, RESOURCES);
  const rows = rowsByInvoice(all('payments'));
  for (const [timeZone, due] of [
    ['Pacific/Auckland', [open, partPaid]],
    ['Pacific/Honolulu', [open, partPaid, dueToday]],
  ] as const) {
    const read = await withOwnerSnapshot(
      backend.services,
      ownerId,
      ({ records }) => readForReminders(records, now, timeZone),
    );
    const reminders = deriveReminders(read);
    expect(reminders).toEqual(
      deriveReminders({
        user,
        orders: all('orders'),
        documents: all('documents'),
        rowsOf: (id) => rows.get(id) ?? [],
        now,
        timeZone,
      }),
    );
    expect(reminders.map(({ documentId }) => documentId).sort()).toEqual(
      [null, ...due.map(({ id }) => id)].sort(),
    );
    expect(read.orders.map(({ id }) => id)).not.toContain(past.id);
    expect(read.documents.map(({ id }) => id)).not.toContain(old.id);
  }
});

test('the lock on the currency follows what a batch has done so far', async () => {
  const { api } = world;
  const { id: ownerId } = await api.me();
  const invoice = await api.invoice(100);
  const change = {
    resource: 'me',
    op: 'update',
    id: ownerId,
    body: { currency: 'JPY' },
  };
  const setStatus = (status: string) => ({
    resource: 'documents',
    op: 'update',
    id: invoice.id,
    body: { status },
  });
  const batch = async (...writes: object[]) =>
    (await api.post('/batch', { writes })).status;

  expect(await batch(setStatus('sent'), change)).toBe(409);
  expect(await batch(setStatus('sent'))).toBe(200);
  expect(await batch(change)).toBe(409);
  expect(await batch(setStatus('void'), change)).toBe(200);
});

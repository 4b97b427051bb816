import { expect, test } from 'vitest';
import { TestStudio } from '../../testing/TestStudio';
import { deriveReminders } from './deriveReminders';

const derive = (
  studio: TestStudio,
  now = '2027-03-15T08:00:00.000Z',
  timeZone = 'Europe/London',
) =>
  deriveReminders({
    user: studio.user,
    ...studio.records(),
    rowsOf: (id) =>
      studio.rows('payments').filter((row) => row.documentId === id),
    now,
    timeZone,
  });

const times = (...args: Parameters<typeof derive>) =>
  derive(...args).map(({ fireAt }) => fireAt.slice(5, 16));

async function withShoot(startsAt: string) {
  const studio = new TestStudio();
  const order = await studio.order({
    events: [{ type: 'Ceremony', startsAt, location: 'Town Hall' }],
  });
  return { studio, order };
}

test('check 3: a shoot tomorrow at 10:00 has two reminders in the morning, one in the afternoon', async () => {
  const { studio, order } = await withShoot('2027-03-16T10:00:00Z');
  expect(times(studio)).toEqual(['03-15T10:00', '03-16T08:00']);
  expect(derive(studio, '2027-03-15T14:00:00.000Z')).toMatchObject([
    {
      ownerId: studio.user.id,
      targetType: 'event',
      targetId: order.events[0]?.id,
      orderId: order.id,
      fireAt: '2027-03-16T08:00:00.000Z',
      sent: false,
      title: 'Wedding',
      body: 'Ceremony · 16 Mar 2027, 10:00 · Town Hall',
    },
  ]);
});

test('a lead of days keeps its local hour when the clocks change, and one of hours its length', async () => {
  // 10:00 on the morning that London moves to summer time.
  const { studio } = await withShoot('2027-03-28T09:00:00Z');
  await studio.settings({ reminderLeads: [1440, 720, 0] });
  expect(times(studio)).toEqual(['03-27T10:00', '03-27T21:00', '03-28T09:00']);
});

test('a due date counts back from 09:00 in the given zone', async () => {
  const studio = new TestStudio();
  await studio.sent(800, { dueDate: '2027-03-30' });
  expect(times(studio)).toEqual(['03-27T09:00']);
  expect(times(studio, undefined, 'America/Los_Angeles')).toEqual([
    '03-27T16:00',
  ]);
  expect(times(studio, '2027-03-27T09:00:00.000Z')).toEqual([]);
});

test('a reminder on the due day itself lasts until 09:00 there', async () => {
  const studio = new TestStudio();
  await studio.settings({ dueReminderLeads: [0] });
  await studio.sent(800, { dueDate: '2027-03-30' });
  expect(times(studio, '2027-03-30T18:00:00.000Z', 'Pacific/Honolulu')).toEqual(
    ['03-30T19:00'],
  );
});

test('a moved shoot keeps its ids, and a cancelled one has none', async () => {
  const { studio, order } = await withShoot('2027-06-01T10:00:00Z');
  const ids = derive(studio).map(({ id }) => id);
  await studio.update('orders', order.id, {
    events: [{ ...order.events[0], startsAt: '2027-06-05T10:00:00Z' }],
  });
  expect(derive(studio).map(({ id }) => id)).toEqual(ids);
  expect(times(studio)).toEqual(['06-04T10:00', '06-05T08:00']);

  await studio.update('orders', order.id, { status: 'cancelled' });
  expect(derive(studio)).toEqual([]);
});

test('paying or voiding an invoice ends its reminder', async () => {
  const studio = new TestStudio();
  const [paid, voided] = [await studio.sent(800), await studio.sent(800)];
  await studio.pay(paid, 300);
  expect(derive(studio).map(({ documentId }) => documentId)).toEqual([
    paid.id,
    voided.id,
  ]);

  const rest = await studio.pay(paid, 500);
  await studio.update('documents', voided.id, { status: 'void' });
  expect(derive(studio)).toEqual([]);

  await studio.remove('payments', rest.id);
  expect(derive(studio)).toMatchObject([
    { targetId: paid.id, title: 'Invoice is due on 31 Mar 2027' },
  ]);
});

test('a quotation reminds until it is answered or its order is cancelled or deleted', async () => {
  const studio = new TestStudio();
  await studio.draft(100);
  const answered = await studio.sent(900, { kind: 'quotation' });
  await studio.sent(900, { kind: 'quotation' });
  await studio.update('documents', answered.id, { status: 'declined' });
  expect(derive(studio)).toMatchObject([
    { targetType: 'invoice_due', body: 'Not sent · Ada Quinn · Wedding' },
    { targetType: 'quotation_expiry' },
  ]);

  await studio.update('orders', answered.orderId ?? '', {
    status: 'cancelled',
  });
  expect(derive(studio)).toMatchObject([{ targetType: 'invoice_due' }]);
  await studio.remove('orders', answered.orderId ?? '');
  expect(derive(studio)).toMatchObject([{ targetType: 'invoice_due' }]);
});

test('a wedding at 15:00 in Rome is reminded at 13:00 there, wherever the phone is', async () => {
  const studio = new TestStudio();
  await studio.order({
    events: [
      { startsAt: '2027-06-12T15:00:00+02:00', timeZone: 'Europe/Rome' },
    ],
  });
  const fireAt = '2027-06-12T11:00:00.000Z';
  expect(derive(studio, undefined, 'America/New_York')[1]).toMatchObject({
    fireAt,
    body: '12 Jun 2027, 15:00 Rome time',
  });
  expect(derive(studio, undefined, 'Europe/Rome')[1]).toMatchObject({
    fireAt,
    body: '12 Jun 2027, 15:00',
  });
});

test('a lead of days follows the clocks where the shoot is', async () => {
  const studio = new TestStudio();
  await studio.order({
    events: [
      { startsAt: '2027-03-28T15:00:00+02:00', timeZone: 'Europe/Rome' },
    ],
  });
  expect(times(studio, undefined, 'America/New_York')).toEqual([
    '03-27T14:00',
    '03-28T11:00',
  ]);
});

test('a completed order’s shoot has no reminders', async () => {
  const { studio, order } = await withShoot('2027-06-01T10:00:00Z');
  for (const status of [
    'booked',
    'shot',
    'editing',
    'delivered',
    'completed',
  ]) {
    expect(derive(studio)).toHaveLength(2);
    await studio.update('orders', order.id, { status });
  }
  expect(derive(studio)).toEqual([]);
});

test('an invoice that is due sooner than the lead is reminded on its day, unless reminders are off', async () => {
  const studio = new TestStudio();
  await studio.sent(800, { dueDate: '2027-03-17' });
  expect(times(studio)).toEqual(['03-17T09:00']);
  await studio.settings({ dueReminderLeads: [4320, 1440] });
  expect(times(studio)).toEqual(['03-16T09:00']);
  await studio.settings({ dueReminderLeads: [] });
  expect(times(studio)).toEqual([]);
});

import { expect, test } from 'vitest';
import { addDays } from '../../helpers/dates/day';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { bookings } from './bookings';
import { pendingActions, pendingShoots } from './pendingActions';
import { periodRange } from '../../helpers/dates/period';

const pendingOf = (studio: TestStudio) =>
  pendingActions(
    {
      ...studio.records(),
      catalog: studio.rows('catalog'),
      rowsOf: (id) =>
        studio.rows('payments').filter((row) => row.documentId === id),
    },
    TODAY,
  );

const NOTHING = {
  overdue: [],
  notSent: [],
  awaitingReply: [],
  undelivered: [],
};

const at = (time: string) => new Date(`${TODAY}T${time}`).toISOString();

const due = (days: number) => ({ dueDate: addDays(TODAY, days) });

/** One event at local noon on each of the days, counted from today. */
const events = (...days: number[]) =>
  days.map((day) => ({
    startsAt: new Date(`${addDays(TODAY, day)}T12:00`).toISOString(),
  }));

test('a void invoice is no pending action', async () => {
  const studio = new TestStudio();
  const late = await studio.sent(800, due(-1));
  const later = await studio.sent(800, due(20));
  expect(pendingOf(studio).overdue).toEqual([late]);

  for (const { id } of [late, later]) {
    await studio.update('documents', id, { status: 'void' });
  }
  expect(pendingOf(studio)).toEqual(NOTHING);
});

test('overdue invoices come oldest first, apart from drafts and those due today', async () => {
  const studio = new TestStudio();
  const recent = await studio.sent(100, due(-1));
  const old = await studio.sent(100, due(-9));
  await studio.pay(old, 40);
  await studio.pay(await studio.sent(100, due(-5)), 100);
  await studio.sent(100, due(0));
  const draft = await studio.draft(100, due(-1));
  await studio.draft(100, due(0));

  const { overdue, notSent } = pendingOf(studio);
  expect(overdue.map(({ id }) => id)).toEqual([old.id, recent.id]);
  expect(notSent).toEqual([draft]);
});

test('a quotation awaits a reply from when it is sent until it has one', async () => {
  const studio = new TestStudio();
  await studio.draft(100, { kind: 'quotation', ...due(-1) });
  const sent = await studio.sent(100, { kind: 'quotation' });
  expect(pendingOf(studio)).toEqual({ ...NOTHING, awaitingReply: [sent] });

  await studio.update('documents', sent.id, { status: 'declined' });
  expect(pendingOf(studio)).toEqual(NOTHING);
});

test('events count from today to seven days on', async () => {
  const studio = new TestStudio();
  await studio.order({ events: events(8, 7, 0, -1) });
  const starts = pendingShoots(studio.rows('orders'), at('15:00')).map(
    ({ event }) => event.startsAt,
  );
  expect(starts).toEqual(events(0, 7).map(({ startsAt }) => startsAt));
});

test('only deliverables wait for delivery, and a cancelled order leaves only its debt', async () => {
  const studio = new TestStudio();
  const line = async (type: string, name: string, delivered = false) => ({
    catalogItemId: (await studio.create('catalog', { type, name, price: 1 }))
      .id,
    description: name,
    qty: 1,
    unitPrice: 1,
    delivered,
  });
  const order = await studio.order({
    events: events(1),
    lines: [
      await line('service', 'Coverage'),
      await line('deliverable', 'Album'),
      await line('deliverable', 'Film', true),
      { description: 'Parking', qty: 1, unitPrice: 1 },
    ],
  });
  const invoice = await studio.sent(100, due(-1));
  await studio.sent(100, { kind: 'quotation' });
  expect(pendingOf(studio).undelivered).toMatchObject([
    { order, lines: [{ description: 'Album' }] },
  ]);

  await studio.update('orders', order.id, { status: 'cancelled' });
  expect(pendingOf(studio)).toEqual({ ...NOTHING, overdue: [invoice] });
});

test('a booking is an order that is booked or later, counted once', async () => {
  const studio = new TestStudio();
  const book = (title: string, body: object) =>
    studio.order({ title, status: 'booked', date: '2027-01-05', ...body });
  await book('Far', { events: events(31) });
  await book('Twice', { events: events(3, 30), date: TODAY });
  await book('Undated', {});
  await book('Past', { events: events(-1), date: addDays(TODAY, 1) });
  await book('Enquiry', { events: events(1), status: 'enquiry', date: TODAY });
  const halfShot = await book('Half shot', { events: events(-9, 1) });
  await studio.update('orders', halfShot.id, { status: 'shot' });
  const off = await book('Off', { events: events(1), date: TODAY });
  await studio.update('orders', off.id, { status: 'cancelled' });

  const { upcoming, soon, taken } = bookings(
    studio.rows('orders'),
    at('09:00'),
    periodRange('month', TODAY),
  );
  expect(
    [upcoming, soon, taken].map((list) => list.map(({ title }) => title)),
  ).toEqual([
    ['Half shot', 'Twice', 'Far', 'Undated'],
    ['Half shot', 'Twice'],
    ['Past', 'Twice'],
  ]);
});

test('a shoot leaves Pending and Upcoming when it ends, or when its order is completed', async () => {
  const studio = new TestStudio();
  const { id } = await studio.order({
    status: 'booked',
    events: [{ startsAt: at('09:00'), endsAt: at('11:00') }],
  });
  const counts = (time: string) => {
    const orders = studio.rows('orders');
    const { upcoming, soon } = bookings(
      orders,
      at(time),
      periodRange('month', TODAY),
    );
    return [pendingShoots(orders, at(time)), upcoming, soon].map(
      ({ length }) => length,
    );
  };
  expect(counts('10:59')).toEqual([1, 1, 1]);
  expect(counts('11:00')).toEqual([0, 0, 0]);

  for (const status of ['shot', 'editing', 'delivered', 'completed']) {
    expect(counts('08:00')).toEqual([1, 1, 1]);
    await studio.update('orders', id, { status });
  }
  expect(counts('08:00')).toEqual([0, 0, 0]);
});

test('a typed line waits for delivery from Shot until Completed', async () => {
  const studio = new TestStudio();
  const { id } = await studio.order({
    lines: [
      { description: 'Wedding album', qty: 1, unitPrice: 1 },
      { description: 'Coverage', qty: 1, unitPrice: 1, delivered: true },
    ],
  });
  const waiting = [];
  for (const status of [
    'booked',
    'shot',
    'editing',
    'delivered',
    'completed',
  ]) {
    await studio.update('orders', id, { status });
    waiting.push(
      pendingOf(studio).undelivered[0]?.lines.map(
        ({ description }) => description,
      ),
    );
  }
  const album = ['Wedding album'];
  expect(waiting).toEqual([undefined, album, album, album, undefined]);
});

test('a cancelled order’s quotation stays away when the order is deleted', async () => {
  const studio = new TestStudio();
  const { id } = await studio.order();
  await studio.sent(100, { kind: 'quotation' });
  await studio.update('orders', id, { status: 'cancelled' });
  await studio.remove('orders', id);
  expect(studio.rows('documents')).toMatchObject([{ status: 'sent' }]);
  expect(pendingOf(studio)).toEqual(NOTHING);
});

test('an invoice answers the quotations before it, unless it is voided', async () => {
  const studio = new TestStudio();
  const first = await studio.sent(100, { kind: 'quotation' });
  const invoice = await studio.sent(100);
  const extra = await studio.sent(40, { kind: 'quotation' });
  expect(pendingOf(studio).awaitingReply).toEqual([extra]);

  await studio.update('documents', invoice.id, { status: 'void' });
  expect(pendingOf(studio).awaitingReply).toEqual([first, extra]);
});

test('a quotation for an addition awaits its reply until it is itself invoiced', async () => {
  const studio = new TestStudio();
  const lines = (description: string, unitPrice: number) => ({
    lines: [{ description, qty: 1, unitPrice }],
  });
  const quote = (description: string, price: number) =>
    studio.sent(0, { kind: 'quotation', ...lines(description, price) });
  await studio.order(lines('Coverage', 3000));
  await quote('Coverage', 3200);
  const album = await quote('Album', 500);
  const prints = await quote('Prints', 80);

  await studio.sent(0, lines('Balance', 3000));
  expect(pendingOf(studio).awaitingReply).toEqual([album, prints]);
  await studio.sent(0, lines('Album', 450));
  expect(pendingOf(studio).awaitingReply).toEqual([prints]);
  await studio.sent(0, lines('As quoted', 80));
  expect(pendingOf(studio).awaitingReply).toEqual([]);
});

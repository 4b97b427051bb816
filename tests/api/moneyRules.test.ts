import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { linesOf, paymentBody } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

const sentInvoice = async (amount: number, fields = {}) =>
  world.api.edit('documents', (await world.api.invoice(amount, fields)).id, {
    status: 'sent',
  });
const statusOf = async (id: string) =>
  (await world.api.read('documents', id)).status;

test('check 1: a new account starts empty', async () => {
  const { changes, user } = await world.api.sync();
  expect(Object.values(changes).flatMap(({ items }) => items)).toEqual([]);
  expect(user).toMatchObject({
    currency: 'USD',
    currencyConfirmed: false,
    reminderLeads: [1440, 120],
  });
});

test('check 3: an event has a reminder at each lead time, until its order is cancelled', async () => {
  const { api } = world;
  const order = await api.order({
    events: [{ startsAt: '2027-01-16T18:00:00Z' }],
  });
  expect(
    (await api.get('/reminders?timeZone=America/Los_Angeles')).body.items,
  ).toMatchObject([
    { targetType: 'event', fireAt: '2027-01-15T18:00:00.000Z' },
    { targetType: 'event', fireAt: '2027-01-16T16:00:00.000Z' },
  ]);
  await api.edit('orders', order.id, { status: 'cancelled' });
  expect((await api.get('/reminders')).body.items).toEqual([]);
});

test('a due reminder counts back from 09:00 in the given zone', async () => {
  const { api } = world;
  await sentInvoice(100, { dueDate: '2027-02-10' });
  expect(
    (await api.get('/reminders?timeZone=Asia/Kolkata')).body.items,
  ).toMatchObject([{ fireAt: '2027-02-07T03:30:00.000Z' }]);
  expect(
    (await api.get('/reminders?timeZone=Mars/Olympus')).body.error,
  ).toMatchObject({ code: 'invalid', field: 'timeZone' });
});

test('check 4: a quotation converts to an invoice, once', async () => {
  const { api } = world;
  const quotation = await api.invoice(1000, { kind: 'quotation', taxRate: 10 });
  const body = {
    kind: 'invoice',
    sourceQuotationId: quotation.id,
    issueDate: '2027-01-15',
    dueDate: '2027-01-30',
    lines: quotation.lines,
  };
  expect(quotation.number).toBe('QUO-2027-0001');
  expect(await api.create('documents', body)).toMatchObject({
    total: '1100.00',
    number: 'INV-2027-0001',
    sourceQuotationId: quotation.id,
  });
  expect(await statusOf(quotation.id)).toBe('accepted');
  expect(await outcome(api.post('/documents', body))).toBe(
    '409 already_converted',
  );
});

test('check 5: a payment moves the status and the balance, and cannot pass it', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(1000, { taxRate: 10 });
  const payment = await api.payment(id, 400);
  expect(await statusOf(id)).toBe('partially_paid');
  expect(
    (await api.post('/payments', paymentBody(id, 800))).body.error,
  ).toEqual({
    code: 'payment_too_large',
    field: 'amount',
    message: 'That is more than the $700.00 outstanding on this invoice.',
  });
  expect(await api.totals(customerId)).toBe('1100.00 / 400.00 / 700.00');
  await api.remove('payments', payment.id);
  expect(await statusOf(id)).toBe('sent');
});

test('a sent invoice is edited down and paid', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(3250);
  await api.edit('documents', id, { lines: linesOf('97.50') });
  await api.payment(id, 97.5);
  expect(await api.totals(customerId)).toBe('97.50 / 97.50 / 0.00');
  expect(await statusOf(id)).toBe('paid');
});

test('drafts count as unsent, quotations not at all', async () => {
  const { api } = world;
  const { orderId, customerId } = await sentInvoice(1000, {
    dueDate: '2027-01-14',
  });
  await api.invoice(400, { orderId, dueDate: '2027-01-14' });
  await api.invoice(9000, { orderId, kind: 'quotation' });
  expect((await api.history(customerId)).totals).toMatchObject({
    billed: '1400.00',
    paid: '0.00',
    outstanding: '1400.00',
    unsent: '400.00',
    overdue: '1000.00',
  });
  expect((await api.history(customerId, '2027-01-14')).totals.overdue).toBe(
    '0.00',
  );
  expect(
    (await api.get(`/customers/${customerId}/statement`)).body.closing,
  ).toBe('1000.00');
});

test('void invoices keep their numbers and remind of nothing', async () => {
  const { api } = world;
  const late = await sentInvoice(800, { dueDate: '2027-01-11' });
  const { orderId, customerId } = late;
  const coming = await sentInvoice(800, { orderId, dueDate: '2027-02-04' });
  expect((await api.get('/reminders')).body.items).toHaveLength(1);
  const voided = [];
  for (const { id } of [late, coming])
    voided.push((await api.edit('documents', id, { status: 'void' })).number);
  expect(voided).toEqual(['INV-2027-0001', 'INV-2027-0002']);
  expect((await api.history(customerId)).totals.overdue).toBe('0.00');
  expect((await api.get('/reminders')).body.items).toEqual([]);
  expect((await api.invoice(1, { orderId })).number).toBe('INV-2027-0003');
});

test('a statement opens with what came before its period', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(3000, {
    issueDate: '2026-11-01',
  });
  await api.payment(id, 1000, { date: '2026-11-05' });
  await api.payment(id, 500, { date: '2027-02-10' });
  const path = `/customers/${customerId}/statement`;
  expect(
    (await api.get(`${path}?from=2027-01-01&to=2027-03-31`)).body,
  ).toMatchObject({
    opening: '2000.00',
    entries: [{ kind: 'payment', amount: '500.00', balance: '1500.00' }],
    closing: '1500.00',
  });
  expect(await outcome(api.get(`${path}?from=2027-03-01&to=2027-01-01`))).toBe(
    '400 invalid',
  );
});

test('the discount comes off before tax', async () => {
  const { api } = world;
  expect((await api.invoice(3000, { discount: 300, taxRate: 20 })).total).toBe(
    '3240.00',
  );
  expect((await api.invoice(8500, { discount: 7500, taxRate: 19 })).total).toBe(
    '1190.00',
  );
});

test('an invoice cannot be edited below what is paid', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(1000);
  const editTo = (amount: number) =>
    api.patch(`/documents/${id}`, { lines: linesOf(amount) });
  await api.payment(id, 400);
  expect((await editTo(1200)).body.status).toBe('partially_paid');
  expect(await outcome(editTo(300))).toBe('409 total_below_settled');
  expect(await api.totals(customerId)).toBe('1200.00 / 400.00 / 800.00');
  expect((await editTo(400)).body.status).toBe('paid');
});

test('a paid invoice is voided only after its refund', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(1000);
  await api.payment(id, 400);
  expect(await outcome(api.patch(`/documents/${id}`, { status: 'void' }))).toBe(
    '409 void_needs_refund',
  );
  expect(await outcome(api.delete(`/documents/${id}`))).toBe('409 not_a_draft');
  await api.payment(id, 400, { kind: 'refund' });
  await api.edit('documents', id, { status: 'void' });
  expect(await api.totals(customerId)).toBe('0.00 / 0.00 / 0.00');
  const { entries } = await api.history(customerId);
  expect(entries.filter((entry) => entry.void).map(({ kind }) => kind)).toEqual(
    ['invoice', 'payment', 'refund'],
  );
});

test('a called-off wedding is credited, then partly refunded', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(3000);
  await api.payment(id, 1000, { date: '2027-03-05' });
  await api.payment(id, 2000, { kind: 'credit', date: '2027-03-20' });
  expect(await api.totals(customerId)).toBe('1000.00 / 1000.00 / 0.00');
  await api.payment(id, 400, {
    kind: 'refund',
    credited: true,
    date: '2027-04-02',
  });
  expect(await api.totals(customerId)).toBe('600.00 / 600.00 / 0.00');
});

test.each([
  ['2026-12-31', '2026-12-31T23:30:00-08:00'],
  ['2027-01-01', '2027-01-01T00:30:00+13:00'],
])('a payment dated %s keeps its day', async (date, updatedAt) => {
  const { api } = world;
  const { id } = await api.payment((await api.invoice(100)).id, 100, {
    date,
    updatedAt,
  });
  expect(await api.read('payments', id)).toMatchObject({
    date,
    createdAt: new Date(updatedAt).toISOString(),
  });
});

test('yen have no decimals', async () => {
  const { api } = world;
  await api.ok('PATCH', '/me', { currency: 'jpy' });
  const { id, total } = await api.invoice(33333, { taxRate: 10 });
  expect(total).toBe('36666');
  expect(await outcome(api.post('/payments', paymentBody(id, '0.5')))).toBe(
    '400 invalid',
  );
  await api.payment(id, 36666);
  expect(await statusOf(id)).toBe('paid');
});

test('the currency keeps face values, and locks once an invoice is sent', async () => {
  const { api } = world;
  const { id } = await api.create('catalog', {
    type: 'service',
    name: 'Day',
    price: 500,
    cost: 99.5,
  });
  await api.ok('PATCH', '/me', { currency: 'JPY' });
  expect(await api.read('catalog', id)).toMatchObject({
    price: '500',
    cost: '100',
  });
  await sentInvoice(500);
  expect(await outcome(api.patch('/me', { currency: 'EUR' }))).toBe(
    '409 currency_locked',
  );
});

test('a customer with invoices is hidden, and comes back whole', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(2000);
  await api.payment(id, 1500);
  const before = await api.history(customerId);
  await api.remove('customers', customerId);
  expect((await api.get('/customers')).body).toMatchObject({
    items: [{ deletedAt: expect.any(String) }],
    removed: [],
  });
  expect(
    (await api.edit('customers', customerId, { deletedAt: null })).deletedAt,
  ).toBeNull();
  expect(await api.history(customerId)).toEqual(before);
});

test('a payment sent again, even at the same moment, is one payment', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(1100);
  const body = paymentBody(id, 400, { id: randomUUID() });
  const send = () => outcome(api.post('/payments', body));
  expect((await Promise.all([send(), send(), send()])).sort()).toEqual([
    '200',
    '200',
    '201',
  ]);
  expect(await api.totals(customerId)).toBe('1100.00 / 400.00 / 700.00');
});

test('sixty lines and any script come back as typed', async () => {
  const { api } = world;
  const name = 'דנה 山田 <b>&Co';
  const order = await api.order({
    customerId: (await api.customer({ name })).id,
  });
  const lines = Array.from({ length: 60 }, (_, n) => ({
    description: `₹ '${n}"; \\`,
    qty: 1,
    unitPrice: '1.00',
  }));
  const { id } = await api.invoice(0, { orderId: order.id, lines });
  expect(await api.read('documents', id)).toMatchObject({
    lines,
    total: '60.00',
    billTo: { name },
  });
});

test('of two payments that do not both fit, one stands', async () => {
  const { api } = world;
  const { id, customerId } = await sentInvoice(1100);
  const pay = () => outcome(api.post('/payments', paymentBody(id, 700)));
  expect((await Promise.all([pay(), pay()])).sort()).toEqual([
    '201',
    '409 payment_too_large',
  ]);
  expect(await api.totals(customerId)).toBe('1100.00 / 700.00 / 400.00');
});

test('changes queued an hour ago apply in their order', async () => {
  const { api } = world;
  const { id, customerId } = await api.invoice(1000, {
    updatedAt: '2027-01-15T11:00:00Z',
  });
  await api.edit('documents', id, {
    lines: linesOf(1500),
    updatedAt: '2027-01-15T11:01:00Z',
  });
  await api.payment(id, 1500, { updatedAt: '2027-01-15T11:02:00Z' });
  expect(await api.totals(customerId)).toBe('1500.00 / 1500.00 / 0.00');
});

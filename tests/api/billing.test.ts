import { expect, test } from 'vitest';
import { linesOf, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

test("an order's billing has its tax in it, and only its caller changes its price", async () => {
  const { api, backend } = world;
  const order = await api.order({ lines: linesOf(3000), taxRate: 20 });
  const billing = `/orders/${order.id}/billing`;
  const retainer = await api.invoice(1080, {
    orderId: order.id,
    taxIncluded: true,
  });
  expect(retainer).toMatchObject({
    taxRate: '20.00',
    total: '1080.00',
    tax: '180.00',
  });
  await api.payment(retainer.id, 1000);
  await api.payment(retainer.id, 30, { kind: 'credit' });
  expect(await api.ok('GET', billing)).toEqual({
    agreed: '3600.00',
    invoiced: '1080.00',
    credited: '30.00',
    paid: '1000.00',
    outstanding: '50.00',
    toInvoice: '2520.00',
    overInvoiced: '0.00',
  });

  await api.invoice(3000, { orderId: order.id, taxRate: 0 });
  expect(await api.ok('GET', billing)).toMatchObject({
    agreed: '3600.00',
    toInvoice: '0.00',
    overInvoiced: '480.00',
  });
  expect(await api.read('orders', order.id)).toEqual(order);
  expect(await outcome((await signIn(backend)).get(billing))).toBe(
    '404 not_found',
  );
});

test('an order without lines has no agreed total, and one without a rate has none stored', async () => {
  const { api } = world;
  await api.ok('PATCH', '/me', { defaultTaxRate: 10 });
  const order = await api.order();
  expect(order).toMatchObject({ taxRate: null, taxIncluded: false });
  expect((await api.invoice(100, { orderId: order.id })).total).toBe('110.00');
  expect(await api.ok('GET', `/orders/${order.id}/billing`)).toMatchObject({
    agreed: null,
    toInvoice: '0.00',
    overInvoiced: '0.00',
  });
});

test('case 30: overdue and reminders follow each instalment', async () => {
  const { api } = world;
  const { id, customerId } = await api.invoice(3600, {
    dueDate: '2027-08-10',
    instalments: [
      { dueDate: '2027-01-10', amount: 1080 },
      { dueDate: '2027-04-10', amount: '1260.00' },
    ],
  });
  await api.payment(id, 1500);
  expect((await api.history(customerId, '2027-03-01')).totals).toMatchObject({
    outstanding: '2100.00',
    overdue: '0.00',
  });
  expect((await api.history(customerId, '2027-04-11')).totals).toMatchObject({
    overdue: '840.00',
    overdueSince: '2027-04-10',
  });

  const remindedOn = async () =>
    (
      await api.ok<{ items: { fireAt: string }[] }>('GET', '/reminders')
    ).items.map(({ fireAt }) => fireAt.slice(0, 10));
  expect(await remindedOn()).toEqual(['2027-04-07', '2027-08-07']);
  await api.payment(id, 840);
  expect(await remindedOn()).toEqual(['2027-08-07']);
});

test('a sent document that is read and sent back whole keeps its paper', async () => {
  const { api } = world;
  const { id, orderId } = await api.invoice(900);
  const sent = await api.edit('documents', id, { status: 'sent' });
  await api.ok('PATCH', '/me', { businessAddress: '2 New Street' });
  await api.edit('orders', orderId, { title: 'Do not rebook' });
  expect(
    await api.edit('documents', id, { ...sent, notes: 'Thank you' }),
  ).toMatchObject({
    notes: 'Thank you',
    orderTitle: 'Wedding',
    issued: { businessAddress: '' },
  });
});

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

test('overdue and reminders follow each instalment', async () => {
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

test('a script books nothing, and its enquiry with a paid retainer still has the rest left to pay', async () => {
  const { api } = world;
  const order = await api.order({
    lines: linesOf(3000),
    discount: 300,
    taxRate: 20,
  });
  await api.payment((await api.invoice(810, { orderId: order.id })).id, 972);
  const left = { toInvoice: '2268.00', leftToPay: '2268.00' };
  expect((await api.read('orders', order.id)).status).toBe('enquiry');
  expect((await api.history(order.customerId)).totals).toMatchObject(left);
  for (const query of ['', `?orderId=${order.id}`])
    expect(
      await api.ok('GET', `/customers/${order.customerId}/statement${query}`),
    ).toMatchObject(left);
});

test('a document takes the saved terms for its kind, and its payer’s party from the name', async () => {
  const { api } = world;
  await api.ok('PATCH', '/me', {
    invoiceTerms: 'Pay soon',
    quotationTerms: 'Reply soon',
  });
  const { id: customerId, contacts } = await api.customer({
    taxId: 'DE99',
    contacts: [{ name: 'Dev Rao' }],
  });
  const { id: orderId } = await api.order({ customerId });
  const quotation = await api.invoice(100, {
    orderId,
    kind: 'quotation',
    reference: ' PO 77 ',
  });
  expect(quotation).toMatchObject({
    terms: 'Reply soon',
    billTo: { party: 'customer', taxId: 'DE99' },
  });
  const invoice = await api.invoice(100, {
    orderId,
    sourceQuotationId: quotation.id,
    billTo: { name: 'dev rao' },
  });
  expect(invoice).toMatchObject({
    terms: 'Pay soon',
    reference: 'PO 77',
    billTo: { party: contacts[0]?.id, taxId: null },
  });
  const billTo = { name: 'Dev Rao', party: 'father' };
  expect(
    await outcome(api.patch(`/documents/${invoice.id}`, { billTo })),
  ).toMatch(/^400 invalid/);
});

test('only an invoice without an order is attached, and only to one of its customer’s', async () => {
  const { api } = world;
  const { id, orderId, customerId } = await api.invoice(900);
  const own = await api.order({ customerId, lines: linesOf(3000) });
  const attach = (to: string | null) =>
    outcome(api.patch(`/documents/${id}`, { orderId: to }));
  expect(await attach(own.id)).toContain('field_fixed');
  expect(await attach(null)).toContain('field_fixed');

  await api.ok('DELETE', `/orders/${orderId}`);
  expect(await attach((await api.order()).id)).toMatch(/^400 invalid/);
  await api.edit('documents', id, { orderId: own.id });
  expect(await api.ok('GET', `/orders/${own.id}/billing`)).toMatchObject({
    toInvoice: '2100.00',
  });
});

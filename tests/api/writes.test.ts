import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { linesOf, type ApiClient } from '../support/ApiClient';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const at = (minute: number) => `2027-01-15T10:0${minute}:00.000Z`;

describe('repeats', () => {
  test('a repeated create shows the record as it stands, before any rule', async () => {
    const { api } = world;
    const { id } = await api.customer();
    await api.edit('customers', id, { name: 'Asha Menon' });
    expect(
      await api.post('/customers', { id: id.toUpperCase(), name: '' }),
    ).toMatchObject({ status: 200, body: { id, name: 'Asha Menon' } });
  });

  test('a removed record stays removed', async () => {
    const { api } = world;
    const { id } = await api.customer();
    const path = `/customers/${id}`;
    await api.remove('customers', id);
    const repeat = await api.post('/customers', { id, name: 'Asha' });
    expect([repeat.status, repeat.body]).toEqual([200, { id }]);
    expect(await outcome(api.delete(path))).toBe('204');
    expect(await outcome(api.patch(path, { name: 'Asha' }))).toBe(
      '404 not_found',
    );
    expect(await outcome(api.get(path))).toBe('404 not_found');
  });

  test('a repeated delete does not remove the customer that it hid', async () => {
    const { api } = world;
    const customer = await api.customer({ updatedAt: at(0) });
    const order = await api.order({ customerId: customer.id });
    const draft = await api.invoice(100, { orderId: order.id });
    const hide = () =>
      api.delete(`/customers/${customer.id}?updatedAt=${at(1)}`);
    await hide();
    await api.remove('documents', draft.id);
    expect(await outcome(hide())).toBe('204');
    expect(await outcome(api.get(`/orders/${order.id}`))).toBe('200');
  });

  test('sending is repeated on a void invoice only if it had been sent', async () => {
    const { api } = world;
    const [sent, unsent] = [await api.invoice(100), await api.invoice(100)];
    const send = ({ id }: { id: string }) =>
      api.patch(`/documents/${id}`, { status: 'sent' });
    await send(sent);
    const voided = await api.edit('documents', sent.id, { status: 'void' });
    await api.edit('documents', unsent.id, { status: 'void' });
    expect(await send(sent)).toMatchObject({ status: 200, body: voided });
    expect(await outcome(send(unsent))).toBe('409 document_void');
  });

  test('a repeated status step is no edit, so a delete still wins', async () => {
    const { api } = world;
    const order = await api.order({ updatedAt: at(0) });
    const invoice = await api.invoice(100, { updatedAt: at(0) });
    for (const updatedAt of [at(1), at(3)]) {
      expect([
        await api.edit('orders', order.id, { status: 'booked', updatedAt }),
        await api.edit('documents', invoice.id, { status: 'sent', updatedAt }),
      ]).toMatchObject([{ updatedAt: at(1) }, { updatedAt: at(1) }]);
    }
    await api.delete(`/orders/${order.id}?updatedAt=${at(2)}`);
    expect(await outcome(api.get(`/orders/${order.id}`))).toBe('404 not_found');
  });

  test('a refused create leaves its id free', async () => {
    const id = randomUUID();
    expect(await outcome(world.api.post('/customers', { id }))).toBe(
      '400 invalid',
    );
    expect(
      await outcome(world.api.post('/customers', { id, name: 'Asha' })),
    ).toBe('201');
  });
});

describe('clashes', () => {
  test('a delete loses to later work on what it would take along', async () => {
    const { api } = world;
    const customerId = (await api.customer({ updatedAt: at(0) })).id;
    const updatedAt = '2030-01-01T00:00:00.000Z';
    const { id } = await api.order({ customerId, updatedAt });
    await api.delete(`/customers/${customerId}?updatedAt=${at(1)}`);
    expect(await outcome(api.get(`/orders/${id}`))).toBe('200');
    await api.remove('customers', customerId);
    expect(await outcome(api.get(`/orders/${id}`))).toBe('404 not_found');
  });

  test('each field goes to its strictly later edit', async () => {
    const { api } = world;
    const { id } = await api.customer({ updatedAt: at(1) });
    await api.edit('customers', id, { name: 'Five', updatedAt: at(5) });
    await api.edit('customers', id, {
      name: 'Three',
      phone: '333',
      updatedAt: at(3),
    });
    await api.edit('customers', id, { name: 'Tie', updatedAt: at(5) });
    await api.edit('customers', id, {
      notes: 'Before the create',
      updatedAt: at(0),
    });
    expect(await api.read('customers', id)).toMatchObject({
      name: 'Five',
      phone: '333',
      notes: '',
      updatedAt: at(5),
    });
  });

  test('a change that follows from another record keeps the edit times', async () => {
    const { api } = world;
    const { id } = await api.invoice(100, { updatedAt: at(1) });
    await api.edit('documents', id, { notes: 'Five', updatedAt: at(5) });
    await api.payment(id, 10);
    expect(
      (await api.edit('documents', id, { notes: 'Three', updatedAt: at(3) }))
        .notes,
    ).toBe('Five');
  });

  test('settings clash field by field too', async () => {
    const { api } = world;
    await api.ok('PATCH', '/me', { businessName: 'Five', updatedAt: at(5) });
    await api.ok('PATCH', '/me', {
      businessName: 'Three',
      theme: 'dark',
      updatedAt: at(3),
    });
    expect(await api.me()).toMatchObject({
      businessName: 'Five',
      theme: 'dark',
    });
  });

  test('an edit without a time wins, even over a clock that runs ahead', async () => {
    const { id } = await world.api.customer({
      updatedAt: '2030-01-01T00:00:00Z',
    });
    expect((await world.api.edit('customers', id, { name: 'Now' })).name).toBe(
      'Now',
    );
  });

  test('a delete loses to a later edit', async () => {
    const { api } = world;
    const { id } = await api.customer({ updatedAt: at(1) });
    await api.edit('customers', id, { name: 'Kept', updatedAt: at(5) });
    expect(
      await outcome(api.delete(`/customers/${id}?updatedAt=${at(3)}`)),
    ).toBe('204');
    expect((await api.read('customers', id)).name).toBe('Kept');
  });

  test('a restore loses to a later delete of a customer who was hidden already', async () => {
    const { api } = world;
    const { id } = await api.customer({ updatedAt: at(0) });
    await api.invoice(100, {
      orderId: (await api.order({ customerId: id })).id,
    });
    await api.delete(`/customers/${id}?updatedAt=${at(1)}`);
    await api.delete(`/customers/${id}?updatedAt=${at(5)}`);
    expect(
      await api.edit('customers', id, { deletedAt: null, updatedAt: at(3) }),
    ).toMatchObject({ deletedAt: at(1) });
  });

  test('a status follows its steps, not the clock', async () => {
    const { api } = world;
    const { id } = await api.order({ updatedAt: at(5) });
    const move = (status: string) =>
      api.patch(`/orders/${id}`, { status, updatedAt: at(1) });
    expect((await move('booked')).body.status).toBe('booked');
    expect((await move('enquiry')).body.status).toBe('booked');
    expect(await outcome(move('editing'))).toBe('409 status_skipped');
  });
});

describe('what the backend owns', () => {
  test('its fields are ignored in a body', async () => {
    const forged = {
      number: 'INV-1',
      total: 1,
      status: 'paid',
      ownerId: randomUUID(),
    };
    expect(await world.api.invoice(100, forged)).toMatchObject({
      number: 'INV-2027-0001',
      total: '100.00',
      status: 'draft',
      ownerId: (await world.api.me()).id,
    });
  });

  test('numbers run per kind and year, and a deleted draft does not free its own', async () => {
    const { api } = world;
    const first = await api.invoice(1);
    await api.remove('documents', first.id);
    const second = await api.invoice(1);
    expect(second.number).toBe('INV-2027-0002');
    expect((await api.invoice(1, { issueDate: '2026-12-31' })).number).toBe(
      'INV-2026-0001',
    );
    expect(
      (await api.edit('documents', second.id, { issueDate: '2026-01-01' }))
        .number,
    ).toBe('INV-2027-0002');
  });

  test('POST /numbering raises counters and never lowers them', async () => {
    const { api } = world;
    await api.ok('POST', '/numbering', {
      numbers: ['INV-2027-0042', 'inv-2027-0007 ', 'QUO-2027-9999'],
    });
    await api.ok('POST', '/numbering', { numbers: ['INV-2027-0003'] });
    expect((await api.invoice(1)).number).toBe('INV-2027-0043');
    expect((await api.invoice(1, { kind: 'quotation' })).number).toBe(
      'QUO-2027-10000',
    );
    expect(
      (await api.post('/numbering', { numbers: ['42'] })).body.error?.field,
    ).toBe('numbers.0');
  });

  test("a day's entries keep the order of their writes while the clock stands still", async () => {
    const { api } = world;
    const customerId = (await api.customer()).id;
    const texts = [...'abcdefgh'];
    for (const text of texts)
      await api.create('notes', { customerId, date: '2027-01-15', text });
    expect(
      (await api.history(customerId)).entries.map(({ text }) => text),
    ).toEqual(texts);
  });

  test('albums and links carry their addresses and nothing internal', async () => {
    const { api, backend } = world;
    const seeded = await seedEveryResource(backend.services, api);
    const link = await api.read('share-links', seeded['share-links'].id);
    expect(Buffer.from(link.token, 'base64url')).toHaveLength(32);
    expect(link.url).toBe(`${backend.url}/preview/${link.token}`);
    const album = await api.read('albums', seeded.albums.id);
    expect(album).toHaveProperty(
      'uploadUrl',
      `${backend.url}/albums/${album.id}/file`,
    );
    expect(Object.keys(album).sort().join(' ')).toBe(
      'createdAt error fileKey id orderId ownerId pageCount sizeBytes status title updatedAt uploadUrl',
    );
  });
});

describe('cascades', () => {
  test('deleting an order removes its albums and links, and moves no total', async () => {
    const { api, backend } = world;
    const seeded = await seedEveryResource(backend.services, api);
    const { cursor } = await api.sync();
    await api.remove('orders', seeded.orders.id);
    expect((await api.sync(cursor)).changes).toMatchObject({
      orders: { removed: [seeded.orders.id] },
      albums: { removed: [seeded.albums.id] },
      'share-links': { removed: [seeded['share-links'].id] },
      documents: { items: [{ orderId: null, orderTitle: 'Wedding' }] },
      notes: { items: [{ orderId: null }] },
      expenses: { items: [{ orderId: null }] },
    });
    expect(await api.totals(seeded.customers.id)).toBe(
      '1100.00 / 400.00 / 700.00',
    );
  });

  test('a customer without invoices goes with their orders and quotations', async () => {
    const { api } = world;
    const { id, orderId, customerId } = await api.invoice(1, {
      kind: 'quotation',
    });
    await api.remove('customers', customerId);
    expect((await api.sync()).changes).toMatchObject({
      customers: { items: [], removed: [customerId] },
      orders: { items: [], removed: [orderId] },
      documents: { items: [], removed: [id] },
    });
  });
});

describe('a record that was read and is sent back whole', () => {
  test('takes its changes', async () => {
    const { api } = world;
    const invoice = await api.invoice(100);
    expect(
      await api.edit('documents', invoice.id, {
        ...invoice,
        lines: linesOf(200),
      }),
    ).toMatchObject({ total: '200.00' });
  });

  test('does not undo what was edited since it was read', async () => {
    const { api } = world;
    const read = await api.customer({ updatedAt: at(1) });
    await api.edit('customers', read.id, { phone: '555', updatedAt: at(2) });
    expect(
      await api.edit('customers', read.id, { ...read, name: 'Asha Menon' }),
    ).toMatchObject({ name: 'Asha Menon', phone: '555' });
  });
});

describe('a currency whose rounding would reach the amount limit', () => {
  const near = '99999999999.50';
  const line = { description: 'Print', qty: 3, unitPrice: '0.50' };
  const makers: Record<string, (api: ApiClient) => Promise<unknown>> = {
    'a total': (api) => api.invoice('90909090908.50', { taxRate: 10 }),
    'a sum of lines': (api) =>
      api.order({ lines: [...linesOf(99_999_999_997), line], discount: 10 }),
    'a price': (api) =>
      api.create('catalog', { type: 'service', name: 'Day', price: near }),
  };

  test.each(Object.entries(makers))('is refused for %s', async (_, make) => {
    const { api } = world;
    await make(api);
    expect(await api.patch('/me', { currency: 'JPY' })).toMatchObject({
      status: 400,
      body: { error: { field: 'currency' } },
    });
    expect(await outcome(api.patch('/me', { currency: 'EUR' }))).toBe('200');
  });
});

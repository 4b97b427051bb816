import { beforeEach, describe, expect, test } from 'vitest';
import { LIMITS } from '../helpers/limits';
import { oneLine, TestStudio, TODAY } from '../testing/TestStudio';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});

async function orderWithNoteAndExpense() {
  const order = await studio.order();
  const link = { orderId: order.id, date: TODAY };
  await studio.create('notes', {
    ...link,
    customerId: order.customerId,
    text: 'Rang',
  });
  await studio.create('expenses', { ...link, amount: 50, category: 'Travel' });
  return order;
}

describe('the currency', () => {
  test('a change keeps face values, and a sent invoice locks it', async () => {
    const service = await studio.create('catalog', {
      type: 'service',
      name: 'Portraits',
      price: 500,
      cost: '10.50',
    });
    await studio.settings({ currency: 'JPY' });
    expect(studio.read('catalog', service.id)).toMatchObject({
      price: 500_000,
      cost: 11_000,
    });

    const invoice = await studio.sent(500);
    await expect(studio.settings({ currency: 'EUR' })).rejects.toThrow(
      'once an invoice is sent',
    );
    await studio.update('documents', invoice.id, { status: 'void' });
    await studio.settings({ currency: 'eur' });
    expect(studio.user.currency).toBe('EUR');
  });

  test('rounding never leaves a discount above the lines', async () => {
    await studio.draft(0, {
      lines: [...oneLine('0.40'), ...oneLine('0.40')],
      discount: '0.80',
    });
    await studio.settings({ currency: 'JPY' });
    expect(studio.rows('documents')).toMatchObject([{ discount: 0, total: 0 }]);
  });
});

describe('deleting', () => {
  test('a customer with invoices is hidden, and restored whole', async () => {
    const invoice = await studio.sent(2000);
    await studio.pay(invoice, 1500);
    const history = studio.history();

    await studio.remove('customers', invoice.customerId);
    expect(
      studio.read('customers', invoice.customerId).deletedAt,
    ).not.toBeNull();
    expect(studio.header()).toEqual([2000, 1500, 500]);

    expect(
      await studio.update('customers', invoice.customerId, { deletedAt: null }),
    ).toMatchObject({ deletedAt: null });
    expect(studio.history()).toEqual(history);
  });

  test('a customer without invoices goes with all but the expenses', async () => {
    const order = await orderWithNoteAndExpense();
    await studio.sent(900, { kind: 'quotation' });
    await studio.create('albums', { orderId: order.id, title: 'Proofs' });
    await studio.remove('customers', order.customerId);

    expect([
      ...studio.history(),
      ...studio.rows('customers'),
      ...studio.rows('albums'),
    ]).toEqual([]);
    expect(studio.rows('expenses')).toMatchObject([{ orderId: null }]);
  });

  test('an order leaves its documents, notes and expenses, and no total moves', async () => {
    const order = await orderWithNoteAndExpense();
    await studio.pay(await studio.sent(1000), 400);
    await studio.remove('orders', order.id);

    expect(studio.header()).toEqual([1000, 400, 600]);
    expect([
      ...studio.rows('documents'),
      ...studio.rows('notes'),
      ...studio.rows('expenses'),
    ]).toMatchObject([
      { orderId: null, orderTitle: 'Wedding' },
      { orderId: null },
      { orderId: null },
    ]);
  });

  test('a delete loses to a later edit', async () => {
    const { id, updatedAt } = await studio.order();
    await studio.update('orders', id, { title: 'Elopement' });
    await studio.write({
      resource: 'orders',
      id,
      op: 'delete',
      body: {},
      updatedAt,
    });
    expect(studio.rows('orders')).toHaveLength(1);
  });
});

describe('an order', () => {
  test('moves one step at a time, repeats a step harmlessly, and stays cancelled', async () => {
    const { id } = await studio.order({ status: 'booked' });
    const move = async (status: string) =>
      (await studio.update('orders', id, { status })).status;
    await expect(move('editing')).rejects.toMatchObject({
      code: 'status_skipped',
    });
    expect([
      await move('shot'),
      await move('booked'),
      await move('cancelled'),
    ]).toEqual(['shot', 'shot', 'cancelled']);
    await expect(move('editing')).rejects.toMatchObject({
      code: 'order_cancelled',
    });
  });

  test('moves to another customer with its records, until an invoice is sent', async () => {
    const order = await orderWithNoteAndExpense();
    const draft = await studio.draft(100, { billTo: { name: 'Quinn Ltd' } });
    const { id: customerId } = await studio.create('customers', { name: 'Bo' });
    await studio.update('orders', order.id, { customerId });
    await studio.update('customers', customerId, { name: 'Bo Lind' });
    expect(studio.records()).toMatchObject({
      notes: [{ customerId }],
      documents: [{ customerId, billTo: { name: 'Bo Lind' } }],
    });

    await studio.update('documents', draft.id, { status: 'sent' });
    await expect(
      studio.update('orders', order.id, { customerId: order.customerId }),
    ).rejects.toMatchObject({ code: 'order_billed' });
  });

  test('moves with a void invoice, which keeps its payer, unless money was recorded on it', async () => {
    const order = await studio.order();
    const invoice = await studio.sent(100);
    await studio.pay(invoice, 40);
    await studio.pay(invoice, 40, { kind: 'refund' });
    await studio.update('documents', invoice.id, { status: 'void' });
    const { id: customerId } = await studio.create('customers', { name: 'Bo' });
    await expect(
      studio.update('orders', order.id, { customerId }),
    ).rejects.toMatchObject({ code: 'order_billed' });

    const other = await studio.order();
    const voided = await studio.sent(100, { orderId: other.id });
    await studio.update('documents', voided.id, { status: 'void' });
    await studio.update('orders', other.id, { customerId });
    expect(studio.read('documents', voided.id)).toMatchObject({
      customerId,
      billTo: { name: 'Ada Quinn' },
    });
  });
});

test('an item that a package lists twice becomes one row', async () => {
  const { id: catalogItemId } = await studio.create('catalog', {
    type: 'deliverable',
    name: 'Print',
    price: 10,
  });
  const listing = (...quantities: number[]) => ({
    items: quantities.map((qty) => ({ catalogItemId, qty })),
  });
  const made = await studio.create('packages', {
    name: 'Wall',
    price: 25,
    ...listing(1, 2),
  });
  expect(made).toMatchObject(listing(3));
  expect(await studio.update('packages', made.id, listing(4, 1))).toMatchObject(
    listing(5),
  );
  await expect(
    studio.update('packages', made.id, listing(LIMITS.quantity, 1)),
  ).rejects.toMatchObject({ code: 'invalid' });
});

describe('a patch', () => {
  test('changes only the fields that win, and a status whatever the clock', async () => {
    const { id } = await studio.order();
    const body = { title: 'Stale', notes: 'Fresh', status: 'booked' };
    await studio.write(
      { resource: 'orders', id, op: 'update', body },
      { title: '2099-01-01T00:00:00.000Z', status: '2099-01-01T00:00:00.000Z' },
    );
    expect(studio.read('orders', id)).toMatchObject({
      ...body,
      title: 'Wedding',
    });
  });

  test('ignores a field that is undefined or that the backend owns', async () => {
    const draft = await studio.draft(100, {
      discount: undefined,
      notes: 'Thanks',
      total: 1,
    });
    const body = {
      notes: undefined,
      orderId: undefined,
      total: 1,
      number: 'INV-1',
      taxRate: 10,
    };
    expect(await studio.update('documents', draft.id, body)).toMatchObject({
      notes: 'Thanks',
      discount: 0,
      total: 110_000,
      number: null,
    });
  });
});

test('a fixed field may be sent again in another spelling, but not changed', async () => {
  const customerId = 'abcdef00-0000-4000-8000-000000000000';
  await studio.write({
    resource: 'customers',
    id: customerId,
    op: 'create',
    body: { name: 'Ada Quinn' },
  });
  const invoice = await studio.sent(100);
  const { id } = await studio.pay(invoice, 10);
  const edit = (customerId: unknown) =>
    studio.update('payments', id, { customerId, amount: 20 });
  expect((await edit(customerId.toUpperCase())).amount).toBe(20_000);
  for (const other of [invoice.id, null, 'x']) {
    await expect(edit(other)).rejects.toMatchObject({ code: 'field_fixed' });
  }
});

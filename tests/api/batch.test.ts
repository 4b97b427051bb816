import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sequenceRuns } from '../../backend/db/models/sequenceRuns';
import { ApiClient, paymentBody, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const batch = (...writes: unknown[]) => world.api.post('/batch', { writes });
const create = (resource: string, body: object) => ({
  resource,
  op: 'create',
  id: randomUUID(),
  body,
});

describe('a batch', () => {
  test('answers a record or null for each write, and later writes see the earlier', async () => {
    const { id: me } = await world.api.me();
    const customer = create('customers', { name: 'Asha Rao' });
    const expense = create('expenses', {
      amount: 5,
      category: 'Bus',
      date: '2027-01-10',
    });
    const reply = await batch(
      { resource: 'me', op: 'update', id: me, body: { currency: 'JPY' } },
      customer,
      { ...customer, op: 'update', body: { notes: 'Mornings' } },
      expense,
      { resource: 'expenses', op: 'delete', id: expense.id },
    );
    expect(reply.status).toBe(200);
    expect(reply.body.results).toMatchObject([
      { currency: 'JPY' },
      { id: customer.id, ownerId: me },
      { name: 'Asha Rao', notes: 'Mornings' },
      { amount: '5' },
      null,
    ]);
  });

  test('that is refused names the write, and leaves nothing, not even a used number', async () => {
    const { id, orderId, issueDate, dueDate, lines } =
      await world.api.invoice(100);
    const before = await world.api.sync();
    const reply = await batch(
      create('documents', {
        kind: 'invoice',
        orderId,
        issueDate,
        dueDate,
        lines,
      }),
      create('payments', paymentBody(id, 60)),
      create('payments', paymentBody(id, 60)),
    );
    expect(reply).toMatchObject({
      status: 409,
      body: { error: { code: 'payment_too_large', field: 'amount', index: 2 } },
    });
    expect(await world.api.sync()).toEqual(before);
    expect((await world.api.invoice(1)).number).toBe('INV-2027-0002');
  });

  test('is safe to repeat, also where its own steps would now be refused', async () => {
    const { id, orderId, customerId } = await world.api.invoice(100);
    const payment = create('payments', paymentBody(id, 60));
    const step = (status: string) => ({
      resource: 'orders',
      op: 'update',
      id: orderId,
      body: { status },
    });
    for (const writes of [
      [
        payment,
        { ...payment, op: 'update' },
        { ...payment, op: 'delete' },
        create('payments', paymentBody(id, 70)),
      ],
      [step('booked'), step('cancelled')],
    ]) {
      expect(await outcome(batch(...writes))).toBe('200');
      const once = await world.api.sync();
      expect(await outcome(batch(...writes))).toBe('200');
      expect(await world.api.sync()).toEqual(once);
    }
    expect(await world.api.totals(customerId)).toBe('100.00 / 70.00 / 30.00');
  });

  test('that only edits can be meant again', async () => {
    const { id } = await world.api.customer();
    const write = {
      resource: 'customers',
      op: 'update',
      id,
      body: { notes: 'A' },
    };
    await batch(write);
    await world.api.edit('customers', id, { notes: 'B' });
    await batch(write);
    expect((await world.api.read('customers', id)).notes).toBe('A');
  });

  test('takes 1,000 writes, and refuses more or a malformed one', async () => {
    const writes = Array.from({ length: 1001 }, () =>
      create('customers', { name: 'Bo' }),
    );
    expect(await outcome(batch(...writes))).toBe('400 invalid');
    for (const wrong of [
      null,
      { ...writes[0], op: 'put' },
      { ...writes[0], resource: 'me' },
      { ...writes[0], body: [] },
    ]) {
      expect(await batch(writes[1], wrong)).toMatchObject({
        status: 400,
        body: { error: { index: 1 } },
      });
    }
    expect((await batch(...writes.slice(1))).body.results).toHaveLength(1000);
  });

  test('cannot reach another account’s record', async () => {
    const { id } = await (await signIn(world.backend)).customer();
    expect(
      await outcome(batch({ resource: 'customers', op: 'delete', id })),
    ).toBe('404 not_found');
  });
});

test('a script’s edit that loses gets 200, and is kept as one clash however often it is sent', async () => {
  const { id, updatedAt } = await world.api.customer();
  world.now += 60_000;
  await world.api.edit('customers', id, { notes: 'Later' });
  for (let sent = 0; sent < 2; sent++) {
    expect(
      await world.api.edit('customers', id, { notes: 'Earlier', updatedAt }),
    ).toMatchObject({ notes: 'Later' });
  }
  expect((await world.api.get('/clashes')).body.items).toMatchObject([
    {
      kind: 'value',
      recordId: id,
      field: 'notes',
      values: { lost: 'Earlier', kept: 'Later' },
    },
  ]);
});

test('every cursor stays known, without a row for each write', async () => {
  const { api, backend } = world;
  const { cursor, user } = await api.sync();
  const rows = () =>
    backend.services.db.$count(sequenceRuns, eq(sequenceRuns.ownerId, user.id));
  const cursors = [cursor];
  for (let n = 0; n < 5; n++) {
    await api.customer();
    await batch(create('customers', { name: 'Bo' }), create('customers', {}));
    cursors.push((await api.sync()).cursor);
  }
  // The account's making, and this backend's run.
  expect(await rows()).toBe(2);
  for (const known of cursors) {
    const client = new ApiClient(api.url, api.token, {
      [CURSOR_HEADER]: known,
    });
    expect(await outcome(client.post('/batch', { writes: [] }))).toBe('200');
  }
});

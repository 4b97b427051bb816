import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { AccountRecords } from '../../backend/records/AccountRecords';
import { withOwnerLock } from '../../backend/records/withOwner';
import { ISSUE_DATE, linesOf, paymentBody } from '../support/ApiClient';
import { useBackend } from './useBackend';

const world = useBackend();
const create = (resource: string, body: object) => ({
  resource,
  op: 'create',
  id: randomUUID(),
  body,
});
const many = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));
const batch = (writes: object[]) => world.api.ok('POST', '/batch', { writes });
const push = async (...saves: object[][]) => {
  const body = {
    saves: saves.map((writes) => ({ key: randomUUID(), writes })),
  };
  return (await world.api.ok('POST', '/sync', body)).results;
};
const invoiceOn = (orderId: string | null) =>
  create('documents', {
    kind: 'invoice',
    orderId,
    issueDate: ISSUE_DATE,
    dueDate: ISSUE_DATE,
    lines: linesOf(100),
  });

function spyOnReads(name: 'where' | 'all') {
  const spy = vi.spyOn(AccountRecords.prototype, name as 'all');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('payments on 300 invoices read them in bulk, and each counts', async () => {
  const { id, customerId } = await world.api.order();
  const invoices = many(300, () => invoiceOn(id));
  await batch(invoices);
  const reads = spyOnReads('where');
  await batch(
    invoices.map(({ id }) => create('payments', paymentBody(id, 40))),
  );
  expect(reads.mock.calls.length).toBeLessThan(20);
  expect(await world.api.totals(customerId)).toBe(
    '30000.00 / 12000.00 / 18000.00',
  );
});

test('a refused save leaves no record, number or setting for the saves after it', async () => {
  const { api } = world;
  const { id, orderId, customerId } = await api.invoice(100);
  const me = await api.me();
  const pay = (amount: number) => create('payments', paymentBody(id, amount));
  const kept = invoiceOn(orderId);
  const taxed = {
    resource: 'me',
    op: 'update',
    id: me.id,
    body: { taxName: 'GST' },
  };
  expect(
    await push(
      [pay(10)],
      [taxed, invoiceOn(orderId), pay(80), pay(80)],
      [pay(90), kept],
    ),
  ).toMatchObject([
    {},
    { error: { code: 'payment_too_large', index: 3 } },
    { numbers: { [kept.id]: 'INV-2027-0002' } },
  ]);
  expect(await api.totals(customerId)).toBe('200.00 / 100.00 / 100.00');
  expect((await api.me()).taxName).toBe(me.taxName);
});

test('edit times are kept all through a batch of many writes', async () => {
  const at = (hour: number) => `2027-01-15T0${hour}:00:00.000Z`;
  const created = many(600, () => ({
    ...create('customers', { name: 'Asha' }),
    updatedAt: at(1),
  }));
  const last = created[599];
  const rename = (name: string, hour: number) => ({
    name,
    updatedAt: at(hour),
  });
  await batch([
    ...created,
    { ...last, op: 'update', body: { name: 'Later' }, updatedAt: at(5) },
  ]);
  const edited = await world.api.edit('customers', last.id, {
    ...rename('Earlier', 3),
    notes: 'Mornings',
  });
  expect(edited).toMatchObject({ name: 'Later', notes: 'Mornings' });
});

test('the backend is healthy during a long transaction', async () => {
  const { api, backend } = world;
  const { status } = await withOwnerLock(
    backend.services,
    (await api.me()).id,
    () => api.get('/health'),
  );
  expect(status).toBe(200);
});

test('a write of several statements is stored whole or not at all', async () => {
  const { api, backend } = world;
  const { id, ownerId } = await api.customer();
  const store = (lastName: string | null) =>
    withOwnerLock(backend.services, ownerId, async ({ records, commit }) => {
      const model = await records.get('customers', id);
      const copies = many(2500, () => ({ ...model, id: randomUUID() }));
      copies[2499].name = lastName;
      await commit(
        copies.map((record) => ({
          resource: 'customers',
          id: record.id,
          record,
        })),
      );
    });
  const pulled = async () =>
    (await api.syncAll()).flatMap(({ changes }) => changes.customers.items);

  await expect(store(null)).rejects.toThrow();
  expect(await pulled()).toHaveLength(1);
  await store('Ben');
  expect(await pulled()).toHaveLength(2501);
});

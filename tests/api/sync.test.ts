import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import type { Change } from '@pbm/shared/model/requests/write';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withOwnerLock } from '../../backend/records/withOwner';
import { PAGE_BYTES, PAGE_ROWS } from '../../backend/sync/readChanges';
import { ApiClient, signIn } from '../support/ApiClient';
import { outcome, START, useBackend } from './useBackend';

const world = useBackend();

async function addExpenses(count: number, note = '') {
  const at = new Date(START).toISOString();
  const changes = Array.from({ length: count }, (): Change => {
    const id = randomUUID();
    const record = {
      id,
      createdAt: at,
      updatedAt: at,
      orderId: null,
      amount: 1500,
      category: 'Film',
      date: '2027-01-01',
      note,
    };
    return { resource: 'expenses', id, record };
  });
  await withOwnerLock(
    world.backend.services,
    (await world.api.me()).id,
    ({ commit }) => commit(changes),
  );
}

test('a cursor gives only what changed after it, whatever the clocks say', async () => {
  const { api } = world;
  const [kept, gone] = [await api.customer(), await api.customer()];
  await api.customer();
  const { cursor } = await api.sync();
  expect(await api.sync(cursor)).toMatchObject({
    cursor,
    more: false,
    changes: { customers: { items: [] } },
  });

  world.now -= 3_600_000;
  await api.edit('customers', kept.id, { phone: '1' });
  await api.remove('customers', gone.id);
  const next = await api.sync(cursor);
  expect(next.changes.customers).toMatchObject({
    items: [{ id: kept.id }],
    removed: [gone.id],
  });
  expect(next.cursor > cursor).toBe(true);
});

test('a change of settings moves the cursor', async () => {
  const { api } = world;
  const { cursor } = await api.sync();
  await api.ok('PATCH', '/me', { theme: 'dark' });
  const next = await api.sync(cursor);
  expect(next.user.theme).toBe('dark');
  expect(next.cursor).not.toBe(cursor);
});

test('one write that touches thousands of records comes in bounded pages', async () => {
  const { api } = world;
  await addExpenses(PAGE_ROWS + 500);
  const first = await api.syncAll();
  expect(first.map(({ remaining }) => remaining)).toEqual([500, undefined]);

  await api.ok('PATCH', '/me', { currency: 'JPY' });
  const pages = (await api.syncAll(first[1].cursor)).map(
    ({ changes }) => changes.expenses.items,
  );
  expect(pages.map((items) => items.length)).toEqual([PAGE_ROWS, 500]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(PAGE_ROWS + 500);
  expect(new Set(pages.flat().map(({ amount }) => amount))).toEqual(
    new Set(['2']),
  );
});

test('pages are bounded in bytes, and an edit between pages is not missed', async () => {
  const { api } = world;
  await addExpenses(150, 'x'.repeat(20_000));
  const first = await api.sync();
  expect(first.more).toBe(true);
  expect(JSON.stringify(first).length).toBeLessThan(PAGE_BYTES * 1.05);

  const { id } = first.changes.expenses.items[0];
  await api.edit('expenses', id, { note: 'Edited' });
  const rest = (await api.sync(first.cursor)).changes.expenses.items;
  expect(first.changes.expenses.items.length + rest.length).toBe(151);
  expect(rest.at(-1)).toMatchObject({ id, note: 'Edited' });
});

test('a cursor is still known a year and many writes later', async () => {
  const { api } = world;
  const { cursor } = await api.sync();
  for (let month = 0; month < 12; month++) {
    world.now += 31 * 86_400_000;
    await api.customer();
  }
  expect((await api.sync(cursor)).changes.customers.items).toHaveLength(12);
});

test('a cursor that was never issued stops a sync, and a write before it applies', async () => {
  const { api, backend } = world;
  const { cursor } = await (await signIn(backend)).sync();
  const order = await api.order();
  for (const unknown of [cursor, '2027-01-01T00:00:00Z', 'nonsense']) {
    expect(await outcome(api.get(`/sync?updatedSince=${unknown}`))).toBe(
      '409 cursor_unknown',
    );
  }
  const phone = new ApiClient(api.url, api.token, { [CURSOR_HEADER]: cursor });
  await expect(phone.invoice(1, { orderId: order.id })).rejects.toThrow(
    'cursor_unknown',
  );
  expect(await outcome(phone.get('/sync'))).toBe('409 cursor_unknown');
  expect((await api.invoice(1)).number).toBe('INV-2027-0001');
});

test("a write's reply names the cursor that follows it", async () => {
  const { headers } = await world.api.post('/customers', { name: 'Asha' });
  expect(headers.get(CURSOR_HEADER)).toBe((await world.api.sync()).cursor);
});

test('a list takes its own cursor or any instant', async () => {
  const { api } = world;
  await api.order();
  const { cursor } = (await api.get('/customers')).body;
  world.now += 60_000;
  const { id } = await api.customer();
  for (const since of [
    cursor,
    '2027-01-15T12:00:30Z',
    '2027-01-15T12:01:00Z',
  ]) {
    expect(
      (await api.get(`/customers?updatedSince=${since}`)).body,
    ).toMatchObject({ items: [{ id }], removed: [], more: false });
  }
  expect(
    (await api.get('/customers?updatedSince=yesterday')).body.error?.field,
  ).toBe('updatedSince');
});

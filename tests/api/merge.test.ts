import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { importFile, listAll } from '../imports/importApi';
import { signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

const merge = (id: string, into: unknown) =>
  world.api.post(`/customers/${id}/merge`, { into });

test('a script merges two customers, and the old id leads to the survivor', async () => {
  const { api } = world;
  const invoice = await api.invoice(700);
  await api.payment(invoice.id, 200);
  const old = invoice.customerId;
  const { customerId: kept } = await api.invoice(1200);

  const first = await merge(old, kept);
  expect(first).toMatchObject({
    status: 200,
    body: { id: kept, mergedInto: null, deletedAt: null },
  });
  const { cursor } = await api.sync();
  expect((await merge(old, kept)).body).toEqual(first.body);
  expect((await merge(kept, old)).body).toEqual(first.body);
  await api.remove('customers', old);
  expect((await api.sync(cursor)).cursor).toBe(cursor);

  expect(await api.read('customers', old)).toMatchObject({ mergedInto: kept });
  expect(await api.totals(old)).toBe('1900.00 / 200.00 / 1700.00');
  expect(await api.order({ customerId: old })).toMatchObject({
    customerId: kept,
  });
  await api.edit('customers', old, { phone: '111' });
  expect(await api.read('customers', kept)).toMatchObject({ phone: '111' });
});

test('a merge needs two customers of this account, and no PATCH makes or undoes one', async () => {
  const { api } = world;
  const [a, b, c] = [
    await api.customer(),
    await api.customer(),
    await api.customer(),
  ];
  const stranger = await (await signIn(world.backend)).customer();
  expect(await outcome(merge(a.id, a.id))).toBe('400 invalid');
  expect(await outcome(merge(a.id, 'nobody'))).toBe('400 invalid');
  expect(await outcome(merge(randomUUID(), a.id))).toBe('404 not_found');
  expect(await outcome(merge(a.id, stranger.id))).toBe('404 not_found');
  expect(await outcome(merge(stranger.id, a.id))).toBe('404 not_found');
  expect(await api.edit('customers', a.id, { mergedInto: b.id })).toMatchObject(
    { mergedInto: null },
  );

  await merge(a.id, b.id);
  expect(await outcome(merge(a.id, c.id))).toBe('409 already_merged');
  expect(
    await api.edit('customers', a.id, { mergedInto: null, deletedAt: null }),
  ).toMatchObject({ mergedInto: b.id, deletedAt: expect.any(String) });
});

const INVOICES = 'Invoice number,Customer,Issue date,Total\n';

test('imports follow a merge, and an undo takes back only what is its own', async () => {
  const api = await signIn(world.backend);
  const old = await api.customer({ name: 'Pria Shah' });
  const kept = await api.customer({ name: 'Priya Shah' });
  const first = `${INVOICES}A-1,Pria Shah,2026-03-01,700\n`;
  const invoices = await importFile(api, first);
  const payments = await importFile(
    api,
    'Payment date,Customer,Invoice number,Amount\n2026-03-05,Pria Shah,A-1,200\n',
  );
  await api.ok('POST', `/customers/${old.id}/merge`, { into: kept.id });

  const again = await importFile(api, `${first}A-2,Pria Shah,2026-04-01,50\n`);
  expect(again.created).toEqual({
    customers: 0,
    orders: 0,
    invoices: 1,
    payments: 0,
  });
  expect(await api.totals(kept.id)).toBe('750.00 / 200.00 / 550.00');

  await api.ok('DELETE', `/imports/${payments.id}`);
  expect(await api.totals(kept.id)).toBe('750.00 / 0.00 / 750.00');
  await api.ok('DELETE', `/imports/${invoices.id}`);
  expect(await api.totals(kept.id)).toBe('50.00 / 0.00 / 50.00');
});

test('an import whose customer has been merged cannot be undone, and is not added twice', async () => {
  const api = await signIn(world.backend);
  const file = 'Name,Balance\nPria Shah,300\nPriya Shah,500\n';
  const { id } = await importFile(api, file);
  const [a, b] = await listAll(api, 'customers');
  await api.ok('POST', `/customers/${a?.id}/merge`, { into: b?.id });

  expect((await importFile(api, file)).created).toEqual({
    customers: 0,
    orders: 0,
    invoices: 0,
    payments: 0,
  });
  expect(await api.totals(String(b?.id))).toBe('800.00 / 0.00 / 800.00');
  const { status, body } = await api.delete(`/imports/${id}`);
  expect(status).toBe(409);
  expect(body.error?.message).toContain(`the merge of ${a?.name}`);
});

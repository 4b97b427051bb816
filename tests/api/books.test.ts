import { fromCell } from '@pbm/shared/views/export/toCsv';
import { fieldsOf } from '@pbm/shared/model/models';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { balances, importFile, listAll } from '../imports/importApi';
import { signIn, type ApiClient } from '../support/ApiClient';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

const books = (api: ApiClient, query: string) =>
  api.ok('GET', `/reports/books?${query}`);
const JANUARY = 'from=2027-01-01&to=2027-01-31';

async function sent(api: ApiClient, amount: number, fields = {}) {
  const { id } = await api.invoice(amount, fields);
  return api.edit('documents', id, { status: 'sent' });
}

async function exported({ url, token }: ApiClient) {
  const response = await fetch(`${url}/export`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.headers.get('Content-Type')).toBe('application/zip');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString(),
    ]),
  );
}

const rowsOf = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  }).data;

test('the books of a period, with a voiding on the day that it was in the studio’s zone', async () => {
  const { api } = world;
  await api.payment((await sent(api, 1000, { taxRate: 20 })).id, 300);
  const { id } = await sent(api, 100);
  world.now = Date.parse('2027-02-01T03:00:00Z');
  await api.edit('documents', id, { status: 'void' });

  expect(await books(api, JANUARY)).toEqual({
    invoiced: { net: '1100.00', tax: '200.00', total: '1300.00' },
    credited: { net: '0.00', tax: '0.00', total: '0.00' },
    received: { total: '300.00', tax: '50.00' },
    expenses: '0.00',
    held: '0.00',
    aged: {
      current: '1000.00',
      days30: '0.00',
      days60: '0.00',
      days90: '0.00',
      older: '0.00',
    },
  });
  expect(await books(api, `${JANUARY}&timeZone=America/Chicago`)).toMatchObject(
    { invoiced: { total: '1200.00' } },
  );
  expect(
    await outcome(api.get('/reports/books?from=2027-02-01&to=2027-01-01')),
  ).toBe('400 invalid');
});

test('opening balances, undated money and imported void invoices are no sales and no cash', async () => {
  const { api } = world;
  await importFile(api, 'Customer,Opening balance\nBen Okafor,700\n');
  await importFile(
    api,
    'Customer,Invoice number,Invoice date,Total,Paid,Status\n' +
      'Cleo Marsh,A-1,2026-12-20,500,200,Sent\nCleo Marsh,A-2,2026-12-21,900,0,Void\n',
  );
  expect(await books(api, 'from=2026-12-01&to=2026-12-31')).toMatchObject({
    invoiced: { total: '500.00' },
  });
  const { aged, ...figures } = await books(api, 'to=2027-01-31');
  expect(figures).toMatchObject({
    invoiced: { total: '500.00' },
    received: { total: '0.00' },
  });
  expect(Object.values(aged).reduce((sum, each) => sum + Number(each), 0)).toBe(
    1000,
  );
});

test('an export has every record and field, but no address that opens an album', async () => {
  const { api, backend } = world;
  await seedEveryResource(backend.services, api);
  await (await signIn(backend)).customer({ name: 'Another studio’s client' });
  const files = await exported(api);
  const text = Object.values(files).join();

  for (const resource of RESOURCES) {
    for (const { id } of await listAll(api, resource))
      expect(text).toContain(id);
  }
  const plainFields = Object.values(fieldsOf('orders')).filter(
    ({ list }) => !list,
  );
  expect(Object.keys(rowsOf(files['orders.csv'])[0])).toHaveLength(
    plainFields.length,
  );
  expect(rowsOf(files['invoice-lines.csv'])[0]).toMatchObject({ Qty: '1' });
  expect(text).not.toContain((await listAll(api, 'share-links'))[0].token);
  expect(text).not.toContain('Another studio');
});

test('an export imports into a new account with the same totals, books and text', async () => {
  const { api, backend } = world;
  const odd = {
    name: '=HYPERLINK("x") & Zoë',
    phone: '+44 20 7946 0958',
    address: '1 High St,\nLeeds',
    notes: "'quoted\n-1+1; @SUM(A1)",
  };
  const customerId = (await api.customer(odd)).id;
  const orderId = (await api.order({ customerId })).id;
  const first = await sent(api, 1000, {
    orderId,
    taxRate: 8.875,
    discount: 50,
  });
  const second = await sent(api, 340, {
    orderId,
    taxRate: 19,
    taxIncluded: true,
  });
  const transfer = { transferId: randomUUID(), reference: '0042' };
  const noInvoice = { customerId, date: '2027-01-12', method: 'card' };
  await api.payment(first.id, 400, transfer);
  await api.payment(second.id, 100, transfer);
  await api.payment(first.id, 30, { kind: 'credit' });
  await api.payment(first.id, 20, { kind: 'refund', credited: true });
  await api.payment(first.id, 10, { kind: 'refund' });
  await api.create('payments', { ...noInvoice, amount: 250 });
  await api.create('payments', { ...noInvoice, amount: 15, kind: 'tip' });
  await api.create('payments', { ...noInvoice, amount: 5, kind: 'refund' });
  await api.payment(second.id, 200, { fromHeld: true, date: '2027-01-13' });
  await api.invoice(75, { orderId });
  await api.invoice(60, { orderId, kind: 'quotation' });
  const voided = await sent(api, 80, { orderId });
  await api.edit('documents', voided.id, { status: 'void' });
  await api.remove('customers', (await sent(api, 500)).customerId);
  await api.customer({ name: '007' });
  await importFile(
    api,
    'Customer,Opening balance\nBen Okafor,700\nDev Patel,-60\n',
  );
  await importFile(
    api,
    'Customer,Invoice number,Invoice date,Total,Paid\nCleo Marsh,0000012,2027-01-02,500,200\n',
  );

  const twin = await api.customer({ name: 'Twin' });
  await api.ok('POST', `/customers/${twin.id}/merge`, { into: customerId });

  const files = await exported(api);
  expect(files['customers.csv']).not.toContain('Twin');
  expect(files['merged-customers.csv']).toContain('Twin');
  const row = rowsOf(files['customers.csv']).find(
    (each) => each['Customer ID'] === customerId,
  );
  expect(row.Name).toBe(`'${odd.name}`);
  expect(fromCell(row.Notes)).toBe(odd.notes);

  const fresh = await signIn(backend);
  for (const name of ['customers', 'invoices', 'payments']) {
    expect((await importFile(fresh, files[`${name}.csv`])).skipped).toEqual([]);
  }
  expect(await balances(fresh)).toEqual(await balances(api));
  expect(await books(fresh, JANUARY)).toEqual(await books(api, JANUARY));
  const customers = await listAll(fresh, 'customers');
  expect(customers).toContainEqual(expect.objectContaining(odd));
  expect(customers.filter(({ deletedAt }) => deletedAt)).toMatchObject([
    { name: 'Asha Rao' },
  ]);
});

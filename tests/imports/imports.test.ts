import { recordFromWire } from '@pbm/shared/model/records/wire';
import { describe, expect, test } from 'vitest';
import { createTransport } from '../../app/src/sync/createTransport';
import { outcome, useBackend } from '../api/useBackend';
import { signIn } from '../support/ApiClient';
import { TestPhone } from '../sync/support/TestPhone';
import { balances, importFile, layout, listAll, sendFile } from './importApi';

const world = useBackend();

const INVOICES = `Invoice,Client,Date,Due date,Total,Tax,Paid
HR-0412,Ada,2026-03-10,2026-03-01,1200,200,400
INV-2027-0042,Bo,2027-01-04,2027-01-18,300,0,0`;

const undo = (id: string | null) => world.api.delete(`/imports/${id}`);

async function invoiceNumbered(number: string) {
  const invoice = (await listAll(world.api, 'documents')).find(
    (each) => each.number === number,
  );
  if (!invoice) throw new Error(`There is no invoice ${number}`);
  return invoice;
}

test('a preview says what the import then does, and stores nothing', async () => {
  const { api } = world;
  const preview = await importFile(api, INVOICES, { dryRun: '1' });
  expect(preview).toMatchObject({
    id: null,
    columns: { Invoice: 'invoiceNumber', Client: 'customer' },
    created: { customers: 2, invoices: 2, payments: 1 },
    totals: { billed: '1500.00', paid: '400.00', outstanding: '1100.00' },
  });
  expect(await balances(api)).toEqual({});
  expect((await api.get('/numbering')).body.invoice).toBe('INV-2027-0001');

  const { id, ...report } = await importFile(api, INVOICES);
  expect({ ...report, id: null }).toEqual(preview);
  expect(await balances(api)).toEqual({
    Ada: '1200.00 / 400.00 / 800.00',
    Bo: '300.00 / 0.00 / 300.00',
  });
  expect((await api.get('/imports')).body).toMatchObject({
    items: [{ id, fileName: 'export.csv', totals: preview.totals }],
  });
});

test('an imported invoice keeps its number and dates, and can be edited, paid and voided', async () => {
  const { api } = world;
  await importFile(api, INVOICES);
  const { id, ...invoice } = await invoiceNumbered('HR-0412');
  expect(invoice).toMatchObject({
    status: 'partially_paid',
    orderId: null,
    issueDate: '2026-03-10',
    dueDate: '2026-03-01',
    taxRate: '20.00',
  });
  expect(await api.edit('documents', id, { notes: 'Thanks' })).toMatchObject({
    total: '1200.00',
    tax: '200.00',
  });
  expect(
    await outcome(api.patch(`/documents/${id}`, { dueDate: '2026-03-02' })),
  ).toBe('400 invalid');
  await api.payment(id, 800);
  expect((await api.read('documents', id)).status).toBe('paid');

  const other = await invoiceNumbered('INV-2027-0042');
  expect(
    (await api.edit('documents', other.id, { status: 'void' })).status,
  ).toBe('void');
});

test('money without a date gets into a period once it is given one', async () => {
  const { api } = world;
  await importFile(api, INVOICES);
  const [row] = await listAll(api, 'payments');
  const edit = (body: object) =>
    api.edit('payments', row?.id ?? '', { ...body });
  expect(await edit({ method: 'card' })).toMatchObject({ undated: true });
  expect(await edit({ date: '2026-04-01' })).toMatchObject({ undated: false });
});

test('an imported number is never given out, even after an undo, and one that was given out is not imported', async () => {
  const { api } = world;
  const mine = await api.invoice(50);
  const report = await importFile(
    api,
    `${INVOICES}\n${mine.number},Cy,2027-01-04,,70,0,0`,
  );
  expect(report.skipped).toEqual([
    { row: 4, reason: expect.stringContaining('INV-2027-0001 is taken') },
  ]);
  await undo(report.id);
  expect((await api.get('/numbering?year=2027')).body).toEqual({
    invoice: 'INV-2027-0043',
    quotation: 'QUO-2027-0001',
    creditNote: 'CN-2027-0001',
  });
  expect((await api.invoice(50)).number).toBe('INV-2027-0043');
});

test('a number written with # is not given out either', async () => {
  const { api } = world;
  await importFile(
    api,
    'Invoice,Client,Date,Total\n#INV-2027-0007,Cy,2027-01-04,70',
  );
  expect((await api.invoice(50)).number).toBe('INV-2027-0008');
});

test('a payment that was typed in is not imported again', async () => {
  const { api } = world;
  await importFile(api, INVOICES);
  await api.payment((await invoiceNumbered('INV-2027-0042')).id, 100, {
    date: '2027-01-10',
  });
  const report = await importFile(
    api,
    'Payment date,Client,Amount\n2027-01-10,Bo,100',
  );
  expect(report).toMatchObject({
    id: null,
    skipped: [{ row: 2, reason: 'It is here already.' }],
  });
});

test('a sheet of bookings books an enquiry with the deposit that was held, and an undo leaves no trace', async () => {
  const { api } = world;
  const { id: customerId } = await api.customer({ name: 'Ada' });
  const order = await api.order({ customerId, status: 'enquiry' });
  await api.create('payments', {
    customerId,
    amount: 300,
    date: '2027-01-02',
    method: 'cash',
  });
  const before = await api.history(customerId);
  const sheet =
    'Couple,Wedding date,Price,Deposit\nAda,2031-06-14,900,300\nBo,2031-06-21,800,';
  const fields = {
    kind: 'bookings',
    timeZone: 'Europe/London',
    shootTime: '14:00',
  };
  const { questions } = await importFile(api, sheet, {
    ...fields,
    dryRun: '1',
  });
  const answers = JSON.stringify({ [questions[0].id]: order.id });
  const { id, created } = await importFile(api, sheet, { ...fields, answers });

  expect(created.orders).toBe(1);
  expect(await balances(api)).toEqual({
    Ada: '900.00 / 300.00 / 600.00',
    Bo: '800.00 / 0.00 / 800.00',
  });
  expect(await api.read('orders', order.id)).toMatchObject({
    status: 'booked',
    events: [{ startsAt: '2031-06-14T13:00:00.000Z' }],
  });
  expect(await listAll(api, 'activity')).not.toEqual([]);
  expect((await undo(id)).status).toBe(204);
  expect([
    await api.history(customerId),
    await listAll(api, 'activity'),
  ]).toEqual([before, []]);
});

describe('undo', () => {
  test('puts back an opening balance and undated money, on a phone too', async () => {
    const { api } = world;
    const phone = await TestPhone.open({
      user: recordFromWire('me', await api.me()),
      transport: createTransport(api.url, api.token),
    });
    const onPhone = async () => {
      await phone.sync.syncNow();
      const studio = phone.sync.studio();
      return [
        studio
          .all('documents')
          .map(({ number }) => number)
          .sort()
          .join(),
        studio
          .all('payments')
          .map(({ undated }) => undated)
          .join(),
      ];
    };
    const states = [];
    const ids = [];
    for (const name of ['ageing', 'invoices', 'payments']) {
      states.push([await balances(api), await onPhone()]);
      world.now += 1000;
      ids.push((await importFile(api, layout(`quickbooks-${name}`))).id);
    }
    expect(await balances(api)).toEqual({
      'Kofi Osei': '0.00 / 0.00 / 0.00, 120.00 held',
      'Mara Quill': '3400.20 / 2000.00 / 1400.20',
      'Total Fitness': '850.10 / 850.10 / 0.00',
    });
    expect((await onPhone())[0]).toBe('1001,1002,1003');
    expect((await undo(ids[0] ?? '')).body.error?.message).toContain(
      'the import of export.csv',
    );

    for (const id of ids.reverse()) {
      expect((await undo(id)).status).toBe(204);
      expect([await balances(api), await onPhone()]).toEqual(states.pop());
    }
    expect(await outcome(undo(ids[0] ?? ''))).toBe('404 not_found');
    expect(
      (await importFile(api, layout('quickbooks-ageing'))).created.invoices,
    ).toBe(1);
  });

  test('names the later work that depends on an import, and goes ahead once that is gone', async () => {
    const { api } = world;
    const { id } = await importFile(api, INVOICES);
    const invoice = await invoiceNumbered('HR-0412');
    const payment = await api.payment(invoice.id, 10);
    const order = await api.order({ customerId: invoice.customerId });
    const { status, body } = await undo(id);
    expect([status, body.error?.code]).toEqual([409, 'import_in_use']);
    expect(body.error?.message).toMatch(
      /order “Wedding” for Ada.*payment of 2027-01-10 on invoice HR-0412/,
    );

    await api.remove('payments', payment.id);
    await api.remove('orders', order.id);
    expect((await undo(id)).status).toBe(204);
    expect(await balances(api)).toEqual({});
  });

  test('does not take an edit with it, and is not open to another account', async () => {
    const { api, backend } = world;
    const { id } = await importFile(api, INVOICES);
    const stranger = await signIn(backend);
    expect(await outcome(stranger.delete(`/imports/${id}`))).toBe(
      '404 not_found',
    );
    expect((await stranger.get('/imports')).body.items).toEqual([]);
    await api.edit('customers', (await invoiceNumbered('HR-0412')).customerId, {
      notes: 'Allergic to flash',
    });
    expect((await undo(id)).body.error?.message).toContain('an edit of Ada');
  });

  test('takes back the details that a customer gained, and keeps the customer', async () => {
    const { api } = world;
    const ada = await api.customer({ name: 'Ada', phone: '555 0100' });
    const { id, completedCustomers } = await importFile(
      api,
      'Name,Email\nada,ada@example.com',
    );
    expect([
      completedCustomers,
      (await api.read('customers', ada.id)).email,
    ]).toEqual([1, 'ada@example.com']);
    await undo(id);
    expect(await api.read('customers', ada.id)).toEqual(ada);
  });
});

test('the same file sent twice at once comes in once', async () => {
  const reports = await Promise.all(
    [1, 2].map(() => importFile(world.api, INVOICES)),
  );
  expect(reports.map(({ created }) => created.invoices).sort()).toEqual([0, 2]);
});

test('what cannot be read gets its cause', async () => {
  const { api } = world;
  const open = await sendFile(
    api,
    'Invoice,Client,Date,Total\n1,Ada,03/04/2025,10',
  );
  expect(open).toMatchObject({
    status: 400,
    body: { error: { field: 'dateOrder' }, columns: { Date: 'date' } },
  });
  const wrongFields: Record<string, string>[] = [
    { columns: '{' },
    { columns: '{"Client": "friend"}' },
    { columns: '{"Nope": null}' },
    { dateOrder: 'ymd' },
  ];
  for (const fields of wrongFields) {
    expect((await sendFile(api, INVOICES, fields)).body.error?.field).toContain(
      Object.keys(fields)[0],
    );
  }
  expect(await outcome(api.post('/imports', {}))).toBe('400 invalid');
  expect(
    await outcome(sendFile(api, Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))),
  ).toBe('413 too_large');
  expect(await balances(api)).toEqual({});
});

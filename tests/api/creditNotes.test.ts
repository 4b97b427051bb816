import { recordFromWire } from '@pbm/shared/model/records/wire';
import { paperText } from '@pbm/shared/testing/paperText';
import { creditNotePaper } from '@pbm/shared/views/papers/creditNotePaper';
import { expect, test } from 'vitest';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const CREDIT = { kind: 'credit' };

test('credit notes are numbered in turn, and keep the business details of their day', async () => {
  const { api } = world;
  await api.patch('/me', { businessAddress: '1 Old Street' });
  const invoice = await api.invoice(1000, { taxRate: 20 });
  const first = await api.payment(invoice.id, 120, CREDIT);
  const second = await api.payment(invoice.id, 60, {
    ...CREDIT,
    number: 'CN-2027-0099',
    tax: 1,
  });
  await api.patch('/me', { businessAddress: '2 New Road' });
  const edited = await api.edit('payments', first.id, { amount: 240 });

  const issued = { businessAddress: '1 Old Street' };
  expect([edited, second]).toMatchObject([
    { number: 'CN-2027-0001', tax: '40.00', issued },
    { number: 'CN-2027-0002', tax: '10.00', issued },
  ]);
  const row = recordFromWire('payments', edited);
  const document = recordFromWire('documents', invoice);
  const customer = recordFromWire(
    'customers',
    await api.read('customers', row.customerId),
  );
  const text = paperText(
    creditNotePaper(
      {
        user: recordFromWire('me', await api.me()),
        locale: 'en-US',
        today: '2027-01-15',
      },
      row,
      document,
      {
        customer,
        merged: [],
        orders: [],
        documents: [document],
        payments: [row],
      },
    ),
  );
  expect(text).toContain('1 Old Street');
  expect(text).toMatch(/CN-2027-0001.*INV-2027-0001/);
  expect(text).not.toContain('New Road');
});

test('only what is credited has a number, and none is given out twice', async () => {
  const { api } = world;
  const { id } = await api.invoice(1000);
  const none = { number: null, tax: null, issued: null };
  expect(await api.payment(id, 500)).toMatchObject(none);
  await api.remove('payments', (await api.payment(id, 10, CREDIT)).id);
  await expect(api.payment(id, 9999, CREDIT)).rejects.toThrow(
    'payment_too_large',
  );

  const refund = await api.payment(id, 10, { kind: 'refund' });
  const set = (credited: boolean) =>
    api.edit('payments', refund.id, { credited });
  expect([
    refund,
    await set(true),
    await set(false),
    await set(true),
  ]).toMatchObject([
    none,
    { number: 'CN-2027-0002' },
    none,
    { number: 'CN-2027-0003' },
  ]);
  expect(
    await api.payment(id, 10, { ...CREDIT, date: '2028-01-01' }),
  ).toMatchObject({ number: 'CN-2028-0001' });
  expect(await api.ok('GET', '/numbering')).toMatchObject({
    creditNote: 'CN-2027-0004',
  });
});

test('a next number can be put right until it is used', async () => {
  const { api } = world;
  const set = (body: object) => outcome(api.patch('/numbering', body));
  expect(await set({ invoice: 'INV-2027-2000' })).toBe('204');
  expect(await set({ invoice: ' inv-2027-0200 ' })).toBe('204');
  const draft = await api.invoice(1);
  expect(draft.number).toBe('INV-2027-0200');
  await api.remove('documents', draft.id);

  await api.ok('POST', '/numbering', { numbers: ['CN-2027-0007'] });
  for (const body of [
    { invoice: 'INV-2027-0200' },
    { invoice: 'QUO-2027-0300' },
    { quotation: 'QUO-2027-0000' },
    { quotation: 'QUO-2027-0050', creditNote: 'CN-2027-0007' },
  ])
    expect(await set(body)).toBe('400 invalid');
  expect(await api.ok('GET', '/numbering')).toEqual({
    invoice: 'INV-2027-0201',
    quotation: 'QUO-2027-0001',
    creditNote: 'CN-2027-0008',
  });
});

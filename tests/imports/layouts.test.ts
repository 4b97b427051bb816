import { priceOf } from '@pbm/shared/rules/documents/documentTotal';
import { recordFromWire } from '@pbm/shared/model/records/wire';
import { expect, test } from 'vitest';
import { useBackend } from '../api/useBackend';
import { balances, importFile, layout, listAll } from './importApi';

const world = useBackend();

// Customers, invoices and payments; billed, paid, outstanding and held; the tax; the rows left out.
// prettier-ignore
test.each([
  ['honeybook-payments',  '2 4 5', '3840.00 3590.00 250.00 0.00',   240,  []],
  ['honeybook-leads',     '3 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['pixieset-payments',   '2 2 4', '2400.00 2400.00 0.00 0.00',     200,  []],
  ['square-invoices',     '3 4 3', '3475.00 1150.00 2325.00 0.00',  0,    []],
  ['quickbooks-invoices', '2 3 2', '4250.30 2850.10 1400.20 0.00',  0,    []],
  ['quickbooks-payments', '2 0 3', '0.00 0.00 0.00 2850.10',        0,    []],
  ['quickbooks-ageing',   '2 1 1', '1400.20 0.00 1400.20 120.00',   0,    []],
  ['quickbooks-customers','2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['xero-invoices',       '4 3 3', '2280.00 1080.00 1200.00 0.00',  440,  [7]],
  ['zoho-invoices',       '2 4 2', '3200.00 1150.00 2050.00 0.00',  250,  []],
  ['zoho-payments',       '1 2 3', '1150.00 1150.00 0.00 50.00',    0,    []],
  ['zoho-contacts',       '3 1 0', '250.00 0.00 250.00 0.00',       0,    [3]],
  ['freshbooks-invoices', '2 2 1', '1134.00 1050.00 84.00 0.00',    54,   []],
  ['freshbooks-payments', '1 1 2', '850.00 850.00 0.00 300.00',     0,    [3, 5]],
  ['freshbooks-clients',  '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['wave-transactions',   '2 2 1', '1350.00 400.00 950.00 0.00',    100,  []],
  ['wave-customers',      '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['invoice-ninja',       '3 3 2', '2000.00 1320.00 680.00 0.00',   0,    []],
  ['invoice-ninja-older', '1 1 2', '1357.15 1000.00 357.15 0.00',   0,    []],
  ['google-contacts',     '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['outlook-contacts',    '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['17hats-contacts',     '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['dubsado-clients',     '2 0 0', '0.00 0.00 0.00 0.00',           0,    []],
  ['own-spreadsheet',     '2 2 2', '3650.50 1850.50 1800.00 0.00',  0,    []],
])('%s imports with its totals, and only once', async (name, created, totals, tax, leftOut) => {
  const { api } = world;
  const report = await importFile(api, layout(name));
  const { orders, ...counts } = report.created;
  expect([orders, report.questions]).toEqual([0, []]);
  expect(Object.values(counts).join(' ')).toBe(created);
  expect(Object.values(report.totals).join(' ')).toBe(totals);
  expect(report.skipped.map(({ row }) => row)).toEqual(leftOut);

  const invoices = await listAll(api, 'documents');
  expect(invoices.reduce((sum, each) => sum + Number(each.tax), 0)).toBe(tax);
  for (const invoice of invoices.map((each) => recordFromWire('documents', each))) {
    expect(invoice).toMatchObject(priceOf(invoice, 2));
  }

  // The guess, sent back as a correction, reads the file the same way.
  const again = await importFile(api, layout(name), { columns: JSON.stringify(report.columns) });
  expect(again).toMatchObject({ id: null, kind: report.kind, columns: report.columns });
});

test.each([
  [
    'google-contacts',
    {
      email: 'mara@example.com',
      phone: '+1 555 010 2233',
      address: '12 Elm Road, Portland',
      notes: 'Prefers mornings\nE-mail: mq@example.com\nPhone: +1 555 010 9000',
    },
  ],
  [
    'outlook-contacts',
    {
      phone: '555 010 2233',
      address: '12 Elm Road, Portland, OR, 97201',
      notes: 'Met at the fair\nCompany: Quill Design',
    },
  ],
  [
    'quickbooks-customers',
    { phone: '(555) 010-2233', address: '12 Elm Road\nPortland OR 97201' },
  ],
  ['honeybook-payments', { email: 'mara@example.com', notes: '' }],
])('%s keeps a customer’s details', async (name, details) => {
  await importFile(world.api, layout(name));
  const customers = await listAll(world.api, 'customers');
  expect(customers.find((each) => each.name === 'Mara Quill')).toMatchObject(
    details,
  );
});

test.each([
  ['invoices', 'payments'],
  ['payments', 'invoices'],
])(
  'a FreshBooks credit counts once, and is no invoice: %s, then %s',
  async (...names) => {
    for (const name of names)
      await importFile(world.api, layout(`freshbooks-${name}`), {
        counted: 'already',
      });
    expect(await balances(world.api)).toEqual({
      'Harbour Hotel': '1050.00 / 1050.00 / 0.00, 100.00 held',
      'Mara Quill': '84.00 / 0.00 / 84.00',
    });
  },
);

test('a list of balances hides the new customers that it marks so, and nobody who is here', async () => {
  const { api } = world;
  await api.customer({ name: 'Cy' });
  await importFile(
    api,
    'Customer,Outstanding,Hidden\nAda,10,Yes\nBo,20,\nCy,30,Yes',
  );
  expect(
    (await listAll(api, 'customers')).filter(({ deletedAt }) => deletedAt),
  ).toMatchObject([{ name: 'Ada' }]);
});

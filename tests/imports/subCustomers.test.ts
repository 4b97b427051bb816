import { expect, test } from 'vitest';
import { Account } from './Account';

const names = ({ records }: Account) =>
  records.customers.map(({ name }) => name).sort();

const INVOICES = [
  'Date,Transaction type,Num,Name,Due date,Amount,Open balance',
  '01/15/2024,Invoice,1001,Mara Quill:Wedding,02/14/2024,3000,1000',
  '01/25/2024,Invoice,1002,Mara Quill:Wedding:Album,02/24/2024,400,400',
  '01/25/2024,Invoice,1003,Kofi Osei:Wedding,02/24/2024,200,0',
];

test('QuickBooks’ jobs are their customers’, however each report writes them', async () => {
  const account = new Account();
  const files = [
    INVOICES,
    [
      'Customer,Phone Numbers,Email',
      'Mara Quill,,mara@example.com',
      'Mara Quill:Wedding,Phone: 555 0100,planner@example.com',
      'Mara Quill:Wedding:Album,,mara@example.com',
    ],
    [
      ',Date,Transaction type,Num,Amount',
      'Kofi Osei,,,,',
      'Wedding,,,,',
      ',01/30/2024,Payment,,200',
      'Total for Wedding,,,,200',
      'Total for Kofi Osei with sub-customers,,,,200',
      'Mara Quill,,,,',
      ',01/20/2024,Payment,,500',
      'Wedding,,,,',
      ',01/21/2024,Payment,,1500',
      'Total for Wedding,,,,1500',
      'Total for Mara Quill,,,,2000',
    ],
    [
      ',CURRENT,1 - 30,91 and over,Total',
      'Mara Quill,,,,',
      'Wedding,,1000,,1000',
      'Album,400,,,400',
      'Total Wedding,400,1000,,1400',
      'Total Mara Quill,400,1000,,1400',
      'Noor Aziz,50,,,50',
    ],
  ];
  for (const file of files) await account.take(...file);
  expect(names(account)).toEqual(['Kofi Osei', 'Mara Quill', 'Noor Aziz']);
  expect(account.totals()).toBe('3650 2200 1450 0 0');
  expect(account.records.documents).toContainEqual(
    expect.objectContaining({ number: '1001', orderTitle: 'Wedding' }),
  );
  expect(account.records.customers).toContainEqual(
    expect.objectContaining({
      email: 'mara@example.com',
      phone: null,
      notes: expect.stringContaining(
        'Job: Wedding · planner@example.com · 555 0100',
      ),
    }),
  );
  for (const file of files)
    expect((await account.take(...file)).changes).toEqual([]);
});

test.each([
  [['Name', 'Re:Vision', 'Studio 10:30', 'Ada', 'Ada: the sequel']],
  [['Name,Customer ID', 'Ada,1', 'Ada:Wedding,2']],
])('a name that only has a colon in it stays whole: %j', async (file) => {
  const account = new Account();
  await account.take(...file);
  expect(names(account)).toEqual(
    file
      .slice(1)
      .map((row) => row.split(',')[0])
      .sort(),
  );
});

test('under other headings, a job is known by its customer being there too', async () => {
  const account = new Account();
  await account.take('Name', 'Ada:Wedding', 'Ada');
  expect(names(account)).toEqual(['Ada']);
});

test('a job that is here as a customer keeps its rows', async () => {
  const account = new Account();
  await account.take('Name', 'Mara Quill:Wedding');
  await account.take(...INVOICES.slice(0, 2));
  expect(names(account)).toEqual(['Mara Quill:Wedding']);
});

test('the sections of a studio’s own sheet are not customers with jobs', async () => {
  const account = new Account();
  await account.take(
    'Client,Balance',
    'Weddings,',
    'Ada,100',
    'Bo,50',
    'Total for Weddings,150',
  );
  expect(names(account)).toEqual(expect.arrayContaining(['Ada', 'Bo']));
});

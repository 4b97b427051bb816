import { expect, test } from 'vitest';
import { Account } from './Account';

const list = (...rows: string[]) => [
  'Invoice,Client,Date,Total,Paid,Date paid',
  ...rows,
];
const payments = (...rows: string[]) => [
  'Payment date,Client,Invoice,Amount',
  ...rows,
];
const numbers = ({ records }: Account) =>
  records.documents
    .map(({ number }) => number)
    .sort()
    .join();

test.each([
  [
    'the amounts paid',
    list('1001,Ada,2025-01-10,1000,1000,', '1002,Ada,2025-02-10,800,300,'),
    payments('2025-01-20,Ada,PX-7,1000', '2025-02-20,Ada,PX-9,300'),
    '1800 1300 500 0 0',
    '1001,1002',
  ],
  [
    'instalments that each have a number',
    list('1001,Ada,2025-01-10,1000,1000,2025-03-01'),
    payments('2025-01-20,Ada,PX-7,400', '2025-03-01,Ada,PX-9,600'),
    '1000 1000 0 0 0',
    '1001',
  ],
  [
    'one of several equal amounts',
    list(
      '1001,Ada,2025-01-10,100,100,2025-01-12',
      '1002,Ada,2025-02-10,100,100,2025-02-12',
    ),
    payments('2025-02-12,Ada,PX-9,100'),
    '200 200 0 0 0',
    '1001,1002',
  ],
  [
    'another year’s invoice',
    list('1001,Ada,2025-06-10,300,300,2025-06-12'),
    payments('2023-06-12,Ada,PX-9,300'),
    '600 600 0 0 0',
    '1001,PX-9',
  ],
  [
    'the next invoice of the same series',
    list('1001,Ada,2025-01-10,1000,0,'),
    payments('2025-03-01,Ada,1002,1000'),
    '2000 1000 1000 0 0',
    '1001,1002',
  ],
])(
  'payments under other numbers count once, in either order: %s',
  async (_name, invoices, paid, totals, kept) => {
    for (const [first, second] of [
      [paid, invoices],
      [invoices, paid],
    ]) {
      const account = new Account();
      await account.take(...first);
      const before = account.records;
      expect((await account.take(...second)).reasons).toEqual([]);
      expect([account.totals(), numbers(account)]).toEqual([totals, kept]);
      for (const file of [first, second])
        expect((await account.take(...file)).changes).toEqual([]);
      account.undoLast();
      expect(account.records).toEqual(before);
    }
  },
);

test('a later payment finds its invoice by the other number', async () => {
  const account = new Account();
  const paid = payments('2025-01-20,Ada,PX-7,400');
  await account.take(...paid);
  await account.take(...list('1001,Ada,2025-01-10,1000,400,'));
  await account.take(...paid, '2025-05-01,Ada,PX-7,250');
  expect([account.totals(), numbers(account)]).toEqual([
    '1000 650 350 0 0',
    '1001',
  ]);
});

test.each([
  ['another amount', '1001,Ada,2025-01-10,1000,700,'],
  [
    'a date after the payment, as of the shoot',
    '1001,Ada,2025-06-14,1000,400,',
  ],
  ['a number that may be mistyped', 'PX-8,Ada,2025-01-10,1000,400,'],
])(
  'an invoice in doubt is left out until its file settles that: %s',
  async (_name, row) => {
    const account = new Account();
    await account.take(...payments('2025-01-20,Ada,PX-7,400'));
    expect((await account.take(...list(row))).reasons).toEqual([
      expect.stringMatching(
        /for invoice PX-7 may be this invoice’s.*add invoice PX-7/,
      ),
    ]);
    expect(account.totals()).toBe('400 400 0 0 0');

    await account.take(...list(row, 'PX-7,Ada,2025-01-05,400,400,'));
    expect(account.totals()).toMatch(/^1400 /);
  },
);

test.each([400, 1000])(
  'a payment of %i on what the list has as unpaid is left out, and taken once it names no other number',
  async (amount) => {
    const account = new Account();
    await account.take(...list('1001,Ada,2025-01-10,1000,0,'));
    expect(
      (await account.take(...payments(`2025-01-20,Ada,PX-7,${amount}`)))
        .reasons,
    ).toEqual([expect.stringMatching(/PX-7 is not here.*invoice 1001/)]);
    expect(account.totals()).toBe('1000 0 1000 0 0');
    await account.take(...payments(`2025-01-20,Ada,,${amount}`));
    expect(account.totals()).toBe(`1000 ${amount} ${1000 - amount} 0 0`);
  },
);

test('nothing doubles for a school with hundreds of invoices on one day', async () => {
  const pupils = [...Array(300).keys()];
  const invoices = list(
    ...pupils.map(
      (n) => `${n + 1},School,2025-01-10,${n + 1},${n + 1},2025-01-20`,
    ),
  );
  const paid = payments(
    ...pupils.map((n) => `2025-01-20,School,PX-${n},${((n * 7) % 300) + 1}`),
  );
  for (const files of [
    [paid, invoices],
    [invoices, paid],
  ]) {
    const account = new Account();
    for (const file of files) await account.take(...file);
    expect(account.totals()).toBe('45150 45150 0 0 0');
  }
});

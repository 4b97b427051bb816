import { priceOf } from '@pbm/shared/rules/documents/documentTotal';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ImportedLists } from '../../backend/imports/Imported';
import { Account } from './Account';

const INVOICES = [
  'Invoice,Client,Date,Total,Paid',
  'A1,Ada,2025-01-10,1000,1000',
  'A2,Ada,2025-02-10,800,300',
];
const NAMED = [
  'Payment date,Client,Invoice,Amount',
  '2025-01-20,Ada,A1,1000',
  '2025-02-20,Ada,A2,300',
];
const UNNAMED = [
  'Payment date,Client,Amount',
  '2025-01-20,Ada,400',
  '2025-02-20,Ada,900',
];
const BALANCE = ['Client,Balance,As of', 'Ada,500,2025-06-30'];

describe('nothing doubles', () => {
  test.each<[string, string[][], string]>([
    [
      'a list again, after a spreadsheet dropped its numbers’ zeros',
      [
        ['Invoice,Client,Date,Total', '#0005,Ada,2025-01-10,100'],
        [
          'Invoice,Client,Date,Total',
          '5,Ada,2025-01-10,100',
          '05,Ada,2025-03-10,7',
        ],
      ],
      '107 0 107 0 0',
    ],
    [
      'payments, then their invoice with its number spelled another way',
      [
        ['Payment date,Client,Invoice,Amount', '2025-01-20,Ada,5,60'],
        ['Invoice,Client,Date,Total,Paid', '#0005,Ada,2025-01-10,100,60'],
      ],
      '100 60 40 0 0',
    ],
    [
      'a list without numbers, then with them',
      [
        ['Client,Date,Total,Paid', 'Ada,2025-01-10,100,0'],
        [
          'Invoice,Client,Date,Total',
          '1,Ada,2025-01-10,100',
          '2,Ada,2025-01-10,100',
        ],
      ],
      '200 0 200 0 0',
    ],
    [
      'a list with numbers, then without',
      [INVOICES, ['Client,Date,Total,Paid', 'Ada,2025-01-10,1000,1000']],
      '1800 1300 500 0 1300',
    ],
    [
      'payments that two files date a little differently',
      [
        [
          'Invoice,Client,Date,Total,Date paid',
          '1,Ada,2025-01-10,100,2025-01-20',
          '2,Bo,2025-01-10,50,2025-01-20',
        ],
        [
          'Payment date,Client,Invoice,Amount',
          '2025-01-22,Ada,1,100',
          '2025-01-22,Bo,,50',
          '2025-06-01,Bo,,7',
        ],
      ],
      '150 150 0 7 0',
    ],
    [
      'a balance with older money, then invoices that say what is paid on them',
      [['Client,Balance,Paid to date', 'Ada,400,2000'], INVOICES],
      '2500 2000 500 0 2000',
    ],
    [
      'one payment for several invoices',
      [
        INVOICES,
        ['Payment date,Client,Invoice,Amount', '2025-03-01,Ada,"A1, A2",1800'],
      ],
      '1800 1800 0 0 0',
    ],
    [
      'open items, with a payment that is partly applied',
      [
        [
          'Date,Type,Num,Customer,Amount,Open balance',
          '2025-01-10,Invoice,1,Ada,1000,700',
          '2025-01-20,Payment,,Ada,-500,-200',
        ],
      ],
      '1000 300 700 200 0',
    ],
    [
      'a statement with a running balance',
      [
        [
          'Date,Type,Num,Customer,Amount,Balance',
          '2025-01-10,Invoice,1,Ada,1000,1000',
          '2025-01-20,Payment,,Ada,-400,600',
          '2025-02-10,Invoice,2,Ada,500,1100',
        ],
      ],
      '1500 400 1100 0 0',
    ],
    [
      'an invoice that was lowered after a refund',
      [
        ['Invoice,Client,Date,Total,Paid', 'A1,Ada,2025-01-10,900,800'],
        [...NAMED.slice(0, 2), '2025-03-01,Ada,A1,-200'],
      ],
      '900 800 100 0 0',
    ],
    ['invoices alone', [INVOICES], '1800 1300 500 0 1300'],
    ['invoices, then their payments', [INVOICES, NAMED], '1800 1300 500 0 0'],
    [
      'invoices, then payments that name none',
      [INVOICES, UNNAMED],
      '1800 1300 500 0 0',
    ],
    [
      'invoices, then some of their payments',
      [INVOICES, UNNAMED.slice(0, 2)],
      '1800 1300 500 0 900',
    ],
    [
      'invoices, then a newer payment too',
      [INVOICES, [...NAMED, '2025-07-01,Ada,A2,600']],
      '1800 1800 0 100 0',
    ],
    ['payments, then their invoices', [NAMED, INVOICES], '1800 1300 500 0 0'],
    [
      'payments that name none, then invoices',
      [UNNAMED, INVOICES],
      '1800 1300 500 0 0',
    ],
    [
      'a balance, then its invoices',
      [BALANCE, INVOICES],
      '1800 1300 500 0 1300',
    ],
    [
      'a balance, then some of its invoices',
      [['Client,Balance', 'Ada,700'], INVOICES],
      '2000 1300 700 0 1300',
    ],
    [
      'invoices, then their balance',
      [INVOICES, BALANCE],
      '1800 1300 500 0 1300',
    ],
    [
      'a balance, payments, then invoices',
      [BALANCE, NAMED, INVOICES],
      '1800 1300 500 0 0',
    ],
    [
      'a balance, then payments that it counts',
      [BALANCE, UNNAMED],
      '500 0 500 0 0',
    ],
    [
      'a balance, a later payment, then invoices',
      [BALANCE, [UNNAMED[0] ?? '', '2025-07-01,Ada,200'], INVOICES],
      '1800 1500 300 0 1300',
    ],
    [
      'a balance with what was paid, then the payments',
      [['Client,Total,Paid', 'Ada,1800,1300'], UNNAMED],
      '1800 1300 500 0 0',
    ],
    [
      'a balance in credit, then its payment',
      [['Client,Balance', 'Ada,-400'], UNNAMED.slice(0, 2)],
      '0 0 0 400 0',
    ],
    [
      'an invoice with its last payment’s day, then each payment',
      [
        [
          'Invoice,Client,Date,Total,Status,Date paid',
          'A1,Ada,2025-01-10,1300,Paid,2025-02-20',
        ],
        UNNAMED,
      ],
      '1300 1300 0 0 0',
    ],
    [
      'an invoice net of a refund, then both rows',
      [
        ['Invoice,Client,Date,Total,Paid', 'A1,Ada,2025-01-10,1000,800'],
        [...NAMED.slice(0, 2), '2025-03-01,Ada,A1,-200'],
      ],
      '1000 800 200 0 0',
    ],
  ])('%s', async (_name, files, totals) => {
    const account = new Account();
    for (const file of files) await account.take(...file);
    expect(account.totals()).toBe(totals);
  });

  test('two payments alike in one file are two, and a longer export adds only the new one', async () => {
    const account = new Account();
    const row = '2025-01-20,Ada,50';
    await account.take('Payment date,Client,Amount', row, row);
    const { reasons } = await account.take(
      'Payment date,Client,Amount',
      row,
      row,
      row,
    );
    expect([account.totals(), reasons.length]).toEqual(['0 0 0 150 0', 2]);
  });
});

test.each([
  ['the same e-mail, under another name', 'Ada King,ADA@example.com,', 3],
  ['the same name, and no details', 'ada  lovelace,,', 3],
  [
    'the same name and phone, written otherwise',
    'Ada Lovelace,,+44 20 7946 0958',
    3,
  ],
  ['the same name and another e-mail', 'Ada Lovelace,other@example.com,', 4],
  ['the same name and another phone', 'Ada Lovelace,,020 7946 0000', 4],
  ['the same phone alone', 'Byron,,020 7946 0958', 4],
  ['a name that two have', 'Jo Smith,,', 4],
])('with %s, there are so many customers', async (_name, row, count) => {
  const account = new Account();
  await account.take(
    'Name,Email,Phone',
    'Ada Lovelace,ada@example.com,020 7946 0958',
    'Jo Smith,jo@example.com,',
    'Jo Smith,js@example.com,',
  );
  await account.take('Name,Email,Phone', row);
  expect(account.records.customers).toHaveLength(count);
});

test('a later file completes a customer, and notes on an invoice stay off its paper', async () => {
  const account = new Account();
  await account.take(
    'Invoice,Client,Date,Total,Notes',
    '1,Ada,2025-01-10,100,Haggles',
  );
  await account.take('Name,Address', 'Ada,12 Elm Road');
  expect(account.records).toMatchObject({
    customers: [{ address: '12 Elm Road', notes: 'Haggles' }],
    documents: [{ notes: '' }],
  });
});

test('any files keep the rules of money, add nothing a second time, and are undone exactly', async () => {
  const client = fc.constantFrom('Ada', 'Bo');
  const number = fc.constantFrom('', '1', '2', '3', 'P1', 'P2');
  const day = fc.constantFrom('2025-01-10', '2025-02-10', '2025-03-10');
  const amount = fc.constantFrom(0, 0.07, 100, 250.55, 400, 1000, -100);
  const fileOf = (headings: string, ...cells: fc.Arbitrary<unknown>[]) =>
    fc
      .array(fc.tuple(...cells), { minLength: 1, maxLength: 5 })
      .map((rows) => [headings, ...rows.map((row) => row.join())]);
  const file = fc.oneof(
    fileOf(
      'Invoice,Client,Date,Total,Tax,Paid,Refunded,Status,Date paid',
      number,
      client,
      day,
      amount,
      amount,
      amount,
      fc.constantFrom(0, 0, 50),
      fc.constantFrom('', '', 'Paid', 'Void', 'Draft', 'Written off'),
      fc.oneof(day, fc.constant('')),
    ),
    fileOf(
      'Payment date,Client,Invoice,Amount,Payment ID,Type',
      day,
      client,
      number,
      amount,
      number,
      fc.constantFrom('Payment', 'Payment', 'Refund', 'Credit', 'Tip'),
    ),
    fileOf('Client,Balance,As of', client, amount, day),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(file, { maxLength: 4 }), async (files) => {
      const account = new Account();
      const states: ImportedLists[] = [];
      for (const lines of files) {
        const before = account.records;
        await account.take(...lines);
        if (account.imports.length > states.length) states.push(before);
        const { customers, documents, payments } = account.records;
        for (const invoice of documents) {
          const { paid, outstanding } = invoiceBalance(
            invoice,
            payments.filter((row) => row.documentId === invoice.id),
          );
          expect(Math.min(paid, outstanding)).toBeGreaterThanOrEqual(0);
          expect(invoice).toMatchObject(priceOf(invoice, 2));
        }
        for (const { id } of customers) {
          expect(
            heldIn(payments.filter((row) => row.customerId === id)),
          ).toBeGreaterThanOrEqual(0);
        }
        expect(payments.filter((row) => row.amount <= 0)).toEqual([]);
        expect(new Set(documents.map((each) => each.number)).size).toBe(
          documents.length,
        );
        expect((await account.take(...lines)).changes).toEqual([]);
      }
      for (const state of states.reverse()) {
        account.undoLast();
        expect(account.records).toEqual(state);
      }
    }),
    { seed: 12, numRuns: 300 },
  );
}, 600_000);

test('an e-mail that stands in for many customers joins none of them, and a couple’s joins the two', async () => {
  const file = [
    'Name,Email',
    ...['Ada', 'Bo', 'Cy', 'Di', 'Ada'].map(
      (name) => `${name},none@example.com`,
    ),
    'Ed,home@example.com',
    'Flo,home@example.com',
  ];
  const account = new Account();
  await account.take(...file);
  expect(account.records.customers.map(({ name }) => name)).toEqual([
    'Ada',
    'Bo',
    'Cy',
    'Di',
    'Ed',
  ]);
  expect((await account.take(...file)).changes).toEqual([]);
  await account.take('Name,Email', 'Gil,none@example.com');
  expect(account.records.customers).toHaveLength(6);
});

describe('one ledger in three files comes to the same in every order', () => {
  const DATED = [
    'Invoice,Client,Date,Total,Balance,Last payment date',
    'A1,Ada,2025-01-10,1000,0,2025-02-20',
    'A2,Ada,2025-02-10,800,500,2025-02-20',
  ];
  const BARE = [
    'Invoice,Client,Date,Total',
    'A2,Ada,2025-02-10,800',
    'A1,Ada,2025-01-10,1000',
  ];
  const RENUMBERED = NAMED.map((line) => line.replace(/,A(\d)/, ',88$1'));
  const PAID_TO_DATE = ['Client,Balance,Paid to date', 'Ada,500,1300'];

  test.each([
    ['amounts paid', INVOICES, NAMED, BALANCE],
    ['payments under other numbers', INVOICES, RENUMBERED, BALANCE],
    ['those, and days of last payment', DATED, RENUMBERED, PAID_TO_DATE],
    ['payments that name no invoice', INVOICES, UNNAMED, BALANCE],
    ['a balance with what was paid to date', INVOICES, NAMED, PAID_TO_DATE],
    ['days of last payment', DATED, UNNAMED, PAID_TO_DATE],
    ['invoices that are silent on payment', BARE, NAMED, PAID_TO_DATE],
    [
      'silent invoices, and payments that name none',
      BARE,
      UNNAMED,
      PAID_TO_DATE,
    ],
  ])('%s', async (_name, ...files) => {
    for (const order of ['012', '021', '102', '120', '201', '210']) {
      const account = new Account();
      for (const place of order) await account.take(...files[Number(place)]);
      expect(`${order}: ${account.totals()}`).toMatch(/: 1800 1300 500 0 /);
    }
  });
});

import { addDays } from '@pbm/shared/helpers/dates/day';
import { expect, test } from 'vitest';
import { Account } from './Account';

// Every invoice here is for the same package, so its amount tells nothing.

const list = (...rows: string[]) => [
  'Invoice,Date,Paid,Date paid,Client,Total',
  ...rows.map((row) => `${row},Ada,500`),
];
const payments = (...rows: string[]) => [
  'Invoice,Payment date,Client,Amount',
  ...rows.map((row) => `${row},Ada,500`),
];
const months = (from: number, to: number, row: (n: number) => string) =>
  Array.from({ length: to - from + 1 }, (_, index) => row(from + index));
const day = (month: number, after = 0) =>
  addDays('2024-01-10', month * 30 + after);

async function inBothOrders(invoices: string[], paid: string[]) {
  const outcomes = [];
  for (const files of [
    [invoices, paid],
    [paid, invoices],
  ]) {
    const account = new Account();
    let leftOut = 0;
    for (const file of files)
      leftOut += (await account.take(...file)).reasons.length;
    const [billed, received] = account.totals().split(' ').map(Number);
    outcomes.push({ billed, received, leftOut });
  }
  return outcomes;
}

test.each([
  [
    'last year’s list, and this year’s payments',
    list('1001,2024-10-10,500,', '1002,2024-11-10,500,'),
    payments('1003,2025-01-20', '1004,2025-02-20'),
    2000,
    2000,
  ],
  [
    'numbers that begin with the year',
    list('20240087,2024-12-10,0,'),
    payments('20250003,2025-01-20'),
    1000,
    500,
  ],
  [
    'a studio that gives out many numbers',
    list('1001,2025-01-10,0,', '1600,2025-08-10,500,2025-08-12'),
    payments('1600,2025-08-12', '1640,2025-09-02'),
    1500,
    1000,
  ],
  [
    'an invoice that was paid after the next one was sent',
    list('1001,2025-01-10,500,2025-02-15', '1002,2025-02-10,0,'),
    payments('PX-1,2025-02-15'),
    1000,
    500,
  ],
  [
    'the same, where the list has no day for it',
    list('1001,2025-01-10,500,', '1002,2025-02-10,0,'),
    payments('PX-1,2025-02-15'),
    1000,
    500,
  ],
  [
    'a deposit, beside an invoice that is paid',
    list('1001,2025-01-13,500,', '1002,2025-01-30,200,'),
    [...payments('PX-1,2025-01-30'), 'PX-2,2025-01-31,Ada,200'],
    1000,
    700,
  ],
  [
    'a list that does not say what was paid',
    [
      'Invoice,Date,Client,Total',
      '1,2025-01-10,Ada,500',
      '2,2025-02-10,Ada,500',
    ],
    payments('PX-1,2025-01-20', 'PX-2,2025-02-20'),
    1000,
    1000,
  ],
  [
    'two years of paying 45 days late',
    list(...months(0, 23, (n) => `${n + 1},${day(n)},500,${day(n, 45)}`)),
    payments(...months(0, 23, (n) => `PX-${n},${day(n, 45)}`)),
    12000,
    12000,
  ],
])(
  'each invoice counts once, in either order: %s',
  async (_name, invoices, paid, billed, received) => {
    const outcome = { billed, received, leftOut: 0 };
    expect(await inBothOrders(invoices, paid)).toEqual([outcome, outcome]);
  },
);

test('nothing doubles where late payments fit the next invoice too', async () => {
  const outcome = { billed: 12000, received: 12000 };
  expect(
    await inBothOrders(
      list(...months(0, 23, (n) => `${n + 1},${day(n)},500,`)),
      payments(...months(0, 23, (n) => `PX-${n},${day(n, 45)}`)),
    ),
  ).toMatchObject([outcome, outcome]);
});

test.each([
  [
    'last month’s, which was paid on another day',
    list('1001,2025-06-10,500,2025-06-12'),
    payments('PX-1,2025-07-12'),
  ],
  [
    'one that the list still had as open afterwards',
    [...list('1001,2025-01-10,0,'), '1005,2025-06-10,0,,Bo,90'],
    payments('PX-3,2025-03-01'),
  ],
  [
    'one on a list of open invoices, which lacks the one that was paid',
    list('1001,2025-01-10,0,'),
    payments('PX-2,2025-02-15'),
  ],
  [
    'an old debt, with paid invoices in between',
    list(`1,${day(0)},0,`, `2,${day(5)},500,${day(5, 2)}`),
    payments(`PX-2,${day(5, 2)}`, `PX-3,${day(6, 2)}`),
  ],
])(
  'a payment is not given to another invoice unseen: %s',
  async (_name, invoices, paid) => {
    expect(await inBothOrders(invoices, paid)).toMatchObject([
      { leftOut: 1 },
      { leftOut: 1 },
    ]);
  },
);

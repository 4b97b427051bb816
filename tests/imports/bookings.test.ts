import { BLANK_BOOKINGS } from '@pbm/shared/model/imports/columnMeanings';
import { expect, test } from 'vitest';
import { Account } from './Account';

const take = (account: Account, lines: string[], answer = account.answer) =>
  account.takeWith({ kind: 'bookings' }, lines, answer);

/** Each order as its status, and what its invoices bill and have been paid. */
function jobs({ records: { orders, documents, payments } }: Account) {
  return orders
    .map(({ id, status }) => {
      const invoices = documents.filter(
        (each) => each.orderId === id && each.status !== 'void',
      );
      const amounts = invoices.map((invoice) => {
        const rows = payments.filter(
          ({ documentId }) => documentId === invoice.id,
        );
        return ` ${invoice.total / 1000}/${rows.reduce((sum, row) => sum + row.amount, 0) / 1000}`;
      });
      return status + amounts.join('');
    })
    .join(', ');
}

// prettier-ignore
test.each([
  ['Price,Deposit', ['900,300', '800,', '1000,25%'], 'booked 900/300, booked 800/0, booked 1000/250', ''],
  ['Price,Deposit,Balance', ['900,300,600', '800,200,600'], 'booked 900/300, booked 800/200', ''],
  ['Price,Deposit,Balance', ['900,300,$-', '800,200,100', '700,200,'], 'booked 900/900, booked 800/700, booked 700/200', ''],
  ['Price,Deposit,Deposit paid,Balance', ['900,300,yes,600', '800,200,,600', '700,200,150,500'], 'booked 900/300, booked 800/0, booked 700/150', ''],
  ['Fee,Retainer,Paid?,Balance,Paid?', ['900,300,✓,600,Y', '800,200,x,600,no', '700,200,N,500,'], 'booked 900/900, booked 800/200, booked 700/0', ''],
  ['Total,Deposit paid,Balance paid', ['900,300,600', '800,200,-'], 'booked 900/900, booked 800/200', ''],
  ['Price,Deposit,Paid in full', ['900,300,2026-12-01', '800,200,'], 'booked 900/900, booked 800/200', ''],
  ['Price,Paid so far,Outstanding', ['900,300,600', '800,0,800'], 'booked 900/300, booked 800/0', ''],
  ['Price,Deposit,Status', ['900,300,Cancelled', '800,,Cancelled', '700,100,Enquiry', '600,100,Paid', 'TBC,,Confirmed'], 'cancelled 300/300, cancelled, enquiry, booked 600/600, booked', ''],
  ['Price,Deposit,Status', ['900,300,Deposit paid', '800,200,Awaiting deposit'], 'booked 900/300, booked 800/0', ''],
  ['Price,Deposit,Status', ['900,300,Green', '800,,Amber'], 'booked 900/300, booked 800/0', 'status'],
  ['Price,Deposit paid', ['900,Yes', '800,soon'], '', ''],
  ['Price,Deposit,Balance due', ['900,300,600', '800,200,PAID', '700,200,500'], 'booked 900/300, booked 800/800, booked 700/200', ''],
  ['Price,Deposit,Payment 2,Payment 3', ['900,300,200,400', '800,200,100,'], 'booked 900/900, booked 800/300', ''],
  ['Price,Deposit,Deposit paid', ['900,300,1', '800,200,0'], 'booked 900/300, booked 800/0', ''],
  ['Price,Deposit,Balance,Status', ['900,300,0,Cancelled', '800,-,-,Enquiry', '700,200,0,Booked'], 'cancelled 300/300, enquiry, booked 700/700', ''],
  ['Price,Retainer,Status', ['900,300,Awaiting retainer'], 'booked 900/0', ''],
  ['Package price,Extras,Total,Deposit,Balance', ['900,100,1000,300,700'], 'booked 1000/300', ''],
  ['Fee,Retainer,Date paid', ['900,300,2026-11-03', '800,200,'], 'booked 900/300, booked 800/0', 'column'],
  ['Price,Deposit paid,Date paid,Balance', ['900,300,2026-11-03,600'], 'booked 900/300', ''],
  ['Price,Deposit,Paid?,2nd payment,Paid?,Final payment,Paid?', ['900,100,Y,300,Y,500,Y', '900,100,Y,300,Y,500,N', '900,100,Y,300,,500,', '900,100,N,300,,500,'], 'booked 900/900, booked 900/400, booked 900/100, booked 900/0', ''],
  ['Price,Deposit,Payment 2,Payment 2 paid,Payment 3,Payment 3 paid', ['900,100,300,yes,500,', '900,100,300,yes,500,no', '900,100,300,yes,500,yes'], 'booked 900/400, booked 900/400, booked 900/900', ''],
  ['Price,Deposit,2nd payment,Final payment', ['900,100,300,500', '900,100,300,'], 'booked 900/900, booked 900/400', ''],
  ['Price,Deposit,Payment 2,Payment 3,Paid', ['900,100,300,200,600'], 'booked 900/600', ''],
  ['Price,Deposit,Balance,Balance paid', ['900,200,0,700', '900,200,700,300'], 'booked 900/900', ''],
  ['Price', ['900'], 'booked 900/0', 'booked'],
  ['Kwota,Deposit', ['900,100'], 'booked 900/100', 'column'],
])('under %s, the rows %j are %s', async (headings, rows, expected, asked) => {
  const account = new Account();
  const report = await take(account, [`Couple,Date,${headings}`, ...rows.map((row, at) => `C${at},2031-06-14,${row}`)]);
  expect([jobs(account), report.asked.join()]).toEqual([expected, asked]);
});

test('an order’s status follows its day, and it asks once whether past jobs are paid', async () => {
  const sheet = [
    'Couple,Wedding date,Price,Deposit',
    'A,2027-01-15,900,300',
    'B,2026-10-17,900,300',
    'C,2026-10-16,900,300',
  ];
  for (const [answer, expected] of [
    ['paid', 'booked 900/300, shot 900/900, completed 900/900'],
    ['booked', 'booked 900/300, shot 900/300, delivered 900/300'],
  ]) {
    const account = new Account();
    expect((await take(account, sheet, () => answer)).asked).toEqual(['past']);
    expect(jobs(account)).toBe(expected);
    expect(
      account.records.orders.map(({ lines }) => lines[0].delivered),
    ).toEqual([false, false, true]);
  }
});

test('the blank sheet, filled in, gives shoots, due dates and tax, and asks nothing', async () => {
  const account = new Account();
  account.user.defaultTaxRate = 20_000;
  const { asked } = await account.takeWith(
    { kind: 'bookings', shootTime: '13:30' },
    [
      BLANK_BOOKINGS.join(),
      'Ada,ada@example.com,555,14/06/2031,2.30pm,Oak Barn,Full day,2400,500,,20/10/2026,17/05/2031,,,No flash',
      'Bo,,,23/08/2031,,Town Hall,Half day,1200,300,01/02/2027,,,,,',
      'Cy,,,TBC,,,Half day,1200,,,,,,,',
    ],
  );
  expect(asked).toEqual([]);
  expect(account.records).toMatchObject({
    customers: [
      { email: 'ada@example.com', phone: '555', notes: 'No flash' },
      {},
      {},
    ],
    orders: [
      {
        title: 'Full day',
        date: '2026-10-20',
        events: [
          { startsAt: '2031-06-14T14:30:00.000Z', location: 'Oak Barn' },
        ],
      },
      { events: [{ startsAt: '2031-08-23T13:30:00.000Z' }] },
      { events: [] },
    ],
    documents: [
      {
        issueDate: '2026-10-20',
        dueDate: '2031-05-17',
        total: 2_400_000,
        tax: 400_000,
        taxIncluded: true,
      },
      {
        issueDate: '2027-01-15',
        dueDate: '2031-08-23',
        status: 'sent',
        instalments: [{ dueDate: '2027-02-01', amount: 300_000 }],
      },
      { dueDate: '2028-01-15' },
    ],
    payments: [{ date: '2026-10-20', amount: 500_000, undated: false }],
  });
});

// prettier-ignore
test.each([
  ['a new price', '2031-06-14,900,300,,', '2031-06-14,950,300,,', 'changed', 'booked 950/300'],
  ['the balance paid', '2031-06-14,900,300,,', '2031-06-14,900,300,Yes,', 'changed', 'booked 900/900'],
  ['an enquiry that booked', '2031-06-14,900,300,,Enquiry', '2031-06-14,900,300,,Booked', 'changed', 'booked 900/300'],
  ['a cancellation', '2031-06-14,900,300,,', '2031-06-14,900,300,,Cancelled', 'changed', 'cancelled 300/300'],
  ['a cancellation with nothing paid', '2031-06-14,900,,,', '2031-06-14,900,,,Cancelled', 'changed', 'cancelled'],
  ['a moved day', '2031-06-14,900,300,,', '2031-09-06,900,300,,', 'job', 'booked 900/300'],
  ['a day at last', 'TBC,900,300,,', '2031-09-06,900,300,,', 'job', 'booked 900/300'],
])('the same sheet with %s updates the job, and is undone exactly', async (_name, before, after, question, expected) => {
  const account = new Account();
  const sheet = (row: string) => ['Couple,Date,Price,Deposit,Balance paid,Status', `Ada,${row}`];
  await take(account, sheet(before));
  const { records } = account;
  expect((await take(account, sheet(after))).asked).toEqual([question]);
  expect([jobs(account), account.totals().split(' ')[3]]).toEqual([expected, '0']);
  expect(account.records.orders[0].events.map(({ startsAt }) => startsAt.slice(0, 10))).toEqual([after.slice(0, 10)]);
  account.undoLast();
  expect(account.records).toEqual(records);
});

test('a booking takes the customer’s invoices in place of a new one', async () => {
  const account = new Account();
  await account.take(
    'Invoice,Client,Date,Total,Paid',
    '1,Ada,2026-02-10,300,300',
    '2,Ada,2026-05-10,600,0',
  );
  await take(account, ['Couple,Date,Price,Deposit', 'Ada,2031-06-14,900,300']);
  expect(jobs(account)).toBe('booked 300/300 600/0');
});

test('a past job is asked about unless something tells of its balance', async () => {
  const asked = async (heading: string, past: string, other: string) =>
    (
      await take(new Account(), [
        `Couple,Date,Price,Deposit,${heading}`,
        `A,2026-05-16,900,300,${past}`,
        `B,2031-06-14,900,300,${other}`,
      ])
    ).asked;
  expect(await asked('Status', 'Completed', 'Deposit paid')).toEqual(['past']);
  expect(await asked('Balance', '', '100')).toEqual(['past']);
  expect(await asked('Balance', '600', '100')).toEqual([]);
  expect(await asked('Balance', 'PAID', '600')).toEqual([]);
});

test('a month’s heading is no customer, and a shoot does not start at its end', async () => {
  const account = new Account();
  const { skipped } = await take(account, [
    'Couple,Wedding,Time,Price,Deposit',
    'June,,,,',
    'A,2031-06-14,2-10pm,900,300',
    'B,2031-06-15,2pm - 10pm,900,300',
  ]);
  expect(skipped).toMatchObject([{ row: 2 }]);
  expect(
    account.records.orders.map(({ events }) => events[0].startsAt),
  ).toEqual(['2031-06-14T12:00:00.000Z', '2031-06-15T14:00:00.000Z']);
});

test('a finished job whose day is corrected in the sheet is asked about', async () => {
  const account = new Account();
  const sheet = (day: string) => [
    'Couple,Date,Price,Paid',
    `Ada,${day},900,900`,
    'Bo,2026-07-04,800,800',
  ];
  await take(account, sheet('2026-06-13'));
  expect((await take(account, sheet('2026-06-14'))).asked).toEqual(['job']);
  expect(account.totals()).toBe('1700 1700 0 0 1700');
});

const INVOICES = 'Invoice,Client,Date,Total,Paid';
const DEPOSIT = '1,Ada,2026-02-10,300,300';
const booking = (paid: number) => [
  'Couple,Date,Price,Paid',
  `Ada,2031-06-14,900,${paid}`,
];

test.each([
  [900, [DEPOSIT, '2,Ada,2026-05-10,600,600']],
  [300, [DEPOSIT, '2,Ada,2026-05-10,600,0']],
  [300, ['2,Ada,2026-05-10,600,0', DEPOSIT]],
])(
  'a booking with %d paid counts once when it was billed as %j',
  async (paid, rows) => {
    const account = new Account();
    await take(account, booking(paid));
    const [{ records }, totals] = [account, account.totals()];
    const unanswered = await account.preview([INVOICES, ...rows]);
    expect(unanswered.changes).toEqual([]);
    await account.take(INVOICES, ...rows);
    expect(account.totals()).toBe(totals);
    expect(jobs(account).split(' ').sort()).toEqual([
      '300/300',
      `600/${paid - 300}`,
      'booked',
    ]);
    account.undoLast();
    expect(account.records).toEqual(records);
  },
);

test('what a booking paid beyond its invoices is used by the one that comes later', async () => {
  const account = new Account();
  await account.take(INVOICES, DEPOSIT);
  await take(account, booking(900));
  await account.take(INVOICES, DEPOSIT, '2,Ada,2026-05-10,600,600');
  expect(account.totals()).toBe('900 900 0 0 900');
});

test('a payment on a deposit’s own day is that deposit, whatever the other payments are', async () => {
  const account = new Account();
  await take(account, [
    'Couple,Date,Price,Deposit,Deposit paid',
    'Ada,2031-06-14,900,300,2026-10-20',
  ]);
  const { asked } = await account.take(
    'Client,Payment date,Amount',
    'Ada,2026-10-20,300',
    'Ada,2026-12-01,200',
  );
  expect([asked, account.totals()]).toEqual([[], '900 500 400 0 0']);
});

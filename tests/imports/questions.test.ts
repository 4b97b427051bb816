import { expect, test } from 'vitest';
import { Account } from './Account';

const list = (...rows: string[]) => ['Client,Invoice,Date,Total,Paid', ...rows];
const payments = (...rows: string[]) => [
  'Client,Invoice,Payment date,Amount',
  ...rows,
];
const DEPOSIT = list('Ada & Al King,201,2026-02-10,2400,500');
const UNPAID = list('Ada & Al King,201,2026-02-10,2400,0');
const LINE = '1,Ada,2026-02-10,Print,3,10,30';

// The files that are here, the file that asks, and the totals for each answer, likeliest first. `here` is a record's id.
// prettier-ignore
test.each<[string, string[][], string[], Record<string, string>]>([
  ['whether a payment is counted in an amount paid', [DEPOSIT], payments('Ada & Al King,,2026-09-01,1900'),
    { new: '2400 2400 0 0 500', already: '2400 1900 500 0 0' }],
  ['whether one of a couple is that customer', [UNPAID], payments('Mrs Ada King,,2026-09-01,100'),
    { here: '2400 100 2300 0 0', new: '2400 0 2400 100 0' }],
  ['whether a payment within six days is the same', [UNPAID, payments('Ada & Al King,201,2026-03-01,100')], payments('Ada & Al King,,2026-03-07,100'),
    { same: '2400 100 2300 0 0', new: '2400 200 2200 0 0' }],
  ['what to do with another price', [list('Ada,,2026-04-15,2400,0')], list('Ada,,2026-04-15,2450,0'),
    { update: '2450 0 2450 0 0', skip: '2400 0 2400 0 0', add: '4850 0 4850 0 0' }],
  ['what to do with more paid', [DEPOSIT], list('Ada & Al King,201,2026-02-10,2400,900'),
    { update: '2400 900 1500 0 900', skip: '2400 500 1900 0 500' }],
  ['where a number that is not here belongs', [UNPAID], payments('Ada & Al King,PX-7,2026-03-01,2400'),
    { here: '2400 2400 0 0 0', own: '4800 2400 2400 0 0', held: '2400 0 2400 2400 0' }],
  ['whether an invoice is the one that its payments made', [payments('Ada & Al King,PX-7,2026-03-01,500')], DEPOSIT,
    { here: '2400 500 1900 0 0', new: '2900 1000 1900 0 500' }],
  ['whether a repeated line counts', [], ['Invoice,Client,Date,Item,Qty,Rate,Amount', LINE, LINE],
    { once: '30 0 30 0 0', twice: '60 0 60 0 0' }],
  ['what an unknown status means', [], ['Invoice,Client,Date,Total,Status', '1,Ada,2026-02-10,10,Green', '2,Bo,2026-02-10,5,GREEN'],
    { unpaid: '15 0 15 0 0', paid: '15 15 0 0 15', skip: '0 0 0 0 0' }],
  ['what an unknown column of amounts holds', [], ['Invoice,Client,Date,Total,So far', '1,Ada,2026-02-10,10,4'],
    { 'paid:5': '10 4 6 0 4', 'balance:5': '10 6 4 0 6', none: '10 0 10 0 0' }],
])('it asks %s, and adds nothing without an answer', async (_name, earlier, file, outcomes) => {
  const account = new Account();
  for (const lines of earlier) await account.take(...lines);
  const before = account.records;
  const { report, changes, kept } = await account.preview(file);
  expect([changes, kept.memory.entries]).toEqual([[], []]);
  expect(report.skipped).toHaveLength(file.length - 1);
  expect(report.questions).toHaveLength(1);
  const ids = report.questions[0].options.map(({ id }) => id);
  expect(ids.map((id) => (id.length === 36 ? 'here' : id))).toEqual(Object.keys(outcomes));

  for (const [at, totals] of Object.values(outcomes).entries()) {
    await account.takeWith({}, file, () => ids[at]);
    expect(account.totals()).toBe(totals);
    expect((await account.takeWith({}, file, () => ids[at])).changes).toEqual([]);
    if (account.imports.length > earlier.length) account.undoLast();
    expect(account.records).toEqual(before);
  }
});

test('a payer who is part of the invoice’s customer is not asked about, and an exact sum needs no answer', async () => {
  const account = new Account();
  await account.take(...DEPOSIT);
  const { asked } = await account.takeWith(
    {},
    payments('Ada King,201,2026-02-12,500'),
    () => undefined,
  );
  expect(asked).toEqual(['counted']);
  expect(account.records).toMatchObject({
    customers: [{ name: 'Ada & Al King' }],
    payments: [
      {
        amount: 500_000,
        date: '2026-02-12',
        undated: false,
        paidBy: 'Ada King',
      },
    ],
  });
});

test('an answer is not asked for again: a skipped row, the same customer, and an invoice’s other number', async () => {
  const account = new Account();
  await account.take(...UNPAID);
  await account.takeWith({}, DEPOSIT, () => 'skip');
  expect((await account.take(...DEPOSIT)).asked).toEqual([]);
  const first = await account.takeWith(
    {},
    payments('Al King,PX-7,2026-03-01,400'),
    ({ options }) => options.find(({ id }) => id.length === 36)?.id,
  );
  expect(first.asked).toEqual(['customer', 'number']);
  expect(
    (await account.take(...payments('Al King,PX-7,2026-05-01,250'))).asked,
  ).toEqual([]);
  expect(account.totals()).toBe('2400 650 1750 0 0');
});

test('an update names the ended month that it would change', async () => {
  const account = new Account();
  await account.take(...DEPOSIT);
  const { report } = await account.preview(
    list('Ada & Al King,201,2026-02-10,2450,500'),
  );
  expect(report.questions[0].text).toContain(
    'in February 2026, which has ended, by $50.00',
  );
});

test('an update from a file without due dates keeps the one that is here', async () => {
  const account = new Account();
  await account.take(
    'Client,Invoice,Date,Due date,Total',
    'Ada & Al King,201,2026-02-10,2027-06-01,2400',
  );
  await account.takeWith({}, DEPOSIT, () => 'update');
  expect(account.totals()).toBe('2400 500 1900 0 500');
  expect(account.records.documents).toMatchObject([{ dueDate: '2027-06-01' }]);
});

test('an update never removes a payment', async () => {
  const account = new Account();
  await account.take(...DEPOSIT);
  expect(await account.take(...UNPAID)).toMatchObject({
    asked: [],
    notices: [expect.stringContaining('less is shown as paid')],
  });
  expect(
    (await account.take(...list('Ada & Al King,201,2026-02-10,400,0'))).reasons,
  ).toEqual([expect.stringContaining('More was paid')]);
  expect(account.totals()).toBe('2400 500 1900 0 500');
});

test('a row that is left out adds no customer, unless only its currency is foreign', async () => {
  const account = new Account();
  const { reasons } = await account.take(
    'Client,Invoice,Date,Total,Title,Public notes',
    'Ada,1,2026-02-10,ask,,',
    `Bo,2,2026-02-10,10,${'x'.repeat(201)},`,
    `Cy,3,2026-02-10,10,,${'x'.repeat(20_001)}`,
    `${'D'.repeat(201)},4,2026-02-10,10,,`,
    'Ed,5,2026-02-10,€10,,',
  );
  expect(reasons.join('\n')).toMatch(
    /not an amount.\nTitle has more than 200.*\nNotes: .*20,000.*\nIts name has more than 200.*\n.*in €/,
  );
  expect(account.records).toMatchObject({
    customers: [{ name: 'Ed' }],
    documents: [],
  });
});

test('the rows are checked against the file’s own total', async () => {
  const check = async (total: number) =>
    (await new Account().preview([...DEPOSIT, `Total,1,,${total},500`])).report;
  expect(await check(2400)).toMatchObject({
    matchesTotalRow: true,
    notices: [],
  });
  expect(await check(3000)).toMatchObject({
    matchesTotalRow: false,
    notices: [expect.stringMatching(/3000.*2400/)],
  });
});

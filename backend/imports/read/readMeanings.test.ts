import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { expect, test } from 'vitest';
import { readFile } from './readFile';

async function read(...lines: string[]) {
  const bytes = Buffer.from(lines.join('\n'));
  const reading = await readFile({
    bytes,
    name: '',
    currency: 'USD',
    today: '2027-01-15',
    choices: {},
  });
  if ('error' in reading) throw Refusal.fromBody(400, reading.error);
  return reading.contents;
}

/** One customer's invoices under these headings, each as its total and what is paid. */
async function amountsOf(headings: string, rows: string[]) {
  const { invoices, skipped } = await read(
    `Invoice,Client,Shoot date,${headings}`,
    ...rows.map((row, at) => `${at + 1},Ada,2025-06-10,${row}`),
  );
  return [
    ...invoices.map(({ stage, total, paid }) =>
      stage === 'void' ? stage : `${total / 1000}/${paid / 1000}`,
    ),
    ...skipped.map(({ row }) => `row ${row} left out`),
  ].join(', ');
}

// prettier-ignore
test.each([
  ['Price,Deposit paid,Final payment', ['900,300,600', '800,200,'], '900/900, 800/200'],
  ['Total,Payment 1,Payment 2', ['900,300,600', '800,200,'], '900/900, 800/200'],
  ['Total,Deposit,Final payment,Paid?', ['900,300,600,Yes', '800,200,600,No'], '900/900, 800/200'],
  ['Total,Deposit,Balance,Paid?', ['900,300,600,Yes', '800,200,600,No'], '900/900, 800/200'],
  ['Total,Deposit paid?,Balance paid?', ['900,Yes,Yes', '800,Yes,No', '700,No,No'], '900/900, 700/0, row 3 left out'],
  ['Total,Deposit,Deposit paid', ['900,300,2025-01-10', '800,200,'], '900/300, 800/0'],
  ['Total,Deposit paid,Balance,Balance paid', ['900,2025-01-10,600,2025-06-01', '800,2025-01-10,600,', '700,,500,'], '900/900, 800/200, 700/0'],
  ['Total,Date paid', ['900,2025-06-11', '800,', '700,Yes'], '900/900, 800/0, 700/700'],
  ['Total,Status,Paid', ['900,Completed,No', '800,Booked,Yes', '700,Cancelled,No'], '900/0, 800/800, void'],
  ['Total,Status,Amount paid', ['900,Completed,300', '800,Done,0'], '900/300, 800/0'],
  ['Total,Status', ['9,Not yet paid', '8,To be paid', '7,Un-paid', '6,Deposited', '5,100% paid', '4,Deposit due'], '9/0, 8/0, 7/0, 6/6, 5/5, 4/0'],
  ['Total,Status', ['9,50% paid', '8,Half paid', '7,Paid deposit', '6,Paid in part'], 'row 2 left out, row 3 left out, row 4 left out, row 5 left out'],
  ['Amount due,Amount paid', ['900,900', '800,100'], '900/900, 800/100'],
  ['Amount due,Amount paid', ['0,900', '700,100'], '900/900, 800/100'],
  ['Amount due,Amount paid,Balance', ['900,300,600'], '900/300'],
  ['Total,Amount due,Amount paid,Amount remaining', ['900,900,300,600'], '900/300'],
  ['Amount,VAT,Paid', ['1000,200,1200', '500,100,0'], '1200/1200, 600/0'],
  ['Amount,Balance', ['100,100', '50,150', '20,170'], '100/0, 50/0, 20/0'],
  ['Session fee,Travel,Total charged,Paid', ['900,100,1000,0'], '1000/0'],
  ['Subtotal,Discount (%)', ['1000,10'], '900/0'],
  ['Subtotal,Discount', ['1000,10%'], '900/0'],
  ['Quantity,UnitAmount,Discount', ['2,500,10'], '900/0'],
  ['Total,Balance', ['900,$ -', '800,', '700,-'], '900/900, 800/0, 700/700'],
  ['Total,Paid,Balance due', ['900,300,2025-07-20'], '900/300'],
  ['TOTAL_EUR', ['10'], 'row 2 left out'],
])('under %s, the rows %j come to %s', async (headings, rows, amounts) => {
  expect(await amountsOf(headings, rows)).toBe(amounts);
});

test('the studio’s own e-mail in every row is not the customers’', async () => {
  const { invoices } = await read(
    'Invoice,Client,Date,Total,Supplier E-Mail',
    '1,Ada,2025-06-10,10,studio@example.com',
    '2,Bo,2025-06-10,10,studio@example.com',
  );
  expect(invoices.map(({ person }) => person.email)).toEqual(['', '']);
});

test('a couple in two columns is one customer', async () => {
  const { people } = await read('Bride,Groom,Phone', 'Ada,Al,1', 'Bo,,2');
  expect(people.map(({ name }) => name)).toEqual(['Ada & Al', 'Bo']);
});

test('an invoice’s transaction date is not the day on which it was paid', async () => {
  const { invoices, notices } = await read(
    'Transaction date,Transaction type,Num,Customer,Amount',
    '2025-06-10,Invoice,1,Ada,10',
  );
  expect(invoices).toMatchObject([{ issueDate: '2025-06-10', paid: 0 }]);
  expect(notices).toEqual([expect.stringContaining('counts as unpaid')]);
});

test('“N/A” is no number, and an overpayment that awaits use is held', async () => {
  const { invoices, money } = await read(
    'Invoice,Client,Date,Total,Amount due,Type,Status',
    'N/A,Ada,2025-06-10,10,10,Sales invoice,Awaiting Payment',
    'N/A,Bo,2025-06-10,20,20,Sales invoice,Awaiting Payment',
    ',Cy,2025-06-10,-30,-25,Sales overpayment,Awaiting Payment',
  );
  expect(invoices.map(({ number }) => number)).toEqual(['', '']);
  expect(money).toMatchObject([
    { kind: 'payment', held: true, amount: 25_000 },
  ]);
});

test('another table on the sheet is left out with the reason, above or below', async () => {
  const invoices = ['Invoice,Client,Date,Total,Paid', '1,Ada,2025-06-10,10,0'];
  const payments = ['Receipt no,Client,Paid on,Amount', 'R1,Ada,2025-06-12,10'];
  for (const [lines, row] of [
    [[...invoices, '', ...payments], 5],
    [[...payments, '', ...invoices], 2],
  ] as const) {
    expect(await read(...lines)).toMatchObject({
      invoices: [{ number: '1' }],
      skipped: [
        { row, reason: expect.stringContaining('other headings') as string },
      ],
    });
  }
});

// prettier-ignore
test.each([
  ['a list of quotations', 'Quote Number,Client,Date,Total,Status\nQ1,Ada,2025-06-10,10,Sent'],
  ['a list of expenses', 'Date,Payee,Category,Amount,Method\n2025-06-10,Lab,Prints,10,Card'],
  ['a list of expenses', 'Expenses 2025\nClient,Amount,Date\nAda,10,2025-06-10'],
  ['a list of suppliers', 'Vendor name,Email\nLab,lab@example.com'],
  ['a price list', 'Name,SKU,Price\nAlbum,A-1,300'],
  ['a ledger with no invoices', 'Date,Customer,Amount,Account type\n2025-06-10,Ada,10,Cash and Bank'],
  ['a bank statement', 'Date,Name,Reference,Amount\n2025-06-10,Ada,1,10\n2025-06-11,Cafe,card,-4'],
  ['a bank statement', 'Date,Name,Paid in,Paid out\n2025-06-10,Ada,10,'],
  ['a bank statement', 'Date,Name,Amount,Balance\n2025-06-10,Ada,10,510\n2025-06-11,Bo,5,515\n2025-06-12,Cy,5,520'],
])('%s does not pass for money owed or received', async (name, file) => {
  await expect(read(file)).rejects.toThrow(name);
});

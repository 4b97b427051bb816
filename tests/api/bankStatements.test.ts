import { expect, test } from 'vitest';
import { monthOfPayments } from '../support/monthOfPayments';
import { sendStatement } from '../support/sendStatement';
import { useBackend } from './useBackend';

const world = useBackend();

const send = (csv: string, fields = {}) =>
  sendStatement(world.api, csv, fields);

const match = async (...rows: string[]) =>
  (await send(['Date,Text,Paid in', ...rows].join('\n'))).received;

async function owing(name: string, total: number, fields = {}) {
  const { id: customerId } = await world.api.customer({ name });
  const { id: orderId } = await world.api.order({ customerId });
  return world.api.invoice(total, { orderId, ...fields });
}

test('a month’s payments are found, none wrongly sure, and nothing is stored', async () => {
  const { customerIds, csv } = await monthOfPayments(world.api);
  const { cursor } = await world.api.sync();
  const { received } = await send(csv);
  expect(received.map(({ suggestion }) => suggestion?.customerId)).toEqual([
    ...customerIds.slice(0, 13),
    ...Array(4).fill(undefined),
  ]);
  expect(received.filter(({ suggestion }) => suggestion?.sure)).toEqual(
    received.slice(0, 11),
  );
  expect(received[1]).toMatchObject({
    row: 3,
    date: '2027-01-11',
    amount: '650.00',
    text: 'MISS H BIRCH FAMILY SHOOT',
  });
  expect((await world.api.sync()).cursor).toBe(cursor);
});

test.each([
  [
    'no headings and a running balance',
    '2027-01-13,Shop,-5.00,95.00\n2027-01-14,Ada,120.50,215.50\n2027-01-15,Bar,-1.00,214.50',
  ],
  [
    'unknown headings, newest first',
    'Pvm;Jäljellä;Määrä;Viesti\n15.1.2027;214,50;-1,00;Bar\n14.1.2027;215,50;120,50;Ada\n13.1.2027;95,00;-5,00;Shop',
  ],
  [
    'a title and marks',
    'Konto;DE02\nStand;1,00\n\nTag;Text;Umsatz;S/H\n13.01.27;Shop;5,00;S\n14.01.27;Ada;120,50;H\n;Summe;;',
  ],
  [
    'dates without separators',
    'Datum,Naam,Af Bij,Bedrag\n20270113,Shop,Af,"5,00"\n20270114,Ada,Bij,"120,50"',
  ],
  [
    'a sort code that reads as a day',
    'Sort Code,Date,Text,Amount\n20-11-34,13/01/2027,Shop,-5.00\n20-11-34,14/01/2027,Ada,120.50',
  ],
  [
    'a row that is still pending',
    'Date,Text,Paid in\n2027-01-14,Ada,120.50\n2027-01-15,PENDING,9.00',
  ],
  [
    'CR and DR',
    'Date,Text,Amount\n13 Jan 2027,Shop,5.00 DR\n14 Jan 2027,Ada,120.50 CR',
  ],
  [
    'other currencies',
    'Date,Text,Amount,Currency\n2027-01-13,Bo,9,EUR\n2027-01-14,Ada,120.5,USD\n2027-01-15,Bar,-1,USD',
  ],
])('a statement with %s gives its money in', async (_, csv) => {
  expect(await send(csv)).toMatchObject({
    received: [{ date: '2027-01-14', amount: '120.50', text: 'Ada' }],
  });
});

test('an amount that cannot be read is reported, and a row of totals is not', async () => {
  expect(
    await send(
      'Date,Text,Paid in\n2027-01-13,Bo,n/a\n2027-01-14,Ada,１２０\nTotal,,120',
    ),
  ).toMatchObject({
    received: [{ amount: '120.00' }],
    skipped: [{ row: 2, reason: '“n/a” is not an amount.' }],
  });
});

test('a statement that does not say which way money went asks', async () => {
  const csv =
    'Dato,Tekst,Sum,Art\n2027-01-13,Shop 1,5.00,ud\n2027-01-14,Ada,120.50,ind';
  const { error, options, examples } = await send(csv);
  expect(error).toMatchObject({ code: 'choice_needed', field: 'moneyIn' });
  expect(examples).toHaveLength(2);
  const { id } = options.find(({ text }) => text.includes('“ind”'));
  expect((await send(csv, { moneyIn: id })).received).toMatchObject([
    { amount: '120.50' },
  ]);
  expect(
    (await send(csv, { columns: '{"Sum":"moneyIn"}' })).received,
  ).toHaveLength(2);
});

test('a row is not sure where its clues disagree, or it is more than is owed by then', async () => {
  const ada = await owing('Ada Lind', 500, {
    instalments: [{ dueDate: '2027-01-20', amount: 200 }],
  });
  await owing('Bo Berg', 300);
  const rows = await match(
    '2027-01-14,A LIND,500',
    '2027-01-12,A LIND,200',
    '2027-01-11,B BERG INV-2027-0001,300',
    '2027-01-15,INV-2027-0001,301',
    '2027-01-16,LIND,7',
  );
  expect(rows.map(({ suggestion }) => suggestion?.sure)).toEqual([
    false,
    true,
    false,
    false,
    undefined,
  ]);
  expect(rows[1].suggestion.documentIds).toEqual([ada.id]);
});

test('a row that names a contact, and not the customer, is paid by that contact', async () => {
  await world.api.customer({
    name: 'Asha Rao',
    contacts: [{ name: 'Vikram Rao' }],
  });
  const rows = await match(
    '2027-01-11,MR V RAO,100',
    '2027-01-12,ASHA RAO,100',
    '2027-01-13,VIKRAM RAO ASHA RAO,100',
  );
  expect(rows.map(({ suggestion }) => suggestion.paidBy)).toEqual([
    'Vikram Rao',
    undefined,
    undefined,
  ]);
});

test('one word of a name, or a stray letter for its initial, makes no row sure', async () => {
  await owing('Mrs Smith', 300);
  await owing('Owen Pike', 600);
  await owing('Acme Ltd', 700);
  const rows = await match(
    '2027-01-14,WH SMITH REFUND,300',
    '2027-01-14,tx_09o4Z JANET PIKE,600',
    '2027-01-14,S/O JANET PIKE,600',
    '2027-01-15,PIKE/O,600',
    '2027-01-15,ACME LTD,700',
  );
  expect(rows.map(({ suggestion }) => suggestion?.sure)).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
});

test('a repeat client’s older payment is not sure for their new invoice', async () => {
  await owing('Ada Lind', 150);
  expect(await match('2026-10-03,A LIND,150')).toMatchObject([
    { suggestion: { sure: false, why: 'It came before the invoice' } },
  ]);
});

test('a payment that is recorded answers for one row, also on a paid invoice or with a fee', async () => {
  const { api } = world;
  const typed = await api.payment((await owing('Ada Lind', 500)).id, 500);
  const byCard = await api.payment((await owing('Bo Berg', 900)).id, 300, {
    reference: 'STRIPE INV-2027-0002',
  });
  const rows = await match(
    '2027-01-16,A LIND,500',
    '2027-01-14,INV-2027-0001,500',
    '2027-01-15,A LIND,500',
    '2027-01-10,STRIPE INV-2027-0002,291',
  );
  expect(rows.map(({ recordedAs }) => recordedAs)).toEqual([
    null,
    typed.id,
    null,
    byCard.id,
  ]);
  expect(rows.some(({ suggestion }) => suggestion?.sure)).toBe(false);
});

test('a file that is no statement, or is too long, is refused with the cause', async () => {
  expect((await send('Name,Phone\nAda,0123')).error.message).toContain(
    'not a bank statement',
  );
  expect((await send('OFXHEADER:100')).error.message).toContain('OFX');
  expect((await send('2027-01-14,Ada,1\n'.repeat(201_000))).error.code).toBe(
    'too_large',
  );
});

import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { utcDay } from '../../helpers/dates/day';
import { payFromHeld, voidIntoHeld } from '../../rules/payments/heldEdits';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { bookListCsv, type BookList } from './bookLists';
import type { BookSource } from './BookRecords';
import { booksFor, bookTotals } from './books';
import { correctionsOf } from './corrections';

const books = (studio: TestStudio, from: string, to: string) =>
  booksFor(
    { ...studio.records(), expenses: studio.rows('expenses') },
    { from, to },
    { digits: 2, dayOf: utcDay },
  );

/** In whole currency units. */
const totals = (studio: TestStudio, from: string, to: string) =>
  JSON.parse(JSON.stringify(bookTotals(books(studio, from, to))), (_, value) =>
    typeof value === 'number' ? value / 1000 : value,
  );

const sourceOf = (studio: TestStudio): BookSource => ({
  user: studio.user,
  all: (resource) => studio.rows(resource),
  get: (resource, id) => studio.rows(resource).find((each) => each.id === id),
  list: (resource, link, id) =>
    studio.rows(resource).filter((each) => each[link] === id),
});

const list = (studio: TestStudio, name: BookList, from: string, to: string) =>
  Papa.parse<Record<string, string>>(
    bookListCsv(name, books(studio, from, to), sourceOf(studio)),
    { header: true, skipEmptyLines: true },
  ).data;

const JANUARY = ['2027-01-01', '2027-01-31'] as const;
const FEBRUARY = ['2027-02-01', '2027-02-28'] as const;
const MARCH = ['2027-03-01', '2027-03-31'] as const;
const inJanuary = {
  issueDate: '2027-01-10',
  dueDate: '2027-01-24',
  taxRate: 20,
};

test('a period has its invoices, credits, money and expenses, and no drafts', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000, inJanuary);
  await studio.draft(500, inJanuary);
  await studio.pay(invoice, 600, { date: '2027-01-20' });
  await studio.pay(invoice, 120, { kind: 'credit', date: '2027-01-21' });
  await studio.pay(invoice, 60, {
    kind: 'refund',
    credited: true,
    date: '2027-02-02',
  });
  await studio.create('expenses', {
    amount: 45,
    category: 'Travel',
    date: '2027-01-31',
  });

  expect(totals(studio, ...JANUARY)).toEqual({
    invoiced: { net: 1000, tax: 200, total: 1200 },
    credited: { net: 100, tax: 20, total: 120 },
    received: { total: 600, tax: 100 },
    expenses: 45,
    held: 0,
    aged: { current: 0, days30: 480, days60: 0, days90: 0, older: 0 },
  });
  expect(totals(studio, ...FEBRUARY)).toMatchObject({
    invoiced: { total: 0 },
    credited: { net: 50, tax: 10, total: 60 },
    received: { total: -60, tax: -10 },
    aged: { days60: 480 },
  });
});

test('held money carries tax on the day that it is used, and a tip never', async () => {
  const studio = new TestStudio();
  const { customerId } = await studio.order();
  const cash = { customerId, method: 'cash', date: '2027-01-05' };
  await studio.create('payments', { ...cash, amount: 300 });
  await studio.create('payments', { ...cash, amount: 40, kind: 'tip' });
  const invoice = await studio.sent(1000, { taxRate: 20 });
  await studio.pay(invoice, 300, { fromHeld: true });

  expect(totals(studio, ...JANUARY).received).toEqual({ total: 340, tax: 0 });
  expect(totals(studio, ...MARCH).received).toEqual({ total: 0, tax: 50 });
  expect(list(studio, 'money', JANUARY[0], MARCH[1])).toMatchObject([
    { Received: '300.00', Held: '300.00', Tip: '0.00', Tax: '0.00' },
    { Received: '40.00', Held: '0.00', Tip: '40.00', Tax: '0.00' },
    {
      Received: '0.00',
      Held: '-300.00',
      'On the invoice': '300.00',
      Tax: '50.00',
    },
  ]);
});

test('the payments of a paid invoice carry its tax to the cent', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(100, { taxRate: 20 });
  for (const amount of [39.99, 39.99, 40.02]) await studio.pay(invoice, amount);
  expect(totals(studio, ...MARCH).received).toEqual({ total: 120, tax: 20 });
});

test('an invoice voided later stays in its period, and is reversed with its credits on that day', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000, inJanuary);
  await studio.pay(invoice, 120, { kind: 'credit', date: '2027-01-21' });
  const before = totals(studio, ...JANUARY);
  await studio.update('documents', invoice.id, { status: 'void' });
  const draft = await studio.draft(70, inJanuary);
  await studio.update('documents', draft.id, { status: 'void' });

  expect(totals(studio, ...JANUARY)).toEqual(before);
  expect(totals(studio, ...MARCH)).toMatchObject({
    invoiced: { net: -1000, tax: -200, total: -1200 },
    credited: { net: -100, tax: -20, total: -120 },
    aged: { days90: 0 },
  });
});

test.each(['sent', 'draft'] as const)(
  'voiding a paid invoice into held money changes no earlier period, and its tax is received once (%s)',
  async (stage) => {
    const studio = new TestStudio();
    await receive(studio, 300, { to: 'held' }, { date: '2027-01-02' });
    const invoice = await studio[stage](1000, inJanuary);
    await studio.pay(invoice, 300, { fromHeld: true, date: '2027-01-11' });
    await studio.pay(invoice, 800, { date: '2027-01-20' });
    await studio.pay(invoice, 200, { kind: 'refund', date: '2027-02-02' });
    const earlier = () => [
      totals(studio, ...JANUARY),
      totals(studio, ...FEBRUARY),
    ];
    const before = earlier();

    const rows = await studio.list('payments', 'documentId', invoice.id);
    await studio.save(voidIntoHeld(invoice.id, rows, EDIT_CONTEXT));

    expect(earlier()).toEqual(before);
    expect(totals(studio, ...MARCH)).toMatchObject({
      invoiced: { total: -1200 },
      received: { total: 0, tax: -150 },
      held: 900,
    });
    expect(list(studio, 'money', ...MARCH)[0].Kind).toBe(
      'Held again: the invoice was voided',
    );

    const again = await studio.sent(1000, { taxRate: 20 });
    await studio.save([payFromHeld(again.id, 900_000, TODAY, EDIT_CONTEXT)]);
    expect(totals(studio, ...MARCH).received).toEqual({ total: 0, tax: 0 });
  },
);

test('debts are aged instalment by instalment, as they stood on the last day', async () => {
  const studio = new TestStudio();
  const lateBy = [91, 90, 61, 60, 31, 30, 1].map((days, place) => ({
    dueDate: utcDay(
      new Date(Date.parse('2027-06-30') - days * 86_400_000).toISOString(),
    ),
    amount: 2 ** place,
  }));
  const invoice = await studio.sent(255, {
    dueDate: '2027-06-30',
    instalments: lateBy,
  });
  await studio.pay(invoice, 255, { date: '2027-07-01' });
  expect(totals(studio, '2027-06-01', '2027-06-30').aged).toEqual({
    older: 1,
    days90: 2 + 4,
    days60: 8 + 16,
    days30: 32 + 64,
    current: 128,
  });
});

test('debts stand beside what was held, which lowers only its own customer’s', async () => {
  const studio = new TestStudio();
  await studio.sent(1000, { issueDate: '2027-01-05', dueDate: '2027-01-19' });
  await receive(studio, 400, { to: 'held' }, { date: '2027-02-01' });
  await receive(studio, 77, { to: 'held' }, { date: '2027-03-01' });
  const { id: customerId } = await studio.create('customers', { name: 'Bo' });
  await receive(
    studio,
    2500,
    { to: 'held' },
    { customerId, date: '2027-01-02' },
  );

  expect(totals(studio, ...FEBRUARY)).toMatchObject({
    aged: { days60: 1000 },
    held: 2900,
  });
  expect(list(studio, 'debts', ...FEBRUARY)).toMatchObject([
    {
      '31 to 60 days late': '1000.00',
      Held: '400.00',
      'Debt less held': '600.00',
    },
    { Customer: 'Bo', Invoice: '', Held: '2500.00', 'Debt less held': '0.00' },
  ]);
});

test('an ended period lists what has corrected it since, and no everyday change', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000, inJanuary);
  const voided = await studio.sent(500, inJanuary);
  const deleted = await studio.pay(invoice, 10, { date: '2027-01-20' });
  const movedIn = await studio.pay(invoice, 20, { date: '2027-02-20' });
  const onVoid = await studio.pay(voided, 30, { date: '2027-01-20' });

  await studio.update('documents', invoice.id, { dueDate: '2027-01-30' });
  await studio.update('payments', deleted.id, { reference: 'Cheque 12' });
  await studio.pay(invoice, 5, { kind: 'credit' });
  await studio.save(voidIntoHeld(voided.id, [onVoid], EDIT_CONTEXT));
  await studio.update('documents', invoice.id, { lines: oneLine(900) });
  await studio.remove('payments', deleted.id);
  await studio.update('payments', movedIn.id, { date: '2027-01-31' });
  const expense = await studio.create('expenses', {
    amount: 45,
    category: 'Travel',
    date: '2027-02-03',
  });
  await studio.update('expenses', expense.id, { note: 'Train' });
  await studio.update('expenses', expense.id, { amount: 54 });
  await studio.remove('expenses', expense.id);

  const corrected = ([from, to]: readonly string[]) =>
    correctionsOf(
      sourceOf(studio),
      { from, to },
      { digits: 2, dayOf: utcDay },
    ).map(({ recordId }) => recordId);
  expect([JANUARY, FEBRUARY, MARCH].map(corrected)).toEqual([
    [invoice.id, deleted.id, movedIn.id],
    [movedIn.id, expense.id, expense.id],
    [],
  ]);
});

test('a draft that was sent after its month ended has corrected it, and an invoice entered late has not', async () => {
  const studio = new TestStudio();
  await studio.sent(500, inJanuary);
  const draft = await studio.draft(1000, inJanuary);
  draft.createdAt = '2027-01-10T09:00:00.000Z';
  await studio.update('documents', draft.id, { status: 'sent' });

  const corrected = ([from, to]: readonly string[]) =>
    correctionsOf(sourceOf(studio), { from, to }, { digits: 2, dayOf: utcDay });
  expect([JANUARY, FEBRUARY, MARCH].map(corrected)).toMatchObject([
    [{ recordId: draft.id, differences: [{ from: 'Draft', to: 'Sent' }] }],
    [],
    [],
  ]);
});

test('a tax name that starts like a formula stays text in the headings', async () => {
  const studio = new TestStudio();
  await studio.settings({ taxName: '=1+1' });
  await studio.sent(100, inJanuary);
  expect(list(studio, 'invoices', ...JANUARY)).toMatchObject([
    { "'=1+1": '20.00' },
  ]);
});

/** A phone's rules give no numbers, so the backend's part is played here. */
const numbered = async <T extends object>(number: string, made: Promise<T>) =>
  Object.assign(await made, { number });

const anyDay = (words: string) =>
  expect.stringMatching(`^${words} 2027-03-1[45]$`);

test('the invoice list accounts for every number', async () => {
  const studio = new TestStudio();
  await numbered('INV-2027-0001', studio.sent(100, inJanuary));
  await numbered('INV-2027-0002', studio.draft(200, inJanuary));
  await numbered('INV-2027-0003', studio.sent(300));
  await numbered('INV-2027-0500', studio.sent(400, inJanuary));
  await numbered('INV-2027-0600', studio.sent(300));
  for (const number of ['INV-2027-0004', 'INV-2027-0501']) {
    const { id } = await numbered(number, studio.draft(1, inJanuary));
    await studio.remove('documents', id);
  }

  expect(
    list(studio, 'invoices', ...JANUARY).map((row) => [
      row.Invoice,
      row.Total || row.Remark,
    ]),
  ).toEqual([
    ['INV-2027-0001', '120.00'],
    ['INV-2027-0002', 'A draft, not sent'],
    ['INV-2027-0003', 'Dated 2027-03-01, outside this period'],
    ['INV-2027-0004', anyDay('A draft that was deleted on')],
    ['INV-2027-0005 to INV-2027-0499', 'Not in use: skipped, or deleted'],
    ['INV-2027-0500', '480.00'],
    ['INV-2027-0501', anyDay('A draft that was deleted on')],
  ]);
});

test('the list of credit notes accounts for every number', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000, inJanuary);
  const opening = Object.assign(await studio.sent(50), {
    broughtForward: true,
  });
  await studio.pay(invoice, 100, { date: '2027-01-11' });
  const credit = (serial: number, body = {}, on = invoice) =>
    numbered(
      `CN-2027-000${serial}`,
      studio.pay(on, 12, { kind: 'credit', date: '2027-01-20', ...body }),
    );
  await studio.update('payments', (await credit(1)).id, { amount: 24 });
  await studio.remove('payments', (await credit(2)).id);
  const refund = await credit(3, { kind: 'refund', credited: true });
  await studio.update('payments', refund.id, { credited: false });
  await credit(4, { date: '2027-02-01' });
  await credit(6, {}, opening);

  expect(
    list(studio, 'credits', ...JANUARY).map((row) => [
      row['Credit note'],
      row.Total || row.Remark,
    ]),
  ).toEqual([
    ['CN-2027-0001', '24.00'],
    ['CN-2027-0002', anyDay('Deleted on')],
    ['CN-2027-0003', anyDay('No longer a credit since')],
    ['CN-2027-0004', 'Dated 2027-02-01, outside this period'],
    ['CN-2027-0005', 'Not in use: skipped, or deleted'],
    ['CN-2027-0006', 'On an opening balance, which is no sale'],
  ]);
});

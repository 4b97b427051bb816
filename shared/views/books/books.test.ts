import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { utcDay } from '../../helpers/dates/day';
import { payFromHeld, voidIntoHeld } from '../../rules/payments/heldEdits';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { bookListCsv, type BookList } from './bookLists';
import { booksFor, bookTotals } from './books';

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

const list = (
  studio: TestStudio,
  name: BookList,
  from: string,
  to: string,
  deletedDrafts = [],
) =>
  Papa.parse<Record<string, string>>(
    bookListCsv(name, books(studio, from, to), {
      user: studio.user,
      documents: studio.rows('documents'),
      deletedDrafts,
      customerName: (id) => studio.read('customers', id).name,
      orderTitle: (id) => studio.read('orders', id).title,
    }),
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
  expect(list(studio, 'receipts', JANUARY[0], MARCH[1])).toMatchObject([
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
    });
    expect(list(studio, 'receipts', ...MARCH)[0].Kind).toBe(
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

test('case 38: the invoice list accounts for every number', async () => {
  const studio = new TestStudio();
  // A phone's rules give no numbers, so the backend's part is played here.
  const numbered = async (serial: number, made: Promise<{ id: string }>) => {
    studio.read('documents', (await made).id).number =
      `INV-2027-${String(serial).padStart(4, '0')}`;
  };
  await numbered(1, studio.sent(100, inJanuary));
  await numbered(2, studio.draft(200, inJanuary));
  await numbered(3, studio.sent(300));
  await numbered(500, studio.sent(400, inJanuary));
  const deleted = [4, 501].map((serial) => ({
    number: `INV-2027-${String(serial).padStart(4, '0')}`,
    issueDate: '2027-01-12',
    deletedOn: '2027-01-13',
  }));

  expect(
    list(studio, 'invoices', ...JANUARY, deleted).map((row) => [
      row.Invoice,
      row.Total || row.Remark,
    ]),
  ).toEqual([
    ['INV-2027-0001', '120.00'],
    ['INV-2027-0002', 'A draft, not sent'],
    ['INV-2027-0003', 'Dated 2027-03-01, outside this period'],
    ['INV-2027-0004', 'A draft that was deleted on 2027-01-13'],
    [
      'INV-2027-0005 to INV-2027-0499',
      'On no invoice: skipped, or its draft was deleted',
    ],
    ['INV-2027-0500', '480.00'],
    ['INV-2027-0501', 'A draft that was deleted on 2027-01-13'],
  ]);
});

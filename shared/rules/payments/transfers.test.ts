import { beforeEach, expect, test } from 'vitest';
import { cashFigures, cashRecordsIn } from '../../views/dashboard/cashFlow';
import {
  documentStatusLabel,
  invoiceBalance,
} from '../documents/invoiceBalance';
import { historyCsv } from '../../views/export/historyCsv';
import { joinTransfers } from '../../views/history/joinTransfers';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { moveToHeld, payFromHeld, refundHeld, voidIntoHeld } from './heldEdits';
import { AS_RECORDED, HELD, TIP } from './splitTransfer';
import { groupByTransfer } from './transfers';
import { likelyAmount, unpaidInvoices } from './unpaidInvoices';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});

const rows = () => studio.rows('payments');
const statuses = () => studio.rows('documents').map(({ status }) => status);
const amountsOf = (records: { amount: number }[]) =>
  records.map(({ amount }) => amount / 1000);
const transfers = () => groupByTransfer(rows()).map(amountsOf);
const cashIn = (month: string) =>
  cashFigures(
    cashRecordsIn(
      { payments: rows(), expenses: [] },
      { from: `2027-${month}-01`, to: `2027-${month}-31` },
    ),
  ).revenue / 1000;

test.each([
  [HELD, 40_000],
  [TIP, 0],
] as const)(
  '1,300 for 1,260 is refused, until the rest is %s',
  async (excessTo, held) => {
    await studio.sent(1050, { taxRate: 20 });
    await expect(receive(studio, 1300)).rejects.toThrow(
      'more than the $1,260.00',
    );
    expect(rows()).toEqual([]);

    await receive(studio, 1300, { excessTo });
    expect(statuses()).toEqual(['paid']);
    expect(studio.totals()).toMatchObject({
      billed: 1_260_000,
      paid: 1_260_000,
      held,
    });
    expect(joinTransfers(studio.history()).slice(2)).toMatchObject([
      { kind: 'payment', amount: 1_300_000, balance: 0 - held },
    ]);
    expect(cashIn('03')).toBe(1300);
  },
);

test('a deposit is cash in its own month, and not again when it is used', async () => {
  await receive(studio, 300, { to: HELD });
  const { id } = await studio.sent(1000, {
    issueDate: '2027-05-02',
    dueDate: '2027-05-30',
  });
  await studio.save([payFromHeld(id, 300_000, '2027-05-02', EDIT_CONTEXT)]);
  expect(studio.header()).toEqual([1000, 300, 700]);
  expect(studio.totals().held).toBe(0);
  expect([cashIn('03'), cashIn('05')]).toEqual([300, 0]);
  expect(historyCsv(studio.history(), 'USD')).toMatch(
    /Payment,.*300\.00,,,-300\.00,USD,300\.00.*Held money used,.*300\.00,,300\.00,700\.00,USD,-300\.00/s,
  );
});

test('a transfer stays one entry, also with other money between its rows', async () => {
  const [first] = [await studio.sent(1000), await studio.sent(800)];
  await receive(studio, 100);
  await studio.pay(first, 7, { kind: 'tip' });
  await receive(studio, 1500, { to: AS_RECORDED, stored: rows().slice(0, 1) });
  expect(amountsOf(joinTransfers(studio.history()).slice(3))).toEqual([
    1500, 7,
  ]);
  expect(transfers()).toEqual([[1000, 500], [7]]);
});

test('a sent invoice is paid before an older draft', async () => {
  await studio.draft(500, { issueDate: '2027-01-01', dueDate: '2027-01-15' });
  await studio.sent(700);
  await receive(studio, 700);
  expect(statuses()).toEqual(['draft', 'paid']);
});

test('money goes to the earliest instalment of any invoice, unless one is chosen', async () => {
  const instalments = [
    { dueDate: '2027-03-05', amount: 300 },
    { dueDate: '2027-03-12', amount: 200 },
  ];
  const wedding = await studio.sent(3000, {
    dueDate: '2027-08-01',
    instalments,
  });
  await studio.sent(400, { dueDate: '2027-04-01' });
  const unpaid = unpaidInvoices(studio.rows('documents'), []);
  expect(unpaid.map((each) => likelyAmount(each, TODAY))).toEqual([
    500_000, 400_000,
  ]);

  await receive(studio, 1000);
  expect(amountsOf(rows())).toEqual([600, 400]);
  await receive(studio, 1000, { to: wedding.id, stored: rows() });
  expect(amountsOf(rows())).toEqual([1000]);
});

test('a correction keeps its rows, and takes a fall off the tip first', async () => {
  await studio.sent(1000);
  const other = await studio.sent(500);
  await receive(studio, 1600, { excessTo: TIP });
  const ids = rows().map(({ id }) => id);
  const correct = (amount: number, to = AS_RECORDED, details = {}) =>
    receive(
      studio,
      amount,
      { to, stored: groupByTransfer(rows())[0] },
      details,
    );

  await correct(1600, AS_RECORDED, {
    date: '2027-03-02',
    paidBy: 'Her father',
  });
  expect(rows()).toMatchObject(
    ids.map((id) => ({ id, date: '2027-03-02', paidBy: 'Her father' })),
  );
  await correct(1550);
  expect(transfers()).toEqual([[1000, 500, 50]]);
  await correct(600);
  await correct(500, other.id);
  expect(rows()).toMatchObject([{ id: ids[0], documentId: other.id }]);
  expect(statuses()).toEqual(['sent', 'paid']);
});

test('an invoice that was settled meanwhile takes nothing, and the money goes nowhere else', async () => {
  const settled = await studio.sent(100);
  await studio.sent(100);
  await studio.pay(settled, 100);
  await expect(receive(studio, 100, { to: settled.id })).rejects.toThrow(
    'settled on another device',
  );
});

test('lowering and voiding move payments to held with their dates, and no cash moves', async () => {
  const { id } = await studio.sent(1000);
  await receive(studio, 600, {}, { date: '2027-02-01' });
  await receive(studio, 400);
  const release = (amount: number, body: Record<string, unknown>) =>
    studio.save([
      ...moveToHeld(
        rows().filter((row) => row.documentId),
        amount,
        EDIT_CONTEXT,
      ),
      { resource: 'documents', op: 'update', id, body },
    ]);
  // Two devices that split the same row make the same record.
  expect(moveToHeld(rows(), 500_000, EDIT_CONTEXT)).toEqual(
    moveToHeld(rows(), 500_000, EDIT_CONTEXT),
  );

  await release(500_000, { lines: oneLine(500) });
  expect(transfers()).toEqual([[500, 100], [400]]);
  await release(500_000, { status: 'void' });
  expect(studio.totals()).toMatchObject({ billed: 0, held: 1_000_000 });
  expect([cashIn('02'), cashIn('03')]).toEqual([600, 400]);

  await studio.save(refundHeld(rows(), '2027-04-01', EDIT_CONTEXT));
  expect([studio.totals().held, cashIn('04')]).toEqual([0, -1000]);
});

test('a transfer with a part on a void invoice is corrected around that part', async () => {
  const invoice = await studio.sent(1000);
  await receive(studio, 1000);
  const refund = await studio.pay(invoice, 200, { kind: 'refund' });
  await studio.save(voidIntoHeld(invoice.id, rows(), EDIT_CONTEXT));
  const stored = () => rows().filter(({ id }) => id !== refund.id);
  const correct = (amount: number, to = AS_RECORDED, details = {}) =>
    receive(studio, amount, { to, stored: stored() }, details);

  await correct(1100, AS_RECORDED, { date: '2027-03-02', reference: 'RAO' });
  expect(transfers()).toEqual([[200, 900], [200]]);
  expect(stored().map(({ reference }) => reference)).toEqual(['RAO', 'RAO']);

  const next = await studio.sent(900);
  await correct(1100, next.id);
  expect(studio.header()).toEqual([900, 900, 0]);

  await expect(correct(150)).rejects.toThrow('$200.00 that is on a void');
  await expect(
    studio.update('payments', stored()[0].id, { amount: 250 }),
  ).rejects.toMatchObject({ code: 'document_void' });
});

test('an invoice that was partly credited does not read as paid', async () => {
  const invoice = await studio.sent(3000);
  await studio.pay(invoice, 1000);
  await studio.pay(invoice, 2000, { kind: 'credit' });
  expect(
    documentStatusLabel(
      studio.read('documents', invoice.id),
      invoiceBalance(invoice, rows()),
    ),
  ).toBe('Part paid, part credited');
});

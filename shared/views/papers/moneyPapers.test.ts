import { beforeEach, expect, test } from 'vitest';
import type { StatementScope } from '../history/customerStatement';
import { HELD, TIP } from '../../rules/payments/splitTransfer';
import { groupByTransfer } from '../../rules/payments/transfers';
import { oneLine, TestStudio } from '../../testing/TestStudio';
import { receive } from '../../testing/transferSteps';
import { PaperReader } from '../../testing/PaperReader';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});

const statement = (scope: StatementScope = {}) =>
  new PaperReader(studio).statement(scope);
const receipts = () =>
  groupByTransfer(studio.rows('payments')).map((rows) =>
    new PaperReader(studio).receipt(rows),
  );

test('with every invoice paid, neither paper says that nothing is left', async () => {
  await studio.order({ status: 'booked', lines: oneLine(3000), taxRate: 20 });
  await studio.sent(900);
  await studio.sent(1050);
  await receive(studio, 2340);
  expect(studio.totals()).toMatchObject({
    outstanding: 0,
    toInvoice: 1_260_000,
    leftToPay: 1_260_000,
  });
  expect(statement()).toContain('Left to pay $1,260.00');
  expect(statement()).toContain(
    'Closing balance $0.00 As of 15 Mar 2027 Still to invoice $1,260.00 Left to pay $1,260.00',
  );
  expect(receipts()[0]).toContain('Left to pay $1,260.00');
});

test('a statement asks to be paid only what has been invoiced', async () => {
  const asked = () =>
    new PaperReader(studio, ({ pay }) => String(pay.amount)).statement();
  await studio.order({ status: 'booked', lines: oneLine(3000) });
  await studio.sent(900);
  expect(asked()).toBe('900000');
  await receive(studio, 900);
  expect(asked()).toBe('0');
});

test('one line names its tip, and one receipt is for all that was sent', async () => {
  await studio.sent(1260);
  await receive(studio, 1300, { excessTo: TIP });
  expect(statement()).toMatch(
    /Payment, \$1,300\.00 [^$]*\$40\.00 tip[^$]*\$1,260\.00 \$0\.00 Billed/,
  );
  expect(receipts()).toEqual([
    expect.stringMatching(
      /Received with thanks \$1,300\.00.*\$1,260\.00.*Tip \$40\.00/,
    ),
  ]);
});

test('a transfer over two invoices is one line and one receipt', async () => {
  await studio.sent(1000);
  await studio.sent(800);
  await receive(studio, 1500);
  expect(statement().match(/Payment [^$]*\S+/g)).toEqual([
    expect.stringContaining('$1,500.00'),
  ]);
  expect(receipts()).toEqual([
    expect.stringContaining('Received with thanks $1,500.00'),
  ]);
});

test('the cash on a void invoice is listed, and moves no balance', async () => {
  const invoice = await studio.sent(600, { issueDate: '2027-02-01' });
  await studio.pay(invoice, 600, { date: '2027-02-10' });
  await studio.pay(invoice, 600, {
    date: '2027-09-10',
    kind: 'refund',
    credited: true,
  });
  await studio.update('documents', invoice.id, { status: 'void' });
  const year = { from: '2027-01-01', to: '2027-12-31' };
  expect(studio.statement(year)).toMatchObject({
    entries: [
      { kind: 'payment', change: 0 },
      { kind: 'refund', change: 0 },
    ],
    closing: 0,
  });
  expect(statement(year)).toMatch(
    /Brought forward \$0\.00 10 Feb 2027 Payment, \$600\.00 .*\(void\).*10 Sep 2027 Refund.*, \$600\.00/,
  );
});

test('a statement ends with what is due now and later, and takes a draft as still to invoice', async () => {
  await studio.sent(3000, {
    dueDate: '2027-08-10',
    instalments: [{ dueDate: '2027-03-10', amount: 1000 }],
  });
  await studio.draft(200);
  await receive(studio, 50, { to: HELD });
  expect(statement()).toContain(
    'Closing balance $2,950.00 As of 15 Mar 2027 Due now $1,000.00 Due 10 Aug 2027 $2,000.00 Still to invoice $200.00 ' +
      'Less held for you $50.00 Left to pay $3,150.00',
  );
});

test("one order's statement counts held money as it is used, and keeps the title that the client saw", async () => {
  await receive(studio, 500, { to: HELD });
  expect(statement()).toContain('In credit $500.00');
  const wedding = await studio.sent(1000);
  await studio.pay(wedding, 300, { fromHeld: true });
  const portraits = await studio.order({ title: 'Portraits' });
  await studio.sent(90, { orderId: portraits.id });
  const orderId = wedding.orderId ?? '';
  await studio.update('orders', orderId, { title: 'Do not rebook' });

  const text = statement({ orderId });
  expect(text).toContain(
    'Left to pay $700.00 Held for you, not yet used $200.00',
  );
  expect(text).toContain('For Wedding');
  expect(text).not.toMatch(/rebook|Portraits/);
  expect(studio.statement({ orderId }).closing).toBe(700_000);
});

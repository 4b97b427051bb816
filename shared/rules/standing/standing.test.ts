import { beforeEach, expect, test } from 'vitest';
import { DocumentEditor, partOf } from '../../testing/DocumentEditor';
import { PaperReader } from '../../testing/PaperReader';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { withBookings } from '../orders/bookEnquiries';
import { payFromHeld } from '../payments/heldEdits';
import { HELD } from '../payments/splitTransfer';
import { standingOf } from './standing';

let studio: TestStudio;
let read: PaperReader;
beforeEach(() => {
  studio = new TestStudio();
  read = new PaperReader(studio);
});

const WEDDING = { lines: oneLine(3000), discount: 300, taxRate: 20 };
const statusOf = ({ id }) => studio.read('orders', id).status;

function expectLeftEverywhere(invoice, amount: number) {
  const { orderId } = invoice;
  expect(studio.totals().leftToPay).toBe(amount * 1000);
  expect(
    standingOf(studio.records(), studio.user, { only: [orderId] }).leftToPay,
  ).toBe(amount * 1000);
  for (const text of [
    read.statement(),
    read.statement({ orderId }),
    read.receipt(),
    read.document(invoice),
  ])
    expect(text).toContain(`Left to pay $${amount.toLocaleString('en-US')}.00`);
}

test('converting a quotation books its enquiry, and the rest is left to pay everywhere', async () => {
  const order = await studio.order(WEDDING);
  const editor = new DocumentEditor(studio, order.id);
  const quotation = await editor.create('quotation');
  const retainer = await editor.convert(
    quotation,
    undefined,
    partOf({ percent: 30_000 }),
  );
  await receive(studio, 972);
  expect(statusOf(order)).toBe('booked');
  expectLeftEverywhere(retainer, 2268);
});

test('accepting a quotation books its enquiry', async () => {
  const order = await studio.order(WEDDING);
  const editor = new DocumentEditor(studio, order.id);
  await editor.accept(await editor.create('quotation'));
  expect(statusOf(order)).toBe('booked');
});

test('an enquiry counts while it has an invoice that is not a draft, void or credited in full', async () => {
  const order = await studio.order(WEDDING);
  await studio.update('documents', (await studio.sent(100)).id, {
    status: 'void',
  });
  const retainer = await studio.draft(810);
  expect(studio.totals().toInvoice).toBe(0);

  await studio.pay(retainer, 972);
  expect(statusOf(order)).toBe('enquiry');
  expectLeftEverywhere(retainer, 2268);

  await studio.pay(retainer, 900, { kind: 'refund', credited: true });
  expect(studio.totals().leftToPay).toBe(2_268_000);
  await studio.pay(retainer, 72, { kind: 'refund', credited: true });
  expect(studio.totals().leftToPay).toBe(0);
});

test('the draft of an enquiry is nothing to pay on a statement, though its own paper treats it as sent', async () => {
  const { id: orderId } = await studio.order({ lines: oneLine(4000) });
  const draft = await studio.draft(4000);
  expect(read.statement()).toContain('Left to pay $0.00');
  expect(read.statement({ orderId })).toContain('Left to pay $0.00');
  await studio.update('documents', draft.id, { lines: oneLine(1000) });
  expect(read.document(draft)).toContain(
    'Still to invoice $3,000.00 Plus outstanding $1,000.00 Left to pay $4,000.00',
  );
});

test.each([
  ['enquiry', 'booked'],
  ['cancelled', 'cancelled'],
])(
  'a payment that books an order is saved when the order is %s by then',
  async (meanwhile, after) => {
    const order = await studio.order(WEDDING);
    const invoice = await studio.sent(810);
    await receive(studio, 500, { to: HELD });
    const edits = withBookings(
      [payFromHeld(invoice.id, 500_000, TODAY, EDIT_CONTEXT)],
      studio.records(),
    );
    await studio.update('orders', order.id, { status: meanwhile });
    await studio.save(edits);
    expect([statusOf(order), studio.totals().paid]).toEqual([after, 500_000]);
  },
);

test('held money is deducted from an order only while the customer has nothing else left to pay', async () => {
  const { id: orderId } = await studio.order({
    status: 'booked',
    lines: oneLine(3000),
  });
  await receive(studio, 500, { to: HELD });
  expect(read.receipt()).toMatch(
    /As of 15 Mar 2027 Held for you \$500\.00\s*$/,
  );

  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 1000);
  expectLeftEverywhere(invoice, 1500);

  await studio.order({ status: 'booked', lines: oneLine(200) });
  for (const text of [read.receipt(), read.statement({ orderId })])
    expect(text).toContain(
      'Left to pay $2,000.00 Held for you, not yet used $500.00',
    );
});

test('a receipt goes to who paid, and tells anyone but the customer only of the invoices that they paid', async () => {
  await studio.order({ status: 'booked', lines: oneLine(3000) });
  const portraits = await studio.order({
    status: 'booked',
    title: 'Portraits',
    lines: oneLine(700),
  });
  const ofParent = await studio.sent(900, {
    billTo: { name: 'Tom Quinn', address: '1 Elm Row' },
  });
  await studio.sent(200, { orderId: portraits.id });
  await receive(studio, 55, { to: HELD });

  await studio.pay(ofParent, 100);
  expect(read.receipt()).toContain(
    'Received from Tom Quinn 1 Elm Row On behalf of Ada Quinn',
  );
  expect(read.receipt()).toMatch(/Outstanding on this invoice \$800\.00\s*$/);

  await receive(studio, 1000);
  expect(read.receipt()).toMatch(
    /Received from Ada Quinn .* Left to pay \$2,545\.00/,
  );

  for (const { id } of studio.rows('payments').slice(-2))
    await studio.update('payments', id, { paidBy: 'Aunt May' });
  expect(read.receipt()).toMatch(
    /Received from Aunt May .*Wedding .*\$800\.00 .*Portraits \$200\.00/,
  );
  expect(read.receipt()).not.toMatch(/Left to pay|to invoice|held/i);
});

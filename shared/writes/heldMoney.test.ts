import { beforeEach, expect, test } from 'vitest';
import { cashMoved } from '../rules/payments/rowFigures';
import { TestStudio, TODAY } from '../testing/TestStudio';

let studio: TestStudio;
let customerId: string;
beforeEach(async () => {
  studio = new TestStudio();
  ({ customerId } = await studio.order());
});
const receive = (amount: number, body = {}) =>
  studio.create('payments', {
    customerId,
    amount,
    date: TODAY,
    method: 'cash',
    ...body,
  });
const fromHeld = { fromHeld: true, method: undefined };

test('held money is used or given back, and never falls below 0', async () => {
  const deposit = await receive(300);
  const invoice = await studio.sent(1000);
  await expect(studio.pay(invoice, 301, fromHeld)).rejects.toThrow(
    'more than the $300.00 held',
  );
  await studio.pay(invoice, 200, fromHeld);
  await expect(receive(101, { kind: 'refund' })).rejects.toMatchObject({
    code: 'held_too_low',
    status: 409,
  });
  await receive(40, { kind: 'refund', credited: true });

  const spent = { code: 'held_spent', status: 409 };
  await expect(studio.remove('payments', deposit.id)).rejects.toMatchObject(
    spent,
  );
  for (const body of [
    { amount: 239 },
    { kind: 'tip' },
    { documentId: invoice.id },
  ]) {
    await expect(
      studio.update('payments', deposit.id, body),
    ).rejects.toMatchObject(spent);
  }
  expect(studio.header()).toEqual([1000, 200, 800]);
  expect(studio.totals().held).toBe(60_000);
  expect(studio.history().at(-1)?.balance).toBe(740_000);
  expect(studio.rows('payments').map(cashMoved)).toEqual([300_000, 0, -40_000]);
});

test('a tip is cash, and is neither paid nor held, even when it names an invoice', async () => {
  const invoice = await studio.draft(100);
  const tip = await studio.pay(invoice, 500, { kind: 'tip' });
  expect(tip).toMatchObject({ customerId, documentId: null });
  expect(cashMoved(tip)).toBe(500_000);
  expect(studio.totals()).toMatchObject({ paid: 0, held: 0, unsent: 100_000 });
});

test('moving a row settles both invoices, and stays with its customer', async () => {
  const [first, second] = [await studio.sent(100), await studio.sent(100)];
  const { id } = await studio.pay(first, 100);
  await studio.update('payments', id, { documentId: second.id });
  expect(studio.rows('documents').map(({ status }) => status)).toEqual([
    'sent',
    'paid',
  ]);

  const other = await studio.create('customers', { name: 'Bo Lind' });
  const order = await studio.order({ customerId: other.id });
  const theirs = await studio.sent(100, { orderId: order.id });
  await expect(
    studio.update('payments', id, { documentId: theirs.id }),
  ).rejects.toMatchObject({ code: 'invoice_of_other_customer' });
});

test('a row says whose it is, and a credit or a use of held money names an invoice', async () => {
  for (const body of [
    { customerId: undefined },
    { kind: 'credit' },
    fromHeld,
  ]) {
    await expect(receive(10, body)).rejects.toMatchObject({
      status: 400,
      field: 'documentId',
    });
  }
});

test('money without an invoice hides its customer, and locks the currency', async () => {
  await receive(20, { kind: 'tip' });
  await studio.remove('customers', customerId);
  expect(studio.read('customers', customerId).deletedAt).not.toBeNull();
  await expect(studio.settings({ currency: 'JPY' })).rejects.toMatchObject({
    code: 'currency_locked',
  });
});

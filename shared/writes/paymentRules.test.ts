import { beforeEach, expect, test } from 'vitest';
import {
  documentStatusLabel,
  invoiceBalance,
} from '../rules/documents/invoiceBalance';
import { cashMoved } from '../rules/payments/rowFigures';
import { oneLine, TestStudio } from '../testing/TestStudio';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});
const statusOf = ({ id }: { id: string }) =>
  studio.read('documents', id).status;

test('check 5: 400 of 1,100 leaves 700, and 800 more is refused', async () => {
  const invoice = await studio.sent(1000, { taxRate: 10 });
  await studio.pay(invoice, 400);
  expect(statusOf(invoice)).toBe('partially_paid');
  await expect(studio.pay(invoice, 800)).rejects.toThrow(
    'more than the $700.00 outstanding',
  );
  expect(studio.header()).toEqual([1100, 400, 700]);
});

test('an invoice that was edited down is settled by its new total', async () => {
  const invoice = await studio.sent(3250);
  await studio.update('documents', invoice.id, { lines: oneLine('97.50') });
  await studio.pay(invoice, '97.50');
  expect(studio.header()).toEqual([97.5, 97.5, 0]);
  expect(statusOf(invoice)).toBe('paid');
});

test('a called-off wedding is credited, then partly refunded', async () => {
  const invoice = await studio.sent(3000);
  await studio.pay(invoice, 1000, { date: '2027-03-05' });
  await studio.pay(invoice, 2000, { kind: 'credit', method: undefined });
  expect(studio.header()).toEqual([1000, 1000, 0]);

  await studio.pay(invoice, 400, {
    kind: 'refund',
    credited: true,
    date: '2027-04-02',
  });
  expect(studio.header()).toEqual([600, 600, 0]);
  expect(studio.rows('payments').map(cashMoved)).toEqual([
    1_000_000, 0, -400_000,
  ]);
});

test('a yen total is rounded once, and paying it settles it', async () => {
  await studio.settings({ currency: 'JPY' });
  const invoice = await studio.sent(33_333, { taxRate: 10 });
  expect(invoice.total).toBe(36_666_000);
  await expect(studio.pay(invoice, '0.5')).rejects.toThrow('no decimals');
  await studio.pay(invoice, 36_666);
  expect(statusOf(invoice)).toBe('paid');
});

test('a draft is raised to 1,500 and paid in full', async () => {
  const invoice = await studio.draft(1000);
  await studio.update('documents', invoice.id, { lines: oneLine(1500) });
  await studio.pay(invoice, 1500);
  expect(studio.header()).toEqual([1500, 1500, 0]);
});

test('deleting a payment recomputes the status', async () => {
  for (const invoice of [await studio.sent(100), await studio.draft(100)]) {
    await studio.remove('payments', (await studio.pay(invoice, 100)).id);
    expect(statusOf(invoice)).toBe(invoice.status);
  }
});

test('no edit or deletion leaves paid or outstanding below 0', async () => {
  const invoice = await studio.sent(1000);
  const first = await studio.pay(invoice, 1000);
  await expect(studio.pay(invoice, 1001, { kind: 'refund' })).rejects.toThrow(
    'more than the $1,000.00 paid',
  );
  const refund = await studio.pay(invoice, 400, { kind: 'refund' });
  await expect(studio.remove('payments', first.id)).rejects.toMatchObject({
    code: 'refunds_exceed_payments',
  });

  await studio.pay(invoice, 400);
  const overpaid = { code: 'invoice_overpaid' };
  await expect(studio.remove('payments', refund.id)).rejects.toMatchObject(
    overpaid,
  );
  await expect(
    studio.update('payments', refund.id, { credited: true }),
  ).rejects.toMatchObject(overpaid);
  expect(studio.header()).toEqual([1000, 1000, 0]);
});

test('an invoice settled by credits alone reads "Credited"', async () => {
  const { id } = await studio.sent(100);
  const credit = await studio.pay({ id }, 100, { kind: 'credit' });
  const invoice = studio.read('documents', id);
  expect(documentStatusLabel(invoice, invoiceBalance(invoice, [credit]))).toBe(
    'Credited',
  );
});

test('a quotation takes no payment, and a payment is above 0', async () => {
  await expect(
    studio.pay(await studio.sent(100, { kind: 'quotation' }), 1),
  ).rejects.toMatchObject({ code: 'not_an_invoice' });
  await expect(studio.pay(await studio.sent(100), 0)).rejects.toMatchObject({
    field: 'amount',
  });
});

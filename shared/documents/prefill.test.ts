import { expect, test } from 'vitest';
import { oneLine, TestStudio } from '../testing/TestStudio';
import { prefillInvoice } from './prefill';

const balance = (unitPrice: number) => ({
  lines: [{ description: 'Balance: Wedding', qty: 1, unitPrice }],
  discount: 0,
});

test('case 9: after a retainer, an order or its quotation bills only the rest', async () => {
  const studio = new TestStudio();
  const order = await studio.order({ lines: oneLine(3000) });
  const quotation = await studio.sent(3000, { kind: 'quotation' });
  const retainer = await studio.sent(900, { taxRate: 10 });
  await studio.pay(retainer, 90, { kind: 'credit' });

  for (const source of [order, quotation]) {
    expect(
      prefillInvoice(source, order.title, studio.rows('documents')),
    ).toEqual(balance(2_100_000));
  }
});

test("a first invoice takes the order's lines and discount, without their costs", async () => {
  const studio = new TestStudio();
  const line = { description: 'Album', qty: 2, unitPrice: 400, unitCost: 150 };
  const order = await studio.order({ lines: [line], discount: 50 });
  await studio.update('documents', (await studio.sent(300)).id, {
    status: 'void',
  });

  expect(prefillInvoice(order, order.title, studio.rows('documents'))).toEqual({
    lines: [{ description: 'Album', qty: 2, unitPrice: 400_000 }],
    discount: 50_000,
  });
});

test('an order that is billed beyond its value has 0 left', async () => {
  const studio = new TestStudio();
  const order = await studio.order({ lines: oneLine(100) });
  await studio.draft(150);
  expect(prefillInvoice(order, order.title, studio.rows('documents'))).toEqual(
    balance(0),
  );
});

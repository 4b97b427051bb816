import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { differsFromOrder } from '../documents/quotations';
import { minorUnit, sumBy } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import { DocumentEditor, newLine, partOf } from '../../testing/DocumentEditor';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { cancelOrder } from './cancelOrder';
import { confirmOldPrice } from './confirmOldPrice';
import { amountInDoubt } from './orderBilling';
import { orderFigures } from './orderFigures';
import { ratedOrder } from './OrderRecords';

async function orderOf(price: number | string, body = {}, settings = {}) {
  const studio = new TestStudio();
  await studio.settings(settings);
  const order = await studio.order({
    status: 'booked',
    lines: oneLine(price),
    ...body,
  });
  return { studio, order, editor: new DocumentEditor(studio, order.id) };
}

const withLine =
  (line) =>
  ({ content }) => ({ lines: [...content.lines, line] });
const atPrice =
  (unitPrice) =>
  ({ content }) => ({ lines: [{ ...content.lines[0], unitPrice }] });

test('two paid parts leave the third to invoice', async () => {
  const { studio, editor } = await orderOf(3000, { taxRate: 20 });
  for (const amount of [1080, 1260]) {
    await studio.pay(
      await editor.create('invoice', partOf({ amount: amount * 1000 })),
      amount,
    );
  }
  expect(editor.billing()).toEqual({
    agreed: 3_600_000,
    invoiced: 2_340_000,
    credited: 0,
    paid: 2_340_000,
    outstanding: 0,
    toInvoice: 1_260_000,
    overInvoiced: 0,
  });
});

test("the first quotation's rate becomes the order's", async () => {
  const { editor } = await orderOf(3000, { discount: 300, taxRate: 0 });
  await editor.create('quotation', { taxRate: 20_000 });
  await editor.create('invoice', partOf({ amount: 1_080_000 }));
  expect(await editor.create('invoice')).toMatchObject({
    total: 2_160_000,
    tax: 360_000,
    taxRate: 20_000,
    discount: 0,
  });
});

test("an accepted quotation's discount lowers the balance", async () => {
  const { editor } = await orderOf(3000, {}, { defaultTaxRate: 20 });
  const quotation = await editor.create('quotation', { discount: 300_000 });
  expect(differsFromOrder(editor.records(), quotation)).toBe(true);
  const accepted = await editor.accept(quotation, 'replace');
  expect(differsFromOrder(editor.records(), accepted)).toBe(false);
  await editor.create('invoice', partOf({ amount: 1_080_000 }));
  expect((await editor.convert(accepted)).total).toBe(2_160_000);
});

test('parts add up to the cent', async () => {
  const quarter = (await orderOf(2000, { taxRate: 8.875 })).editor;
  expect(
    (await quarter.create('invoice', partOf({ percent: 25_000 }))).total,
  ).toBe(544_380);
  expect((await quarter.create('invoice')).total).toBe(1_633_120);

  const halves = (await orderOf(2499, { taxRate: 19 })).editor;
  await halves.create('invoice', partOf({ percent: 50_000 }));
  await halves.create('invoice', partOf({ percent: 50_000 }));
  expect(halves.billing().invoiced).toBe(2_973_810);
});

test('an addition is invoiced at its own price, and added once', async () => {
  const { studio, editor } = await orderOf(3000, { taxRate: 20 });
  await editor.create('invoice');
  const quotation = await editor.create('quotation', {
    lines: [newLine('Album', 500_000)],
  });
  const invoice = await editor.convert(quotation, 'add');
  expect(invoice.total).toBe(600_000);
  expect(editor.billing()).toMatchObject({
    agreed: 4_200_000,
    toInvoice: 0,
    overInvoiced: 0,
  });
  expect(
    differsFromOrder(editor.records(), studio.read('documents', quotation.id)),
  ).toBe(false);
});

test('an addition at another rate raises the price by its own total', async () => {
  const { editor } = await orderOf(3000, { taxRate: 20 });
  await editor.create('invoice');
  const lines = [newLine('Book', 500_000)];
  await editor.accept(
    await editor.create('quotation', { lines, taxRate: 5000 }),
    'add',
  );
  expect(editor.billing()).toMatchObject({
    agreed: 4_125_000,
    toInvoice: 525_000,
  });
});

describe('a line added to a retainer', () => {
  test.each([
    ['on top of the price', 0, true, 1_000_000, 2_100_000],
    ['within the price', 0, false, 1_000_000, 2_000_000],
    ['is taxed as its order is', 20, true, 1_020_000, 2_700_000],
  ])('%s', async (_, taxRate, added, total, toInvoice) => {
    const { editor } = await orderOf(3000, { taxRate });
    const retainer = await editor.create(
      'invoice',
      partOf({ amount: 900_000 }),
    );
    const edited = await editor.edit(
      retainer,
      withLine(newLine('Travel', 100_000)),
      { added },
    );
    expect([edited.total, editor.billing().toInvoice]).toEqual([
      total,
      toInvoice,
    ]);
  });
});

test('prices that include tax', async () => {
  const { studio, order, editor } = await orderOf(
    '9.99',
    { taxRate: 20 },
    { pricesIncludeTax: true },
  );
  await studio.settings({ pricesIncludeTax: false });
  expect(await editor.create('invoice')).toMatchObject({
    total: 9990,
    tax: 1670,
  });
  expect(orderFigures(order, [], [], studio.user).revenue).toBe(8320);
  const lines = [...oneLine('340.00'), ...oneLine('13.90')];
  expect(await studio.draft(0, { lines, taxRate: 19 })).toMatchObject({
    total: 353_900,
    tax: 56_510,
  });
});

test.each([
  [true, 0],
  [false, 360_000],
])(
  'a discounted invoice lowers the price only if asked to: %s',
  async (lowered, toInvoice) => {
    const { editor } = await orderOf(3000, { taxRate: 20 });
    await editor.create('invoice', { discount: 300_000 }, { lowered });
    expect(editor.asked).toEqual([{ about: 'lowered', amount: 360_000 }]);
    expect(editor.billing()).toMatchObject({ toInvoice, overInvoiced: 0 });
  },
);

test.each([
  [true, 0],
  [false, 50_000],
])(
  'billing more than was agreed asks first: %s',
  async (over, overInvoiced) => {
    const { editor } = await orderOf(200);
    await editor.create('invoice', atPrice(250_000), { over });
    expect(editor.billing()).toMatchObject({ toInvoice: 0, overInvoiced });
  },
);

test('a document that the rules would refuse is refused before any question', async () => {
  const { editor } = await orderOf(200);
  for (const slip of [
    { discount: 201_000 },
    { discount: 1000, dueDate: '2001-01-01' },
  ]) {
    await expect(editor.create('invoice', slip)).rejects.toMatchObject({
      code: 'invalid',
    });
  }
});

test('an invoice of 0 asks first', async () => {
  const { editor } = await orderOf(200);
  await editor.create('invoice');
  await expect(editor.create('invoice')).rejects.toThrow('Asked about zero');
});

test('lowering a paid invoice holds what is now too much', async () => {
  const { studio, editor } = await orderOf(900);
  const invoice = await editor.create('invoice');
  await studio.pay(invoice, 900);
  await editor.edit(invoice, atPrice(700_000), { held: true, lowered: true });
  expect(studio.totals()).toMatchObject({
    paid: 700_000,
    held: 200_000,
    toInvoice: 0,
  });
});

test('a credit is a write-off, a void invoice is to invoice again, and a closed order has nothing to', async () => {
  const { studio, order, editor } = await orderOf(3000);
  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 400, { kind: 'credit' });
  expect(editor.billing()).toMatchObject({
    credited: 400_000,
    toInvoice: 2_000_000,
  });
  await studio.update('documents', invoice.id, { status: 'void' });
  expect(editor.billing().toInvoice).toBe(3_000_000);
  await studio.update('orders', order.id, { status: 'cancelled' });
  expect(editor.billing().toInvoice).toBe(0);
});

test('a quotation that replaces the price keeps costs, ticks and a package whole', async () => {
  const fromPackage = {
    lineId: '00000000-0000-4000-a000-000000000001',
    name: 'Gold',
  };
  const { studio, order, editor } = await orderOf(0, {
    lines: [
      {
        description: 'Coverage',
        qty: 1,
        unitPrice: 700,
        unitCost: 90,
        delivered: true,
        fromPackage,
      },
      {
        description: 'Print',
        qty: 3,
        unitPrice: 100,
        unitCost: 10,
        fromPackage,
      },
    ],
  });
  const quotation = await editor.create('quotation', atPrice(899_990));
  expect(quotation.lines).toMatchObject([
    { description: 'Gold', qty: 1, contents: 'Coverage\n3 × Print' },
  ]);
  await editor.accept(quotation, 'replace');
  const repriced = studio.read('orders', order.id);
  expect(repriced.lines[0].delivered).toBe(true);
  expect(orderFigures(repriced, [], [], studio.user)).toMatchObject({
    revenue: 899_990,
    cost: 120_000,
  });
});

test('held money can become a cancellation fee', async () => {
  const { studio, order, editor } = await orderOf(3000, { taxRate: 20 });
  await studio.create('payments', {
    customerId: order.customerId,
    amount: 600,
    date: TODAY,
    method: 'cash',
  });
  const held = { fate: 'fee', rows: studio.rows('payments') };
  await studio.save(
    cancelOrder(
      { order: ratedOrder(editor.records()), invoices: [], held, date: TODAY },
      { digits: 2, idOf: editor.records().newId },
    ),
  );
  expect(studio.rows('documents')).toMatchObject([
    { total: 600_000, tax: 100_000, status: 'paid' },
  ]);
  expect(studio.totals()).toMatchObject({ held: 0, leftToPay: 0 });
});

describe('an order from 0.1.0', () => {
  async function oldOrder(invoiced: number) {
    const made = await orderOf(3000);
    if (invoiced) await made.studio.sent(invoiced);
    await made.studio.update('orders', made.order.id, {
      priceConfirmed: false,
    });
    return made;
  }

  test.each([
    [false, 300_000],
    [true, 0],
  ])(
    'counts nothing to invoice until its price is confirmed (a discount: %s)',
    async (wasDiscount, toInvoice) => {
      const { studio, editor } = await oldOrder(2700);
      const { order, documents, user } = editor.records();
      expect([
        amountInDoubt(order, documents, user),
        editor.billing().toInvoice,
      ]).toEqual([300_000, 0]);
      await studio.save(confirmOldPrice(editor.records(), wasDiscount));
      expect(editor.billing()).toMatchObject({
        agreed: 2_700_000 + toInvoice,
        toInvoice,
      });
    },
  );

  test('needs no confirming for a gap that opens later', async () => {
    const uninvoiced = await oldOrder(0);
    await uninvoiced.studio.sent(900);
    expect(uninvoiced.editor.billing().toInvoice).toBe(2_100_000);

    const { studio, order, editor } = await oldOrder(3000);
    await studio.update('orders', order.id, { lines: oneLine(3500) });
    expect(editor.billing().toInvoice).toBe(500_000);
  });
});

test('parts, additions and what is left add up to the agreed total exactly', async () => {
  const step = fc.record({
    percent: fc.integer({ min: 1000, max: 24_000 }),
    addition: fc.option(
      fc.record({
        units: fc.integer({ min: 1, max: 99_999 }),
        qty: fc.integer({ min: 1, max: 7 }),
      }),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.integer({ min: 10_000, max: 9_999_999 }),
      fc.integer({ min: 0, max: 5000 }),
      fc.integer({ min: 0, max: 30_000 }),
      fc.boolean(),
      fc.array(step, { minLength: 1, maxLength: 4 }),
      async (currency, units, discount, rate, taxIncluded, steps) => {
        const unit = minorUnit(currencyDigits(currency));
        const { studio, editor } = await orderOf(
          (units * unit) / 1000,
          {
            discount: (discount * unit) / 1000,
            taxRate: rate / 1000,
            taxIncluded,
          },
          { currency },
        );
        let net = units - discount;
        for (const { percent, addition } of steps) {
          const part = await editor.create('invoice', partOf({ percent }));
          if (!addition) continue;
          const line = newLine('Extra', addition.units * unit, addition.qty);
          const before = editor.billing().toInvoice;
          await editor.edit(part, withLine(line), { added: true });
          expect(editor.billing().toInvoice).toBe(before);
          net += addition.units * addition.qty;
          // A later percentage of the raised price could pass what is left.
          break;
        }
        await editor.create('invoice');

        const agreed = taxIncluded
          ? net
          : Math.floor((2 * net * (100_000 + rate) + 100_000) / 200_000);
        expect(sumBy(studio.rows('documents'), ({ total }) => total)).toBe(
          agreed * unit,
        );
        expect(editor.billing()).toMatchObject({
          agreed: agreed * unit,
          toInvoice: 0,
          overInvoiced: 0,
        });
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesTotal } from '../documents/documentTotal';
import { minorUnit, sumBy } from '../../helpers/money/amount';
import { TestStudio } from '../../testing/TestStudio';
import { packageLines } from './applyPackage';
import { orderFigures } from './orderFigures';

const base = { createdAt: '', updatedAt: '', archived: false };

function linesOf(
  price: number,
  members: { price: number; qty: number; cost?: number }[],
  digits = 2,
) {
  const items = members.map((member, index) => ({
    ...base,
    type: 'service' as const,
    kind: null,
    id: `${index}`,
    name: `Item ${index}`,
    cost: 0,
    ...member,
  }));
  return packageLines(
    {
      ...base,
      id: 'p',
      name: 'Gold',
      price,
      items: items.map(({ id, qty }) => ({ catalogItemId: id, qty })),
    },
    (id) => items[Number(id)],
    digits,
    'gold',
  );
}

test('check 2: a package of 700 with a 50 expense makes 500', async () => {
  const studio = new TestStudio();
  const lines = linesOf(700_000, [
    { price: 500_000, cost: 100_000, qty: 1 },
    { price: 300_000, cost: 50_000, qty: 1 },
  ]).map((line) => ({ ...line, id: line.description }));
  const order = { ...(await studio.order()), lines };
  const expense = await studio.create('expenses', {
    amount: 50,
    category: 'Travel',
    date: '2027-03-01',
  });

  expect(lines.map((line) => line.unitPrice)).toEqual([437_500, 262_500]);
  expect(orderFigures(order, [], [], studio.user)).toMatchObject({
    revenue: 700_000,
    cost: 150_000,
  });
  expect(orderFigures(order, [expense], [], studio.user).profit).toBe(500_000);
});

test('a line is split when its share does not divide', () => {
  expect(linesOf(1_000_000, [{ price: 100_000, qty: 3 }])).toMatchObject([
    { qty: 2, unitPrice: 333_330 },
    { qty: 1, unitPrice: 333_340 },
  ]);
});

test('free items share the price by quantity', () => {
  expect(
    linesOf(90_000, [
      { price: 0, qty: 1 },
      { price: 0, qty: 2 },
    ]),
  ).toMatchObject([
    { qty: 1, unitPrice: 30_000 },
    { qty: 2, unitPrice: 30_000 },
  ]);
});

test('a package whose items are gone is one line at its price', () => {
  expect(linesOf(90_000, [])).toMatchObject([
    { description: 'Gold', qty: 1, unitPrice: 90_000, catalogItemId: null },
  ]);
});

test('the lines add up to the price, keep their quantities and stay in proportion', () => {
  const units = fc.oneof(
    fc.constant(0),
    fc.nat(5000),
    fc.integer({ min: 0, max: 99_999_999_999 }),
  );
  const member = fc.record({
    price: units,
    qty: fc.oneof(
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 1, max: 100_000 }),
    ),
  });
  fc.assert(
    fc.property(
      units,
      fc.array(member, { minLength: 1 }),
      fc.constantFrom(0, 2, 3),
      (price, members, digits) => {
        const unit = minorUnit(digits);
        const lines = linesOf(
          price * unit,
          members.map((each) => ({ ...each, price: each.price * unit })),
          digits,
        );
        expect(linesTotal(lines)).toBe(price * unit);
        expect(lines.every((line) => line.unitPrice % unit === 0)).toBe(true);

        const listPrice = sumBy(members, (each) => each.price * each.qty);
        members.forEach((each, index) => {
          const own = lines.filter((line) => line.catalogItemId === `${index}`);
          expect(sumBy(own, ({ qty }) => qty)).toBe(each.qty);
          if (listPrice === 0) return;
          const fair = (price * each.price * each.qty) / listPrice;
          expect(Math.abs(linesTotal(own) / unit - fair)).toBeLessThan(1.001);
        });
      },
    ),
    { seed: 19, numRuns: 500 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AMOUNT_CEILING,
  minorUnit,
  parseDecimal,
  roundAmount,
  scaleAmount,
  toDecimal,
} from './amount';
import { currencyDigits } from './currency';
import { moneyFormatter } from './formatMoney';

const amounts = fc.integer({ min: 0, max: AMOUNT_CEILING });
const places = fc.constantFrom(0, 2, 3);

test('an amount survives being written and read', () => {
  fc.assert(
    fc.property(amounts, fc.boolean(), places, (size, negative, digits) => {
      const amount = negative ? 0 - size : size;
      expect(parseDecimal(toDecimal(amount, digits))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each(['', '1,5', '1e3', '.5', '1.', '1.0001', ' 1'])(
  '"%s" is no plain decimal',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('a half rounds up', () => {
  expect([1004, 1005, 1015].map((each) => roundAmount(each, 2))).toEqual([
    1000, 1010, 1020,
  ]);
  expect([2499, 2500].map((each) => roundAmount(each, 0))).toEqual([
    2000, 3000,
  ]);
});

test('scaling lands on the nearest minor unit, past the precision of a float', () => {
  fc.assert(
    fc.property(
      amounts,
      fc.integer({ min: 100_000, max: 200_000 }),
      places,
      (amount, factor, digits) => {
        const scaled = scaleAmount(amount, factor, 100_000, digits);
        const error =
          BigInt(scaled) * 100_000n - BigInt(amount) * BigInt(factor);
        const half = BigInt(minorUnit(digits)) * 50_000n;
        expect(scaled % minorUnit(digits)).toBe(0);
        expect(error > -half && error <= half).toBe(true);
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
});

test("a currency has ISO 4217's digits, also where Intl differs", () => {
  expect(['USD', 'JPY', 'KWD', 'MGA', 'IQD'].map(currencyDigits)).toEqual([
    2, 0, 3, 2, 3,
  ]);
  expect(moneyFormatter('IQD', 'en-US')(1250)).toMatch(/ *1\.250$/);
  expect(moneyFormatter('USD', 'en-US')(-0)).toBe('$0.00');
});

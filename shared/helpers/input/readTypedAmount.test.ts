import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMOUNT_CEILING, minorUnit } from '../money/amount';
import { currencyDigits } from '../money/currency';
import { moneyFormatter } from '../money/formatMoney';
import { readTypedAmount } from './readTypedAmount';

const US = { decimalMark: '.', digits: 2 } as const;
const GERMAN = { decimalMark: ',', digits: 2 } as const;
const message = { problem: expect.stringMatching(/\w/) };

test.each([
  ['123,00', 123_000],
  ['1.250,50', 1_250_500],
  ['1,250.50', 1_250_500],
  ['1 250,5', 1_250_500],
  ['$1,250', 1_250_000],
  ['1,23,456.50', 123_456_500],
  ['.5', 500],
])('%s is read', (text, amount) => {
  expect(readTypedAmount(text, US)).toEqual({ amount });
});

test.each(['12,3,4', '-5', '1e3', '12.345'])('%s gets a message', (text) => {
  expect(readTypedAmount(text, US)).toEqual(message);
});

test.each([
  ['1.250', 1_250_000],
  [' 1.250,- € ', 1_250_000],
  ['CHF 1’250.50', 1_250_500],
  ['Rs.500/-', 500_000],
  ['S/.50', 50_000],
  ['R$ 12,5', 12_500],
  ['١٢٣٫٥', 123_500],
  ['１２３円', 123_000],
  ['12,', 12_000],
  ['0', 0],
])('on a German phone, %s is read', (text, amount) => {
  expect(readTypedAmount(text, GERMAN)).toEqual({ amount });
});

test.each([
  '',
  '1,250',
  '5k€',
  '$5k',
  '50¢',
  '10%',
  '5-',
  '(5)',
  '5.-10',
  '1 2',
  '1.250.50',
  'free',
  '1'.repeat(30),
])('on a German phone, "%s" gets a message', (text) => {
  expect(readTypedAmount(text, GERMAN)).toEqual(message);
});

test("a lone mark before three digits is a decimal mark only if it is the phone's own", () => {
  expect(readTypedAmount('1.250', { ...US, digits: 3 })).toEqual({
    amount: 1250,
  });
  expect(readTypedAmount('1,250', { ...US, digits: 3 })).toEqual({
    amount: 1_250_000,
  });
  expect(readTypedAmount('1.000', { ...US, digits: 0 })).toEqual({
    problem: 'This currency has no decimals.',
  });
});

test('a rate may carry its percent sign', () => {
  expect(
    readTypedAmount('8.875 %', { ...US, digits: 3, percent: true }),
  ).toEqual({ amount: 8875 });
});

test('an amount that the app has shown reads back as itself', () => {
  const phones = fc.constantFrom(
    ...([
      ['en-US', 'USD', '.'],
      ['en-US', 'KWD', '.'],
      ['en-IN', 'INR', '.'],
      ['ja-JP', 'JPY', '.'],
      ['de-CH', 'CHF', '.'],
      ['de-DE', 'EUR', ','],
      ['fr-FR', 'EUR', ','],
      ['pt-BR', 'BRL', ','],
      ['id-ID', 'IDR', ','],
      ['da-DK', 'DKK', ','],
      ['pl-PL', 'PLN', ','],
      ['es-CL', 'CLP', ','],
    ] as const),
  );
  fc.assert(
    fc.property(
      phones,
      fc.integer({ min: 0, max: 999_999 }),
      fc.integer({ min: 0, max: 8 }),
      ([locale, currency, decimalMark], seed, power) => {
        const digits = currencyDigits(currency);
        const raw = (seed * 10 ** power + seed) % AMOUNT_CEILING;
        const amount = raw - (raw % minorUnit(digits));
        expect(
          readTypedAmount(moneyFormatter(currency, locale)(amount), {
            decimalMark,
            digits,
          }),
        ).toEqual({ amount });
      },
    ),
    { seed: 11, numRuns: 2000 },
  );
});

import * as iso4217 from 'dinero.js/currencies';

const DIGITS = new Map<string, number>(
  Object.values(iso4217)
    // MGA and MRU are listed in fifths; ISO 4217 gives both two digits.
    .map(({ code, base, exponent }): [string, number] => [
      code,
      base === 10 ? exponent : 2,
    ])
    // Units of account with four digits do not fit in thousandths.
    .filter(([, digits]) => digits <= 3),
);

export const CURRENCY_CODES: readonly string[] = [...DIGITS.keys()].sort();

export const isCurrency = (code: string): boolean => DIGITS.has(code);

/** The currency's ISO 4217 minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
export function currencyDigits(code: string): number {
  const digits = DIGITS.get(code);
  if (digits === undefined) throw new RangeError(`Unknown currency ${code}`);
  return digits;
}

import { LIMITS } from '../limits';

/** Thousandths of a currency unit, as an integer: 12.50 is 12500. */
export type Milli = number;

/** Thousandths of a percent, as an integer: 8.875% is 8875. */
export type MilliPercent = number;

export const AMOUNT_CEILING: Milli = LIMITS.amount * 1000;
export const HUNDRED_PERCENT: MilliPercent = 100_000;

const DECIMAL = /^(-?)(\d+)(?:\.(\d{1,3})0*)?$/;

/** Reads `"12.5"` as 12500. Gives null unless it is a plain decimal that thousandths can hold. */
export function parseDecimal(text: string): Milli | null {
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const [, sign = '', whole = '', fraction = ''] = match;
  return Number(sign + whole + fraction.padEnd(3, '0')) || 0;
}

/** Writes 12500 as `"12.50"`: at least `digits` places, and more only where they are not zero. */
export function toDecimal(amount: Milli, digits: number): string {
  const text = String(Math.abs(amount)).padStart(4, '0');
  const fraction = text.slice(-3).replace(/0+$/, '').padEnd(digits, '0');
  return `${amount < 0 ? '-' : ''}${text.slice(0, -3)}${fraction && '.'}${fraction}`;
}

/** The smallest amount that a currency with `digits` places can express. */
export const minorUnit = (digits: number): Milli => 10 ** (3 - digits);

/** `amount × numerator / denominator`, rounded half up to the minor unit. For amounts of 0 or more. */
export function scaleAmount(
  amount: Milli,
  numerator: number,
  denominator: number,
  digits: number,
): Milli {
  const unit = minorUnit(digits);
  const step = 2 * denominator * unit;
  const raised = 2 * amount * numerator + denominator * unit;
  if (Number.isSafeInteger(raised + step)) {
    return ((raised - (raised % step)) / step) * unit;
  }
  // Past 2^53 a float would drop digits. BigInt is exact, but too slow for every order of a long history.
  const half = BigInt(denominator) * BigInt(unit);
  const product = BigInt(amount) * BigInt(numerator);
  return Number((2n * product + half) / (2n * half)) * unit;
}

export const roundAmount = (amount: Milli, digits: number): Milli =>
  scaleAmount(amount, 1, 1, digits);

export function sumBy<T>(
  items: readonly T[],
  amountOf: (item: T) => Milli,
): Milli {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

export const tooManyDecimals = (digits: number): string =>
  digits === 0
    ? 'This currency has no decimals.'
    : `Use at most ${digits} decimals.`;

import { AMOUNT_TOO_LARGE } from './fields';
import {
  AMOUNT_CEILING,
  minorUnit,
  parseDecimal,
  tooManyDecimals,
  type Milli,
} from '../money/amount';
import { isCurrency } from '../money/currency';

export interface TypingStyle {
  /** The phone's own decimal mark. */
  decimalMark: '.' | ',';
  /** How many decimals the value may have. */
  digits: number;
  /** True for a tax rate, which alone may carry a percent sign. */
  percent?: boolean;
}

export type TypedAmount = { amount: Milli } | { problem: string };

// Not ¢, k€ or m$: those change what the number means.
const SIGN =
  /^(?:(?![km][^a-z])[a-z]{0,3}[$£¥฿₠-₿]|kr|zł|kč|ft|lei|rs|rp|rm|r|fr|s\/|円|元|원)\.?$/i;
export const AROUND_NUMBER = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
// Threes, or the lakh and crore's twos before a last three.
export const GROUPED =
  /^(?:[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;

export const isCurrencySign = (text: string): boolean =>
  text === '' || SIGN.test(text) || isCurrency(text.toUpperCase());

export function toPlainCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(rs|rp|kr|fr|s\/)\./i, '$1 ')
    .replace(/(\d)[.,/][-–]{1,2}(?=\D*$)/, '$1'); // 500,- and 500/- are 500.
}

function splitAtDecimalMark(
  number: string,
  ownMark: string,
): [whole: string, fraction: string] {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const mark = number.charAt(at);
  if (at < 0 || number.indexOf(mark) !== at) return [number, ''];
  const [whole, fraction] = [number.slice(0, at), number.slice(at + 1)];
  const groups =
    mark !== ownMark && /^\d+$/.test(whole) && fraction.length === 3;
  return groups ? [number, ''] : [whole, fraction];
}

/** Reads an amount as people type it: either decimal mark, group marks, a currency sign. */
export function readTypedAmount(text: string, style: TypingStyle): TypedAmount {
  const plain = toPlainCharacters(
    style.percent ? text.replace(/[%％٪]/, '') : text,
  );
  if (plain === '') return { problem: 'Enter an amount.' };
  if (/^\D*[-−]/.test(plain)) return { problem: 'This must be 0 or more.' };

  if (plain.includes('%') && !style.percent) {
    return { problem: 'Enter an amount, not a percentage.' };
  }

  const unreadable = {
    problem: `Type a plain number, such as 1250${style.digits ? `${style.decimalMark}50` : ''}.`,
  };
  const [, before = '', number, after = ''] = AROUND_NUMBER.exec(plain) ?? [];
  if (
    !number ||
    !isCurrencySign(before.trim()) ||
    !isCurrencySign(after.trim())
  ) {
    return unreadable;
  }

  const [whole, fraction] = splitAtDecimalMark(number, style.decimalMark);
  if (!/^\d*$/.test(fraction)) return unreadable;
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return unreadable;

  const amount = parseDecimal(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (amount !== null && amount >= AMOUNT_CEILING) {
    return { problem: `An amount ${AMOUNT_TOO_LARGE}` };
  }
  // "1.000" may well mean a thousand, so its zeros are not passed over.
  const looksGrouped = fraction.length === 3 && style.digits < 3;
  if (amount === null || amount % minorUnit(style.digits) || looksGrouped) {
    return { problem: tooManyDecimals(style.digits) };
  }
  return { amount };
}

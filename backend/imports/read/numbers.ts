import type { DecimalMark } from '@pbm/shared/model/imports/FileChoices';
import { isCurrency } from '@pbm/shared/helpers/money/currency';
import {
  AROUND_NUMBER,
  GROUPED,
  isCurrencySign,
  toPlainCharacters,
} from '@pbm/shared/helpers/input/readTypedAmount';

export interface WrittenNumber {
  /** What it comes to under each decimal mark. Null where it cannot be read with that mark. */
  values: Record<DecimalMark, number | null>;
  /** The currency sign or code beside it, if any. */
  sign: string;
}

// Most amounts are like this, and need none of the work below.
const PLAIN = /^\d+(?:\.\d\d?)?$/;
const EXPONENT = /^[-+]?\d+(?:[.,]\d+)?e[-+]?\d+$/i;

function valueWith(digits: string, mark: DecimalMark): number | null {
  const [whole = '', fraction = '', ...more] = digits.split(mark);
  const fits =
    more.length === 0 &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));
  return fits ? Number(`0${whole.replace(/\D/g, '')}.${fraction}0`) : null;
}

/** Reads a number as reports write it: 1,250.50, 1.250,50 €, $-142.85, (200.00), 200.00 CR. */
export function readNumber(written: string): WrittenNumber | null {
  if (PLAIN.test(written)) {
    const value = Number(written);
    return {
      values: { '.': value, ',': written.includes('.') ? null : value },
      sign: '',
    };
  }
  const text = toPlainCharacters(written.slice(0, 80).replace(/^'/, ''));
  if (EXPONENT.test(text)) {
    const value = Number(text.replace(',', '.'));
    return { values: { '.': value, ',': value }, sign: '' };
  }
  const [, before = '', digits, after = ''] = AROUND_NUMBER.exec(text) ?? [];
  const around = `${before} ${after}`;
  const sign = around.replace(/[-−–()+]|\b[CD]R\b/gi, ' ').trim();
  if (!digits || !sign.split(/ +/).every(isCurrencySign)) return null;
  const factor = /[-−–]|\(.*\)|\bCR\b/i.test(around) ? -1 : 1;
  const signed = (mark: DecimalMark): number | null => {
    const value = valueWith(digits, mark);
    return value && value * factor;
  };
  const values = { '.': signed('.'), ',': signed(',') };
  return values['.'] === null && values[','] === null ? null : { values, sign };
}

/** The mark that these numbers prove, if they prove one and only one. */
export function provenMark(texts: Iterable<string>): DecimalMark | undefined {
  const proven = new Set<DecimalMark>();
  for (const text of texts) {
    const values = readNumber(text)?.values;
    if (values?.['.'] === null) proven.add(',');
    if (values?.[','] === null) proven.add('.');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

const symbolOf = (
  currency: string,
  currencyDisplay: 'symbol' | 'narrowSymbol',
): string =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')?.value ?? currency;

/** Tells whether a sign or code beside an amount rules out `currency`. A bare $ fits every dollar. */
export function foreignSignTest(currency: string): (sign: string) => boolean {
  const narrow = symbolOf(currency, 'narrowSymbol');
  const own = [
    narrow,
    symbolOf(currency, 'symbol'),
    currency.slice(0, 1) + narrow,
    currency.slice(0, 2) + narrow,
    currency + narrow,
  ];
  const isForeign = (sign: string): boolean =>
    isCurrency(sign)
      ? sign !== currency
      : /\p{Sc}/u.test(sign) && !own.includes(sign);
  return (sign) =>
    sign !== '' && sign.toUpperCase().split(/ +/).some(isForeign);
}

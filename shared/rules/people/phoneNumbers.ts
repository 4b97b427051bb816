import { foldText } from '../../helpers/foldText';

/** A phone number as it is compared, however it was written. */
export interface PhoneNumber {
  /** As written, less the "00" or "(0)" of an international number. */
  digits: string;
  /** Empty where it was not written. */
  country: string;
  /** Without the country, or the 0 that stands in for it. */
  national: string;
}

const EXTENSION = /(?:\b|(?<=\d))(?:extension|extn?|x)[\s.:]*\d+|#\s*\d+$/g;
const NUMBER = /\+?[\s(]*\d[\d\s()./-]*/g;
const PHONE_LIKE = /^[\d\s+()./-]+$/;
// No calling code is the start of another, so its first digits tell its length.
const CALLING_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{0,3})/;
// Shorter endings are shared by chance.
const LOCAL_NUMBER_DIGITS = 7;

function readNumber(text: string): PhoneNumber {
  const written = text.replace(/\(0\)|\D/g, '');
  // "0044" by itself is more likely to be the last four digits.
  const digits = written.replace(/^00(?=[1-9]\d\d)/, '');
  const isInternational = text.includes('+') || digits !== written;
  const country = isInternational ? (CALLING_CODE.exec(digits)?.[0] ?? '') : '';
  const national = digits.slice(country.length).replace(/^0/, '');
  return { digits, country, national };
}

/** The numbers in a phone field, without their extensions or the words around them. */
export const numbersIn = (phone: string | null): PhoneNumber[] =>
  phone
    ? (foldText(phone).replace(EXTENSION, ';').match(NUMBER) ?? []).map(
        readNumber,
      )
    : [];

const mayShareCountry = (a: PhoneNumber, b: PhoneNumber): boolean =>
  !a.country || !b.country || a.country === b.country;

/** True when `full` is `local`, perhaps with a country or area code in front. */
const extendsNumber = (full: PhoneNumber, local: PhoneNumber): boolean =>
  local.national.length >= LOCAL_NUMBER_DIGITS &&
  full.national.endsWith(local.national) &&
  mayShareCountry(full, local);

export const isSameNumber = (a: PhoneNumber, b: PhoneNumber): boolean =>
  extendsNumber(a, b) || extendsNumber(b, a);

/** Finds the numbers that folded `text` is part of. Null where it cannot be part of one. */
export function numberMatcher(
  text: string,
): ((number: PhoneNumber) => boolean) | null {
  const bare = text.replace(EXTENSION, '').trim();
  if (!PHONE_LIKE.test(bare)) return null;
  // This is how a number starts, so every number still fits.
  if (bare === '0' || bare === '+') return () => true;
  const typed = readNumber(bare);
  const { digits, country, national } = typed;
  if (!digits) return null;

  // North American numbers are never written with a 0 in front.
  const startsAlike = (number: PhoneNumber): boolean =>
    (country ? national !== '' : digits[0] === '0' && number.country !== '1') &&
    number.national.startsWith(national) &&
    mayShareCountry(typed, number);
  return (number) =>
    (country
      ? number.digits.startsWith(digits)
      : number.digits.includes(digits)) ||
    startsAlike(number) ||
    extendsNumber(typed, number);
}

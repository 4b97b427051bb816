import type { Customer } from '../records/types';
import { foldText, searchWords } from './foldText';

/** A customer's searchable fields, prepared once so that each keystroke is cheap. */
export interface SearchKey {
  text: string;
  phone: string;
}

type Contact = Pick<Customer, 'phone' | 'email'>;

const PHONE_LIKE = /^[\d\s+()./-]+$/;
// Shorter endings are shared by chance.
const LOCAL_NUMBER_DIGITS = 7;

const phoneDigits = (phone: string): string =>
  phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');

/** True when `full` is `local` with a country or area code in front. */
const extendsNumber = (full: string, local: string): boolean =>
  local.length >= LOCAL_NUMBER_DIGITS && full.endsWith(local);

export const searchKey = ({ name, email, phone }: Customer): SearchKey => ({
  text: foldText(email ? `${name} ${email}` : name),
  phone: phone ? phoneDigits(phone) : '',
});

function phoneMatcher(text: string): ((phone: string) => boolean) | null {
  if (!PHONE_LIKE.test(text)) return null;
  const digits = phoneDigits(text);
  // "0" or "+" is how a number starts, so every number still fits.
  if (!digits) return /[0+]/.test(text) ? (phone) => phone !== '' : null;
  return (phone) => phone.includes(digits) || extendsNumber(digits, phone);
}

export function customerMatcher(query: string): (key: SearchKey) => boolean {
  const asPhone = phoneMatcher(query);
  const words = searchWords(query).map((word) => ({
    word,
    wordAsPhone: phoneMatcher(word),
  }));
  return ({ text, phone }) => {
    if (asPhone?.(phone)) return true;
    for (const { word, wordAsPhone } of words) {
      if (!text.includes(word) && !wordAsPhone?.(phone)) return false;
    }
    return true;
  };
}

export function sameContact(
  field: keyof Contact,
  a: string | null,
  b: string | null,
): boolean {
  if (!a || !b) return false;
  if (field === 'email') return a.trim().toLowerCase() === b.toLowerCase();
  const [first, second] = [phoneDigits(a), phoneDigits(b)];
  return extendsNumber(first, second) || extendsNumber(second, first);
}

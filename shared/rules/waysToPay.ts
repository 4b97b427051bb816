import { friendlyFormatIBAN, isSEPACountry } from 'ibantools';
import { toDecimal, type Milli } from '../helpers/money/amount';
import { currencyDigits } from '../helpers/money/currency';
import type { User } from '../model/records/types';

export interface WayToPay {
  kind: 'link' | 'bank' | 'upi';
  label: string;
  /** For whoever types it in. It may have several lines. */
  text: string;
  href?: string;
  /** What its QR code holds. Left out where the code's standard does not cover this payment. */
  qr?: string;
}

type Asking<Result> = (user: User, amount: Milli, number: string) => Result;

/** Text as one field of a code: on one line, and cut between whole characters. */
const asField = (text: string, length: number): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** The account's pay link, filled in. */
export const payLinkFor: Asking<string | undefined> = (user, amount, number) =>
  user.payLink
    .replaceAll('{amount}', toDecimal(amount, currencyDigits(user.currency)))
    .replaceAll('{number}', encodeURIComponent(number))
    .replace(/[^!-~]|["<>\\^`|]/gu, encodeURIComponent) || undefined;

const utf8Length = (text: string): number =>
  encodeURIComponent(text).replace(/%../g, '.').length;

const EPC_LIMITS = { amount: 999_999_999_990, bytes: 331 };

/** A SEPA transfer as EPC069-12 describes it, in version 002 and UTF-8. */
const epcPayload: Asking<string | undefined> = (user, amount, number) => {
  const name = asField(user.businessName, 70);
  const [purpose, creditorReference] = ['', ''];
  const payload = [
    ...['BCD', '002', '1', 'SCT'],
    user.bic,
    name,
    user.iban,
    `EUR${toDecimal(amount, 2)}`,
    purpose,
    creditorReference,
    asField(number, 140),
  ].join('\n');
  const isCovered =
    user.currency === 'EUR' &&
    name !== '' &&
    isSEPACountry(user.iban.slice(0, 2)) &&
    amount <= EPC_LIMITS.amount &&
    utf8Length(payload) <= EPC_LIMITS.bytes;
  return isCovered ? payload : undefined;
};

const upiLink: Asking<string | undefined> = (user, amount, number) => {
  if (user.currency !== 'INR') return undefined;
  const name = encodeURIComponent(asField(user.businessName || user.upiId, 99));
  const note = encodeURIComponent(asField(number, 50));
  // A UPI id has no character that a query must escape.
  return `upi://pay?pa=${user.upiId}&pn=${name}&am=${toDecimal(amount, 2)}&cu=INR&tn=${note}`;
};

/** Each way in which a client can pay `amount` on the invoice with this number. */
export const waysToPay: Asking<WayToPay[]> = (user, amount, number) => {
  const ways: WayToPay[] = [];
  if (amount <= 0) return ways;
  const href = payLinkFor(user, amount, number);
  if (href)
    ways.push({
      kind: 'link',
      label: 'Pay online',
      text: href,
      href,
      qr: href,
    });
  if (user.iban) {
    const lines = [
      `IBAN ${friendlyFormatIBAN(user.iban)}`,
      user.bic && `BIC ${user.bic}`,
      number && `Reference ${number}`,
    ];
    ways.push({
      kind: 'bank',
      label: 'Bank transfer',
      text: lines.filter(Boolean).join('\n'),
      qr: epcPayload(user, amount, number),
    });
  }
  if (user.upiId) {
    const qr = upiLink(user, amount, number);
    ways.push({ kind: 'upi', label: 'UPI', text: user.upiId, href: qr, qr });
  }
  return ways;
};

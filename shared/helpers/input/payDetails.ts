import { isValidBIC, isValidIBAN } from 'ibantools';
import { longText, shortText } from './fields';

// Each may be empty, and is stored in one spelling however it was typed.

const compact = shortText.toUpperCase().overwrite((typed) =>
  // Banks' pages put invisible marks between the groups, and a copy takes them along.
  typed.replace(/[\s\p{Cf}.:-]/gu, ''),
);

export const iban = compact
  .overwrite((text) => text.replace(/^IBAN(?=.)/, ''))
  .refine(
    (text) => text === '' || isValidIBAN(text),
    'This is not a valid IBAN. Check it for a wrong or missing character.',
  );

export const bic = compact.refine(
  (text) => text === '' || isValidBIC(text),
  'A BIC has 8 or 11 letters and digits, such as COBADEFF.',
);

export const upiId = shortText
  .toLowerCase()
  .regex(
    /^([\w.-]+@[a-z][a-z\d]+)?$/,
    'Enter a UPI ID such as studio@okhdfcbank.',
  );

// A longer link makes a QR code that is too fine to scan from a page.
const LINK_LENGTH = 500;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
const HTTPS_LINK = /^https:\/\/([\p{L}\d-]+\.)+[\p{L}\d-]+(:\d+)?([/?#]\S*)?$/u;

const tidyLink = (typed: string): string =>
  (typed === '' || HAS_SCHEME.test(typed) ? typed : `https://${typed}`)
    .replace(/^https:/i, 'https:')
    // A browser's address bar escapes the braces.
    .replace(
      /(?:\{|%7B) *(amount|number) *(?:\}|%7D)/gi,
      (_, name: string) => `{${name.toLowerCase()}}`,
    );

export const payLink = longText
  .overwrite(tidyLink)
  .max(LINK_LENGTH, `Use at most ${LINK_LENGTH} characters.`)
  .refine(
    (link) => link === '' || HTTPS_LINK.test(link),
    'Enter a link that starts with https:// and has no spaces.',
  )
  .refine(
    (link) => !/[{}]/.test(link.replace(/\{(amount|number)\}/g, '')),
    'Only {amount} and {number} can be filled in.',
  );

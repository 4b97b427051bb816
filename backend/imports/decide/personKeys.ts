import { foldText } from '@pbm/shared/helpers/foldText';
import { fingerprint } from '../ImportMemory';
import type { Person } from '../read/entries';

export const nameKey = (name: string): string =>
  foldText(name).replace(/\s+/g, ' ').trim();

export const emailKey = (email: string | null): string =>
  email?.toLowerCase() ?? '';

// The last digits, since a country's code or a leading zero comes and goes.
export const phoneKey = (phone: string | null): string =>
  phone?.replace(/\D/g, '').slice(-9) ?? '';

export const personKey = ({ name, email, phone, sourceId }: Person): string =>
  sourceId
    ? fingerprint(nameKey(name), sourceId)
    : fingerprint(nameKey(name), emailKey(email), phoneKey(phone));

export const differ = (a: string, b: string): boolean =>
  a !== '' && b !== '' && a !== b;

type Details = Record<'email' | 'phone', string | null>;

export const detailsAgree = (a: Details, b: Details): boolean =>
  !differ(emailKey(a.email), emailKey(b.email)) &&
  !differ(phoneKey(a.phone), phoneKey(b.phone));

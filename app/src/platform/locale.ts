import { isCurrency } from '@pbm/shared/helpers/money/currency';
import currencyOfRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

const [{ languageTag, decimalSeparator, regionCode }] = getLocales();

/** A browser on Linux can report its language as "C", with which nothing can be formatted. */
function usableLocale(): string {
  try {
    return Intl.getCanonicalLocales(languageTag).join();
  } catch {
    return 'en-US';
  }
}

export const LOCALE = usableLocale();

export const REGION = regionCode;

export const DECIMAL_MARK = decimalSeparator === ',' ? ',' : '.';

export function regionCurrency(): string {
  const table: Partial<Record<string, string>> = currencyOfRegion;
  const currency = table[regionCode ?? ''];
  return currency && isCurrency(currency) ? currency : 'USD';
}

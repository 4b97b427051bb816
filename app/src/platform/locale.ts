import { isCurrency } from '@pbm/shared/helpers/money/currency';
import currencyOfRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

const [{ languageTag, decimalSeparator, regionCode }] = getLocales();

export const LOCALE = languageTag;

export const REGION = regionCode;

export const DECIMAL_MARK = decimalSeparator === ',' ? ',' : '.';

export function regionCurrency(): string {
  const table: Partial<Record<string, string>> = currencyOfRegion;
  const currency = table[regionCode ?? ''];
  return currency && isCurrency(currency) ? currency : 'USD';
}

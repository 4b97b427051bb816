import type { Milli, MilliPercent } from './amount';
import { currencyDigits } from './currency';

export type MoneyFormatter = (amount: Milli) => string;

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, MoneyFormatter>();

export function moneyFormatter(
  currency: string,
  locale: string,
): MoneyFormatter {
  const key = `${currency} ${locale}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    // Intl's own digits differ from ISO 4217 for some currencies.
    const digits = currencyDigits(currency);
    const format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    // `|| 0` keeps a negated zero from printing its sign.
    formatter = (amount) => format.format(amount / 1000 || 0);
    formatters.set(key, formatter);
  }
  return formatter;
}

export const formatRate = (rate: MilliPercent, locale: string): string =>
  `${(rate / 1000).toLocaleString(locale, { maximumFractionDigits: 3 })}%`;

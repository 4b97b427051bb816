import { getOrAdd } from '../getOrAdd';
import type { Milli, MilliPercent } from './amount';
import { currencyDigits } from './currency';

export type MoneyFormatter = (amount: Milli) => string;

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, MoneyFormatter>();

export function moneyFormatter(
  currency: string,
  locale: string,
): MoneyFormatter {
  return getOrAdd(formatters, `${currency} ${locale}`, () => {
    // Intl's own digits differ from ISO 4217 for some currencies.
    const digits = currencyDigits(currency);
    const format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    // `|| 0` keeps a negated zero from printing its sign.
    return (amount) => format.format(amount / 1000 || 0);
  });
}

export const formatRate = (rate: MilliPercent, locale: string): string =>
  `${(rate / 1000).toLocaleString(locale, { maximumFractionDigits: 3 })}%`;

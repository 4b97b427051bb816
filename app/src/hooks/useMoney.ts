import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import {
  moneyFormatter,
  type MoneyFormatter,
} from '@pbm/shared/helpers/money/formatMoney';
import { currencyAtom } from '@/atoms/session';
import { LOCALE } from '@/platform/locale';
import { useAtomNow } from './useAtomNow';

export interface Money {
  currency: string;
  digits: number;
  format: MoneyFormatter;
}

export function useMoney(): Money {
  const currency = useAtomNow(currencyAtom);
  return {
    currency,
    digits: currencyDigits(currency),
    format: moneyFormatter(currency, LOCALE),
  };
}

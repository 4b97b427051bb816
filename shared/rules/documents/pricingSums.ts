import type { Milli } from '../../helpers/money/amount';
import { formatRate } from '../../helpers/money/formatMoney';
import {
  linesTotal,
  type Price,
  type Priced,
  type TaxTerms,
} from './documentTotal';

export interface PricingSum {
  label: string;
  amount: Milli;
  strong?: boolean;
}

/** The way from lines to their total, as screens and papers give it. */
export function pricingSums(
  {
    lines,
    discount,
    taxRate,
    taxIncluded,
    total,
    tax,
  }: Priced & TaxTerms & Price,
  taxName: string,
  locale: string,
  /** A paper with a tax number gives net, tax and total, also at 0%. */
  hasTaxNumber = false,
): PricingSum[] {
  const isTaxed = taxRate > 0 || hasTaxNumber;
  const withoutTax = `Without ${taxName === 'Tax' ? 'tax' : taxName}`;
  return [
    (discount > 0 || (isTaxed && !taxIncluded)) && {
      label: 'Subtotal',
      amount: linesTotal(lines),
    },
    discount > 0 && { label: 'Discount', amount: -discount },
    isTaxed && taxIncluded && { label: withoutTax, amount: total - tax },
    isTaxed && {
      label: `${taxName} at ${formatRate(taxRate, locale)}`,
      amount: tax,
    },
    { label: 'Total', amount: total, strong: true },
  ].filter((sum) => sum !== false);
}

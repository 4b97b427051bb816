import type { Milli } from '../money/amount';
import { formatRate } from '../money/formatMoney';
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

/** The way from lines to their total, as screens and papers give it. Tax that is included follows the total. */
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
): PricingSum[] {
  const taxLabel = `${taxName} at ${formatRate(taxRate, locale)}`;
  const addsTax = taxRate > 0 && !taxIncluded;
  const includesTax = taxRate > 0 && taxIncluded;
  return [
    (discount > 0 || addsTax) && {
      label: 'Subtotal',
      amount: linesTotal(lines),
    },
    discount > 0 && { label: 'Discount', amount: -discount },
    addsTax && { label: taxLabel, amount: tax },
    { label: 'Total', amount: total, strong: true },
    includesTax && { label: `${taxLabel}, included`, amount: tax },
    includesTax && {
      label: `Total without ${taxName === 'Tax' ? 'tax' : taxName}`,
      amount: total - tax,
    },
  ].filter((sum) => sum !== false);
}

import {
  HUNDRED_PERCENT,
  scaleAmount,
  sumBy,
  type Milli,
  type MilliPercent,
} from '../../helpers/money/amount';

interface PricedLine {
  qty: number;
  unitPrice: Milli;
}

export interface Priced {
  lines: readonly PricedLine[];
  discount: Milli;
}

export const lineTotal = (line: PricedLine): Milli => line.qty * line.unitPrice;

export const linesTotal = (lines: readonly PricedLine[]): Milli =>
  sumBy(lines, lineTotal);

export interface TaxTerms {
  taxRate: MilliPercent;
  /** Whether the prices have the tax in them already. */
  taxIncluded: boolean;
}

export interface Price {
  total: Milli;
  /** The part of the total that is tax. */
  tax: Milli;
}

/** The lines less the discount. */
export const netAmount = ({ lines, discount }: Priced): Milli =>
  linesTotal(lines) - discount;

/** What the client pays for an amount that is priced on `terms`. It is rounded once. */
export function withTax(
  amount: Milli,
  { taxRate, taxIncluded }: TaxTerms,
  digits: number,
): Price {
  const whole = HUNDRED_PERCENT + taxRate;
  if (taxIncluded) {
    return { total: amount, tax: scaleAmount(amount, taxRate, whole, digits) };
  }
  const total = scaleAmount(amount, whole, HUNDRED_PERCENT, digits);
  return { total, tax: total - amount };
}

export const priceOf = (priced: Priced & TaxTerms, digits: number): Price =>
  withTax(netAmount(priced), priced, digits);

/** The tax within a payment or a credit of `amount` on an invoice. */
export const taxShare = (
  { total, tax }: Price,
  amount: Milli,
  digits: number,
): Milli => (total === 0 ? 0 : scaleAmount(amount, tax, total, digits));

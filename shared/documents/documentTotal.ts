import {
  HUNDRED_PERCENT,
  scaleAmount,
  sumBy,
  type Milli,
  type MilliPercent,
} from '../money/amount';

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

/** The lines less the discount: an order's revenue, or a document before tax. */
export const netAmount = ({ lines, discount }: Priced): Milli =>
  linesTotal(lines) - discount;

export const documentTotal = (
  document: Priced & { taxRate: MilliPercent },
  digits: number,
): Milli =>
  scaleAmount(
    netAmount(document),
    HUNDRED_PERCENT + document.taxRate,
    HUNDRED_PERCENT,
    digits,
  );

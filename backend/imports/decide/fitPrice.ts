import { linesTotal, priceOf } from '@pbm/shared/rules/documents/documentTotal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import {
  AMOUNT_CEILING,
  HUNDRED_PERCENT,
  type Milli,
  type MilliPercent,
} from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { dequal } from 'dequal';
import type { InvoiceEntry, LineEntry } from '../read/entries';
import type { Plan } from './Plan';

type Facts = Pick<
  InvoiceEntry,
  'row' | 'title' | 'lines' | 'total' | 'tax' | 'taxRate'
>;
type Price = Pick<
  BillingDocument,
  'lines' | 'discount' | 'taxRate' | 'taxIncluded'
>;

/** The rates that could give this tax, the roundest first. */
function ratesFor({ total, tax, taxRate }: Facts): MilliPercent[] {
  const exact = total > tax ? (tax / (total - tax)) * HUNDRED_PERCENT : 0;
  const rounded = [1000, 500, 250, 125, 100, 25, 10, 1].map(
    (step) => Math.round(exact / step) * step,
  );
  return [taxRate ?? [], rounded]
    .flat()
    .map((rate) => Math.min(Math.max(rate, 0), HUNDRED_PERCENT));
}

/** The file's lines, made to come to `amount` by a discount or by one more line. */
function linesComingTo(
  { lines: listed, title }: Facts,
  amount: Milli,
): { lines: LineEntry[]; discount: Milli } {
  const lines = listed.filter(({ unitPrice }) => unitPrice >= 0);
  const sum = linesTotal(lines);
  if (sum === 0 || sum >= AMOUNT_CEILING || lines.length >= LIMITS.lines) {
    const description = lines
      .map((line) => line.description)
      .filter(Boolean)
      .join('; ');
    return {
      lines: [{ description: description || title, qty: 1, unitPrice: amount }],
      discount: 0,
    };
  }
  if (sum >= amount) return { lines, discount: sum - amount };
  return {
    lines: [
      ...lines,
      { description: 'Other charges', qty: 1, unitPrice: amount - sum },
    ],
    discount: 0,
  };
}

/**
 * Lines, a discount and a rate from which our own formula gives exactly the file's total, so that
 * editing the invoice's notes or dates later cannot move it.
 */
export function fitPrice(plan: Plan, facts: Facts): Price {
  const { total, tax } = facts;
  const rates = ratesFor(facts);
  const priced = (
    taxIncluded: boolean,
    taxRate: MilliPercent,
  ): Omit<Price, 'lines'> & { lines: LineEntry[] } => ({
    taxRate,
    taxIncluded,
    ...linesComingTo(facts, taxIncluded ? total : total - tax),
  });
  const isExact = (price: ReturnType<typeof priced>): boolean =>
    dequal(priceOf(price, plan.digits), { total, tax });

  const linesAreGross = tax > 0 && linesTotal(facts.lines) === total;
  const rate =
    tax >= 0 && tax <= total
      ? rates.find((each) => isExact(priced(linesAreGross, each)))
      : undefined;
  // Only a price that includes its tax holds any total at any rate.
  const price =
    rate === undefined
      ? priced(
          true,
          rates.find((each) => isExact(priced(true, each))) ??
            rates.at(-1) ??
            0,
        )
      : priced(linesAreGross, rate);
  if (!isExact(price)) {
    plan.findings.notice(
      facts.row,
      'no single rate gives its tax exactly, so the nearest is used. Its total is kept.',
    );
  }
  return {
    ...price,
    lines: price.lines.map((line) => ({
      id: plan.newId(),
      contents: '',
      ...line,
      description: line.description || facts.title || 'Services',
    })),
  };
}

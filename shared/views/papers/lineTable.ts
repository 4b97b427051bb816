import { currencyDigits } from '../../helpers/money/currency';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import type { BillingDocument } from '../../model/records/types';
import { lineTotal, withTax } from '../../rules/documents/documentTotal';
import type { PaperContext } from './Paper';
import type { PaperTable } from './PaperContent';

/** A document's lines. Where their prices include tax, a company's books also need them without it. */
export function lineTable(
  { user, locale }: PaperContext,
  document: BillingDocument,
): PaperTable {
  const money = moneyFormatter(user.currency, locale);
  const digits = currencyDigits(user.currency);
  const ifTaxIncluded = (text: string): string[] =>
    document.taxIncluded && document.taxRate > 0 ? [text] : [];
  const figures = ['Qty', ...ifTaxIncluded('Net price'), 'Price', 'Amount'];
  return {
    columns: [
      { heading: 'Description', style: 'text' },
      ...figures.map((heading) => ({ heading, style: 'figure' as const })),
    ],
    rows: document.lines.map((line) => ({
      cells: [
        line.description,
        line.qty.toLocaleString(locale),
        ...ifTaxIncluded(
          money(line.unitPrice - withTax(line.unitPrice, document, digits).tax),
        ),
        money(line.unitPrice),
        money(lineTotal(line)),
      ],
      detail: line.contents,
    })),
  };
}

import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { Column } from './describeColumns';
import { readRowType } from './words';

export const BANK_STATEMENT = 'a bank statement';

const BANK_HEADING =
  /^(debit|credit|(money|paid) (in|out)|withdrawals?|inflow|outflow)( amount)?\W*(\(.*\))?$|sort code|running bal|value date|counter ?party|buchungs|wertstellung|kontostand|^(soll|haben|d[ée]bit|libell[ée])$/i;

/**
 * Bank statements, expenses and the like have names, dates and amounts too, and would pass for
 * invoices or payments. `titles` are the file's name and what stands above its table.
 */
export function otherListIn(
  columns: Column[],
  titles: string[],
): string | undefined {
  const filled = columns.filter(({ values }) => values.length > 0);
  const isHeaded = (words: RegExp): boolean =>
    filled.some(({ heading }) => words.test(heading));
  const isTitled = (words: string): boolean =>
    titles.some((each) =>
      new RegExp(`^(${words})([\\W\\d_]|csv|xlsx?|ods)*$`, 'i').test(each),
    );
  const valuesOf = (...meanings: Meaning[]): string[] =>
    filled.flatMap(({ meaning, values }) =>
      meaning && meanings.includes(meaning) ? values : [],
    );
  const has = (...meanings: Meaning[]): boolean =>
    valuesOf(...meanings).length > 0;

  if (has('accountType') && has('total')) {
    return valuesOf('accountType').some((type) => /receivable/i.test(type))
      ? undefined
      : 'a ledger with no invoices in it';
  }
  if (isHeaded(/^(recurr\w+ )?frequency$/i) && has('total'))
    return 'a list of recurring invoices';
  if (
    has('invoiceNumber') ||
    valuesOf('type').map(readRowType).includes('invoice')
  )
    return undefined;
  if (
    isTitled('quotes|quotations|estimates') ||
    isHeaded(/^(quot(e|ation)|estimate)[ _]?(number|no\b|#|date)/i)
  )
    return 'a list of quotations';
  if (
    isTitled('expenses|bills|purchases') ||
    isHeaded(/^expense[ _]?(date|amount|category|$)/i)
  )
    return 'a list of expenses';
  if (isHeaded(/^duration/i) && isHeaded(/^billable/i)) return 'a time sheet';
  if (isHeaded(/customer|client|couple|kunde|klant/i)) return undefined;

  const isSuppliers = isHeaded(/^(vendor|supplier|merchant)([ _]?name)?$/i);
  if (
    isSuppliers ||
    isTitled('vendors|suppliers') ||
    (isHeaded(/^payee/i) && isHeaded(/category/i))
  )
    return has('total') ? 'a list of expenses' : 'a list of suppliers';
  if (has('email', 'phone', 'dueDate')) return undefined;
  const goesBothWays =
    has('date', 'paidDate') &&
    valuesOf('total').some((text) => /[-−(].*\d/.test(text));
  if (
    isHeaded(BANK_HEADING) ||
    (goesBothWays && !isHeaded(/^num$/i)) ||
    filled.some(({ hint }) => hint === 'running')
  )
    return BANK_STATEMENT;
  const isCatalog =
    isHeaded(/^sku$/i) ||
    (has('item') && !has('customer', 'firstName', 'company'));
  return isTitled('products|items|price ?list') ||
    (isCatalog && !has('date', 'paidDate'))
    ? 'a price list'
    : undefined;
}

import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { FileKind } from '@pbm/shared/model/imports/ImportReport';
import type { Column } from './describeColumns';
import type { Hint } from './headings';
import { readRowType, readStatus } from './words';

/** Tells from its columns what a file lists. `titles` are its name and what stands above its table. */
export function guessKind(
  columns: Column[],
  titles: string[],
): FileKind | undefined {
  const has = (...meanings: Meaning[]): boolean =>
    columns.some(({ meaning }) => meaning && meanings.includes(meaning));
  const hints = (hint: Hint): boolean =>
    columns.some((each) => each.meaning && each.hint === hint);
  const valuesOf = (meaning: Meaning): string[] =>
    columns.flatMap((each) => (each.meaning === meaning ? each.values : []));
  const isTitled = (words: RegExp): boolean => words.test(titles.join(' '));

  const types = valuesOf('type').map(readRowType);
  const hasBalance = has('balance', 'openingBalance', 'agedBalance');
  const hasPrice = has('total', 'lineTotal', 'lineSubtotal', 'unitPrice');
  if (!hasBalance && !hasPrice && !has('subtotal', 'paid')) {
    return has('invoiceNumber') || types.includes('invoice')
      ? 'invoices'
      : 'customers';
  }
  if (valuesOf('accountType').some((type) => /receivable/i.test(type)))
    return 'invoices';

  // The day on which a contact was added does not make a list of them a list of invoices.
  const isDated = columns.some(
    ({ meaning, hint }) =>
      /date$/i.test(meaning ?? '') && (hint !== 'recordDate' || has('status')),
  );
  if (
    !has('invoiceNumber', 'method') &&
    !(isDated && (hasPrice || has('number', 'paid', 'subtotal')))
  ) {
    if (hasBalance || (hasPrice && has('paid'))) return 'balances';
    return hasPrice ? undefined : 'customers';
  }

  if (types.includes('payment') && !types.includes('invoice'))
    return 'payments';
  if (has('paid') && !hasPrice && !hasBalance) {
    if (!has('subtotal') || has('method', 'refunded')) return 'payments';
  }
  if (has('dueDate', 'balance', 'agedBalance', 'lineTotal', 'unitPrice'))
    return 'invoices';
  if (hints('payments')) return 'payments';
  if (types.includes('invoice') && !has('method')) return 'invoices';
  if (has('paid')) return 'invoices';
  if (has('paidDate')) {
    const isIssued = columns.some(
      ({ meaning, hint }) =>
        meaning === 'date' && (!hint || hint === 'invoices'),
    );
    // Every payment has its day. Among shoots, one without is not paid yet.
    const isAwaited =
      has('date') &&
      !has('method') &&
      columns.some(({ meaning, hasGaps }) => meaning === 'paidDate' && hasGaps);
    return (isIssued || isAwaited) && !isTitled(/payment/i)
      ? 'invoices'
      : 'payments';
  }
  if (hints('invoices')) return 'invoices';
  if (isTitled(/payment|receipt/i)) return 'payments';
  const statuses = valuesOf('status').map(readStatus);
  if (statuses.includes('failed')) return 'payments';
  if (statuses.includes('unpaid')) return 'invoices';
  if (isTitled(/invoice|sales/i)) return 'invoices';
  if (has('method')) return 'payments';
  return has('invoiceNumber', 'number', 'status') ? 'invoices' : undefined;
}

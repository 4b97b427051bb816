import { addDays } from '../../helpers/dates/day';
import { currencyDigits } from '../../helpers/money/currency';
import { completeRecord } from '../../model/fillFields';
import type { DocumentKind } from '../../model/records/kinds';
import { formatNumber } from '../../rules/documents/documentNumber';
import { priceOf } from '../../rules/documents/documentTotal';
import { documentPaper } from './documentPaper';
import type { Paper, PaperContext } from './Paper';

/** A made-up invoice or quotation, to show how the account's settings print. */
export function samplePaper(context: PaperContext, kind: DocumentKind): Paper {
  const { user, today } = context;
  const customer = completeRecord('customers', {
    name: 'Sample Customer',
    address: '12 Orchard Lane',
  });
  const unpriced = completeRecord('documents', {
    kind,
    number: formatNumber({ kind, year: Number(today.slice(0, 4)), serial: 1 }),
    billTo: customer,
    orderTitle: 'Wedding',
    issueDate: today,
    dueDate: addDays(today, 14),
    lines: [
      { description: 'Photography, full day', qty: 1, unitPrice: 1_800_000 },
      { description: 'Album, 40 pages', qty: 1, unitPrice: 450_000 },
    ],
    taxRate: user.defaultTaxRate,
    taxIncluded: user.pricesIncludeTax,
    terms: user[`${kind}Terms`],
  });
  const price = priceOf(unpriced, currencyDigits(user.currency));
  return documentPaper(
    context,
    { ...unpriced, ...price },
    { customer, merged: [], orders: [], documents: [], payments: [] },
  );
}

import { formatDay } from '../../helpers/dates/formatDate';
import { currencyDigits } from '../../helpers/money/currency';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument, Payment } from '../../model/records/types';
import { pricingSums } from '../../rules/documents/pricingSums';
import { businessOn } from '../../rules/documents/letterhead';
import { creditNoteLabel, creditTax } from '../../rules/payments/creditNotes';
import { howItMoved } from '../../rules/payments/moneyWords';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import { asSums } from './asSums';
import type { Paper, PaperContext } from './Paper';
import { invoiceFacts, panelsAsOf, withdrawnRemark } from './paperParts';
import { receiptPay, receiptSums } from './receiptSums';

/** The paper of a credit or a credited refund. It goes to its invoice's payer, under the business details of the day that it was made. */
export function creditNotePaper(
  { user, locale, today }: PaperContext,
  row: Payment,
  invoice: BillingDocument,
  file: CustomerFile,
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const business = businessOn(row.issued ?? invoice.issued, user);
  const tax = creditTax(row, invoice, currencyDigits(user.currency));
  const date = formatDay(row.date);
  const standing = asSums(
    receiptSums([{ ...row, paidBy: null }], file, user),
    money,
  );
  const price = {
    ...invoice,
    discount: 0,
    taxIncluded: true,
    total: row.amount,
    tax,
  };

  return {
    business,
    kind: 'Credit note',
    reference: creditNoteLabel(row) ?? date,
    stamp: invoice.status === 'void' ? 'Void' : undefined,
    recipientLabel: 'Credited to',
    recipient: invoice.billTo,
    facts: [
      { label: 'Issued', value: date },
      ...invoiceFacts(invoice),
      { label: 'Your reference', value: invoice.reference ?? '' },
    ],
    headline: {
      label: row.credited ? 'Written off and refunded' : 'Written off',
      value: money(row.amount),
    },
    table: {
      columns: [
        { heading: 'Details', style: 'text' },
        { heading: 'Amount', style: 'figure' },
      ],
      rows: [
        {
          cells: [
            `Taken off invoice ${numberLabel(invoice)}`,
            money(row.amount),
          ],
          detail: howItMoved(row),
        },
      ],
    },
    sums: asSums(
      pricingSums(
        price,
        business.taxName,
        locale,
        Boolean(business.taxId || invoice.billTo.taxId),
      ),
      money,
    ),
    panels: panelsAsOf(today, standing),
    remarks: [withdrawnRemark([invoice])],
    pay: receiptPay([{ ...row, paidBy: null }], file, user, today),
  };
}

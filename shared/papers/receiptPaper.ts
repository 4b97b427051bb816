import { formatDay } from '../dates/formatDate';
import { invoiceBalance } from '../documents/invoiceBalance';
import { moneyFormatter } from '../money/formatMoney';
import type { PaymentKind } from '../records/kinds';
import { numberLabel } from '../records/labels';
import type { BillingDocument, Payment } from '../records/types';
import type { Paper, PaperContext } from './Paper';
import { howToPay, rowDetail, rowName } from './paperWords';
import { renderPaper } from './renderPaper';

const WORDS: Record<
  PaymentKind,
  { kind: string; recipient: string; amount: string }
> = {
  payment: {
    kind: 'Receipt',
    recipient: 'Received from',
    amount: 'Received with thanks',
  },
  tip: {
    kind: 'Receipt',
    recipient: 'Received from',
    amount: 'Received with thanks',
  },
  refund: {
    kind: 'Refund receipt',
    recipient: 'Refunded to',
    amount: 'Amount refunded',
  },
  credit: {
    kind: 'Credit note',
    recipient: 'Credited to',
    amount: 'Amount credited',
  },
};

/** Proof of one payment, refund or credit, with its invoice as it stands today. `rows` are all of the invoice's. */
export function receiptPaper(
  { user, locale, today }: PaperContext,
  payment: Payment,
  invoice: BillingDocument,
  rows: readonly Payment[],
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const { paid, credited, outstanding } = invoiceBalance(invoice, rows);
  const words = WORDS[payment.kind];
  const date = formatDay(payment.date);
  const isVoid = invoice.status === 'void';

  return renderPaper(user, {
    kind: words.kind,
    reference: date,
    recipientLabel: words.recipient,
    recipient: invoice.billTo,
    facts: [
      { label: 'For', value: invoice.orderTitle },
      { label: 'Invoice', value: numberLabel(invoice) },
    ],
    headline: { label: words.amount, value: money(payment.amount) },
    table: {
      columns: [
        { heading: 'Date', style: 'date' },
        { heading: 'Details', style: 'text' },
        { heading: 'Amount', style: 'figure' },
      ],
      rows: [
        {
          cells: [date, rowName(payment), money(payment.amount)],
          detail: rowDetail(payment),
        },
      ],
    },
    sums: isVoid
      ? []
      : [
          { label: 'Invoice total', value: money(invoice.total) },
          { label: 'Credited', value: credited ? money(-credited) : '' },
          {
            label: rows.some(({ kind }) => kind === 'refund')
              ? 'Paid to date, less refunds'
              : 'Paid to date',
            value: money(-paid),
          },
          {
            label: `Left to pay as of ${formatDay(today)}`,
            value: money(outstanding),
            strong: true,
          },
        ],
    remarks: [
      {
        label: 'Void',
        value: isVoid
          ? 'The invoice has since been withdrawn. Nothing is owed on it.'
          : '',
      },
      howToPay(user, outstanding),
    ],
  });
}

import { compareText } from '../dates/day';
import { formatDay } from '../dates/formatDate';
import { linesTotal, lineTotal, netAmount } from '../documents/documentTotal';
import {
  documentStatusLabel,
  invoiceBalance,
  isLiveInvoice,
} from '../documents/invoiceBalance';
import {
  formatRate,
  moneyFormatter,
  type MoneyFormatter,
} from '../money/formatMoney';
import type { PaymentKind } from '../records/kinds';
import { KIND_LABELS, numberLabel } from '../records/labels';
import type { BillingDocument, Payment } from '../records/types';
import type { Paper, PaperContext } from './Paper';
import type { Labelled, PaperContent } from './PaperContent';
import { howToPay } from './paperWords';
import { renderPaper } from './renderPaper';

function pricingSums(
  document: BillingDocument,
  money: MoneyFormatter,
  locale: string,
): PaperContent['sums'] {
  const { lines, discount, taxRate, total } = document;
  return [
    {
      label: 'Subtotal',
      value: discount || taxRate ? money(linesTotal(lines)) : '',
    },
    { label: 'Discount', value: discount ? money(-discount) : '' },
    {
      label: `Tax at ${formatRate(taxRate, locale)}`,
      // The total is rounded once, so the tax is what it adds.
      value: taxRate ? money(total - netAmount(document)) : '',
    },
    { label: 'Total', value: money(total), strong: true },
  ];
}

const paymentSums = (
  rows: readonly Payment[],
  money: MoneyFormatter,
): Labelled[] =>
  [...rows]
    .sort(
      (a, b) =>
        compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt),
    )
    .flatMap(({ kind, date, amount, credited }) => {
      const sum = (each: PaymentKind): Labelled => ({
        label: `${KIND_LABELS[each]}, ${formatDay(date)}`,
        value: money(each === 'refund' ? amount : -amount),
      });
      // A credited refund shows as both, so that the column adds up.
      return credited ? [sum('refund'), sum('credit')] : [sum(kind)];
    });

/** An invoice or a quotation. `rows` are its own payments, refunds and credits. */
export function documentPaper(
  { user, locale }: PaperContext,
  document: BillingDocument,
  rows: readonly Payment[],
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const balance = invoiceBalance(document, rows);
  const { kind, status } = document;
  const isInvoice = kind === 'invoice';
  const amountDue = { label: 'Amount due', value: money(balance.outstanding) };

  return renderPaper(user, {
    kind: KIND_LABELS[kind],
    reference: numberLabel(document),
    stamp:
      status === 'void' || status === 'paid'
        ? documentStatusLabel(document, balance)
        : undefined,
    recipientLabel: isInvoice ? 'Billed to' : 'Prepared for',
    recipient: document.billTo,
    facts: [
      { label: 'For', value: document.orderTitle },
      { label: 'Issued', value: formatDay(document.issueDate) },
      {
        label: isInvoice ? 'Due' : 'Valid until',
        value: status === 'void' ? '' : formatDay(document.dueDate),
      },
    ],
    headline: isInvoice
      ? amountDue
      : { label: 'Quoted', value: money(document.total) },
    table: {
      columns: [
        { heading: 'Description', style: 'text' },
        { heading: 'Qty', style: 'figure' },
        { heading: 'Price', style: 'figure' },
        { heading: 'Amount', style: 'figure' },
      ],
      rows: document.lines.map((line) => ({
        cells: [
          line.description,
          line.qty.toLocaleString(locale),
          money(line.unitPrice),
          money(lineTotal(line)),
        ],
      })),
    },
    sums: [
      ...pricingSums(document, money, locale),
      ...(isLiveInvoice(document) && rows.length > 0
        ? [...paymentSums(rows, money), { ...amountDue, strong: true }]
        : []),
    ],
    remarks: [
      {
        label: 'Void',
        value:
          status === 'void'
            ? `This ${kind} has been withdrawn. Nothing is owed on it.`
            : '',
      },
      { label: 'Notes', value: document.notes },
      howToPay(user, balance.outstanding),
    ],
  });
}

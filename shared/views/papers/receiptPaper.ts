import { formatDay } from '../../helpers/dates/formatDate';
import type { MoneyRecords } from '../../rules/standing/customerFigures';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import {
  rowDetail,
  rowName,
  transferTotal,
} from '../../rules/payments/moneyWords';
import type { Transfer } from '../../rules/payments/transfers';
import type { PaymentKind } from '../../model/records/kinds';
import { numberLabel } from '../../model/records/labels';
import type {
  BillingDocument,
  BillTo,
  Customer,
  Payment,
} from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { Paper, PaperContext } from './Paper';
import type { Labelled } from './PaperContent';
import { howToPay } from './paperWords';
import { creditedTaxSums, receiptStanding } from './receiptSums';
import { renderPaper } from './renderPaper';

type Words = Record<'kind' | 'recipient' | 'amount', string>;

const RECEIVED: Words = {
  kind: 'Receipt',
  recipient: 'Received from',
  amount: 'Received with thanks',
};

const WORDS: Record<PaymentKind | 'fromHeld', Words> = {
  payment: RECEIVED,
  tip: RECEIVED,
  fromHeld: { ...RECEIVED, amount: 'Paid from held money' },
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

function payerOf(
  { paidBy }: Payment,
  invoice: BillingDocument | undefined,
  { name, address }: Customer,
): BillTo {
  const billed = invoice?.billTo ?? { name, address };
  return paidBy && paidBy !== billed.name
    ? { name: paidBy, address: null }
    : billed;
}

function partName(row: Payment, invoice?: BillingDocument): string {
  if (invoice) return `${rowName(row)}, invoice ${numberLabel(invoice)}`;
  if (row.kind === 'payment') return 'Payment, held for you';
  return row.kind === 'refund' ? 'Refund of money held for you' : rowName(row);
}

const invoiceFacts = (invoice: BillingDocument): Labelled[] => [
  { label: 'For', value: invoice.orderTitle },
  {
    label: 'Invoice',
    value: `${numberLabel(invoice)} of ${formatDay(invoice.issueDate)}`,
  },
];

/** Proof of one transfer or credit, with its invoices as they stand today. `records` are the customer's. */
export function receiptPaper(
  context: PaperContext,
  customer: Customer,
  rows: Transfer,
  records: MoneyRecords,
): Paper {
  const { user, locale } = context;
  const money = moneyFormatter(user.currency, locale);
  const [first] = rows;
  const words = WORDS[first.fromHeld ? 'fromHeld' : first.kind];
  const date = formatDay(first.date);
  const parts = rows.map((row) => ({
    row,
    invoice: records.documents.find(({ id }) => id === row.documentId),
  }));
  const invoices = [...new Set(parts.flatMap(({ invoice }) => invoice ?? []))];
  const [invoice] = invoices;
  const isSingle = invoice !== undefined && invoices.length === 1;
  const recipient = payerOf(first, invoice, customer);
  const standing = receiptStanding(context, rows, invoices, records);
  const withdrawn = invoices.filter(({ status }) => status === 'void');

  return renderPaper(user, {
    kind: words.kind,
    reference: date,
    recipientLabel: words.recipient,
    recipient,
    facts: [
      {
        label: 'On behalf of',
        value:
          first.paidBy && first.paidBy !== customer.name ? customer.name : '',
      },
      ...(isSingle ? invoiceFacts(invoice) : []),
    ],
    headline: { label: words.amount, value: money(transferTotal(rows)) },
    table: {
      columns: [
        { heading: 'Date', style: 'date' },
        { heading: 'Details', style: 'text' },
        { heading: 'Amount', style: 'figure' },
      ],
      rows: parts.map(({ row, invoice }) => ({
        cells: [date, partName(row, invoice), money(row.amount)],
        detail: joinDetails(
          !isSingle && invoice?.orderTitle,
          row === first && rowDetail({ ...row, paidBy: null }),
        ),
      })),
    },
    sums: isSingle ? creditedTaxSums(context, rows, invoice) : [],
    panels: standing.panels,
    remarks: [
      {
        label: 'Void',
        value: withdrawn
          .map(
            (each) => `Invoice ${numberLabel(each)} has since been withdrawn.`,
          )
          .join('\n'),
      },
      howToPay(user, standing.outstanding),
    ],
  });
}

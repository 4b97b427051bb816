import { formatDay } from '../../helpers/dates/formatDate';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import {
  rowDetail,
  rowName,
  transferTotal,
} from '../../rules/payments/moneyWords';
import type { Transfer } from '../../rules/payments/transfers';
import type { PaymentKind } from '../../model/records/kinds';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument, Payment } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { Paper, PaperContext } from './Paper';
import type { Labelled } from './PaperContent';
import { howToPay } from './paperWords';
import { receiptSums } from './receiptSums';
import { renderPaper } from './renderPaper';
import { asSums } from './asSums';
import { amountAskedFor } from '../../rules/documents/invoiceDues';
import { CUSTOMER, partyOf } from '../../rules/people/payers';
import {
  invoicesPaidBy,
  transferPayer,
} from '../../rules/people/transferPayer';
import { standingOf } from '../../rules/standing/standing';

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

/** Proof of one transfer or credit, with its invoices as they stand today. */
export function receiptPaper(
  context: PaperContext,
  rows: Transfer,
  file: CustomerFile,
): Paper {
  const { user, locale, today } = context;
  const money = moneyFormatter(user.currency, locale);
  const [first] = rows;
  const words = WORDS[first.fromHeld ? 'fromHeld' : first.kind];
  const date = formatDay(first.date);
  const invoices = invoicesPaidBy(rows, file);
  const parts = rows.map((row) => ({
    row,
    invoice: invoices.find(({ id }) => id === row.documentId),
  }));
  const [invoice] = invoices;
  const isSingle = invoice !== undefined && invoices.length === 1;
  const recipient = transferPayer(rows, file);
  const sums = asSums(receiptSums(rows, file, user), money);
  const { due } = standingOf(
    { ...file, orders: [], documents: invoices },
    user,
  );
  const withdrawn = invoices.filter(({ status }) => status === 'void');

  return renderPaper(user, {
    kind: words.kind,
    reference: date,
    recipientLabel: words.recipient,
    recipient,
    facts: [
      {
        label: 'On behalf of',
        value: partyOf(recipient, file) === CUSTOMER ? '' : file.customer.name,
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
    sums: [],
    panels:
      sums.length > 0 ? [{ heading: `As of ${formatDay(today)}`, sums }] : [],
    remarks: [
      {
        label: 'Void',
        value: withdrawn
          .map(
            (each) => `Invoice ${numberLabel(each)} has since been withdrawn.`,
          )
          .join('\n'),
      },
      howToPay(user, amountAskedFor(due, today)),
    ],
  });
}

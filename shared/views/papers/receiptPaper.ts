import { formatDay } from '../../helpers/dates/formatDate';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import {
  rowDetail,
  rowName,
  transferTotal,
} from '../../rules/payments/moneyWords';
import type { Transfer } from '../../rules/payments/transfers';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument, Payment } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { Paper, PaperContext } from './Paper';
import { receiptPay, receiptSums } from './receiptSums';
import { asSums } from './asSums';
import { CUSTOMER, partyOf } from '../../rules/people/payers';
import {
  invoicesPaidBy,
  transferPayer,
} from '../../rules/people/transferPayer';
import { invoiceFacts, panelsAsOf, withdrawnRemark } from './paperParts';

type Words = Record<'kind' | 'recipient' | 'amount', string>;

const RECEIVED: Words = {
  kind: 'Receipt',
  recipient: 'Received from',
  amount: 'Received with thanks',
};

const REFUNDED: Words = {
  kind: 'Refund receipt',
  recipient: 'Refunded to',
  amount: 'Amount refunded',
};

function wordsFor({ kind, fromHeld }: Payment): Words {
  if (fromHeld) return { ...RECEIVED, amount: 'Paid from held money' };
  return kind === 'refund' ? REFUNDED : RECEIVED;
}

function partName(row: Payment, invoice?: BillingDocument): string {
  if (invoice) return `${rowName(row)}, invoice ${numberLabel(invoice)}`;
  if (row.kind === 'payment') return 'Payment, held for you';
  return row.kind === 'refund' ? 'Refund of money held for you' : rowName(row);
}

/** Proof of one transfer, with its invoices as they stand today. */
export function receiptPaper(
  context: PaperContext,
  rows: Transfer,
  file: CustomerFile,
): Paper {
  const { user, locale, today } = context;
  const money = moneyFormatter(user.currency, locale);
  const [first] = rows;
  const words = wordsFor(first);
  const date = formatDay(first.date);
  const invoices = invoicesPaidBy(rows, file);
  const parts = rows.map((row) => ({
    row,
    invoice: invoices.find(({ id }) => id === row.documentId),
  }));
  const [invoice] = invoices;
  const isSingle = invoice !== undefined && invoices.length === 1;
  const recipient = transferPayer(rows, file);

  return {
    business: user,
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
    panels: panelsAsOf(today, asSums(receiptSums(rows, file, user), money)),
    remarks: [withdrawnRemark(invoices)],
    pay: receiptPay(rows, file, user, today),
  };
}

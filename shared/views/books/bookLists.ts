import { compareText, type Day } from '../../helpers/dates/day';
import { toCsv, type Cell } from '../export/toCsv';
import { rowName } from '../../rules/payments/moneyWords';
import {
  amountHeld,
  amountPaid,
  amountTipped,
  cashMoved,
} from '../../rules/payments/rowFigures';
import { METHOD_LABELS, numberLabel } from '../../model/records/labels';
import type { BillingDocument, User } from '../../model/records/types';
import { AGE_LABELS, AGES } from './agedDebts';
import type { Books } from './books';
import { numberGaps, type DeletedDraft } from './numberGaps';
import { isHandedBack } from './rowsBeforeVoid';
import type { SalesEntry } from './salesEntries';

/** What the lists take from outside their period. */
export interface ListContext {
  user: User;
  documents: readonly BillingDocument[];
  deletedDrafts: readonly DeletedDraft[];
  customerName: (id: string) => string | undefined;
  orderTitle: (id: string) => string | undefined;
}

type Table = [headings: string[], rows: Cell[][]];
type MakeTable = (books: Books, context: ListContext) => Table;

const byDate = (a: { date: Day }, b: { date: Day }): number =>
  compareText(a.date, b.date);

const salesHeadings = ({ user }: ListContext): string[] => [
  ...['Invoice', 'Date', 'Customer', 'Title', 'Remark'],
  ...['Net', user.taxName, 'Total'],
];

const invoiceCells = (invoice: BillingDocument, date: Day): Cell[] => [
  numberLabel(invoice),
  date,
  invoice.billTo.name,
  invoice.orderTitle,
];

const salesRow = (entry: SalesEntry): Cell[] => [
  ...invoiceCells(entry.invoice, entry.date),
  entry.reversal ? 'Reversed: the invoice was voided' : '',
  entry.net,
  entry.tax,
  entry.total,
];

const invoices: MakeTable = ({ invoices, drafts, range }, context) => {
  const isInPeriod = (day: Day): boolean =>
    day >= range.from && day <= range.to;
  const listed = invoices.map(({ invoice }) => invoice);
  const gaps = numberGaps(
    [...listed.filter(({ issueDate }) => isInPeriod(issueDate)), ...drafts],
    context.documents,
    context.deletedDrafts,
    isInPeriod,
  );
  const uncounted = (cells: Cell[], remark: string): Cell[] => [
    ...cells,
    remark,
    ...['', '', ''],
  ];
  const rows = [
    ...invoices.map(salesRow),
    ...drafts.map((draft) =>
      uncounted(
        invoiceCells(draft, draft.issueDate),
        draft.status === 'void' ? 'Voided as a draft' : 'A draft, not sent',
      ),
    ),
    ...gaps.map(({ number, reason }) =>
      uncounted([number, '', '', ''], reason),
    ),
  ];
  rows.sort(([a], [b]) => compareText(a as string, b as string));
  return [salesHeadings(context), rows];
};

const credits: MakeTable = (books, context) => [
  salesHeadings(context),
  [...books.credits].sort(byDate).map(salesRow),
];

const receipts: MakeTable = (books, { user, customerName }) => [
  [
    ...['Date', 'Customer', 'Kind', 'Invoice', 'Method', 'Reference'],
    ...['Received', 'On the invoice', 'Held', 'Tip', user.taxName],
  ],
  books.receipts.map(({ row, invoice, tax }) => [
    row.date,
    customerName(row.customerId),
    isHandedBack(row) ? 'Held again: the invoice was voided' : rowName(row),
    invoice && numberLabel(invoice),
    row.fromHeld ? '' : METHOD_LABELS[row.method],
    row.reference,
    cashMoved(row),
    amountPaid(row),
    amountHeld(row),
    amountTipped(row),
    tax,
  ]),
];

const expenses: MakeTable = (books, { orderTitle }) => [
  ['Date', 'Category', 'Order', 'Note', 'Amount'],
  [...books.expenses]
    .sort(byDate)
    .map(({ date, category, orderId, note, amount }) => [
      date,
      category,
      orderId && orderTitle(orderId),
      note,
      amount,
    ]),
];

const debts: MakeTable = (books, { customerName }) => [
  ['Customer', 'Invoice', 'Issued', 'Due', ...Object.values(AGE_LABELS)],
  [...books.debts]
    .sort((a, b) => compareText(a.dueDate, b.dueDate))
    .map(({ invoice, dueDate, age, amount }) => [
      customerName(invoice.customerId),
      numberLabel(invoice),
      invoice.issueDate,
      dueDate,
      ...AGES.map((each) => (each === age ? amount : null)),
    ]),
];

const TABLES = { invoices, credits, receipts, expenses, debts };

export type BookList = keyof typeof TABLES;

export const LIST_TITLES: Record<BookList, string> = {
  invoices: 'Invoices',
  credits: 'Credits',
  receipts: 'Money received',
  expenses: 'Expenses',
  debts: 'Debts by age',
};

/** One list of the books. Its amount columns add up to the books' totals. */
export const bookListCsv = (
  list: BookList,
  books: Books,
  context: ListContext,
): string => toCsv(...TABLES[list](books, context), context.user.currency);

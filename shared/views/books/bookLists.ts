import { compareText, type Day } from '../../helpers/dates/day';
import { datedIn } from '../../helpers/dates/period';
import { toCsv, type Cell } from '../export/toCsv';
import { rowName } from '../../rules/payments/moneyWords';
import {
  amountHeld,
  amountPaid,
  amountTipped,
  cashMoved,
} from '../../rules/payments/rowFigures';
import { METHOD_LABELS, numberLabel } from '../../model/records/labels';
import type { BillingDocument } from '../../model/records/types';
import { AGE_LABELS, AGES } from './agedDebts';
import type { BookSource } from './BookRecords';
import type { Books } from './books';
import { numberGaps } from './numberGaps';
import { isHandedBack } from './rowsBeforeVoid';
import type { SalesEntry } from './salesEntries';

type Table = [headings: string[], rows: Cell[][]];
type MakeTable = (books: Books, source: BookSource) => Table;

const byDate = (a: { date: Day }, b: { date: Day }): number =>
  compareText(a.date, b.date);

const byFirstCell = ([a]: Cell[], [b]: Cell[]): number =>
  compareText(a as string, b as string);

const salesHeadings = ({ user }: BookSource): string[] => [
  ...['Invoice', 'Date', 'Customer', 'Title', 'Remark'],
  ...['Net', user.taxName, 'Total'],
];

const NO_SUMS = ['', '', ''];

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

const invoices: MakeTable = ({ invoices, drafts, range }, source) => {
  const papers = source
    .all('documents')
    .map(({ number, issueDate }) => ({ number, date: issueDate }));
  const gaps = numberGaps('invoice', papers, source.all('activity'), range);
  const rows = [
    ...invoices.map(salesRow),
    ...drafts.map((draft) => [
      ...invoiceCells(draft, draft.issueDate),
      draft.status === 'void' ? 'Voided as a draft' : 'A draft, not sent',
      ...NO_SUMS,
    ]),
    ...gaps.map(({ number, reason }) => [
      number,
      '',
      '',
      '',
      reason,
      ...NO_SUMS,
    ]),
  ];
  return [salesHeadings(source), rows.sort(byFirstCell)];
};

const credits: MakeTable = ({ credits, range }, source) => {
  const notes = source.all('payments').filter(({ number }) => number);
  const onOpeningBalances = datedIn(notes, range)
    .filter(
      (row) => source.get('documents', row.documentId ?? '')?.broughtForward,
    )
    .map(({ number }) => ({
      number,
      reason: 'On an opening balance, which is no sale',
    }));
  const gaps = numberGaps('creditNote', notes, source.all('activity'), range);
  const rows = [
    ...[...credits]
      .sort(byDate)
      .map((entry) => [entry.number ?? '', ...salesRow(entry)]),
    ...[...onOpeningBalances, ...gaps].map(({ number, reason }) =>
      [number, '', '', '', '', reason].concat(NO_SUMS),
    ),
  ];
  return [['Credit note', ...salesHeadings(source)], rows.sort(byFirstCell)];
};

const money: MakeTable = (books, source) => [
  [
    ...['Date', 'Customer', 'Kind', 'Invoice', 'Method', 'Reference'],
    ...['Received', 'On the invoice', 'Held', 'Tip', source.user.taxName],
  ],
  books.money.map(({ row, invoice, tax }) => [
    row.date,
    source.get('customers', row.customerId)?.name,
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

const expenses: MakeTable = (books, source) => [
  ['Date', 'Category', 'Order', 'Note', 'Amount'],
  [...books.expenses]
    .sort(byDate)
    .map(({ date, category, orderId, note, amount }) => [
      date,
      category,
      orderId && source.get('orders', orderId)?.title,
      note,
      amount,
    ]),
];

/** What is held stands on a customer's first row, which is their only one if they have no debt. */
const debts: MakeTable = ({ debtors }, source) => [
  [
    ...['Customer', 'Invoice', 'Issued', 'Due'],
    ...Object.values(AGE_LABELS),
    ...['Held', 'Debt less held'],
  ],
  debtors
    .flatMap(({ customerId, debts, held, lessHeld }) => {
      const byDue = [...debts].sort((a, b) =>
        compareText(a.dueDate, b.dueDate),
      );
      return [byDue[0], ...byDue.slice(1)].map((debt, place) => [
        source.get('customers', customerId)?.name ?? '',
        debt && numberLabel(debt.invoice),
        debt?.invoice.issueDate,
        debt?.dueDate,
        ...AGES.map((age) => (age === debt?.age ? debt.amount : null)),
        ...(place === 0 ? [held, lessHeld] : [null, null]),
      ]);
    })
    .sort(byFirstCell),
];

const TABLES = { invoices, credits, money, expenses, debts };

export type BookList = keyof typeof TABLES;

export const LIST_TITLES: Record<BookList, string> = {
  invoices: 'Invoices',
  credits: 'Credit notes',
  money: 'Money received',
  expenses: 'Expenses',
  debts: 'Debts by age',
};

/** One list of the books. Its amount columns add up to the books' totals. */
export const bookListCsv = (
  list: BookList,
  books: Books,
  source: BookSource,
): string => toCsv(...TABLES[list](books, source), source.user.currency);

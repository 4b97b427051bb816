import type { Day } from '@pbm/shared/helpers/dates/day';
import type {
  FileKind,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { Findings, LeftOut, UNANSWERED } from '../Findings';
import { settlePaidMarks } from './bookingColumns';
import { CellReader, type Reading } from './CellReader';
import { readDay } from './dates';
import type { FileContents } from './entries';
import { entryRows, type EntryRow } from './entryRows';
import type { Table } from './findTable';
import { datesAndAmounts, mostly, type Column } from './describeColumns';
import { readNumber } from './numbers';
import { needsChoice, quoted } from './problems';
import { notBilling, readBilling, readPayments } from './readBilling';
import { readBookings } from './readBookings';
import type { FileToRead } from './readFile';
import { readBalance } from './readMoney';
import { statesWhatIsPaid } from './readSettlement';
import { Spelling } from './Spelling';
import { compareWithTotalRow } from './totalRow';
import { settleUnknownAmounts } from './unknownAmounts';
import { readRowType } from './words';

const AMOUNT = /^paid$|total$|balance$|^unitPrice$/i;

/** In a CSV file, a row with more cells than the others has its values in the wrong columns. */
function usualWidth({ rows, headings }: Table): number {
  const isOnlyPadded = rows.every(
    ({ cells }) => cells.length > headings.length && !cells.at(-1),
  );
  return isOnlyPadded
    ? rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity)
    : headings.length;
}

function asOfDay(
  titles: string[],
  order: ImportChoices['dateOrder'],
): Day | null {
  const [, text = ''] = /\bas (?:of|at) (.+)/i.exec(titles.join('\n')) ?? [];
  const readings = readDay(text);
  if (order) return readings[order];
  return readings.dmy && readings.mdy && readings.dmy !== readings.mdy
    ? null
    : (readings.dmy ?? readings.mdy);
}

type Options = FileToRead & { kind: FileKind; isCsv: boolean };

function readRows(
  reading: Reading,
  rows: EntryRow[],
  { titles }: Table,
  { kind, today, choices }: Options,
): Partial<FileContents> {
  const { cells, findings } = reading;
  if (kind === 'invoices') return readBilling(reading, rows);
  if (kind === 'payments') return { money: readPayments(reading, rows) };
  if (kind === 'bookings')
    return { bookings: readBookings(reading, rows, today) };
  const asOf = asOfDay(titles, choices.dateOrder) ?? today;
  const balances = findings.readEach(rows, (row) => {
    if (!row.person) throw new LeftOut('It has no name.');
    return kind === 'balances' ? readBalance(cells, row, row.person, asOf) : [];
  });
  return { balances };
}

/** Says so where a column that was not recognised could change the totals. */
function remarksOnColumns(
  cells: CellReader,
  columns: Column[],
  kind: FileKind,
): string[] {
  if (
    kind === 'invoices' &&
    !statesWhatIsPaid(cells) &&
    !columns.some(
      ({ meaning, values }) =>
        meaning === 'type' && values.map(readRowType).includes('payment'),
    )
  ) {
    return ['No column says what was paid, so every invoice counts as unpaid.'];
  }
  const isMoney = (text: string): boolean =>
    /\p{Sc}|^-?[\d., ]+[.,]\d\d$/u.test(text) && readNumber(text) !== null;
  return columns
    .filter(
      ({ meaning, values }) =>
        !meaning &&
        (kind === 'bookings'
          ? mostly(values, readNumber)
          : kind === 'customers' && values.some(isMoney)),
    )
    .map(
      ({ heading }) =>
        `The file is read as ${kind}, and the amounts under ${quoted(heading)} are not imported.`,
    );
}

/** The entries of a table whose columns are settled. */
export function readTable(
  table: Table,
  columns: Column[],
  options: Options,
): FileContents {
  const { kind, currency, choices } = options;
  const findings = new Findings(choices.answers);
  const numbers = table.rows.map(({ number }) => number);
  const isSettled =
    settleUnknownAmounts(columns, kind, findings, numbers) &&
    settlePaidMarks(columns, findings, numbers);
  const texts = datesAndAmounts(table, columns);
  const spelling = new Spelling(texts, choices, currencyDigits(currency));
  const cells = new CellReader(columns, spelling, currency);
  const reading = { cells, findings };
  findings.skip(
    table.strayRows.map(({ number }) => number),
    'It stands under other headings. Put its table on a sheet or in a file of its own.',
  );
  const width = options.isCsv ? usualWidth(table) : Infinity;
  const isContactList = kind === 'customers' || kind === 'balances';
  const { entries, totalRow } = entryRows(reading, table.rows, isContactList);
  const namesNobody =
    !cells.has('customer') && !entries.some(({ person }) => person);
  if (namesNobody && !(kind === 'payments' && cells.has('invoiceNumber')))
    throw needsChoice(
      'columns',
      'Which column names the customer? The file needs a row of headings above its data.',
    );
  const needsAmount = kind !== 'customers' && kind !== 'bookings';
  if (needsAmount && !columns.some(({ meaning = '' }) => AMOUNT.test(meaning)))
    throw needsChoice('columns', 'Which column holds the amount?');

  const rows = findings.readEach(entries, (row) => {
    if (!isSettled) throw new LeftOut(UNANSWERED);
    const type = cells.text(row, 'type');
    if (readRowType(type) === 'other') throw new LeftOut(notBilling(type));
    const extra = row.cells.slice(width);
    if (extra.some((cell) => cell || !isContactList))
      throw new LeftOut(
        'It has more cells than there are headings. One of its values may need quotation marks.',
      );
    return [row];
  });
  const {
    invoices = [],
    money = [],
    balances = [],
    bookings = [],
  } = readRows(reading, rows, table, options);
  const isRead = ({ number }: EntryRow): boolean =>
    !findings.skipped.has(number);
  const people = rows
    .filter(
      (row) =>
        (isContactList && isRead(row)) || cells.foreignRows.has(row.number),
    )
    .flatMap(({ person }) => person ?? []);
  const matchesTotalRow = compareWithTotalRow(
    reading,
    rows.filter(isRead),
    totalRow,
  );
  const found = findings.list();
  return {
    kind,
    people: [...new Set(people)],
    invoices,
    money,
    balances,
    bookings,
    isOwnExport: cells.has('fromHeld'),
    matchesTotalRow,
    ...found,
    notices: [...remarksOnColumns(cells, columns, kind), ...found.notices],
  };
}

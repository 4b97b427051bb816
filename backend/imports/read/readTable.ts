import type { Day } from '@pbm/shared/helpers/dates/day';
import type {
  FileKind,
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { Notices } from '../Notices';
import { CellReader } from './CellReader';
import { readDay } from './dates';
import type { FileContents } from './entries';
import { entryRows, type EntryRow } from './entryRows';
import type { Table } from './findTable';
import { datesAndAmounts, type Column } from './describeColumns';
import { LeftOutRows } from './LeftOutRows';
import { readNumber } from './numbers';
import { LeftOut, needsChoice, quoted } from './problems';
import {
  notBilling,
  readBilling,
  readPayments,
  type Reading,
} from './readBilling';
import { readBalance } from './readMoney';
import { statesWhatIsPaid } from './readSettlement';
import { Spelling } from './Spelling';
import { readRowType } from './words';

const AMOUNTS = [
  'total',
  'subtotal',
  'paid',
  'balance',
  'openingBalance',
  'agedBalance',
  'lineTotal',
  'lineSubtotal',
  'unitPrice',
] as const;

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

function readRows(
  reading: Reading,
  rows: EntryRow[],
  kind: FileKind,
  asOf: Day | null,
): Partial<FileContents> {
  const { cells, leftOut } = reading;
  switch (kind) {
    case 'invoices':
      return readBilling(reading, rows);
    case 'payments':
      return { money: readPayments(reading, rows) };
    case 'balances': {
      const balances = leftOut.readEach(rows, (row) => readBalance(cells, row));
      return {
        balances: balances.map((each) => ({
          ...each,
          date: each.date ?? asOf,
        })),
      };
    }
    case 'customers':
      for (const row of rows)
        if (!row.person) leftOut.add(row, 'It has no name.');
      return {};
  }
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
        kind === 'customers' && !meaning && values.some(isMoney),
    )
    .map(
      ({ heading }) =>
        `The file is read as customers only, so the amounts under ${quoted(heading)} are not imported.`,
    );
}

/** The entries of a table whose columns are settled. */
export function readTable(
  table: Table,
  columns: Column[],
  {
    kind,
    currency,
    choices,
    isCsv,
  }: {
    kind: FileKind;
    currency: string;
    choices: ImportChoices;
    isCsv: boolean;
  },
): Omit<FileContents, keyof FileLayout> {
  const spelling = new Spelling(
    datesAndAmounts(table, columns),
    choices,
    currencyDigits(currency),
  );
  const cells = new CellReader(columns, spelling, currency);
  const reading = { cells, leftOut: new LeftOutRows(), notices: new Notices() };
  for (const row of table.strayRows)
    reading.leftOut.add(
      row,
      'It stands under other headings. Put its table on a sheet or in a file of its own.',
    );
  const width = isCsv ? usualWidth(table) : Infinity;
  const isContactList = kind === 'customers' || kind === 'balances';
  const rows = reading.leftOut.readEach(
    entryRows(cells, table.rows, isContactList),
    (row) => {
      const type = cells.text(row, 'type');
      if (readRowType(type) === 'other') throw new LeftOut(notBilling(type));
      if (
        row.cells.length > width &&
        (!isContactList || row.cells.slice(width).some(Boolean))
      ) {
        throw new LeftOut(
          'It has more cells than there are headings. One of its values may need quotation marks.',
        );
      }
      return [row];
    },
  );
  if (
    !rows.some(({ person }) => person) &&
    !cells.has('customer') &&
    !(kind === 'payments' && cells.has('invoiceNumber'))
  ) {
    throw needsChoice(
      'columns',
      'Which column names the customer? The file needs a row of headings above its data.',
    );
  }
  if (kind !== 'customers' && !cells.has(...AMOUNTS)) {
    throw needsChoice('columns', 'Which column holds the amount?');
  }
  return {
    kind,
    invoices: [],
    money: [],
    balances: [],
    ...readRows(reading, rows, kind, asOfDay(table.titles, choices.dateOrder)),
    people: [...new Set(rows.flatMap(({ person }) => person ?? []))],
    skipped: reading.leftOut.list,
    notices: [
      ...remarksOnColumns(cells, columns, kind),
      ...reading.notices.list(),
    ],
  };
}

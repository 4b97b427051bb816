import { foldText } from '@pbm/shared/helpers/foldText';
import { AMOUNT_CEILING, minorUnit } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type {
  BankChoices,
  BankColumns,
  BankRow,
  BankStatement,
  MoneyInQuestion,
} from '@pbm/shared/model/imports/BankStatement';
import { foreignSignTest } from '../imports/read/numbers';
import { quoted } from '../imports/read/problems';
import { readSheet } from '../imports/read/readSheet';
import {
  filledTexts,
  textOf,
  unreadableFile,
  type Row,
} from '../imports/read/Sheet';
import { Spelling } from '../imports/read/Spelling';
import { NEVER_ARRIVED } from './bankWords';
import { findColumns, type Column } from './findColumns';
import { moneyInRule, type MoneyInRule } from './moneyInRule';

interface StatementFile {
  bytes: Uint8Array;
  choices: BankChoices;
  currency: string;
}

type ReadRows = { received: BankRow[] } & Pick<BankStatement, 'skipped'>;
type Reading = (Omit<BankStatement, 'received'> & ReadRows) | MoneyInQuestion;

const textAt = ({ cells }: Row, column?: Column): string =>
  column ? textOf(cells[column.index]) : '';

/** A column that never changes, such as the account's own name, says nothing about a row. Two rows are too few to tell. */
function tellingColumns(columns: Column[]): Column[] {
  const texts = columns.filter(({ meaning }) => meaning === 'text');
  const changing = texts.filter(
    ({ sample }) => sample.length < 3 || new Set(sample).size > 1,
  );
  return changing.length > 0 ? changing : texts;
}

function readRows(
  rows: Row[],
  columns: Column[],
  rule: MoneyInRule,
  { choices, currency }: StatementFile,
): ReadRows {
  const [dates, currencies] = (['date', 'currency'] as const).map((wanted) =>
    columns.find(({ meaning }) => meaning === wanted),
  );
  const telling = tellingColumns(columns);
  const figures = columns.filter(({ meaning }) =>
    /amount|money|balance/.test(meaning ?? ''),
  );
  const digits = currencyDigits(currency);
  const spelling = new Spelling(
    {
      dates: rows.map((row) => textAt(row, dates)),
      amounts: figures.flatMap((column) =>
        rows.map((row) => textAt(row, column)),
      ),
    },
    choices,
    digits,
  );
  const isForeign = foreignSignTest(currency);
  const [headingSign = ''] =
    /(?<=\(| in )[A-Z]{3}\b|\p{Sc}/u.exec(rule.column.heading) ?? [];

  /** A reason where the row is left out, and nothing where it is not money in. */
  function readRow(row: Row): BankRow | string | undefined {
    const written = textAt(row, rule.column);
    // A total has no date, and money out leaves this cell empty or with a dash.
    if (!/\p{N}/u.test(textAt(row, dates)) || !/[\p{L}\p{N}]/u.test(written))
      return undefined;
    const figure = spelling.number(
      row.cells[rule.column.index] ?? '',
      row.number,
    );
    if (!figure) return `${quoted(written)} is not an amount.`;
    if (figure.value === 0 || !rule.isIn(figure.value, row)) return undefined;
    const date = spelling.day(textAt(row, dates), row.number);
    if (!date) return `${quoted(textAt(row, dates))} is not a date.`;
    const foreign = [figure.sign, textAt(row, currencies), headingSign].find(
      isForeign,
    );
    if (foreign)
      return `It is in ${foreign.toUpperCase()}, and your account is in ${currency}.`;
    const status = filledTexts(row).find((text) =>
      NEVER_ARRIVED.test(foldText(text)),
    );
    if (status) return `It is marked ${quoted(status)}.`;
    const amount = Math.round(Math.abs(figure.value) * 1000);
    if (amount >= AMOUNT_CEILING || amount % minorUnit(digits) !== 0)
      return `${quoted(written)} is not an amount in ${currency}.`;
    const text = telling
      .map((column) => textAt(row, column))
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim();
    return { row: row.number, date, amount, text };
  }

  const read: ReadRows = { received: [], skipped: [] };
  for (const row of rows) {
    const result = readRow(row);
    if (typeof result === 'string')
      read.skipped.push({ row: row.number, reason: result });
    else if (result) read.received.push(result);
  }
  return read;
}

/** The money that came in, by a bank's file. It knows nothing of the account but its currency. */
export async function readStatement(file: StatementFile): Promise<Reading> {
  const { rows: all, ...layout } = await readSheet(file);
  const { rows, columns } = findColumns(all, file.choices.columns);
  const meanings: BankColumns = Object.fromEntries(
    columns.map(({ heading, meaning }) => [heading, meaning]),
  );
  const found = moneyInRule(columns, rows);
  const rule = Array.isArray(found)
    ? found.find(({ id }) => id === file.choices.moneyIn)
    : found;
  if (rule)
    return {
      ...layout,
      columns: meanings,
      ...readRows(rows, columns, rule, file),
    };

  const options = [found].flat().map(({ id, text }) => ({ id, text }));
  if (options.length === 0)
    throw unreadableFile('This file has no column of money that came in.');
  const examples = (columns[0]?.sample ?? [])
    .slice(0, 3)
    .map((_, at) => columns.map(({ sample }) => sample[at] ?? ''));
  return { columns: meanings, examples, options };
}

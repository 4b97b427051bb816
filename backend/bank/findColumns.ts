import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import { foldText } from '@pbm/shared/helpers/foldText';
import { isCurrency } from '@pbm/shared/helpers/money/currency';
import type {
  BankColumns,
  BankMeaning,
} from '@pbm/shared/model/imports/BankStatement';
import { isDate, readDay } from '../imports/read/dates';
import { readNumber } from '../imports/read/numbers';
import { quoted } from '../imports/read/problems';
import {
  filledTexts,
  textOf,
  unreadableFile,
  type Row,
} from '../imports/read/Sheet';
import * as words from './bankWords';

const SAMPLE_ROWS = 300;
const MOST_COLUMNS = 200;

export interface Column {
  index: number;
  heading: string;
  meaning: BankMeaning | null;
  /** Its cells in the first dated rows, with the empty ones. */
  sample: string[];
}

const isDay = (text: string): boolean =>
  isDate(text) || (/^20\d{6}$/.test(text) && readDay(text).dmy !== null);

/** Near enough to tell columns apart. The amounts themselves are read with the file's own decimal mark. */
export function roughValue(text: string): number | null {
  const values = readNumber(text)?.values;
  return values ? (values['.'] ?? values[',']) : null;
}

const isNumber = (text: string): boolean => roughValue(text) !== null;

function mostly(sample: string[], test: (text: string) => boolean): boolean {
  const filled = sample.filter((text) => /[\p{L}\p{N}]/u.test(text));
  return filled.filter(test).length > filled.length * 0.6;
}

function meaningOf({ heading, sample }: Column): BankMeaning | null {
  const name = foldText(heading);
  const filled = sample.filter(Boolean).map(foldText);
  if (filled.length === 0)
    return words.MONEY_IN.test(name) && !/creditor/.test(name)
      ? 'moneyIn'
      : null;
  if (
    mostly(sample, isDay) ||
    mostly(sample, (text) => /^\d\d?:\d\d/.test(text))
  )
    return null;
  // A card's kind is credit or debit too.
  if (
    !name.includes('card') &&
    filled.some((text) => words.MARK_IN.test(text)) &&
    filled.every(
      (text) => words.MARK_IN.test(text) || words.MARK_OUT.test(text),
    )
  )
    return 'mark';
  if (filled.every((text) => isCurrency(text.toUpperCase())))
    return words.ASIDE.test(name) ? null : 'currency';
  if (!mostly(sample, isNumber)) return 'text';

  const looksLikeMoney = filled.some((text) => /[-(\p{Sc}]|[.,]\d/u.test(text));
  if (words.BALANCE.test(name)) return 'balance';
  if (words.ASIDE.test(name)) return looksLikeMoney ? null : 'text';
  const [isIn, isOut] = [words.MONEY_IN.test(name), words.MONEY_OUT.test(name)];
  if (isIn !== isOut) return isIn ? 'moneyIn' : 'moneyOut';
  return looksLikeMoney || words.AMOUNT.test(name) ? 'amount' : 'text';
}

/** From row to row it moves by what another column holds, whichever way the file is sorted. */
function isRunningBalance(column: Column, amounts: Column[]): boolean {
  const valueAt = ({ sample }: Column, at: number): number =>
    roughValue(sample[at] ?? '') ?? NaN;
  const steps = column.sample.slice(1).filter((_, at) => {
    const step = Math.abs(valueAt(column, at + 1) - valueAt(column, at));
    return amounts.some(
      (other) =>
        other !== column &&
        [at, at + 1].some(
          (row) => Math.abs(Math.abs(valueAt(other, row)) - step) < 0.001,
        ),
    );
  });
  return steps.length > (column.sample.length - 1) / 2;
}

/** Leaves one `amount` where the file tells which. Where several stay, the user is asked. */
function settleAmounts(columns: Column[]): void {
  const having = (...meanings: BankMeaning[]): Column[] =>
    columns.filter(({ meaning }) => meaning && meanings.includes(meaning));
  const money = (): Column[] => having('amount', 'moneyIn', 'moneyOut');
  // Whole amounts under an unknown heading look like any other number.
  if (money().length === 0) {
    for (const column of having('text'))
      if (mostly(column.sample, isNumber)) column.meaning = 'amount';
  }
  for (const column of having('amount').reverse())
    if (isRunningBalance(column, money())) column.meaning = 'balance';
  const [named] = [
    ...having('moneyIn').filter(({ sample }) => sample.some(Boolean)),
    ...having('amount').filter(({ heading }) =>
      words.AMOUNT.test(foldText(heading)),
    ),
  ];
  for (const column of having('amount', 'moneyIn')) {
    const isIdle =
      column.meaning === 'moneyIn' && having('moneyOut').length === 0;
    if (named ? column !== named : isIdle) column.meaning = null;
  }
}

function headingsOf(row: Row | undefined, width: number): string[] {
  const texts = row ? filledTexts(row) : [];
  const isHeading =
    texts.length > 1 && !texts.some((text) => isDay(text) || isNumber(text));
  const headings: string[] = [];
  for (let index = 0; index < width; index++) {
    const text = isHeading ? textOf(row?.cells[index]) : '';
    headings.push(
      text && !headings.includes(text) ? text : `Column ${index + 1}`,
    );
  }
  return headings;
}

/** A statement's table and what each column holds, from their contents as well as their headings. */
export function findColumns(
  all: Row[],
  chosen: BankColumns = {},
): { rows: Row[]; columns: Column[] } {
  const top = all.slice(0, SAMPLE_ROWS);
  const width = Math.max(...top.map(({ cells }) => cells.length));
  if (width > MOST_COLUMNS)
    throw unreadableFile(
      `A statement can have at most ${MOST_COLUMNS} columns.`,
    );
  const datedBy = Array.from({ length: width }, (_, index) =>
    top.filter(
      ({ cells }) =>
        isDay(textOf(cells[index])) &&
        cells.some((cell, other) => other !== index && isNumber(textOf(cell))),
    ),
  );
  const counts = datedBy.map((rows, index) => {
    const texts = new Set(rows.map(({ cells }) => textOf(cells[index])));
    // A sort code such as 20-11-34 reads as a day, so any other column comes first.
    return /^\d\d-\d\d-\d\d$/.test([...texts].join()) ? 0.5 : rows.length;
  });
  const dateIndex = counts.indexOf(Math.max(...counts));
  const dated = datedBy[dateIndex] ?? [];
  if (!dated[0])
    throw unreadableFile(
      'This is not a bank statement: no row has a date and an amount.',
    );

  // Rows without a date, such as an opening balance, may stand between the headings and the first that has one.
  const above = top.slice(0, top.indexOf(dated[0]));
  const wordCounts = above
    .map(filledTexts)
    .map((texts) =>
      texts.some(isNumber) || texts.some(isDay) ? 0 : texts.length,
    );
  const headingAt = wordCounts.lastIndexOf(Math.max(2, ...wordCounts));
  const columns = headingsOf(above[headingAt], width).map(
    (heading, index): Column => {
      const sample = dated.map(({ cells }) => textOf(cells[index]));
      const column = { index, heading, sample, meaning: null };
      return {
        ...column,
        meaning: index === dateIndex ? 'date' : meaningOf(column),
      };
    },
  );
  settleAmounts(columns);

  const kindOf = (meaning: BankMeaning | null): BankMeaning | null =>
    meaning === 'moneyIn' ? 'amount' : meaning;
  for (const [heading, meaning] of Object.entries(chosen)) {
    const column = columns.find((each) => each.heading === heading);
    if (!column)
      throw invalid('columns', `This file has no column ${quoted(heading)}.`);
    for (const other of columns)
      if (meaning !== 'text' && kindOf(other.meaning) === kindOf(meaning))
        other.meaning = null;
    column.meaning = meaning;
  }
  return { rows: all.slice(headingAt + 1), columns };
}

import Papa from 'papaparse';
import { toDecimal, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';

/** Text, an amount, another number, or nothing. */
export type Cell = string | Milli | { count: number } | null | undefined;

// Without this mark, Excel reads the file in a legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

const ROWS_A_PART = 1000;

// A spreadsheet may trim a cell, and one set to semicolons or tabs starts a
// cell after each of those, and a row after each line break, quoted or not.
const BEFORE_FORMULA = `(?='*[ "\u00a0\u3000]*[=+\\-@＝＋－＠])`;
// As a number, a phone number or reference would lose its zeros or last digits.
const BEFORE_DIGITS_ALONE = `(?='*\\d[\\d.,]*(?:[eE]\\d+)?$)`;
const placesForMark = (mark: string): RegExp =>
  new RegExp(
    `(?<=^|[;\t\r\n])${mark}${BEFORE_FORMULA}|^${mark}${BEFORE_DIGITS_ALONE}`,
    'g',
  );
const [UNMARKED, MARKED] = [placesForMark(''), placesForMark("'")];

/** An apostrophe in front makes a spreadsheet take a cell as text. One that is there already gets a second. */
const asText = (text: string): string => text.replace(UNMARKED, "'");

/** The text that `toCsv` was given for a cell. */
export const fromCell = (text: string): string =>
  text.includes("'") ? text.replace(MARKED, '') : text;

function csvLines(rows: readonly Cell[][], currency: string): string {
  const digits = currencyDigits(currency);
  const write = (cell: Cell): string =>
    typeof cell === 'number'
      ? toDecimal(cell, digits)
      : typeof cell === 'string'
        ? asText(cell)
        : String(cell?.count ?? '');
  // Papa's own escapeFormulae would turn negative amounts into text.
  return `${Papa.unparse(rows.map((row) => row.map(write)))}\r\n`;
}

/** The text of `toCsv`, made a few rows at a time. */
export function* csvParts(
  headings: readonly string[],
  rows: readonly Cell[][],
  currency: string,
): Generator<string> {
  // A heading can be a user's text too, such as the name of the tax.
  yield BYTE_ORDER_MARK + csvLines([[...headings]], currency);
  for (let at = 0; at < rows.length; at += ROWS_A_PART)
    yield csvLines(rows.slice(at, at + ROWS_A_PART), currency);
}

/** A file for spreadsheets, in which amounts are numbers and no cell is a formula. */
export const toCsv = (...table: Parameters<typeof csvParts>): string =>
  [...csvParts(...table)].join('');

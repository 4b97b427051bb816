import Papa from 'papaparse';
import { toDecimal, type Milli } from '../money/amount';
import { currencyDigits } from '../money/currency';

/** Text, an amount, or nothing. */
export type Cell = string | Milli | null | undefined;

// Without this mark, Excel reads the file in a legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet may trim a cell, and one set to semicolons or tabs starts a
// cell after each of those, and a row after each line break, quoted or not.
const FORMULA_START = /(^|[;\t\r\n])(?=[ "\u00a0\u3000]*[=+\-@＝＋－＠])/g;
// As a number, a phone number or reference would lose its zeros or last digits.
const DIGITS_ALONE = /^\d[\d.,]*(e\d+)?$/i;

/** An apostrophe in front makes a spreadsheet take a cell as text. */
const asText = (text: string): string =>
  DIGITS_ALONE.test(text) ? `'${text}` : text.replace(FORMULA_START, "$1'");

/** A file for spreadsheets, in which amounts are numbers and no cell is a formula. */
export function toCsv(
  headings: readonly string[],
  rows: readonly Cell[][],
  currency: string,
): string {
  const digits = currencyDigits(currency);
  const write = (cell: Cell): string =>
    typeof cell === 'number' ? toDecimal(cell, digits) : asText(cell ?? '');
  // Papa's own escapeFormulae would turn negative amounts into text.
  const table = Papa.unparse([headings, ...rows.map((row) => row.map(write))]);
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

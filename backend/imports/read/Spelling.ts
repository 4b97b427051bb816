import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type {
  DateOrder,
  DecimalMark,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { provenOrder, readDay } from './dates';
import type { Table } from './findTable';
import type { Column } from './describeColumns';
import { provenMark, readNumber } from './numbers';
import { needsChoice, quoted } from './problems';
import type { Cell } from './Sheet';

const AMOUNT_MEANING =
  /total|tax$|discount$|^paid$|credited|balance|refunded|tip|unapplied|price/i;
const FINER_THAN_CENTS: readonly Meaning[] = ['unitPrice', 'tax', 'lineTax'];
const DATE_IN_DIGITS = /^\d{1,2}[-/. ]+\d{1,2}[-/. ]+\d{2,4}\b/;

interface SignedValue {
  value: number;
  /** The currency sign or code beside it, if any. */
  sign: string;
}

function textsUnder(
  { rows }: Table,
  columns: Column[],
  isWanted: (column: Column) => boolean,
): Set<string> {
  const texts = new Set<string>();
  columns.forEach((column, index) => {
    if (!isWanted(column)) return;
    for (const { cells } of rows) {
      const cell = cells[index];
      if (typeof cell === 'string') texts.add(cell);
    }
  });
  return texts;
}

/** How one file writes dates and numbers. What a cell leaves open, the whole file may settle. */
export class Spelling {
  private readonly dateOrder: DateOrder | undefined;
  private readonly decimalMark: DecimalMark | undefined;
  private readonly isMarkChosen: boolean;
  /** Whether some amount plainly has three decimals or more, and whether some has none at all. */
  private readonly hasLongFractions: boolean;
  private readonly hasWholeAmounts: boolean;
  private readonly digits: number;
  private readonly days = new Map<string, Day | null>();

  constructor(
    table: Table,
    columns: Column[],
    choices: ImportChoices,
    digits: number,
  ) {
    const dates = textsUnder(table, columns, ({ meaning, heading, values }) =>
      meaning
        ? /date$|^depositPaid$/i.test(meaning)
        : /date|created/i.test(heading) &&
          values.some((each) => DATE_IN_DIGITS.test(each)),
    );
    const amounts = [
      ...textsUnder(table, columns, ({ meaning = '' }) =>
        AMOUNT_MEANING.test(meaning),
      ),
    ];
    this.dateOrder = choices.dateOrder ?? provenOrder(dates);
    this.decimalMark = choices.decimalMark ?? provenMark(amounts);
    this.isMarkChosen = choices.decimalMark !== undefined;
    this.hasLongFractions = amounts.some((text) =>
      /[.,]\d{4}|(\d{4}|\b0)[.,]\d{3}|\.\d{3},\d{3}|,\d{3}\.\d{3}/.test(text),
    );
    this.hasWholeAmounts = amounts.some((text) =>
      /^[^\d.,]*\d+[^\d.,]*$/.test(text),
    );
    this.digits = digits;
  }

  day(cell: Cell, row: number): Day | null {
    const text = typeof cell === 'string' ? cell : String(cell.value);
    let day = this.days.get(text);
    if (day === undefined) {
      const readings = readDay(text);
      if (!this.dateOrder && readings.dmy !== readings.mdy) {
        throw needsChoice(
          'dateOrder',
          `Does the day or the month come first in this file’s dates? Row ${row} has ${quoted(text)}.`,
        );
      }
      this.days.set(text, (day = readings[this.dateOrder ?? 'dmy']));
    }
    return day;
  }

  number(cell: Cell, row: number, meaning: Meaning): SignedValue | null {
    if (typeof cell === 'object') {
      return { value: cell.value, sign: readNumber(cell.text)?.sign ?? '' };
    }
    const written = readNumber(cell);
    if (!written) return null;
    const { values, sign } = written;
    const [point, comma] = [values['.'], values[',']];
    const isOpen = point !== null && comma !== null && point !== comma;
    const value = isOpen
      ? values[this.markOf(cell, row, meaning)]
      : (point ?? comma);
    return value === null ? null : { value, sign };
  }

  /** For a number such as 1.250 or 1,250, whose one mark may start decimals or group thousands. */
  private markOf(text: string, row: number, meaning: Meaning): DecimalMark {
    const grouping = text.includes(',') ? '.' : ',';
    const isFraction =
      meaning === 'quantity' ||
      (this.decimalMark && FINER_THAN_CENTS.includes(meaning));
    const thirdDecimalIsOdd =
      this.digits < 3 && !this.hasLongFractions && !isFraction;
    if (this.decimalMark) {
      if (
        this.isMarkChosen ||
        this.decimalMark === grouping ||
        !thirdDecimalIsOdd
      )
        return this.decimalMark;
    } else if (
      thirdDecimalIsOdd &&
      (grouping === '.' || this.hasWholeAmounts)
    ) {
      return grouping;
    }
    throw needsChoice(
      'decimalMark',
      `Do this file’s decimals follow a point or a comma? Row ${row} has ${quoted(text)}.`,
    );
  }
}

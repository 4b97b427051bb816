import type { Day } from '@pbm/shared/helpers/dates/day';
import type {
  DateOrder,
  DecimalMark,
  FileChoices,
} from '@pbm/shared/model/imports/FileChoices';
import { provenOrder, readDay } from './dates';
import { provenMark, readNumber } from './numbers';
import { needsChoice, quoted } from './problems';
import type { Cell } from './Sheet';

/** A third decimal is usual in a quantity, possible in a unit price or its tax, and odd in an amount. */
type Precision = 'amount' | 'price' | 'quantity';

interface SignedValue {
  value: number;
  /** The currency sign or code beside it, if any. */
  sign: string;
}

/** How one file writes dates and numbers. What a cell leaves open, the whole file may settle. */
export class Spelling {
  private readonly dateOrder: DateOrder | undefined;
  private readonly decimalMark: DecimalMark | undefined;
  private readonly isMarkChosen: boolean;
  /** Whether some amount plainly has three decimals or more, and whether some has none at all. */
  private readonly hasLongFractions: boolean;
  private readonly hasWholeAmounts: boolean;
  private readonly days = new Map<string, Day | null>();

  /** `digits` is how many decimals the currency has. */
  constructor(
    { dates, amounts }: { dates: string[]; amounts: string[] },
    choices: FileChoices,
    private readonly digits: number,
  ) {
    this.dateOrder = choices.dateOrder ?? provenOrder(dates);
    this.decimalMark = choices.decimalMark ?? provenMark(amounts);
    this.isMarkChosen = choices.decimalMark !== undefined;
    this.hasLongFractions = amounts.some((text) =>
      /[.,]\d{4}|(\d{4}|\b0)[.,]\d{3}|\.\d{3},\d{3}|,\d{3}\.\d{3}/.test(text),
    );
    this.hasWholeAmounts = amounts.some((text) =>
      /^[^\d.,]*\d+[^\d.,]*$/.test(text),
    );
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

  number(
    cell: Cell,
    row: number,
    precision: Precision = 'amount',
  ): SignedValue | null {
    if (typeof cell === 'object') {
      return { value: cell.value, sign: readNumber(cell.text)?.sign ?? '' };
    }
    const written = readNumber(cell);
    if (!written) return null;
    const { values, sign } = written;
    const [point, comma] = [values['.'], values[',']];
    const isOpen = point !== null && comma !== null && point !== comma;
    const value = isOpen
      ? values[this.markOf(cell, row, precision)]
      : (point ?? comma);
    return value === null ? null : { value, sign };
  }

  /** For a number such as 1.250 or 1,250, whose one mark may start decimals or group thousands. */
  private markOf(text: string, row: number, precision: Precision): DecimalMark {
    const grouping = text.includes(',') ? '.' : ',';
    const isFraction =
      precision === 'quantity' || (this.decimalMark && precision === 'price');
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

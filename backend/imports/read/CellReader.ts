import type { Day } from '@pbm/shared/helpers/dates/day';
import { fromCell } from '@pbm/shared/views/export/toCsv';
import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { minorUnit, sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Column } from './describeColumns';
import { unitOf } from './headings';
import { foreignSignTest } from './numbers';
import { LeftOut, type Findings } from '../Findings';
import { quoted } from './problems';
import { textOf, type Row } from './Sheet';
import type { Spelling } from './Spelling';
import { readYesOrNo } from './words';

// Accounting formats write 0 as a dash, also beside a currency sign. A sign alone is a blank.
const NO_DIGITS = /^\p{Sc}?\s*[-–—]*\s*\p{Sc}?$/u;

// What people and products write where there is no number.
const NO_IDENTIFIER =
  /^(?:#?n[/.]?a\.?|none|null|tb[acd]|pending|yes|no|\?+)$/i;

// Payment services and databases often give whole numbers of the smallest unit.
const IN_SMALLEST_UNIT =
  /^(?:in )?(?:cents?|pence|pennies|paise|minor units?)$/i;

const PRECISIONS: Partial<Record<Meaning, 'price' | 'quantity'>> = {
  quantity: 'quantity',
  unitPrice: 'price',
  tax: 'price',
  lineTax: 'price',
};

export interface Reading {
  cells: CellReader;
  findings: Findings;
}

/** Text that is too long for its field leaves the row out. */
export function within(limit: number, label: string, text: string): string {
  if (text.length <= limit) return text;
  throw new LeftOut(
    `${label} has more than ${limit.toLocaleString('en-US')} characters.`,
  );
}

/** Reads a table's cells by what their columns mean. */
export class CellReader {
  readonly headings: string[];
  /** The rows that were left out for their currency. */
  readonly foreignRows = new Set<number>();
  private readonly places = new Map<Meaning, number[]>();
  private readonly units: string[];
  private readonly isForeign: (sign: string) => boolean;

  constructor(
    columns: Column[],
    private readonly spelling: Spelling,
    private readonly currency: string,
  ) {
    this.headings = columns.map(({ heading }) => heading);
    this.units = this.headings.map(
      (heading) => /\p{Sc}/u.exec(heading)?.[0] ?? unitOf(heading) ?? '',
    );
    this.isForeign = foreignSignTest(currency);
    columns.forEach(({ meaning }, index) => {
      if (meaning) this.places.set(meaning, [...this.placesOf(meaning), index]);
    });
  }

  placesOf(meaning: Meaning): number[] {
    return this.places.get(meaning) ?? [];
  }

  /** A copy of the row for each column of a meaning, in which the others of that meaning are empty. */
  oneAtATime(row: Row, meaning: Meaning): Row[] {
    const places = this.placesOf(meaning);
    return places.map((kept) => ({
      ...row,
      cells: row.cells.map((cell, at) =>
        at !== kept && places.includes(at) ? '' : cell,
      ),
    }));
  }

  has(...meanings: Meaning[]): boolean {
    return meanings.some((meaning) => this.places.has(meaning));
  }

  heading(meaning: Meaning): string {
    return this.headings[this.placesOf(meaning)[0] ?? -1] ?? '';
  }

  /** The filled cells of this meaning, from left to right. */
  texts({ cells }: Row, meaning: Meaning): string[] {
    const places = this.places.get(meaning);
    if (!places) return [];
    return places
      .map((place) => fromCell(textOf(cells[place])))
      .filter((text) => !/^[-–—]*$/.test(text));
  }

  text(row: Row, meaning: Meaning): string {
    return this.texts(row, meaning)[0] ?? '';
  }

  /** Text for a field of one line. */
  line(row: Row, meaning: Meaning, limit: number = LIMITS.nameLength): string {
    const text = this.text(row, meaning).replace(/\s+/g, (gap) =>
      /[^ ]/.test(gap) ? ' ' : gap,
    );
    return text && within(limit, this.heading(meaning), text);
  }

  /** An invoice's number or a customer's ID, or empty text where the cell says that there is none. */
  identifier(row: Row, meaning: Meaning): string {
    const text = this.line(row, meaning);
    return NO_IDENTIFIER.test(text) ? '' : text;
  }

  /** Null where the cell holds no rate from 0 to 100. */
  percent(row: Row, meaning: Meaning): number | null {
    const rate = parseFloat(this.text(row, meaning).replace(',', '.'));
    return rate >= 0 && rate <= 100 ? rate : null;
  }

  flag(row: Row, meaning: Meaning): boolean | null {
    const answer = readYesOrNo(this.text(row, meaning));
    return answer ? answer === 'yes' : null;
  }

  /** Null where the cell is empty or holds no date, such as "TBD". */
  day(row: Row, meaning: Meaning): Day | null {
    const cell = this.placesOf(meaning)
      .map((place) => row.cells[place])
      .find(Boolean);
    return cell ? this.spelling.day(cell, row.number) : null;
  }

  /** The same, but a cell that holds something else leaves the row out. */
  strictDay(row: Row, meaning: Meaning): Day | null {
    const day = this.day(row, meaning);
    const text = this.text(row, meaning);
    if (day || !text) return day;
    throw new LeftOut(
      `${this.heading(meaning)} ${quoted(text)} is not a date.`,
    );
  }

  /** The sum of the cells of this meaning, or null if all are empty. */
  number(row: Row, meaning: Meaning): number | null {
    const values = this.placesOf(meaning).flatMap((place) => {
      const cell = row.cells[place];
      if (!cell) return [];
      if (typeof cell === 'string' && NO_DIGITS.test(cell))
        return /[-–—]/.test(cell) && meaning !== 'quantity' ? 0 : [];
      const read = this.spelling.number(cell, row.number, PRECISIONS[meaning]);
      if (!read || !(Math.abs(read.value) < LIMITS.amount)) {
        const heading = this.headings[place] ?? '';
        throw new LeftOut(
          `${heading} ${quoted(textOf(cell))} is not an amount.`,
        );
      }
      // A code is surer than a sign, which may be just the spreadsheet's format.
      const code = this.text(row, 'currency');
      const unit = this.units[place] ?? '';
      const sign = code || read.sign || unit;
      if (this.isForeign(sign)) {
        this.foreignRows.add(row.number);
        throw new LeftOut(
          `The amount is in ${sign}, and your account is in ${this.currency}.`,
        );
      }
      return IN_SMALLEST_UNIT.test(unit)
        ? read.value / 10 ** currencyDigits(this.currency)
        : read.value;
    });
    return values.length > 0 ? sumBy(values, (value) => value) : null;
  }

  amount(row: Row, meaning: Meaning): Milli | null {
    const value = this.number(row, meaning);
    return value === null ? null : this.round(value);
  }

  /** To the currency's smallest unit, half up, and without a float's noise. */
  round(value: number): Milli {
    const digits = currencyDigits(this.currency);
    const units = Number((Math.abs(value) * 10 ** digits).toPrecision(15));
    return Math.sign(value) * Math.round(units) * minorUnit(digits) || 0;
  }
}

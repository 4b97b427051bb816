import { later, type Day } from '@pbm/shared/helpers/dates/day';

/** Numbers further from a list's than this, and than a tenth of them as where the year comes first, are another product's. */
const SERIES_GAP = 500;

interface Series {
  lowest: number;
  highest: number;
  lastNumber: string;
  lastDay: Day;
}

const plain = (number: string): string =>
  number.toLowerCase().replace(/[#\s]/g, '');

/** A number without its digits. */
export const shapeOf = (number: string): string =>
  plain(number).replace(/\d+/g, '0');

const serialOf = (number: string): number =>
  Number(number.match(/\d+/g)?.at(-1));

const byNumber = new Intl.Collator('en', { numeric: true });

const isHigher = (a: string, b: string): boolean =>
  byNumber.compare(plain(a), plain(b)) > 0;

/** The series in which an account's lists of invoices count, over all their customers. */
export class ListedNumbers {
  private readonly series = new Map<string, Series>();

  constructor(invoices: { number: string | null; issueDate: Day }[]) {
    for (const { number, issueDate } of invoices) {
      if (!number) continue;
      const [shape, serial] = [shapeOf(number), serialOf(number)];
      const known = this.series.get(shape);
      this.series.set(shape, {
        lowest: Math.min(serial, known?.lowest ?? serial),
        highest: Math.max(serial, known?.highest ?? serial),
        lastNumber:
          known && isHigher(known.lastNumber, number)
            ? known.lastNumber
            : number,
        lastDay: later(issueDate, known?.lastDay ?? ''),
      });
    }
  }

  /** The shape of the lists' series that a number is in, or null. */
  seriesOf(number: string): string | null {
    const [shape, serial] = [shapeOf(number), serialOf(number)];
    const series = this.series.get(shape);
    if (!series) return null;
    const gap = Math.max(SERIES_GAP, series.highest / 10);
    return serial >= series.lowest - gap && serial <= series.highest + gap
      ? shape
      : null;
  }

  /** True where a series went on to this number, first paid on `day`, after its lists end. */
  endBefore(number: string, day: Day): boolean {
    const series = this.series.get(this.seriesOf(number) ?? '');
    return (
      series !== undefined &&
      day >= series.lastDay &&
      isHigher(number, series.lastNumber)
    );
  }
}

import { addDays, type Day } from '@pbm/shared/helpers/dates/day';
import type { DateOrder } from '@pbm/shared/model/imports/FileChoices';
import { foldText } from '@pbm/shared/helpers/foldText';
import { readNumber } from './numbers';

/** One day, or for 03/04/2025 the day that each order gives. Null where that is no day. */
export type DayReadings = Record<DateOrder, Day | null>;

let monthNames: [name: string, month: number][] | undefined;

function monthOf(word: string): number | undefined {
  monthNames ??= ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'].flatMap(
    (locale) => {
      const names = new Intl.DateTimeFormat(locale, {
        month: 'long',
        timeZone: 'UTC',
      });
      return Array.from({ length: 12 }, (_, month): [string, number] => [
        foldText(names.format(Date.UTC(2000, month))),
        month + 1,
      ]);
    },
  );
  const months = new Set(
    monthNames.flatMap(([name, month]) => (name.startsWith(word) ? month : [])),
  );
  return months.size === 1 ? [...months][0] : undefined;
}

function toDay(yearText: string, month: number, day: number): Day | null {
  const short = Number(yearText);
  const year = yearText.length > 2 ? short : short + (short < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1900 && year < 3000
    ? date.toISOString().slice(0, 10)
    : null;
}

// A day is taken as it is written, whatever time or zone follows it.
const TIME = /(?:t|,? (?:at |um )?)\d{1,2}(?::\d\d| ?[ap]m\b).*$/;
const YEAR_FIRST = /^(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D?$/;
const PACKED = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST =
  /^(?:[a-z]{2,9},? )?(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)\.?$/;
// Days since 1900, as a spreadsheet counts them: 1954 to 2119.
const SERIAL = /^([2-7]\d{4})(?:[.,]\d+)?$/;

function readWithMonthName(text: string): Day | null {
  // The last, since a weekday comes first and the French "mar." is also a Tuesday.
  const month = (text.match(/[a-z]{3,}/g) ?? []).map(monthOf).findLast(Boolean);
  const [first = '', second = '', ...more] = text.match(/\d+/g) ?? [];
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return month && more.length === 0 && /^(\d\d){1,2}$/.test(year)
    ? toDay(year, month, Number(day))
    : null;
}

function readPlain(text: string): Day | null {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? PACKED.exec(text) ?? [];
  if (year) return toDay(year, Number(month), Number(day));
  const [, serial] = SERIAL.exec(text) ?? [];
  if (serial) return addDays('1899-12-30', Number(serial));
  return readWithMonthName(text);
}

export function readDay(written: string): DayReadings {
  const text = foldText(written.slice(0, 80))
    .replace(/\s+/g, ' ')
    .replace(TIME, '');
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    return {
      dmy: toDay(year, Number(second), Number(first)),
      mdy: toDay(year, Number(first), Number(second)),
    };
  }
  const day = readPlain(text);
  return { dmy: day, mdy: day };
}

/** True for text that reads as a day and cannot be an amount. */
export const isDate = (text: string): boolean =>
  !readNumber(text) && Object.values(readDay(text)).some(Boolean);

/** The order that these dates prove, if they prove one and only one. */
export function provenOrder(texts: Iterable<string>): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const text of texts) {
    const { dmy, mdy } = readDay(text);
    if (!dmy !== !mdy) proven.add(dmy ? 'dmy' : 'mdy');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

/** The first time in a text, such as 14:00 or 2pm, as `HH:mm`. Midnight is how a bare day is often saved. */
export function readTime(text: string): string | null {
  const [, hours, minutes = '00', half] =
    /(?<![\d:])([01]?\d|2[0-3])(?=:\d|\s*[ap]\.?m\b)(?::([0-5]\d))?(?::\d\d)?\s*(?:([ap])\.?m\b)?/i.exec(
      text,
    ) ?? [];
  if (!hours) return null;
  const hour = half
    ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return time === '00:00' ? null : time;
}

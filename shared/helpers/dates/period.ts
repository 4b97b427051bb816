import { addDays, toInstant, utcDay, type Day } from './day';
import { formatMonth } from './formatDate';

export type Period = 'month' | 'quarter' | 'year';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const MONTHS: Record<Period, number> = { month: 1, quarter: 3, year: 12 };

const yearOf = (day: Day): number => Number(day.slice(0, 4));
const monthIndexOf = (day: Day): number => Number(day.slice(5, 7)) - 1;

/** The calendar month, quarter or year that holds `day`, or the one `steps` later. */
export function periodRange(period: Period, day: Day, steps = 0): DayRange {
  const length = MONTHS[period];
  const first = (Math.floor(monthIndexOf(day) / length) + steps) * length;
  const startOf = (month: number): Day =>
    utcDay(toInstant(Date.UTC(yearOf(day), month)));
  return { from: startOf(first), to: addDays(startOf(first + length), -1) };
}

export function periodName(period: Period, { from }: DayRange): string {
  if (period === 'month') return formatMonth(from);
  return period === 'quarter'
    ? `Q${monthIndexOf(from) / 3 + 1} ${yearOf(from)}`
    : String(yearOf(from));
}

/** The day of a range that is nearest to `day`. */
export const nearestDayIn = ({ from, to }: DayRange, day: Day): Day =>
  day < from ? from : day > to ? to : day;

export const datedIn = <T extends { date: Day }>(
  records: readonly T[],
  { from, to }: DayRange,
): T[] => records.filter(({ date }) => date >= from && date <= to);

export function daysOf({ from, to }: DayRange): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  return days;
}

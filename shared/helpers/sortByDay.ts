import type { Day } from './dates/day';
import { sortByRank } from './sortByRank';

const ZERO = '0'.charCodeAt(0);

/** A day's eight digits as one number. */
export function dayRank(day: Day): number {
  let digits = 0;
  for (let at = 0; at < day.length; at++) {
    const digit = day.charCodeAt(at) - ZERO;
    if (digit >= 0) digits = digits * 10 + digit;
  }
  return digits;
}

/** Earliest first, and by `compare` within a day. For long lists, where comparing dates as text is slow. */
export const sortByDay = <T>(
  items: readonly T[],
  dayOf: (item: T) => Day,
  compare: (a: T, b: T) => number,
): T[] => sortByRank(items, (item) => dayRank(dayOf(item)), compare);

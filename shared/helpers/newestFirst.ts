import { compareText, type Day, type Instant } from './dates/day';
import { sortByDay } from './sortByDay';

/** By the date of each item's record, and then by when it was entered. */
export const newestFirst = <T>(
  items: readonly T[],
  recordOf: (item: T) => { date: Day; createdAt: Instant },
): T[] =>
  sortByDay(
    items,
    (item) => recordOf(item).date,
    (a, b) => compareText(recordOf(a).createdAt, recordOf(b).createdAt),
  ).reverse();

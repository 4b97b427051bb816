import { compareText, type Day, type Instant } from './dates/day';

/** By the date of each item's record, and then by when it was entered. */
export const newestFirst = <T>(
  items: readonly T[],
  recordOf: (item: T) => { date: Day; createdAt: Instant },
): T[] =>
  [...items]
    .sort(
      (a, b) =>
        compareText(recordOf(a).date, recordOf(b).date) ||
        compareText(recordOf(a).createdAt, recordOf(b).createdAt),
    )
    .reverse();

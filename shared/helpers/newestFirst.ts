import { byDate, type Dated } from './recordOrder';

/** By the date of each item's record, and then by when it was entered. */
export const newestFirst = <T>(
  items: readonly T[],
  recordOf: (item: T) => Dated,
): T[] => [...items].sort((a, b) => byDate(recordOf(a), recordOf(b))).reverse();

import { compareText, type Day, type Instant } from './dates/day';

interface Entered {
  id: string;
  createdAt: Instant;
}

/** Oldest first. The id settles a tie, so that every device agrees. */
export const byCreation = (a: Entered, b: Entered): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const oldestFirst = <T extends Entered>(records: readonly T[]): T[] =>
  [...records].sort(byCreation);

export type Dated = Entered & { date: Day };

/** Earliest first, and within a day as they were entered. */
export const byDate = (a: Dated, b: Dated): number =>
  compareText(a.date, b.date) || byCreation(a, b);
